import { useTranslation } from 'react-i18next';
import { Words } from '@/components/Words';
import { listOf } from '@/i18n/quantities';
import { REACHES_ANY_SERVICE } from '@/services/online/http';

export function Notice() {
  const { t } = useTranslation();
  return (
    <Words color="secondaryText">
      {listOf([t('online.notice'), !REACHES_ANY_SERVICE && t('online.browserNotice')], ' ')}
    </Words>
  );
}
