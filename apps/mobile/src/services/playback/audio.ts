import { SILENCE, type AudioEvent, type AudioOutput, type Cued } from '@daisy-player/playback';
import { report, reporting } from '@daisy-player/support';
import { createAudioPlayer } from 'expo-audio';
import { files } from '../storage/files';
import * as device from './audioDevice';
import { hasFinished, hasLetGo, REMOTE_EVENTS, type Status } from './audioStatus';
import { FileTime } from './fileTime';
import { SILENCE_MS } from './silence';

const TICK_MS = 50;

/** A player this little past the target is not sought, since a seek takes time and can be heard. */
const NEAR_MS = 30;

/** For this long after a start, a report from before the seek may still be on its way. */
const STALE_MS = 1000;

/** A player that has not started by now was refused the audio, as during a call. */
const START_MS = 3000;

const LOAD_MS = 30_000;

type Source = Parameters<AudioOutput['cue']>[0];

/**
 * The audio port on one long-lived expo-audio player. Its reports carry no sign of the load or seek that they belong to,
 * and may come late, so any that tells more than a step of time is checked against the player as it is now.
 */
export class ExpoAudioOutput implements AudioOutput {
  private readonly player = createAudioPlayer(null, { updateInterval: TICK_MS, keepAudioSessionActive: true });
  private readonly session = device.startAudioSession().catch(reporting('Starting the audio session'));
  private emit: (event: AudioEvent) => void = () => {};
  private phase: 'paused' | 'cueing' | 'starting' | 'playing' = 'paused';
  private phaseAt = 0;
  /** The number of the latest cue. */
  private turn = 0;
  /** What the latest cue asked for, which may have failed to load. */
  private wanted: Source | null = null;
  private loaded: { source: Source; uri: string } | null = null;
  private endLoad: ((ready: boolean) => void) | null = null;
  private poll: ReturnType<typeof setInterval> | undefined;
  private readonly time = new FileTime();
  private rate = 1;
  private volume = 1;
  private shown = false;

  constructor() {
    this.player.addListener('playbackStatusUpdate', (status) => this.onStatus(status));
  }

  listen(listener: (event: AudioEvent) => void): void {
    this.emit = listener;
  }

  async cue(source: Source, fileMs: number): Promise<Cued> {
    const turn = ++this.turn;
    const superseded = () => turn !== this.turn;
    this.wanted = source;
    this.endLoad?.(false);
    this.halt();
    this.enter('cueing');

    let ready = this.loaded?.source === source && !hasLetGo(this.player.currentStatus);
    const missing =
      !ready && source !== SILENCE && (await files.stat(source).catch(reporting('Finding audio'))) === null;
    // A second try, because an error that comes late may belong to the file before.
    for (let tries = 0; !ready && !missing && tries < 2 && !superseded(); tries++) {
      ready = await this.load(source, superseded).catch(reporting('Loading audio', false));
    }
    if (ready && !superseded() && source !== SILENCE && !this.isAt(fileMs)) {
      // The zeros are the tolerances before and after. Without them iOS lands anywhere near.
      const seek = this.player.seekTo(Math.max(0, fileMs - device.LEAD_MS) / 1000, 0, 0);
      ready = await seek.then(() => true, reporting('Seeking', false));
    }
    if (superseded()) return { status: 'superseded' };
    this.time.read(fileMs);
    this.enter('paused');
    return ready
      ? { status: 'ready', durationMs: Math.round(this.player.duration * 1000) || 0 }
      : { status: missing ? 'missing' : 'undecodable' };
  }

  play(): boolean {
    if (this.loaded?.source === this.wanted) {
      this.time.read(this.time.ms);
      this.player.play();
      // Waiting for a report would miss a pause that came before it.
      this.enter(device.isPaused(this.player, this.player.currentStatus) ? 'starting' : 'playing');
    } else this.stopForFailure();
    return this.phase === 'playing';
  }

  pause(): number | null {
    const wasPlaying = this.phase === 'playing';
    this.halt();
    if (this.phase !== 'cueing') this.enter('paused');
    if (!wasPlaying) return null;
    const fileMs = this.player.currentTime * 1000;
    return this.time.allows(fileMs) ? fileMs : this.time.ms;
  }

  refresh(): void {
    this.settle(this.player.currentStatus);
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.player.setPlaybackRate(rate, device.PITCH_QUALITY);
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.player.volume = volume;
  }

  present(book: Parameters<AudioOutput['present']>[0]): void {
    if (book) {
      const metadata = { title: book.title, artist: book.author ?? undefined };
      device.showControls(this.player, metadata, this.shown, (direction) => this.emit({ type: 'skip', direction }));
    } else {
      this.turn++;
      this.endLoad?.(false);
      this.unload();
      this.player.replace(null);
      this.player.clearLockScreenControls();
      this.enter('paused');
    }
    this.shown = book !== null;
  }

