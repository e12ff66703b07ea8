import { lengthOf } from '@daisy-player/book';
import type { BookDetails } from '@daisy-player/library';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { askToDeleteBook } from '@/actions/deleteBook';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { Group } from '@/components/Group';
import { Heading } from '@/components/Heading';
import { Pending } from '@/components/Pending';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { Words } from '@/components/Words';
import { useLoaded } from '@/hooks/useLoaded';
import { t as translate } from '@/i18n';
import { describeWarnings } from '@/i18n/describe';
import { languageName } from '@/i18n/languageName';
import { describePercent, shownSize, spokenTime } from '@/i18n/quantities';
import type { ScreenProps } from '@/navigation/routes';
import { attempt } from '@/stores/announcer';
import { getLibrary } from '@/stores/books';

/** In the order shown. A fact that the book lacks is left out. */
function factsOf(book: BookDetails) {
  return [
    ['missing', describeWarnings(book.warnings)],
    ['author', book.author],
    ['format', translate(`book.kind.${book.kind}`)],
    ['language', book.language && languageName(book.language)],
    ['publisher', book.publisher],
    ['date', book.date],
    ['length', book.hasAudio && spokenTime(lengthOf(book, 'audio'))],
    ['pages', book.pageCount > 0 && String(book.pageCount)],
    ['progress', describePercent(book.percent).shown],
    ['bookmarks', String(book.bookmarkCount)],
    ['size', shownSize(book.sizeBytes)],
    ['identifier', book.identifier],
    ['fileName', book.fileName],
    [
      'added',
      new Date(book.importedAt).toLocaleDateString(undefined, { year: 'numeric', month: 'long', day: 'numeric' }),
    ],
  ] as const;
}

export function BookDetailsScreen({ route }: ScreenProps<'BookDetails'>) {
  const { t } = useTranslation();
  const { bookId } = route.params;
  const { value: book, failure, reload } = useLoaded(useCallback(() => getLibrary().details(bookId), [bookId]));

  return (
    <Screen loading={book === undefined && !failure}>
      <Scroller>
        {book === undefined && <Pending failure={failure} onRetry={reload} />}
        {book === null && <EmptyState icon="book-outline" title={t('library.noSuchBook')} />}
        {book && (
          <>
            <Heading autoFocus title={book.title} />
            {book.filesGone && <Words color="error">{t('book.error.files-gone')}</Words>}
            <Group>
              {factsOf(book).map(([name, value]) =>
                value ? <Fact key={name} name={t(`library.fact.${name}`)} value={value} /> : null,
              )}
            </Group>
            <Button
              look="destructive"
              icon="trash-outline"
              label={t('library.deleteBook')}
              hint={t('library.deleteHint')}
              onPress={() => attempt(askToDeleteBook(bookId))}
            />
          </>
        )}
      </Scroller>
    </Screen>
  );
}
