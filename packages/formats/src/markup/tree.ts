import { checkLimit, inScript, LIMITS } from '@daisy-player/book';
import { report } from '@daisy-player/support';
import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { Parser } from 'htmlparser2';
import { localName, tidy } from './decode';

export interface Element {
  /** A `localName`. */
  name: string;
  /** Undecoded: read them with `attribute`. */
  attributes: Record<string, string | undefined>;
  /** Text is undecoded: read it with `textOf`. */
  children: (Element | string)[];
}

type RawNode = Record<string, RawNode[]> & { '#text'?: string; ':@'?: Element['attributes'] };

const NO_ATTRIBUTES = {};

// fast-xml-parser's defaults turn labels such as 007 into numbers, and lose spaces and entities.
const OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  processEntities: false,
  ignorePiTags: true,
  jPath: false,
  maxNestedTags: LIMITS.markupDepth,
};

function adopt(nodes: RawNode[]): Element['children'] {
  return nodes.map((node) => {
    for (const key in node) {
      if (key === '#text') break;
      if (key === ':@') continue;
      return { name: localName(key), attributes: node[':@'] ?? NO_ATTRIBUTES, children: adopt(node[key] ?? []) };
    }
    return node['#text'] ?? '';
  });
}

/** For old HTML, and for XML that was cut short or mangled. */
function parseForgivingly(text: string, xmlMode: boolean): Element {
  const root: Element = { name: '', attributes: NO_ATTRIBUTES, children: [] };
  const open = [root];
  const handlers = {
    onopentag(name: string, attributes: Element['attributes']) {
      const element = { name: localName(name), attributes, children: [] };
      open.at(-1)?.children.push(element);
      checkLimit('markupDepth', open.push(element) - 1);
    },
    ontext: (data: string) => open.at(-1)?.children.push(data),
    onclosetag: () => open.pop(),
  };
  new Parser(handlers, { xmlMode, decodeEntities: false, recognizeSelfClosing: true }).end(text);
  return root;
}

/** Gives a nameless element that holds the document. */
export function parseXml(text: string): Element {
  try {
    const nodes = new XMLParser(OPTIONS).parse(text) as RawNode[];
    return { name: '', attributes: NO_ATTRIBUTES, children: adopt(nodes) };
  } catch (error) {
    report('Strict parsing', error);
    return parseForgivingly(text, true);
  }
}

export function parseHtml(text: string): Element {
  return XMLValidator.validate(text) === true ? parseXml(text) : parseForgivingly(text, false);
}

/** Whether a document reaches the end of its root element. The parsers accept one that does not, in silence. */
export function isWhole(text: string, root: string): boolean {
  return new RegExp(`</([\\w.-]+:)?(${root})\\s*>`, 'i').test(text.slice(Math.max(0, text.length - 4096)));
}

export function attribute({ attributes }: Element, name: string): string {
  const value = attributes[name] ?? '';
  return value.includes('&') ? decodeHTMLAttribute(value) : value;
}

export function childrenNamed(element: Element | undefined, name: string): Element[] {
  return (element?.children ?? []).filter(
    (child): child is Element => typeof child !== 'string' && child.name === name,
  );
}

/** In document order. */
export function descendants(element: Element | undefined, name?: string, found: Element[] = []): Element[] {
  for (const child of element?.children ?? []) {
    if (typeof child === 'string') continue;
    if (name === undefined || child.name === name) found.push(child);
    descendants(child, name, found);
  }
  return found;
}

function joinText({ name, children }: Element): string {
  if (name === 'rt' || name === 'rp') return '';
  if (name === 'br') return ' ';
  const text = children.map((child) => (typeof child === 'string' ? child : joinText(child))).join('');
  // In a label, 10³ must not turn into 103.
  return ((name === 'sup' || name === 'sub') && inScript(text, name === 'sup' ? 'superscript' : 'subscript')) || text;
}

/** With its white space as written. */
export function exactTextOf(element: Element): string {
  return decodeHTML(joinText(element));
}

export function textOf(element: Element | undefined): string {
  return element ? tidy(exactTextOf(element)) : '';
}
