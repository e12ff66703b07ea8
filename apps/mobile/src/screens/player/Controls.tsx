import type { Book, Direction, Mode } from '@daisy-player/book';
import { speedSteps } from '@daisy-player/playback';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { addBookmark } from '@/actions/bookmarks';
import { startMinuteCounter } from '@/actions/minuteCounter';
import { showMoreMenu } from '@/actions/moreMenu';
import { goBack, nearbyCommands, whereAmI } from '@/actions/place';
import { minuteJumpLabel, showMinuteJumps, showSleepTimer } from '@/actions/playerMenus';
import { announceSpeed, setSpeed, toggleFavourite } from '@/actions/speed';
import { Button } from '@/components/Button';
import { choiceProps } from '@/components/choice';
import { IconButton } from '@/components/IconButton';
import { PlayButton } from '@/components/PlayButton';
import { useSpeed } from '@/hooks/useSpeed';
import { themed } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';
import { describeUnit } from '@/i18n/describePlace';
import { describeSpeed } from '@/i18n/quantities';
import { attempt } from '@/stores/announcer';
import { getPlayer } from '@/stores/engine';
import { changeBookSettings, usePlayer, withPlayerState } from '@/stores/player';
import { asAction } from '@/utils/spoken';
import { RADIUS, SPACE } from '@/utils/theme';

/** The largest text scale at which the longest value fits its pill on one line, on a 320 point screen. */
const MAX_SCALE = 1.8;

/** The seven controls. Their order and places are the same in every book, so that fingers can learn them. */
export function Controls({ book, mode }: { book: Book; mode: Mode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units, unit } = useUnits(book, mode);
  const escapable = usePlayer(({ now }) => now?.escapable ?? null);
  const notes = usePlayer(useShallow(({ now }) => now?.notes ?? []));
  const speed = useSpeed();

  const seekButton = (direction: Direction, name: 'previous' | 'next') => (
    <IconButton
      look="secondary"
      diameter={72}
      icon={direction > 0 ? 'play-skip-forward' : 'play-skip-back'}
      label={t(`player.${name}`)}
      value={describeUnit(unit).spoken}
      hint={t(`player.${name}Hint`)}
      onPress={() => attempt(getPlayer().step(unit, direction))}
      actions={direction > 0 ? nearbyCommands({ escapable, notes }).map(asAction) : undefined}
      onHold={() => startMinuteCounter(direction)}
      holdAction={{ label: minuteJumpLabel(direction), run: () => showMinuteJumps(direction) }}
    />
  );

  return (
    <>
      <View style={styles.transport}>
        {seekButton(-1, 'previous')}
        <PlayButton
          autoFocus
          diameter={88}
          actions={[whereAmI(), goBack()].map(asAction)}
          onSleepTimer={showSleepTimer}
        />
        {seekButton(1, 'next')}
      </View>
      <View style={styles.pills}>
        <Button
          {...choiceProps({
            label: t('player.unit'),
            values: units,
            current: unit,
            describe: describeUnit,
            onChange: (chosen) => changeBookSettings({ [`${mode}Unit`]: chosen }),
          })}
          hint={t('player.unitHint')}
          text={describeUnit(unit).shown}
          icon="swap-horizontal"
          maxScale={MAX_SCALE}
          style={[styles.pill, styles.wide]}
        />
        <Button
          {...choiceProps({
            label: t('player.speed'),
            values: speedSteps(mode),
            current: speed,
            describe: describeSpeed,
            onChange: setSpeed,
            onPicked: announceSpeed,
          })}
          hint={t('player.speedHint')}
          onHold={toggleFavourite}
          holdAction={{ label: t('player.favourite'), run: toggleFavourite }}
          text={describeSpeed(speed).shown}
          icon="speedometer-outline"
          maxScale={MAX_SCALE}
          style={styles.pill}
        />
      </View>
      <View style={styles.pills}>
        <Button
          label={t('player.bookmark')}
          hint={t('player.bookmarkHint')}
          onPress={() => attempt(addBookmark())}
          icon="bookmark-outline"
          maxScale={MAX_SCALE}
          style={[styles.pill, styles.wide]}
        />
        <Button
          label={t('player.more')}
          hint={t('player.moreHint')}
          onPress={withPlayerState(showMoreMenu)}
          icon="ellipsis-horizontal"
          maxScale={MAX_SCALE}
          style={styles.pill}
        />
      </View>
    </>
  );
}

const useStyles = themed(() => ({
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', marginBottom: SPACE.xs },
  pills: { flexDirection: 'row', gap: SPACE.sm },
  pill: { flex: 3, minHeight: 60, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.round },
  wide: { flex: 5 },
}));
