import { hasCode, OnlineError } from './errors';
import { detailsOf, listOf, resultOf, type Details, type Listed } from './replies';
import type { ServiceSession } from './session';

export interface ShelfItem extends Listed {
  /** False for a book that waits for the patron and is not on loan yet. */
  issued: boolean;
}

/** A server may send less than was asked for, and sends nothing for a range that runs past the end. */
async function readList(session: ServiceSession, id: string): Promise<Listed[]> {
  const found = new Map<string, Listed>();
  for (;;) {
    const before = found.size;
    const { total, items } = listOf(
      await session.call('getContentList', { id, firstItem: String(before), lastItem: '-1' }),
    );
    for (const item of items) found.set(item.contentId, item);
    if (found.size === before || !(found.size < total)) return [...found.values()];
  }
}

/** The issued books, then those waiting. */
export function listShelf(session: ServiceSession): Promise<ShelfItem[]> {
  return session.run(async () => {
    const shelf = new Map<string, ShelfItem>();
    for (const id of ['issued', 'new']) {
      // A service need not know both lists.
      const items = await readList(session, id).catch((error: unknown) =>
        hasCode(error, 'refused') ? [] : Promise.reject(error),
      );
      for (const item of items)
        if (!shelf.has(item.contentId)) shelf.set(item.contentId, { ...item, issued: id === 'issued' });
    }
    return [...shelf.values()];
  });
}

export function fetchDetails(session: ServiceSession, contentID: string): Promise<Details> {
  return session.run(async () => detailsOf(await session.call('getContentMetadata', { contentID })));
}

export function returnBook(session: ServiceSession, contentID: string): Promise<void> {
  return session.run(async () => {
    if (!resultOf('returnContent', await session.call('returnContent', { contentID })))
      throw new OnlineError('refused');
  });
}