  /** Whether the player has been told to play. */
  private get isStarted(): boolean {
    return this.phase === 'starting' || this.phase === 'playing';
  }

  /** Whether the player is so near to a time that it needs no seek. */
  private isAt(fileMs: number): boolean {
    const aheadMs = this.player.currentTime * 1000 - fileMs;
    return aheadMs > -1 - device.LEAD_MS && aheadMs <= NEAR_MS;
  }

  private halt(): void {
    if (this.isStarted) this.player.pause();
  }

  private unload(): void {
    if (this.loaded) device.releaseUri(this.loaded.uri);
    this.loaded = null;
  }

  private async load(source: Source, superseded: () => boolean): Promise<boolean> {
    await this.session;
    const uri = await (source === SILENCE ? device.silenceUri() : device.playableUri(source));
    let ready = false;
    if (!superseded()) {
      this.unload();
      ready = await new Promise<boolean>((resolve) => {
        this.endLoad = (outcome) => {
          this.endLoad = null;
          resolve(outcome);
        };
        this.player.replace({ uri });
      });
    }
    if (!ready || superseded()) {
      device.releaseUri(uri);
      return false;
    }
    this.loaded = { source, uri };
    // Pitch correction on iOS, and the rate and volume in a browser, belong to the file and not to the player.
    this.setRate(this.rate);
    this.setVolume(this.volume);
    return true;
  }

  private enter(phase: typeof this.phase): void {
    this.phase = phase;
    this.phaseAt = Date.now();
    clearInterval(this.poll);
    if (phase !== 'paused') this.poll = setInterval(() => this.refresh(), device.POLL_MS);
  }

  private onStatus(status: Status): void {
    const { remoteEvent, error, currentTime } = status;
    // A Play during the call was refused.
    if (remoteEvent === 'interruptionEnded' && this.phase === 'starting') this.play();
    if (remoteEvent) this.emit(REMOTE_EVENTS[remoteEvent]);

    if (error) report('Playing audio', new Error(error));
    if (error && !this.player.isLoaded) return this.fail();
    const isSteady = this.phase === 'playing' && status.playing && Date.now() - this.phaseAt > STALE_MS;
    if (isSteady && this.time.step(currentTime * 1000)) this.tick(status);
    else this.refresh();
  }

  private fail(): void {
    if (this.endLoad) return this.endLoad(false);
    this.unload();
    if (this.isStarted) this.stopForFailure();
  }

  /** Speech without its silence would have no ticks and no controls, so it pauses. */
  private stopForFailure(): void {
    this.stopFor({ type: this.wanted === SILENCE ? 'pause' : 'failed' });
  }

  /** Android still wants to play after an end, an error or a Stop key, and would by itself after the next seek or load. */
  private stopFor(...events: AudioEvent[]): void {
    this.player.pause();
    this.enter('paused');
    events.forEach((event) => this.emit(event));
  }

  /** Works out what has happened, from the player's true status. */
  private settle(status: Status): void {
    const paused = device.isPaused(this.player, status);
    const waitedMs = Date.now() - this.phaseAt;
    // The error's own report may still be on its way, and until then the player only looks paused.
    if (status.undecodable) this.fail();
    else if (hasLetGo(status)) this.endLoad?.(false);
    else if (this.endLoad && (this.player.isLoaded || waitedMs > LOAD_MS)) this.endLoad(this.player.isLoaded);

    if (!this.isStarted) {
      if (paused) return;
      // The engine decides whether to go on, and from where.
      this.player.pause();
      return this.emit({ type: 'resume' });
    }

    const isSilence = this.loaded?.source === SILENCE;
    const strayed = !isSilence && !this.time.allows(status.currentTime * 1000);
    if (!strayed) this.time.read(status.currentTime * 1000);
    const fileMs = this.time.ms;

    if (paused && !hasFinished(status)) {
      if (this.phase === 'playing' || waitedMs > START_MS || hasLetGo(status))
        this.stopFor({ type: 'tick', fileMs }, { type: 'pause' });
    } else if (strayed) {
      // Something else has sought in the file. A resume makes the engine start again from its own place.
      this.stopFor({ type: this.time.noteStray() ? 'resume' : 'failed' });
    } else if (!paused) {
      if (this.phase === 'starting') this.enter('playing');
      this.tick(status);
    } else if (isSilence) {
      this.stopFor();
      this.player.seekTo(0).then(() => this.phase === 'paused' && this.play(), reporting('Rewinding the silence'));
    } else this.stopFor({ type: 'ended', fileMs });
  }

  private tick({ playbackRate }: Status): void {
    const fileMs = this.time.ms;
    if (playbackRate > 0 && Math.abs(playbackRate - this.rate) > 0.01) this.setRate(this.rate);
    if (this.loaded?.source === SILENCE && fileMs > SILENCE_MS / 2)
      this.player.seekTo(0).catch(reporting('Rewinding the silence'));
    this.emit({ type: 'tick', fileMs });
  }
}
