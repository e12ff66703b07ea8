import { BookError, checkLimit, type BookMetadata } from '@daisy-player/book';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';
import { TextFlow } from '../flow';
import { textMetadata, warningsOf } from '../metadata';
import type { FileEntry, ReadOptions, SourceFiles } from '../source';
import { TextCollector } from '../text/collector';
import { LineWriter, type Line } from '../text/lines';

const BLOCK_BYTES = 262_144;
const CHUNK_BYTES = 16_384;

/** A longer line is handed on in parts. In characters. */
const MAX_LINE = 8000;

const LINE_END = /\r{0,2}\n|[\r\f\x85\u2028\u2029]/;

/** jschardet's names that are no labels of the Encoding Standard. It reads only a file's start, so its ASCII is UTF-8. */
const LABELS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp932: 'shift_jis',
  euc_jis_2004: 'euc-jp',
  iso2022_jp_2: 'iso-2022-jp',
  cp949: 'euc-kr',
  big5hkscs: 'big5',
  cp874: 'windows-874',
};

/** Those that can be decoded, but for the old Macintosh's: jschardet takes a short Windows text for one of those. */
const ENCODINGS = [
  ...Object.keys(LABELS),
  ...['utf-8', 'utf-16', 'gb18030', 'koi8-r', 'koi8-u', 'cp866'],
  ...[0, 1, 2, 3, 4, 5, 6, 7, 8].map((number) => `cp125${number}`),
  ...[2, 5, 6, 7, 8].map((number) => `iso8859-${number}`),
];

function decoderFor(start: Uint8Array) {
  const { encoding } = chardet.detect(start, { includeEncodings: ENCODINGS, compatNames: false });
  if (!encoding) throw new BookError('unsupported');
  // jschardet does not name the byte order that a UTF-16 mark gives.
  return new TextDecoder(getBOMEncoding(start) ?? LABELS[encoding] ?? encoding);
}

/** Divides text into lines as it arrives. Where it was cut on the way makes no difference. */
class LineCutter {
  private rest = '';
  private follows: Line['follows'];

  cut(text: string, isLast: boolean): Line[] {
    const all = this.rest + text;
    // A carriage return may be the first half of a line's end.
    const held = isLast ? '' : (/\r*$/.exec(all.slice(-4))?.[0] ?? '');
    const written = all.slice(0, all.length - held.length).split(LINE_END);
    const lines: Line[] = [];
    const add = (line: string, next?: 'same') => {
      lines.push({ text: line.trim().normalize('NFC'), follows: this.follows });
      this.follows = next;
    };
    written.forEach((whole, index) => {
      let line = whole;
      while (line.length > MAX_LINE) {
        const end = 1 + Math.max(line.lastIndexOf(' ', MAX_LINE - 1), line.lastIndexOf('。', MAX_LINE - 1));
        const length = end || MAX_LINE - Number((line.codePointAt(MAX_LINE - 1) ?? 0) > 0xffff);
        add(line.slice(0, length), 'same');
        line = line.slice(length);
      }
      if (isLast || index < written.length - 1) add(line);
      else this.rest = line + held;
    });
    return lines;
  }
}

export async function readPlainText(files: SourceFiles, file: FileEntry, options: ReadOptions): Promise<BookMetadata> {
  const { path, size } = file;
  const { chunkBytes = CHUNK_BYTES } = files;
  checkLimit('markupBytes', size);
  const [out, flow] = [new TextCollector(), new TextFlow(null, options.write)];
  let done = 0;
  const writer = new LineWriter(out, () => flow.drain(out).then(() => options.pace(done / size)));
  const cutter = new LineCutter();
  let decoder: ReturnType<typeof decoderFor> | undefined;
  for (; done < size; done += BLOCK_BYTES) {
    const block = await files.read(path, { offset: done, length: BLOCK_BYTES });
    decoder ??= decoderFor(block);
    for (let at = 0; at < block.length; at += chunkBytes) {
      await options.pace(done / size);
      await writer.add(cutter.cut(decoder.decode(block.subarray(at, at + chunkBytes), { stream: true }), false));
    }
  }
  done = size;
  await writer.add(cutter.cut(decoder?.decode() ?? '', true));
  await writer.end();
  await flow.endSection(path, out.finish());
  await flow.finish();
  return textMetadata('txt', {}, options.fileName, warningsOf({ 'undecoded-characters': flow.undecoded }));
}
