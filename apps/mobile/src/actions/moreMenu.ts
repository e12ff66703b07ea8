import { isDual } from '@daisy-player/book';
import type { PlayerState } from '@daisy-player/playback';
import { t } from '@/i18n';
import { navigationHandle } from '@/navigation/handle';
import { attempt } from '@/stores/announcer';
import { showDialog, type MenuItem } from '@/stores/dialogs';
import { goBack, goTo, nearbyCommands, whereAmI } from './place';
import { modeSwitch, showMinuteDirections, showSleepTimer } from './playerMenus';
import { showReadingOptions } from './readingOptions';

function item(label: string, hint: string, icon: MenuItem['icon'], onPress: () => void): MenuItem {
  return { label, hint, icon, onPress };
}

/** Always in one order, so that fingers learn it. What comes and goes as the book plays is last. */
export function showMoreMenu(now: PlayerState): void {
  const { navigate } = navigationHandle;
  const { id: bookId, hasText } = now.book;
  const items = [
    whereAmI(),
    goBack(),
    item(t('player.contents.title'), t('player.menu.contentsHint'), 'list', () => navigate('Contents')),
    item(t('player.bookmarks.title'), t('player.menu.bookmarksHint'), 'bookmarks', () =>
      navigate('Bookmarks', { bookId }),
    ),
    goTo(),
    item(t('find.title'), t(hasText ? 'find.hint' : 'find.headingsHint'), 'search', () => navigate('Find')),
    isDual(now.book) && modeSwitch(now.mode),
    item(t('settings.readingOptions'), t('settings.readingOptionsHint'), 'options', () =>
      attempt(showReadingOptions()),
    ),
    hasText &&
      item(t('player.menu.voice'), t('player.menu.voiceHint'), 'chatbubble', () =>
        navigate('Voices', { scope: 'book' }),
      ),
    item(t('player.menu.sleep'), t('player.menu.sleepHint'), 'moon', showSleepTimer),
    item(t('player.menu.minutes'), t('player.menu.minutesHint'), 'time', showMinuteDirections),
    item(t('library.detailsTitle'), t('player.menu.detailsHint'), 'information-circle', () =>
      navigate('BookDetails', { bookId }),
    ),
    ...nearbyCommands(now),
  ];
  showDialog({ title: t('player.more'), items: items.filter((entry) => entry !== false) });
}
