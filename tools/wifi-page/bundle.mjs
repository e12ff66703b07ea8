import { buildSync } from 'esbuild';

export const SCRIPT_FILE = 'packages/wifi-import/src/page/script.json';

/** The upload page's script as a JSON string. The phone must hold it as text, since Hermes keeps no function's source. */
export function bundleScript() {
  const { outputFiles } = buildSync({
    entryPoints: ['packages/wifi-import/src/page/browser/main.ts'],
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
  });
  return `${JSON.stringify(outputFiles[0].text)}\n`;
}
