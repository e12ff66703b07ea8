import { languageTag } from '@daisy-player/book';
import { decodeHTML } from 'entities/decode';
import { setOf, type Attributes } from '../markup/nesting';
import { decoded } from '../markup/tree';
import type { TextCollector } from './collector';
import { MarkupStructure, type Ending } from './markupStructure';
import type { Formula } from './formula';
import { addFormula, prefersAlternative } from './maths';
import { kindOf, ROOTS } from './roles';
import { Styles } from './styles';

const UNSPOKEN = setOf('head script style rt rp template annotation-xml');
const INLINE = setOf(
  'a abbr acronym b bdi bdo big cite code del dfn em font i ins kbd mark q rb ruby s samp sent small span strike ' +
    'strong sub sup time tt u var w wbr data label nobr',
);
/** Inside a sentence, but a word of their own. */
const SET_APART = setOf('br img image math noteref annoref linenum lic pagenum');
/** They hold nearly all of a book's words, and their names mean nothing more. */
const PLAIN = setOf('p span sent w a');

/** Books hide these from the eye, or until they are asked for. Each has a switch of its own. */
const HEARD_THOUGH_HIDDEN = setOf('pageNumber note producerNote');

/** Text with no tag in it is collected in steps of about this many characters. */
const TEXT_STEP = 16_384;

/** A formula is read in one go. The elements past this many lose their layout, and keep their words. */
const MAX_FORMULA = 5000;

/** Where the first step of a long text ends: never inside an entity or a character, or before an accent. */
function endOfStep(text: string): number {
  const near = text.slice(TEXT_STEP, TEXT_STEP + 1000).search(/[ \n&\u3001-\u3096\u4e00-\u9fff\ud800-\udbff]/);
  return TEXT_STEP + (near < 0 ? 1000 : near);
}

function saysNothing(attributes: Attributes): boolean {
  for (const name in attributes) if (name !== 'id' && name !== 'smilref') return false;
  return true;
}

interface Open {
  /** -1 if nothing leads to it. */
  anchor: number;
  name: string;
  /** Its content is not spoken. */
  silent: boolean;
  /** Run last to first. */
  endings: Ending[] | null;
}

/** Turns the events of XHTML, HTML or DTBook into spoken text. */
export class MarkupWalker {
  readonly styles = new Styles();
  /** A hidden element was left open, and took in the paragraphs after it. */
  hasLostText = false;
  private readonly structure: MarkupStructure;
  private readonly elements: Open[] = [];
  private silent = 0;
  private hidesParagraph = false;
  /** The open elements of a formula, which is read once it is whole, how many it has had, and its own element. */
  private formula: { nodes: Formula[]; size: number; element: Open } | null = null;
  /** Text comes in parts, and an accent may lie in the part after its letter. */
  private pending = '';

  constructor(
    private readonly out: TextCollector,
    path: string,
  ) {
    this.structure = new MarkupStructure(this.out, path, this.styles);
  }

