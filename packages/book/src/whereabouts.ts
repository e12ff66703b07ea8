import type { Heading, Page } from './contents';
import { gapLeftMs, isAudioMissing, isInNotableGap } from './gaps';
import { passageFrom } from './passage';
import { axisOf, type Position } from './position';
import { inOtherMode, type Reading } from './reading';
import { shownText } from './shownText';
import { spansAround, sparing } from './skipping';
import { DEEPEST_LEVEL } from './units';

/** The most sentences shown for one stretch of narration. */
const MAX_NARRATED = 12;

/** A position, and what the listener would call it. */
export interface Whereabouts {
  position: Position;
  heading: Heading | null;
  page: Page | null;
  /** The sentence there, or all that the narrator reads in one go there. Null where there is no text. */
  sentence: string | null;
  /** When the narrator reads `sentence`. Null in text mode, and where more is read than is shown. */
  narration: { fromMs: number; toMs: number } | null;
  /** The present mode has nothing to play here. */
  missing: boolean;
}

const NO_TEXT = { sentence: null, narration: null };

async function sentenceAt(reading: Reading, position: Position): Promise<Pick<Whereabouts, 'sentence' | 'narration'>> {
  const { mode, sentences } = reading;
  if ((await gapLeftMs({ ...reading, mode: 'text' }, position)) > 0) return NO_TEXT;
  const first = await sentences.rowAt(Math.min(position.bookChar, sentences.length - 1));
  if (!first) return NO_TEXT;
  if (mode === 'text') {
    const isOff = sparing(reading.isOff, await spansAround(reading, first));
    const { rows, spans } = await passageFrom(reading, first, isOff);
    return { sentence: shownText(rows, spans, isOff) || shownText(rows, spans), narration: null };
  }
  const rows = [first];
  let last = first;
  let narration: Whereabouts['narration'] = null;
  while (!narration && rows.length < MAX_NARRATED) {
    const next = await sentences.neighbour(last, 1);
    if (next && next.bookMs <= position.bookMs) rows.push((last = next));
    else narration = { fromMs: first.bookMs, toMs: next?.bookMs ?? reading.clips.length };
  }
  const spans = await reading.spans.over('bookChar', first.bookChar, sentences.endOf(last));
  return { sentence: shownText(rows, spans), narration };
}

export async function locate(reading: Reading, position: Position): Promise<Whereabouts> {
  const inGap = await isInNotableGap(reading, position);
  const axis = axisOf((inGap ? inOtherMode(reading) : reading).mode);
  const search = { axis, at: position[axis], side: 'atOrBefore' } as const;
  const [[heading = null], [page = null], text, lacksFile] = await Promise.all([
    reading.index.nearestHeadings(search, DEEPEST_LEVEL),
    reading.index.nearestPages(search),
    sentenceAt(reading, position),
    isAudioMissing(reading, position),
  ]);
  return { position, heading, page, ...text, missing: inGap || lacksFile };
}

/** A heading with those that it stands under, outermost first. */
export async function headingTrail({ index, mode }: Reading, heading: Heading | null): Promise<Heading[]> {
  const axis = axisOf(mode);
  const trail: Heading[] = [];
  for (let next = heading ?? undefined; next;) {
    trail.unshift(next);
    if (next.level === 1) break;
    [next] = await index.nearestHeadings({ axis, at: next[axis], side: 'atOrBefore' }, next.level - 1);
  }
  return trail;
}
