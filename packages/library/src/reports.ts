import type { LibraryNotice, UpkeepWork } from './api';

/** What the library tells the app unasked. A notice waits for the first listener, since some come at the start. */
export class Reports {
  private work: UpkeepWork | null = null;
  private readonly waiting: LibraryNotice[] = [];
  private readonly noticeListeners = new Set<(notice: LibraryNotice) => void>();
  private readonly workListeners = new Set<(work: UpkeepWork | null) => void>();

  tell(notice: LibraryNotice): void {
    if (this.noticeListeners.size === 0) this.waiting.push(notice);
    for (const listener of this.noticeListeners) listener(notice);
  }

  show(work: UpkeepWork | null): void {
    this.work = work;
    for (const listener of this.workListeners) listener(work);
  }

  onNotice(listener: (notice: LibraryNotice) => void): () => void {
    this.noticeListeners.add(listener);
    this.waiting.splice(0).forEach((notice) => listener(notice));
    return () => this.noticeListeners.delete(listener);
  }

  onWork(listener: (work: UpkeepWork | null) => void): () => void {
    this.workListeners.add(listener);
    listener(this.work);
    return () => this.workListeners.delete(listener);
  }
}
