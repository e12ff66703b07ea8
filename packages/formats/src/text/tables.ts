import type { TextCollector } from './collector';
import type { TextStructure } from './document';
import { MAX_SENTENCE } from './sentences';

/** A header is said before every cell of its column, so a long one is cut. In characters. */
const MAX_HEADER = 120;

/** No cell spans more columns than this. */
const MAX_COLUMNS = 100;

/** A row is finished in one go. One with more cells has lost its row tags, and is divided. */
const MAX_CELLS = 2000;

export interface CellShape {
  /** Whether it is marked as a header that may head a column. */
  isHeader: boolean;
  columns: number;
  rows: number;
}

interface Cell extends CellShape {
  column: number;
  start: number;
  /** Null for a cell with no words. */
  at: number | null;
  /** Read only for a header. */
  words: string;
  language: string | null;
}

const isNumber = (words: string) => /\d/.test(words) && !/\p{L}/u.test(words);

/** Writes one table a row to a line, and marks each cell with its column's header. Rows may be ragged. */
export class TableWriter {
  private readonly structure: TextStructure;
  /** By column, from the top header row down. */
  private headers: string[][] = [];
  /** By column, the language of its lowest header. */
  private readonly headerLanguages: (string | null)[] = [];
  private afterHeaderRow = false;
  /** By column, the first row that no cell from above reaches into. */
  private readonly freeFrom: number[] = [];
  private rowIndex = 0;
  private row: Cell[] = [];
  private cell: Cell | null = null;
  /** About how many characters the voice has to say for the present line. */
  private lineLength = 0;
  private filledCells = 0;

  constructor(private readonly out: TextCollector) {
    out.endLine();
    this.structure = out.open('table');
  }

  startCell(shape: CellShape): void {
    this.endCell();
    if (this.row.length === MAX_CELLS) this.endRow();
    const previous = this.row.at(-1);
    let column = previous ? previous.column + previous.columns : 0;
    while ((this.freeFrom[column] ?? 0) > this.rowIndex) column++;
    const columns = Math.min(shape.columns, MAX_COLUMNS);
    for (let each = column; each < column + columns; each++) this.freeFrom[each] = this.rowIndex + shape.rows;

    if (this.lineLength === 0 || this.lineLength > MAX_SENTENCE / 2) {
      this.out.endLine();
      this.lineLength = 0;
    } else this.out.joinBlocks();
    this.cell = { ...shape, columns, column, start: this.out.length, at: null, words: '', language: this.out.language };
    this.row.push(this.cell);
  }

  endCell(): void {
    const { cell, out } = this;
    this.cell = null;
    if (!cell) return;
    cell.at = out.firstWord(cell.start);
    if (cell.at === null) return;
    if (cell.isHeader) cell.words = out.labelSince(cell.start, MAX_HEADER);
    this.lineLength += out.length - cell.start + this.headerOf(cell).length;
    // The last paragraph of a cell with several would seem to go with the next cell.
    if (out.slice(cell.at, out.wordsEnd).includes('\n')) this.lineLength = Infinity;
    this.filledCells++;
  }

  endRow(): void {
    this.endCell();
    const { row } = this;
    if (row.length === 0) return;
    const role = this.roleOfRow();
    if (role === 'unclear' || (role === 'headers' && !this.afterHeaderRow)) this.headers = [];
    for (const cell of row) {
      const label = role === 'data' ? this.headerOf(cell) : '';
      const tag = label && this.headerLanguages[cell.column];
      if (cell.at !== null) this.out.mark({ at: cell.at, kind: 'cell', label, ...(tag && { tag }) }, 'first');
    }
    if (role === 'headers') this.takeHeaders();
    if (role !== 'title') this.afterHeaderRow = role === 'headers';
    this.out.endLine();
    this.rowIndex++;
    this.row = [];
    this.lineLength = 0;
  }

  /** Cells reach no further down than the end of their group of rows. */
  endRowGroup(): void {
    this.endRow();
    this.freeFrom.fill(0);
    this.afterHeaderRow = false;
  }

  /** A table of one cell is only a frame. */
  end(): void {
    this.endRow();
    this.out.close(this.structure, this.filledCells > 1);
    this.out.endLine();
  }

  /** A title heads the rows below it, and no column. After an unclear row no header is safer than a wrong one. */
  private roleOfRow(): 'data' | 'headers' | 'title' | 'unclear' {
    const { row, headers } = this;
    const [first, second] = row.filter(({ at }) => at !== null);
    // The corner of a table with two sets of headers is often a plain, empty cell.
    const allHeaders = row.every((cell, index) => cell.isHeader || (index === 0 && cell.at === null));
    const isAlone = first?.column === 0 && !second && this.freeFrom.length > 1;
    if (isAlone && (row.length === 1 ? allHeaders || first.columns > 1 : allHeaders && headers.length > 0))
      return 'title';
    if (!first || !allHeaders) return 'data';
    if (this.afterHeaderRow) return 'headers';

    // Totals are often marked as headers, to print them bold. Below headers that are years, they may be more years.
    const aboveNewNumbers = row.flatMap(({ words, column }) =>
      isNumber(words) && !headers[column]?.includes(words) ? (headers[column] ?? []) : [],
    );
    if (aboveNewNumbers.length === 0) return 'headers';
    return aboveNewNumbers.some(isNumber) ? 'unclear' : 'data';
  }

  private takeHeaders(): void {
    for (const { column, columns, words, language } of this.row) {
      for (let each = column; words && each < column + columns; each++) {
        (this.headers[each] ??= []).push(words);
        this.headerLanguages[each] = language;
      }
    }
  }

  private headerOf({ column, columns }: Cell): string {
    return [...new Set(this.headers.slice(column, column + columns).flat())].join(', ').slice(0, MAX_HEADER);
  }
}
