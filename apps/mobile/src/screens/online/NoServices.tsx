import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

export function AddServiceButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      look="primary"
      icon="add"
      label={t('online.addService')}
      hint={t('online.addServiceHint')}
      onPress={() => navigation.navigate('ServiceForm', {})}
    />
  );
}

export function NoServices() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-outline" title={t('online.noServices')} advice={t('online.noServicesAdvice')}>
      <AddServiceButton />
    </EmptyState>
  );
}
