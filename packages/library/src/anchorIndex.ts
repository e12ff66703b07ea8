import { lengthOf, type AnchorIndex, type Section } from '@daisy-player/book';
import { bookRoot } from '@daisy-player/formats';
import type { StoredBook } from './bookRows';
import { readIndex } from './indexReading';
import { columnsOf } from './indexTables';
import type { Store } from './store';

export type IndexedBook = Pick<StoredBook, 'id' | 'indexId' | 'entryPath' | 'durationSec' | 'charLength'>;

const SECTIONS = `SELECT ${columnsOf('sections')} FROM sections WHERE indexId = ?`;

const TEXT = `
  SELECT min(bookChar) AS start, group_concat(sentenceText, '') AS text FROM (
    SELECT bookChar, sentenceText FROM segments WHERE indexId = ?1 AND bookChar < ?3
      AND bookChar >= (SELECT max(bookChar) FROM segments WHERE indexId = ?1 AND bookChar <= ?2)
  )`;

/** A stored index, as anchors are made from it and found in it. */
export function anchorIndex(store: Store, book: IndexedBook): AnchorIndex {
  const { indexId } = book;
  const { clipsFrom, segmentsFrom } = readIndex(store, indexId);
  return {
    root: bookRoot(book.entryPath),
    lengthMs: lengthOf(book, 'audio'),
    charLength: book.charLength,
    clipsFrom,
    segmentsFrom,
    section: (index) => store.first<Section>(`${SECTIONS} AND "index" = ?`, indexId, index),
    sections: () => store.all<Section>(SECTIONS, indexId),
    async text(from, to) {
      // The sentences are joined in the order of the table's key, which is reading order.
      const row = await store.first<{ start: number; text: string | null }>(TEXT, indexId, from, to);
      return row?.text?.slice(from - row.start, to - row.start) ?? '';
    },
  };
}
