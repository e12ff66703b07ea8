import type { Bookmark } from './book';
import type { BookIndex } from './bookIndex';
import type { Clip, TextSegment } from './contents';
import { otherMode, type Mode } from './position';
import type { IsOff } from './spans';
import type { SpanTrack } from './spanTrack';
import type { Track } from './track';

export type Direction = 1 | -1;

/** What a mode plays at a time: a clip or a sentence. */
export type Row = Clip | TextSegment;

/** A book as one listener moves through it. */
export interface Reading {
  index: BookIndex;
  clips: Track<Clip>;
  sentences: Track<TextSegment>;
  spans: SpanTrack;
  bookmarks: readonly Bookmark[];
  mode: Mode;
  speechRate: number;
  isOff: IsOff;
  /** Whether steps and time jumps pass over a row, as they do over a kind that the listener has switched off. */
  skips(row: Row): Promise<boolean>;
}

export function trackOf({ mode, clips, sentences }: Reading): Track<Row> {
  return (mode === 'audio' ? clips : sentences) as Track<Row>;
}

export function inOtherMode(reading: Reading): Reading {
  return { ...reading, mode: otherMode(reading.mode) };
}
