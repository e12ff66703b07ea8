import { attribute, type Element } from '../../markup/tree';
import { writeNumber } from './numbering';
import { child, numberOf, valueOf } from './properties';

export interface Note {
  /** It shares this with its references. */
  name: string;
  /** Empty where the author gave it a mark of their own. */
  label: string;
  /** Null if it is missing, or has been read. */
  content: Element | null;
}

/** Holds the footnotes and endnotes until they are cited, and numbers them through the whole document. */
export class Notes {
  /** The note that is being written. */
  reading: Note | null = null;
  someAreMissing = false;
  /** As JSON, which takes far less memory than a tree. */
  private readonly contents = new Map<string, string>();
  private readonly labels = new Map<string, string>();
  private readonly series = {
    footnote: { next: 1, format: 'decimal' },
    endnote: { next: 1, format: 'lowerRoman' },
  };

  /** Takes a `footnote` or `endnote`. */
  add(note: Element): void {
    this.contents.set(`${note.name}#${attribute(note, 'w:id')}`, JSON.stringify(note));
  }

  /** Takes the `footnotePr` or `endnotePr` of the settings. */
  configure(properties: Element): void {
    const series = this.series[properties.name === 'endnotepr' ? 'endnote' : 'footnote'];
    series.next = numberOf(child(properties, 'numstart')) ?? series.next;
    series.format = valueOf(child(properties, 'numfmt')) ?? series.format;
  }

  cite(reference: Element): Note {
    const kind = reference.name === 'endnotereference' ? 'endnote' : 'footnote';
    const name = `${kind}#${attribute(reference, 'w:id')}`;
    const series = this.series[kind];
    const hasOwnMark = /^(1|true|on)$/.test(attribute(reference, 'w:customMarkFollows'));
    const label = this.labels.get(name) ?? (hasOwnMark ? '' : writeNumber(series.next++, series.format));
    const content = JSON.parse(this.contents.get(name) ?? 'null') as Element | null;
    if (!content && !this.labels.has(name)) this.someAreMissing = true;
    this.labels.set(name, label);
    this.contents.delete(name);
    return { name, label, content };
  }
}
