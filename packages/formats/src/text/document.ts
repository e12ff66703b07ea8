import type { Mark, SpanKind } from '@daisy-player/book';
import type { Anchors } from './anchors';

/** UTF-16 offsets into a document's text. `end` is excluded. */
export interface Range {
  start: number;
  end: number;
}

/** As much of a string as is needed of a document's text. */
export interface Text {
  readonly length: number;
  charAt(offset: number): string;
  slice(start: number, end: number): string;
}

export interface Landmark {
  label: string;
  offset: number;
  /** Of a heading. */
  level?: number;
  /** Its place in the book's own list, where that need not be reading order. All of its kind have one, or none. */
  order?: number;
}

/** Something that becomes a span wherever it is read. The text, the SMIL or the NCC may name it. */
export interface Structure {
  kind: SpanKind;
  required: boolean;
  noteName: string | null;
  /** It has turned out to be none, perhaps after a part of it was laid out. */
  withdrawn?: boolean;
}

/** It ends with its last word. One with no words is empty, and counts for nothing. */
export interface TextStructure extends Structure, Range {
  parent: TextStructure | null;
}

/** What a document says aloud. A line break ends a block, and so a sentence. */
export interface TextDocument {
  text: Text;
  ids: Anchors;
  /** By start, and outermost first. */
  structures: TextStructure[];
  /** The last stretch that was found to lie in no structure. Most phrases lie in that of the one before. */
  plain: Range;
  /** In order. Changes of language are kept apart, since the last one before a stretch bears on it. */
  marks: Mark[];
  languages: (Mark & { kind: 'language' })[];
  headings: Landmark[];
  pages: Landmark[];
}

/** A page number or note reference is no longer than this, in characters. */
export const MAX_LABEL = 30;

/** How many of some rows, in order of `key`, lie before `offset`. */
export function countBefore<Key extends string>(rows: Record<Key, number>[], key: Key, offset: number): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((rows[middle]?.[key] ?? 0) < offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

const NONE: readonly TextStructure[] = [];

/** The structures that hold some of a stretch, outermost first. */
export function structuresIn(document: TextDocument, start: number, end: number): readonly TextStructure[] {
  const { structures, plain } = document;
  if (plain.start <= start && end <= plain.end) return NONE;
  const found: TextStructure[] = [];
  let index = countBefore(structures, 'start', start);
  for (let outer = structures[index - 1] ?? null; outer; outer = outer.parent) {
    if (outer.end > start) found.unshift(outer);
  }
  if (found.length === 0) document.plain = { start, end: structures[index]?.start ?? Infinity };
  for (let inner = structures[index]; inner && inner.start < end; inner = structures[++index]) {
    if (inner.end > inner.start) found.push(inner);
  }
  return found;
}

/** The offset of the first word at or after `offset`. */
export function skipBlanks(text: Text, offset: number): number {
  let at = offset;
  for (let next = text.charAt(at); next === ' ' || next === '\n';) next = text.charAt(++at);
  return at;
}

/** Whether the word at or after `offset` is the first of its block. */
export function startsBlock(text: Text, offset: number): boolean {
  let at = skipBlanks(text, offset) - 1;
  while (text.charAt(at) === ' ') at--;
  return at < 0 || text.charAt(at) === '\n';
}

export function countNonSpace(text: string): number {
  return text.replace(/\s+/g, '').length;
}
