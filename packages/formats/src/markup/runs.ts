import { checkLimit } from '@daisy-player/book';
import type { FileEntry, SourceFiles } from '../source';
import { decoderFor } from './decode';
import { filledIn, growthOf } from './entities';
import { HoleFinder } from './holes';
import { Mender } from './mender';

/** Each read crosses to native code, so it fetches many chunks. */
const READ_BYTES = 524_288;

/** Parsing this much of the densest markup takes about 30 ms with no JIT. */
const CHUNK_BYTES = 16_384;

/** These name their encoding only in their first line, and looking further costs as much as ten phrases. */
const NEVER_HTML = /\.(smil|ncx|opf)$/i;
const DECLARATION_BYTES = 128;

/** Takes a part of a file's text, with the share of the file that is then done. */
type Take = (text: string, fraction: number) => Promise<void>;

/** The encoding of a file that names none in the usual ways, from its first bytes. */
export type DefaultEncoding = (head: Uint8Array) => string | undefined;

/** What is wrong with a file, whatever its tags say. */
export interface Flaws {
  endsInTag: boolean;
  /** Zeros stand in place of a part of it, or a server's error page in place of all. */
  isOverwritten: boolean;
}

/** Hands over a markup file's text as it is written, in chunks cut anywhere. */
export async function readChunks(
  files: SourceFiles,
  { path, size }: FileEntry,
  take: Take,
  encodingOf?: DefaultEncoding,
) {
  checkLimit('markupBytes', size);
  if (size === 0) await take('', 1);
  const { chunkBytes = CHUNK_BYTES } = files;
  let decoder: ReturnType<typeof decoderFor> | undefined;
  for (let offset = 0; offset < size; offset += READ_BYTES) {
    const bytes = await files.read(path, size > READ_BYTES ? { offset, length: READ_BYTES } : undefined);
    decoder ??= decoderFor(NEVER_HTML.test(path) ? bytes.subarray(0, DECLARATION_BYTES) : bytes, encodingOf?.(bytes));
    for (let start = 0; start < bytes.length; start += chunkBytes) {
      const stream = start + chunkBytes < bytes.length || offset + READ_BYTES < size;
      const text = decoder.decode(bytes.subarray(start, start + chunkBytes), { stream });
      await take(text, stream ? Math.min(offset + start, size - 1) / size : 1);
    }
  }
}

/**
 * Hands a markup file over in short runs of text and whole, well-formed tags, and never holds all of it.
 * Its size counts with its entities filled in, and one that is too large is refused before its first element is read.
 */
export async function readRuns(
  files: SourceFiles,
  file: FileEntry,
  take: Take,
  encodingOf?: DefaultEncoding,
): Promise<Flaws> {
  const [mender, holes] = [new Mender(), new HoleFinder()];
  let isWebPage = false;
  let entities: Mender['entities'] | undefined;

  async function checkFilledSize(declared: Mender['entities']): Promise<void> {
    const counter = new Mender();
    let { size } = file;
    const count: Take = async (chunk, fraction) => {
      for (const run of counter.runs(chunk, fraction === 1)) {
        checkLimit('markupBytes', (size += growthOf(run, declared)));
        await take('', 0);
      }
    };
    await readChunks(files, file, count, encodingOf);
  }

  const takeChunk: Take = async (chunk, fraction) => {
    holes.add(chunk);
    for (const run of mender.runs(chunk, fraction === 1)) {
      if (!entities && run.includes('<')) {
        isWebPage = /^[^<]*<html[\s>]/i.test(run);
        entities = new Map(mender.entities);
        if (entities.size > 0) await checkFilledSize(entities);
      }
      if (entities?.size) for (const filled of filledIn(run, entities)) await take(filled, fraction);
      else await take(run, fraction);
    }
  };
  await readChunks(files, file, takeChunk, encodingOf);
  return { endsInTag: mender.isInTag, isOverwritten: holes.found || (isWebPage && NEVER_HTML.test(file.path)) };
}
