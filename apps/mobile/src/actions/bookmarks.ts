import type { Bookmark } from '@daisy-player/book';
import type { PlayerState } from '@daisy-player/playback';
import { t } from '@/i18n';
import { announce } from '@/stores/announcer';
import { getLibrary } from '@/stores/books';
import { confirm, showDialog } from '@/stores/dialogs';

const labelField = () => ({ label: t('player.bookmarks.label'), hint: t('player.bookmarks.labelHint') });
const saveButton = () => ({ label: t('common.save'), hint: t('player.bookmarks.saveHint') });

function defaultLabel({ heading, book }: PlayerState): string {
  return heading?.label ?? book.title;
}

function store(at: PlayerState, label: string) {
  return getLibrary().bookmarks.add(at.book.id, at.position, label || defaultLabel(at));
}

export async function addBookmark(at: PlayerState): Promise<void> {
  await store(at, '');
  announce(t('player.bookmarks.added'));
}

/** The bookmark is at `at`, however long the typing takes. */
export function askToAddBookmark(at: PlayerState, onChange: () => void): void {
  showDialog({
    title: t('player.bookmarks.add'),
    message: t('player.bookmarks.addMessage', { label: defaultLabel(at) }),
    field: labelField(),
    submit: saveButton(),
    async onSubmit(label) {
      await store(at, label);
      onChange();
      return { done: t('player.bookmarks.added') };
    },
  });
}

export function askToRenameBookmark(bookmark: Bookmark, onChange: () => void): void {
  showDialog({
    title: t('player.bookmarks.renameTitle'),
    field: { ...labelField(), initial: bookmark.label },
    submit: saveButton(),
    async onSubmit(label) {
      if (!label) return { refused: t('player.bookmarks.needsLabel') };
      await getLibrary().bookmarks.rename(bookmark.id, label);
      onChange();
      return { done: t('player.bookmarks.renamed', { label }) };
    },
  });
}

export async function askToDeleteBookmark({ id, label }: Bookmark, onChange: () => void): Promise<void> {
  const action = { label: t('common.delete'), hint: t('player.bookmarks.deleteHint'), destructive: true };
  const question = { title: t('player.bookmarks.deleteTitle'), message: label, action };
  if (!(await confirm(question))) return;
  await getLibrary().bookmarks.remove(id);
  onChange();
  announce(t('player.bookmarks.deleted'));
}
