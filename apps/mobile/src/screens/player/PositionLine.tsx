import { lengthOf, percentAt } from '@daisy/book';
import type { PlayerState } from '@daisy/playback';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Control } from '@/components/Control';
import { ProgressBar } from '@/components/ProgressBar';
import { Words } from '@/components/Words';
import { themed } from '@/hooks/useTheme';
import { describePage, describePosition, describeProgress } from '@/i18n/describePlace';
import { shownTime } from '@/i18n/quantities';
import { usePlayer } from '@/stores/player';
import { SPACE } from '@/utils/theme';
import { askForPage, sayWhereAmI } from './menus';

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
    hasPages: book.pageCount > 0,
  };
}

export function PositionLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const line = usePlayer(useShallow(({ now }) => now && lineFor(now)));
  if (!line) return null;
  return (
    <Control
      label={t('player.position')}
      value={line.value}
      hint={t(line.hasPages ? 'player.menu.goToPageHint' : 'player.menu.whereAmIHint')}
      onPress={line.hasPages ? askForPage : sayWhereAmI}
      actions={[{ label: t('player.menu.whereAmI'), run: sayWhereAmI }]}
      style={styles.line}
    >
      <ProgressBar percent={line.percent} height={6} />
      <View aria-hidden style={styles.ends}>
        {[line.start, line.end].map((text, index) => (
          <Words key={index} color="secondaryText" maxScale={MAX_SCALE} style={styles.figure}>
            {text}
          </Words>
        ))}
      </View>
    </Control>
  );
}

const useStyles = themed(() => ({
  line: { justifyContent: 'flex-end', gap: SPACE.xs, marginHorizontal: SPACE.sm },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  figure: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
