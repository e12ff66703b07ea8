import { descendants, type Element } from '../../markup/tree';
import type { TextCollector } from '../../text/collector';
import { labelItem } from '../../text/lists';
import { withShortRuns } from './longRuns';
import type { Notes } from './notes';
import type { Numbering } from './numbering';
import { child, isOn, unwrapped } from './properties';
import { RunWriter, UNSPOKEN } from './runs';
import { propertyOf, type Styles } from './styles';
import { Table } from './table';

const RUNS_PER_BREATH = 200;

/** The other parts of the package, which the text refers to. */
export interface Definitions {
  styles: Styles;
  numbering: Numbering;
  notes: Notes;
}

/** Writes paragraphs and tables, in the order that they are given. */
export class BodyWriter {
  unreadObjects = 0;
  private readonly tables: Table[] = [];

  constructor(
    private readonly out: TextCollector,
    private readonly definitions: Definitions,
    private readonly breathe: () => Promise<void>,
  ) {}

  /** A table may come whole, or as its children between `startTable` and `endTable`. */
  async add(element: Element): Promise<void> {
    const table = this.tables.at(-1);
    if (element.name === 'p') await this.addParagraph(element);
    else if (element.name === 'tr' && table) await table.addRow(element);
    else if (element.name === 'tblpr' && table) table.properties = element;
    else if (element.name === 'tbl') {
      this.startTable();
      for (const each of [...unwrapped(element, 'tblpr'), ...unwrapped(element, 'tr')]) await this.add(each);
      await this.endTable();
    } else if (!UNSPOKEN.has(element.name)) {
      for (const each of element.children) if (typeof each !== 'string') await this.add(each);
    }
  }

  startTable(): void {
    this.setInList(false);
    this.tables.push(new Table(this.out, this.definitions.styles, (cell) => this.addApart(cell)));
  }

  async endTable(): Promise<void> {
    await this.tables.pop()?.end();
  }

  end(): void {
    this.setInList(false);
  }

  /** A cell, note or text box, whose lists end with it. */
  private async addApart(holder: Element): Promise<void> {
    await this.add(holder);
    this.setInList(false);
  }

  /** Word has no element for a list, which is a run of numbered or bulleted paragraphs. */
  private setInList(inList: boolean): void {
    const { out } = this;
    if (out.structure?.kind !== 'list' && inList) out.open('list');
    else if (out.structure?.kind === 'list' && !inList) out.close(out.structure);
  }

  private async addParagraph(paragraph: Element): Promise<void> {
    const { out } = this;
    const { styles, numbering, notes } = this.definitions;
    const properties = child(paragraph, 'ppr');
    const inherited = styles.named(child(properties, 'pstyle')).run;
    const runs = new RunWriter(out, styles, notes, inherited);
    // A paragraph whose end was deleted is the start of the next. A hidden one takes no number.
    const ending = properties ? styles.formatOf(properties, inherited) : inherited;
    const isMerged = (propertyOf(ending, 'del') ?? propertyOf(ending, 'movefrom')) !== undefined;
    const isHidden = isOn(propertyOf(ending, 'vanish')) && !descendants(paragraph, 'r').some(runs.isShown);
    const level = isMerged ? null : styles.headingLevel(properties);
    const number = isMerged || isHidden ? null : numbering.next(properties);
    if (!isMerged && !isHidden) this.setInList(number !== null && level === null);

    const start = out.length;
    if (number && level) out.add(`${number} `);
    let count = 0;
    for (const each of withShortRuns(paragraph)) {
      runs.add(each);
      if (++count % RUNS_PER_BREATH === 0) await this.breathe();
    }
    runs.end();
    this.unreadObjects += runs.unreadObjects;
    if (level) out.headings.push({ label: out.labelSince(start), offset: start, level });
    // A line for an answer has only its number.
    else if (number && out.firstWord(start) === null) out.add(number);
    else if (number) labelItem(out, start, number);
    if (!isMerged || runs.cited.length + runs.textBoxes.length > 0) out.endBlock();

    for (const note of runs.cited) {
      if (!note.content) continue;
      const structure = out.open('note', { noteName: note.name });
      notes.reading = note;
      await this.addApart(note.content);
      out.close(structure);
    }
    for (const box of runs.textBoxes) await this.addApart(box);
    await this.breathe();
  }
}
