import type { BookFolder } from '../folder';
import type { Census } from '../markup/census';
import { ending, setOf, type Attributes, type Grammar } from '../markup/nesting';
import { decoded, textOf } from '../markup/tree';
import type { Element, XmlHandler } from '../markup/xml';
import { hold, type Navigation, type NavigationEntry } from '../outline';

const LABELS = 'text navlabel navinfo doctitle docauthor head';

const NCX: Grammar = {
  empty: setOf('content audio img meta smilcustomtest'),
  ends: new Map([
    ...ending('navlabel content navpoint doctitle docauthor navmap', LABELS),
    ...ending('pagetarget navtarget', `${LABELS} pagetarget navtarget`),
    ...ending('pagelist navlist', `${LABELS} navpoint navmap pagetarget pagelist navtarget navlist`),
  ]),
  // What a label has that is no text is a tag that should have been escaped, and is never closed.
  opaque: setOf(`${LABELS} ncx navmap navpoint pagelist pagetarget navlist navtarget`),
  leftOpen: setOf('navpoint'),
  ignoresCase: true,
};

export const NCX_CENSUS: Census = { limit: 'bookHeadings', names: ['navpoint pagetarget'], leastBytes: 40 };

/** A heading or page whose element is open. */
interface Point {
  name: string;
  /** Where its entry goes. Null for a target in a list of notes or the like. */
  list: NavigationEntry[] | null;
  label: string;
  value: string;
  entry: NavigationEntry | null;
}

/** Reads an NCX. It goes by its points wherever they lie, so that one bad tag costs at most its own point. */
export class NcxReader implements XmlHandler {
  readonly grammar = NCX;
  private readonly headings: NavigationEntry[] = [];
  private readonly pages: NavigationEntry[] = [];
  /** The 2002 edition has no page list, and uses a navList. */
  private readonly oldPages: NavigationEntry[] = [];
  private listsPages = false;
  private readonly tests = new Map<string, string>();
  private readonly points: Point[] = [];
  private unlinked = 0;

  constructor(
    private readonly folder: BookFolder,
    private readonly path: string,
  ) {}

  get navigation(): Navigation {
    const { headings, pages, oldPages, tests, unlinked } = this;
    return { headings, pages: pages.length > 0 ? pages : oldPages, asides: [], tests, unlinked };
  }

  /** A label's own audio is no part of the book's. */
  slim(run: string): string {
    return run.replace(/<audio\s[^<>]*\/>|\splayOrder="\d*"(?=[^<>]*>)/g, '');
  }

  gathers(name: string): boolean {
    return name === 'text';
  }

  element(text: Element): void {
    const point = this.points.at(-1);
    if (point) point.label ||= textOf(text);
  }

  open(name: string, attributes: Attributes): void {
    if (name === 'content') this.addLink(decoded(attributes.src));
    else if (name === 'navlist') this.listsPages = /page/i.test(attributes.class || attributes.id || '');
    else if (name === 'smilcustomtest')
      this.tests.set(decoded(attributes.id), hold(this.folder, decoded(attributes.bookstruct)));
    else if (name === 'navpoint' || name === 'pagetarget' || name === 'navtarget') {
      const others = this.listsPages ? this.oldPages : null;
      const list = name === 'navpoint' ? this.headings : name === 'pagetarget' ? this.pages : others;
      this.points.push({ name, list, label: '', value: decoded(attributes.value), entry: null });
    }
  }

  close(name: string): void {
    const point = this.points.at(-1);
    if (point?.name !== name) return;
    this.points.pop();
    const label = point.label || point.value;
    if (point.entry) point.entry.label = hold(this.folder, label);
    else if (point.list && label) this.unlinked++;
  }

  private addLink(src: string): void {
    const point = this.points.at(-1);
    // The start tag of this link's own point was lost.
    if (!point || point.entry) this.unlinked++;
    else if (src && point.list) {
      const level = point.list === this.headings ? this.points.length : undefined;
      point.list.push((point.entry = { label: '', level, link: this.folder.follow(this.path, src) }));
    }
  }
}
