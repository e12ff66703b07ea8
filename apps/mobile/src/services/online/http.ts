import type { Device, FileRequest } from '@daisy-player/daisy-online';
import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';
import { fileAt, makeParentOf } from '../storage/paths';

export const REACHES_ANY_SERVICE: boolean = true;

/** Expo's fetch can refuse redirects and leave the phone's shared cookie jar alone, which XMLHttpRequest cannot. */
const privateFetch: typeof fetch = (url, init) => fetch(url, { ...init, credentials: 'omit' });

// With no Request class, axios hands its options straight to that function.
export const HTTP = {
  adapter: 'fetch',
  env: { fetch: privateFetch, Request: null, Response: null },
} as unknown as Device['http'];

export async function fetchFile({ url, headers, path, signal, onBytes }: FileRequest): Promise<number> {
  const file = fileAt(path);
  makeParentOf(path);
  if (file.exists) file.delete();
  // A background session would wait for a connection, and not fail.
  const task = File.createDownloadTask(url, file, {
    headers,
    signal,
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
  });
  // On Android a cancelled download may never settle.
  let onAbort = () => {};
  const cancelled = new Promise<never>((_, reject) => (onAbort = () => reject(new Error('Cancelled'))));
  signal.addEventListener('abort', onAbort);
  try {
    await Promise.race([task.downloadAsync(), cancelled]);
    return 200;
  } catch (error) {
    // Both platforms give a refusal's status only in its message.
    const status = /\bHTTP (\d{3})\b/.exec(String(error));
    if (!status) throw error;
    return Number(status[1]);
  } finally {
    signal.removeEventListener('abort', onAbort);
  }
}
