import type { SpanKind } from '@daisy-player/book';
import { decodeHTMLAttribute } from 'entities/decode';
import { tidy } from '../markup/decode';
import { setOf, type Attributes } from '../markup/nesting';
import type { TextCollector } from './collector';
import { MAX_LABEL, type TextStructure } from './document';
import { ListCounter } from './lists';
import { noteName } from './noteNames';
import { describes, isNoteLabel, isRequired, numberingOf, scriptOf, wholeNumber } from './roles';
import type { Styles } from './styles';
import { TableWriter } from './tables';

/** What is left to do when an element ends. */
export type Ending = () => void;

const NOTE_BLOCKS = setOf('p div li dd');

/** The eye sees where these start and end, with or without a space. */
const DISTINCT = setOf('br lic linenum del ins s strike');

/** Turns the elements of one HTML or DTBook document that are more than words into the collector's structure. */
export class MarkupStructure {
  /** The innermost table, unless it only lays a page out, and the innermost list, if it is numbered. */
  private table: TableWriter | null = null;
  private list: ListCounter | null = null;
  private readonly inside = { nav: 0, imggroup: 0 };
  /** The name of the innermost table's open group of rows. */
  private rowGroup: string | null = null;
  /** The names of the notes that have been cited so far. */
  private readonly cited = new Set<string>();

  constructor(
    private readonly out: TextCollector,
    private readonly path: string,
    private readonly styles: Styles,
  ) {}

  /** Whether an element's id alone may make it a note, or name one. */
  get looksForIds(): boolean {
    return this.cited.size > 0 || this.out.structure?.kind === 'note';
  }

  /** Whether the element is a cell, which the table sets on its line. */
  isCell(name: string): boolean {
    return this.table !== null && (name === 'td' || name === 'th');
  }

  /** For an element of one of the kinds of span. `kind` is null for any other that has an id. */
  openSpan(name: string, attributes: Attributes, kind: SpanKind | null, id: string | undefined): Ending | null {
    const { out } = this;
    if (kind === 'pageNumber') return this.openPage(attributes);
    if (kind === 'list') return this.openList(name, attributes);
    if (kind === 'noteReference') return this.openReference(name, attributes);
    const outer = out.structure;
    if (outer?.kind === 'noteReference') {
      if (name === 'a') outer.noteName ??= this.cite(attributes);
      return null;
    }
    if (!kind && !this.looksForIds) return null;

    const own = id === undefined ? null : noteName(this.path, `#${id}`);
    const isCited = own !== null && this.cited.has(own);
    // A link may lead to a part of its note, or to a block that nothing else marks as one.
    if (outer?.kind === 'note' && (!kind || kind === 'note')) {
      if (outer.noteName === null || (isCited && !this.cited.has(outer.noteName))) outer.noteName = own;
      if (!isCited || outer.noteName === own) return null;
    }
    if (kind === 'note' || (!kind && isCited && NOTE_BLOCKS.has(name))) return this.span('note', { noteName: own });
    if (kind === 'producerNote') return this.openProducerNote(attributes);
    return kind && kind !== outer?.kind ? this.span(kind) : null;
  }

  /** For an element whose layout has a meaning. */
  openLayout(name: string, attributes: Attributes): Ending | null {
    const { out, table, list } = this;
    const start = out.length;
    const script = scriptOf(name, attributes, this.styles.of(name, attributes));
    if (script) return () => out.markScript(start, script);
    if (DISTINCT.has(name)) {
      out.endNumber();
      return () => out.endNumber();
    }
    switch (name) {
      case 'a':
        if (attributes.href?.includes('#') && start === out.wordsEnd) out.endNumber();
        return null;
      case 'img':
      case 'area':
        return this.addImage(decodeHTMLAttribute(attributes.alt ?? ''));
      case 'li':
        return list && (() => list.endItem(start, wholeNumber(attributes.value)));
      case 'table':
        return this.openTable(attributes);
      case 'tr':
        table?.endRow();
        return table && (() => table.endRow());
      case 'td':
      case 'th':
        return table && this.openCell(table, name, attributes);
      case 'thead':
      case 'tbody':
      case 'tfoot':
        this.rowGroup = name;
        return () => {
          table?.endRowGroup();
          this.rowGroup = null;
        };
      case 'nav':
      case 'imggroup':
        this.inside[name]++;
        return () => this.inside[name]--;
      default:
        if (!/^h[1-6]$/.test(name)) return null;
        return () => out.headings.push({ label: out.labelSince(start), offset: start, level: Number(name[1]) });
    }
  }

