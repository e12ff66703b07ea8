import type { FileEntry, Pace, SourceFiles } from '../source';

// An encoder writes the file's size and count of frames into its first frame. music-metadata gives the length that
// follows from those, and never compares them with the file.

const BLOCK_BYTES = 262_144;

/** Holds the first frame, after any padding. */
const HEAD_BYTES = 4096;

/** Encoders differ by a frame or two in what they count. */
const SLACK_MS = 500;

/** Of layer III, in kbit/s: MPEG-1's, then those of MPEG-2 and 2.5. */
const BIT_RATES = [
  [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
];
const SAMPLE_RATES = [44_100, 48_000, 32_000];

/** By the header's version: MPEG-2.5, none, MPEG-2, MPEG-1. */
const RATE_FACTORS = [0.25, 0, 0.5, 1];

const viewOf = ({ buffer, byteOffset, length }: Uint8Array) => new DataView(buffer, byteOffset, length);

/** Null if the four bytes are no header of a layer III frame. */
function frameOf(header: number): { bytes: number; ms: number } | null {
  if (header >>> 21 !== 0x7ff || ((header >> 17) & 3) !== 1) return null;
  const factor = RATE_FACTORS[(header >> 19) & 3] ?? 0;
  const bitRate = BIT_RATES[factor === 1 ? 0 : 1]?.[(header >> 12) & 15];
  const sampleRate = factor * (SAMPLE_RATES[(header >> 10) & 3] ?? 0);
  if (!bitRate || !sampleRate) return null;
  const samples = factor === 1 ? 1152 : 576;
  return {
    bytes: Math.floor((125 * samples * bitRate) / sampleRate) + ((header >> 9) & 1),
    ms: (1000 * samples) / sampleRate,
  };
}

/** Where the sound starts, after the ID3 tags. */
async function afterTags(files: SourceFiles, path: string): Promise<number> {
  for (let offset = 0; ;) {
    const header = await files.read(path, { offset, length: 10 });
    if (!String.fromCharCode(...header).startsWith('ID3')) return offset;
    offset += 10 + header.subarray(6).reduce((size, byte) => size * 128 + byte, 0);
  }
}

/** What a Xing, Info or VBRI frame states, and where in `head` it starts and ends. Null if there is none. */
function statedIn(head: Uint8Array): { start: number; end: number; bytes: number; ms: number } | null {
  const view = viewOf(head);
  for (let start = 0; start + 4 <= head.length; start++) {
    const frame = frameOf(view.getUint32(start));
    if (!frame) continue;
    const tag = /Xing|Info|VBRI/.exec(String.fromCharCode(...head.subarray(start, start + 44)));
    const at = start + (tag?.index ?? 0);
    if (!tag || at + 18 > head.length) return null;
    const end = start + frame.bytes;
    if (tag[0] === 'VBRI')
      return { start, end, bytes: view.getUint32(at + 10), ms: frame.ms * view.getUint32(at + 14) };
    const flags = view.getUint32(at + 4);
    const bytes = flags & 2 ? view.getUint32(at + 12) : Infinity;
    return flags & 1 ? { start, end, bytes, ms: frame.ms * view.getUint32(at + 8) } : null;
  }
  return null;
}

/** The length of the whole frames from `start` on. */
async function measure(files: SourceFiles, { path, size }: FileEntry, start: number, pace: Pace): Promise<number> {
  let ms = 0;
  for (let offset = start; ;) {
    await pace(offset / size);
    const view = viewOf(await files.read(path, { offset, length: BLOCK_BYTES }));
    let at = 0;
    while (at + 4 <= view.byteLength) {
      const frame = frameOf(view.getUint32(at));
      at += frame?.bytes ?? 1;
      if (frame && offset + at <= size) ms += frame.ms;
    }
    offset += at;
    if (at === 0 || offset >= size) return Math.round(ms);
  }
}

/** The true length of an MP3 that has less sound than it states, in milliseconds. Null for any other. */
export async function lengthIfCutShort(files: SourceFiles, file: FileEntry, pace: Pace): Promise<number | null> {
  const offset = await afterTags(files, file.path);
  const stated = statedIn(await files.read(file.path, { offset, length: HEAD_BYTES }));
  if (!stated || file.size - offset - stated.start >= stated.bytes) return null;
  const ms = await measure(files, file, offset + stated.end, pace);
  return ms < stated.ms - SLACK_MS ? ms : null;
}

/** Whether a file is an MP3 of less than some length. It is scanned only if its first frame and its size suggest so. */
export async function isMp3Under(files: SourceFiles, file: FileEntry, ms: number, pace: Pace): Promise<boolean> {
  const offset = await afterTags(files, file.path);
  const head = await files.read(file.path, { offset, length: HEAD_BYTES });
  const start = head.findIndex((byte) => byte !== 0);
  const first = start >= 0 && start + 4 <= head.length ? frameOf(viewOf(head).getUint32(start)) : null;
  if (!first) return false;
  const rate = statedIn(head) ?? first;
  return ((file.size - offset) * rate.ms) / rate.bytes < ms && (await measure(files, file, offset, pace)) < ms;
}
