import type { BookIndex } from './bookIndex';
import type { Heading } from './contents';
import { positionOf } from './position';
import type { Reading } from './reading';
import { locate, type Whereabouts } from './whereabouts';
import { BLANK, wordPattern } from './wordPattern';

/** Sentences searched at a time. A batch takes a few milliseconds, so the screen never freezes. */
const BATCH = 1500;

/** A batch also looks at this many sentences of the next, since words can run on into them. */
const OVERLAP = 8;

/** The text of a batch, with what interrupts its sentences blanked out. */
async function searchable(index: BookIndex, from: number, text: string): Promise<string> {
  let [result, done] = ['', 0];
  for (const { kind, startChar, endChar } of await index.spansIn('bookChar', from, from + text.length)) {
    const [start, end] = [Math.max(done, startChar - from), Math.min(text.length, endChar - from)];
    if (start >= end || (kind !== 'pageNumber' && kind !== 'noteReference')) continue;
    result += text.slice(done, start) + BLANK.repeat(end - start);
    done = end;
  }
  return result + text.slice(done);
}

/** Reports the start of each sentence before `to` in which a match starts. Gives where the next batch starts. */
async function searchBatch(
  index: BookIndex,
  pattern: RegExp,
  from: number,
  to: number,
  found: number[],
): Promise<number> {
  const { starts, text } = await index.textFrom(from, BATCH + OVERLAP);
  const [first] = starts;
  if (first === undefined) return Infinity;
  const end = Math.min(to, starts[BATCH] ?? Infinity);
  const words = await searchable(index, first, text);
  pattern.lastIndex = 0;
  for (let match = pattern.exec(words), next = 0; match && first + match.index < end; match = pattern.exec(words)) {
    while ((starts[next] ?? Infinity) <= first + match.index) next++;
    found.push(starts[next - 1] ?? first);
    pattern.lastIndex = (starts[next] ?? Infinity) - first;
  }
  return end;
}

/**
 * Finds the sentences that hold some words, from the one at `bookChar` to the end and then from the start.
 * It gives their starts. `onFound` is given those found so far whenever there are more, and can stop it with false.
 */
export async function findSentences(
  index: BookIndex,
  words: string,
  bookChar: number,
  onFound: (starts: readonly number[]) => boolean = () => true,
): Promise<number[]> {
  const found: number[] = [];
  const pattern = wordPattern(words);
  const [here] = (await index.textFrom(bookChar, 1)).starts;
  if (!pattern || here === undefined) return found;
  for (const [from, to] of [
    [here, Infinity],
    [0, here],
  ] as const) {
    for (let at = from; at < to;) {
      const before = found.length;
      at = await searchBatch(index, pattern, at, to, found);
      if (found.length > before && !onFound(found)) return found;
    }
  }
  return found;
}

/** For a book with no text: the headings that hold some words, in the same order from a time. */
export async function findHeadings(index: BookIndex, words: string, bookMs: number): Promise<Heading[]> {
  const pattern = wordPattern(words);
  const found = (pattern ? await index.headings() : []).filter(({ label }) => pattern && label.search(pattern) >= 0);
  const isAhead = (heading: Heading) => Number(heading.bookMs >= bookMs);
  return found.sort((a, b) => isAhead(b) - isAhead(a) || a.bookMs - b.bookMs);
}

/** A sentence by its start, or a heading. */
export type Hit = number | Heading;

/** Names a hit for a list. Its position is valid in both modes. */
export async function locateHit(reading: Reading, hit: Hit): Promise<Whereabouts> {
  if (typeof hit !== 'number') return { ...(await locate(reading, positionOf(hit))), heading: hit };
  const sentence = await reading.sentences.rowAt(hit);
  if (!sentence) throw new Error('The book has lost its index');
  // Words that were found are shown, though their kind may be switched off.
  return locate({ ...reading, mode: 'text', isOff: () => false }, positionOf(sentence));
}
