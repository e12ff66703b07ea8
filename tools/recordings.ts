import { silentMp3 } from './documents';

// Small writers of tagged audio files, for tests and the benchmark.

function words(...values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

const joined = (...parts: (string | Uint8Array)[]) =>
  Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)));

/** An ID3v2.3 tag, from the texts of frames such as `TIT2`. */
export function id3Tag(texts: Record<string, string>): Buffer {
  const frames = joined(
    ...Object.entries(texts).map(([id, text]) => joined(id, words(text.length + 1), '\0\0\0', text)),
  );
  return joined(
    'ID3\x03\0\0',
    Uint8Array.from([21, 14, 7, 0], (shift) => (frames.length >> shift) & 127),
    frames,
  );
}

/** An MP3 whose first frame states its length, as encoders write it. */
export function mp3WithHeader(durationMs: number, kind: 'Xing' | 'Info' | 'VBRI' = 'Xing'): Buffer {
  const [header, sound] = [silentMp3(1), silentMp3(durationMs)];
  const [frames, bytes] = [sound.length / header.length, header.length + sound.length];
  if (kind === 'VBRI') header.set(joined(kind, '\0\x01\0\0\0\0', words(bytes, frames)), 36);
  else header.set(joined(kind, words(3, frames, bytes)), 21);
  return joined(header, sound);
}

function box(name: string, ...parts: (string | Uint8Array)[]): Buffer {
  const content = joined(...parts);
  return joined(words(8 + content.length), name, content);
}

/** An M4B with the tables of a real one, and zeros for its sound. */
export function m4bBytes(seconds: number, title: string): Buffer {
  const rate = 44_100;
  const count = Math.ceil((seconds * rate) / 1024);
  const table = box(
    'stbl',
    box('stsd', words(0, 1), box('mp4a', words(0, 1, 0, 0, 0x1_0010, 0, rate * 65_536))),
    box('stts', words(0, 1, count, 1024)),
    box('stsc', words(0, 1, 1, 1, 1)),
    box('stsz', words(0, 0, count), Buffer.alloc(4 * count, words(4))),
    box('stco', words(0, count), Buffer.alloc(4 * count, words(24))),
  );
  const media = box(
    'mdia',
    box('mdhd', words(0, 0, 0, rate, seconds * rate, 0)),
    box('hdlr', words(0, 0), 'soun', words(0, 0, 0, 0)),
    box('minf', table),
  );
  const tags = box('udta', box('meta', words(0), box('ilst', box('©nam', box('data', words(1, 0), title)))));
  const track = box('trak', box('tkhd', words(1, 0, 0, 1), Buffer.alloc(68)), media);
  return joined(box('ftyp', 'M4B ', words(0)), box('mdat', Buffer.alloc(4 * count)), box('moov', track, tags));
}
