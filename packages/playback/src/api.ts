import type {
  Book,
  Bookmark,
  Direction,
  GoToRefusal,
  Heading,
  Mode,
  NavigationUnit,
  Nearby,
  OpenBook,
  Position,
  Reading,
  ReadingSwitches,
  Span,
  Whereabouts,
} from '@daisy-player/book';

export interface Voice {
  id: string;
  name: string;
  /** BCP 47. */
  language: string;
  /** It may send text to a server, so it is used only when chosen by name. */
  needsNetwork: boolean;
  /** The listener chose it in the device's own settings. */
  isSystem?: boolean;
}

export interface PlayerOptions extends ReadingSwitches {
  /** 0.75 to 3. */
  audioSpeed: number;
  /** 0.5 to 2. */
  speechRate: number;
  sentencePauseMs: number;
  bookVoiceId: string | null;
  defaultVoiceId: string | null;
  autoVoiceByLanguage: boolean;
}

export interface SleepTimer {
  endsAt: number;
  minutes: number;
}

export interface PlayerState extends Whereabouts, Nearby {
  book: Book;
  mode: Mode;
  /** Whether the listener wants it to play. It holds through loads, seeks and sentence pauses, whether or not sound is coming out. */
  playing: boolean;
  /** How much of the sentence the voice has read, from 0 to 1. */
  spokenShare: number;
  sleepTimer: SleepTimer | null;
}

/** Something that the listener must be told. The player decides when; the app decides the words. */
export type Notice =
  /** After a jump made while paused, and after Go to. `unit` is what to name the place by, and `label` a bookmark's. */
  | { type: 'landed'; at: Whereabouts; unit: NavigationUnit | null; label?: string }
  | { type: 'start-of-book' }
  /** `otherModeGoesOn`: the last part of a dual book has only text, or only audio. */
  | { type: 'end-of-book'; otherModeGoesOn: boolean }
  /** In place of that, in a set that has a further volume. `playsOn`: the listener wanted it to play. */
  | { type: 'end-of-volume'; playsOn: boolean }
  | { type: 'no-next' | 'no-previous'; unit: NavigationUnit }
  | { type: 'nowhere-to-go-back' }
  /** `skipped`: playback went on after the missing part. `stopped`: the player is paused in it. */
  | { type: `${Mode}-missing`; outcome: 'skipped' | 'stopped' }
  | { type: 'audio-undecodable' }
  | { type: 'voice-gone' | 'no-voice' | 'speech-failed' }
  | { type: 'save-failed' | 'no-storage' | 'read-failed' };

/** Commands take effect in the order in which they are given, so quick presses add up. Only `open` can reject. */
export interface Player {
  /** Null while no book is open. */
  getState(): PlayerState | null;
  /** The state after the commands given so far. Just after a jump, `getState` still has the names of the old place. */
  getSettledState(): Promise<PlayerState | null>;
  /** The open book, for look-ups that move nothing. */
  getReading(): Reading | null;
  /** The places that jumps have left, newest first. */
  getRecentPlaces(): Position[];
  subscribe(listener: (state: PlayerState | null) => void): () => void;
  onNotice(listener: (notice: Notice) => void): () => void;

  /**
   * Saves and stops any other book, and waits, paused, at this one's place. For the book that is already open it does
   * nothing and does not call `load`. Of overlapping calls the last wins. If `load` rejects, so does this, and the
   * other book stays open.
   */
  open(bookId: string, load: () => Promise<{ book: OpenBook; options: PlayerOptions }>): Promise<void>;
  /** If this book is open or opening: saves, stops and lets go of its files. The sleep timer ends, unless it `reopens`. */
  close(bookId: string, options?: { reopens: boolean }): Promise<void>;
  configure(options: PlayerOptions): void;
  /** The open book's, for the Bookmark unit. */
  setBookmarks(bookmarks: readonly Bookmark[]): void;

  play(): void;
  pause(): void;
  /** Plays or pauses, by the state that the earlier commands leave. */
  toggle(): void;
  step(unit: NavigationUnit, direction: Direction): Promise<void>;
  /** Negative goes back. */
  jumpMinutes(minutes: number): Promise<void>;
  /** To a heading or bookmark. */
  jumpTo(target: Position | Heading): Promise<void>;
  /** To a page label, a percent or a time. Resolves with the reason if it leads nowhere. */
  goTo(typed: string): Promise<GoToRefusal | null>;
  /** To what follows a table, list, note or sidebar, unless playback has got there already. */
  skip(span: Span): Promise<void>;
  readNote(note: Span): Promise<void>;
  goBack(): Promise<void>;
  setMode(mode: Mode): Promise<void>;
  /** Null cancels. */
  setSleepTimer(minutes: number | null): void;

  /** Silences the book without changing `playing`, until the result is called. */
  hush(): () => void;
  /** Speaks an app message in the device's voice, in place of any earlier one. The book waits for it. */
  say(text: string): void;
  /** For when the app goes to the background. */
  save(): Promise<void>;
  /** The installed voices, read anew. */
  voices(): Promise<Voice[]>;
}
