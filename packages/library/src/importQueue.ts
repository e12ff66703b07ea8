import { BookError } from '@daisy-player/book';
import { createEmitter } from '@daisy-player/support';
import type { ImportJob, ImportQueue, IncomingFile } from './api';
import { importFile, NOTHING_KEPT } from './importFile';
import type { Lifetime } from './lifetime';
import { newId } from './store';

export function createImportQueue(lifetime: Lifetime): ImportQueue {
  const reports = createEmitter<ImportJob[]>();
  const unfinished = new Map<string, ImportJob>();
  let controller = new AbortController();
  const publish = () => reports.emit([...unfinished.values()]);

  async function run(queued: ImportJob, file: IncomingFile, signal: AbortSignal): Promise<ImportJob> {
    let job = queued;
    const change = (changes: Partial<ImportJob>) => {
      unfinished.set(job.id, (job = { ...job, ...changes }));
      publish();
    };
    change({ state: 'processing' });
    const onProgress = (progress: number) => {
      if (progress >= job.progress + 0.01) change({ progress });
    };
    const imported = await lifetime
      .present()
      .then((context) => importFile(context, file, signal, onProgress))
      .catch((cause: unknown) => ({
        books: [],
        error: cause instanceof BookError ? cause : new BookError('damaged', { cause }),
      }));
    change({ state: imported.books.length > 0 ? 'done' : 'failed', progress: 1, ...imported });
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
          kept: NOTHING_KEPT,
        };
        unfinished.set(job.id, job);
        return lifetime.withFolders(() => run(job, file, signal));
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
    subscribe: reports.on,
  };
}
