import { t } from '@/i18n';
import { wholePercent } from '@/i18n/quantities';
import { announce } from '@/stores/announcer';
import { getLibrary, refreshBooks, takeOffList } from '@/stores/books';
import { confirm } from '@/stores/dialogs';
import { getPlayer } from '@/stores/engine';
import { showLibrary } from './navigation';

export async function askToDeleteBook(bookId: string): Promise<void> {
  const book = await getLibrary().details(bookId);
  if (!book) return refreshBooks();
  const { title, percent, bookmarkCount } = book;
  const agreed = await confirm({
    title: t('library.deleteTitle', { title }),
    message: t('library.deleteMessage', { percent: wholePercent(percent), count: bookmarkCount }),
    action: { label: t('common.delete'), hint: t('library.deleteHint'), destructive: true },
  });
  if (!agreed) return;
  showLibrary();
  takeOffList(bookId);
  const closing = getPlayer().close(bookId);
  const deleting = getLibrary().deleteBook(bookId);
  announce(t('library.deleted', { title }));
  await Promise.all([closing, deleting]).finally(refreshBooks);
}
