import { bookRoot } from '@daisy-player/formats';
import { reporting } from '@daisy-player/support';
import { BY_USE, detailsOf, filesAreGone, findBook, selectBooks, UNREAD, type StoredBook } from './bookRows';
import type { Context } from './context';
import { canReplace, hasEveryMode, isSameBook, isSameFile, type Arrival } from './identity';
import type { BookRecord } from './records/bookRecord';
import { returnedLike } from './records/returned';
import { bringUpToDate } from './reindex';
import { totalSize } from './unpack';

/** What is to become of a book that has been read. With neither `replaces` nor `resumes` it is a new one. */
export interface Admission {
  arrival: Arrival;
  replaces?: StoredBook;
  /** The record of a loan that went back. */
  resumes?: BookRecord;
}

/** Whether the book plays from files that are all there. */
async function isWhole({ ports: { files } }: Context, book: StoredBook): Promise<boolean> {
  if ((await filesAreGone(files, book)) || (book.readerVersion === UNREAD && book.tries > 0)) return false;
  const root = (book.booksInFile ?? 1) > 1 ? bookRoot(book.entryPath) : '';
  return totalSize(await files.walk(`${book.folderPath}/${root}`.replace(/\/$/, ''))) >= book.sizeBytes;
}

/** Whether the library has every book of this file, whole. That is known before the file is fetched. */
export async function holdsFile(context: Context, fileName: string, fileSize: number): Promise<boolean> {
  const books = await selectBooks(context.store, 'WHERE fileName = ? AND fileSize = ?', fileName, fileSize);
  const held = new Set<string>();
  for (const book of books) {
    if (!held.has(book.entryPath) && !context.hidden.has(book.id) && (await isWhole(context, book)))
      held.add(book.entryPath);
  }
  return books.some(({ booksInFile }) => booksInFile !== null && held.size >= booksInFile);
}

/** The stored copies of a book, the last used first. */
async function copiesOf(context: Context, arrival: Arrival): Promise<StoredBook[]> {
  const { store, ports, hidden } = context;
  const { ownTitle, fileName, entryPath } = arrival;
  // After an upgrade, a namesake may not have given its identity yet.
  for (const book of await selectBooks(store, 'WHERE ownTitle IS NULL AND instr(title, ?) = 1', ownTitle)) {
    if (await filesAreGone(ports.files, book)) continue;
    await bringUpToDate(context, book.id).catch(reporting('Reading an identity'));
  }
  const mayBeIt = 'ownTitle = ? OR ownTitle IS NULL OR (fileName = ? AND entryPath = ?)';
  const books = await selectBooks(store, `WHERE ${mayBeIt} ${BY_USE}`, ownTitle, fileName, entryPath);
  return books.filter((book) => !hidden.has(book.id) && isSameBook(arrival, book));
}

/**
 * Decides which of a file's books come in and how, and asks the listener at most once. `asCopy` is for a file that the
 * listener has already said to import again.
 */
export async function admit(context: Context, arrivals: Arrival[], asCopy: boolean): Promise<Admission[]> {
  const { store, ports } = context;
  if (asCopy) return arrivals.map((arrival) => ({ arrival }));

  const admissions: Admission[] = [];
  const claimed = new Set<string>();
  for (const arrival of arrivals) {
    const [whole, broken]: [StoredBook[], StoredBook[]] = [[], []];
    for (const copy of await copiesOf(context, arrival)) {
      if (!claimed.has(copy.id)) ((await isWhole(context, copy)) ? whole : broken).push(copy);
    }
    if (broken.length === 0 && whole.some((copy) => isSameFile(arrival, copy))) continue;

    let replaces: StoredBook | undefined;
    for (const copy of [...broken, ...whole]) replaces ??= (await canReplace(store, arrival, copy)) ? copy : undefined;
    const resumes = replaces
      ? undefined
      : (await returnedLike(ports.files, arrival)).find(
          ({ book }) => !claimed.has(book.id) && isSameBook(arrival, book) && hasEveryMode(arrival, book),
        );
    claimed.add((replaces ?? resumes?.book)?.id ?? '');
    admissions.push({ arrival, replaces, resumes });
  }

  const [first] = arrivals;
  if (first && admissions.length === 0) {
    return (await ports.confirmCopy(first.fileName)) ? admit(context, arrivals, true) : [];
  }
  const known = admissions.flatMap(({ replaces }) => replaces ?? []);
  if (known.length === 0) return admissions;
  const answer = await ports.askToReplace(await Promise.all(known.map((book) => detailsOf(store, ports.files, book))));
  if (answer === 'copy') return admissions.map((admission) => ({ ...admission, replaces: undefined }));
  if (answer === 'skip') return admissions.filter(({ replaces }) => !replaces);
  // Another import may have replaced a book while the question was open.
  for (const each of admissions) each.replaces &&= (await findBook(store, each.replaces.id)) ?? undefined;
  return admissions;
}
