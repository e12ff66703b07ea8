import { checkLimit } from '@daisy-player/book';
import { XMLParser } from 'fast-xml-parser';
import type { FileEntry, Pace, SourceFiles } from '../source';
import { Nesting, type Attributes, type FileEnd, type Grammar } from './nesting';
import { readRuns, runsOf, type DefaultEncoding } from './runs';

export interface Element {
  /** A `localName`. */
  name: string;
  /** Undecoded: read them with `attribute`. */
  attributes: Attributes;
  /** Text is undecoded: read it with `textOf`. */
  children: (Element | string)[];
}

/** Is told of a file's content in order. Every element that opens also closes, whatever tags the file lacks. */
export interface XmlHandler {
  grammar?: Grammar;
  defaultEncoding?: DefaultEncoding;
  /** May take what is of no use out of a run of well-formed tags, to spare the parser. */
  slim?(run: string): string;
  /** Whether an element goes to `element` as one tree. Nothing inside it is then told apart. */
  gathers?(name: string, attributes: Attributes): boolean;
  element?(element: Element): void;
  open?(name: string, attributes: Attributes): void;
  /** Undecoded. One text may come in parts, but never an entity. */
  text?(text: string): void;
  close?(name: string): void;
}

const NO_ATTRIBUTES = {};

/** The parser throws on these as names. */
const RESERVED = /(?:constructor|prototype|__proto__)(?=="|='|[^<>"']*(?:>|=))/g;

/** The name and the attributes of each start tag that the parser has just read. */
let startTags: [string, Attributes][] = [];

// fast-xml-parser's defaults turn values such as 007 into numbers, and lose spaces and entities.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  processEntities: false,
  jPath: false,
  maxNestedTags: Infinity,
  tagValueProcessor: () => undefined,
  attributeValueProcessor: () => undefined,
  // Its own tree is not kept, since it takes any end tag for that of the innermost element.
  updateTag(name, _path, attributes) {
    startTags.push([name, attributes ?? NO_ATTRIBUTES]);
    return false;
  },
});

function startTagsOf(run: string): [string, Attributes][] {
  const isRisky = run.includes('constructor') || run.includes('proto');
  startTags = [];
  parser.parse(isRisky ? run.replace(RESERVED, '$&_') : run);
  return startTags;
}

function addLowerCase(attributes: Attributes): void {
  for (const name in attributes) attributes[name.toLowerCase()] ??= attributes[name];
}

/** Reads one document, a run at a time. */
class XmlReader {
  readonly nesting: Nesting;
  /** The open elements of the tree that is being gathered, and how many it has. */
  private readonly gathering: Element[] = [];
  private gathered = 0;

  constructor(private readonly handler: XmlHandler) {
    this.nesting = new Nesting(this, handler.grammar);
  }

  read(wholeRun: string): void {
    const run = this.handler.slim?.(wholeRun) ?? wholeRun;
    const tags = run.includes('<') ? startTagsOf(run) : [];
    if (this.handler.grammar?.ignoresCase) for (const [, attributes] of tags) addLowerCase(attributes);
    let at = 0;
    for (let next = 0, start = run.indexOf('<'); start >= 0; start = run.indexOf('<', at)) {
      if (start > at) this.text(run.slice(at, start));
      at = run.indexOf('>', start) + 1;
      const tag = run[start + 1] === '/' ? undefined : tags[next++];
      if (tag) this.nesting.start(tag[0], tag[1], run[at - 2] === '/');
      else this.nesting.end(run.slice(start + 2, at - 1));
    }
    if (at < run.length) this.text(run.slice(at));
  }

  open(name: string, attributes: Attributes): void {
    const { gathering, handler } = this;
    if (gathering.length === 0 && !handler.gathers?.(name, attributes)) return handler.open?.(name, attributes);
    const element = { name, attributes, children: [] };
    this.gathered = gathering.length === 0 ? 1 : this.gathered + 1;
    checkLimit('bookParts', this.gathered);
    gathering[gathering.length - 1]?.children.push(element);
    gathering.push(element);
  }

  close(name: string): void {
    const element = this.gathering.pop();
    if (!element) this.handler.close?.(name);
    else if (this.gathering.length === 0) this.handler.element?.(element);
  }

  private text(text: string): void {
    const children = this.gathering[this.gathering.length - 1]?.children;
    if (!children) this.handler.text?.(text);
    else if (typeof children[children.length - 1] === 'string') children[children.length - 1] += text;
    else children.push(text);
  }
}

/**
 * Reads an XML file of any size, a run of elements at a time, and awaits `pace` after each run.
 * A file that was cut short, or is empty, is not `whole`.
 */
export async function readXml(files: SourceFiles, file: FileEntry, handler: XmlHandler, pace: Pace): Promise<FileEnd> {
  const reader = new XmlReader(handler);
  const take = (run: string, fraction: number) => {
    reader.read(run);
    return pace(fraction);
  };
  return reader.nesting.finish(await readRuns(files, file, take, handler.defaultEncoding));
}

function treeHandler(grammar?: Grammar): XmlHandler & { root: Element } {
  const root: Element = { name: '', attributes: NO_ATTRIBUTES, children: [] };
  return { root, grammar, gathers: () => true, element: (element) => root.children.push(element) };
}

/** For a file that is needed all at once. Gives a nameless element that holds the document. */
export async function readTree(files: SourceFiles, file: FileEntry, pace: Pace, grammar?: Grammar): Promise<Element> {
  const handler = treeHandler(grammar);
  await readXml(files, file, handler, pace);
  return handler.root;
}

/** Like `readTree`, for a short text. */
export function parseXml(text: string, grammar?: Grammar): Element {
  const handler = treeHandler(grammar);
  const reader = new XmlReader(handler);
  for (const run of runsOf(text)) reader.read(run);
  reader.nesting.finish(false);
  return handler.root;
}
