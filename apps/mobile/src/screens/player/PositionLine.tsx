import { lengthOf, percentAt } from '@daisy-player/book';
import type { PlayerState } from '@daisy-player/playback';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { goTo, whereAmI } from '@/actions/place';
import { Control } from '@/components/Control';
import { ProgressBar } from '@/components/ProgressBar';
import { Words } from '@/components/Words';
import { themed } from '@/hooks/useTheme';
import { describePage, describePosition, describeProgress } from '@/i18n/describePlace';
import { shownTime } from '@/i18n/quantities';
import { usePlayer } from '@/stores/player';
import { asAction } from '@/utils/spoken';
import { SPACE, TARGET } from '@/utils/theme';

const MAX_SCALE = 2;

function lineFor(now: PlayerState) {
  const { book, mode, position, page, playing } = now;
  const place = describePosition(book, mode, position).shown;
  return {
    start: mode === 'audio' ? place : describePage(page?.label),
    end: mode === 'audio' ? shownTime(lengthOf(book, mode)) : place,
    percent: Math.round(4 * percentAt(book, mode, position)) / 4,
    // A screen reader says a focused control's value again each time that it changes.
    value: playing ? undefined : describeProgress(now),
  };
}

export function PositionLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const line = usePlayer(useShallow(({ now }) => now && lineFor(now)));
  if (!line) return null;
  // The figures lie over the control and not in it, since they are its value and not its label.
  return (
    <View style={styles.line}>
      <Control
        label={t('player.position')}
        value={line.value}
        hint={goTo().hint}
        onPress={goTo().onPress}
        actions={[asAction(whereAmI())]}
        style={styles.control}
      >
        <ProgressBar percent={line.percent} height={6} />
      </Control>
      <View aria-hidden testID="position" style={styles.ends}>
        {[line.start, line.end].map((text, index) => (
          <Words key={index} color="secondaryText" maxScale={MAX_SCALE} style={styles.figure}>
            {text}
          </Words>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(() => ({
  line: { minHeight: TARGET, marginHorizontal: SPACE.sm },
  control: { position: 'absolute', inset: 0, paddingTop: SPACE.sm },
  ends: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: SPACE.md + SPACE.xs,
    pointerEvents: 'none',
  },
  figure: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
