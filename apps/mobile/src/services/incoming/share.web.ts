import type { IncomingFile } from '@daisy-player/library';

/** No other app can share to a page. */
export function onSharedFiles(_listener: (files: IncomingFile[]) => void): () => void {
  return () => {};
}
