import type { StoredBook } from './bookRows';
import { update, type Statement, type Store } from './store';

type Titled = Pick<StoredBook, 'id' | 'title' | 'ownTitle' | 'date'>;

function isNameFor(title: string, ownTitle: string, date: string | null): boolean {
  const names = [ownTitle, `${ownTitle}, ${date}`];
  return names.includes(title) || names.includes(title.replace(/ \(\d+\)$/, ''));
}

/** Tells the books of one title apart: by their dates if those differ, and else by a number. */
export class Titles {
  /** For the books that were stored and have been renamed. */
  private readonly renamed = new Set<Titled>();
  private readonly taken: Set<string>;

  private constructor(private readonly books: Titled[]) {
    this.taken = new Set(books.map(({ title }) => title));
  }

  static async load(store: Store): Promise<Titles> {
    return new Titles(await store.all<Titled>('SELECT id, title, ownTitle, date FROM books ORDER BY rowid'));
  }

  /** Names a new book, or a stored one whose own title has just been read. With `keep`, that keeps a name that still fits. */
  name({ id, ownTitle, date }: Pick<Titled, 'id' | 'date'> & { ownTitle: string }, { keep = false } = {}): void {
    let book = this.books.find((each) => each.id === id);
    if (book) Object.assign(book, { ownTitle, date });
    else this.books.push((book = { id, title: '', ownTitle, date }));
    if (!keep || !isNameFor(book.title, ownTitle, date)) this.rename(book, ownTitle);

    const namesakes = this.books.filter((each) => each.ownTitle === ownTitle);
    if (namesakes.every((each) => each.date === date)) return;
    for (const each of namesakes) {
      const dated = `${ownTitle}, ${each.date}`;
      if (each.date !== null && !each.title.startsWith(dated)) this.rename(each, dated);
    }
  }

  /** To be written with the rows of the new books, and after them. */
  statements(): Statement[] {
    return [...this.renamed].map(({ id, title }) => update('books', id, { title }));
  }

  renamedIds(): string[] {
    return [...this.renamed].map(({ id }) => id);
  }

  private rename(book: Titled, wanted: string): void {
    this.taken.delete(book.title);
    book.title = wanted;
    for (let copy = 2; this.taken.has(book.title); copy++) book.title = `${wanted} (${copy})`;
    this.taken.add(book.title);
    this.renamed.add(book);
  }
}
