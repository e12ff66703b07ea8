import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { themed } from '@/hooks/useTheme';
import { wholePercent } from '@/i18n/quantities';
import { announce } from '@/stores/announcer';
import { getLibrary } from '@/stores/books';
import { useImports } from '@/stores/imports';
import { RADIUS, SPACE } from '@/utils/theme';
import { Button } from './Button';
import { Control } from './Control';
import { ProgressBar } from './ProgressBar';
import { Words } from './Words';

/** Shown while an import runs. It tells its progress when pressed, and never by itself. */
export function ImportProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useImports(
    useShallow(({ running }) => {
      const index = running.findIndex(({ state }) => state === 'processing' || state === 'queued');
      const job = running[index];
      return (
        job && {
          name: job.fileName,
          number: index + 1,
          total: running.length,
          percent: wholePercent(100 * job.progress),
        }
      );
    }),
  );
  if (!progress) return null;

  const report = t('imports.progressReport', progress);
  return (
    <View style={styles.card}>
      <Control label={t('imports.progress')} hint={t('imports.progressHint')} onPress={() => announce(report)}>
        <View aria-hidden style={styles.report}>
          <Words>{report}</Words>
          <ProgressBar percent={progress.percent} height={6} />
        </View>
      </Control>
      <Button
        label={t('imports.cancel')}
        hint={t('imports.cancelHint')}
        onPress={() => getLibrary().imports.cancel()}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: { gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.lg, backgroundColor: palette.surface },
  report: { gap: SPACE.sm },
}));
