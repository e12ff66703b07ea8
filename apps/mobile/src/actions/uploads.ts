import { wasDeclined } from '@daisy-player/book';
import type { ImportJob } from '@daisy-player/library';
import { t } from '@/i18n';
import { describeImport, describeJob } from '@/i18n/describe';
import { describeOutcome } from '@/i18n/describeWifi';
import type { WifiImportOptions } from '@/services/wifi/types';
import { announce } from '@/stores/announcer';
import { importQuietly } from './imports';

/** The page starts on its next file sooner than this. */
const LULL_MS = 1000;

/** Imports uploads as they come. A failure is said at once, by name. The rest of a run of uploads is said once, at its end. */
export function uploadHandlers(): Pick<WifiImportOptions, 'importFile' | 'onUpload' | 'onProblem'> {
  const underWay = new Set<string>();
  /** Null between runs. */
  let added: ImportJob[] | null = null;
  let lull: ReturnType<typeof setTimeout> | undefined;

  const onProblem = ({ name, message }: { name: string; message: string }) =>
    announce(t('wifi.uploadFailed', { name, message }));

  function endRun(): void {
    if (added?.length) announce(describeImport(added));
    added = null;
  }

  return {
    onProblem,
    async importFile(file) {
      const jobs = await importQuietly([file]);
      for (const job of jobs) {
        if (job.state === 'done' || wasDeclined(job.error)) added?.push(job);
        else onProblem({ name: file.name, message: describeJob(job) });
      }
      return describeOutcome(jobs);
    },
    onUpload({ id, state }) {
      clearTimeout(lull);
      if (state === 'done' || state === 'failed') underWay.delete(id);
      else underWay.add(id);
      if (underWay.size === 0) lull = setTimeout(endRun, LULL_MS);
      else if (!added) {
        added = [];
        announce(t('wifi.receiving'));
      }
    },
  };
}
