import { SPEED_LIMITS } from '@daisy-player/playback';

/** A tick further on than this is checked against the player, as it may be from before a seek. */
const MAX_STEP_MS = 1000;

/** Ticks come late, so the player itself is read this often. Only such a reading bounds where it can be next. */
const READ_EVERY_MS = 1000;

/** A player keeps its old speed for a moment after a change, so the bound is the top speed and not the set one. */
const MAX_RATE = SPEED_LIMITS.audio.max;

/** How far a player's own reckoning may be out. */
const SLACK_MS = 500;

/** A player that strays from one spot this often cannot seek in its file. */
const MAX_STRAYS = 3;

/** Where the player is in its file. It tells playing from a seek that the app did not ask for. */
export class FileTime {
  /** The last time that was believed. */
  ms = 0;
  private reading = { ms: 0, at: 0 };
  private strays = { fromMs: 0, count: 0 };

  /** For a time that is true at this moment. */
  read(ms: number): void {
    this.ms = ms;
    this.reading = { ms, at: Date.now() };
  }

  /** Takes a reported time if it is just a step on, and gives whether it did. */
  step(ms: number): boolean {
    const isStep = ms >= this.ms && ms - this.ms <= MAX_STEP_MS && Date.now() - this.reading.at < READ_EVERY_MS;
    if (isStep) this.ms = ms;
    return isStep;
  }

  /** Whether playing alone can have led to a time. */
  allows(ms: number): boolean {
    const furthestMs = this.reading.ms + Math.abs(Date.now() - this.reading.at) * MAX_RATE;
    return ms >= this.ms - SLACK_MS && ms <= furthestMs + SLACK_MS;
  }

  /** Counts a jump away from the last believed time. Gives whether seeking back is still worth a try. */
  noteStray(): boolean {
    const count = Math.abs(this.ms - this.strays.fromMs) < SLACK_MS ? this.strays.count + 1 : 1;
    this.strays = { fromMs: this.ms, count: count % MAX_STRAYS };
    return count < MAX_STRAYS;
  }
}
