import { isSamePosition, MAX_RECENT_PLACES, type Position } from '@daisy-player/book';

/** This much listening ends a run of steps by page or heading. */
const RUN_ENDS_MS = 30_000;

/** A Previous this soon after the last counts from where that one landed. */
const REPEAT_MS = 3000;

/** The longest time between two ticks that counts as listening. */
const MAX_TICK_MS = 1000;

/**
 * How Go back treats a jump.
 * - `nudge`: by 30 seconds, sentence, paragraph or phrase. It is not remembered.
 * - `escape`: out of a table, list, note or sidebar. Nor is this.
 * - `browse`: a step by page or heading. A run of them is one jump.
 * - `leap`: any other. Each is remembered.
 * - `return`: Go back itself, which swaps two places.
 */
export type JumpKind = 'nudge' | 'escape' | 'browse' | 'leap' | 'return';

/** Where the listener has been: the places for Go back, and the landing of the last Previous. */
export class History {
  /** Since the last step of a run. Infinite outside a run. */
  private listenedMs = Infinity;
  private lastTickAt = 0;
  private lastPrevious: { landing: Position; pressedAt: number } | null = null;

  /** Newest first. The array is replaced at each change. */
  constructor(private recent: Position[]) {}

  get places(): Position[] {
    return this.recent;
  }

  /** Go back leads here from now on. */
  mark(position: Position): void {
    const others = this.recent.filter((place) => !isSamePosition(place, position));
    this.recent = [position, ...others].slice(0, MAX_RECENT_PLACES);
    this.listenedMs = Infinity;
  }

  /** `previousAt` is the time of the press, if the jump was a Previous. */
  noteJump(kind: JumpKind, from: Position, to: Position, previousAt?: number): void {
    this.lastPrevious = previousAt === undefined ? null : { landing: to, pressedAt: previousAt };
    if (kind === 'nudge' || kind === 'escape' || isSamePosition(from, to)) return;
    if (kind === 'return') this.recent = this.recent.filter((place) => !isSamePosition(place, to));
    if (kind !== 'browse' || this.listenedMs >= RUN_ENDS_MS) this.mark(from);
    if (kind === 'browse') this.listenedMs = 0;
  }

  /** The next Previous counts from the present place. */
  forgetPrevious(): void {
    this.lastPrevious = null;
  }

  noteTick(now: number): void {
    if (Math.abs(now - this.lastTickAt) <= MAX_TICK_MS) this.listenedMs += now - this.lastTickAt;
    this.lastTickAt = now;
  }

  /** Where the last Previous landed, if one pressed at this time repeats it. */
  repeatedLanding(pressedAt: number): Position | null {
    const last = this.lastPrevious;
    return last && Math.abs(pressedAt - last.pressedAt) <= REPEAT_MS ? last.landing : null;
  }
}
