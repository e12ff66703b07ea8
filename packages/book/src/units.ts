import type { Book } from './book';
import type { Mode } from './position';

/** Of headings. The top level is 1. */
export const DEEPEST_LEVEL = 6;

/** What Previous and Next stop at. A `row` is a sentence in text and a clip in audio. */
export type Stops =
  | { kind: 'time'; ms: number }
  | { kind: 'row' }
  | { kind: 'paragraph' }
  | { kind: 'page' }
  | { kind: 'bookmark' }
  /** Headings of this level and above. */
  | { kind: 'heading'; level: number };

interface Unit {
  stops: Stops;
  offered(book: Book, mode: Mode, hasBookmarks: boolean): boolean;
}

const headingLevel = (level: number) =>
  ({
    stops: { kind: 'heading', level },
    offered: (book, mode) => book.headingLevels.includes(level) && (mode === 'audio' || book.headingLevels.length > 1),
  }) as const satisfies Unit;

/** In the order in which they are listed. The names are stored with a book's settings. */
export const UNITS = {
  seconds30: { stops: { kind: 'time', ms: 30_000 }, offered: () => true },
  sentence: { stops: { kind: 'row' }, offered: (_, mode) => mode === 'text' },
  paragraph: { stops: { kind: 'paragraph' }, offered: (_, mode) => mode === 'text' },
  heading: {
    stops: { kind: 'heading', level: DEEPEST_LEVEL },
    offered: (book, mode) => mode === 'text' && book.headingLevels.length > 0,
  },
  heading1: headingLevel(1),
  heading2: headingLevel(2),
  heading3: headingLevel(3),
  heading4: headingLevel(4),
  heading5: headingLevel(5),
  heading6: headingLevel(6),
  page: { stops: { kind: 'page' }, offered: (book) => book.pageCount > 0 },
  phrase: { stops: { kind: 'row' }, offered: (_, mode) => mode === 'audio' },
  bookmark: { stops: { kind: 'bookmark' }, offered: (_book, _mode, hasBookmarks) => hasBookmarks },
} as const satisfies Record<string, Unit>;

export type NavigationUnit = keyof typeof UNITS;

export function unitsFor(book: Book, mode: Mode, hasBookmarks = false): NavigationUnit[] {
  return (Object.keys(UNITS) as NavigationUnit[]).filter((unit) => UNITS[unit].offered(book, mode, hasBookmarks));
}

/** How many characters a voice reads in a time, at a speech rate. It is an estimate. */
export function charsIn(ms: number, speechRate: number): number {
  return (ms / 1000) * 15 * speechRate;
}
