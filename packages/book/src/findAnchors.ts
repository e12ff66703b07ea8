import { withoutRoot, type Anchor, type AnchorIndex } from './anchor';
import { WordFinder } from './anchorWords';
import type { Clip } from './contents';
import { positionOf, type Position } from './position';
import { movedTo } from './track';

const CLIPS_AT_ONCE = 500;

/** The characters searched on each side, for all anchors together and for each at the least. */
const TOTAL_REACH = 4_000_000;
const LEAST_REACH = 50_000;

/** Words that lie further than this from the text of a sound are not what it narrates. */
const SAME_PLACE_CHARS = 200;
/** Words with this likeness outweigh a sound from what may be another recording. */
const SURE_LIKENESS = 0.75;

export interface AnchorSearch {
  /** False for another copy of the book, in which an audio file of the same name may hold something else. */
  sameFiles: boolean;
  /** Awaited often, with the share done. */
  pace(fraction: number): Promise<void>;
}

interface Sought {
  anchor: Anchor;
  /** Where it would be if nothing had changed in its section, or else by its progress. */
  bookMs: number;
  bookChar: number;
  sound?: { clip: Clip; bookMs: number; cost: number };
}

async function expectations(index: AnchorIndex, anchors: Anchor[]): Promise<Sought[]> {
  const sections = await index.sections();
  const bySource = new Map(sections.map((section) => [withoutRoot(section.source, index.root), section]));
  return anchors.map((anchor) => {
    const section = bySource.get(anchor.source);
    return section
      ? {
          anchor,
          bookMs: section.bookMs + Math.min(anchor.offsetMs, section.durationMs),
          bookChar: section.bookChar + Math.min(anchor.charOffset, section.charLength),
        }
      : {
          anchor,
          bookMs: Math.round(anchor.progress * index.lengthMs),
          bookChar: Math.round(anchor.progress * index.charLength),
        };
  });
}

function firstFrom(sorted: { fileMs: number }[], fileMs: number): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle]?.fileMs ?? 0) < fileMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** One pass over the clips serves every anchor. A sound that is played twice is taken where it was expected. */
async function findSounds(index: AnchorIndex, all: Sought[], breathe: () => Promise<void>): Promise<void> {
  const byFile = new Map<string, { fileMs: number; sought: Sought }[]>();
  for (const sought of all) {
    const { audio } = sought.anchor;
    if (!audio) continue;
    const list = byFile.get(index.root + audio.file) ?? [];
    list.push({ fileMs: audio.fileMs, sought });
    byFile.set(index.root + audio.file, list);
  }
  for (const list of byFile.values()) list.sort((a, b) => a.fileMs - b.fileMs);

  for (let from = 0; byFile.size > 0 && from < index.lengthMs;) {
    const clips = await index.clipsFrom(from, CLIPS_AT_ONCE);
    for (const clip of clips) {
      const list = byFile.get(clip.file ?? '');
      if (!list) continue;
      const endMs = clip.beginMs + clip.durationMs;
      for (let next = firstFrom(list, clip.beginMs), each; (each = list[next]) && each.fileMs <= endMs; next++) {
        const { fileMs, sought } = each;
        const bookMs = clip.bookMs + fileMs - clip.beginMs;
        // The very end of a clip is the start of another sound, unless the book ends there.
        const cost =
          Math.abs(bookMs - sought.bookMs) + (fileMs === endMs && bookMs < index.lengthMs ? index.lengthMs : 0);
        if (!sought.sound || cost < sought.sound.cost) sought.sound = { clip, bookMs, cost };
      }
    }
    const last = clips.at(-1);
    from = last && clips.length === CLIPS_AT_ONCE ? last.bookMs + last.durationMs : Infinity;
    await breathe();
  }
}

async function atTime(index: AnchorIndex, bookMs: number): Promise<Position | undefined> {
  const [clip] = await index.clipsFrom(bookMs, 1);
  return clip && movedTo(clip, { bookMs });
}

async function atChar(index: AnchorIndex, bookChar: number): Promise<Position | undefined> {
  const [segment] = await index.segmentsFrom(bookChar, 1);
  return segment && movedTo(segment, { bookChar });
}

async function settle(
  index: AnchorIndex,
  finder: WordFinder,
  sought: Sought,
  sameFiles: boolean,
): Promise<Position | undefined> {
  const { anchor, sound } = sought;
  // A position in missing audio has no sound, but it has a time.
  const hadTime = anchor.audio !== null || anchor.offsetMs > 0;
  const heard = sound ? movedTo(sound.clip, sound) : hadTime ? await atTime(index, sought.bookMs) : undefined;
  const expected = Math.min(
    index.charLength,
    sound && anchor.words?.before ? sound.clip.bookChar + (anchor.audio?.charsIn ?? 0) : sought.bookChar,
  );
  const match =
    anchor.words && index.charLength > 0
      ? await finder.find(anchor.words, Math.max(0, expected), sound !== undefined)
      : null;
  if (!match) {
    // Its words are gone, so it goes to the start of the sentence that has taken their place.
    const [segment] = heard ? [] : await index.segmentsFrom(sought.bookChar, 1);
    return heard ?? (segment ? positionOf(segment) : atTime(index, sought.bookMs));
  }
  if (!heard) return atChar(index, match.bookChar);

  const textOfSound = sound ? expected : heard.bookChar;
  if (Math.abs(match.bookChar - textOfSound) > SAME_PLACE_CHARS) {
    if (match.likeness < SURE_LIKENESS) return heard;
    if (!sound || !sameFiles) return atChar(index, match.bookChar);
  }
  const sectionChar = heard.bookChar - (heard.charOffset ?? 0);
  return { ...heard, bookChar: match.bookChar, charOffset: Math.max(0, match.bookChar - sectionChar) };
}

/**
 * Finds anchors in an index by their sound and their words, and else by their section or progress.
 * Each gets some position. Neither the clips nor the text are ever held whole.
 */
export async function findAnchors(
  index: AnchorIndex,
  anchors: Anchor[],
  { sameFiles, pace }: AnchorSearch,
): Promise<Position[]> {
  if (anchors.length === 0) return [];
  const positions: Position[] = [];
  let done = 0;
  const breathe = () => pace(done / anchors.length);
  const all = await expectations(index, anchors);
  await findSounds(index, all, breathe);

  const finder = new WordFinder(index, Math.max(LEAST_REACH, TOTAL_REACH / anchors.length), breathe);
  // In book order, so that each block of text is loaded once.
  for (const [number, sought] of [...all.entries()].sort(([, a], [, b]) => a.bookChar - b.bookChar)) {
    const position = await settle(index, finder, sought, sameFiles);
    if (!position) throw new Error('The index has neither clips nor sentences');
    positions[number] = position;
    done++;
    await breathe();
  }
  return positions;
}
