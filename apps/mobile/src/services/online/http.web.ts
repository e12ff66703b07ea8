import type { Device, FileRequest } from '@daisy-player/daisy-online';
import { fileHandleAt } from '../storage/paths.web';

/** A service must allow this page's origin, and few do. */
export const REACHES_ANY_SERVICE = false;

/** A page cannot see cookies, so the browser keeps them. */
export const HTTP: Device['http'] = { adapter: 'fetch', withCredentials: true };

export async function fetchFile({ url, headers, path, signal, onBytes }: FileRequest): Promise<number> {
  const { ok, status, body } = await fetch(url, { headers, signal, credentials: 'include' });
  if (!ok) return status;
  let bytes = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      onBytes((bytes += chunk.length));
      controller.enqueue(chunk);
    },
  });
  const file = await fileHandleAt(path, true);
  await body?.pipeThrough(counter).pipeTo(await file.createWritable(), { signal });
  return status;
}
