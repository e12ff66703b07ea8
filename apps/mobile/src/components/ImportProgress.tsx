import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { cancelImports } from '@/actions/imports';
import { wholePercent } from '@/i18n/quantities';
import { useImports } from '@/stores/imports';
import { ProgressCard } from './ProgressCard';

/** Shown while an import runs. */
export function ImportProgress() {
  const { t } = useTranslation();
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
  const cancel = {
    label: t('imports.cancel'),
    hint: t('imports.cancelHint'),
    onPress: cancelImports,
  };
  return <ProgressCard report={t('imports.progressReport', progress)} percent={progress.percent} cancel={cancel} />;
}
