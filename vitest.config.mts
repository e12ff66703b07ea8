import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const CORPUS = '**/*.corpus.test.ts';

// `--mode corpus` runs the tests that read other people's files, from the folders that the environment names.
export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: mode === 'corpus' ? [CORPUS] : ['{packages,tools,apps}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '.cache/**', ...(mode === 'corpus' ? [] : [CORPUS])],
    // Its JavaScript runs over the simulated phone's native half, so its imports must be open to mocking.
    server: { deps: { inline: ['expo-file-system'] } },
    // Many tests provoke a failure, which the app logs.
    silent: 'passed-only',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
}));
