import { reporting } from '@daisy-player/support';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { tidy } from '../../markup/decode';
import { pointOn, type PdfPage, type PlacedLine } from './pageLines';

type OutlineItem = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

export interface OutlineEntry {
  label: string;
  level: number;
  /** The corner of the view that it leads to, in the file's coordinates. Null where it does not say. */
  left: number | null;
  top: number | null;
}

/** For each kind of destination, which of its numbers are its left and its top. */
const CORNERS: Record<string, [left: number, top: number]> = {
  XYZ: [0, 1],
  FitH: [-1, 0],
  FitBH: [-1, 0],
  FitV: [0, -1],
  FitBV: [0, -1],
  FitR: [0, 3],
};

/** A heading wraps onto no more lines than this. */
const MAX_HEADING_LINES = 6;

async function placeOf(pdf: PDFDocumentProxy, { dest }: OutlineItem) {
  const [target, view, ...numbers] = (typeof dest === 'string' ? await pdf.getDestination(dest) : dest) ?? [];
  const page: unknown = typeof target === 'object' && target ? await pdf.getPageIndex(target) : target;
  const [left = null, top = null] = (CORNERS[view?.name] ?? []).map((at) => numbers[at] as number | null | undefined);
  return typeof page === 'number' ? { page, left, top } : null;
}

/** The outline's entries, by the index of their page. One that leads nowhere is left out. */
export async function readOutline(pdf: PDFDocumentProxy, breathe: () => Promise<void>) {
  const byPage = new Map<number, OutlineEntry[]>();
  async function add(items: OutlineItem[], level: number): Promise<void> {
    for (const item of items) {
      await breathe();
      const place = await placeOf(pdf, item).catch(reporting('Finding a PDF heading', null));
      if (place) {
        if (!byPage.has(place.page)) byPage.set(place.page, []);
        byPage.get(place.page)?.push({ ...place, label: tidy(item.title), level });
      }
      await add(item.items, level + 1);
    }
  }
  await add((await pdf.getOutline()) ?? [], 1);
  return byPage;
}

/** The index of the first line in the view that an entry opens, which is past the last if none is. Null if it gives no view. */
function firstInView({ left, top }: OutlineEntry, { lines, transform }: PdfPage): number | null {
  if (top === null) return null;
  const corner = pointOn(transform, left ?? 0, top);
  const below = lines.filter(({ y, size }) => y >= corner.y - 0.1 * size);
  const inColumn = below.filter((line) => line.right > corner.x);
  const [first] = inColumn.length > 0 ? inColumn : below;
  if (!first) return lines.length;
  // A page's foot may be written before its body.
  const isOver = (line: PlacedLine, other: PlacedLine) => line.y < other.y - other.size && line.left < first.right;
  return lines.indexOf(inColumn.reduce((highest, line) => (isOver(line, highest) ? line : highest), first));
}

const lettersOf = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

/** The stretches of lines that say a label, with or without a number before it. `letters` are those of each line. */
function saying(label: string, letters: string[]): { start: number; end: number }[] {
  const wanted = lettersOf(label).replace(/^\d+(?=\D)/, '');
  return letters.flatMap((first, start) => {
    let said = '';
    for (let end = start; first && wanted && end < Math.min(letters.length, start + MAX_HEADING_LINES); end++) {
      said += letters[end];
      if (!said.endsWith(wanted)) continue;
      const before = said.slice(0, -wanted.length);
      return before.length < first.length && /^(\D{0,9}\d+|[ivx]*|.)$/.test(before) ? { start, end: end + 1 } : [];
    }
    return [];
  });
}

export interface PlacedHeading extends OutlineEntry {
  /** Indexes of the page's lines. They are equal if no line says the heading. */
  start: number;
  end: number;
}

/**
 * An entry is where its coordinates lead. Programs set those a little above or below the heading, or at the top of the
 * page, so of the lines that say it the nearest is taken.
 */
export function placeHeadings(entries: OutlineEntry[], page: PdfPage): PlacedHeading[] {
  const letters = entries.length > 0 ? page.lines.map(({ text }) => lettersOf(text)) : [];
  let last = { start: 0, end: 0 };
  return entries.map((entry) => {
    const inView = firstInView(entry, page) || null;
    const aim = inView ?? last.end;
    const [nearest] = saying(entry.label, letters)
      .filter(({ start, end }) => (inView === null ? start >= aim : start <= aim + 2 && end >= aim - 1))
      .sort((a, b) => Math.abs(a.start - aim) - Math.abs(b.start - aim));
    const start = inView ?? last.start;
    last = nearest ?? { start, end: start };
    return { ...entry, ...last };
  });
}
