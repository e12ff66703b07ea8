import type { TextSegment } from './contents';
import { goesOn, isHeard } from './pieces';
import type { SpanTrack } from './spanTrack';
import type { IsOff, Span } from './spans';
import type { Track } from './track';

/** No more rows than this are searched for the rest of a sentence. */
const MAX_ROWS = 40;

/** The parts of a sentence are joined until they are this long, in characters. */
const FULL = 600;

/** A book's text, as far as speech needs it. */
export interface TextTracks {
  sentences: Track<TextSegment>;
  spans: SpanTrack;
}

/** A sentence in one piece: its rows, with any that are switched off between them, and the spans over them. */
export interface Passage {
  rows: TextSegment[];
  spans: Span[];
  /** The character after it. */
  end: number;
}

export function spansOfRow({ sentences, spans }: TextTracks, row: TextSegment): Promise<Span[]> {
  return spans.over('bookChar', row.bookChar, sentences.endOf(row));
}

/** The nearest row past `row` that is heard, if it is near enough to be part of the same sentence, with those before it. */
async function rowsToNextHeard(tracks: TextTracks, row: TextSegment, direction: 1 | -1, isOff: IsOff) {
  const rows: TextSegment[] = [];
  for (let next: TextSegment | null = row; rows.length < MAX_ROWS;) {
    next = await tracks.sentences.neighbour(next, direction);
    if (!next) break;
    rows.push(next);
    if (isHeard(next, await spansOfRow(tracks, next), isOff)) return rows;
  }
  return [];
}

async function joins(tracks: TextTracks, earlier: TextSegment, later: TextSegment): Promise<boolean> {
  return earlier.sentenceText.length < FULL && goesOn(earlier, later, await spansOfRow(tracks, earlier));
}

/** The sentence that starts with a row. A page number or note that is switched off does not divide it. */
export async function passageFrom(tracks: TextTracks, first: TextSegment, isOff: IsOff): Promise<Passage> {
  const rows = [first];
  let last = first;
  const starts = isHeard(first, await spansOfRow(tracks, first), isOff);
  while (starts && rows.length < MAX_ROWS) {
    const more = await rowsToNextHeard(tracks, last, 1, isOff);
    const next = more.at(-1);
    if (!next || !(await joins(tracks, last, next))) break;
    rows.push(...more);
    last = next;
  }
  const end = tracks.sentences.endOf(last);
  return { rows, spans: await tracks.spans.over('bookChar', first.bookChar, end), end };
}

/** Whether a row is heard as the rest of an earlier one. */
export async function isRestOfSentence(tracks: TextTracks, row: TextSegment, isOff: IsOff): Promise<boolean> {
  const earlier = row.opens === 'nothing' && (await rowsToNextHeard(tracks, row, -1, isOff)).at(-1);
  return earlier ? joins(tracks, earlier, row) : false;
}
