import { report } from '@daisy-player/support';
import { hasCode, OnlineError, type OnlineErrorCode } from './errors';
import { detailsOf, listOf, resourcesOf, resultOf, type Details, type Listed, type Resource } from './replies';
import type { Call, ServiceSession } from './session';

/** In the shelf's order: loans that are overdue, other loans, and books that wait for the patron. */
const LISTS = ['expired', 'issued', 'new'] as const;

export interface ShelfItem extends Listed {
  list: (typeof LISTS)[number];
}

export interface Listing {
  items: ShelfItem[];
  /** False if a list of loans could not be read to its end. */
  hasEveryLoan: boolean;
}

/** A server may send less than was asked for, and sends nothing for a range that runs past the end. */
async function readList(call: Call, id: string): Promise<{ items: Listed[]; isWhole: boolean }> {
  const found = new Map<string, Listed>();
  for (let first = 0; ;) {
    const before = found.size;
    const { total, items } = listOf(await call('getContentList', { id, firstItem: String(first), lastItem: '-1' }));
    for (const item of items) found.set(item.contentId, item);
    if (found.size > before) first += items.length;
    // A total that is no number counts as reached.
    const isWhole = !(first < total);
    if (isWhole || found.size === before) return { items: [...found.values()], isWhole };
  }
}

export function listShelf(session: ServiceSession): Promise<Listing> {
  return session.run(async (call) => {
    const shelf = new Map<string, ShelfItem>();
    const whole = { expired: false, issued: false, new: false };
    for (const list of LISTS) {
      try {
        const { items, isWhole } = await readList(call, list);
        for (const item of items) if (!shelf.has(item.contentId)) shelf.set(item.contentId, { ...item, list });
        whole[list] = isWhole;
      } catch (error) {
        // A service need not know every list, and one that fails at overdue loans can still lend.
        const isUnknown = hasCode(error, 'refused');
        if (!isUnknown && !(list === 'expired' && hasCode(error, 'serviceError', 'unsupported'))) throw error;
        report('Reading a list', error);
        whole[list] = isUnknown && list !== 'issued';
      }
    }
    if (!whole.issued && shelf.size === 0) throw new OnlineError('listRefused');
    return { items: [...shelf.values()], hasEveryLoan: whole.issued && whole.expired };
  });
}

export function fetchDetails(session: ServiceSession, contentID: string): Promise<Details> {
  return session.run(async (call) => detailsOf(await call('getContentMetadata', { contentID })));
}

/** A service says no either by its result or by a fault. */
async function demand(
  call: Call,
  operation: 'issueContent' | 'returnContent',
  contentID: string,
  refusal: OnlineErrorCode,
): Promise<void> {
  const agreed = await call(operation, { contentID }).then(
    (reply) => resultOf(operation, reply),
    (error: unknown) => (hasCode(error, 'refused') ? false : Promise.reject(error)),
  );
  if (!agreed) throw new OnlineError(refusal);
}

interface Borrowing {
  item: ShelfItem;
  signal: AbortSignal;
  onLoan(details: Details): void;
}

/** The service takes these three calls only in this order, and all in one session. */
export function borrow(session: ServiceSession, { item, signal, onLoan }: Borrowing): Promise<Resource[]> {
  const contentID = item.contentId;
  return session.run(async (call) => {
    const details = detailsOf(await call('getContentMetadata', { contentID }));
    if (details.protected) throw new OnlineError('protected');
    if (signal.aborted) throw new OnlineError('cancelled');
    if (item.list === 'new') await demand(call, 'issueContent', contentID, 'loanRefused');
    onLoan(details);
    const resources = resourcesOf(await call('getContentResources', { contentID }));
    if (resources.some((resource) => resource.protected)) throw new OnlineError('protected');
    return resources;
  });
}

export function returnBook(session: ServiceSession, contentID: string): Promise<void> {
  return session.run((call) => demand(call, 'returnContent', contentID, 'returnRefused'));
}
