import { BookError } from '@daisy-player/book';
import { bookRoot, Listing, stage, type FileEntry } from '@daisy-player/formats';
import { report, reporting } from '@daisy-player/support';
import { INCOMING_FOLDER, type ImportJob, type IncomingFile } from './api';
import { admit, holdsFile } from './arrivals';
import { selectBooks } from './bookRows';
import { BOOKS_FOLDER, type Context } from './context';
import { isOutOfRoom } from './failures';
import type { Arrival } from './identity';
import { indexBook } from './indexing';
import type { Files } from './ports';
import { shelve } from './shelving';
import { newId } from './store';
import { noteFolder } from './unfinished';
import { checkRoom, totalSize, unpack } from './unpack';

/** The shares of an import's progress at which copying and unpacking end. */
const COPIED = 0.2;
const UNPACKED = 0.5;

export type Imported = Pick<ImportJob, 'books' | 'error' | 'kept'>;

export const NOTHING_KEPT: ImportJob['kept'] = { places: 0, bookmarks: 0 };

async function sizeAt(files: Files, path: string): Promise<number> {
  const stat = await files.stat(path);
  return stat === 'folder' ? totalSize(await files.walk(path)) : (stat ?? 0);
}

async function explain(files: Files, failure: unknown, signal: AbortSignal): Promise<BookError> {
  if (signal.aborted) return new BookError('cancelled');
  report('Importing', failure);
  if (failure instanceof BookError && failure.code !== 'damaged' && failure.code !== 'unreadable') return failure;
  const cause = failure instanceof BookError ? failure.cause : failure;
  if (cause && (await isOutOfRoom(files, cause))) return new BookError('no-storage', { cause });
  return failure instanceof BookError ? failure : new BookError('damaged', { cause });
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
  const landing = 'path' in location ? location.path : `${INCOMING_FOLDER}/${newId()}`;
  const path = 'path' in location ? landing : `${landing}/file`;
  /** What goes when the import ends, in this order. */
  const spare = { paths: [folderPath, landing], indexIds: [] as number[] };
  let notePath: string | undefined;
  let asCopy = false;
  /** Of the last book that failed. */
  let error: BookError | null = null;

  async function askAboutCopy(fileSize: number): Promise<void> {
    asCopy = await holdsFile(context, fileName, fileSize);
    if (asCopy && !(await ports.confirmCopy(fileName))) throw new BookError('duplicate');
  }

  /** Brings the file into the app's storage, and gives its size. */
  async function receive(): Promise<number> {
    const statedSize = 'uri' in location ? location.size : null;
    if (statedSize) {
      await askAboutCopy(statedSize);
      await checkRoom(files, 'uri' in location && location.temporary ? 0 : statedSize);
    }
    notePath = await noteFolder(files, { folderPath, entryPaths: [], fileName });
    if ('uri' in location) {
      // A file of unknown size shows progress that slows and never ends.
      const onBytes = (bytes: number) => onProgress(COPIED * Math.min(1, bytes / (statedSize || bytes + 2 ** 27)));
      await files.copyIn(location, path, signal, onBytes).catch((cause: unknown) => {
        throw new BookError('unreadable', { cause });
      });
    }
    if (statedSize) return statedSize;
    const size = await sizeAt(files, path);
    await askAboutCopy(size);
    return size;
  }

  /** One bad book does not cost the listener the others in its archive. */
  async function passOver(failure: unknown): Promise<void> {
    error = await explain(files, failure, signal);
    if (['cancelled', 'no-storage', 'library-damaged'].includes(error.code)) throw error;
  }

  async function readAll(entries: FileEntry[], entryPaths: string[], fileSize: number) {
    const arrivals: Arrival[] = [];
    const loan = online?.loan ?? null;
    const indexing = stage(pace, UNPACKED, 1);
    for (const [number, entryPath] of entryPaths.entries()) {
      const bookPace = stage(indexing, number / entryPaths.length, (number + 1) / entryPaths.length);
      try {
        const indexed = await indexBook(context, { folderPath, entryPath, fileName }, entries, bookPace);
        spare.indexIds.push(indexed.indexId);
        arrivals.push({ ...indexed, fileName, fileSize, entryPath, loan });
      } catch (failure) {
        await passOver(failure);
      }
    }
    if (arrivals.length === 0) throw error ?? new BookError('unsupported');
    return arrivals;
  }

  async function run(): Promise<Omit<Imported, 'books'>> {
    await pace(0);
    const fileSize = await receive();
    await pace(0);
    const onUnpacked = (fraction: number) => onProgress(COPIED + (UNPACKED - COPIED) * fraction);
    const { entries, entryPaths } = await unpack(ports, {
      path,
      fileName,
      folderPath,
      signal,
      onProgress: onUnpacked,
      pace: stage(pace, COPIED, COPIED),
      onInnerFailure: passOver,
    });
    const listing = await Listing.prepare(entries, stage(pace, UNPACKED, UNPACKED));
    const arrivals = await readAll(entries, entryPaths, fileSize);
    const admissions = await admit(context, arrivals, asCopy);
    if (admissions.length === 0) throw new BookError('duplicate');

    const admitted = new Set(admissions.map(({ arrival }) => arrival));
    const leftOut = arrivals.filter((arrival) => !admitted.has(arrival));
    const originOf = (entryPath: string) => {
      const root = entryPaths.length > 1 ? bookRoot(entryPath) : '';
      return {
        ...{ folderPath, source, booksInFile: arrivals.length },
        onlineServiceId: online?.serviceId ?? null,
        onlineContentId: online?.loan.contentId ?? null,
        sizeBytes: totalSize(listing.under(root)),
      };
    };
    const note = { folderPath, entryPaths: leftOut.map(({ entryPath }) => entryPath) };
    const kept = await shelve(context, admissions, originOf, note, stage(pace, 1, 1));
    Object.assign(spare, { paths: [landing], indexIds: leftOut.map(({ indexId }) => indexId) });
    return { kept, error: error ?? (leftOut.length > 0 ? new BookError('duplicate') : null) };
  }

  const outcome = await run().catch(async (failure: unknown) => ({ failure: await explain(files, failure, signal) }));
  await context.tidy(spare);
  // The note stays for as long as a folder that it must answer for.
  const isSettled = !('failure' in outcome) || (await files.stat(folderPath)) === null;
  if (notePath && isSettled) await context.tidy({ paths: [notePath] });
  if ('uri' in location && location.temporary) await files.discard(location.uri).catch(reporting('Discarding a copy'));
  if ('failure' in outcome) return { books: [], error: outcome.failure, kept: NOTHING_KEPT };
  return { ...outcome, books: await selectBooks(store, 'WHERE folderPath = ?', folderPath) };
}
