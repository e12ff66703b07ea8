import {
  anchorAt,
  isSamePosition,
  percentAt,
  positionOf,
  startOf,
  type Anchor,
  type Book,
  type FirstAnchor,
  type Place,
  type Position,
} from '@daisy-player/book';
import { anchorIndex, type IndexedBook } from './anchorIndex';
import { update, upsertion, type Statement, type Store } from './store';

export interface Anchored {
  position: Position;
  anchor: Anchor | FirstAnchor;
}

/** A row of `positions`. */
export interface StoredPlace extends Anchored {
  recentPlaces: Anchored[];
  percent: number;
  updatedAt: number;
}

type PlaceRow = Position & Pick<StoredPlace, 'percent' | 'updatedAt'> & Record<'anchor' | 'recentPlaces', string>;

export async function findPlace(store: Store, bookId: string): Promise<StoredPlace | null> {
  const row = await store.first<PlaceRow>('SELECT * FROM positions WHERE bookId = ?', bookId);
  return (
    row && {
      position: positionOf(row),
      anchor: store.parse(row.anchor),
      recentPlaces: store.parse(row.recentPlaces),
      percent: row.percent,
      updatedAt: row.updatedAt,
    }
  );
}

export function placeStatement(bookId: string, { position, anchor, recentPlaces, ...rest }: StoredPlace): Statement {
  return upsertion('positions', {
    bookId,
    ...positionOf(position),
    ...rest,
    anchor: JSON.stringify(anchor),
    recentPlaces: JSON.stringify(recentPlaces),
  });
}

export async function readPlace(store: Store, book: Book): Promise<Place> {
  const stored = await findPlace(store, book.id);
  return {
    position: stored?.position ?? startOf(book),
    mode: book.mode,
    recentPlaces: stored?.recentPlaces.map(({ position }) => position) ?? [],
  };
}

/** To be written together. A recent place that is stored already keeps its anchor. */
export async function savingStatements(store: Store, book: IndexedBook, place: Place): Promise<Statement[]> {
  const index = anchorIndex(store, book);
  const anchored = async (at: Position) => ({ position: positionOf(at), anchor: await anchorAt(index, at) });
  const recent = async () => {
    const stored = (await findPlace(store, book.id))?.recentPlaces ?? [];
    const known = (at: Position) => stored.find(({ position }) => isSamePosition(position, at));
    return Promise.all(place.recentPlaces.map(async (at) => known(at) ?? anchored(at)));
  };
  const [here, recentPlaces] = await Promise.all([
    anchored(place.position),
    place.recentPlaces.length > 0 ? recent() : [],
  ]);
  return [
    placeStatement(book.id, {
      ...here,
      recentPlaces,
      percent: percentAt(book, place.mode, place.position),
      updatedAt: Date.now(),
    }),
    update('books', book.id, { mode: place.mode }),
  ];
}

/** The statements that give a book of one clip the length that the player found. */
export function durationStatements(
  { id, indexId }: Pick<IndexedBook, 'id' | 'indexId'>,
  durationMs: number,
): Statement[] {
  return [
    ['UPDATE clips SET durationMs = ? WHERE indexId = ?', durationMs, indexId],
    ['UPDATE sections SET durationMs = ? WHERE indexId = ?', durationMs, indexId],
    update('books', id, { durationSec: durationMs / 1000 }),
  ];
}
