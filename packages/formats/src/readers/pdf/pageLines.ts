import { inScript } from '@daisy-player/book';

/** In points, on the page as it is shown: `y` is the baseline's distance from the top. */
export interface PlacedLine {
  /** A tab stands for a gap between columns. */
  text: string;
  left: number;
  right: number;
  y: number;
  /** Of most of its letters. */
  size: number;
}

export interface PdfPage {
  index: number;
  /** In the order that they are written in, which as a rule is reading order. */
  lines: PlacedLine[];
  /** From the file's coordinates to those of the lines. */
  transform: number[];
  hasPicture: boolean;
}

interface Item {
  str: string;
  transform: number[];
  width: number;
  hasEOL: boolean;
}

/** A space that is wider than this many times the letters' size divides columns. */
const COLUMN_GAP = 2;

export function pointOn([a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[], x: number, y: number) {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

function lineOf(items: Item[], page: number[]): PlacedLine | null {
  const placed = items.map(({ str, width, transform: [, , c = 0, d = 0, x = 0, y = 0] }) => ({
    ...{ str, width, size: Math.hypot(c, d) },
    at: pointOn(page, x, y),
  }));
  const words = placed.filter(({ str }) => str.trim() !== '');
  if (words.length === 0) return null;
  const { at, size } = words.reduce((longest, each) => (each.str.length > longest.str.length ? each : longest));
  const line = { text: '', left: Infinity, right: 0, y: at.y, size };
  for (const item of placed) {
    // 10³ must not turn into 103.
    const isRaised = item.size < 0.9 * size && at.y - item.at.y > 0.2 * size && line.text !== '';
    if (item.str === ' ' && item.width > COLUMN_GAP * size) line.text += '\t';
    else line.text += (isRaised && inScript(item.str, 'superscript')) || item.str;
  }
  for (const word of words) {
    line.left = Math.min(line.left, word.at.x);
    line.right = Math.max(line.right, word.at.x + word.width);
  }
  // Word sets its bullets in a font of symbols, whose characters mean nothing.
  return { ...line, text: line.text.trim().replace(/^[\uf000-\uf0ff]\s*/, '• ') };
}

export function linesOf(items: Item[], page: number[]): PlacedLine[] {
  const lines: PlacedLine[] = [];
  let start = 0;
  items.forEach(({ hasEOL }, index) => {
    if (!hasEOL && index < items.length - 1) return;
    const line = lineOf(items.slice(start, (start = index + 1)), page);
    if (line) lines.push(line);
  });
  return lines;
}

/** The usual size of some pages' letters, and the usual step from one line to the next. */
export function measuresOf(pages: PdfPage[]): { size: number; step: number } {
  const lines = pages.flatMap((page) => page.lines);
  const at = (share: number, values: number[]) => Float64Array.from(values).sort()[Math.floor(share * values.length)];
  const size =
    at(
      0.5,
      lines.map((line) => line.size),
    ) ?? 0;
  const steps = lines.map(({ y }, index) => y - (lines[index - 1]?.y ?? y));
  return {
    size,
    step:
      at(
        0.3,
        steps.filter((step) => step > 0.8 * size && step < 3 * size),
      ) ?? 1.2 * size,
  };
}
