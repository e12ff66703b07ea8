import type { Anchor, AnchorIndex } from './anchor';

// Words are compared without their white space, since readers differ in where they break lines and sentences.

const BLOCK_CHARS = 4096;
/** Loaded on each side of a block, so that a point in it can be judged without its neighbours. */
const MARGIN_CHARS = 400;
const MAX_KEPT_BLOCKS = 256;

/** A candidate has this many letters in common with the anchor, on one side of the point. */
const KEY_LETTERS = 12;
/** A reader may have put this many new letters between the words before and the words after. */
const MAX_INSERTED_LETTERS = 240;

export interface WordMatch {
  bookChar: number;
  /** The share of the anchor's letters that were found around it, 0 to 1. */
  likeness: number;
}

interface Block {
  start: number;
  text: string;
  /** `text` without its white space, made when it is first needed. */
  letters?: string;
}

const lettersOf = (text: string) => text.replace(/[ \n\t\u00a0]+/g, '');

/** The offset in `text` of the letter that has `count` others before it. */
function offsetOfLetter(text: string, count: number): number {
  let offset = 0;
  for (let lacking = count; lacking > 0;) {
    const step = lacking;
    lacking -= lettersOf(text.slice(offset, offset + step)).length;
    offset += step;
    if (offset >= text.length) return text.length;
  }
  while (offset < text.length && lettersOf(text.charAt(offset)) === '') offset++;
  return offset;
}

function sharedAfter(letters: string, at: number, after: string): number {
  if (letters.startsWith(after, at)) return after.length;
  let count = 0;
  while (letters[at + count] === after[count]) count++;
  return count;
}

function sharedBefore(letters: string, at: number, before: string): number {
  if (letters.endsWith(before, at)) return before.length;
  let count = 0;
  while (letters[at - 1 - count] === before[before.length - 1 - count]) count++;
  return count;
}

function occurrences(letters: string, key: string): number[] {
  const found: number[] = [];
  for (let at = key ? letters.indexOf(key) : -1; at >= 0; at = letters.indexOf(key, at + 1)) found.push(at);
  return found;
}

/** The points in `letters` that have the most of the two sides around them. */
function bestPoints(letters: string, before: string, after: string): { points: number[]; shared: number } {
  const beforeKey = before.slice(-KEY_LETTERS);
  const ends = occurrences(letters, beforeKey).map((at) => at + beforeKey.length);
  const scored = occurrences(letters, after.slice(0, KEY_LETTERS)).map((at) => {
    const end = ends.filter((each) => each <= at && at - each <= MAX_INSERTED_LETTERS).at(-1) ?? at;
    // Of two that are otherwise alike, the one with nothing put in between is the better.
    return { at, shared: sharedAfter(letters, at, after) + sharedBefore(letters, end, before) - (end < at ? 0.5 : 0) };
  });
  for (const at of ends)
    scored.push({ at, shared: sharedAfter(letters, at, after) + sharedBefore(letters, at, before) });
  const shared = scored.reduce((most, each) => Math.max(most, each.shared), 0);
  return { points: [...new Set(scored.filter((each) => each.shared === shared).map(({ at }) => at))], shared };
}

/** Finds anchors' words in a stored book, outwards from where they are expected, a block of text at a time. */
export class WordFinder {
  private readonly blocks = new Map<number, Block>();

  /** `reach` is how many characters are searched on each side. `breathe` is awaited before each block. */
  constructor(
    private readonly index: AnchorIndex,
    private readonly reach: number,
    private readonly breathe: () => Promise<void>,
  ) {}

  /** Where the anchor's sound has led to the `expected` point, the next few letters are proof enough. */
  async find(words: NonNullable<Anchor['words']>, expected: number, bySound: boolean): Promise<WordMatch | null> {
    const last = Math.floor(this.index.charLength / BLOCK_CHARS);
    const home = Math.min(last, Math.floor(expected / BLOCK_CHARS));
    const { start, text } = await this.block(home);
    const proof = bySound && words.after ? { before: '', after: words.after.slice(0, KEY_LETTERS) } : words;
    if (text.startsWith(proof.after, expected - start) && text.endsWith(proof.before, expected - start)) {
      return { bookChar: expected, likeness: 1 };
    }

    const [before, after] = [lettersOf(words.before), lettersOf(words.after)];
    let best = null as WordMatch | null;
    const distanceOf = ({ bookChar }: WordMatch) => Math.abs(bookChar - expected);
    for (let away = 0; away * BLOCK_CHARS <= this.reach && (away <= home || home + away <= last); away++) {
      for (const number of new Set([home - away, home + away])) {
        if (number < 0 || number > last) continue;
        const block = await this.block(number);
        const { points, shared } = bestPoints((block.letters ??= lettersOf(block.text)), before, after);
        const likeness = shared / (before.length + after.length);
        if (best && likeness < best.likeness) continue;
        for (const point of points) {
          const match = { bookChar: block.start + offsetOfLetter(block.text, point), likeness };
          if (!best || likeness > best.likeness || distanceOf(match) < distanceOf(best)) best = match;
        }
      }
      // A whole match is final once no block that is left can hold a nearer one. A fair one is after a few blocks more.
      if (best?.likeness === 1 && distanceOf(best) <= away * BLOCK_CHARS + MARGIN_CHARS / 2) break;
      if (best && best.likeness >= 0.5 && away >= 2) break;
    }
    return best;
  }

  private async block(number: number): Promise<Block> {
    let block = this.blocks.get(number);
    if (!block) {
      await this.breathe();
      const start = Math.max(0, number * BLOCK_CHARS - MARGIN_CHARS);
      block = { start, text: await this.index.text(start, (number + 1) * BLOCK_CHARS + MARGIN_CHARS) };
      if (this.blocks.size >= MAX_KEPT_BLOCKS) this.blocks.clear();
      this.blocks.set(number, block);
    }
    return block;
  }
}
