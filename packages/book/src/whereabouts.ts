import type { Heading, Page } from './contents';
import { gapLeftMs, isAudioMissing, isInNotableGap } from './gaps';
import { passageFrom } from './passage';
import { axisOf, type Position } from './position';
import { inOtherMode, type Reading } from './reading';
import { shownText } from './shownText';
import { spansAround, sparing } from './skipping';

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
  const first = await sentences.rowAt(Math.min(position.bookChar, sentences.length - 1));
  if (!first) return null;
  if (mode === 'text') {
    const isOff = sparing(reading.isOff, await spansAround(reading, first));
    const { rows, spans } = await passageFrom(reading, first, isOff);
    return shownText(rows, spans, isOff) || shownText(rows, spans);
  }
  const rows = [first];
  let last = first;
  while (rows.length < MAX_NARRATED) {
    const next = await sentences.neighbour(last, 1);
    if (!next || next.bookMs > position.bookMs) break;
    rows.push((last = next));
  }
  return shownText(rows, await reading.spans.over('bookChar', first.bookChar, sentences.endOf(last)));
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