  open(name: string, attributes: Attributes): void {
    if (this.pending !== '') this.flush();
    const { out, formula } = this;
    // An unclosed head must not silence the book.
    if (name === 'body' || name === 'book') this.unsilence();
    const isBare = PLAIN.has(name) && saysNothing(attributes);
    const kind = isBare ? null : kindOf(name, attributes);
    const hidden =
      (!isBare || this.styles.hidesByRule) &&
      this.styles.hides(name, attributes) &&
      !HEARD_THOUGH_HIDDEN.has(kind ?? '') &&
      !ROOTS.has(name);
    const silent = hidden || UNSPOKEN.has(name);
    if (!silent) this.separate(name);
    const element: Open = { name, silent, anchor: -1, endings: null };
    this.elements.push(element);

    const id = attributes.id ?? attributes['xml:id'] ?? (name === 'a' ? attributes.name : undefined);
    if (id !== undefined) this.anchor(formula?.element ?? element, id);
    this.hidesParagraph = this.silent > 0 && (this.hidesParagraph || name === 'p');
    if (silent) this.silent++;
    if (this.silent > 0) return;
    if (formula) {
      if (++formula.size <= MAX_FORMULA) this.atEnd(element, this.openInFormula(formula.nodes, name, attributes));
      return;
    }

    if (isBare && !this.structure.looksForIds) return;

    const language = attributes['xml:lang'] ?? attributes.lang;
    if (language !== undefined && !ROOTS.has(name)) this.atEnd(element, this.openLanguage(language));
    if (kind || id !== undefined || name === 'a')
      this.atEnd(element, this.structure.openSpan(name, attributes, kind, id));
    if (name === 'math') this.openFormula(element, attributes);
    else if (!isBare) this.atEnd(element, this.structure.openLayout(name, attributes));
    // A cell starts after the space that sets it off.
    if (element.anchor >= 0 && this.structure.isCell(name)) out.ids.starts.set(element.anchor, out.length);
  }

  text(text: string): void {
    if (this.silent > 0) return;
    this.pending += text;
    while (this.pending.length > 2 * TEXT_STEP) {
      const all = this.pending;
      this.pending = all.slice(0, endOfStep(all));
      const rest = all.slice(this.pending.length);
      this.flush();
      this.pending = rest;
    }
  }

  close(name: string, leftOpen?: boolean): void {
    this.flush();
    const element = this.elements.pop();
    if (!element) return;
    if (element.silent) this.silent--;
    if (element.silent && leftOpen && this.hidesParagraph && (INLINE.has(name) || name === 'div'))
      this.hasLostText = true;
    if (element.endings) for (const ending of element.endings.reverse()) ending();
    if (element.anchor >= 0) this.out.ids.ends.set(element.anchor, this.out.length);
    if (!element.silent) this.separate(element.name);
  }

  flush(): void {
    if (this.pending === '') return;
    const text = this.pending.includes('&') ? decodeHTML(this.pending) : this.pending;
    if (this.formula) this.formula.nodes.at(-1)?.children.push(text);
    else this.out.add(text);
    this.pending = '';
  }

  private anchor(element: Open, id: string): void {
    const anchor = this.out.ids.open(decoded(id), this.out.length);
    if (element.anchor < 0) element.anchor = anchor;
    else if (anchor >= 0) this.out.ids.standIns.set(anchor, element.anchor);
  }

  private atEnd(element: Open, ending: Ending | null): void {
    if (ending) (element.endings ??= []).push(ending);
  }

  /** A tag that names no language changes nothing. */
  private openLanguage(written: string): Ending {
    const outer = this.out.language;
    this.out.language = languageTag(written) ?? outer;
    return () => (this.out.language = outer);
  }

  private openFormula(element: Open, attributes: Attributes): void {
    const alternative = decoded(attributes.alttext);
    const root: Formula = { name: 'math', attributes, children: [] };
    this.formula = { nodes: [root], size: 0, element };
    this.atEnd(element, () => {
      this.formula = null;
      if (prefersAlternative(alternative, root)) this.out.add(alternative);
      else addFormula(this.out, root);
    });
  }

  private openInFormula(nodes: Formula[], name: string, written: Attributes): Ending {
    const entries = () => Object.entries(written).map(([key, value]) => [key, decoded(value)]);
    const node = { name, attributes: name === 'mfenced' ? Object.fromEntries(entries()) : written, children: [] };
    nodes.at(-1)?.children.push(node);
    nodes.push(node);
    return () => nodes.pop();
  }

  private unsilence(): void {
    for (const element of this.elements) element.silent = false;
    this.silent = 0;
  }

  private separate(name: string): void {
    if (INLINE.has(name) || this.silent > 0 || this.formula || this.structure.isCell(name)) return;
    if (SET_APART.has(name)) this.out.add(' ');
    else this.out.endBlock();
  }
}
