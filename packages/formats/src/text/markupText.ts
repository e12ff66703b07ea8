import { checkLimit, type Skippable } from '@daisy/book';
import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Parser } from 'htmlparser2';
import { decodeInChunks, localName, tidy } from '../markup/decode';
import { isWhole } from '../markup/tree';
import type { Pace } from '../source';
import { TextCollector, type Range, type TextDocument } from './document';

type Attributes = Record<string, string | undefined>;

const MAX_PAGE_LABEL = 30;

const names = (list: string) => new Set(list.split(' '));

const UNSPOKEN = names('head script style rt rp template annotation-xml');
const INLINE = names(
  'a abbr acronym b bdi bdo big cite code del dfn em font i ins kbd mark q rb ruby s samp sent small span strike ' +
    'strong sub sup time tt u var w wbr',
);
/** Inside a sentence, but a word of their own. */
const SET_APART = names('br img image math noteref annoref linenum lic pagenum');
const NOTES = names('note noteref annotation annoref sidebar prodnote aside');
const NOTE_ROLE = /(^|[\s:-])((foot|end|rear)note|note(ref|body)|sidebar|prodnote|annotation)(\s|$)/i;
const PAGE_ROLE = /(^|[\s:-])(page-(normal|front|special)|pagenum|pagebreak)(\s|$)/i;

function skippableOf(name: string, attributes: Attributes): Skippable | null {
  if (name === 'pagenum') return 'pageNumber';
  if (NOTES.has(name)) return 'note';
  const roles = `${attributes.class ?? ''} ${attributes['epub:type'] ?? ''} ${attributes.role ?? ''}`;
  if (!/page|note|anno|sidebar/i.test(roles)) return null;
  return PAGE_ROLE.test(roles) ? 'pageNumber' : NOTE_ROLE.test(roles) ? 'note' : null;
}

interface Open {
  range: Range;
  name: string;
  attributes: Attributes;
  /** Its content is not spoken. */
  silent: boolean;
}

/** Turns the events of XHTML, HTML or DTBook into spoken text. */
class Walker {
  readonly out = new TextCollector();
  private readonly open: Open[] = [];
  private silent = 0;
  private inMath = 0;
  /** The parser may cut text, and an entity with it, at the end of a chunk. */
  private pending = '';

  onopentag(tag: string, attributes: Attributes): void {
    this.flush();
    const name = localName(tag);
    // An unclosed head must not silence the book.
    if (name === 'body' || name === 'book') this.unsilence();
    this.separate(name);
    const alternative = attributes.alttext ?? (name === 'img' || name === 'area' ? attributes.alt : undefined);
    const silent = UNSPOKEN.has(name) || Boolean(alternative) || (name === 'annotation' && this.inMath > 0);
    const range = { start: this.out.length, end: this.out.length };
    checkLimit('markupDepth', this.open.push({ name, attributes, silent, range }));

    const id = attributes.id ?? attributes['xml:id'] ?? (name === 'a' ? attributes.name : undefined);
    if (id !== undefined && !this.out.ids.has(id)) this.out.ids.set(id, range);
    if (alternative && this.silent === 0) this.out.add(decodeHTMLAttribute(alternative));
    if (silent) this.silent++;
    if (name === 'math') this.inMath++;
  }

  ontext(text: string): void {
    if (this.silent === 0) this.pending += text;
  }

  onclosetag(): void {
    this.flush();
    const element = this.open.pop();
    if (!element) return;
    const { name, attributes, range } = element;
    const { start } = range;
    range.end = this.out.length;
    if (element.silent) this.silent--;
    if (name === 'math') this.inMath--;

    const skippable = this.inMath > 0 ? null : skippableOf(name, attributes);
    if (skippable === 'pageNumber') this.notePage(start, attributes);
    else if (skippable) this.out.markSkippable(start, skippable);
    else if (name.length === 2 && /h[1-6]/.test(name)) {
      this.out.headings.push({ label: this.out.since(start), offset: start, level: Number(name[1]) });
    }
    this.separate(name);
  }

  flush(): void {
    if (this.pending === '') return;
    this.out.add(this.pending.includes('&') ? decodeHTML(this.pending) : this.pending);
    this.pending = '';
  }

  private notePage(start: number, attributes: Attributes): void {
    // A marker that was left open holds the page's words, which are no page number.
    const number = this.out.length - start <= MAX_PAGE_LABEL ? this.out.since(start) : '';
    if (number) this.out.markSkippable(start, 'pageNumber');
    const label = number || tidy(attributes.title ?? attributes['aria-label'] ?? '');
    if (label) this.out.pages.push({ label, offset: start });
  }

  private unsilence(): void {
    for (const element of this.open) element.silent = false;
    this.silent = 0;
  }

  private separate(name: string): void {
    if (this.silent > 0 || INLINE.has(name) || UNSPOKEN.has(name)) return;
    if (this.inMath > 0 || SET_APART.has(name)) this.out.add(' ');
    else this.out.endBlock();
  }
}

export async function readMarkupText(bytes: Uint8Array, pace: Pace): Promise<TextDocument & { whole: boolean }> {
  const walker = new Walker();
  let parser: Parser | undefined;
  let tail = '';
  for (const [text, fraction] of decodeInChunks(bytes)) {
    // HTML mode closes what old HTML leaves open, but would read DTBook's title element as raw text.
    const isDtbook = () => /<(\w+:)?dtbook[\s>]/.test(text);
    parser ??= new Parser(walker, {
      xmlMode: isDtbook(),
      decodeEntities: false,
      recognizeSelfClosing: true,
      recognizeCDATA: true,
    });
    parser.write(text);
    walker.out.compact();
    tail = tail.slice(-100) + text;
    await pace(fraction);
  }
  parser?.end();
  walker.flush();
  return { ...walker.out.finish(), whole: isWhole(tail, 'html|body|dtbook') };
}
