import { report } from '@daisy-player/support';

/** A page that is being reloaded holds the lock a moment longer. */
const WAIT_MS = 2000;

/** Only one tab can have the database open. The lock is held until this one closes. */
export function isSoleInstance(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('library', { signal: AbortSignal.timeout(WAIT_MS) }, () => new Promise(() => resolve(true)))
      .catch((error: unknown) => {
        report('Locking the library', error);
        resolve(false);
      });
  });
}
