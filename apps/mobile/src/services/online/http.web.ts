import type { Device, FileRequest } from '@daisy-player/daisy-online';
import { files } from '../storage/files.web';
import { fillFile } from '../storage/fillFile.web';
import { fileHandleAt } from '../storage/paths.web';

/** A service must allow this page's origin, and few do. */
export const REACHES_ANY_SERVICE = false;

/** A page cannot see cookies, so the browser keeps them. */
export const HTTP: Device['http'] = { adapter: 'fetch', withCredentials: true };

export async function fetchFile({ url, headers, path, signal, onBytes }: FileRequest): Promise<number> {
  const { ok, status, body } = await fetch(url, { headers, signal, credentials: 'include', cache: 'no-store' });
  if (ok) await fillFile(path, async (sink) => body?.pipeTo(sink, { signal }), onBytes);
  return status;
}

export async function joinFiles(paths: string[], to: string): Promise<void> {
  const [first, second] = paths;
  if (first && !second) return files.move(first, to);
  const parts = await Promise.all(paths.map(async (path) => (await fileHandleAt(path)).getFile()));
  await fillFile(to, (sink) => new Blob(parts).stream().pipeTo(sink));
}
