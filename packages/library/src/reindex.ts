import { BookError, lengthOf, type AnchorSearch, type Mode } from '@daisy-player/book';
import { stage, type Pace } from '@daisy-player/formats';
import { bookColumns, findBook, UNREAD, type IndexedFields, type StoredBook } from './bookRows';
import type { Context } from './context';
import { indexBook } from './indexing';
import { movingStatements, readMarks, type Marks } from './marks';
import { durationStatements } from './places';
import type { RecordedBook } from './records/bookRecord';
import { update, type Statement } from './store';
import { Titles } from './titles';

/** The share of the work that reading takes. The rest is finding the marks. */
const READING = 0.9;

export function isOutdated({ reader }: Context, book: StoredBook): boolean {
  return book.readerVersion < reader.version || book.ownTitle === null;
}

/** The listener's mode, if the book still has it. */
function modeFor({ hasAudio, hasText }: IndexedFields, wanted: Mode): Mode {
  return !hasAudio ? 'text' : !hasText ? 'audio' : wanted;
}

/** Gives a book's row a new index, and finds its marks there. All is to be written together. */
export async function switchingStatements(
  { store }: Context,
  book: Pick<RecordedBook, 'id' | 'entryPath' | 'mode' | 'durationSec' | 'durationIsEstimate'>,
  indexed: IndexedFields,
  marks: Marks,
  search: AnchorSearch,
): Promise<Statement[]> {
  const fields = { ...indexed, mode: modeFor(indexed, book.mode), nextIndex: null };
  if (indexed.durationIsEstimate && book.durationIsEstimate) {
    // The player's measure of an audio file is better than any reader's, and the marks go by it.
    fields.durationSec = book.durationSec;
    await store.writeTogether(durationStatements({ id: book.id, indexId: indexed.indexId }, lengthOf(fields, 'audio')));
  }
  return [
    update('books', book.id, bookColumns(fields)),
    ...(await movingStatements(store, { ...book, ...fields }, marks, search)),
  ];
}

async function statementsFor(
  context: Context,
  book: StoredBook,
  indexed: IndexedFields,
  pace: Pace,
): Promise<Statement[]> {
  const marks = await readMarks(context.store, book, pace);
  return switchingStatements(context, book, indexed, marks, { sameFiles: true, pace });
}

/** For a caller that holds the book, and knows that the app has no positions in its old index. */
export async function takeNextIndex(context: Context, book: StoredBook): Promise<void> {
  if (!book.nextIndex) return;
  await context.store.writeTogether(await statementsFor(context, book, book.nextIndex, context.pacer()));
  context.inUse.delete(book.id);
  void context.tidy({ indexIds: [book.indexId] });
}

/** A reader passes over a text file that it cannot read, such as one past a newer limit. The old index still has it. */
function losesText(book: StoredBook, { hasText, warnings }: IndexedFields): boolean {
  return (
    book.readerVersion !== UNREAD && book.hasText && !hasText && warnings.some(({ code }) => code === 'missing-text')
  );
}

async function reindex(context: Context, bookId: string, pace: Pace): Promise<void> {
  const { store, ports, reader, records, inUse } = context;
  const book = await findBook(store, bookId);
  if (!book || !isOutdated(context, book)) return;
  const waiting = book.nextIndex?.readerVersion === reader.version ? book.nextIndex : null;
  const entries = waiting ? [] : await ports.files.walk(book.folderPath, stage(pace, 0, 0));
  const indexed = waiting ?? (await indexBook(context, book, entries, stage(pace, 0, READING)));
  const { indexId, ownTitle, identifier, date, publisher, volume } = indexed;
  const isUsed = () => inUse.has(bookId) && book.readerVersion !== UNREAD;

  let unused = waiting ? [] : [indexId];
  try {
    if (losesText(book, indexed)) throw new BookError('damaged');
    // This is done before the book is held, so that opening it never waits. Opening it makes the result void.
    const switching = isUsed() ? null : await statementsFor(context, book, indexed, stage(pace, READING, 1));
    const changed = await context.holding(bookId, async () => {
      const now = await findBook(store, bookId);
      if (now?.indexId !== book.indexId) return [];
      const titles = await Titles.load(store);
      titles.name({ id: bookId, ownTitle, date }, { keep: book.ownTitle !== null || book.fileSize > 0 });
      const aside = { ownTitle, identifier, date, publisher, volume, nextIndex: indexed };
      const switches = switching !== null && !isUsed();
      await store.writeTogether([
        ...(switches ? switching : [update('books', bookId, bookColumns(aside))]),
        ...titles.statements(),
      ]);
      unused = [...(switches ? [book.indexId] : []), ...(book.nextIndex && !waiting ? [book.nextIndex.indexId] : [])];
      if (!switches) context.reports.tell({ type: 'index-ready', bookId });
      return [bookId, ...titles.renamedIds()];
    });
    for (const id of new Set(changed)) await records.write(id);
  } finally {
    await context.tidy({ indexIds: unused });
  }
}

/**
 * Reads a book with today's reader, unless that has been done, and moves its marks across in one step. If the book is
 * in use the new index waits for its next opening. A failure changes nothing.
 */
export function bringUpToDate(context: Context, bookId: string, pace = context.pacer()): Promise<void> {
  const { indexing } = context;
  const running = indexing.get(bookId) ?? reindex(context, bookId, pace).finally(() => indexing.delete(bookId));
  indexing.set(bookId, running);
  return running;
}
