// Bundles a TypeScript tool and runs it. Node cannot strip types under --jitless, which is passed on to it.
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const [entry, ...rest] = process.argv.slice(2);
const cache = fileURLToPath(new URL('../.cache', import.meta.url));
mkdirSync(cache, { recursive: true });
const outdir = mkdtempSync(join(cache, 'run-'));

try {
  buildSync({
    entryPoints: { main: entry },
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    external: ['pdfjs-dist', 'web-tree-sitter', '@playwright/test'],
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'error',
  });
  const flags = ['--no-warnings', ...(rest.includes('--jitless') ? ['--jitless'] : [])];
  const args = rest.filter((arg) => arg !== '--jitless');
  process.exitCode =
    spawnSync(process.execPath, [...flags, join(outdir, 'main.mjs'), ...args], { stdio: 'inherit' }).status ?? 1;
} finally {
  rmSync(outdir, { recursive: true });
}
