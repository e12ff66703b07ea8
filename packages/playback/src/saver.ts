import type { OpenBook, Place } from '@daisy-player/book';
import { createQueue, report } from '@daisy-player/support';
import type { Clock } from './ports';

const SAVE_EVERY_MS = 5000;

/** Saves the place. Writes take turns and each stores the latest place, so a slow one never puts back an old one. */
export class Saver {
  private stored: Place;
  private lastTryAt: number;
  private readonly inTurn = createQueue();
  private failing = false;
  private closed = false;

  constructor(
    private readonly book: OpenBook,
    private readonly clock: Clock,
    private readonly current: () => Place,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.stored = book.place;
    this.lastTryAt = clock.now();
  }

  /** It never rejects. */
  save(): Promise<void> {
    this.lastTryAt = this.clock.now();
    return this.inTurn(() => this.write());
  }

  onTick(): void {
    // The clock may have been set back.
    if (Math.abs(this.clock.now() - this.lastTryAt) >= SAVE_EVERY_MS) void this.save();
  }

  async close(): Promise<void> {
    await this.save();
    this.closed = true;
  }

  private async write(): Promise<void> {
    const place = this.current();
    const { position, mode, recentPlaces } = this.stored;
    if (this.closed || (place.position === position && place.mode === mode && place.recentPlaces === recentPlaces))
      return;
    try {
      await this.book.savePlace(place).catch((error: unknown) => {
        report('Saving the place at the first try', error);
        return this.book.savePlace(place);
      });
      this.stored = place;
      this.failing = false;
    } catch (error) {
      report('Saving the place', error);
      if (!this.failing) this.onFailure(error);
      this.failing = true;
      this.clock.remind(SAVE_EVERY_MS, () => this.onTick());
    }
  }
}
