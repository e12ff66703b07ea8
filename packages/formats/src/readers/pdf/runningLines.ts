import { inEveryLanguage } from '@daisy-player/book';
import { itemLabel } from '../../text/lists';
import { measuresOf, type PdfPage, type PlacedLine } from './pageLines';

/** Heads change with the chapter, so a page is compared with this many on each side. */
export const NEAR_PAGES = 8;

/** A head or foot has no more rows than this. */
const MAX_ROWS = 3;

const ROMAN = new Map(Array.from({ length: 99 }, (_, index) => [itemLabel(index + 1, 'i'), index + 1]));
const NUMBER = /\d+|\b[ivxlc]+\b/g;
const SENTENCE_END = /[.!?]$/;
const PAGE_WORDS = new Set([...inEveryLanguage('page').map((word) => word.toLowerCase()), 'p', 'pg', 's', 'pag']);

/** The lines at one height near the top or foot of a page. */
interface Row {
  lines: PlacedLine[];
  y: number;
  size: number;
  /** Two rows repeat each other if they share one. */
  keys: string[];
  /** A gap lies between it and the page's body. */
  isApart: boolean;
  /** The page's own number, and no more. */
  isPageNumber: boolean;
}

export interface FramedPage extends PdfPage {
  /** The top's rows and the foot's, each from the edge inwards. */
  edges: Row[][];
  rowCount: number;
}

/** The text, and for each number in it the text with that number counted from the page's. */
function keysOf(text: string, pageIndex: number): string[] {
  const counting = Array.from(text.matchAll(NUMBER)).flatMap(({ 0: written, index }) => {
    const [before, after] = [text.slice(0, index), text.slice(index + written.length)];
    const number = ROMAN.get(written) ?? Number(written);
    // "Question 2" may well be on page 2, and is no page number.
    const [, word = 'p'] = /^(\p{L}+)\.? $/u.exec(before) ?? [];
    return PAGE_WORDS.has(word) && !Number.isNaN(number) ? `${before}\n${number - pageIndex}\n${after}` : [];
  });
  return [text, ...counting];
}

export function framePage(page: PdfPage, label: string): FramedPage {
  const rows: PlacedLine[][] = [];
  for (const line of [...page.lines].sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row?.[0] && line.y - row[0].y < line.size / 2) row.push(line);
    else rows.push([line]);
  }
  const { step } = measuresOf([page]);
  const textOf = (row: PlacedLine[] = []) => row.map(({ text }) => text.toLowerCase()).join('\t');
  const yOf = (row: PlacedLine[] = []) => row[0]?.y ?? NaN;

  const edgeOf = (inwards: PlacedLine[][]): Row[] => {
    const outer = inwards.slice(0, MAX_ROWS);
    const lastApart = outer.findIndex((row, depth) => Math.abs(yOf(row) - yOf(inwards[depth + 1])) > 1.4 * step);
    return outer.map((lines, depth) => {
      const text = textOf(lines);
      const cells = text.split('\t');
      const isApart = depth <= lastApart || rows.length === 1;
      // A sentence or a table's row that touches the body is part of it, however often it comes.
      const isTableRow = cells.length > 2 && textOf(inwards[depth + 1]).split('\t').length > 2;
      const isBody = !isApart && (isTableRow || SENTENCE_END.test(text));
      const texts = isBody ? [] : isApart && !isTableRow ? new Set([text, ...cells]) : [text];
      const [, word = 'p', number] =
        /^[-–—[( ]*(?:(\p{L}+)\.? )?(\w+)(?: (?:\p{L}{1,4}|\/) \d+|[-–—\]) ]*)$/u.exec(text) ?? [];
      return {
        ...{ lines, y: yOf(lines), size: lines[0]?.size ?? 0, isApart },
        keys: [...texts].flatMap((each) => keysOf(each, page.index)),
        isPageNumber: isApart && PAGE_WORDS.has(word) && number === label.toLowerCase(),
      };
    });
  };
  return { ...page, edges: [edgeOf(rows), edgeOf([...rows].reverse())], rowCount: rows.length };
}

const repeats = (row: Row, other: Row | undefined) =>
  other !== undefined && Math.abs(row.size - other.size) < 1 && row.keys.some((key) => other.keys.includes(key));

/** The page number, running head and running foot of a page. `near` are the pages around it, with itself. */
export function runningLines(page: FramedPage, near: FramedPage[], bodySize: number): Set<PlacedLine> {
  const pages = near.filter(({ rowCount }) => rowCount > 0);

  function isRunning(row: Row, edge: number, depth: number): boolean {
    if (row.isPageNumber && row.size < 1.3 * bodySize) return true;
    // The first page of a chapter has its number at the foot, where the others have it in their head.
    const counts = (other: FramedPage) =>
      other !== page && other.edges.some(([outer]) => repeats({ ...row, keys: row.keys.slice(1) }, outer));
    if (depth === 0 && /^\w+$/.test(row.keys[0] ?? '') && pages.some(counts)) return true;

    const peers = pages.flatMap(({ edges }) => edges[edge]?.[depth] ?? []);
    const repeated = peers.filter((each) => peers.some((other) => other !== each && repeats(each, other)));
    const alike = repeated.filter((each) => repeats(row, each));
    if (alike.length > 1 && 2 * alike.length > pages.length) return true;
    // Large type that changes is the title of a slide or a chapter, and a line further in is read where it is new.
    if (row.size > 1.1 * bodySize || (depth > 0 && alike.indexOf(row) < 1)) return false;

    // Heads differ between left and right, and that of a short chapter comes only once, but all stand in one place.
    const inPlace = (rows: Row[]) =>
      rows.filter((each) => each.isApart === row.isApart && Math.abs(each.y - row.y) < 1).length;
    if (!row.isApart) return alike.length > 1 && 2 * inPlace(repeated) > pages.length;
    if (alike.length === 0 && (page.rowCount === 1 || SENTENCE_END.test(row.keys[0] ?? ''))) return false;
    return inPlace(repeated) > 2 && 2 * inPlace(repeated) > inPlace(peers) && 3 * inPlace(peers) > pages.length;
  }

  const running = page.edges.flatMap((rows, edge) => {
    const body = rows.findIndex((row, depth) => !isRunning(row, edge, depth));
    return body < 0 ? rows : rows.slice(0, body);
  });
  const lines = new Set(running.flatMap((row) => row.lines));
  // Copies of one short page are no frame around nothing, but a stamp on every scan is.
  const isAll = lines.size === page.lines.length && pages.every(({ rowCount }) => rowCount <= page.rowCount);
  return isAll && !(page.hasPicture && page.rowCount === 1) ? new Set() : lines;
}
