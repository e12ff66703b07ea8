import { languageTag } from '@daisy-player/book';
import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import type { BookFolder } from '../folder';
import { decodeMarkup } from '../markup/decode';
import { readHtml } from '../markup/html';
import type { FileEntry, Pace } from '../source';
import { TextCollector } from './collector';
import type { Range, TextDocument } from './document';
import { MarkupStructure, type Ending } from './markupStructure';
import { addFormula, prefersAlternative, type Formula } from './maths';
import { kindOf, names, ROOTS, type Attributes } from './roles';
import { sheetsIn, Styles } from './styles';

const UNSPOKEN = names('head script style rt rp template annotation-xml');
const INLINE = names(
  'a abbr acronym b bdi bdo big cite code del dfn em font i ins kbd mark q rb ruby s samp sent small span strike ' +
    'strong sub sup time tt u var w wbr data label nobr',
);
/** Inside a sentence, but a word of their own. */
const SET_APART = names('br img image math noteref annoref linenum lic pagenum');
/** They hold nearly all of a book's words, and their names mean nothing more. */
const PLAIN = names('p span sent w a');

/** Books hide these from the eye, or until they are asked for. Each has a switch of its own. */
const HEARD_THOUGH_HIDDEN = names('pageNumber note producerNote');

/** A larger style sheet is mostly embedded fonts and pictures, and is not read. */
const MAX_SHEET_BYTES = 500_000;

/** Style sheets are looked for in this much of a document. */
const HEAD = { offset: 0, length: 65_536 };

function saysNothing(attributes: Attributes): boolean {
  for (const name in attributes) if (name !== 'id' && name !== 'smilref') return false;
  return true;
}

interface Open {
  range: Range;
  name: string;
  /** Its content is not spoken. */
  silent: boolean;
  /** Run last to first. */
  endings: Ending[] | null;
}

/** Turns the events of XHTML, HTML or DTBook into spoken text. */
class Walker {
  readonly out = new TextCollector();
  readonly styles = new Styles();
  private readonly structure: MarkupStructure;
  private readonly elements: Open[] = [];
  private silent = 0;
  /** The open elements of a formula, which is read once it is whole, and the range that its ids lead to. */
  private formula: { nodes: Formula[]; range: Range } | null = null;
  /** Text comes in parts, and an accent may lie in the part after its letter. */
  private pending = '';

  constructor(path: string) {
    this.structure = new MarkupStructure(this.out, path, this.styles);
  }

  open(name: string, attributes: Attributes): void {
    this.flush();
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
    const element: Open = { name, silent, range: { start: out.length, end: out.length }, endings: null };
    this.elements.push(element);

    const id = attributes.id ?? attributes['xml:id'] ?? (name === 'a' ? attributes.name : undefined);
    if (id !== undefined && !out.ids.has(id)) out.ids.set(id, formula?.range ?? element.range);
    if (silent) this.silent++;
    if (this.silent > 0) return;
    if (formula) return this.atEnd(element, this.openInFormula(formula.nodes, name, attributes));

    if (isBare && !this.structure.looksForIds) return;

    const language = attributes['xml:lang'] ?? attributes.lang;
    if (language !== undefined && !ROOTS.has(name)) this.atEnd(element, this.openLanguage(language));
    if (kind || id !== undefined || name === 'a')
      this.atEnd(element, this.structure.openSpan(name, attributes, kind, id));
    if (name === 'math') this.openFormula(element, attributes);
    else if (!isBare) this.atEnd(element, this.structure.openLayout(name, attributes));
    // A cell starts after the space that sets it off.
    if (this.structure.isCell(name)) element.range.start = out.length;
  }

  text(text: string): void {
    if (this.silent === 0) this.pending += text;
  }

  close(): void {
    this.flush();
    const element = this.elements.pop();
    if (!element) return;
    if (element.silent) this.silent--;
    if (element.endings) for (const ending of element.endings.reverse()) ending();
    element.range.end = this.out.length;
    if (!element.silent) this.separate(element.name);
  }

  flush(): void {
    if (this.pending === '') return;
    const text = this.pending.includes('&') ? decodeHTML(this.pending) : this.pending;
    if (this.formula) this.formula.nodes.at(-1)?.children.push(text);
    else this.out.add(text);
    this.pending = '';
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
    const alternative = decodeHTMLAttribute(attributes.alttext ?? '');
    const root: Formula = { name: 'math', attributes, children: [] };
    this.formula = { nodes: [root], range: element.range };
    this.atEnd(element, () => {
      this.formula = null;
      if (prefersAlternative(alternative, root)) this.out.add(alternative);
      else addFormula(this.out, root);
    });
  }

  private openInFormula(nodes: Formula[], name: string, written: Attributes): Ending {
    const decoded = () => Object.entries(written).map(([key, value = '']) => [key, decodeHTMLAttribute(value)]);
    const node = { name, attributes: name === 'mfenced' ? Object.fromEntries(decoded()) : written, children: [] };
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

async function sheetsOf(folder: BookFolder, path: string): Promise<string[]> {
  const head = decodeMarkup(await folder.files.read(path, HEAD));
  const { written, links } = sheetsIn(head);
  const files = links.flatMap((link) => folder.follow(path, link).file ?? []);
  const linked = files.filter(({ size }) => size <= MAX_SHEET_BYTES).map((file) => folder.readMarkup(file));
  return [...(await Promise.all(linked)).map((bytes) => decodeMarkup(bytes)), ...written];
}

/** A document that was cut short, or is empty, is not `whole`. Nor is old HTML that never closes its body. */
export async function readMarkupText(
  folder: BookFolder,
  file: FileEntry,
  pace: Pace,
): Promise<TextDocument & { whole: boolean }> {
  const walker = new Walker(file.path);
  for (const sheet of await sheetsOf(folder, file.path)) walker.styles.addSheet(sheet);
  const { whole } = await readHtml(folder.files, file, walker, (fraction) => {
    walker.out.compact();
    return pace(fraction);
  });
  walker.flush();
  return { ...walker.out.finish(), whole };
}
