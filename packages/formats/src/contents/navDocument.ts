import type { BookFolder } from '../folder';
import { HTML } from '../markup/htmlGrammar';
import type { Attributes } from '../markup/nesting';
import { attribute, descendants, textOf } from '../markup/tree';
import type { Element, XmlHandler } from '../markup/xml';
import { hold, type Navigation, type NavigationEntry } from '../outline';

/** Reads the navigation document of an EPUB 3. */
export class NavDocumentReader implements XmlHandler {
  readonly grammar = HTML;
  readonly navigation: Navigation = { headings: [], pages: [], asides: [], unlinked: 0 };
  /** Where the entries of the open `nav` go. */
  private list: NavigationEntry[] | null = null;
  /** The open items. One with no link of its own is `waiting`, and leads to the first entry under it. */
  private readonly items: { label: string | null; waiting: boolean }[] = [];

  constructor(
    private readonly folder: BookFolder,
    private readonly path: string,
  ) {}

  gathers(name: string): boolean {
    return (name === 'a' || name === 'span') && this.items.at(-1)?.label === null;
  }

  element(title: Element): void {
    this.items.splice(-1, 1, { label: textOf(title), waiting: true });
    const anchor = [title, ...descendants(title, 'a')].find(({ name }) => name === 'a');
    if (!anchor) return;
    const link = this.folder.follow(this.path, attribute(anchor, 'href'));
    for (const [depth, item] of this.items.entries()) {
      if (item.waiting) this.list?.push({ label: hold(this.folder, item.label ?? ''), level: depth + 1, link });
      item.waiting = false;
    }
  }

  open(name: string, attributes: Attributes): void {
    if (name === 'li') this.items.push({ label: null, waiting: false });
    if (name !== 'nav') return;
    const { headings, pages } = this.navigation;
    const types = (attributes['epub:type'] ?? '').split(' ');
    const list = types.includes('toc') ? headings : types.includes('page-list') ? pages : null;
    this.list = list?.length === 0 ? list : null;
  }

  close(name: string): void {
    if (name === 'li') this.items.pop();
    else if (name === 'nav') this.list = null;
  }
}
