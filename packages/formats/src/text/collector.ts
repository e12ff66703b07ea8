import { shownText, type Mark, type Script, type Span, type SpanKind } from '@daisy-player/book';
import { detached } from '../holdings';
import { Anchors } from './anchors';
import { countBefore, skipBlanks, type Landmark, type TextDocument, type TextStructure } from './document';
import { PiecedText } from './piecedText';

/** White space but spaces, control characters, invisible ones, and accents that are not composed. */
const UNTIDY =
  /[\0-\x1f\xa0\xad\u0300-\u036f\u1160-\u11ff\u1680\u2000-\u200b\u2028\u2029\u202f\u205f\u3000\u3099\u309a\ufeff]/;

/**
 * Gathers a document's text, with white space collapsed, and its structure. It knows no file format.
 * Tables, lists and formulas are added through `tables.ts`, `lists.ts` and `maths.ts`.
 */
export class TextCollector {
  length = 0;
  /** Where the last word ends. */
  wordsEnd = 0;
  /** The innermost structure that is open. */
  structure: TextStructure | null = null;
  readonly headings: Landmark[] = [];
  readonly pages: Landmark[] = [];
  private structures: TextStructure[] = [];
  private readonly marks: Mark[] = [];
  private readonly languages: TextDocument['languages'] = [];
  private readonly parts: string[] = [];
  private compacted = 0;
  private lastNumberEnd = 0;
  private last: 'word' | 'space' | 'break' = 'break';

  constructor(readonly ids = new Anchors('all')) {}

  /** How many things it holds beside its text. */
  get partCount(): number {
    const { structures, marks, languages, headings, pages } = this;
    return structures.length + marks.length + languages.length + headings.length + pages.length;
  }

  add(words: string): void {
    // Soft hyphens and zero-width spaces make voices split words.
    let text =
      words !== ' ' && (UNTIDY.test(words) || words.includes('  '))
        ? words
            .normalize('NFC')
            .replace(/[\u00ad\u200b\ufeff]/g, '')
            .replace(/[\s\0-\x1f]+/g, ' ')
        : words;
    if (this.last !== 'word' && text.startsWith(' ')) text = text.slice(1);
    if (text === '') return;
    this.push(text, text.endsWith(' ') ? 'space' : 'word');
    if (text !== ' ') this.wordsEnd = this.last === 'word' ? this.length : this.length - 1;
  }

  endBlock(): void {
    if (this.last !== 'break') this.push('\n', 'break');
  }

  /** Puts the next words on the line of the last ones, whatever blocks have ended or start between them. */
  joinBlocks(): void {
    const part = this.parts.at(-1);
    if (part?.endsWith('\n')) this.parts[this.parts.length - 1] = `${part.slice(0, -1)} `;
    else this.add(' ');
    this.last = 'break';
  }

  /** Ends the line, also one that `joinBlocks` has kept open. */
  endLine(): void {
    if (this.parts.at(-1)?.endsWith('\n') === false) this.push('\n', 'break');
  }

  /** Whether the line so far ends with a number. */
  get endsWithDigit(): boolean {
    return /^\d ?$/.test(this.slice(this.wordsEnd - 1, this.length));
  }

  /** Puts a pause after a number that has just been added. With only a space, voices read 12 300 as one. */
  endNumber(): void {
    if (this.lastNumberEnd === this.wordsEnd || !this.endsWithDigit) return;
    this.lastNumberEnd = this.wordsEnd;
    this.mark({ at: this.wordsEnd - 1, kind: 'endOfPart', cue: null, shown: '' });
    this.add(' ');
  }

  /** Null is the book's. */
  get language(): string | null {
    return this.languages.at(-1)?.tag ?? null;
  }

  set language(tag: string | null) {
    if (tag !== this.language) this.languages.push({ at: this.length, kind: 'language', tag });
  }

  /** What is added until `close` is of one kind. Structures are closed innermost first. */
  open(kind: SpanKind, { required = false, noteName = null as string | null } = {}): TextStructure {
    this.structure = { kind, required, noteName, start: this.length, end: this.length, parent: this.structure };
    this.structures.push(this.structure);
    return this.structure;
  }

