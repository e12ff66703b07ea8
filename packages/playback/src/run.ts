import type { Position } from '@daisy-player/book';
import type { Notice } from './api';
import type { Playhead } from './playhead';
import type { AudioEvent, PlayerPorts } from './ports';
import type { Sleep } from './sleep';

/** What an output may use of the session that started it. */
export interface OutputHost {
  playhead: Pick<Playhead, 'state' | 'options' | 'reading' | 'enter' | 'advance' | 'noteSpoken' | 'correctDuration'>;
  sleep: Pick<Sleep, 'volume'>;
  /** Playback has passed over a part that it could not play, and Go back is to lead there. */
  markSkipped(position: Position): void;
  tell(notice: Notice): void;
}

/** Why an output stopped by itself, and where that leaves the listener. */
export type Ending = { to: 'end' } | { to: Position; notice: Notice };

/** Narration or speech, for one run. */
export interface Output {
  /** Gets ready to play from a position, in silence. */
  prepare(at: Position): Promise<unknown>;
  play(from: Position): Promise<Ending>;
  onAudio(event: AudioEvent): void;
  /** Falls silent, and brings the position up to date. The run is cancelled straight afterwards. */
  stop(): void;
  /** How long the present sentence has been sounding, which the position does not show. */
  readonly soundedMs: number;
}

/** Thrown into the output of a cancelled run. */
const CANCELLED = Symbol('cancelled');

/**
 * One stretch of playing or preparing. An output reaches the device and the session only through its run,
 * so once that is cancelled it can touch neither: it ends with `CANCELLED` at its next try.
 */
export class Run {
  private stopped = false;
  private waiter: (() => void) | null = null;

  constructor(private readonly access: { ports: PlayerPorts; host: OutputHost }) {}

  get cancelled(): boolean {
    return this.stopped;
  }

  get ports(): PlayerPorts {
    return this.whileLive().ports;
  }

  get host(): OutputHost {
    return this.whileLive().host;
  }

  get playhead(): OutputHost['playhead'] {
    return this.host.playhead;
  }

  /** Calls `check` now and at each `wake`, and resolves with its first truthy result. */
  async until<Result>(check: () => Result | false | null): Promise<Result> {
    for (;;) {
      const result = this.whileLive() && check();
      if (result) return result;
      await new Promise<void>((resolve) => (this.waiter = resolve));
    }
  }

  wake(): void {
    this.waiter?.();
  }

  cancel(): void {
    this.stopped = true;
    this.wake();
  }

  private whileLive() {
    if (this.stopped) throw CANCELLED;
    return this.access;
  }
}
