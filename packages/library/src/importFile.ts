import { BookError, type Book } from '@daisy/book';
import { bookRoot, stage, type FileEntry } from '@daisy/formats';
import { isDiskFull, report, reporting } from '@daisy/support';
import { INCOMING_FOLDER, type IncomingFile } from './api';
import { indexedColumns, selectBooks } from './bookRows';
import { BOOKS_FOLDER, type Context } from './context';
import type { Files } from './ports';
import { insertion, newId, type Statement, type Store } from './store';
import { checkRoom, totalSize, unpack } from './unpack';

/** The share of an import's progress that unpacking takes. */
const UNPACKING = 0.4;

async function sizeAt(files: Files, path: string): Promise<number> {
  const stat = await files.stat(path);
  return stat === 'folder' ? totalSize(await files.walk(path)) : (stat ?? 0);
}

/** A second book of a title is `Title (2)`. */
async function freeTitle(store: Store, title: string, taken: Set<string>): Promise<string> {
  for (let copy = 1; ; copy++) {
    const candidate = copy === 1 ? title : `${title} (${copy})`;
    if (!taken.has(candidate) && !(await store.first('SELECT 1 FROM books WHERE title = ?', candidate)))
      return candidate;
  }
}

async function explain(files: Files, failure: unknown, signal: AbortSignal): Promise<BookError> {
  if (signal.aborted) return new BookError('cancelled');
  report('Importing', failure);
  if (failure instanceof BookError && failure.code !== 'damaged' && failure.code !== 'unreadable') return failure;
  const cause = failure instanceof BookError ? failure.cause : failure;
  const free = await files.freeBytes().catch(reporting('Measuring free storage', Infinity));
  if (cause && isDiskFull(cause, free)) {
    return new BookError('no-storage', { cause });
  }
  return failure instanceof BookError ? failure : new BookError('damaged', { cause });
}

export interface Imported {
  books: Book[];
  error: BookError | null;
}

/** Imports one file, all or nothing: its books appear in one last step. It never rejects. */
export async function importFile(
  context: Context,
  { name: fileName, source, location, online }: IncomingFile,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Imported> {
  const { store, ports } = context;
  const { files } = ports;
  const pace = context.pacer(signal, onProgress);
  const folderPath = `${BOOKS_FOLDER}/${newId()}`;
  const arrival = 'path' in location ? location.path : `${INCOMING_FOLDER}/${newId()}`;
  const path = 'path' in location ? arrival : `${arrival}/file`;
  const indexIds: number[] = [];

  async function askAboutCopy(fileSize: number): Promise<void> {
    const known = await store.first('SELECT 1 FROM books WHERE fileName = ? AND fileSize = ?', fileName, fileSize);
    if (known && !(await ports.confirmCopy(fileName))) throw new BookError('duplicate');
  }

  /** Brings the file into the app's storage, and gives its size. */
  async function receive(): Promise<number> {
    const statedSize = 'uri' in location ? location.size : null;
    if (statedSize) {
      await askAboutCopy(statedSize);
      await checkRoom(files, 'uri' in location && location.temporary ? 0 : statedSize);
    }
    if ('uri' in location) {
      await files.copyIn(location.uri, path, location.temporary).catch((cause: unknown) => {
        throw new BookError('unreadable', { cause });
      });
    }
    if (statedSize) return statedSize;
    const size = await sizeAt(files, path);
    await askAboutCopy(size);
    return size;
  }

  async function indexAll(entries: FileEntry[], entryPaths: string[], fileSize: number) {
    const statements: Statement[] = [];
    const titles = new Set<string>();
    let error: BookError | null = null;
    const indexing = stage(pace, UNPACKING, 1);
    for (const [number, entryPath] of entryPaths.entries()) {
      const bookPace = stage(indexing, number / entryPaths.length, (number + 1) / entryPaths.length);
      try {
        const { contents, indexId } = await context.index({ folderPath, entryPath, fileName }, entries, bookPace);
        indexIds.push(indexId);
        const title = await freeTitle(store, contents.metadata.title, titles);
        titles.add(title);
        const root = entryPaths.length > 1 ? bookRoot(entryPath) : '';
        statements.push(
          insertion('books', {
            ...indexedColumns(contents),
            ...{ id: newId(), title, folderPath, entryPath, fileName, fileSize, source, indexId },
            mode: contents.metadata.hasAudio ? 'audio' : 'text',
            sizeBytes: totalSize(entries.filter((entry) => entry.path.startsWith(root))),
            importedAt: Date.now(),
            onlineServiceId: online?.serviceId ?? null,
            onlineContentId: online?.contentId ?? null,
            readerVersion: context.reader.version,
          }),
        );
      } catch (failure) {
        // One bad book does not cost the listener the others in its archive.
        error = await explain(files, failure, signal);
        if (error.code === 'cancelled' || error.code === 'no-storage') throw error;
      }
    }
    if (error && statements.length === 0) throw error;
    return { statements, error };
  }

  let error: BookError | null;
  try {
    await pace(0);
    const fileSize = await receive();
    await pace(0);
    const onUnpacked = (fraction: number) => onProgress(UNPACKING * fraction);
    const { entries, entryPaths } = await unpack(ports, { path, fileName, folderPath, signal, onProgress: onUnpacked });
    const indexed = await indexAll(entries, entryPaths, fileSize);
    await pace(1);
    await store.writeTogether(indexed.statements);
    error = indexed.error;
  } catch (failure) {
    const explained = await explain(files, failure, signal);
    await context.tidy({ paths: [folderPath], indexIds });
    return { books: [], error: explained };
  } finally {
    await context.tidy({ paths: [arrival] });
    if ('uri' in location && location.temporary)
      await files.discard(location.uri).catch(reporting('Discarding a copy'));
  }
  return { books: await selectBooks(store, 'WHERE folderPath = ?', folderPath), error };
}
