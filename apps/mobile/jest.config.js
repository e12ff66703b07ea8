/* global __dirname */
const SCRIPTS = '\\.[jt]sx?$';

function transformFor(platform) {
  const [babel, options] = module.require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return { [SCRIPTS]: [babel, { ...options, plugins: [`${__dirname}/test/screens/requireImports.js`] }] };
}

// The screens as React Native draws them for each phone, over the real stores, library, engine and phone services.
const projects = ['ios', 'android'].map((platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/screens/*.test.tsx'],
  moduleNameMapper: { '\\.zip$': '<rootDir>/test/screens/asset.ts', '^@/(.*)$': '<rootDir>/src/$1' },
  transform: transformFor(platform),
  // Many dependencies ship only as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(@babel|babel-[^/]*|react|react-reconciler|scheduler|@react-native/babel-preset)/',
  ],
}));

module.exports = {
  projects,
  testTimeout: 120_000,
  // A worker needs more than the default half second to free its memory, and Jest would kill it as leaking.
  workerGracefulExitTimeout: 10_000,
};
