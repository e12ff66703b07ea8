import {
  anchorAt,
  currentAnchor,
  findAnchors,
  percentAt,
  positionOf,
  type Anchor,
  type AnchorSearch,
  type Bookmark,
  type Position,
} from '@daisy-player/book';
import { bookRoot, type Pace } from '@daisy-player/formats';
import { anchorIndex, type IndexedBook } from './anchorIndex';
import { UNREAD, type StoredBook } from './bookRows';
import { POSITION } from './indexTables';
import { findPlace, placeStatement, type Anchored } from './places';
import type { Statement, Store } from './store';

/** All that a listener has marked in a book, in terms that need no index. */
export interface Marks {
  place: { anchor: Anchor; recentPlaces: Anchor[]; percent: number; updatedAt: number } | null;
  bookmarks: (Pick<Bookmark, 'id' | 'label' | 'createdAt'> & { anchor: Anchor })[];
}

export const NO_MARKS: Marks = { place: null, bookmarks: [] };

const RECORDED_COLUMNS = ['id', 'label', 'createdAt', 'anchor'];
const BOOKMARK_COLUMNS = [...RECORDED_COLUMNS, ...POSITION];

function anchorsOf({ place, bookmarks }: Marks): Anchor[] {
  return [...(place ? [place.anchor, ...place.recentPlaces] : []), ...bookmarks.map(({ anchor }) => anchor)];
}

/** With a `pace`, an anchor of the first version is made afresh from the book's index, which gives it all it lacks. */
export async function readMarks(store: Store, book: StoredBook, pace?: Pace): Promise<Marks> {
  const [index, root] = [anchorIndex(store, book), bookRoot(book.entryPath)];
  async function current({ position, anchor }: Anchored): Promise<Anchor> {
    if (!pace || book.readerVersion === UNREAD || 'version' in anchor) return currentAnchor(anchor, root);
    await pace(0);
    return anchorAt(index, position);
  }

  const stored = await findPlace(store, book.id);
  const place = stored && {
    anchor: await current(stored),
    recentPlaces: await Promise.all(stored.recentPlaces.map(current)),
    percent: stored.percent,
    updatedAt: stored.updatedAt,
  };
  // Only an anchor that is made afresh needs its position.
  const rows = await store.all<Bookmark & { anchor: string }>(
    `SELECT ${(pace ? BOOKMARK_COLUMNS : RECORDED_COLUMNS).join()} FROM bookmarks WHERE bookId = ?`,
    book.id,
  );
  const bookmarks: Marks['bookmarks'] = [];
  for (const row of rows) {
    const { id, label, createdAt } = row;
    bookmarks.push({ id, label, createdAt, anchor: await current({ position: row, anchor: store.parse(row.anchor) }) });
  }
  return { place, bookmarks };
}

/** Stores marks for a book, each where `anchored` puts it. */
export function markStatements(
  bookId: string,
  { place, bookmarks }: Marks,
  anchored: (anchor: Anchor) => Anchored,
): Statement[] {
  const rows = bookmarks.map(({ id, label, createdAt, anchor: was }) => {
    const { position, anchor } = anchored(was);
    return [id, label, createdAt, anchor, ...POSITION.map((name) => position[name])];
  });
  const values = BOOKMARK_COLUMNS.map((_, column) => `value ->> ${column}`);
  const sql = `INSERT OR REPLACE INTO bookmarks (bookId, ${BOOKMARK_COLUMNS.join()}) SELECT ?, ${values.join()} FROM jsonb_each(?)`;
  const statements: Statement[] = rows.length > 0 ? [[sql, bookId, JSON.stringify(rows)]] : [];
  if (place) {
    const { anchor, recentPlaces, percent, updatedAt } = place;
    statements.push(
      placeStatement(bookId, { ...anchored(anchor), recentPlaces: recentPlaces.map(anchored), percent, updatedAt }),
    );
  }
  return statements;
}

/** Finds marks in a book's new index, and gives the statements that store them there. */
export async function movingStatements(
  store: Store,
  book: IndexedBook & Pick<StoredBook, 'mode'>,
  marks: Marks,
  search: AnchorSearch,
): Promise<Statement[]> {
  const index = anchorIndex(store, book);
  const anchors = anchorsOf(marks);
  const positions = await findAnchors(index, anchors, search);
  const found = new Map<Anchor, Anchored>();
  for (const [number, anchor] of anchors.entries()) {
    const position = positionOf(positions[number] as Position);
    // An anchor is kept for as long as the files that it names, so that one reader's slip is not handed on to the next.
    found.set(anchor, { position, anchor: search.sameFiles ? anchor : await anchorAt(index, position) });
    if (!search.sameFiles) await search.pace(1);
  }
  const anchored = (anchor: Anchor) => found.get(anchor) as Anchored;
  const place = marks.place && {
    ...marks.place,
    percent: percentAt(book, book.mode, anchored(marks.place.anchor).position),
  };
  return markStatements(book.id, { ...marks, place }, anchored);
}
