import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { announce } from '@/stores/announcer';
import { RADIUS, SPACE } from '@/utils/theme';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Words } from './Words';

interface Props {
  report: string;
  percent: number;
  cancel?: { label: string; hint: string; onPress(): void };
}

/** A task that is under way. It tells its progress when asked, and never by itself. */
export function ProgressCard({ report, percent, cancel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Words aria-hidden>{report}</Words>
      <ProgressBar percent={percent} height={6} />
      <Button label={t('common.sayProgress')} hint={t('common.sayProgressHint')} onPress={() => announce(report)} />
      {cancel && <Button {...cancel} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.lg, backgroundColor: palette.surface },
}));
