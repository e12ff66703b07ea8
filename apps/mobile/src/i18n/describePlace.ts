import {
  lengthOf,
  percentAt,
  UNITS,
  type Book,
  type Heading,
  type Mode,
  type NavigationUnit,
  type Position,
} from '@daisy-player/book';
import type { PlayerState } from '@daisy-player/playback';
import { t } from '.';
import { describePercent, listOf, sameWords, shortened, shownTime, spokenTime, type Worded } from './quantities';

export function describeUnit(unit: NavigationUnit): Worded {
  const { stops } = UNITS[unit];
  if (stops.kind === 'heading' && unit !== 'heading') {
    const { level } = stops;
    return { shown: t('player.headingUnitShort', { level }), spoken: t('player.headingUnit', { level }) };
  }
  return sameWords(t(`player.units.${unit as Exclude<NavigationUnit, `heading${number}`>}`));
}

/** The time in audio mode, and the percent in text mode. */
export function describePosition(book: Book, mode: Mode, position: Position): Worded {
  if (mode === 'text') return describePercent(percentAt(book, mode, position));
  return { shown: shownTime(position.bookMs), spoken: spokenTime(position.bookMs) };
}

export function describePage(label: string | null | undefined): string | null {
  return label ? t('player.page', { label }) : null;
}

/** The page, then the time out of the book's length, or the percent. */
export function describeProgress({ book, mode, position, page }: PlayerState): string {
  const { spoken } = describePosition(book, mode, position);
  const progress =
    mode === 'text' ? spoken : t('player.timeOf', { time: spoken, length: spokenTime(lengthOf(book, mode)) });
  return listOf([describePage(page?.label), progress]);
}

/** Some books put a whole paragraph in a heading. Where a place is named, the rest of the name must not wait for it. */
export function describeHeading(heading: Heading | null): string | null {
  return heading && shortened(heading.label, 120);
}

export function describeWhereAmI(state: PlayerState, trail: Heading[], timeLeftMs: number): string {
  // Seconds matter only near the end.
  const rounded = (ms: number) => spokenTime(ms > 600_000 ? Math.round(ms / 60_000) * 60_000 : ms);
  const { sleepTimer } = state;
  return listOf(
    [
      listOf(trail.map(describeHeading)),
      describeProgress(state),
      t('player.timeLeft', { time: rounded(timeLeftMs) }),
      sleepTimer && t('player.sleepIn', { time: rounded(sleepTimer.endsAt - Date.now()) }),
    ],
    '. ',
  );
}

export function describeOpening({ book, mode, position, heading }: PlayerState): string {
  return listOf([describeHeading(heading) ?? book.title, describePercent(percentAt(book, mode, position)).spoken]);
}
