import { headingTrail, type Nearby } from '@daisy-player/book';
import { timeLeftMs, type PlayerState } from '@daisy-player/playback';
import { t } from '@/i18n';
import { describeGoToHint, describeRefusal } from '@/i18n/describeGoTo';
import { describeWhereAmI } from '@/i18n/describePlace';
import { announce, attempt } from '@/stores/announcer';
import { showDialog, type MenuItem } from '@/stores/dialogs';
import { getPlayer } from '@/stores/engine';
import { currentOptions, openReading, withPlayerState } from '@/stores/player';

// The commands that ask for the place or change it, each as a menu item. Some are also actions on a control.

async function sayWhereAmI(): Promise<void> {
  const now = await getPlayer().getSettledState();
  if (!now) return;
  const trail = await headingTrail(openReading(), now.heading);
  announce(describeWhereAmI(now, trail, timeLeftMs(now, currentOptions())));
}

export const whereAmI = (): MenuItem => ({
  label: t('player.menu.whereAmI'),
  hint: t('player.menu.whereAmIHint'),
  icon: 'locate',
  key: 'w',
  onPress: () => attempt(sayWhereAmI()),
});

export const goBack = (): MenuItem => ({
  label: t('player.menu.goBack'),
  hint: t('player.menu.goBackHint'),
  icon: 'arrow-undo',
  key: 'b',
  onPress: () => attempt(getPlayer().goBack()),
});

function askWhereTo({ book, mode }: PlayerState): void {
  showDialog({
    title: t('player.goTo.title'),
    field: { ...describeGoToHint(book, mode), kind: 'pageLabel' },
    submit: { label: t('player.goTo.go'), hint: t('player.goTo.goHint') },
    async onSubmit(typed) {
      if (!typed) return { refused: t('player.goTo.empty') };
      const refusal = await getPlayer().goTo(typed);
      return refusal ? { refused: describeRefusal(book, typed, refusal) } : { done: null };
    },
  });
}

export const goTo = (): MenuItem => ({
  label: t('player.goTo.title'),
  hint: t('player.goTo.hint'),
  icon: 'navigate',
  onPress: withPlayerState(askWhereTo),
});

/** Those that apply only here. They keep to what was here when they were offered, though the book plays on. */
export function nearbyCommands({ escapable, notes }: Nearby): MenuItem[] {
  const skip = escapable && {
    label: t(`player.menu.skip.${escapable.kind}`),
    hint: t('player.menu.skipHint'),
    icon: 'exit' as const,
    key: 's',
    onPress: () => attempt(getPlayer().skip(escapable.span)),
  };
  const distinct = notes.filter(({ label }, index) => notes.findIndex((other) => other.label === label) === index);
  const reads = distinct.map(({ label, note }) => ({
    label: distinct.length > 1 ? t('player.menu.readNoteNamed', { label }) : t('player.menu.readNote'),
    hint: t('player.menu.readNoteHint'),
    icon: 'reader' as const,
    key: 'n',
    onPress: () => attempt(getPlayer().readNote(note)),
  }));
  return skip ? [skip, ...reads] : reads;
}
