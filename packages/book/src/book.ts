import type { BookMetadata } from './contents';
import type { Mode, Position } from './position';
import type { NavigationUnit } from './units';

export type BookSource = 'files' | 'wifi' | 'share' | 'online';

/** What a borrowed book is known by, even after its service has been removed and added again. */
export interface Loan {
  address: string;
  account: string;
  contentId: string;
}

/** A book in the library. Dates are milliseconds since 1970. */
export interface Book extends BookMetadata {
  id: string;
  mode: Mode;
  /** Relative to the app's storage folder. */
  folderPath: string;
  sizeBytes: number;
  /** Exact to the millisecond. Null with no audio. */
  durationSec: number | null;
  charLength: number;
  /** The levels that its headings use, ascending. */
  headingLevels: number[];
  pageCount: number;
  importedAt: number;
  lastOpenedAt: number | null;
  source: BookSource;
  onlineServiceId: string | null;
  onlineContentId: string | null;
  loan: Loan | null;
  /** Of the file as it was imported. */
  fileName: string;
}

/** Whether the book can be played in either mode. */
export function isDual({ hasAudio, hasText }: BookMetadata): boolean {
  return hasAudio && hasText;
}

/** Null means the app's default. */
export interface BookSettings {
  voiceId: string | null;
  audioSpeed: number | null;
  /** The favourite speed, while a long press has put it in place of `audioSpeed`. */
  heldSpeed: number | null;
  audioUnit: NavigationUnit | null;
  textUnit: NavigationUnit | null;
}

export const DEFAULT_BOOK_SETTINGS: BookSettings = {
  voiceId: null,
  audioSpeed: null,
  heldSpeed: null,
  audioUnit: null,
  textUnit: null,
};

export interface Bookmark extends Position {
  id: string;
  bookId: string;
  label: string;
  createdAt: number;
}

/** What is saved so that a listener can carry on. */
export interface Place {
  position: Position;
  mode: Mode;
  /** The places left by jumps, newest first and at most `MAX_RECENT_PLACES`. The first is where Go back leads. */
  recentPlaces: Position[];
}

export const MAX_RECENT_PLACES = 10;
