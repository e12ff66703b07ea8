import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

/** Each package, and the packages that it may import. */
const ARROWS = {
  support: [],
  book: [],
  formats: ['support', 'book'],
  library: ['support', 'book', 'formats'],
  playback: ['support', 'book'],
  'daisy-online': ['support'],
  'wifi-import': ['support'],
};

const NATIVE_MODULES = ['expo-*', 'react-native-zip-archive', 'react-native-http-bridge-*', '@react-native-async-*/*'];

const INTERFACE = ['screens', 'components', 'hooks', 'navigation'];

/** Each folder of the app, and the folders above it, which it may not import. */
const ABOVE = {
  ...Object.fromEntries(INTERFACE.map((folder) => [folder, []])),
  actions: ['screens', 'components', 'hooks', 'navigation/Screens'],
  // A flow that shows a dialog is an action.
  stores: [...INTERFACE, 'actions', '(stores/)?dialogs'],
  services: [...INTERFACE, 'actions', 'stores'],
  i18n: [...INTERFACE, 'actions', 'stores', 'services'],
  utils: [...INTERFACE, 'actions', 'stores', 'services'],
};

const ONLY_SERVICES = { group: [...NATIVE_MODULES, '!expo-status-bar'], message: 'Only services call native modules.' };

const appRules = Object.entries(ABOVE).map(([folder, above]) => {
  const upwards = above.map((other) => ({
    regex: `^(@/|(\\.\\.?/)+)${other}(/|$)`,
    message: `Not allowed in ${folder}.`,
  }));
  const patterns = folder === 'services' ? upwards : [...upwards, ONLY_SERVICES];
  return { files: [`apps/mobile/src/${folder}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
});

const packageRules = Object.entries(ARROWS).map(([name, allowed]) => ({
  files: [`packages/${name}/src/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: builtinModules,
        patterns: [
          { regex: '^(node:|react|expo|@expo/|@react|@/)', message: 'Packages are plain TypeScript: take a port.' },
          {
            group: ['@daisy-player/*', ...allowed.map((other) => `!@daisy-player/${other}`)],
            message: `Not allowed in ${name}.`,
          },
          { regex: '^(@daisy-player/[^/]+/|(\\.\\./)+[^/]+/src/)', message: 'Import a package by its name alone.' },
        ],
      },
    ],
    'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'process', 'Buffer', 'crypto'].concat(
      // Timers stop on a locked Android phone.
      name === 'playback' ? ['setTimeout', 'setInterval'] : [],
    ),
  },
}));

export default defineConfig([
  { ignores: ['dist/', '.cache/', 'test-results/', '**/.expo/', 'apps/mobile/{ios,android}/'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The type checker and the bundlers resolve imports, `.web.ts` twins included.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['{packages/*,apps/*}/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `CatchClause[param=null], CallExpression[callee.property.name='catch'] > :function[params.length=0],
            CallExpression[callee.property.name='then'] > :function:nth-child(2)[params.length=0]`,
          message: 'Keep the cause: pass it on, or report it.',
        },
      ],
    },
  },
  ...packageRules,
  // The upload page's script runs in a computer's browser.
  { files: ['packages/wifi-import/src/page/browser/*'], rules: { 'no-restricted-globals': 'off' } },
  { files: ['apps/mobile/src/*'], rules: { 'no-restricted-imports': ['error', { patterns: [ONLY_SERVICES] }] } },
  ...appRules,
]);
