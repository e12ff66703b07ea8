import type { TextCollector } from './collector';

/** Text that was wrapped by hand or by a page is this wide, in characters. Longer lines are whole paragraphs. */
const WRAP_WIDTHS = { min: 20, max: 140 };

/** A line this full was ended by the margin. */
const FULL = 0.7;

const UNSPACED_END = /[\u3000-\u9fff\uff00-\uffef]$/;

/** Adds lines that may have been wrapped, rejoining those of one paragraph. `beforeLine` is told each line's index. */
export function addWrappedLines(out: TextCollector, lines: string[], beforeLine?: (index: number) => void): void {
  const trimmed = lines.map((line) => line.trim());
  const lengths = Int32Array.from(trimmed, (line) => line.length)
    .filter((length) => length > 0)
    .sort();
  const width = lengths[Math.floor(0.9 * lengths.length)] ?? 0;
  const wrapped = width >= WRAP_WIDTHS.min && width <= WRAP_WIDTHS.max;

  trimmed.forEach((line, index) => {
    beforeLine?.(index);
    const next = trimmed[index + 1] ?? '';
    const goesOn = /^\p{Ll}/u.test(next);
    const startsItem = /^([-*•]|\d+[.)])\s/.test(next);
    if (!line || !next || startsItem || !(goesOn || (wrapped && line.length >= FULL * width))) {
      out.add(line);
      out.endBlock();
    } else if (goesOn && /\p{Ll}[-\u00ad]$/u.test(line.slice(-2))) out.add(line.slice(0, -1));
    else out.add(UNSPACED_END.test(line.slice(-1)) ? line : `${line} `);
  });
}
