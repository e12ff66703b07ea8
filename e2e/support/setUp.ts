import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram, serveFolder } from '../../tools/browser';
import { writeBooks } from './books';

const PROGRAMS = ['chromium', 'pulseaudio', 'parec', 'speech-dispatcher', 'espeak-ng', 'ffmpeg'];
const PACKAGES =
  'chromium pulseaudio pulseaudio-utils speech-dispatcher speech-dispatcher-espeak-ng espeak-ng libspeechd2 ffmpeg';

/** Serves the static browser build from a folder outside the project. `E2E_BUILT=1` uses the one in `dist/web`. */
export default async function setUp() {
  const missing = PROGRAMS.filter((name) => !findProgram(name));
  if (missing.length > 0)
    throw new Error(`Not found: ${missing.join(', ')}. Install these Debian packages: ${PACKAGES}`);
  if (!process.env.E2E_BUILT) execFileSync('npm', ['run', '-s', 'build:web'], { stdio: 'inherit' });

  const folder = mkdtempSync(join(tmpdir(), 'daisy-e2e-'));
  cpSync('dist/web', join(folder, 'site'), { recursive: true });
  const { url, server } = await serveFolder(join(folder, 'site'));
  process.env.E2E_URL ??= url;
  process.env.E2E_FOLDER = folder;
  await writeBooks();
  return () => {
    server.close();
    rmSync(folder, { recursive: true });
  };
}
