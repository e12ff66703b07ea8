import { axisOf, BookError, lengthOf, type OpenBook, type Position } from '@daisy-player/book';
import { reporting } from '@daisy-player/support';
import { filesAreGone, findBook, UNREAD, type StoredBook } from './bookRows';
import type { Context } from './context';
import { readIndex } from './indexReading';
import { durationStatements, readPlace, savingStatements } from './places';
import { bringUpToDate, takeNextIndex } from './reindex';
import type { Statement } from './store';

/** More than playing covers between two saves, at any speed. */
const PLAYED = { bookMs: 20_000, bookChar: 500 };

function isJump(from: Position, to: Position, axis: keyof typeof PLAYED): boolean {
  return to[axis] < from[axis] || to[axis] - from[axis] > PLAYED[axis];
}

async function playableBook(context: Context, bookId: string): Promise<StoredBook> {
  const book = await findBook(context.store, bookId);
  if (!book || (await filesAreGone(context.ports.files, book))) throw new BookError('files-gone');
  return book;
}

/** Only a restored book waits to be read. Any other plays from the index that it has. */
export async function openBook(context: Context, bookId: string): Promise<OpenBook> {
  const { store, inUse, records } = context;
  let book = await playableBook(context, bookId);
  if (book.readerVersion === UNREAD) await bringUpToDate(context, bookId);
  const place = await context.holding(bookId, async () => {
    book = (await findBook(store, bookId)) ?? book;
    if (book.nextIndex) {
      await takeNextIndex(context, book).catch(reporting('Taking a new index'));
      book = await playableBook(context, bookId);
    }
    inUse.set(bookId, book.indexId);
    return readPlace(store, book);
  });
  let storedDurationSec = book.durationSec;
  let last = place.position;

  /** A corrected length that could not be stored goes along with the next place, which may lie past the old end. */
  function save(statements: () => Promise<Statement[]>): Promise<void> {
    return context.holding(bookId, async () => {
      // A position means nothing in another index, as after the book has been replaced.
      if (inUse.get(bookId) !== book.indexId) return;
      const { durationSec } = book;
      const correction = durationSec === storedDurationSec ? [] : durationStatements(book, lengthOf(book, 'audio'));
      await store.writeTogether([...correction, ...(await statements())]);
      storedDurationSec = durationSec;
    });
  }

  return {
    book,
    index: readIndex(store, book.indexId),
    place,
    async savePlace(next) {
      await save(() => savingStatements(store, book, next));
      records.notePlace(bookId, { jumped: isJump(last, next.position, axisOf(next.mode)) });
      last = next.position;
    },
    correctDuration(durationMs) {
      book = { ...book, durationSec: durationMs / 1000 };
      save(async () => []).catch(reporting('Saving a corrected length'));
      return book;
    },
  };
}
