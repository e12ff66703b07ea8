import type { Direction } from '@daisy-player/book';
import type { Voice } from './api';

export type AudioEvent =
  /** About every 50 ms while playing, also on a locked phone. */
  | { type: 'tick'; fileMs: number }
  | { type: 'ended'; fileMs: number }
  | { type: 'failed' }
  // What the device does unasked: the lock screen, a headset, a call. After any but a skip the player is paused.
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'interruption-began' }
  /** `shouldResume` is the system's permission. The engine decides. */
  | { type: 'interruption-ended'; shouldResume: boolean }
  | { type: 'skip'; direction: Direction };

/** Endless, so that speech has ticks, lock-screen controls and call handling too. */
export const SILENCE = Symbol('silence');

export type Cued = { status: 'ready'; durationMs: number } | { status: 'missing' | 'undecodable' | 'superseded' };

/** One audio player. No event that belongs to an older load or seek gets through. */
export interface AudioOutput {
  listen(listener: (event: AudioEvent) => void): void;
  /** Pauses, loads a file of the app's storage unless it is loaded, and seeks. An unknown length is 0. */
  cue(source: string | typeof SILENCE, fileMs: number): Promise<Cued>;
  /** Gives whether it has started. If not, a tick or a pause follows. */
  play(): boolean;
  /** Gives the time that it had reached in its file, if it was playing. It reports nothing. */
  pause(): number | null;
  /** Reports at once whatever the device has done and not yet told. */
  refresh(): void;
  setRate(rate: number): void;
  /** 0 to 1. */
  setVolume(volume: number): void;
  /** Shows a book on the lock screen. Null takes it off and lets go of its file. */
  present(book: { title: string; author: string | null } | null): void;
}

/** An utterance, with how the engine is to say it. */
export interface SpeechRequest {
  text: string;
  /** Null is the system's voice. */
  voice: Voice | null;
  rate: number;
  volume: number;
}

export type SpeechEvent =
  | { type: 'started' }
  /** The voice has reached the word at this offset in the text. Not every engine says. */
  | { type: 'word'; offset: number }
  | { type: 'done' }
  /** Something else has stopped it, as TalkBack does whenever it speaks. */
  | { type: 'stopped' }
  | { type: 'failed' };

export interface TextToSpeech {
  /** Best first. Empty when there is no engine. */
  voices(): Promise<Voice[]>;
  /** Queues an utterance behind any earlier ones. An engine may never report at all. */
  speak(utterance: SpeechRequest, listener: (event: SpeechEvent) => void): void;
  /** Ends every utterance. They report nothing more. */
  stop(): void;
  /** Whether it is speaking for anyone. Only for an engine that a screen reader can share, and the system can kill. */
  isBusy?(): Promise<boolean>;
}

export interface Clock {
  now(): number;
  /** May come very late: timers stop on a locked Android phone. Nothing that is playing depends on it. */
  remind(ms: number, callback: () => void): void;
}

export interface PlayerPorts {
  audio: AudioOutput;
  speech: TextToSpeech;
  clock: Clock;
}
