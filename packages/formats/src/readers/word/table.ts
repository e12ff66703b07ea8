import { descendants, textOf, type Element } from '../../markup/tree';
import type { TextCollector } from '../../text/collector';
import { TableWriter } from '../../text/tables';
import { child, isOn, meansOff, numberOf, unwrapped } from './properties';
import { propertyOf, type Styles } from './styles';

/** The bit of a `tblLook` that stands for Word's Header Row box. */
const FIRST_ROW = 0x20;

const isMarkedAsHeader = (row: Element) => isOn(child(child(row, 'trpr'), 'tblheader'));
const wordsOf = (element: Element) => descendants(element, 't').map(textOf).join('');

/** Writes a table a row at a time. The first waits for the second, which shows whether it heads the columns. */
export class Table {
  /** Its `tblPr`. */
  properties: Element | undefined;
  private readonly writer: TableWriter;
  private first: Element | null = null;
  private count = 0;

  constructor(
    out: TextCollector,
    private readonly styles: Styles,
    private readonly writeCell: (cell: Element) => Promise<void>,
  ) {
    this.writer = new TableWriter(out);
  }

  async addRow(row: Element): Promise<void> {
    if (child(child(row, 'trpr'), 'del')) return;
    if (this.count++ === 0) return void (this.first = row);
    const { first } = this;
    this.first = null;
    if (first) await this.writeRow(first, isMarkedAsHeader(first) || this.looksLikeHeader(first, row));
    await this.writeRow(row, isMarkedAsHeader(row));
  }

  async end(): Promise<void> {
    if (this.first) await this.writeRow(this.first, false);
    this.writer.end();
  }

  /**
   * Few authors mark a header row, and Word ticks Header Row for every table, also for a form. So the row must stand
   * out too: by its style, by bold type, or as words over numbers.
   */
  private looksLikeHeader(first: Element, second: Element): boolean {
    const [tops, below] = [unwrapped(first, 'tc').map(wordsOf), unwrapped(second, 'tc').map(wordsOf)];
    if (tops.slice(1).includes('')) return false;
    if (this.isBold(first) && !this.isBold(second)) return true;
    const { 'w:firstRow': ticked, 'w:val': bits = 'ff' } = child(this.properties, 'tbllook')?.attributes ?? {};
    if (ticked === undefined ? !(parseInt(bits, 16) & FIRST_ROW) : meansOff(ticked)) return false;
    if (this.styles.named(child(this.properties, 'tblstyle')).marksFirstRow) return true;
    const numbers = below.slice(1).filter((words) => /^\P{L}*\d/u.test(words)).length;
    return tops.length > 2 && 2 * numbers >= tops.length - 1 && !tops.some((words) => /^\P{L}*\d|:$/u.test(words));
  }

  private isBold(row: Element): boolean {
    return descendants(row, 'p').every((paragraph) => {
      const inherited = this.styles.named(child(child(paragraph, 'ppr'), 'pstyle')).run;
      const isBold = (run: Element) => isOn(propertyOf(this.styles.formatOf(run, inherited), 'b'));
      return descendants(paragraph, 'r').every((run) => isBold(run) || wordsOf(run) === '');
    });
  }

  private async writeRow(row: Element, isHeader: boolean): Promise<void> {
    const { writer } = this;
    const skipped = numberOf(child(child(row, 'trpr'), 'gridbefore')) ?? 0;
    if (skipped > 0) writer.startCell({ isHeader, columns: skipped, rows: 1 });
    // A cell that is merged into the one above stays in its row, empty.
    for (const cell of unwrapped(row, 'tc')) {
      const columns = Math.max(1, numberOf(child(child(cell, 'tcpr'), 'gridspan')) ?? 1);
      writer.startCell({ isHeader, columns, rows: 1 });
      await this.writeCell(cell);
    }
    writer.endRow();
  }
}
