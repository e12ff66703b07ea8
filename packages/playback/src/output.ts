import type { Book, Position, Reading, Skippable } from '@daisy/book';
import type { Notice, PlayerOptions } from './api';
import type { AudioEvent, PlayerPorts } from './ports';

/** What an output knows of the open book, and how it reports back. */
export interface Stage {
  ports: PlayerPorts;
  book(): Book;
  reading(): Reading;
  options(): PlayerOptions;
  volume(): number;
  /** Playback has reached a position. `entered` says that a new clip or sentence starts with it. */
  move(position: Position, entered: boolean): void;
  /** Playback cannot go on. */
  halt(notice: Notice): void;
  reachEnd(): Promise<void>;
  tell(notice: Notice): void;
  correctDuration(durationMs: number): Promise<void>;
}

/** Turns the listener's wish into sound: narration or speech. */
export interface Output {
  /** Plays from a position until the run is cancelled or the book ends. */
  play(run: Run, from: Position): Promise<void>;
  /** Gets ready to play from a position, in silence. */
  prepare(run: Run, at: Position): Promise<void>;
  /** Falls silent. It may report one last move. */
  stop(): void;
  onAudio(event: AudioEvent): void;
  /** How long the present sentence has been sounding, beyond what the position shows. */
  soundedMs(): number;
}

/** Ends the async function of a run that has been cancelled. */
export const CANCELLED = Symbol('cancelled');

/** One stretch of playing or preparing. A cancelled run stops at its next `await`, before it can touch anything. */
export class Run {
  private cancelled = false;
  private waiter: (() => void) | null = null;

  async after<Result>(task: Promise<Result>): Promise<Result> {
    const result = await task;
    if (this.cancelled) throw CANCELLED;
    return result;
  }

  /** Checks the condition now and at each `wake`. */
  async until(condition: () => boolean): Promise<void> {
    while (!this.cancelled && !condition()) await new Promise<void>((resolve) => (this.waiter = resolve));
    if (this.cancelled) throw CANCELLED;
  }

  wake(): void {
    this.waiter?.();
  }

  cancel(): void {
    this.cancelled = true;
    this.wake();
  }
}

/** Tells, row by row, what playback passes over. The item that it starts in is played even if its kind is switched off. */
export function skipper(stage: Stage, first: Skippable | null): (kind: Skippable | null) => boolean {
  let wanted = first;
  return (kind) => {
    if (kind !== wanted) wanted = null;
    return kind !== wanted && stage.reading().skips(kind);
  };
}
