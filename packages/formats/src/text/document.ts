import type { Skippable } from '@daisy/book';
import { tidy } from '../markup/decode';

/** UTF-16 offsets into a document's text. `end` is excluded. */
export interface Range {
  start: number;
  end: number;
}

export interface Landmark {
  label: string;
  offset: number;
  /** Of a heading. */
  level?: number;
}

/** What a document says aloud. A line break ends a block, and so a sentence. */
export interface TextDocument {
  text: string;
  ids: Map<string, Range>;
  /** In order, and never overlapping. */
  skippables: (Range & { kind: Skippable })[];
  headings: Landmark[];
  pages: Landmark[];
}

/** White space but a lone space, control characters, invisible ones, and accents that are not composed. */
const UNTIDY = /[^\S ]| {2}|[\0-\x1f\u00ad\u200b\u0300-\u036f\u1160-\u11ff\u3099\u309a]/;

/** Gathers a document's text, with white space collapsed. */
export class TextCollector {
  length = 0;
  readonly ids: TextDocument['ids'] = new Map();
  readonly skippables: TextDocument['skippables'] = [];
  readonly headings: Landmark[] = [];
  readonly pages: Landmark[] = [];
  private readonly parts: string[] = [];
  private compacted = 0;
  private last: 'word' | 'space' | 'break' = 'break';

  add(words: string): void {
    // Soft hyphens and zero-width spaces make voices split words.
    let text = UNTIDY.test(words)
      ? words
          .normalize('NFC')
          .replace(/[\u00ad\u200b\ufeff]/g, '')
          .replace(/[\s\0-\x1f]+/g, ' ')
      : words;
    if (this.last !== 'word' && text.startsWith(' ')) text = text.slice(1);
    if (text !== '') this.push(text, text.endsWith(' ') ? 'space' : 'word');
  }

  endBlock(): void {
    if (this.last !== 'break') this.push('\n', 'break');
  }

  /** What has been added from `offset` on, trimmed and on one line. */
  since(offset: number): string {
    let text = '';
    for (let index = this.parts.length - 1; index >= 0 && text.length < this.length - offset; index--) {
      text = this.parts[index] + text;
    }
    return tidy(text.slice(text.length - (this.length - offset)));
  }

  /** Marks what has been added from `start` on. It takes in any mark inside it. */
  markSkippable(start: number, kind: Skippable): void {
    while ((this.skippables.at(-1)?.start ?? -1) >= start) this.skippables.pop();
    if (this.length > start) this.skippables.push({ start, end: this.length, kind });
  }

  /** Joins what has been added since the last call, which lets go of the source that it was cut from. */
  compact(): void {
    this.parts.push(this.parts.splice(this.compacted).join(''));
    this.compacted = this.parts.length;
  }

  finish(): TextDocument {
    const { ids, skippables, headings, pages } = this;
    return { text: this.parts.join(''), ids, skippables, headings, pages };
  }

  private push(text: string, last: TextCollector['last']): void {
    this.parts.push(text);
    this.length += text.length;
    this.last = last;
  }
}

/** The index of the first skippable range that ends after `offset`. */
export function skippableIndexAt({ skippables }: TextDocument, offset: number): number {
  let low = 0;
  let high = skippables.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((skippables[middle]?.end ?? 0) <= offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function countNonSpace(text: string): number {
  return text.replace(/\s+/g, '').length;
}
