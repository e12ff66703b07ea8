/** A text has shown its spelling by then, in characters. It bounds the time and memory that a long one takes. */
const MAX_LEARNT = 2_000_000;

const WORD = /[\p{L}\p{M}]+(?:[-‐][\p{L}\p{M}]+)*/gu;

/** As in "pre- and post-war". */
const CONJUNCTION = /^(and|or|to|und|oder|bzw|och|og|eller|ja|tai) /;

/** Learns a text's words, to tell a hyphen that belongs to its word from one that only divides it at a line's end. */
export class Spelling {
  private learnt = 0;
  private readonly tokens = new Set<string>();
  /** In lower case: each word, and each pair that a hyphen joins. */
  private readonly known = new Set<string>();
  private afterHyphen = false;

  /** Takes the lines in order. The halves of a divided word are no evidence. */
  learn(line: string): void {
    if (this.learnt > MAX_LEARNT || line === '') return;
    this.learnt += line.length;
    const isDivided = /[-‐\u00ad]$/.test(line.slice(-1));
    for (const token of line.split(' ').slice(Number(this.afterHyphen), isDivided ? -1 : undefined)) {
      if (this.tokens.has(token)) continue;
      this.tokens.add(token);
      for (const compound of token.toLowerCase().match(WORD) ?? []) {
        compound.split(/[-‐]/).forEach((word, index, words) => {
          this.known.add(word);
          if (index > 0) this.known.add(`${words[index - 1]}-${word}`);
        });
      }
    }
    this.afterHyphen = isDivided;
  }

  /** A line that ends in a hyphen, as it is written when `next` follows on the same line. */
  rejoin(line: string, next: string): string {
    const [, outerLeft, left = ''] = /([\p{L}\d][-‐])?([\p{L}\p{M}]*)[-‐]$/u.exec(line.slice(-40)) ?? [];
    const [, right = '', outerRight] = /^([\p{L}\p{M}]*)([-‐]\p{L})?/u.exec(next) ?? [];
    if (!left || !right) return CONJUNCTION.test(next) ? `${line} ` : line;

    const has = (word: string) => this.known.has(word.toLowerCase());
    const closed = line.slice(0, -1);
    if (has(`${left}-${right}`)) return line;
    // Typesetters divide a compound at its own hyphens: "day-to-day" stays, though the text has "today".
    const isCompound = Boolean(outerLeft ?? outerRight);
    const areWords = has(left) && has(right);
    if (has(left + right)) return isCompound && (areWords || left.length <= 2) ? line : closed;
    if (CONJUNCTION.test(next)) return `${line} `;
    const changesCase = (left === left.toUpperCase() ? /\p{Ll}/u : /^\p{Lu}/u).test(right);
    return isCompound || changesCase || (areWords && Math.min(left.length, right.length) > 2) ? line : closed;
  }
}
