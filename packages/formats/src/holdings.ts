import { checkLimit } from '@daisy-player/book';

type Held = 'bookCharacters' | 'bookHeadings' | 'bookParts';

/** Counts what a reader holds of one book, and refuses the book as soon as that passes a limit. */
export class Holdings {
  private readonly counts: Record<Held, number> = { bookCharacters: 0, bookHeadings: 0, bookParts: 0 };

  add(what: Held, count = 1): void {
    checkLimit(what, (this.counts[what] += count));
  }

  checkRoomFor(what: Held, count: number): void {
    checkLimit(what, this.counts[what] + count);
  }
}

/** For a string that is kept. In some engines a long slice holds on to all of the text that it was cut from. */
export function detached(text: string): string {
  return text.length < 13 ? text : [text.slice(0, 1), text.slice(1)].join('');
}
