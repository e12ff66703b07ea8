import { BookError, type BookMetadata } from '@daisy-player/book';
import { readDaisy } from './daisy/readDaisy';
import { CONTAINER, RELATIONSHIPS } from './detect';
import { Listing } from './listing';
import { folderOf } from './paths';
import { stage, type FileEntry, type ReadOptions, type SourceFiles } from './source';

/** Raise it whenever a reader's result changes. Stored books are then indexed again in the background. */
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

function failAsDamaged(cause: unknown): never {
  throw cause instanceof BookError ? cause : new BookError('damaged', { cause });
}

/**
 * Gives the book's rows to `options.write` as they are finished. `entryPath` comes from `findBooks`, or is a lone file
 * named by `detectFile`. It rejects only with a `BookError`, and may have written rows by then.
 */
export async function readBook(files: SourceFiles, entryPath: string, options: ReadOptions): Promise<BookMetadata> {
  const listing = await Listing.prepare(files.entries, stage(options.pace, 0, 0));
  const entry = listing.in(folderOf(entryPath)).find(({ path }) => path === entryPath);
  if (!entry) throw new BookError('files-gone');
  try {
    // Readers pass over a file that they cannot make sense of, and must not take a failing disk for one.
    const read: SourceFiles['read'] = (path, range) => files.read(path, range).catch(failAsDamaged);
    return await (
      await readerFor(entryPath)
    )({ ...files, read }, entry, options);
  } catch (cause) {
    return failAsDamaged(cause);
  }
}
