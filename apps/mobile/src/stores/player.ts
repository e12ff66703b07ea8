import {
  DEFAULT_BOOK_SETTINGS,
  unitsFor,
  type BookIndex,
  type BookSettings,
  type Heading,
  type NavigationUnit,
  type SpanKind,
} from '@daisy-player/book';
import type { PlayerOptions, PlayerState } from '@daisy-player/playback';
import { attempt } from './announcer';
import { getLibrary } from './books';
import { create } from './create';
import { getPlayer } from './engine';
import { useSettings, type AppSettings } from './settings';

interface Opened {
  settings: BookSettings;
  index: BookIndex;
}

interface Live {
  /** Null while no book is open. */
  now: PlayerState | null;
  /** By id, because a book that was slow to open must not lend its settings or contents to the next. */
  opened: Record<string, Opened>;
}

export const usePlayer = create<Live>(() => ({ now: null, opened: {} }));

export function selectBookSettings({ now, opened }: Live): BookSettings {
  return (now && opened[now.book.id]?.settings) ?? DEFAULT_BOOK_SETTINGS;
}

/** The unit that the listener chose for this book in its present mode, or else the first. */
export function selectUnit(live: Live): NavigationUnit {
  const unit = live.now && selectBookSettings(live)[`${live.now.mode}Unit`];
  return unit && live.now && unitsFor(live.now.book, live.now.mode).includes(unit) ? unit : 'seconds30';
}

export function optionsFor(app: AppSettings, book: BookSettings): PlayerOptions {
  const { speechRate, sentencePauseMs, defaultVoiceId, autoVoiceByLanguage } = app;
  const { readPageNumbers, readNotes, readSidebars, readProducerNotes, readImages } = app;
  return {
    audioSpeed: book.heldSpeed ?? book.audioSpeed ?? app.defaultAudioSpeed,
    bookVoiceId: book.voiceId,
    speechRate,
    sentencePauseMs,
    readPageNumbers,
    readNotes,
    readSidebars,
    readProducerNotes,
    readImages,
    defaultVoiceId,
    autoVoiceByLanguage,
  };
}

export function currentOptions(): PlayerOptions {
  return optionsFor(useSettings.getState(), selectBookSettings(usePlayer.getState()));
}

function keep(bookId: string, entry: Opened): void {
  usePlayer.setState(({ opened }) => ({ opened: { ...opened, [bookId]: entry } }));
}

export async function openInPlayer(bookId: string): Promise<void> {
  await getPlayer().open(bookId, async () => {
    const [book, settings] = await Promise.all([getLibrary().openBook(bookId), getLibrary().bookSettings(bookId)]);
    keep(bookId, { settings, index: book.index });
    return { book, options: optionsFor(useSettings.getState(), settings) };
  });
  await getLibrary().markOpened(bookId);
}

export function changeBookSettings(changes: Partial<BookSettings>): void {
  const { now, opened } = usePlayer.getState();
  const entry = now && opened[now.book.id];
  if (!entry) return;
  keep(now.book.id, { ...entry, settings: { ...entry.settings, ...changes } });
  getPlayer().configure(currentOptions());
  attempt(getLibrary().saveBookSettings(now.book.id, changes));
}

/** A handler that runs a command on the player's state at the moment of the press. */
export function withPlayerState(command: (now: PlayerState) => void): () => void {
  return () => {
    const now = getPlayer().getState();
    if (now) command(now);
  };
}

export async function loadHeadings(): Promise<Heading[]> {
  const { now, opened } = usePlayer.getState();
  return (now && opened[now.book.id]?.index.headings()) ?? [];
}

export async function loadSpanKinds(): Promise<SpanKind[]> {
  const { now, opened } = usePlayer.getState();
  return (now && opened[now.book.id]?.index.spanKinds()) ?? [];
}
