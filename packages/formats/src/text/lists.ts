import type { Mark } from '@daisy-player/book';
import type { TextCollector } from './collector';

/** Digits, small or capital letters, and small or capital Roman numerals. */
export type Numbering = '1' | 'a' | 'A' | 'i' | 'I';

const ROMAN = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

function roman(number: number): string {
  const [letters, worth] = ROMAN.find(([, each]) => each <= number) ?? [];
  return letters && worth ? letters + roman(number - worth) : '';
}

function alphabetic(number: number): string {
  return number < 1 ? '' : alphabetic(Math.floor((number - 1) / 26)) + String.fromCharCode(97 + ((number - 1) % 26));
}

/** Numbers that letters cannot write are in digits. */
export function itemLabel(number: number, numbering: Numbering): string {
  if (numbering === '1' || number < 1 || number > 3999) return String(number);
  const label = numbering === 'a' || numbering === 'A' ? alphabetic(number) : roman(number);
  return numbering === 'A' || numbering === 'I' ? label.toUpperCase() : label;
}

/** An item's first words are enough to tell whether it numbers itself. In characters. */
const OPENING = 24;

/** Whether an item's words start with the label that its list gives it. */
function repeats(words: string, label: string): boolean {
  // Word's labels come with their own stop or brackets.
  if (/[.)]$/.test(label)) return words.startsWith(`${label} `);
  // In "2 eggs" and "A cat" the first word only looks like the label.
  const [, first, after = ''] = /^[([]?(?:\d+\.)*([\p{L}\d]+)([^]*)/u.exec(words) ?? [];
  return (
    first === label && (/^[.):\]](?!\d)|^ ?\n/.test(after) || (/\d/.test(label) && /^ (\p{Lu}|[-–—] )/u.test(after)))
  );
}

/** Gives the item that has been added from `start` on its number or letter, unless it is empty or says the same. */
export function labelItem(out: TextCollector, start: number, label: string): void {
  const at = out.firstWord(start);
  if (at !== null && !repeats(out.slice(at, at + OPENING), label)) out.mark({ at, kind: 'item', label }, 'first');
}

/** `7.`, `2.1.`, `b)` or `(iv)`. */
const LIKE_A_LABEL = /^\(?(?:\d+\.)*(\d{1,3}|[a-z]|[ivx]+)[.)]\)?(\s|$)/i;
const LIKE_AN_INITIAL = /^[A-Z]+\./;

const NUMERALS = Array.from({ length: 40 }, (_, number) => roman(number));
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

interface Item {
  mark: Mark & { kind: 'item' };
  /** Its place in the list, in which empty items count. */
  index: number;
  /** Null in a list that counts down to 1, which does not know its numbers until it ends. */
  number: number | null;
  words: string;
  /** What looks like a label of its own, in small letters. */
  own: string | undefined;
}

/** Whether the own labels of two items count on. Answers leave out the even numbers, and choices the letter I. */
function countOn(earlier: Item | undefined, later: Item | undefined): boolean {
  if (!earlier?.own || !later?.own) return false;
  const [from, to] = [earlier.own, later.own];
  const steps = [LETTERS, NUMERALS].map((all) => (all.includes(from) ? all.indexOf(to) - all.indexOf(from) : 0));
  return [Number(to) - Number(from), ...steps].some((step) => step === 1 || step === 2);
}

/**
 * Numbers the items of one list. Producers often type the print's own labels into a numbered list, and then those are
 * the real ones. An item that only starts with "(a)" or "p. 45" keeps its number, so the whole list has to decide.
 */
export class ListCounter {
  private next: number | null;
  private count = 0;
  private readonly items: Item[] = [];

  constructor(
    private readonly out: TextCollector,
    private readonly numbering: Numbering,
    first: number | null,
    private readonly reversed: boolean,
  ) {
    this.next = first ?? (reversed ? null : 1);
  }

  /** The item has been added from `start` on. `value` is the number that it asks for. */
  endItem(start: number, value: number | null): void {
    const [number, index] = [value ?? this.next, this.count++];
    if (number !== null) this.next = number + (this.reversed ? -1 : 1);
    const at = this.out.firstWord(start);
    if (at === null) return;
    const words = this.out.slice(at, at + OPENING);
    const mark = { at, kind: 'item' as const, label: '' };
    this.out.mark(mark, 'first');
    this.items.push({ mark, index, number, words, own: LIKE_A_LABEL.exec(words)?.[1]?.toLowerCase() });
  }

  end(): void {
    const { items } = this;
    const labelOf = ({ number, index }: Item) => itemLabel(number ?? this.count - index, this.numbering);
    const isSure = items.map(
      (item, at) => repeats(item.words, labelOf(item)) || countOn(items[at - 1], item) || countOn(item, items[at + 1]),
    );
    const numbersItself = items.length === 1 || isSure.includes(true);
    for (const [at, item] of items.entries()) {
      const isLikely = numbersItself && item.own !== undefined && !LIKE_AN_INITIAL.test(item.words);
      if (!isSure[at] && !isLikely) item.mark.label = labelOf(item);
    }
  }
}
