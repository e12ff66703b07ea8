import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Scroller } from '@/components/Scroller';
import { FocusScopeContext, useFocusScope } from '@/hooks/useFocusScope';
import { themed } from '@/hooks/useTheme';

/** Takes the place of the whole app when the library will not open. */
export function StartFailure({ reason, onRetry }: { reason: string; onRetry(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FocusScopeContext value={useFocusScope(true)}>
      <SafeAreaView style={styles.screen}>
        <Scroller>
          <EmptyState icon="alert-circle-outline" title={t('library.cannotOpen')} advice={reason}>
            <Button label={t('common.tryAgain')} hint={t('common.tryAgainHint')} onPress={onRetry} />
          </EmptyState>
        </Scroller>
      </SafeAreaView>
    </FocusScopeContext>
  );
}

const useStyles = themed(() => ({ screen: { flex: 1 } }));
