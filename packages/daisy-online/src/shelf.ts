import { createQueue, report, reporting } from '@daisy-player/support';
import type { RowWork, ServiceStatus, ShelfPorts, ShelfView } from './api';
import { downloadBook } from './download/book';
import { hasCode, OnlineError, type OnlineErrorCode } from './errors';
import { borrow, fetchDetails, listShelf, returnBook, type Listing, type ShelfItem } from './lending';
import type { Details } from './replies';
import { descriptionOf, rowOf, type Facts } from './rows';
import { ServiceSession } from './session';

/** The failures that say how a service is doing. The others are about one book. */
const STATUSES: Partial<Record<OnlineErrorCode, ServiceStatus>> = {
  authFailed: 'authFailed',
  noPassword: 'noPassword',
  unreachable: 'unreachable',
  connectionLost: 'unreachable',
  unsupported: 'unsupported',
  moved: 'unsupported',
  serviceError: 'serviceError',
  expired: 'serviceError',
  listRefused: 'serviceError',
};

/** One account's bookshelf, and every rule for listing, downloading and returning its books. */
export class Shelf {
  view: ShelfView = { rows: null, failure: null, percent: 0 };
  private readonly session: ServiceSession;
  private readonly facts: Facts = {
    items: null,
    descriptions: new Map(),
    downloaded: new Set(),
    work: new Map(),
  };
  /** The books whose details have come since the app started. */
  private readonly described = new Set<string>();
  private refreshing: Promise<void> | null = null;
  private readonly describing = createQueue();
  private downloading: AbortController | null = null;
  private closed = false;

  constructor(private readonly ports: ShelfPorts) {
    this.session = new ServiceSession(ports.account, ports.device);
  }

  /** The next call logs on afresh. */
  forgetSession(): void {
    this.session.forget();
  }

  testLogOn(): Promise<void> {
    this.forgetSession();
    return this.notingStatus(this.session.run(async () => {}));
  }

  /** Joins a refresh that is under way. It never rejects: the view has the failure. */
  refresh(): Promise<void> {
    const fail = (failure: unknown) => {
      report('Listing a shelf', failure);
      const isBusy = ({ contentId }: ShelfItem) => (this.facts.work.get(contentId) ?? 'checking') !== 'checking';
      this.change({ items: this.facts.items?.filter(isBusy) ?? [] }, { failure });
    };
    return (this.refreshing ??= this.list()
      .catch(fail)
      .finally(() => (this.refreshing = null)));
  }

  /** Borrows a book if need be, fetches it and imports it. It does nothing unless the row can be downloaded. */
  async download(contentId: string, onStart?: () => void): Promise<void> {
    const item = this.itemOf(contentId);
    if (!item || !rowOf(this.facts, item).canDownload) return;
    if (this.downloading) throw new OnlineError('busy');
    const { downloader, loans } = this.ports;
    const { signal } = (this.downloading = new AbortController());
    const folder = loans.newFolder();
    let inDoubt = item.list === 'new';

    const onLoan = (details: Details) => {
      inDoubt = false;
      const lent = (each: ShelfItem): ShelfItem =>
        each.contentId === contentId && each.list === 'new' ? { ...each, list: 'issued' } : each;
      this.change({ items: this.facts.items?.map(lent) });
      this.learn(contentId, details);
    };
    const onProgress = (fraction: number) => {
      const percent = Math.floor(100 * fraction);
      if (percent > this.view.percent) this.show({ percent });
    };
    // At a later call the book is on loan already.
    const borrowBook = () => borrow(this.session, { item: this.itemOf(contentId) ?? item, signal, onLoan });
    const download = { borrow: borrowBook, folder, signal, onProgress };

    this.show({ percent: 0 });
    this.setWork(contentId, 'downloading');
    onStart?.();
    try {
      const fetching = downloadBook(this.session, downloader, download).finally(() => (this.downloading = null));
      const { path, ending } = await this.notingStatus(fetching);
      this.setWork(contentId, 'importing');
      // An unanswered return was of an earlier loan, and must not take this copy.
      await this.noteReturn(contentId, 'settled');
      await loans.importBook({ contentId, name: descriptionOf(this.facts, item).title + ending, path });
    } catch (error) {
      inDoubt &&= !hasCode(error, 'protected');
      throw error;
    } finally {
      await downloader.remove(folder).catch(reporting('Removing a download'));
      await this.endWork(contentId, inDoubt);
    }
  }

  cancelDownload(): void {
    this.downloading?.abort();
  }

  /** Returns a loan and removes its copies. It does nothing unless the row can be returned. */
  async giveBack(contentId: string, onStart?: () => void): Promise<void> {
    const item = this.itemOf(contentId);
    if (!item || !rowOf(this.facts, item).canReturn) return;
    const description = () => descriptionOf(this.facts, item);
    this.setWork(contentId, 'returning');
    onStart?.();
    try {
      if (item.list === 'issued' && description().requiresReturn === null) {
        await this.notingStatus(this.describe(contentId));
        if (description().requiresReturn === false) throw new OnlineError('notALoan');
      }
      await this.noteReturn(contentId, 'sent');
      await this.ports.loans.removeCopies(contentId, () => this.notingStatus(returnBook(this.session, contentId)));
      await this.noteReturn(contentId, 'settled');
      this.change({ items: this.facts.items?.filter((each) => each.contentId !== contentId) });
      this.ports.onReturned(description().title);
    } catch (error) {
      if (hasCode(error, 'returnRefused')) await this.noteReturn(contentId, 'settled');
      throw error;
    } finally {
      await this.endWork(contentId, true);
    }
  }

