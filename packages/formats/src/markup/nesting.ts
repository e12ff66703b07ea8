import { checkLimit } from '@daisy-player/book';
import { localName } from './decode';
import type { Flaws } from './runs';

/** Undecoded. */
export type Attributes = Record<string, string | undefined>;

/** Every element that opens also closes, innermost first. Names are `localName`s. */
export interface ElementEvents {
  open(name: string, attributes: Attributes): void;
  /** `leftOpen`: it ends only because an element around it does. */
  close(name: string, leftOpen?: boolean): void;
}

/** How a kind of document is read where its end tags are missing. */
export interface Grammar {
  /** These never hold anything. */
  empty?: Set<string>;
  /** By an element's name, those that it ends by starting straight inside them. */
  ends?: Map<string, Set<string>>;
  /** These do not stand in the way of that. */
  transparent?: Set<string>;
  /** Or only these do. */
  opaque?: Set<string>;
  /** These are often left open, so that a pile of them is not nesting. */
  leftOpen?: Set<string>;
  /** What looks like a tag inside one of these is none. */
  code?: Set<string>;
  /** A stray end tag of one of these stands for an empty element. */
  endAlone?: Set<string>;
  /** The names of attributes are put in lower case. */
  ignoresCase?: boolean;
}

export const setOf = (names: string) => new Set(names.split(' '));

/** Entries for `Grammar.ends`. */
export function ending(starts: string, ended: string): [string, Set<string>][] {
  return starts.split(' ').map((name) => [name, setOf(ended)]);
}

/** How a file ends. Old HTML that never closes its body is neither whole nor cut short. */
export interface FileEnd {
  /** Its root element or its body has had its own end tag. */
  whole: boolean;
  /** It is not whole, and is empty or spoilt, or is XML by its own word, or ends inside a tag, a script or a link. */
  cutShort: boolean;
}

/** From this depth on, an element that is often left open ends at the next one's start. */
const PILE = 100;

/** A second one shows that a download started again, and was added to what had arrived. */
const ONLY_ROOTS = setOf('smil ncx package dtbook');

/** Pairs start and end tags by name, so that one that is missing or stray disturbs nothing outside its parent. */
export class Nesting {
  private whole = false;
  private mustClose = true;
  private root = '';
  private startsAgain = false;
  private readonly open: string[] = [];
  /** The name of the open element of code, if any. */
  private inCode = '';

  constructor(
    private readonly events: ElementEvents,
    private readonly grammar: Grammar = {},
  ) {}

  start(tag: string, attributes: Attributes, isEmpty: boolean): void {
    const { open, grammar, events } = this;
    const name = localName(tag);
    const ended = grammar.ends?.get(name);
    if (ended && (!this.inCode || ended.has(this.inCode))) this.endAny(ended);
    if (this.inCode) return;
    if (open.length >= PILE && grammar.leftOpen?.has(open.at(-1) ?? '')) this.closeFrom(open.length - 1);
    events.open(name, attributes);
    if (isEmpty || grammar.empty?.has(name)) return events.close(name);
    if (open.push(name) > PILE) checkLimit('markupDepth', open.length);
    if (grammar.code?.has(name)) this.inCode = name;
    this.whole = false;
    if (name === this.root) this.startsAgain ||= ONLY_ROOTS.has(name);
    if (this.root) return;
    this.root = name;
    this.mustClose = attributes.xmlns !== undefined || name === 'dtbook';
  }

  end(tag: string): void {
    const name = tag === this.open[this.open.length - 1] ? tag : localName(tag);
    if (this.inCode && name !== this.inCode) return;
    const depth = this.open.lastIndexOf(name);
    if (depth === 0 || name === 'body') this.whole = true;
    if (depth >= 0) this.closeFrom(depth);
    else if (this.grammar.endAlone?.has(name)) this.start(name, {}, true);
  }

  finish({ endsInTag, isOverwritten }: Flaws): FileEnd {
    const isSpoilt = isOverwritten || this.startsAgain;
    const whole = this.whole && !isSpoilt;
    const endsInside = endsInTag || this.inCode !== '' || this.open.at(-1) === 'a';
    const cutShort = !whole && (this.mustClose || endsInside || isSpoilt);
    this.closeFrom(0);
    return { whole, cutShort };
  }

  private endAny(ended: Set<string>): void {
    for (let depth = this.open.length - 1, name; (name = this.open[depth]); depth--) {
      if (ended.has(name)) this.closeFrom(depth);
      else if (this.grammar.opaque?.has(name) ?? !this.grammar.transparent?.has(name)) return;
    }
  }

  private closeFrom(depth: number): void {
    this.inCode = '';
    while (this.open.length > depth) this.events.close(this.open.pop() ?? '', this.open.length > depth);
  }
}
