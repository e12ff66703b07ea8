import type { Heading, Page } from './contents';
import { gapLeftMs, isAudioMissing, isInNotableGap } from './gaps';
import { axisOf, type Position } from './position';
import { inOtherMode, type Reading } from './reading';

/** The most sentences shown for one stretch of narration. */
const MAX_NARRATED = 12;

/** A position, and what the listener would call it. */
export interface Whereabouts {
  position: Position;
  heading: Heading | null;
  page: Page | null;
  /** The sentence there, or all that the narrator reads in one go there. Null where there is no text. */
  sentence: string | null;
  /** The present mode has nothing to play here. */
  missing: boolean;
}

async function sentenceAt(reading: Reading, position: Position): Promise<string | null> {
  const { mode, sentences } = reading;
  if ((await gapLeftMs({ ...reading, mode: 'text' }, position)) > 0) return null;
  const texts: string[] = [];
  let row = await sentences.rowAt(Math.min(position.bookChar, sentences.length - 1));
  while (row && (texts.length === 0 || row.bookMs <= position.bookMs)) {
    texts.push(row.sentenceText);
    row = mode === 'audio' && texts.length < MAX_NARRATED ? await sentences.neighbour(row, 1) : null;
  }
  return texts.length > 0 ? texts.join('').trim() : null;
}

export async function locate(reading: Reading, position: Position): Promise<Whereabouts> {
  const inGap = await isInNotableGap(reading, position);
  const axis = axisOf((inGap ? inOtherMode(reading) : reading).mode);
  const search = { axis, at: position[axis], side: 'atOrBefore' } as const;
  const [heading, page, sentence, lacksFile] = await Promise.all([
    reading.index.nearestHeading(search, 6),
    reading.index.nearestPage(search),
    sentenceAt(reading, position),
    isAudioMissing(reading, position),
  ]);
  return { position, heading, page, sentence, missing: inGap || lacksFile };
}
