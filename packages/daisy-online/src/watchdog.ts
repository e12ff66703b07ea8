export interface Watchdog {
  /** For the request. */
  signal: AbortSignal;
  abort(): void;
  /** Starts the time again. */
  restart(): void;
}

/** Runs a request that is aborted when `cancel` is, or once `limitMs` have passed. */
export async function withWatchdog<Result>(
  cancel: AbortSignal,
  limitMs: number,
  request: (watchdog: Watchdog) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, limitMs);
  const restart = () => {
    clearTimeout(timer);
    timer = setTimeout(abort, limitMs);
  };
  cancel.addEventListener('abort', abort);
  try {
    return await request({ signal: controller.signal, abort, restart });
  } finally {
    clearTimeout(timer);
    cancel.removeEventListener('abort', abort);
  }
}
