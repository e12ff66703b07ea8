import type { Script } from '@daisy-player/book';
import { setOf } from '../../markup/nesting';
import { attribute, exactTextOf, type Element } from '../../markup/tree';
import type { TextCollector } from '../../text/collector';
import { addFormula } from '../../text/maths';
import { describes } from '../../text/roles';
import { formulaOf } from './equations';
import { shownInField } from './formFields';
import type { Note, Notes } from './notes';
import { child, isOn, valueOf } from './properties';
import { propertyOf, type Cascade, type Styles } from './styles';
import { symbolOf } from './symbols';

/** Tracked removals, ruby readings, second copies of drawings, and properties. */
export const UNSPOKEN = setOf('del movefrom rt fallback ppr rpr tcpr sdtpr sectpr');
const SPACES = setOf('tab br cr ptab');

/** Writes what one paragraph holds. */
export class RunWriter {
  /** These are read after the paragraph. */
  readonly cited: Note[] = [];
  readonly textBoxes: Element[] = [];
  /** Formulas of the old Equation Editor, charts, diagrams and the like that have no description. */
  unreadObjects = 0;
  private isDescribed = false;
  /** Word divides text into runs at will, so one raised number may lie in several. */
  private script: { kind: Script; start: number } | null = null;

  /** `inherited` are the run properties of the paragraph's style. */
  constructor(
    private readonly out: TextCollector,
    private readonly styles: Styles,
    private readonly notes: Notes,
    private readonly inherited: Cascade,
  ) {}

  readonly isShown = (element: Element): boolean =>
    !UNSPOKEN.has(element.name) && !(element.name === 'r' && isOn(propertyOf(this.formatOf(element), 'vanish')));

  /** `format` is that of the run that holds the element. */
  add(element: Element | string, format: Cascade = this.inherited): void {
    if (typeof element === 'string' || UNSPOKEN.has(element.name)) return;
    const { out } = this;
    switch (element.name) {
      case 'r':
        return this.addRun(element);
      case 't':
        return this.addText(exactTextOf(element), propertyOf(format, 'rfonts')?.attributes['w:ascii']);
      case 'sym':
        return this.addText(
          String.fromCharCode(parseInt(attribute(element, 'w:char'), 16)),
          attribute(element, 'w:font'),
        );
      case 'nobreakhyphen':
        return out.add('-');
      case 'footnoteref':
      case 'endnoteref':
        this.setScript();
        return out.add(`${this.notes.reading?.label ?? ''} `);
      case 'docpr':
        return this.addImage(attribute(element, 'descr') || attribute(element, 'title'));
      case 'oleobject':
      case 'chart':
      case 'relids':
        if (!this.isDescribed) this.unreadObjects++;
        return;
      case 'ffdata':
        return out.add(shownInField(element));
      case 'txbxcontent':
        return void this.textBoxes.push(element);
      case 'omath':
        this.setScript();
        return addFormula(out, formulaOf(element, this.isShown));
      default:
        if (element.name === 'shape') this.addImage(attribute(element, 'alt'));
        if (SPACES.has(element.name)) {
          out.endNumber();
          out.add(' ');
        }
        for (const each of element.children) this.add(each, format);
    }
  }

  end(): void {
    this.setScript();
  }

  private formatOf(run: Element): Cascade {
    return this.styles.formatOf(run, this.inherited);
  }

  private addRun(run: Element): void {
    const format = this.formatOf(run);
    if (isOn(propertyOf(format, 'vanish'))) return;
    const reference = child(run, 'footnotereference') ?? child(run, 'endnotereference');
    this.setScript(reference ? undefined : valueOf(propertyOf(format, 'vertalign')));
    if (reference) this.addReference(reference, run, format);
    else for (const each of run.children) this.add(each, format);
  }

  private addText(text: string, font = ''): void {
    const isSymbols = font === 'Symbol' || font === 'Wingdings';
    this.out.add(isSymbols ? text.replace(/\S/g, (character) => symbolOf(font, character)) : text);
  }

  private addReference(reference: Element, run: Element, format: Cascade): void {
    const { out } = this;
    const at = run.children.indexOf(reference);
    const addAll = (elements: Element['children']) => elements.forEach((each) => this.add(each, format));
    const note = this.notes.cite(reference);
    this.cited.push(note);
    addAll(run.children.slice(0, at));
    out.add(' ');
    const structure = out.open('noteReference', { noteName: note.name });
    // The author's own mark, such as *, is the rest of the run.
    if (note.label) out.add(note.label);
    else addAll(run.children.slice(at + 1));
    out.close(structure);
    out.add(' ');
    if (note.label) addAll(run.children.slice(at + 1));
  }

  private addImage(description: string): void {
    this.isDescribed = describes(description);
    if (!this.isDescribed) return;
    const { out } = this;
    out.add(' ');
    const structure = out.open('image');
    out.add(description);
    out.close(structure);
    out.add(' ');
  }

  private setScript(alignment?: string): void {
    const kind = alignment === 'superscript' || alignment === 'subscript' ? alignment : undefined;
    if (kind === this.script?.kind) return;
    if (this.script) this.out.markScript(this.script.start, this.script.kind);
    this.script = kind ? { kind, start: this.out.length } : null;
  }
}
