import {
  bookEnd,
  bookStart,
  isAudioMissing,
  isInNotableGap,
  positionOf,
  trackOf,
  type Position,
  type Reading,
} from '@daisy-player/book';
import type { Notice } from './api';
import type { Jump } from './moves';

export interface Landing {
  position: Position;
  /** Why the book cannot play on from there. */
  obstacle: Notice | null;
}

export function isAtEnd(reading: Reading, position: Position): boolean {
  const { axis, length } = trackOf(reading);
  return position[axis] >= length;
}

export async function endNotice(reading: Reading, position: Position): Promise<Notice> {
  return { type: 'end-of-book', otherModeGoesOn: await isInNotableGap(reading, position) };
}

export function missingNotice({ mode }: Reading, outcome: 'skipped' | 'stopped'): Notice {
  return { type: `${mode}-missing`, outcome };
}

export async function findLanding(reading: Reading, to: Jump['to']): Promise<Landing> {
  const position = to === 'start' ? bookStart(reading) : to === 'end' ? await bookEnd(reading) : positionOf(to);
  // The book's own edges are named as such, also where a gap lies at one.
  const inGap = typeof to !== 'string' && (await isInNotableGap(reading, position));
  if (inGap || (await isAudioMissing(reading, position)))
    return { position, obstacle: missingNotice(reading, 'stopped') };
  return { position, obstacle: isAtEnd(reading, position) ? await endNotice(reading, position) : null };
}
