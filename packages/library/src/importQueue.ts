import { BookError } from '@daisy/book';
import { createQueue } from '@daisy/support';
import type { ImportJob, ImportQueue, IncomingFile } from './api';
import type { Context } from './context';
import { importFile } from './importFile';
import { newId } from './store';

/** The first import waits for `swept`, so that the sweep cannot take its folder for a leftover. */
export function createImportQueue(context: Context, swept: Promise<void>): ImportQueue {
  const listeners = new Set<(jobs: ImportJob[]) => void>();
  const unfinished = new Map<string, ImportJob>();
  const inTurn = createQueue();
  void inTurn(() => swept);
  let controller = new AbortController();

  function publish(): void {
    const jobs = [...unfinished.values()];
    for (const listener of listeners) listener(jobs);
  }

  async function run(queued: ImportJob, file: IncomingFile, signal: AbortSignal): Promise<ImportJob> {
    let job = queued;
    const change = (changes: Partial<ImportJob>) => {
      unfinished.set(job.id, (job = { ...job, ...changes }));
      publish();
    };
    change({ state: 'processing' });
    const { books, error } = await importFile(context, file, signal, (progress) => {
      if (progress >= job.progress + 0.01) change({ progress });
    }).catch((cause: unknown) => ({ books: [], error: new BookError('damaged', { cause }) }));
    change({ state: books.length > 0 ? 'done' : 'failed', progress: 1, books, error });
    return job;
  }

  return {
    async add(files) {
      const { signal } = controller;
      const runs = files.map((file) => {
        const job: ImportJob = {
          id: newId(),
          fileName: file.name,
          state: 'queued',
          error: null,
          progress: 0,
          books: [],
        };
        unfinished.set(job.id, job);
        return inTurn(() => run(job, file, signal));
      });
      publish();
      const jobs = await Promise.all(runs);
      for (const { id } of jobs) unfinished.delete(id);
      publish();
      return jobs;
    },
    cancel() {
      controller.abort();
      controller = new AbortController();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
