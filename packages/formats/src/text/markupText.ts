import type { BookFolder } from '../folder';
import { checkCensus, type Census } from '../markup/census';
import { decodeMarkup } from '../markup/decode';
import { readHtml } from '../markup/html';
import { HEADINGS } from '../markup/htmlGrammar';
import type { Attributes, FileEnd } from '../markup/nesting';
import { decoded } from '../markup/tree';
import type { FileEntry, Pace } from '../source';
import type { Anchors } from './anchors';
import { TextCollector } from './collector';
import type { TextDocument } from './document';
import { MarkupWalker } from './markupWalker';
import { KIND_OF_ELEMENT } from './roles';
import { sheetsIn } from './styles';

/** A larger style sheet is mostly embedded fonts and pictures, and is not read. */
const MAX_SHEET_BYTES = 500_000;

/** Style sheets are looked for in this much of a document. */
const HEAD = { offset: 0, length: 65_536 };

/** An empty document takes as much memory as this many notes or cells. */
const OWN_PARTS = 10;

const PARTS = [...KIND_OF_ELEMENT.keys(), HEADINGS, 'table td th'].join(' ');
const CENSUS: Census = { limit: 'bookParts', names: [PARTS], leastBytes: 25 };

export interface MarkupDocument extends TextDocument, FileEnd {
  /** How much it holds beside its text, as the limit on a book's parts counts it. */
  parts: number;
  /** The offsets from which its elements link to a SMIL file that the book lacks. */
  absentSmil: number[];
}

interface Options {
  /** Unless they are given, all of its ids are kept. */
  ids?: Anchors;
  findsAbsentSmil?: boolean;
  /** For a file that names none. */
  encoding?: string;
}

async function addSheets(folder: BookFolder, { path, size }: FileEntry, walker: MarkupWalker, pace: Pace) {
  const { written, links } = sheetsIn(
    decodeMarkup(await folder.files.read(path, size > HEAD.length ? HEAD : undefined)),
  );
  for (const link of links) {
    const { file } = folder.follow(path, link);
    if (file && file.size <= MAX_SHEET_BYTES) walker.styles.addSheet(decodeMarkup(await folder.files.read(file.path)));
    await pace(0);
  }
  for (const sheet of written) walker.styles.addSheet(sheet);
}

/** Reads an HTML, XHTML or DTBook file into what it says aloud. */
export async function readMarkupText(
  folder: BookFolder,
  file: FileEntry,
  pace: Pace,
  { ids, findsAbsentSmil, encoding }: Options = {},
): Promise<MarkupDocument> {
  await checkCensus(folder.files, [file], CENSUS, pace, OWN_PARTS);
  const out = new TextCollector(ids);
  const walker = new MarkupWalker(out, file.path);
  await addSheets(folder, file, walker, pace);

  const absentSmil: number[] = [];
  /** How many of the wanted elements had been met at the last such link. */
  let foundBefore = -1;
  function openAndWatch(name: string, attributes: Attributes): void {
    walker.open(name, attributes);
    const href = decoded(attributes.smilref ?? attributes.href);
    if (foundBefore === out.ids.found.length || !/\.smil?(#|$)/i.test(href) || folder.follow(file.path, href).file)
      return;
    absentSmil.push(out.length);
    foundBefore = out.ids.found.length;
  }
  const watcher = { open: openAndWatch, text: walker.text.bind(walker), close: walker.close.bind(walker) };

  const afterRun: Pace = (fraction) => {
    out.compact();
    folder.held.checkRoomFor('bookCharacters', out.length);
    folder.held.checkRoomFor('bookParts', out.partCount + OWN_PARTS);
    return pace(fraction);
  };
  const end = await readHtml(folder.files, file, findsAbsentSmil ? watcher : walker, afterRun, () => encoding);
  walker.flush();
  const loss = walker.hasLostText && { whole: false, cutShort: true };
  return { ...out.finish(), ...end, ...loss, parts: out.partCount + OWN_PARTS, absentSmil };
}
