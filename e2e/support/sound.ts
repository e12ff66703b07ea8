import { spawn } from 'node:child_process';
import { SAMPLE_RATE as RATE, startSoundServers } from '../../tools/soundServers';
import { momentOf } from './books';

const FRAME = RATE / 200;
const AUDIBLE = 0.002;

/** The sound servers, with a recorder on their output. */
export async function startSoundSystem() {
  const { env, stop } = await startSoundServers();

  // One recorder runs throughout, so that the sink's latency never changes under a test.
  const format = ['--format=s16le', `--rate=${RATE}`, '--channels=1', '--latency-msec=20'];
  const recorder = spawn('parec', ['-d', 'null.monitor', ...format], { env });
  let chunks = [];
  recorder.stdout.on('data', (chunk) => chunks.push(chunk));

  return {
    env,
    /** Starts a recording. What it gives is the recording so far. */
    record() {
      const carried = Buffer.concat(chunks).length % 2;
      const mine = (chunks = carried ? [Buffer.alloc(1)] : []);
      return () => new Recording(Buffer.concat(mine));
    },
    stop() {
      recorder.kill();
      stop();
    },
  };
}

/** What a listener would have heard. Times are milliseconds from its start. */
class Recording {
  constructor(bytes) {
    this.samples = Float32Array.from(
      { length: bytes.length >> 1 },
      (_, index) => bytes.readInt16LE(2 * index) / 32_768,
    );
  }

  levelAt(ms, lengthMs = 5) {
    const part = this.slice(ms, lengthMs);
    return Math.sqrt(part.reduce((sum, sample) => sum + sample * sample, 0) / part.length);
  }

  /** The stretches of sound, with any silence of 15 ms or more between them. */
  get sounds() {
    const sounds = [];
    for (let ms = 0; (ms / 5 + 1) * FRAME <= this.samples.length; ms += 5) {
      if (this.levelAt(ms) < AUDIBLE) continue;
      if (sounds.length > 0 && ms - sounds.at(-1).end < 15) sounds.at(-1).end = ms + 5;
      else sounds.push({ start: ms, end: ms + 5 });
    }
    return sounds;
  }

  get soundMs() {
    return this.sounds.reduce((sum, { start, end }) => sum + end - start, 0);
  }

  /** The moment of the tone book that is sounding, by the typical time between upward zero crossings. */
  momentAt(ms) {
    const part = this.slice(ms - 20, 40);
    const crossings = [];
    for (let index = 1; index < part.length; index++) {
      if (part[index - 1] < 0 && part[index] >= 0)
        crossings.push(index - part[index] / (part[index] - part[index - 1]));
    }
    const span = Math.ceil(crossings.length / 3);
    const periods = crossings.slice(span).map((crossing, index) => (crossing - crossings[index]) / span);
    return momentOf(RATE / periods.sort((a, b) => a - b)[periods.length >> 1]);
  }

  slice(ms, lengthMs) {
    return this.samples.subarray(Math.round((ms * RATE) / 1000), Math.round(((ms + lengthMs) * RATE) / 1000));
  }
}
