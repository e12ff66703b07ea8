import { percentAt, positionOf, type Book, type Place, type Position } from '@daisy/book';
import { anchorOf, type Anchor } from './anchor';
import type { StoredBook } from './bookRows';
import { update, upsertion, type Statement, type Store } from './store';

export interface PlaceRow extends Position {
  anchor: string;
  /** JSON. */
  recentPlaces: string;
}

export function recentOf(row: PlaceRow | null): { position: Position; anchor: Anchor }[] {
  return JSON.parse(row?.recentPlaces ?? '[]') as ReturnType<typeof recentOf>;
}

export function findPlaceRow(store: Store, bookId: string): Promise<PlaceRow | null> {
  return store.first<PlaceRow>('SELECT * FROM positions WHERE bookId = ?', bookId);
}

export async function readPlace(store: Store, { id, mode, hasAudio, hasText }: Book): Promise<Place> {
  const row = await findPlaceRow(store, id);
  const start = {
    sectionIndex: 0,
    offsetMs: hasAudio ? 0 : null,
    charOffset: hasText ? 0 : null,
    bookMs: 0,
    bookChar: 0,
  };
  return { position: row ? positionOf(row) : start, mode, recentPlaces: recentOf(row).map(({ position }) => position) };
}

type Extent = Pick<StoredBook, 'id' | 'indexId' | 'durationSec' | 'charLength'>;

/** To be written together. */
export async function placeStatements(
  store: Store,
  book: Extent,
  { position, mode, recentPlaces }: Place,
): Promise<Statement[]> {
  const stored = recentOf(await findPlaceRow(store, book.id));
  const anchor = await anchorOf(store, book.indexId, position);
  const recent = await Promise.all(
    recentPlaces.map(
      async (at) =>
        stored.find((each) => each.position.bookMs === at.bookMs && each.position.bookChar === at.bookChar) ?? {
          position: positionOf(at),
          anchor: JSON.parse(await anchorOf(store, book.indexId, at)) as Anchor,
        },
    ),
  );
  return [
    upsertion('positions', {
      bookId: book.id,
      ...positionOf(position),
      percent: percentAt(book, mode, position),
      updatedAt: Date.now(),
      anchor,
      recentPlaces: JSON.stringify(recent),
    }),
    update('books', book.id, { mode }),
  ];
}
