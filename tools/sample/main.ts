// Writes the sample book that ships with the app. It needs espeak-ng and ffmpeg.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { writeDaisy202 } from '../daisy/daisy202';
import type { BookFiles, Phrase } from '../daisy/plan';
import { zipFiles } from '../daisy/zip';
import { GUIDE } from './guide';

const OUTPUT = 'apps/mobile/assets/sample.zip';

// espeak-ng writes 16-bit mono at this rate.
const SAMPLE_RATE = 22_050;
const WAV_HEADER_BYTES = 44;
const PAUSE_BYTES = 2 * Math.round(0.25 * SAMPLE_RATE);

const run = (program: string, args: string[], input: string | Buffer) =>
  execFileSync(program, args, { input, maxBuffer: Infinity });

function parseLine(line: string): Omit<Phrase, 'clips'> {
  const [, marks, text = line] = /^(#+) (.*)/.exec(line) ?? [];
  if (marks) return { kind: 'heading', level: marks.length, text };
  return { kind: /^\d+$/.test(line) ? 'page' : 'sentence', text };
}

/** The pause comes first too, so that a jump never clips a word. */
function narrate({ kind, text }: Omit<Phrase, 'clips'>): Buffer {
  const wav = run('espeak-ng', ['-v', 'en-gb', '-s', '160', '--stdout'], kind === 'page' ? `Page ${text}` : text);
  return Buffer.concat([Buffer.alloc(PAUSE_BYTES), wav.subarray(WAV_HEADER_BYTES)]);
}

function encode(samples: Buffer): Buffer {
  const input = ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', '-'];
  return run('ffmpeg', ['-loglevel', 'error', ...input, '-b:a', '32k', '-bitexact', '-f', 'mp3', '-'], samples);
}

const audio: BookFiles = new Map();
const sections = GUIDE.map((lines, index) => {
  const file = `a${index + 1}.mp3`;
  const sounds: Buffer[] = [];
  let bytes = 0;
  const nowMs = () => Math.round((1000 * bytes) / 2 / SAMPLE_RATE);
  const phrases = lines.map(parseLine).map((phrase) => {
    const beginMs = nowMs();
    const sound = narrate(phrase);
    sounds.push(sound);
    bytes += sound.length;
    return { ...phrase, clips: [{ file, beginMs, endMs: nowMs() }] };
  });
  audio.set(file, encode(Buffer.concat(sounds)));
  return phrases;
});

const plan = { title: 'Daisy Player guide', author: 'Daisy Player', language: 'en', fullText: true, sections };
writeFileSync(OUTPUT, await zipFiles(new Map([...writeDaisy202(plan), ...audio])));
