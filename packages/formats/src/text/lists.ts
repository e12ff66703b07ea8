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

/** `7.`, `b)` or `(iv)`. A capital with a full stop may be an initial. */
const OWN_LABEL = /^(\(?(\d{1,3}(\.\d+)*|[a-z]|[ivx]+)[.)]\)?|\(?([A-Z]|[IVX]+)\))(\s|$)/;

/** Whether an item's words start with a number of their own, which is then the one that the page shows. */
function numbersItself(words: string, label: string): boolean {
  if (OWN_LABEL.test(words)) return true;
  // In "2 eggs" and "A cat" the first word only looks like the label.
  const [, first, after = ''] = /^[([]?(?:\d+\.)*([\p{L}\d]+)([^]*)/u.exec(words) ?? [];
  return (
    first === label && (/^[.):\]](?!\d)|^ ?\n/.test(after) || (/\d/.test(label) && /^ (\p{Lu}|[-–—] )/u.test(after)))
  );
}

/** Gives the item that has been added from `start` on its number or letter, unless it is empty or has its own. */
export function labelItem(out: TextCollector, start: number, label: string): { label: string } | null {
  const at = out.firstWord(start);
  if (at === null || numbersItself(out.slice(at, at + 24), label)) return null;
  const mark = { at, kind: 'item' as const, label };
  out.mark(mark, 'first');
  return mark;
}

/** Numbers the items of one list. */
export class ListCounter {
  private next: number | null;
  private count = 0;
  /** A list that counts down to 1 does not know its numbers until it ends. */
  private readonly waiting: [mark: { label: string }, index: number][] = [];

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
    const number = value ?? this.next;
    const mark = labelItem(this.out, start, number === null ? '' : itemLabel(number, this.numbering));
    if (number !== null) this.next = number + (this.reversed ? -1 : 1);
    else if (mark) this.waiting.push([mark, this.count]);
    this.count++;
  }

  end(): void {
    for (const [mark, index] of this.waiting) mark.label = itemLabel(this.count - index, this.numbering);
  }
}
