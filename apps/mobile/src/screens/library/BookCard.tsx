import type { ListedBook } from '@daisy-player/library';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { askToDeleteBook } from '@/actions/deleteBook';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Words } from '@/components/Words';
import { describePercent, listOf } from '@/i18n/quantities';
import { attempt } from '@/stores/announcer';

export function BookCard({ book, autoFocus }: { book: ListedBook; autoFocus: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: bookId, title, author } = book;
  const format = t(`book.kind.${book.kind}`);
  const percent = describePercent(book.percent);

  const menu = [
    {
      label: t('library.details'),
      hint: t('player.menu.detailsHint'),
      onPress: () => navigation.navigate('BookDetails', { bookId }),
    },
    {
      label: t('common.delete'),
      hint: t('library.deleteHint'),
      destructive: true,
      onPress: () => attempt(askToDeleteBook(bookId)),
    },
  ];

  return (
    <Card
      tiled
      name={title}
      label={listOf([title, author, format, percent.spoken])}
      hint={t('library.openHint')}
      autoFocus={autoFocus}
      menu={menu}
      onPress={() => navigation.navigate('Player', { bookId })}
    >
      <Words size="lead" strong>
        {title}
      </Words>
      {author !== null && <Words color="secondaryText">{author}</Words>}
      <Words size="caption" color="secondaryText">
        {listOf([format, percent.shown], ' · ')}
      </Words>
      <ProgressBar percent={book.percent} />
    </Card>
  );
}
