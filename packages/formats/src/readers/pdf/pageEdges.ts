import { inEveryLanguage } from '@daisy-player/book';
import { itemLabel } from '../../text/lists';
import { measuresOf, type PdfPage, type PlacedLine } from './pageLines';

/** A head or foot has no more rows than this. */
const MAX_ROWS = 3;

const ROMAN = new Map(Array.from({ length: 99 }, (_, index) => [itemLabel(index + 1, 'i'), index + 1]));
const NUMBER = /\d+|\b[ivxlc]+\b/g;
const LONE_NUMBER = /^[-–—[( ]*(?:(\p{L}+)\.? )?(\w+)(?: (?:\p{L}{1,4}|\/) \d+|[-–—\]) ]*)$/u;
const PAGE_WORDS = new Set([...inEveryLanguage('page').map((word) => word.toLowerCase()), 'p', 'pg', 's', 'pag']);

/** The lines at one height near the top or foot of a page. */
export interface Row {
  lines: PlacedLine[];
  /** In lower case. */
  text: string;
  y: number;
  size: number;
  /** Rows that share one are the same but for a page number. */
  sameKeys: string[];
  /** Rows that share one have a column in common, or differ in any number that counts with the pages. */
  likeKeys: string[];
  /** A gap lies between it and the page's body. */
  isApart: boolean;
  /** The page's own number, and no more. */
  isPageNumber: boolean;
  /** Its last column is the page's own number. */
  endsInPageNumber: boolean;
}

export interface FramedPage extends PdfPage {
  /** Each from the edge inwards. */
  top: Row[];
  foot: Row[];
  rowCount: number;
  startsInSentence: boolean;
  endsInSentence: boolean;
}

const textOf = (row: PlacedLine[] = []) => row.map(({ text }) => text).join('\t');
const yOf = (row: PlacedLine[] = []) => row[0]?.y ?? NaN;
const widthOf = (lines: PlacedLine[] = []) => lines.reduce((most, { left, right }) => Math.max(most, right - left), 0);

/** For each number in a text, the text with that number counted from the page's. */
function countingKeys(text: string, pageIndex: number, label: string): { key: string; isPageNumber: boolean }[] {
  return Array.from(text.matchAll(NUMBER)).flatMap(({ 0: written, index }) => {
    const [before, after] = [text.slice(0, index), text.slice(index + written.length)];
    const number = ROMAN.get(written) ?? Number(written);
    const [lead, word = ''] = /(\p{L}+)\.? ?$/u.exec(before) ?? [];
    // "Question 2" may well be on page 2, and is no page number.
    if (Number.isNaN(number) || (lead === before && lead.endsWith(' ') && !PAGE_WORDS.has(word))) return [];
    const standsAlone = /(^|\t|(^| )[-–—|·•/] )$/.test(before) && !/^[.)]? ?[\p{L}\d]{3}/u.test(after);
    const isPageNumber = PAGE_WORDS.has(word) || standsAlone || (written === label && after === '');
    return { key: `${before}\n${number - pageIndex}\n${after}`, isPageNumber };
  });
}

/** Finds the rows of a page that may be its head or foot. `label` is its number as the file gives it. */
export function framePage(page: PdfPage, label: string): FramedPage {
  const rows: PlacedLine[][] = [];
  for (const line of [...page.lines].sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && line.y - yOf(row) < line.size / 2) row.push(line);
    else rows.push([line]);
  }
  const { step } = measuresOf([page]);
  const ownNumber = label.toLowerCase();
  const counting = (text: string) => countingKeys(text, page.index, ownNumber);

  function edgeOf(inwards: PlacedLine[][]) {
    const outer = inwards.slice(0, MAX_ROWS);
    const lastApart = outer.findIndex((row, depth) => Math.abs(yOf(row) - yOf(inwards[depth + 1])) > 1.4 * step);
    const edge = outer.map((lines, depth): Row => {
      const text = textOf(lines).toLowerCase();
      const cells = text.split('\t');
      const isApart = depth <= lastApart || rows.length === 1;
      const [, word = 'p', number] = LONE_NUMBER.exec(text) ?? [];
      const isPageNumber = isApart && PAGE_WORDS.has(word) && number === ownNumber;
      const endsInPageNumber = cells.at(-1) === ownNumber;
      const row = { lines, text, y: yOf(lines), size: lines[0]?.size ?? 0, isApart, isPageNumber, endsInPageNumber };
      // A sentence or a table's row that touches the body is part of it, however often it comes.
      const isTableRow = cells.length > 2 && textOf(inwards[depth + 1]).split('\t').length > 2;
      if (!isApart && (isTableRow || endsSentence(row))) return { ...row, sameKeys: [], likeKeys: [] };
      const texts = isApart && !isTableRow ? [...new Set([text, ...cells])] : [text];
      return {
        ...row,
        sameKeys: [text, ...counting(text).flatMap((each) => (each.isPageNumber ? each.key : []))],
        likeKeys: texts.flatMap((each) => [each, ...counting(each).map(({ key }) => key)]),
      };
    });
    return { edge, body: inwards.slice(lastApart + 1).find((row) => /\p{L}/u.test(textOf(row))) };
  }

  const [top, foot] = [edgeOf(rows), edgeOf([...rows].reverse())];
  return {
    ...page,
    top: top.edge,
    foot: foot.edge,
    rowCount: rows.length,
    startsInSentence: /^\p{Ll}{2,}[ ,]/u.test(textOf(top.body)),
    endsInSentence:
      /^[^\t]{30,}[\p{L},、-]$/u.test(textOf(foot.body)) && widthOf(foot.body) > 0.8 * widthOf(page.lines),
  };
}

export const endsSentence = ({ text }: Pick<Row, 'text'>) => /[.!?]$/.test(text);
