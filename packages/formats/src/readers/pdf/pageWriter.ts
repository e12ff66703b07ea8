import type { TextCollector } from '../../text/collector';
import { endsInStop, LineWriter, startsSmall, type Line } from '../../text/lines';
import { placeHeadings, type OutlineEntry } from './outline';
import { framePage, type FramedPage } from './pageEdges';
import { measuresOf, type PdfPage, type PlacedLine } from './pageLines';
import { NEAR_PAGES, RunningLines } from './runningLines';

/** Whether a change of type or a gap sets a line off from `last`, which may lie on the page before. */
function isSetOff(lines: PlacedLine[], index: number, last: PlacedLine | null): boolean {
  const line = lines[index];
  if (!line || !last) return false;
  const gapAbove = (at: number) => (lines[at]?.y ?? NaN) - (lines[at - 1]?.y ?? NaN);
  const nearby = [gapAbove(index - 1), gapAbove(index + 1)].filter((gap) => gap > line.size);
  if (gapAbove(index) > Math.min(3 * line.size, ...nearby.map((gap) => 1.5 * gap))) return true;
  // In a scan, the size of the recognised text wavers from line to line.
  const differs = Math.max(line.size, last.size) > 1.15 * Math.min(line.size, last.size);
  return differs && (endsInStop(last.text) || !startsSmall(line.text));
}

/** The index of a page's first footnote: small print at its foot that starts with a number or sign, below a gap. */
function startOfFootnotes(lines: PlacedLine[], bodySize: number): number {
  const lastLarge = lines.map(({ size }) => size > 0.93 * bodySize).lastIndexOf(true);
  const [above, first] = [lines[lastLarge], lines[lastLarge + 1]];
  const isNote = above && first && first.y - above.y > 1.5 * bodySize && /^[\d*†‡]/.test(first.text);
  return isNote ? lastLarge + 1 : lines.length;
}

/** Writes pages as one flow of text, without their heads and feet. Each waits until those after it are known. */
export class PageWriter {
  /** The pages that have nothing to read. */
  readonly empty = { all: 0, withPicture: 0 };
  private readonly writer: LineWriter;
  private readonly running = new RunningLines();
  private near: FramedPage[] = [];
  private readonly waiting: FramedPage[] = [];
  private last: PlacedLine | null = null;
  /** Each sets a page or heading that starts with the next line. */
  private landmarks: (() => void)[] = [];
  /** These wait for the end of the sentence that they would cut. */
  private footnotes: Line[] = [];

  constructor(
    private readonly out: TextCollector,
    private readonly labelOf: (pageIndex: number) => string,
    private readonly outline: Map<number, OutlineEntry[]>,
    breathe: () => Promise<void>,
  ) {
    this.writer = new LineWriter(out, breathe);
  }

  async add(page: PdfPage): Promise<void> {
    const framed = framePage(page, this.labelOf(page.index));
    this.near = [...this.near.slice(-2 * NEAR_PAGES), framed];
    this.waiting.push(framed);
    await this.writeDownTo(NEAR_PAGES);
  }

  async end(): Promise<void> {
    await this.writeDownTo(0);
    await this.writer.add([...this.footnotes, this.lineOf({ text: '' })]);
    await this.writer.end();
  }

  private async writeDownTo(count: number): Promise<void> {
    for (const page of this.waiting.splice(0, this.waiting.length - count)) await this.writer.add(this.linesOf(page));
  }

  private linesOf(page: FramedPage): Line[] {
    const { out } = this;
    const { size } = measuresOf(this.near);
    const running = this.running.of(page, this.near, size);
    const body = page.lines.filter((line) => !running.has(line));
    const headings = placeHeadings(this.outline.get(page.index) ?? [], { ...page, lines: body });
    const markHeadingsAt = (index: number) => {
      for (const { label, level, start } of headings) {
        if (start === index) this.landmarks.push(() => out.headings.push({ label, level, offset: out.length }));
      }
    };
    if (body.length === 0) this.empty.all++;
    if (body.length === 0 && page.hasPicture) this.empty.withPicture++;
    this.landmarks.push(() => out.pages.push({ label: this.labelOf(page.index), offset: out.length }));

    const endOfBody = Math.max(
      startOfFootnotes(body, size),
      ...headings.map(({ start, end }) => Math.max(start + 1, end)),
    );
    const lines: Line[] = [];
    body.slice(0, endOfBody).forEach((line, index) => {
      const { last } = this;
      const isAtHeading = headings.some(({ start, end }) => start < end && (start === index || end === index));
      const isInHeading = headings.some(({ start, end }) => start < index && index < end);
      const isApart = isAtHeading || isSetOff(body, index, last);
      const between = isApart || endsInStop(last?.text ?? '') ? this.footnotes.splice(0) : [];
      markHeadingsAt(index);
      const follows = isInHeading ? 'same' : isApart || between.length > 0 ? 'apart' : undefined;
      lines.push(...between, this.lineOf(line, follows));
      this.last = line;
    });
    markHeadingsAt(body.length);
    body.slice(endOfBody).forEach(({ text, scripts }, index) => {
      this.footnotes.push({ text, scripts, follows: index === 0 ? 'apart' : undefined });
    });
    return lines;
  }

  private lineOf({ text, scripts }: Line, follows?: Line['follows']): Line {
    const landmarks = this.landmarks.splice(0);
    return { text, scripts, follows, onStart: () => landmarks.forEach((set) => set()) };
  }
}