  private span(kind: SpanKind, details?: Partial<TextStructure>): Ending {
    const structure = this.out.open(kind, details);
    return () => this.out.close(structure);
  }

  private openPage(attributes: Attributes): Ending | null {
    const { out } = this;
    if (out.structure?.kind === 'pageNumber' && out.structure.start === out.length) return null;
    out.add(' ');
    const page = out.open('pageNumber');
    return () => {
      // A marker that was left open holds the page's words, which are no page number.
      const number = out.length - page.start <= MAX_LABEL ? tidy(out.slice(page.start, out.length)) : '';
      out.close(page, number !== '');
      out.add(' ');
      const label = number || tidy(decodeHTMLAttribute(attributes.title ?? attributes['aria-label'] ?? ''));
      if (label) out.pages.push({ label, offset: page.start });
    };
  }

  private cite({ idref, bodyref, href }: Attributes): string | null {
    const link = idref ?? bodyref ?? href;
    // DTBook's idref is sometimes a bare id.
    const name = link ? noteName(this.path, link.includes('#') ? link : `#${link}`) : null;
    if (name) this.cited.add(name);
    return name;
  }

  private openReference(element: string, attributes: Attributes): Ending | null {
    const { out } = this;
    const name = this.cite(attributes);
    if (out.structure?.kind === 'noteReference') {
      out.structure.noteName ??= name;
      return null;
    }
    out.add(' ');
    const reference = out.open('noteReference', { noteName: name });
    return () => {
      // Where the link is on the sentence's own words, they must not go when notes are switched off.
      const words = out.wordsEnd - reference.start > MAX_LABEL ? null : out.slice(reference.start, out.wordsEnd);
      out.close(reference, words !== null && isNoteLabel(words, element, attributes));
      out.add(' ');
    };
  }

  /** One that goes with an image is its description too. */
  private openProducerNote(attributes: Attributes): Ending {
    const describing = this.inside.imggroup > 0 || attributes.imgref !== undefined;
    const endImage = describing ? this.span('image') : null;
    const endNote = this.span('producerNote', { required: isRequired(attributes) });
    return () => {
      endNote();
      endImage?.();
    };
  }

  private addImage(alt: string): null {
    if (!describes(alt)) return null;
    const end = this.span('image');
    this.out.add(alt);
    end();
    return null;
  }

  private openList(name: string, attributes: Attributes): Ending {
    const outer = this.list;
    // A table of contents is written as a numbered list, and shown without the numbers.
    const numbering = this.inside.nav > 0 ? null : numberingOf(name, attributes, this.styles.of(name, attributes));
    const reversed = attributes.reversed !== undefined;
    const list = numbering && new ListCounter(this.out, numbering, wholeNumber(attributes.start), reversed);
    const end = this.span('list');
    this.list = list;
    return () => {
      list?.end();
      end();
      this.list = outer;
    };
  }

  private openTable({ role = '' }: Attributes): Ending {
    const { table: outer, rowGroup } = this;
    const table = /^(presentation|none)$/.test(role) ? null : new TableWriter(this.out);
    this.table = table;
    this.rowGroup = null;
    return () => {
      table?.end();
      this.table = outer;
      this.rowGroup = rowGroup;
    };
  }

  private openCell(table: TableWriter, name: string, { scope = '', colspan, rowspan }: Attributes): Ending {
    const rows = wholeNumber(rowspan) ?? 1;
    const isColumnHeader = name === 'th' && !/^row/i.test(scope) && this.rowGroup !== 'tfoot';
    table.startCell({
      isHeader: this.rowGroup === 'thead' || /^col/i.test(scope) || isColumnHeader,
      columns: Math.max(1, wholeNumber(colspan) ?? 1),
      // 0 means to the end of the group of rows.
      rows: rows === 0 ? Infinity : Math.max(1, rows),
    });
    return () => table.endCell();
  }
}
