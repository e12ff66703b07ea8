import { findHeadings, findSentences, type BookIndex, type Hit } from '@daisy-player/book';
import type { PlayerState } from '@daisy-player/playback';
import { create } from './create';
import { openReading } from './player';

/** More than anyone would go through. The count still takes in all. */
export const MAX_LISTED = 1000;

export interface Search {
  /** Of the book that was searched, as it was opened. The hits mean nothing in another. */
  index: BookIndex;
  words: string;
  /** The first `MAX_LISTED` so far, from the place at which the search began. */
  hits: Hit[];
  /** Null until the search has ended. */
  count: number | null;
  /** The number of the hit that the listener last jumped to. */
  chosen: number | null;
}

/** The last search is kept, so that its list is there again after a jump. */
export const useFind = create<{ search: Search | null }>(() => ({ search: null }));

let searches = 0;

export function changeSearch(changes: Partial<Search>): void {
  useFind.setState(({ search }) => ({ search: search && { ...search, ...changes } }));
}

/** Gives the count, or null if a later search has taken its place. */
export async function search({ book, position, heading }: PlayerState, words: string): Promise<number | null> {
  const turn = ++searches;
  const { index } = openReading();
  useFind.setState({ search: { index, words, hits: [], count: null, chosen: null } });
  let listed = 0;
  function list(hits: readonly Hit[]): boolean {
    if (turn === searches && listed < MAX_LISTED) changeSearch({ hits: hits.slice(0, MAX_LISTED) });
    listed = hits.length;
    return turn === searches;
  }
  const finding = book.hasText
    ? findSentences(index, words, position.bookChar, list)
    : findHeadings(index, words, (heading ?? position).bookMs);
  const hits = await finding.catch((error: unknown) => {
    if (turn === searches) useFind.setState({ search: null });
    throw error;
  });
  if (!list(hits)) return null;
  changeSearch({ count: hits.length });
  return hits.length;
}
