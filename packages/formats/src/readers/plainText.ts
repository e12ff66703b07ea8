import { BookError, checkLimit, type BookMetadata } from '@daisy-player/book';
import { labelToName, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import { TextFlow } from '../flow';
import { textMetadata } from '../metadata';
import type { FileEntry, ReadOptions, SourceFiles } from '../source';
import { TextCollector } from '../text/collector';
import { addWrappedLines } from '../text/lines';

const SAMPLE_BYTES = 32_768;

export async function readPlainText(files: SourceFiles, file: FileEntry, options: ReadOptions): Promise<BookMetadata> {
  checkLimit('markupBytes', file.size);
  const bytes = await files.read(file.path);
  // Detection is slow, so it gets the stretch around the first byte that can tell encodings apart.
  const from = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 2048);
  const encoding = labelToName(detect(bytes.subarray(from, from + SAMPLE_BYTES)) ?? 'utf-8');
  if (!encoding) throw new BookError('unsupported');
  const text = legacyHookDecode(bytes, encoding).normalize('NFC');
  // Text may have a stray control character. Other kinds of file are full of them.
  const sample = text.slice(0, SAMPLE_BYTES);
  if ((sample.match(/[\0-\x08]/g)?.length ?? 0) > 1 + sample.length / 100) throw new BookError('unsupported');

  const out = new TextCollector();
  addWrappedLines(out, text.split(/\r*\n|[\r\f\u2028\u2029]/));
  const flow = new TextFlow(null, options.write);
  await flow.endSection(file.path, out.finish());
  await flow.finish();
  return textMetadata('txt', {}, options.fileName);
}
