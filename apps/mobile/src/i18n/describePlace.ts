import {
  lengthOf,
  pageKey,
  percentAt,
  UNITS,
  type Book,
  type GoToRefusal,
  type Heading,
  type Mode,
  type NavigationUnit,
  type Position,
} from '@daisy-player/book';
import type { Notice, PlayerState } from '@daisy-player/playback';
import { t } from '.';
import { lowerFirst } from './describe';
import { listOf, shortened, shownTime, spokenTime, wholePercent } from './quantities';

/** What the eye reads, and what the ear hears, of one value. */
export interface Worded {
  shown: string;
  spoken: string;
}

export function describeUnit(unit: NavigationUnit): Worded {
  const { stops } = UNITS[unit];
  if (stops.kind === 'heading' && unit !== 'heading') {
    const { level } = stops;
    return { shown: t('player.headingUnitShort', { level }), spoken: t('player.headingUnit', { level }) };
  }
  const name = t(`player.units.${unit as Exclude<NavigationUnit, `heading${number}`>}`);
  return { shown: name, spoken: name };
}

export function describeSpeed(value: number): Worded {
  return { shown: t('common.speedShort', { value }), spoken: t('common.speed', { value }) };
}

export function describePercent(percent: number): Worded {
  const value = wholePercent(percent);
  return { shown: t('common.percentShort', { value }), spoken: t('common.percent', { value }) };
}

/** The time in audio mode, and the percent in text mode. */
export function describePosition(book: Book, mode: Mode, position: Position): Worded {
  if (mode === 'text') return describePercent(percentAt(book, mode, position));
  return { shown: shownTime(position.bookMs), spoken: spokenTime(position.bookMs) };
}

export function describePage(label: string | null | undefined): string | null {
  return label ? t('player.page', { label }) : null;
}

/** For a page that the book does not have. Another volume of its set may. */
function describeAbsentPage({ volume }: Book, label: string): string {
  const key = pageKey(label);
  const page = volume?.otherPages.find((each) => pageKey(each.label) === key);
  if (!page) return t('player.noSuchPage', { label });
  return page.volume === null
    ? t('book.volume.pageElsewhere', { label })
    : t('book.volume.pageIn', { label, volume: page.volume });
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
  return listOf([describeHeading(heading), describePercent(percentAt(book, mode, position)).spoken]);
}

/** The field of Go to, which names only what this book has. */
export function describeGoToHint({ pageCount }: Book, mode: Mode): { label: string; hint: string } {
  const kinds =
    pageCount > 0 ? (mode === 'audio' ? 'all' : 'pageOrPercent') : mode === 'audio' ? 'percentOrTime' : 'percent';
  return { label: t(`player.goTo.${kinds}.label`), hint: t(`player.goTo.${kinds}.hint`) };
}

export function describeRefusal(book: Book, typed: string, refusal: GoToRefusal): string {
  if (refusal !== 'no-such-page') return t(`player.goTo.${refusal}`, { length: spokenTime(lengthOf(book, 'audio')) });
  return book.pageCount > 0 || book.volume?.of ? describeAbsentPage(book, typed) : t('player.goTo.noPages');
}

/** Names a landing by what the listener moved by. */
function describeLanding({ book, mode }: PlayerState, { at, unit, label }: Notice & { type: 'landed' }): string {
  const position = describePosition(book, mode, at.position).spoken;
  const page = describePage(at.page?.label);
  if (label !== undefined) return listOf([label, page, position]);
  if (unit === null) return listOf([page, describeHeading(at.heading), position]);
  const { kind } = UNITS[unit].stops;
  if (kind === 'page') return page ?? position;
  if (kind === 'heading') return at.heading?.label ?? position;
  return mode === 'audio' && kind === 'time' ? position : (at.sentence ?? position);
}

export function describeNotice(notice: Notice, state: PlayerState | null): string | null {
  const offer = state?.book.hasAudio && state.book.hasText && t(`player.notice.offerOtherMode.${state.mode}`);
  const withOffer = (text: string) => listOf([text, offer], '. ');
  switch (notice.type) {
    case 'landed':
      return state && describeLanding(state, notice);
    case 'no-next':
    case 'no-previous': {
      const item = lowerFirst(describeUnit(notice.unit).spoken);
      return t(notice.type === 'no-next' ? 'player.notice.noNext' : 'player.notice.noPrevious', { item });
    }
    case 'audio-undecodable':
      return withOffer(t('player.notice.audio-undecodable'));
    case 'audio-missing':
    case 'text-missing': {
      const text = t(`player.notice.${notice.type}.${notice.outcome}`);
      return notice.outcome === 'stopped' ? withOffer(text) : text;
    }
    case 'end-of-book':
      return notice.otherModeGoesOn && state
        ? withOffer(t(`player.notice.endOfMode.${state.mode}`))
        : t('player.notice.end-of-book');
    case 'end-of-volume':
      return null;
    default:
      return t(`player.notice.${notice.type}`);
  }
}
