import { t } from '@/i18n';
import { wholePercent } from '@/i18n/quantities';
import { announce } from '@/stores/announcer';
import { getLibrary, refreshBooks } from '@/stores/books';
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
  await getPlayer().close(bookId);
  await getLibrary().deleteBook(bookId);
  await refreshBooks();
  announce(t('library.deleted', { title }));
}
