import { startOf } from '@daisy-player/book';
import { bookRoot, findBooks, isMacLeftover, type FileEntry } from '@daisy-player/formats';
import { groupBy, reporting } from '@daisy-player/support';
import type { OnlineService } from '../api';
import { bookColumns, UNREAD } from '../bookRows';
import { BOOKS_FOLDER, type Context } from '../context';
import { createIndex } from '../indexWriting';
import { markStatements, NO_MARKS } from '../marks';
import { insertion, newId, type Statement } from '../store';
import { forgetLoss, type Unfinished } from '../unfinished';
import { LONE_FILE, totalSize } from '../unpack';
import { RECORD_FORMAT, recordedFields, settingsStatements, type BookRecord, type RecordedBook } from './bookRecord';
import { readKept, readRecords, SERVICES_RECORD } from './recordFiles';

type Held = Pick<RecordedBook, 'id' | 'folderPath' | 'entryPath' | 'booksInFile'>;

/** A placeholder for a book with no record. A `fileSize` of 0 marks it, so that reading the book replaces its title. */
function blankRecord(folderPath: string, entryPath: string, entries: FileEntry[], name: string): BookRecord {
  const sizeBytes = totalSize(entries.filter(({ path }) => path.startsWith(bookRoot(entryPath))));
  const book: RecordedBook = {
    id: newId(),
    folderPath,
    entryPath,
    source: 'files',
    onlineServiceId: null,
    onlineContentId: null,
    ownTitle: null,
    identifier: null,
    date: null,
    volume: null,
    loan: null,
    fileName: name,
    fileSize: 0,
    booksInFile: null,
    mode: 'audio',
    importedAt: Date.now(),
    lastOpenedAt: null,
    warnings: [],
    title: name,
    author: null,
    language: null,
    kind: 'daisyAudio',
    hasAudio: false,
    hasText: false,
    sizeBytes,
    durationSec: null,
    durationIsEstimate: false,
    charLength: 0,
  };
  return { format: RECORD_FORMAT, book, ...NO_MARKS, settings: null };
}

/** The books in a folder that no row and no record names. A folder that holds no book is left as it is. */
async function unrecordedIn({ ports }: Context, folderPath: string, held: Held[]): Promise<BookRecord[]> {
  const entries = (await ports.files.walk(folderPath)).filter(({ path }) => !isMacLeftover(path));
  const lone = entries.length === 1 && entries[0] && LONE_FILE.test(entries[0].path);
  return (lone ? entries.map(({ path }) => path) : findBooks(entries))
    .filter((entryPath) => !held.some((book) => book.entryPath === entryPath))
    .map((entryPath) => blankRecord(folderPath, entryPath, entries, ports.restoredName));
}

function restoringStatements(record: BookRecord, indexId: number): Statement[] {
  const { book, revision = 0 } = record;
  const position = startOf(book);
  const unread = { indexId, readerVersion: UNREAD, headingLevels: [], pageCount: 0 };
  return [
    ['DELETE FROM books WHERE id = ?', book.id],
    insertion('books', bookColumns({ ...recordedFields(book), ...unread, revision })),
    ...markStatements(book.id, record, (anchor) => ({ position, anchor })),
    ...settingsStatements(book.id, record.settings),
  ];
}

async function restoreServices({ store, ports }: Context): Promise<void> {
  const rows = await store.all<{ id: string }>('SELECT id FROM onlineServices');
  const recorded = (await readKept<OnlineService[]>(ports.files, SERVICES_RECORD)) ?? [];
  const services = recorded.filter(({ id }) => !rows.some((row) => row.id === id));
  if (services.length === 0) return;
  await store.writeTogether(
    services.map(({ id, name, url, username, passwordRef }) =>
      insertion('onlineServices', { id, name, url, username, passwordRef, lastStatus: 'unknown' }),
    ),
  );
}

/**
 * Gives a row, in one step, to every record that is ahead of the database and every book on disk that has none. Each is
 * listed at once, and plays when it has been read. A folder that an import or a replacement had not done with gives
 * only its recorded books.
 */
async function restoreBooks(context: Context, { folders, loss }: Unfinished): Promise<void> {
  const { store, ports, reports, hidden } = context;
  const { files } = ports;
  const unfinished = new Set(folders.map(({ folderPath }) => folderPath));
  // The records are read first, so that a change which is made meanwhile cannot put one ahead.
  const records = await readRecords(files);
  const rows = await store.all<Held & { revision: number }>(
    'SELECT id, folderPath, entryPath, booksInFile, revision FROM books',
  );
  const revisions = new Map(rows.map(({ id, revision }) => [id, revision]));
  const recorded = records.filter(({ book, revision = 0 }) => revision > (revisions.get(book.id) ?? -1));

  const byFolder = groupBy([...rows, ...recorded.map(({ book }) => book)], ({ folderPath }) => folderPath);
  const unrecorded: BookRecord[] = [];
  for (const name of await files.names(BOOKS_FOLDER)) {
    const folderPath = `${BOOKS_FOLDER}/${name}`;
    const held = byFolder.get(folderPath) ?? [];
    // With no rows at all, a folder's books may outnumber the records that could be read.
    const lacksRecords = rows.length === 0 && held.length < (held[0]?.booksInFile ?? 0);
    const mayHoldMore = held.length === 0 || loss === 'damaged-marks' || lacksRecords;
    if (!mayHoldMore || unfinished.has(folderPath)) continue;
    unrecorded.push(...(await unrecordedIn(context, folderPath, held).catch(reporting('Looking into a folder', []))));
  }

  const statements: Statement[] = [];
  const all = [...recorded, ...unrecorded].sort(
    (a, b) => a.book.importedAt - b.book.importedAt || a.book.entryPath.localeCompare(b.book.entryPath),
  );
  for (const record of all) statements.push(...restoringStatements(record, await createIndex(store)));
  const open = all.filter(({ book }) => context.inUse.delete(book.id));
  try {
    if (statements.length > 0) await store.writeTogether(statements);
  } finally {
    for (const { book } of open) reports.tell({ type: 'replaced', bookId: book.id });
  }
  const count = all.filter(({ book }) => !hidden.has(book.id)).length;
  if (count > 0) reports.tell({ type: 'restoring', loss, count, unrecorded: unrecorded.length });
}

/** Brings back whatever the database has lost. */
export async function restore(context: Context, unfinished: Unfinished): Promise<void> {
  await restoreServices(context);
  await restoreBooks(context, unfinished);
  if (context.home === 'memory') context.reports.tell({ type: 'no-room' });
  else if (unfinished.loss !== 'damage') await forgetLoss(context.ports.files);
}
