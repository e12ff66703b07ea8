import type { ImportJob, IncomingFile } from '@daisy/library';
import { create } from 'zustand';
import { t } from '@/i18n';
import { describeImport } from '@/i18n/describe';
import { showLibrary } from '@/navigation/handle';
import { pickFiles } from '@/services/incoming/picker';
import { sampleBookUri } from '@/services/assets/sampleBook';
import { announce, attempt } from './announcer';
import { getLibrary, refreshBooks } from './books';

/** An import that takes longer than this says that it has begun. */
const QUIET_MS = 1500;

interface Imports {
  /** The jobs of every unfinished batch. */
  running: ImportJob[];
  lastBatch: ImportJob[];
}

export const useImports = create<Imports>(() => ({ running: [], lastBatch: [] }));

export function watchImports(): () => void {
  return getLibrary().imports.subscribe((running) => useImports.setState({ running }));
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
