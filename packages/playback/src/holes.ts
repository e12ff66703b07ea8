import type { Position } from '@daisy-player/book';
import type { Notice } from './api';
import type { Ending, Run } from './run';

/** The listener is told of a hole after this much silence, even if its end has not been found yet. */
const MAX_SILENCE_MS = 1000;

export type HoleCause = 'audio-missing' | 'audio-undecodable';

/** Keeps track of the audio that could not be played since the last sound, so that each such hole is told once. */
export class Holes {
  private open: { cause: HoleCause; start: Position; foundAt: number; told: boolean } | null = null;

  constructor(private readonly run: Run) {}

  note(cause: HoleCause, at: Position): void {
    const now = this.run.ports.clock.now();
    this.open ??= { cause, start: at, foundAt: now, told: false };
    if (now - this.open.foundAt >= MAX_SILENCE_MS) this.tellOnce();
  }

  /** There is sound again. */
  close(): void {
    if (!this.open) return;
    this.tellOnce();
    this.run.host.markSkipped(this.open.start);
    this.open = null;
  }

  /** For when no clip is left. A hole that reaches the end of the book leaves the listener at its start. */
  ending(): Ending {
    return this.open ? { to: this.open.start, notice: noticeOf(this.open.cause, 'stopped') } : { to: 'end' };
  }

  private tellOnce(): void {
    if (!this.open || this.open.told) return;
    this.open.told = true;
    this.run.host.tell(noticeOf(this.open.cause, 'skipped'));
  }
}

function noticeOf(cause: HoleCause, outcome: 'skipped' | 'stopped'): Notice {
  return cause === 'audio-missing' ? { type: cause, outcome } : { type: cause };
}
