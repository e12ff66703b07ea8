import { endsSentence, type FramedPage, type Row } from './pageEdges';
import type { PlacedLine } from './pageLines';

/** Heads change with the chapter, so a page is compared with this many on each side. */
export const NEAR_PAGES = 8;

/** A page's foot lies below this share of its height. */
const FOOT_SHARE = 0.7;

const EDGES = ['top', 'foot'] as const;
type Edge = (typeof EDGES)[number];

const sharing = (keys: 'sameKeys' | 'likeKeys', row: Row) => (other: Row | undefined) =>
  other !== undefined && Math.abs(row.size - other.size) < 1 && row[keys].some((key) => other[keys].includes(key));

const inPlaceOf = (row: Row) => (other: Row) => other.isApart === row.isApart && Math.abs(other.y - row.y) < 1;

/** Whether a sentence runs over one edge of a page. */
function isCrossed(page: FramedPage, edge: Edge, pages: FramedPage[]): boolean {
  const at = pages.indexOf(page) + Number(edge === 'foot');
  return Boolean(pages[at - 1]?.endsInSentence || pages[at]?.startsInSentence);
}

/** The first page of a chapter has its number at the foot, where the others have it in their head. */
function countsWithOthers(row: Row, others: FramedPage[]): boolean {
  const counts = sharing('likeKeys', { ...row, likeKeys: row.likeKeys.slice(1) });
  return /^\w+$/.test(row.text) && others.some((other) => EDGES.some((edge) => counts(other[edge][0])));
}

/**
 * Finds the page numbers, running heads and running feet of a file's pages, in order. A line that changes from page to
 * page may be a date, a name or a question, so it counts only where such lines stand inside sentences, or end in the
 * page's number.
 */
export class RunningLines {
  /** The last rows that stood where the heads and the feet do. */
  private readonly places: Partial<Record<Edge, Row>> = {};

  /** `near` are the pages around it, with itself. */
  of(page: FramedPage, near: FramedPage[], bodySize: number): Set<PlacedLine> {
    const pages = near.filter(({ rowCount }) => rowCount > 0);
    const lines = new Set<PlacedLine>();
    for (const edge of EDGES) {
      for (const row of page[edge]) {
        if (!this.isRunning(row, edge, page, pages, bodySize)) break;
        row.lines.forEach((line) => lines.add(line));
      }
    }
    // Copies of one short page are no frame around nothing, but a stamp on every scan is.
    const isAll = lines.size === page.lines.length && pages.every(({ rowCount }) => rowCount <= page.rowCount);
    return isAll && !(page.hasPicture && page.rowCount === 1) ? new Set() : lines;
  }

  private isRunning(row: Row, edge: Edge, page: FramedPage, pages: FramedPage[], bodySize: number): boolean {
    const depth = page[edge].indexOf(row);
    const others = pages.filter((other) => other !== page);
    if ((row.isPageNumber && row.size < 1.3 * bodySize) || (depth === 0 && countsWithOthers(row, others))) return true;

    const rowsOf = (some: FramedPage[]) => some.flatMap((each) => each[edge][depth] ?? []);
    const [peers, crossed] = [rowsOf(pages), rowsOf(pages.filter((each) => isCrossed(each, edge, pages)))];
    const areNoBody = (rows: Row[]) =>
      rows.some((each) => crossed.includes(each)) || rows.filter((each) => each.endsInPageNumber).length > 1;
    const areMost = (rows: Row[]) => rows.length > 1 && 2 * rows.length > pages.length;
    const [same, alike] = [peers.filter(sharing('sameKeys', row)), peers.filter(sharing('likeKeys', row))];

    // Heads differ between left and right, and that of a short chapter comes only once, but all stand in one place.
    const inPlace = peers.filter(inPlaceOf(row));
    const repeated = inPlace.filter((each) => peers.filter(sharing('likeKeys', each)).length > 1);
    const ofBody = peers.filter(inPlaceOf({ ...row, isApart: false }));
    const isInMargin = row.isApart && 3 * ofBody.length < inPlace.length;
    const isPlace =
      areNoBody(repeated) &&
      (row.isApart
        ? isInMargin && repeated.length > 2 && 2 * repeated.length > inPlace.length && 3 * inPlace.length > pages.length
        : alike.length > 1 && areMost(repeated));
    if (isPlace && row.isApart && depth === 0) this.places[edge] = row;

    const isAtEdge = edge === 'top' || row.y > FOOT_SHARE * page.height;
    if (areMost(same) && (isAtEdge || same.some(({ text }) => text !== row.text))) return true;
    if (areMost(alike) && areNoBody(alike)) return true;

    // Large type that changes is the title of a slide or a chapter, and a line further in is read where it is new.
    if (row.size > 1.1 * bodySize || (depth > 0 && alike.indexOf(row) < 1)) return false;
    if (alike.length < 2 && (page.rowCount === 1 || endsSentence(row))) return false;
    const known = isInMargin && depth === 0 ? this.places[edge] : undefined;
    return isPlace || (known !== undefined && inPlaceOf(row)(known) && Math.abs(known.size - row.size) < 0.1);
  }
}