  /** One that has turned out to be none is closed with `keep` false. */
  close(structure: TextStructure, keep = true): void {
    structure.end = keep ? Math.max(structure.start, this.wordsEnd) : structure.start;
    if (!keep) structure.withdrawn = true;
    this.structure = structure.parent;
  }

  /** Of marks at one character, those given first are read first. */
  mark(mark: Mark, order: 'first' | 'last' = 'last'): void {
    this.marks.splice(countBefore(this.marks, 'at', order === 'first' ? mark.at : mark.at + 1), 0, mark);
  }

  /** What has been added from `start` on is raised or lowered. */
  markScript(start: number, kind: Script): void {
    const at = this.firstWord(start);
    if (at !== null) this.mark({ at, kind, length: this.wordsEnd - at }, 'first');
  }

  /** The offset of the first word from `start` on that is no page number. Null if there is none yet. */
  firstWord(start: number): number | null {
    if (this.wordsEnd <= start) return null;
    const at = start + skipBlanks(this.slice(start, start + 8), 0);
    const page = this.structuresFrom(start, at + 1).find(({ kind, end }) => kind === 'pageNumber' && end > at);
    return page ? this.firstWord(page.end) : at;
  }

  slice(start: number, end: number): string {
    let text = '';
    for (let index = this.parts.length - 1, partEnd = this.length; index >= 0 && partEnd > start; index--) {
      const part = this.parts[index] ?? '';
      partEnd -= part.length;
      if (partEnd < end) text = part.slice(Math.max(0, start - partEnd), end - partEnd) + text;
    }
    return text;
  }

  /** What has been added from `start` on, as a label: on one line, with no page number or note reference. */
  labelSince(start: number, maxLength = 1000): string {
    const end = Math.min(this.length, start + maxLength);
    const marks = this.marks
      .slice(countBefore(this.marks, 'at', start), countBefore(this.marks, 'at', end))
      .map((mark) => ({ ...mark, at: mark.at - start }));
    const left = this.structuresFrom(start, end)
      .filter(({ kind }) => kind === 'pageNumber' || kind === 'noteReference')
      .map((each): Span => ({ ...each, order: 0, startMs: 0, endMs: 0, startChar: each.start, endChar: each.end }));
    return shownText([{ bookChar: start, sentenceText: this.slice(start, end), marks }], left, () => true);
  }

  /** Joins what has been added since the last call, which lets go of the source that it was cut from. */
  compact(): void {
    if (this.parts.length > this.compacted) this.parts.push(detached(this.parts.splice(this.compacted).join('')));
    this.compacted = this.parts.length;
  }

  /** Lets go of the text before an offset and of what lies in it, and of all headings and pages. Offsets stay as they are. */
  forget(before: number): void {
    this.parts.splice(0, Infinity, this.slice(before, this.length));
    this.compacted = 1;
    this.structures = this.structures.filter(({ end }) => end >= before);
    this.marks.splice(0, countBefore(this.marks, 'at', before));
    this.languages.splice(0, countBefore(this.languages, 'at', before) - 1);
    this.headings.length = this.pages.length = 0;
  }

  /** The document so far, in which open structures reach to the last word. */
  finish(): TextDocument {
    this.compact();
    for (let open = this.structure; open; open = open.parent) open.end = Math.max(open.start, this.wordsEnd);
    const { ids, structures, marks, languages, headings, pages } = this;
    return {
      text: new PiecedText(this.parts, this.length),
      ids,
      structures,
      plain: { start: 0, end: 0 },
      marks,
      languages,
      headings,
      pages,
    };
  }

  private structuresFrom(start: number, end: number): TextStructure[] {
    return this.structures.slice(
      countBefore(this.structures, 'start', start),
      countBefore(this.structures, 'start', end),
    );
  }

  private push(text: string, last: TextCollector['last']): void {
    this.parts.push(text);
    this.length += text.length;
    this.last = last;
  }
}
