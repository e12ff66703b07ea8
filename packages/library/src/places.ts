import { percentAt, positionOf, type Book, type Place, type Position } from '@daisy/book';
import { anchorOf } from './anchor';
import type { StoredBook } from './bookRows';
import { update, upsertion, type Statement, type Store } from './store';

export interface PlaceRow extends Position {
  anchor: string;
  /** JSON. */
  backPosition: string | null;
  backAnchor: string | null;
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
  const backPosition = row?.backPosition ? (JSON.parse(row.backPosition) as Position) : null;
  return { position: row ? positionOf(row) : start, mode, backPosition };
}

type Extent = Pick<StoredBook, 'id' | 'indexId' | 'durationSec' | 'charLength'>;

/** To be written together. */
export async function placeStatements(
  store: Store,
  book: Extent,
  { position, mode, backPosition }: Place,
): Promise<Statement[]> {
  const [anchor, backAnchor] = await Promise.all([
    anchorOf(store, book.indexId, position),
    backPosition && anchorOf(store, book.indexId, backPosition),
  ]);
  return [
    upsertion('positions', {
      bookId: book.id,
      ...positionOf(position),
      percent: percentAt(book, mode, position),
      updatedAt: Date.now(),
      anchor,
      backPosition: backPosition && JSON.stringify(backPosition),
      backAnchor,
    }),
    update('books', book.id, { mode }),
  ];
}
