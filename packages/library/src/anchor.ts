import { movedTo, type BookContents, type Position, type Section } from '@daisy/book';
import { readIndex } from './indexReading';
import type { Store } from './store';

const ANCHOR_CHARS = 60;

/** A position in terms of the book's source files, by which it is found again when a better reader has indexed them. */
export interface Anchor {
  /** The section's source file, and the offsets that the position had in it. They choose among matches. */
  source: string;
  offsetMs: number;
  charOffset: number;
  audio: { file: string; fileMs: number } | null;
  /** The words from the position on. Empty at the end of the text, and null with no text. */
  words: string | null;
}

export async function anchorOf(store: Store, indexId: number, position: Position): Promise<string> {
  const index = readIndex(store, indexId);
  const [section, [clip], segments] = await Promise.all([
    store.first<Section>(
      'SELECT source FROM sections WHERE indexId = ? AND "index" = ?',
      indexId,
      position.sectionIndex,
    ),
    position.offsetMs === null ? [] : index.clipsFrom(position.bookMs, 1),
    position.charOffset === null ? [] : index.segmentsFrom(position.bookChar, 4),
  ]);
  const [first] = segments;
  const text = segments.filter((each) => each.sectionIndex === first?.sectionIndex).map((each) => each.sentenceText);
  const from = position.bookChar - (first?.bookChar ?? 0);
  const anchor: Anchor = {
    source: section?.source ?? '',
    offsetMs: position.offsetMs ?? 0,
    charOffset: position.charOffset ?? 0,
    audio: clip?.file ? { file: clip.file, fileMs: clip.beginMs + position.bookMs - clip.bookMs } : null,
    words: first ? text.join('').slice(from, from + ANCHOR_CHARS) : null,
  };
  return JSON.stringify(anchor);
}

function leastBy<Item>(items: Item[], cost: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>((best, item) => (best && cost(best) <= cost(item) ? best : item), undefined);
}

function lastUpTo<Row>(rows: Row[], isPast: (row: Row) => boolean): Row | undefined {
  const past = rows.findIndex(isPast);
  return past < 0 ? rows.at(-1) : rows[Math.max(0, past - 1)];
}

/** Gives the function that finds anchors in a book that has been read again. It always finds some position. */
export function anchorResolver({ metadata, sections, clips, segments }: BookContents): (anchor: string) => Position {
  const text = segments.map(({ sentenceText }) => sentenceText).join('');

  function atTime(bookMs: number): Position | undefined {
    const clip = lastUpTo(clips, (each) => each.bookMs > bookMs);
    return clip && movedTo(clip, { bookMs });
  }

  function atChar(bookChar: number): Position | undefined {
    const segment = lastUpTo(segments, (each) => each.bookChar > bookChar);
    return segment && movedTo(segment, { bookChar });
  }

  function findAudio({ file, fileMs }: NonNullable<Anchor['audio']>, expected: number): number | undefined {
    const holders = clips.filter(
      (clip) => clip.file === file && clip.beginMs <= fileMs && fileMs <= clip.beginMs + clip.durationMs,
    );
    return leastBy(
      holders.map((clip) => ({ at: clip.bookMs + fileMs - clip.beginMs })),
      ({ at }) => Math.abs(at - expected),
    )?.at;
  }

  /** A reader may now speak more or less between the words, so fewer and fewer of them are tried. */
  function findWords(words: string, expected: number): number | undefined {
    if (words === '') return text.length;
    const letters = Array.from(words.replace(/\s/g, ''), (letter) => letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'));
    for (const count of [letters.length, 24, 12]) {
      const matches = [...text.matchAll(new RegExp(letters.slice(0, count).join('\\s*'), 'g'))];
      if (matches.length > 0) return leastBy(matches, ({ index }) => Math.abs(index - expected))?.index;
    }
    return undefined;
  }

  return (json) => {
    const anchor = JSON.parse(json) as Anchor;
    const section = sections.find(({ source }) => source === anchor.source) ?? sections[0];
    const expectedMs = (section?.bookMs ?? 0) + Math.min(anchor.offsetMs, section?.durationMs ?? 0);
    const expectedChar = (section?.bookChar ?? 0) + Math.min(anchor.charOffset, section?.charLength ?? 0);
    const bookMs = anchor.audio ? findAudio(anchor.audio, expectedMs) : undefined;
    const bookChar = anchor.words !== null && metadata.hasText ? findWords(anchor.words, expectedChar) : undefined;

    const inAudio = bookMs === undefined ? undefined : atTime(bookMs);
    const inText = bookChar === undefined ? undefined : atChar(bookChar);
    if (inAudio && inText) {
      const charOffset = Math.max(0, inText.bookChar - (sections[inAudio.sectionIndex]?.bookChar ?? 0));
      return { ...inAudio, bookChar: inText.bookChar, charOffset };
    }
    const found = inAudio ?? inText ?? atTime(expectedMs) ?? atChar(expectedChar);
    if (!found) throw new Error('A book has clips or sentences');
    return found;
  };
}
