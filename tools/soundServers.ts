import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const SAMPLE_RATE = 48_000;

const START_MS = 20_000;

/** A private sound server with a speech server on it. `env` points a browser at both. */
export async function startSoundServers() {
  const folder = mkdtempSync(join(tmpdir(), 'daisy-sound-'));
  const [pulse, speech, config] = [join(folder, 'pulse.sock'), join(folder, 'speech.sock'), join(folder, 'config')];
  const env = {
    ...process.env,
    HOME: folder,
    XDG_RUNTIME_DIR: folder,
    PULSE_SERVER: `unix:${pulse}`,
    SPEECHD_ADDRESS: `unix_socket:${speech}`,
  };
  mkdirSync(config);
  writeFileSync(
    join(config, 'speechd.conf'),
    'AudioOutputMethod "pulse"\nAddModule "espeak-ng" "sd_espeak-ng" "/etc/speech-dispatcher/modules/espeak-ng.conf"\nDefaultModule espeak-ng\n',
  );

  const servers: ChildProcess[] = [];
  async function start(socket: string, program: string, ...args: string[]): Promise<void> {
    servers.push(spawn(program, args, { env, stdio: 'ignore' }));
    for (const deadline = Date.now() + START_MS; !existsSync(socket); await setTimeout(50)) {
      if (Date.now() > deadline) throw new Error(`${program} did not start`);
    }
  }
  const modules = [
    `module-native-protocol-unix auth-anonymous=1 socket=${pulse}`,
    `module-null-sink rate=${SAMPLE_RATE} norewinds=1`,
  ];
  const flags = ['-n', '--daemonize=no', '--exit-idle-time=-1', '--use-pid-file=no'];
  await start(pulse, 'pulseaudio', ...flags, ...modules.flatMap((module) => ['-L', module]));
  await start(speech, 'speech-dispatcher', '-s', '-t', '0', '-c', 'unix_socket', '-S', speech, '-C', config);

  return {
    env,
    stop() {
      for (const child of servers.reverse()) child.kill();
      rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
