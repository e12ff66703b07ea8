import type { SpanKind } from '@daisy-player/book';
import type { BookFolder, Link } from './folder';
import type { Credits } from './metadata';

export interface NavigationEntry {
  label: string;
  /** Of a heading. */
  level?: number;
  /** Of an aside. */
  kind?: SpanKind;
  link: Link;
  /** The volume that holds what it leads to, where a set says so. */
  volume?: number;
}

export interface Navigation {
  headings: NavigationEntry[];
  pages: NavigationEntry[];
  /** The sidebars, producer's notes and note references that it lists. */
  asides: NavigationEntry[];
  /** How many headings and pages it has that lead nowhere. */
  unlinked: number;
  /** What each of the SMIL's custom tests stands for, by its id. */
  tests?: Map<string, string>;
}

/** What an NCC, or a package file with its contents, says about a book. */
export interface Outline extends Navigation {
  credits: Credits;
  /** Its files in reading order. */
  spine: Link[];
  /** All the files that a package lists. An NCC has no such list. */
  manifest?: Link[];
  /** That of the text files that name none. */
  encoding?: string;
  /** Where the book is one of a set. */
  volume?: { number: number; of: number };
  /** A file of the outline itself was cut short or is missing. */
  incomplete: boolean;
}

/** In characters. A longer label has taken in what follows a missing end tag. */
export const MAX_ENTRY_LABEL = 1000;

/** Counts an entry of the navigation towards the book's limits, and gives the label to keep. */
export function hold({ held }: BookFolder, label: string): string {
  held.add('bookHeadings');
  held.add('bookCharacters', label.length);
  return label.slice(0, MAX_ENTRY_LABEL);
}

export function parseVolume(text: string): Outline['volume'] {
  const [, number, of] = /(\d+)\s*(?:of|:|\/)\s*(\d+)/i.exec(text) ?? [];
  return Number(of) > 1 ? { number: Number(number), of: Number(of) } : undefined;
}
