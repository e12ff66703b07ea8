import type { Mark } from './marks';
import type { Position } from './position';
import type { Span } from './spans';

export type BookKind = 'daisyAudio' | 'daisyText' | 'daisyDual' | 'audioFile' | 'epub' | 'pdf' | 'docx' | 'txt';

/** One spine item. Either length may be 0. */
export interface Section {
  index: number;
  /** Path of the file that defines it, relative to the book's folder. */
  source: string;
  bookMs: number;
  durationMs: number;
  bookChar: number;
  charLength: number;
}

/**
 * A stretch of one audio file, and one stop of the Phrase unit. A book's clips are never empty, and each starts where
 * the one before ends. In a dual book `charOffset` is the start of the text that the clip narrates.
 */
export interface Clip extends Position {
  order: number;
  /** Path relative to the book's folder, spelled as on disk. Null when the book lacks the file. */
  file: string | null;
  /** Where the clip starts in its file. */
  beginMs: number;
  durationMs: number;
}

/**
 * One sentence in the book's own words, or the part of one that a page or a note cuts off. A book's segments are never blank, each starts where the one before ends, and one starts at every
 * heading and page. In a dual book `offsetMs` is the start of the narration that holds the segment's first word.
 */
export interface TextSegment extends Position {
  order: number;
  sentenceText: string;
  page: string | null;
  /** `order` of the clip at `offsetMs`. */
  audioClipRef: number | null;
  /** `nothing` is the rest of a sentence that was cut off. A page number opens no paragraph. */
  opens: 'paragraph' | 'sentence' | 'nothing';
  /** In order, with offsets into `sentenceText`. Null for plain words in the book's language. */
  marks: Mark[] | null;
}

/** `order` follows the book's own table of contents, which need not be reading order. */
export interface Heading extends Position {
  order: number;
  /** 1 to 6. */
  level: number;
  label: string;
  page: string | null;
}

export interface Page extends Position {
  order: number;
  /** As printed: `7`, `xii`, `A-3`. */
  label: string;
}

/** A part that the book names and lacks. `count` is in files, in links for `dead-links`, or in pages or objects. */
export interface BookWarning {
  code:
    | 'missing-audio'
    | 'no-audio'
    | 'missing-text'
    | 'missing-sections'
    | 'dead-links'
    | 'other-volumes'
    | 'audio-cut-short'
    | 'pages-without-text'
    | 'unread-objects'
    | 'undecoded-characters';
  count: number;
}

/** One part of a set, which is a book of its own. */
export interface Volume {
  /** From 1 to `of`. */
  number: number;
  /** 0 for the audio files of one album, whose numbers only put them in order. */
  of: number;
  /** The title of the whole set. */
  setTitle: string;
  /** The set's pages that lie in other volumes. `volume` is null where the book does not say in which. */
  otherPages: { label: string; volume: number | null }[];
}

export interface BookMetadata {
  title: string;
  author: string | null;
  /** The producer's own, which other books may share. */
  identifier: string | null;
  /** As the book gives it: as a rule `2004`, `2004-04` or `2004-04-13`. */
  date: string | null;
  publisher: string | null;
  volume: Volume | null;
  /** BCP 47. */
  language: string | null;
  kind: BookKind;
  hasAudio: boolean;
  hasText: boolean;
  /** The book is one clip over a whole file, and the player knows its length better than the file's header. */
  durationIsEstimate: boolean;
  warnings: BookWarning[];
}

/** What every reader gives. `clips` is empty unless `hasAudio`, and `segments` unless `hasText`. */
export interface BookContents {
  metadata: BookMetadata;
  sections: Section[];
  clips: Clip[];
  segments: TextSegment[];
  headings: Heading[];
  pages: Page[];
  spans: Span[];
}
