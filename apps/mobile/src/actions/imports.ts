import type { BookDetails, ImportJob, IncomingFile, Questions } from '@daisy-player/library';
import { t } from '@/i18n';
import { describeImport } from '@/i18n/describe';
import { wholePercent } from '@/i18n/quantities';
import { sampleBookUri } from '@/services/assets/sampleBook';
import { pickFiles } from '@/services/incoming/picker';
import { announce, attempt } from '@/stores/announcer';
import { getLibrary, refreshBooks, useBooks } from '@/stores/books';
import { confirm, pauseTouches, showDialog } from '@/stores/dialogs';
import { getPlayer } from '@/stores/engine';
import { useImports } from '@/stores/imports';
import { showLibrary } from './navigation';

/** An import that takes longer than this says that it has begun. */
const QUIET_MS = 1500;

function confirmCopy(name: string): Promise<boolean> {
  return confirm({
    title: t('imports.copyTitle'),
    message: t('imports.copyMessage', { name }),
    action: { label: t('imports.copy'), hint: t('imports.copyHint') },
  });
}

function describeKnown([book, ...others]: BookDetails[]): string {
  if (!book || others.length > 0) return t('imports.replaceMany', { count: others.length + 1 });
  const { title, filesGone, percent, bookmarkCount: count } = book;
  const state = t(filesGone ? 'imports.knownGone' : 'imports.known', { title });
  return `${state} ${t('imports.replaceMessage', { percent: wholePercent(percent), count })}`;
}

const askToReplace: Questions['askToReplace'] = async (books) => {
  const answer = await new Promise<'replace' | 'copy' | 'skip'>((resolve) => {
    showDialog({
      title: t('imports.replaceTitle', { count: books.length }),
      message: describeKnown(books),
      items: [
        { label: t('imports.replace'), hint: t('imports.replaceHint'), onPress: () => resolve('replace') },
        { label: t('imports.copy'), hint: t('imports.copyHint'), onPress: () => resolve('copy') },
      ],
      onCancel: () => resolve('skip'),
    });
  });
  // The place that is carried over must be the last one heard.
  if (answer === 'replace' && books.some(({ id }) => id === getPlayer().getState()?.book.id)) {
    getPlayer().pause();
    await getPlayer().save();
  }
  return answer;
};

export const IMPORT_QUESTIONS: Questions = { confirmCopy, askToReplace };

export function cancelImports(): void {
  pauseTouches();
  announce(t('imports.cancelling'));
  getLibrary().imports.cancel();
}

/** Imports a batch and refreshes the Library. It never rejects. */
export async function importQuietly(files: IncomingFile[]): Promise<ImportJob[]> {
  const jobs = await getLibrary().imports.add(files);
  useImports.setState({ lastBatch: jobs });
  useBooks.setState({ focusId: null });
  attempt(refreshBooks());
  return jobs;
}

/** The same, and announces the result. */
export async function importFiles(files: IncomingFile[], onEnded?: (jobs: ImportJob[]) => void): Promise<ImportJob[]> {
  const slow = setTimeout(() => announce(t('imports.started', { count: files.length })), QUIET_MS);
  const jobs = await importQuietly(files);
  clearTimeout(slow);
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
