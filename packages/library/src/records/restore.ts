import { startOf } from '@daisy-player/book';
import { bookRoot, findBooks, isMacLeftover, type FileEntry } from '@daisy-player/formats';
import { reporting } from '@daisy-player/support';
import type { Loss, OnlineService } from '../api';
import { bookColumns, UNREAD } from '../bookRows';
import { BOOKS_FOLDER, type Context } from '../context';
import { createIndex } from '../indexWriting';
import { markStatements, NO_MARKS } from '../marks';
import { insertion, newId, type Statement } from '../store';
import type { Unfinished } from '../unfinished';
import { LONE_FILE, totalSize } from '../unpack';
import { RECORD_FORMAT, recordedFields, settingsStatements, type BookRecord, type RecordedBook } from './bookRecord';
import { readKept, readRecord, recordNames, RECORDS_FOLDER, SERVICES_RECORD } from './recordFiles';

type Held = Pick<RecordedBook, 'id' | 'folderPath' | 'entryPath' | 'booksInFile'>;

/** What stands for a book with no record until it has been read. Its `fileSize` of 0 says that its title is none. */
function blankRecord(folderPath: string, entryPath: string, entries: FileEntry[], name: string): BookRecord {
  const sizeBytes = totalSize(entries.filter(({ path }) => path.startsWith(bookRoot(entryPath))));
  const book: RecordedBook = {
    ...{ id: newId(), folderPath, entryPath, source: 'files', onlineServiceId: null, onlineContentId: null },
    ...{ ownTitle: null, identifier: null, date: null, loan: null, fileName: name, fileSize: 0, booksInFile: null },
    ...{ mode: 'audio', importedAt: Date.now(), lastOpenedAt: null, warnings: [] },
    ...{ title: name, author: null, language: null, kind: 'daisyAudio', hasAudio: false, hasText: false },
    ...{ sizeBytes, durationSec: null, durationIsEstimate: false, charLength: 0 },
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
  const { book } = record;
  const position = startOf(book);
  const unread = { indexId, readerVersion: UNREAD, headingLevels: [], pageCount: 0 };
  return [
    insertion('books', bookColumns({ ...recordedFields(book), ...unread })),
    ...markStatements(book.id, record, (anchor) => ({ position, anchor })),
    ...settingsStatements(book.id, record.settings),
  ];
}

export async function restoreServices({ store, ports }: Context): Promise<void> {
  if (await store.first('SELECT 1 FROM onlineServices')) return;
  const services = await readKept<OnlineService[]>(ports.files, SERVICES_RECORD);
  if (!services) return;
  await store.writeTogether(
    services.map(({ id, name, url, username, passwordRef }) =>
      insertion('onlineServices', { id, name, url, username, passwordRef, lastStatus: 'unknown' }),
    ),
  );
}

/**
 * Gives a row, in one step, to every record and every book on disk that has none. Each is listed at once, and plays
 * when it has been read. A folder that an import or a replacement had not done with gives only its recorded books.
 */
export async function restoreBooks(context: Context, { folders }: Unfinished, loss: Loss): Promise<void> {
  const { store, ports, reports, hidden } = context;
  const { files } = ports;
  const unfinished = new Set(folders.map(({ folderPath }) => folderPath));
  const rows = await store.all<Held>('SELECT id, folderPath, entryPath, booksInFile FROM books');
  const ids = new Set(rows.map(({ id }) => id));
  const recorded: BookRecord[] = [];
  for (const name of await recordNames(files, RECORDS_FOLDER)) {
    const record = ids.has(name) ? null : await readRecord(files, `${RECORDS_FOLDER}/${name}`);
    if (record) recorded.push(record);
  }

  const byFolder = new Map<string, Held[]>();
  for (const book of [...rows, ...recorded.map((record) => record.book)]) {
    byFolder.set(book.folderPath, [...(byFolder.get(book.folderPath) ?? []), book]);
  }
  const unrecorded: BookRecord[] = [];
  for (const name of await files.names(BOOKS_FOLDER)) {
    const folderPath = `${BOOKS_FOLDER}/${name}`;
    const held = byFolder.get(folderPath) ?? [];
    const mayHoldMore = held.length === 0 || (rows.length === 0 && held.length < (held[0]?.booksInFile ?? 0));
    if (!mayHoldMore || unfinished.has(folderPath)) continue;
    unrecorded.push(...(await unrecordedIn(context, folderPath, held).catch(reporting('Looking into a folder', []))));
  }

  const statements: Statement[] = [];
  const all = [...recorded, ...unrecorded].sort(
    (a, b) => a.book.importedAt - b.book.importedAt || a.book.entryPath.localeCompare(b.book.entryPath),
  );
  for (const record of all) statements.push(...restoringStatements(record, await createIndex(store)));
  if (statements.length > 0) await store.writeTogether(statements);
  const count = all.filter(({ book }) => !hidden.has(book.id)).length;
  if (count > 0) reports.tell({ type: 'restoring', loss, count, unrecorded: unrecorded.length });
}
