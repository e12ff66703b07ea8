import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base } from '@playwright/test';
import { build } from 'esbuild';
import { chromiumOptions } from '../../tools/browser';

const here = (path) => join(__dirname, path);
const NATIVE_MODULES = ['expo', 'expo-modules-core', 'expo-network', 'react-native'];

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export const test = base.extend({
  os: ['android', { option: true }],

  launchOptions: [({ playwright: _ }, provide) => provide(chromiumOptions()), { scope: 'worker' }],

  phoneScript: [
    async ({ playwright: _ }, provide) => {
      const outfile = here(`../../.cache/wifi/phone-${process.pid}.mjs`);
      await build({
        entryPoints: [here('phoneProcess.ts')],
        outfile,
        bundle: true,
        platform: 'node',
        format: 'esm',
        external: ['pdfjs-dist'],
        banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
        tsconfig: here('../../apps/mobile/tsconfig.json'),
        alias: {
          ...Object.fromEntries(NATIVE_MODULES.map((name) => [name, here('native.ts')])),
          'react-native-http-bridge-refurbished': here('bridge.ts'),
        },
      });
      await provide(outfile);
      fs.rmSync(outfile);
    },
    { scope: 'worker' },
  ],

  /** A phone with its Wi-Fi Import screen open. `ask` runs one of the commands of `phoneProcess.ts`. */
  async phone({ os, phoneScript }, provide) {
    const root = fs.mkdtempSync(join(tmpdir(), 'wifi-'));
    const folder = join(root, 'app');
    const child = fork(phoneScript, {
      // A small young generation, so that peak memory shows what is kept and not what awaits collection.
      execArgv: ['--no-warnings', '--max-semi-space-size=4'],
      env: { PHONE_OS: os, PHONE_FOLDER: folder },
    });
    const exited = once(child, 'exit');
    const ask = async (command, value) => {
      child.send({ command, value });
      const [{ result }] = await once(child, 'message');
      return result;
    };
    const port = await freePort();
    const incoming = () => fs.readdirSync(join(folder, 'incoming'));
    await provide({ ask, folder, port, incoming, address: await ask('enter', port) });
    child.kill();
    await exited;
    fs.rmSync(root, { recursive: true });
  },
});
