import { checkLimit } from '@daisy-player/book';
import { XMLParser } from 'fast-xml-parser';
import type { FileEntry, Pace, SourceFiles } from '../source';
import { Nesting, type Attributes, type FileEnd, type Grammar } from './nesting';
import { readRuns, type DefaultEncoding } from './runs';
import { walkRun, type RunReader, type StartTag } from './walkRun';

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
  /** May rewrite a run of well-formed tags before it is parsed, as to take out what is of no use. */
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

/** Those that the parser has just read. */
let startTags: StartTag[] = [];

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
    startTags.push({ name, attributes: attributes ?? NO_ATTRIBUTES });
    return false;
  },
});

function startTagsOf(run: string): StartTag[] {
  const isRisky = run.includes('constructor') || run.includes('proto');
  startTags = [];
  parser.parse(isRisky ? run.replace(RESERVED, '$&_') : run);
  return startTags;
}

const CAPITAL_IN_NAME = /[A-Z][\w:-]*\s*=/;

function withLowerCase({ name, attributes: written }: StartTag): StartTag {
  const attributes: Attributes = {};
  for (const key in written) attributes[key.toLowerCase()] ??= written[key];
  return { name, attributes };
}

/** Reads one document, a run at a time. */
class XmlReader implements RunReader {
  readonly nesting: Nesting;
  /** The open elements of the tree that is being gathered, and how many it has. */
  private readonly gathering: Element[] = [];
  private gathered = 0;
  /** The start tags that are left of the run, last first. */
  private tags: StartTag[] = [];

  constructor(private readonly handler: XmlHandler) {
    this.nesting = new Nesting(this, handler.grammar);
  }

  read(wholeRun: string): void {
    const run = this.handler.slim?.(wholeRun) ?? wholeRun;
    this.tags = run.includes('<') ? startTagsOf(run).reverse() : [];
    if (this.handler.grammar?.ignoresCase && CAPITAL_IN_NAME.test(run)) this.tags = this.tags.map(withLowerCase);
    walkRun(run, this);
  }

  startTag(): StartTag {
    const tag = this.tags.pop();
    if (!tag) throw new Error('The parser passed over a tag');
    return tag;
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

  text(text: string): void {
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

/** For a file that is needed all at once. Gives a nameless element that holds the document. */
export async function readTree(files: SourceFiles, file: FileEntry, pace: Pace): Promise<Element> {
  const children: Element[] = [];
  await readXml(files, file, { gathers: () => true, element: (element) => children.push(element) }, pace);
  return { name: '', attributes: NO_ATTRIBUTES, children };
}
