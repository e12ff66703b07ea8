import { escapeUTF8 } from 'entities/escape';
import { AUTHOR, libraryBooks, type LibraryBook } from './books';
import type { Failure } from './failures';

export const PATRON = { username: 'patron', password: 'open & <shut>' };

export class Fault extends Error {}

export interface Visit {
  /** How many steps of the handshake are done. */
  steps: number;
  /** The books whose metadata was asked for. */
  described: Set<string>;
}

interface Setting {
  origin: string;
  failure: Failure | null;
}

const HANDSHAKE = ['logOn', 'getServiceAttributes', 'setReadingSystemAttributes'];

const label = (text: string) => `<label xml:lang="en"><text>${escapeUTF8(text)}</text></label>`;

/** The lending rules of a strict DAISY Online 1.0 service. */
export class Lender {
  readonly books = libraryBooks();
  readonly issued = new Set<string>();
  pageSize = Infinity;
  /** The address that a file is listed under. */
  addressOf = (path: string, book: LibraryBook, origin: string) => (book.sloppy ? path : origin + path);

  /** Gives the content of the response element. */
  answer(operation: string, fields: Record<string, string | undefined>, visit: Visit, setting: Setting): string {
    const result = (value: boolean) => `<${operation}Result>${value}</${operation}Result>`;
    if (operation === 'logOn') {
      visit.steps = Number(fields.username === PATRON.username && fields.password === PATRON.password);
      visit.described.clear();
      return result(visit.steps === 1);
    }
    if (visit.steps === 0) throw new Fault('noActiveSession');
    if (visit.steps < HANDSHAKE.length) {
      visit.steps = operation === HANDSHAKE[visit.steps] ? visit.steps + 1 : 0;
      if (visit.steps === 0) throw new Fault('invalidOperation');
      return operation === 'getServiceAttributes' ? '<serviceAttributes/>' : result(true);
    }
    if (operation === 'getContentList')
      return this.list(fields.id, Number(fields.firstItem), Number(fields.lastItem), setting);

    const book = this.books.find(({ id }) => id === fields.contentID);
    if (!book || (operation === 'returnContent' && !book.requiresReturn)) throw new Fault('invalidParameter');
    switch (operation) {
      case 'getContentMetadata':
        visit.described.add(book.id);
        return `<contentMetadata requiresReturn="${book.requiresReturn}"><metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
          <dc:title>${book.title}</dc:title><dc:creator>${AUTHOR}</dc:creator>
          ${book.protected ? '<meta name="pdtb2:specVersion" content="2005-1"/>' : ''}</metadata></contentMetadata>`;
      case 'issueContent':
        if (!visit.described.has(book.id)) throw new Fault('invalidOperation');
        this.issued.add(book.id);
        return result(true);
      case 'getContentResources':
        if (!this.issued.has(book.id)) throw new Fault('invalidOperation');
        return this.resources(book, setting);
      case 'returnContent':
        this.issued.delete(book.id);
        return result(true);
      default:
        throw new Fault('operationNotSupported');
    }
  }

  private list(id: string | undefined, first: number, last: number, { failure }: Setting): string {
    if (id !== 'issued' && id !== 'new' && id !== 'expired') throw new Fault('invalidParameter');
    const loans = failure === 'overdue' ? 'expired' : 'issued';
    const all = this.books.filter((book) => (this.issued.has(book.id) ? loans : 'new') === id);
    const page = last >= all.length ? [] : all.slice(first, last < 0 ? undefined : last + 1).slice(0, this.pageSize);
    const items = page.map((book) => `<contentItem id="${escapeUTF8(book.id)}">${label(book.title)}</contentItem>`);
    return `<contentList id="${id}" totalItems="${all.length}">${items.join('')}</contentList>`;
  }

  private resources(book: LibraryBook, { origin, failure }: Setting): string {
    const odd = failure === 'oddAddresses' ? '&key[0]={a|b}^100%' : '';
    const scale = failure === 'smallSizes' ? 0.9 : failure === 'cutAtHost' ? 1.1 : 1;
    const unit = failure === 'roundedSizes' ? 1024 : 1;
    const rows = [...book.files].map(([name, data]) => {
      const uri = this.addressOf(`/file?${new URLSearchParams({ book: book.id, name })}${odd}`, book, origin);
      const size = book.sloppy ? 0 : unit * Math.ceil((scale * Buffer.byteLength(data)) / unit);
      return `<resource uri="${escapeUTF8(uri)}" mimeType="application/octet-stream" size="${size}" localURI="${encodeURI(name)}"/>`;
    });
    return `<resources>${rows.join('')}</resources>`;
  }
}
