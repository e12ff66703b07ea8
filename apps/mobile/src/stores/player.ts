import { DEFAULT_BOOK_SETTINGS, type BookSettings, type Reading } from '@daisy-player/book';
import type { PlayerOptions, PlayerState } from '@daisy-player/playback';
import { attempt } from './announcer';
import { loadBookmarks } from './bookmarks';
import { getLibrary } from './books';
import { create } from './create';
import { getPlayer } from './engine';
import { useSettings, type AppSettings } from './settings';

interface Live {
  /** Null while no book is open. */
  now: PlayerState | null;
  /** By id, because a book that was slow to open must not lend its settings to the next. */
  settings: Record<string, BookSettings>;
}

export const usePlayer = create<Live>(() => ({ now: null, settings: {} }));

export function selectBookSettings({ now, settings }: Live): BookSettings {
  return (now && settings[now.book.id]) ?? DEFAULT_BOOK_SETTINGS;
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

function keep(bookId: string, kept: BookSettings): void {
  usePlayer.setState(({ settings }) => ({ settings: { ...settings, [bookId]: kept } }));
}

/** Gives whether this call opened the book, which it does not if it is open or opening already. */
export async function openInPlayer(bookId: string): Promise<boolean> {
  let loaded = false;
  await getPlayer().open(bookId, async () => {
    const [book, settings] = await Promise.all([getLibrary().openBook(bookId), getLibrary().bookSettings(bookId)]);
    keep(bookId, settings);
    loaded = true;
    return { book, options: optionsFor(useSettings.getState(), settings) };
  });
  // Another book may have been chosen meanwhile.
  if (getPlayer().getState()?.book.id !== bookId) return false;
  if (loaded) attempt(loadBookmarks(bookId));
  await getLibrary().markOpened(bookId);
  return loaded;
}

export function changeBookSettings(changes: Partial<BookSettings>): void {
  const live = usePlayer.getState();
  if (!live.now) return;
  keep(live.now.book.id, { ...selectBookSettings(live), ...changes });
  getPlayer().configure(currentOptions());
  attempt(getLibrary().saveBookSettings(live.now.book.id, changes));
}

/** A handler that runs a command on the player's state at the moment of the press. */
export function withPlayerState(command: (now: PlayerState) => void): () => void {
  return () => {
    const now = getPlayer().getState();
    if (now) command(now);
  };
}

/** For look-ups in the open book, from the screens and dialogs that only the Player leads to. */
export function openReading(): Reading {
  const reading = getPlayer().getReading();
  if (!reading) throw new Error('No book is open');
  return reading;
}
