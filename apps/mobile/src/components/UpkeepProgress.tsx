import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { wholePercent } from '@/i18n/quantities';
import { useUpkeep } from '@/stores/upkeep';
import { ProgressCard } from './ProgressCard';

/** Shown while books are read again in the background. */
export function UpkeepProgress() {
  const { t } = useTranslation();
  const work = useUpkeep(
    useShallow(({ work: now }) => {
      if (!now) return null;
      const { task, title, number, total, progress } = now;
      return { task, title, number, total, percent: wholePercent((100 * (number - 1 + progress)) / total) };
    }),
  );
  return work && <ProgressCard report={t(`library.upkeep.${work.task}`, work)} percent={work.percent} />;
}
