import {
  bookEdge,
  charsIn,
  findPage,
  jumpByTime,
  nextStop,
  previousStop,
  type Direction,
  type Mode,
  type NavigationUnit,
  type Position,
} from '@daisy/book';
import type { Notice } from './api';
import type { Session } from './session';

/** Within this long of an item's start, Previous goes to the one before. */
const RESTART_AFTER_MS = 3000;

/** Jumps with less listening than this between them are one jump to Go back. */
const SAME_JUMP_MS = 30_000;

/** Each move gives what the listener is to be told, if anything. */
export type Move = (session: Session) => Promise<Notice | null>;

interface Jump {
  unit?: NavigationUnit;
  /** Go back can undo it. */
  marked: boolean;
  /** Its landing is named even while playing. */
  named?: boolean;
}

function markForGoBack(session: Session): void {
  if (session.listenedMs >= SAME_JUMP_MS) session.backPosition = session.state.position;
  session.listenedMs = 0;
}

async function jump(
  session: Session,
  to: Position | 'start' | 'end',
  { unit, marked, named }: Jump,
): Promise<Notice | null> {
  const { reading } = session;
  const position = typeof to === 'string' ? await bookEdge(reading, to) : to;
  const track = reading.mode === 'audio' ? reading.clips : reading.sentences;
  const atEnd = position[track.axis] >= track.length;
  const inGap = reading.mode === 'audio' && (await reading.clips.rowAt(position.bookMs))?.file === null;
  if (marked) markForGoBack(session);
  await session.land(position, atEnd || inGap ? { playing: false } : {});

  if (atEnd) return { type: 'end-of-book' };
  if (inGap) return { type: 'audio-missing', outcome: 'stopped' };
  if (to === 'start') return { type: 'start-of-book' };
  return named || !session.state.playing
    ? { type: 'landed', at: { ...session.state, position }, unit: unit ?? null }
    : null;
}

/** How far along the mode's axis the listener may be into an item for Previous to pass it. */
function graceOf({ state, options, output }: Session): number {
  if (state.mode === 'audio') return RESTART_AFTER_MS * options.audioSpeed;
  return charsIn(RESTART_AFTER_MS - output.soundedMs(), options.speechRate);
}

export function step(unit: NavigationUnit, direction: Direction): Move {
  return async (session) => {
    const { reading } = session;
    const from = session.state.position;
    if (unit === 'seconds30')
      return jump(session, await jumpByTime(reading, from, direction * 30_000), { unit, marked: false });
    const stop = await (direction > 0
      ? nextStop(reading, unit, from)
      : previousStop(reading, unit, from, graceOf(session)));
    if (!stop) return { type: direction > 0 ? 'no-next' : 'no-previous', unit };
    return jump(session, stop, { unit, marked: unit !== 'sentence' && unit !== 'phrase' });
  };
}

export function jumpMinutes(minutes: number): Move {
  return async (session) =>
    jump(session, await jumpByTime(session.reading, session.state.position, minutes * 60_000), { marked: true });
}

export function jumpTo(position: Position): Move {
  return (session) => jump(session, position, { marked: true });
}

/** Gives null only when there is no such page. */
export function goToPage(label: string): Move {
  return async (session) => {
    const page = await findPage(session.reading, label, session.state.position);
    return page && jump(session, page, { marked: true, named: true });
  };
}

export const goBack: Move = async (session) => {
  const { backPosition } = session;
  if (!backPosition) return { type: 'nowhere-to-go-back' };
  session.listenedMs = Infinity;
  const notice = await jump(session, backPosition, { marked: true });
  session.listenedMs = Infinity;
  return notice;
};

export function setMode(mode: Mode): Move {
  return async (session) => {
    const { book } = session.state;
    if (mode === session.state.mode || !book.hasAudio || !book.hasText) return null;
    // Stopping the output first brings the place up to date.
    session.follow({ mode });
    await Promise.all([session.saver.save(), session.relocate()]);
    return null;
  };
}
