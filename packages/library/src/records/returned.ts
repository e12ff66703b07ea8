import type { Files } from '../ports';
import type { BookRecord } from './bookRecord';
import { checksum, forget, keep, readRecord, recordNames, RETURNED_FOLDER } from './recordFiles';

/** A record's name starts with a checksum of its title and date, so that an import reads only those that may be its own. */
function prefixOf({ ownTitle, date }: Pick<BookRecord['book'], 'ownTitle' | 'date'>): string {
  return `${ownTitle === null ? 'unread' : checksum(JSON.stringify([ownTitle, date]))}-`;
}

const pathOf = ({ book }: BookRecord) => `${RETURNED_FOLDER}/${prefixOf(book)}${book.id}`;

/** A loan in which nothing was marked or set leaves no record. */
export async function keepReturned(files: Files, record: BookRecord): Promise<void> {
  if (record.place || record.settings || record.bookmarks.length > 0) await keep(files, pathOf(record), record);
}

export function forgetReturned(files: Files, record: BookRecord): Promise<void> {
  return forget(files, pathOf(record));
}

/** The records that may be of this book, the last used first. */
export async function returnedLike(files: Files, book: Parameters<typeof prefixOf>[0]): Promise<BookRecord[]> {
  const prefixes = [prefixOf(book), prefixOf({ ownTitle: null, date: null })];
  const names = (await recordNames(files, RETURNED_FOLDER)).filter((name) =>
    prefixes.some((each) => name.startsWith(each)),
  );
  const records = await Promise.all(names.map((name) => readRecord(files, `${RETURNED_FOLDER}/${name}`)));
  return records
    .flatMap((record) => record ?? [])
    .sort((a, b) => (b.book.lastOpenedAt ?? 0) - (a.book.lastOpenedAt ?? 0));
}
