import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { themed, usePalette } from '@/hooks/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Stands in for content that is loading, or that failed to. */
export function Pending({ failure, onRetry }: { failure?: string; onRetry(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = usePalette();
  if (!failure)
    return <ActivityIndicator aria-label={t('common.loading')} size="large" color={accent} style={styles.fill} />;
  return (
    <EmptyState icon="alert-circle-outline" title={failure}>
      <Button label={t('common.tryAgain')} hint={t('common.tryAgainHint')} onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = themed(() => ({ fill: { flexGrow: 1 } }));
