import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { choiceProps } from '@/components/choice';
import { themed } from '@/hooks/useTheme';
import { changeSettings } from '@/stores/settings';
import { COLUMN, SPACE } from '@/utils/theme';

/** How many of a book's heading levels the table of contents lists. */
export function LevelChoice({ levels, deepest }: { levels: number[]; deepest: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAll = (level: number) => level === levels.at(-1);
  function describe(level: number) {
    const key = isAll(level) ? 'allLevels' : level === levels[0] ? 'topLevel' : 'levelsUpTo';
    const words = t(`player.contents.${key}`, { level });
    return { shown: words, spoken: words };
  }
  const onChange = (level: number) => changeSettings({ contentsLevel: isAll(level) ? 6 : level });
  return (
    <View style={styles.top}>
      <Button
        {...choiceProps({ label: t('player.contents.levels'), values: levels, current: deepest, describe, onChange })}
        hint={t('player.contents.levelsHint')}
        text={describe(deepest).shown}
        icon="filter"
        maxScale={2}
      />
    </View>
  );
}

const useStyles = themed(() => ({ top: { ...COLUMN, padding: SPACE.md, paddingBottom: SPACE.xs } }));
