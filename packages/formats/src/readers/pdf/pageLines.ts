import type { Script } from '@daisy-player/book';
import type { ScriptRange } from '../../text/lines';

/** In points, on the page as it is shown: `y` is the baseline's distance from the top. */
export interface PlacedLine {
  /** A tab stands for a gap between columns. */
  text: string;
  scripts: ScriptRange[];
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
  height: number;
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

interface Piece {
  str: string;
  x: number;
  y: number;
  width: number;
  size: number;
}

/** `base` is the last piece before it that is neither raised nor lowered. A much larger one is a drop capital. */
function scriptOf(piece: Piece, previous: Piece, base: Piece): Script | null {
  const touches = piece.x - previous.x - previous.width < (previous === base ? 0.2 : 0.5) * base.size;
  const rise = (base.y - piece.y) / base.size;
  if (!touches || piece.size > 0.9 * base.size || piece.size < 0.45 * base.size || Math.abs(rise) > 1) return null;
  return rise > 0.2 ? 'superscript' : rise < -0.05 ? 'subscript' : null;
}

function lineOf(items: Item[], page: number[]): PlacedLine | null {
  const pieces = items.map(({ str, width, transform: [, , c = 0, d = 0, x = 0, y = 0] }): Piece => {
    return { str, width, size: Math.hypot(c, d), ...pointOn(page, x, y) };
  });
  const words = pieces.filter(({ str }) => str.trim() !== '');
  const [first] = words;
  if (!first) return null;
  // Word sets its bullets in a font of symbols, whose characters mean nothing.
  first.str = first.str.trimStart().replace(/^[\uf000-\uf0ff]\s*/, '• ');
  const { y, size } = words.reduce((longest, each) => (each.str.length > longest.str.length ? each : longest));
  const line: PlacedLine = { text: '', scripts: [], left: Infinity, right: 0, y, size };
  let [previous, base] = [first, first];
  for (const piece of pieces.slice(pieces.indexOf(first))) {
    const start = line.text.length;
    line.text += piece.str === ' ' && piece.width > COLUMN_GAP * size ? '\t' : piece.str;
    if (piece.str.trim() === '') continue;
    const [kind, open] = [scriptOf(piece, previous, base), previous === base ? undefined : line.scripts.at(-1)];
    if (!kind) base = piece;
    else if (open?.kind === kind) open.end = line.text.length;
    else line.scripts.push({ kind, start, end: line.text.length });
    previous = piece;
    line.left = Math.min(line.left, piece.x);
    line.right = Math.max(line.right, piece.x + piece.width);
  }
  return { ...line, text: line.text.trimEnd() };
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
  const sizes = lines.map((line) => line.size);
  const size = at(0.5, sizes) ?? 0;
  const steps = lines
    .map(({ y }, index) => y - (lines[index - 1]?.y ?? y))
    .filter((step) => step > 0.8 * size && step < 3 * size);
  return { size, step: at(0.3, steps) ?? 1.2 * size };
}
