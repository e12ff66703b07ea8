import type { Page } from './contents';
import { inPlainSigns, pageKey } from './pageKey';
import { axisOf, type Position } from './position';
import { trackOf, type Reading, type Row } from './reading';
import { movedTo, type Track } from './track';

const PERCENT = /^([-+]?\d*[.,]?\d+) *(?:[%٪]|per ?cent)$|^[%٪] *(\d*[.,]?\d+)$/;
const TIME = /^(?:(\d+):([0-5]?\d)|(\d+)):([0-5]\d)$/;

/** Why what was typed leads nowhere. */
export type GoToRefusal = 'no-such-page' | 'percent-out-of-range' | 'not-a-time' | 'time-past-end' | 'no-times';

export type GoToTarget = { to: Position | 'end'; page?: Page } | { refusal: GoToRefusal };

/** Where numbering starts again a label comes twice, and asking again leads to the next. */
export async function findPage({ index, mode }: Reading, label: string, from: Position): Promise<Page | null> {
  const axis = axisOf(mode);
  // A page's key has no signs, so 50% would find page 50, -5 page 5, and 2:30 page 2-30.
  const signs = (text: string) =>
    inPlainSigns(text)
      .match(/^\s*-|[%٪:]/g)
      ?.join('')
      .trim();
  const pages = (await index.pagesByKey(pageKey(label))).filter(
    (page) => !signs(label) || signs(page.label) === signs(label),
  );
  return pages.find((each) => each[axis] > from[axis]) ?? pages[0] ?? null;
}

async function pointOn<Item extends Row>(track: Track<Item>, at: number): Promise<GoToTarget> {
  const row = await track.rowAt(at);
  return { to: row ? movedTo(row, { [track.axis]: at }) : 'end' };
}

/** Reads a page label, a percent such as `50%`, or a time such as `2:30` or `1:05:00`. A label that the book has wins. */
export async function findTarget(reading: Reading, typed: string, from: Position): Promise<GoToTarget> {
  const page = await findPage(reading, typed, from);
  if (page) return { to: page, page };

  const text = inPlainSigns(typed).trim();
  const percent = PERCENT.exec(text);
  if (percent) {
    const share = Number((percent[1] ?? percent[2])?.replace(',', '.'));
    const track = trackOf(reading);
    // Rounded up, since the percent that is then said is rounded down.
    return share >= 0 && share <= 100
      ? pointOn(track, Math.ceil((share * track.length) / 100))
      : { refusal: 'percent-out-of-range' };
  }

  if (!text.includes(':')) return { refusal: 'no-such-page' };
  if (reading.clips.length === 0) return { refusal: 'no-times' };
  const [, hours = 0, minutes, onlyMinutes, seconds] = TIME.exec(text) ?? [];
  if (seconds === undefined) return { refusal: 'not-a-time' };
  const ms = 1000 * (3600 * Number(hours) + 60 * Number(minutes ?? onlyMinutes) + Number(seconds));
  return ms > reading.clips.length ? { refusal: 'time-past-end' } : pointOn(reading.clips, ms);
}
