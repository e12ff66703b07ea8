import type { PlayerState } from '@daisy-player/playback';
import { Keyboard } from 'react-native';
import { t } from '@/i18n';
import { announce } from '@/stores/announcer';
import { MAX_LISTED, search } from '@/stores/find';

export function describeCount(count: number, words: string): string {
  if (count === 0) return t('find.none', { words });
  return count > MAX_LISTED ? t('find.foundMany', { count, listed: MAX_LISTED }) : t('find.found', { count });
}

/** A listener who has left the screen by the end is not disturbed. The count is there on her return. */
export async function findWords(now: PlayerState, typed: string, isShown: () => boolean): Promise<void> {
  const words = typed.trim();
  if (!words) return announce(t('find.needsWords'));
  const count = await search(now, words);
  if (count === null || !isShown()) return;
  // With nothing found, the listener will want to type again.
  if (count > 0 && Keyboard.isVisible()) Keyboard.dismiss();
  announce(describeCount(count, words), { unseen: true });
}