  /** For a service that is deleted or pointed elsewhere. Nothing more is sent or shown. */
  close(): void {
    this.closed = true;
    this.cancelDownload();
    this.session.close();
  }

  private async list(): Promise<void> {
    const { facts } = this;
    const { loans } = this.ports;
    if (this.view.failure) this.change({ items: facts.items?.length ? facts.items : null }, { failure: null });
    if (facts.descriptions.size === 0)
      for (const known of await loans.descriptions()) facts.descriptions.set(known.contentId, known);
    this.change({ downloaded: await loans.downloadedIds() });
    const listing = await this.notingStatus(listShelf(this.session));
    // A row stays for as long as it has a download to cancel.
    const isListed = (contentId: string) => listing.items.some((item) => item.contentId === contentId);
    const kept = facts.items?.filter(({ contentId: id }) => facts.work.get(id) === 'downloading' && !isListed(id));
    facts.items = [...listing.items, ...(kept ?? [])];
    await this.settleReturns(listing);
    this.change({});
    void this.describing(() => this.describeAll(listing.items));
  }

  /** A return that got no answer has arrived if its book is no longer on loan. */
  private async settleReturns({ items, hasEveryLoan }: Listing): Promise<void> {
    const { loans, onReturned } = this.ports;
    if (!hasEveryLoan) return;
    for (const contentId of await loans.sentReturns()) {
      if (this.facts.work.get(contentId) === 'returning') continue;
      if (!items.some((item) => item.contentId === contentId && item.list !== 'new')) {
        await loans.removeCopies(contentId, async () => {});
        this.facts.downloaded.delete(contentId);
        const title = this.facts.descriptions.get(contentId)?.title;
        if (title) onReturned(title);
      }
      await this.noteReturn(contentId, 'settled');
    }
  }

  /** A list has no authors, and each costs a call, so they are filled in while it is shown. */
  private async describeAll(items: ShelfItem[]): Promise<void> {
    try {
      for (const { contentId } of items) if (!this.described.has(contentId)) await this.describe(contentId);
    } catch (error) {
      report('Describing a shelf', error);
    }
    const descriptions = items.map((item) => descriptionOf(this.facts, item));
    if (!this.closed) await this.ports.loans.saveDescriptions(descriptions).catch(reporting('Caching a shelf'));
  }

  /** It rejects only for a failure that is not this book's own. */
  private async describe(contentId: string): Promise<void> {
    try {
      this.learn(contentId, await fetchDetails(this.session, contentId));
    } catch (error) {
      if (!hasCode(error, 'refused', 'serviceError', 'unsupported')) throw error;
      report('Describing a book', error);
    }
  }

  private learn(contentId: string, { title, author, requiresReturn }: Details): void {
    this.described.add(contentId);
    this.facts.descriptions.set(contentId, { contentId, title, author, requiresReturn });
    this.change({});
  }

  /** Where the loan is in doubt the service is asked, and the row says so until it has answered. */
  private async endWork(contentId: string, inDoubt: boolean): Promise<void> {
    const { facts } = this;
    facts.downloaded = await this.ports.loans.downloadedIds().catch(reporting('Finding copies', facts.downloaded));
    this.setWork(contentId, inDoubt ? 'checking' : null);
    if (!inDoubt) return;
    // A refresh that is under way may have listed the books too early.
    void Promise.resolve(this.refreshing)
      .then(() => this.refresh())
      .then(() => this.setWork(contentId, null));
  }

  /** Notes how the service did. The task's outcome neither waits for that nor depends on it. */
  private notingStatus<Result>(task: Promise<Result>): Promise<Result> {
    const note = (status?: ServiceStatus) => (status && !this.closed ? this.ports.loans.noteStatus(status) : undefined);
    task
      .then(
        () => note('ok'),
        (error: unknown) => note(error instanceof OnlineError ? STATUSES[error.code] : undefined),
      )
      .catch(reporting('Noting a service’s status'));
    return task;
  }

  /** A full disk must not keep a book from going back. */
  private noteReturn(contentId: string, state: 'sent' | 'settled'): Promise<void> {
    return this.ports.loans.noteReturn(contentId, state).catch(reporting('Noting a return'));
  }

  private itemOf(contentId: string): ShelfItem | undefined {
    return this.facts.items?.find((item) => item.contentId === contentId);
  }

  private setWork(contentId: string, work: RowWork | null): void {
    if (work) this.facts.work.set(contentId, work);
    else this.facts.work.delete(contentId);
    this.change({});
  }

  private change(changes: Partial<Facts>, shown?: Partial<ShelfView>): void {
    Object.assign(this.facts, changes);
    this.show({ ...shown, rows: this.facts.items?.map((item) => rowOf(this.facts, item)) ?? null });
  }

  private show(changes: Partial<ShelfView>): void {
    this.view = { ...this.view, ...changes };
    if (!this.closed) this.ports.onChange(this.view);
  }
}
