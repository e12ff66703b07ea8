// Runs Expo's command line in the app's folder, with no telemetry and no calls to Expo's servers.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const cwd = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
let args = process.argv.slice(2);

if (args[0] === 'serve') {
  const port = process.env.PORT ?? '8081';
  args = ['start', '--web', '--localhost', '--port', port];
  // Headless, Expo does not advertise the server on the local network.
  Object.assign(env, { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' });
  console.log(`Open http://localhost:${port} in a browser.`);
}

const child = spawn(process.execPath, [cli, ...args], { cwd, env, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (code) => process.exit(code ?? 1));
