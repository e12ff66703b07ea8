import type { Position } from '@daisy-player/book';
import { report } from '@daisy-player/support';
import { Narrator } from './narrator';
import type { AudioEvent, PlayerPorts } from './ports';
import { Run, type Ending, type Output, type OutputHost } from './run';
import { Speaker } from './speaker';
import type { VoiceList } from './voiceList';

/** Starts and stops a session's output. At most one runs at a time. */
export class Sound {
  private current: { run: Run; output: Output } | null = null;

  /** `onEnding` is given a test of whether the ending still stands, for it may have to wait its turn. */
  constructor(
    private readonly device: { ports: PlayerPorts; voices: VoiceList },
    private readonly host: OutputHost,
    private readonly onEnding: (ending: Ending | 'failed', stands: () => boolean) => void,
  ) {}

  get soundedMs(): number {
    return this.current?.output.soundedMs ?? 0;
  }

  /** Plays from a position, or only gets ready to. It does nothing unless the last output has been stopped. */
  start(from: Position, aloud: boolean): void {
    if (this.current) return;
    const { ports, voices } = this.device;
    const run = new Run({ ports, host: this.host });
    const output = this.host.playhead.state.mode === 'audio' ? new Narrator(run) : new Speaker(run, voices);
    this.current = { run, output };

    const end = (ending: Ending | 'failed') => this.onEnding(ending, () => !run.cancelled);
    (aloud ? output.play(from).then(end) : output.prepare(from)).catch((error: unknown) => {
      if (run.cancelled) return;
      report('Playing', error);
      if (aloud) end('failed');
    });
  }

  stop(): void {
    const { current } = this;
    this.current = null;
    current?.output.stop();
    current?.run.cancel();
  }

  onAudio(event: AudioEvent): void {
    this.current?.output.onAudio(event);
    this.current?.run.wake();
  }
}
