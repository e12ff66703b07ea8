import { createEmitter } from '@daisy-player/support';
import type { LibraryNotice, UpkeepWork } from './api';

/** What the library tells the app unasked. A notice waits for the first listener, since some come at the start. */
export class Reports {
  private work: UpkeepWork | null = null;
  private readonly waiting: LibraryNotice[] = [];
  private readonly notices = createEmitter<LibraryNotice>();
  private readonly workChanges = createEmitter<UpkeepWork | null>();

  tell(notice: LibraryNotice): void {
    if (this.notices.hasListeners()) this.notices.emit(notice);
    else this.waiting.push(notice);
  }

  show(work: UpkeepWork | null): void {
    this.work = work;
    this.workChanges.emit(work);
  }

  onNotice(listener: (notice: LibraryNotice) => void): () => void {
    const stop = this.notices.on(listener);
    this.waiting.splice(0).forEach((notice) => listener(notice));
    return stop;
  }

  onWork(listener: (work: UpkeepWork | null) => void): () => void {
    const stop = this.workChanges.on(listener);
    listener(this.work);
    return stop;
  }
}
