import type { Book, Place } from './book';
import type { Clip, Heading, Page, TextSegment } from './contents';
import type { Axis, Position } from './position';
import type { Span, SpanKind } from './spans';

/**
 * The rows on one side of `at` along `axis`, nearest first. Of several rows at one point, `after` starts with the first
 * by `order`, and `atOrBefore` with the last.
 */
export interface Search {
  axis: Axis;
  at: number;
  side: 'after' | 'atOrBefore';
  /** The most rows to give. The default is 1. */
  limit?: number;
}

/** Reads one stored book. Only `headings` and `pages` take longer in a longer book. */
export interface BookIndex {
  /** Up to `limit` clips in order, from the last one that starts at or before `bookMs`. */
  clipsFrom(bookMs: number, limit: number): Promise<Clip[]>;
  /** Up to `limit` segments in order, from the last one that starts at or before `bookChar`. */
  segmentsFrom(bookChar: number, limit: number): Promise<TextSegment[]>;
  /** The same segments' words as one string, and where each starts. It is much quicker than their rows. */
  textFrom(bookChar: number, limit: number): Promise<{ text: string; starts: number[] }>;
  nearestHeadings(search: Search, maxLevel: number): Promise<Heading[]>;
  nearestPages(search: Search): Promise<Page[]>;
  /** The first sentences of the nearest paragraphs, headings, list items and table rows. */
  nearestParagraphs(search: Omit<Search, 'axis'>): Promise<Position[]>;
  /** The spans that hold some point from `from` up to `to`, by their starts, and outermost first. */
  spansIn(axis: Axis, from: number, to: number): Promise<Span[]>;
  /** The note that a reference leads to: the next or last of its name, or else one that follows it at once. */
  noteOf(reference: Span): Promise<Span | null>;
  /** The kinds of which the book has any. */
  spanKinds(): Promise<SpanKind[]>;
  /** The pages whose label has this `pageKey`, by `order`. */
  pagesByKey(key: string): Promise<Page[]>;
  /** The table of contents, by `order`. */
  headings(): Promise<Heading[]>;
  pages(): Promise<Page[]>;
}

/** A book as the library hands it to the player. */
export interface OpenBook {
  book: Book;
  index: BookIndex;
  place: Place;
  /** Resolves once the place is on disk. A rejection leaves the stored place as it was. */
  savePlace(place: Place): Promise<void>;
  /** Gives a book whose `durationIsEstimate` with its true length, which is stored as soon as it can be. */
  correctDuration(durationMs: number): Book;
}
