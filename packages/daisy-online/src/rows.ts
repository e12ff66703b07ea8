import type { Description, RowWork, ShelfRow } from './api';
import type { ShelfItem } from './lending';

/** All that is known of a shelf. Its rows follow from this alone. */
export interface Facts {
  /** As the service last had them. Null until it has listed them. */
  items: ShelfItem[] | null;
  descriptions: Map<string, Description>;
  downloaded: Set<string>;
  work: Map<string, RowWork>;
}

export function descriptionOf({ descriptions }: Facts, { contentId, title }: ShelfItem): Description {
  const known = descriptions.get(contentId);
  return { author: null, requiresReturn: null, ...known, contentId, title: known?.title || title };
}

export function rowOf(facts: Facts, item: ShelfItem): ShelfRow {
  const { contentId, title, author, requiresReturn } = descriptionOf(facts, item);
  const work = facts.work.get(contentId);
  const overdue = item.list === 'expired';
  const state = work ?? (facts.downloaded.has(contentId) ? 'downloaded' : item.list === 'new' ? 'waiting' : 'onLoan');
  return {
    contentId,
    title,
    author,
    state,
    overdue,
    canDownload: state === 'waiting' || state === 'onLoan',
    canReturn: !work && (overdue || (item.list === 'issued' && requiresReturn !== false)),
  };
}
