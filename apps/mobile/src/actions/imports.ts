import type { ImportJob, IncomingFile } from '@daisy/library';
import { t } from '@/i18n';
import { describeImport } from '@/i18n/describe';
import { sampleBookUri } from '@/services/assets/sampleBook';
import { pickFiles } from '@/services/incoming/picker';
import { announce, attempt } from '@/stores/announcer';
import { getLibrary, refreshBooks } from '@/stores/books';
import { confirm } from '@/stores/dialogs';
import { useImports } from '@/stores/imports';
import { showLibrary } from './navigation';

/** An import that takes longer than this says that it has begun. */
const QUIET_MS = 1500;

export function confirmCopy(name: string): Promise<boolean> {
  return confirm({
    title: t('imports.copyTitle'),
    message: t('imports.copyMessage', { name }),
    action: { label: t('imports.copy'), hint: t('imports.copyHint') },
  });
}

/** Imports a batch, refreshes the Library and announces the result. It never rejects. */
export async function importFiles(files: IncomingFile[], onEnded?: (jobs: ImportJob[]) => void): Promise<ImportJob[]> {
  const slow = setTimeout(() => announce(t('imports.started', { count: files.length })), QUIET_MS);
  const jobs = await getLibrary().imports.add(files);
  clearTimeout(slow);
  useImports.setState({ lastBatch: jobs });
  attempt(refreshBooks());
  onEnded?.(jobs);
  announce(describeImport(jobs));
  return jobs;
}

/** With nothing left to read about the batch, the listener is taken to the new books. */
export async function importPicked(): Promise<void> {
  const files = await pickFiles();
  if (files.length === 0) return;
  await importFiles(files, (jobs) => {
    if (jobs.every((job) => job.state === 'done')) showLibrary({ onlyFrom: 'Import' });
  });
}

export async function importShared(files: IncomingFile[]): Promise<void> {
  showLibrary();
  if (files.length === 0) announce(t('imports.nothingShared'));
  else await importFiles(files);
}

export async function importSample(): Promise<void> {
  const location = { uri: await sampleBookUri(), size: null, temporary: false };
  await importFiles([{ name: t('library.sampleName'), source: 'files', location }]);
}
