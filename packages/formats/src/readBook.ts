import { BookError, type BookMetadata } from '@daisy-player/book';
import { readDaisy } from './daisy/readDaisy';
import { CONTAINER, RELATIONSHIPS } from './detect';
import type { FileEntry, ReadOptions, SourceFiles } from './source';

/** Raise it whenever a reader's result changes. Stored books are then indexed again as they are opened. */
export const READER_VERSION = 5;

type Reader = (files: SourceFiles, entry: FileEntry, options: ReadOptions) => Promise<BookMetadata>;

/** The other readers and their libraries load only when they are needed. */
async function readerFor(path: string): Promise<Reader> {
  if (CONTAINER.test(path)) return (await import('./readers/epub')).readEpub;
  if (path === RELATIONSHIPS) return (await import('./readers/word/readDocx')).readDocx;
  if (path.endsWith('.pdf')) return (await import('./readers/pdf/readPdf')).readPdf;
  if (path.endsWith('.txt')) return (await import('./readers/plainText')).readPlainText;
  if (/\.(mp3|m4a|mp4)$/.test(path)) return (await import('./readers/audioFile')).readAudioFile;
  return readDaisy;
}

/**
 * Gives the book's rows to `options.write` as they are finished. `entryPath` comes from `findBooks`, or is a lone file
 * named by `detectFile`. It rejects only with a `BookError`, and may have written rows by then.
 */
export async function readBook(files: SourceFiles, entryPath: string, options: ReadOptions): Promise<BookMetadata> {
  const entry = files.entries.find(({ path }) => path === entryPath);
  if (!entry) throw new BookError('files-gone');
  try {
    const read = await readerFor(entryPath);
    return await read(files, entry, options);
  } catch (cause) {
    throw cause instanceof BookError ? cause : new BookError('damaged', { cause });
  }
}
