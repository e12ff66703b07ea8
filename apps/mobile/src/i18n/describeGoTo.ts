import { lengthOf, pageKey, type Book, type GoToRefusal, type Mode } from '@daisy-player/book';
import { t } from '.';
import { spokenTime } from './quantities';

/** The field of Go to, which names only what this book has. */
export function describeGoToHint({ pageCount }: Book, mode: Mode): { label: string; hint: string } {
  const kinds =
    pageCount > 0 ? (mode === 'audio' ? 'all' : 'pageOrPercent') : mode === 'audio' ? 'percentOrTime' : 'percent';
  return { label: t(`player.goTo.${kinds}.label`), hint: t(`player.goTo.${kinds}.hint`) };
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

export function describeRefusal(book: Book, typed: string, refusal: GoToRefusal): string {
  if (refusal !== 'no-such-page') return t(`player.goTo.${refusal}`, { length: spokenTime(lengthOf(book, 'audio')) });
  return book.pageCount > 0 || book.volume?.of ? describeAbsentPage(book, typed) : t('player.goTo.noPages');
}
