import type { Bookmark } from '@daisy-player/book';
import type { PlayerState } from '@daisy-player/playback';
import { createQueue } from '@daisy-player/support';
import { t } from '@/i18n';
import { shortened } from '@/i18n/quantities';
import { announce } from '@/stores/announcer';
import { loadBookmarks } from '@/stores/bookmarks';
import { getLibrary } from '@/stores/books';
import { confirm, showDialog } from '@/stores/dialogs';
import { getPlayer } from '@/stores/engine';
import { currentOptions } from '@/stores/player';

const labelField = () => ({ label: t('player.bookmarks.label'), hint: t('player.bookmarks.labelHint') });
const saveButton = () => ({ label: t('common.save'), hint: t('player.bookmarks.saveHint') });

const LABEL_LENGTH = 50;

/** A book plays on between the two presses of a double tap, so within this time it counts as the same place. */
const DOUBLE_PRESS_MS = 1000;

/** So that the second of two quick presses finds the bookmark of the first. */
const inTurn = createQueue();

function defaultLabel({ heading, book }: PlayerState): string {
  return shortened(heading?.label ?? book.title, LABEL_LENGTH);
}

async function store(at: PlayerState, label: string): Promise<void> {
  await getLibrary().bookmarks.add(at.book.id, at.position, label || defaultLabel(at));
  await loadBookmarks(at.book.id);
}

function marksSamePlace(bookmark: Bookmark, { mode, position }: PlayerState, pressedAt: number): boolean {
  if (mode === 'text') return bookmark.bookChar === position.bookChar;
  const isFresh = Math.abs(pressedAt - bookmark.createdAt) <= DOUBLE_PRESS_MS;
  return Math.abs(bookmark.bookMs - position.bookMs) <= (isFresh ? DOUBLE_PRESS_MS * currentOptions().audioSpeed : 0);
}

export async function addBookmark(): Promise<void> {
  const pressedAt = Date.now();
  const at = await getPlayer().getSettledState();
  if (!at) return;
  return inTurn(async () => {
    const bookmarks = await loadBookmarks(at.book.id);
    if (bookmarks.some((each) => marksSamePlace(each, at, pressedAt))) return announce(t('player.bookmarks.already'));
    await store(at, '');
    announce(t('player.bookmarks.added'));
  });
}

/** The bookmark is at `at`, however long the typing takes. */
export function askToAddBookmark(at: PlayerState): void {
  showDialog({
    title: t('player.bookmarks.add'),
    message: t('player.bookmarks.addMessage', { label: defaultLabel(at) }),
    field: labelField(),
    submit: saveButton(),
    async onSubmit(label) {
      await store(at, label);
      return { done: t('player.bookmarks.added') };
    },
  });
}

export function askToRenameBookmark(bookmark: Bookmark): void {
  showDialog({
    title: t('player.bookmarks.renameTitle'),
    field: { ...labelField(), initial: bookmark.label },
    submit: saveButton(),
    async onSubmit(label) {
      if (!label) return { refused: t('player.bookmarks.needsLabel') };
      await getLibrary().bookmarks.rename(bookmark.id, label);
      await loadBookmarks(bookmark.bookId);
      return { done: t('player.bookmarks.renamed', { label }) };
    },
  });
}

export async function askToDeleteBookmark({ id, bookId, label }: Bookmark): Promise<void> {
  const action = { label: t('common.delete'), hint: t('player.bookmarks.deleteHint'), destructive: true };
  const question = { title: t('player.bookmarks.deleteTitle'), message: label, action };
  if (!(await confirm(question))) return;
  await getLibrary().bookmarks.remove(id);
  await loadBookmarks(bookId);
  announce(t('player.bookmarks.deleted'));
}
