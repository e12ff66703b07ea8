import { DEEPEST_LEVEL, type Heading, type Page, type Position } from '@daisy-player/book';

/** A heading or a page. */
export interface Target {
  label: string;
  /** Null for a page. */
  level: number | null;
  /** Among the book's headings, or among its pages. */
  order: number;
}

/** Makes the rows of headings and pages, in reading order, and tells each heading which page it is on. */
export class Landmarks {
  /** The label of the last page so far. */
  page: string | null = null;
  private headings: Heading[] = [];
  private pages: Page[] = [];
  /** The headings at the last position, where a page may yet start. */
  private waiting: Heading[] = [];

  add({ label, level, order }: Target, at: Position): void {
    const [last] = this.waiting;
    if (last && (last.bookMs !== at.bookMs || last.bookChar !== at.bookChar)) this.moveOn();
    if (level !== null) this.waiting.push({ ...at, order, level: Math.min(DEEPEST_LEVEL, level), label, page: null });
    else {
      this.pages.push({ ...at, order, label });
      this.page = label;
    }
  }

  /** Says that nothing more starts at the last position. */
  moveOn(): void {
    for (const heading of this.waiting) {
      heading.page = this.page;
      this.headings.push(heading);
    }
    this.waiting = [];
  }

  /** Gives the rows that are finished, and forgets them. */
  release(): { headings: Heading[]; pages: Page[] } {
    const { headings, pages } = this;
    [this.headings, this.pages] = [[], []];
    return { headings, pages };
  }
}
