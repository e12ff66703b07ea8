import { DEEPEST_LEVEL } from '@daisy-player/book';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { choiceProps } from '@/components/choice';
import { themed } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { sameWords } from '@/i18n/quantities';
import { changeSettings } from '@/stores/settings';
import { COLUMN, SPACE } from '@/utils/theme';

/** How many of a book's heading levels the table of contents lists. */
export function levelChoiceProps(levels: number[], deepest: number) {
  const isAll = (level: number) => level === levels.at(-1);
  function describe(level: number) {
    const key = isAll(level) ? 'allLevels' : level === levels[0] ? 'topLevel' : 'levelsUpTo';
    return sameWords(t(`player.contents.${key}`, { level }));
  }
  const onChange = (level: number) => changeSettings({ contentsLevel: isAll(level) ? DEEPEST_LEVEL : level });
  return choiceProps({ label: t('player.contents.levels'), values: levels, current: deepest, describe, onChange });
}

export function LevelChoice(choice: ReturnType<typeof levelChoiceProps>) {
  const styles = useStyles();
  return (
    <View style={styles.top}>
      <Button {...choice} hint={t('player.contents.levelsHint')} text={choice.value} icon="filter" maxScale={2} />
    </View>
  );
}

const useStyles = themed(() => ({ top: { ...COLUMN, padding: SPACE.md, paddingBottom: SPACE.xs } }));
