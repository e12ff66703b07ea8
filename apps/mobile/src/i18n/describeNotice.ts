import { isDual, UNITS } from '@daisy-player/book';
import type { Notice, PlayerState } from '@daisy-player/playback';
import { t } from '.';
import { lowerFirst } from './describe';
import { describeHeading, describePage, describePosition, describeUnit } from './describePlace';
import { listOf } from './quantities';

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
  const offer = state && isDual(state.book) && t(`player.notice.offerOtherMode.${state.mode}`);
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
