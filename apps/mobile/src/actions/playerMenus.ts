import type { Direction } from '@daisy-player/book';
import { MINUTE_STEPS, SLEEP_MINUTES, timeLeftMs, type PlayerState } from '@daisy-player/playback';
import { t } from '@/i18n';
import { describeAbsentPage, describeWhereAmI } from '@/i18n/describePlace';
import { spokenTime } from '@/i18n/quantities';
import { navigationHandle } from '@/navigation/handle';
import { announce, attempt } from '@/stores/announcer';
import { showDialog, type MenuItem } from '@/stores/dialogs';
import { getPlayer } from '@/stores/engine';
import { currentOptions } from '@/stores/player';
import { showReadingOptions } from './readingOptions';

export function sayWhereAmI(): void {
  const now = getPlayer().getState();
  if (now) announce(describeWhereAmI(now, timeLeftMs(now, currentOptions())));
}

export function askForPage(): void {
  const book = getPlayer().getState()?.book;
  if (!book?.pageCount) return announce(t('player.noPages'));
  showDialog({
    title: t('player.menu.goToPage'),
    field: { label: t('player.pageLabel'), hint: t('player.pageLabelHint'), kind: 'pageLabel' },
    submit: { label: t('player.go'), hint: t('player.goHint') },
    async onSubmit(label) {
      if (!label) return { refused: t('player.needsPage') };
      return (await getPlayer().goToPage(label)) ? { done: null } : { refused: describeAbsentPage(book, label) };
    },
  });
}

export function minuteJumpLabel(direction: Direction): string {
  return t(direction > 0 ? 'player.jumpForward' : 'player.jumpBack');
}

export function showMinuteJumps(direction: Direction): void {
  const items = MINUTE_STEPS.map((count) => ({
    label: t('common.minutes', { count }),
    hint: minuteJumpLabel(direction),
    onPress: () => attempt(getPlayer().jumpMinutes(direction * count)),
  }));
  showDialog({ title: minuteJumpLabel(direction), items });
}

function showMinuteDirections(): void {
  const items = ([1, -1] as const).map((direction) => ({
    label: minuteJumpLabel(direction),
    hint: t('player.menu.minutesHint'),
    onPress: () => showMinuteJumps(direction),
  }));
  showDialog({ title: t('player.menu.minutes'), items });
}

export function showSleepTimer(): void {
  const timer = getPlayer().getState()?.sleepTimer;
  const items = [...SLEEP_MINUTES, null].map((count) => {
    const label = count === null ? t('common.off') : t('common.minutes', { count });
    return {
      label,
      hint: t('common.chooseHint'),
      selected: count === timer?.minutes,
      onPress() {
        getPlayer().setSleepTimer(count);
        announce(count === null ? t('player.sleepOff') : t('player.sleepSet', { time: label }));
      },
    };
  });
  const message = timer ? t('player.sleepLeft', { time: spokenTime(timer.endsAt - Date.now()) }) : undefined;
  showDialog({ title: t('player.menu.sleep'), message, items });
}

export function modeSwitch(from: PlayerState['mode']): MenuItem {
  const to = from === 'audio' ? 'text' : 'audio';
  return {
    label: t(`player.menu.switchTo.${to}`),
    hint: t('player.menu.switchHint'),
    icon: 'swap-horizontal',
    onPress() {
      announce(t(`player.modeNow.${to}`));
      attempt(getPlayer().setMode(to));
    },
  };
}

export function showMoreMenu({ book, mode }: PlayerState): void {
  const { navigate } = navigationHandle;
  const item = (label: string, hint: string, icon: MenuItem['icon'], onPress: () => void) => ({
    label,
    hint,
    icon,
    onPress,
  });
  const bookId = book.id;
  const items = [
    item(t('player.bookmarks.title'), t('player.menu.bookmarksHint'), 'bookmarks', () =>
      navigate('Bookmarks', { bookId }),
    ),
    item(t('player.contents.title'), t('player.menu.contentsHint'), 'list', () => navigate('Contents')),
    book.hasText &&
      item(t('player.menu.voice'), t('player.menu.voiceHint'), 'chatbubble', () =>
        navigate('Voices', { scope: 'book' }),
      ),
    book.hasText && book.hasAudio && modeSwitch(mode),
    item(t('settings.readingOptions'), t('settings.readingOptionsHint'), 'options', () =>
      attempt(showReadingOptions()),
    ),
    item(t('library.detailsTitle'), t('player.menu.detailsHint'), 'information-circle', () =>
      navigate('BookDetails', { bookId }),
    ),
    item(t('player.menu.whereAmI'), t('player.menu.whereAmIHint'), 'locate', sayWhereAmI),
    book.pageCount > 0 && item(t('player.menu.goToPage'), t('player.menu.goToPageHint'), 'document', askForPage),
    item(t('player.menu.goBack'), t('player.menu.goBackHint'), 'arrow-undo', () => attempt(getPlayer().goBack())),
    item(t('player.menu.minutes'), t('player.menu.minutesHint'), 'time', showMinuteDirections),
    item(t('player.menu.sleep'), t('player.menu.sleepHint'), 'moon', showSleepTimer),
  ];
  showDialog({ title: t('player.more'), items: items.filter((entry) => entry !== false) });
}
