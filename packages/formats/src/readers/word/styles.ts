import { attribute, childrenNamed, descendants, type Element } from '../../markup/tree';
import { child, numberOf, valueOf } from './properties';

/** Word's outline level for body text. */
const BODY_LEVEL = 9;

/** Sets of properties, of which the first that has a property decides it. */
export type Cascade = readonly Element[];

export function propertyOf(cascade: Cascade, name: string): Element | undefined {
  for (const properties of cascade) {
    const property = child(properties, name);
    if (property) return property;
  }
  return undefined;
}

/** A style, with all that it inherits. */
export interface Style {
  /** Its own, and those of the styles that it is based on. */
  ids: (string | undefined)[];
  paragraph: Cascade;
  run: Cascade;
  /** From 0. */
  outlineLevel: number | null;
  /** Of a table: it sets the first row off from the others. */
  marksFirstRow: boolean;
}

const NO_STYLE: Style = { ids: [], paragraph: [], run: [], outlineLevel: null, marksFirstRow: false };

/** Style ids are translated, so a heading is known by its outline level or its built-in name. */
function outlineLevelOf(style: Element): number | null {
  const builtIn = /^heading (\d)$/i.exec(valueOf(child(style, 'name')) ?? '');
  return numberOf(child(child(style, 'ppr'), 'outlinelvl')) ?? (builtIn ? Number(builtIn[1]) - 1 : null);
}

/** What `styles.xml` says. */
export class Styles {
  language: string | undefined;
  private readonly written = new Map<string | undefined, Element>();
  private readonly resolved = new Map<string, Style>();

  /** Takes each child of the part's root. */
  add(element: Element): void {
    this.language ??= valueOf(descendants(element, 'lang')[0]);
    if (element.name === 'style') this.written.set(attribute(element, 'w:styleId'), element);
  }

  /** The style that a `pStyle`, `rStyle` or `tblStyle` names. */
  named(reference: Element | undefined): Style {
    const id = valueOf(reference);
    if (id === undefined) return NO_STYLE;
    if (!this.resolved.has(id)) this.resolved.set(id, this.resolve(id));
    return this.resolved.get(id) ?? NO_STYLE;
  }

  /** The run properties of a run, or of a paragraph's end. `inherited` are those of the paragraph's style. */
  formatOf(run: Element, inherited: Cascade): Cascade {
    if (!child(run, 'rpr')) return inherited;
    // A run in an equation has two sets, of which the second is Word's usual one.
    const own = childrenNamed(run, 'rpr');
    return own.concat(this.named(child(own.at(-1), 'rstyle')).run, inherited);
  }

  /** Null for a paragraph that is no heading. */
  headingLevel(properties: Element | undefined): number | null {
    const level = numberOf(child(properties, 'outlinelvl')) ?? this.named(child(properties, 'pstyle')).outlineLevel;
    return level !== null && level >= 0 && level < BODY_LEVEL ? level + 1 : null;
  }

  private resolve(id: string): Style {
    const line: Element[] = [];
    for (let style = this.written.get(id); style && !line.includes(style);) {
      line.push(style);
      style = this.written.get(valueOf(child(style, 'basedon')));
    }
    const regions = line.flatMap((style) => descendants(style, 'tblstylepr'));
    return {
      ids: line.map((style) => attribute(style, 'w:styleId')),
      paragraph: line.flatMap((style) => child(style, 'ppr') ?? []),
      run: line.flatMap((style) => child(style, 'rpr') ?? []),
      outlineLevel: line.map(outlineLevelOf).find((level) => level !== null) ?? null,
      marksFirstRow: regions.some((region) => attribute(region, 'w:type') === 'firstRow'),
    };
  }
}
