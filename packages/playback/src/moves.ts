import {
  charsIn,
  edgeOf,
  escapeFrom,
  findTarget,
  furtherStop,
  isSamePosition,
  jumpByTime,
  nextStop,
  previousStop,
  UNITS,
  type Direction,
  type GoToRefusal,
  type Heading,
  type NavigationUnit,
  type Position,
  type Reading,
  type Span,
  type Stop,
  type Whereabouts,
} from '@daisy-player/book';
import type { Notice } from './api';
import type { History, JumpKind } from './history';

/** Within this long of an item's start, Previous goes to the one before. */
const RESTART_AFTER_MS = 3000;

/** Where a move starts from. */
export interface Origin {
  reading: Reading;
  position: Position;
  history: Pick<History, 'places' | 'repeatedLanding'>;
  audioSpeed: number;
  /** How long the present sentence has been sounding. */
  soundedMs: number;
}

export interface Jump {
  to: Position | 'start' | 'end';
  kind: JumpKind;
  /** What the landing is named by. Without one it is the page, heading and time. */
  unit?: NavigationUnit;
  /** The time of the press, for a Previous. */
  previousAt?: number;
  /** What was chosen, where several headings or pages share the position. */
  names?: Partial<Pick<Whereabouts, 'heading' | 'page'>>;
  /** Of the bookmark that a step led to. */
  label?: string;
  /** The landing is named even while the book plays. */
  announced?: boolean;
  /** Told in place of the landing's name. */
  notice?: Notice;
}

/** Finds where a command leads, or else what to tell the listener. It changes nothing. Null is no move and no word. */
export type Move = (origin: Origin) => Promise<Jump | Notice | null>;

const JUMP_KINDS = { row: 'nudge', paragraph: 'nudge', heading: 'browse', page: 'browse', bookmark: 'leap' } as const;

const namesOf = (stop: Position | Stop): Jump['names'] => ('level' in stop ? { heading: stop } : {});

/** How far along the mode's axis the listener may be into an item for Previous to pass it. */
function graceOf({ reading, audioSpeed, soundedMs }: Origin): number {
  if (reading.mode === 'audio') return RESTART_AFTER_MS * audioSpeed;
  return charsIn(RESTART_AFTER_MS - soundedMs, reading.speechRate);
}

async function stepByTime({ reading, position }: Origin, ms: number, count: number): Promise<Jump['to']> {
  let to: Jump['to'] = position;
  for (let left = count; left > 0 && typeof to !== 'string'; left--) to = await jumpByTime(reading, to, ms);
  return to;
}

/** `count` presses of Previous or Next. `pressedAt` is the time of the first. */
export function step(unit: NavigationUnit, direction: Direction, pressedAt: number, count = 1): Move {
  const { stops } = UNITS[unit];
  return async (origin) => {
    const { reading, position, history } = origin;
    if (stops.kind === 'time') {
      return { to: await stepByTime(origin, direction * stops.ms, count), kind: 'nudge', unit };
    }
    const landing = direction < 0 ? history.repeatedLanding(pressedAt) : null;
    const from = landing ?? position;
    const nearest = await (direction > 0
      ? nextStop(reading, stops, from)
      : previousStop(reading, stops, from, landing ? 0 : graceOf(origin)));
    const jumpTo = (to: Stop): Jump => ({
      to,
      kind: JUMP_KINDS[stops.kind],
      unit,
      names: namesOf(to),
      label: 'bookId' in to ? to.label : undefined,
      previousAt: direction < 0 ? pressedAt : undefined,
    });
    if (nearest) return jumpTo(await furtherStop(reading, stops, nearest, direction, count - 1));

    const notice = { type: direction > 0 ? 'no-next' : 'no-previous', unit } as const;
    // In the first item there is none before, but it can still be restarted.
    const first = direction < 0 && (await previousStop(reading, stops, from, -1));
    return first ? { ...jumpTo(first), notice } : notice;
  };
}

/** The lengths of jump that the listener is offered. */
export const MINUTE_STEPS = [1, 2, 5, 10, 20, 30, 40, 50, 60] as const;

export function jumpMinutes(minutes: number): Move {
  return async ({ reading, position }) => ({ to: await jumpByTime(reading, position, minutes * 60_000), kind: 'leap' });
}

export function jumpTo(target: Position | Heading): Move {
  return async () => ({ to: target, kind: 'leap', names: namesOf(target) });
}

/** `onRefusal` is told why, if what was typed leads nowhere. */
export function goTo(typed: string, onRefusal: (refusal: GoToRefusal) => void): Move {
  return async ({ reading, position }) => {
    const target = await findTarget(reading, typed, position);
    if ('to' in target)
      return { to: target.to, kind: 'leap', names: target.page && { page: target.page }, announced: true };
    onRefusal(target.refusal);
    return null;
  };
}

export function skip(span: Span): Move {
  return async ({ reading, position }) => {
    const to = await escapeFrom(reading, span, position);
    return to && { to, kind: 'escape', unit: 'sentence' };
  };
}

export function readNote(note: Span): Move {
  return async ({ reading }) => {
    const to = await edgeOf(reading, note, 'start');
    return to && { to, kind: 'leap', unit: 'sentence' };
  };
}

export const goBack: Move = async ({ history, position }) => {
  const place = history.places.find((each) => !isSamePosition(each, position));
  return place ? { to: place, kind: 'return' } : { type: 'nowhere-to-go-back' };
};
