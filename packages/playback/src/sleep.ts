import type { Position } from '@daisy-player/book';
import type { SleepTimer } from './api';
import type { Clock } from './ports';

export const SLEEP_MINUTES = [15, 30, 45, 60] as const;

const FADE_MS = 5000;

/** The sleep timer and its fade. It runs on from one book to the next. */
export class Sleep {
  private current: SleepTimer | null = null;
  private fadeStart: Position | null = null;

  /** `onDue` may come very late, or for a timer that has been replaced. */
  constructor(
    private readonly clock: Clock,
    private readonly onDue: () => void,
  ) {}

  get timer(): SleepTimer | null {
    return this.current;
  }

  get isDue(): boolean {
    return this.current !== null && this.clock.now() >= this.current.endsAt;
  }

  /** 1 until the timer ends, and then down to 0. */
  get volume(): number {
    return this.current ? Math.min(1, Math.max(0, 1 - (this.clock.now() - this.current.endsAt) / FADE_MS)) : 1;
  }

  /** Null cancels. */
  set(minutes: number | null): void {
    this.fadeStart = null;
    this.current = minutes === null ? null : { minutes, endsAt: this.clock.now() + minutes * 60_000 };
    if (minutes !== null) this.clock.remind(minutes * 60_000, this.onDue);
  }

  /** The place to return to after the fade: the first position given since it began, or since the last jump. */
  returnPlace(position: Position): Position {
    return (this.fadeStart ??= position);
  }

  noteJump(): void {
    this.fadeStart = null;
  }
}
