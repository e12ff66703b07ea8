import { hasCode } from '@daisy-player/daisy-online';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { describeError } from '@/i18n/describe';

/** Says why there is no list, and leads to the service's form where the cure may lie there. */
export function ShelfFailure({ serviceId, failure }: { serviceId: string; failure: unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="cloud-offline-outline" title={describeError(failure)}>
      {hasCode(failure, 'authFailed', 'noPassword', 'unsupported', 'moved', 'insecure') && (
        <Button
          look="primary"
          label={t('online.editService')}
          hint={t('online.editHint')}
          onPress={() => navigation.navigate('ServiceForm', { serviceId })}
        />
      )}
    </EmptyState>
  );
}
