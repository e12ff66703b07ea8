export type Mode = 'audio' | 'text';

/**
 * A point in a book: the saved place, a bookmark, a heading, a page or the target of a jump.
 * In a dual book it is valid in both modes, so a mode switch does not change it.
 */
export interface Position {
  sectionIndex: number;
  /** Whole milliseconds along the section's clips in reading order, not along an audio file. Null with no audio. */
  offsetMs: number | null;
  /** UTF-16 units along the section's sentences. Null with no text. */
  charOffset: number | null;
  /** `offsetMs` counted from the start of the book, so that positions compare without a look-up. 0 with no audio. */
  bookMs: number;
  /** `charOffset` counted from the start of the book. 0 with no text. */
  bookChar: number;
}

/** The field that orders positions in a mode. */
export type Axis = 'bookMs' | 'bookChar';

export function axisOf(mode: Mode): Axis {
  return mode === 'audio' ? 'bookMs' : 'bookChar';
}

export function otherMode(mode: Mode): Mode {
  return mode === 'audio' ? 'text' : 'audio';
}

/** The position alone, out of a row that holds one. */
export function positionOf({ sectionIndex, offsetMs, charOffset, bookMs, bookChar }: Position): Position {
  return { sectionIndex, offsetMs, charOffset, bookMs, bookChar };
}

export function isSamePosition(a: Position, b: Position): boolean {
  return a.bookMs === b.bookMs && a.bookChar === b.bookChar;
}

export function startOf({ hasAudio, hasText }: { hasAudio: boolean; hasText: boolean }): Position {
  return { sectionIndex: 0, offsetMs: hasAudio ? 0 : null, charOffset: hasText ? 0 : null, bookMs: 0, bookChar: 0 };
}
