import { report } from '@daisy-player/support';
import type { Downloader, FileRequest, Patience } from '../api';
import { OnlineError } from '../errors';
import { withWatchdog } from '../watchdog';

/** The first wait needs no timer, which would not run on a locked Android phone. */
const PATIENCE: Patience = { stallMs: 30_000, waitsMs: [0, 1000, 2000, 4000, 8000, 15_000, 30_000] };

/** Rejects as soon as the signal is aborted. The work itself is left to end. */
export function unlessCancelled<Result>(work: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new OnlineError('cancelled'));
    if (signal.aborted) cancel();
    signal.addEventListener('abort', cancel);
    void work.then(resolve, reject).finally(() => signal.removeEventListener('abort', cancel));
  });
}

/** `listen` gives the function that stops listening. */
function waitFor(listen: (done: () => void) => () => void, signal: AbortSignal): Promise<void> {
  let stop = () => {};
  return unlessCancelled(new Promise<void>((done) => (stop = listen(done))), signal).finally(() => stop());
}

function after(ms: number, run: () => void): () => void {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
}

/**
 * Tries a step again for as long as its failures, the latest first, are worth it. A phone cuts off an app that is in
 * the background, so tries that failed there are all made again once the app is in front.
 */
export async function retry(
  { patience = PATIENCE, isInBackground, onForeground }: Downloader,
  signal: AbortSignal,
  step: () => Promise<void>,
  isWorthRetrying: (failures: unknown[]) => boolean,
): Promise<void> {
  let failures: unknown[] = [];
  let wasAway = false;
  for (;;) {
    try {
      return await step();
    } catch (error) {
      const waitMs = patience.waitsMs[failures.length];
      failures.unshift(error);
      wasAway ||= isInBackground();
      if (signal.aborted || !isWorthRetrying(failures) || (waitMs === undefined && !wasAway)) throw error;
      report('A try at a file', error);
      if (waitMs) await waitFor((done) => after(waitMs, done), signal);
      if (waitMs !== undefined) continue;
      if (isInBackground()) await waitFor(onForeground, signal);
      failures = [];
      wasAway = false;
    }
  }
}

/** Fetches a file, and breaks off if nothing comes for too long. */
export async function fetchUnlessStalled(downloader: Downloader, request: FileRequest): Promise<number> {
  if (request.signal.aborted) throw new OnlineError('cancelled');
  const { stallMs } = downloader.patience ?? PATIENCE;
  return withWatchdog(request.signal, stallMs, ({ signal, restart }) => {
    const onBytes = (bytes: number) => {
      restart();
      request.onBytes(bytes);
    };
    return downloader.fetchFile({ ...request, signal, onBytes });
  });
}
