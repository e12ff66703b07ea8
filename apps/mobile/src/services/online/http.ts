import { unlessCancelled, type Device, type FileRequest } from '@daisy-player/daisy-online';
import { fetch } from 'expo/fetch';
import { File, FileMode } from 'expo-file-system';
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
  makeParentOf(path);
  // A background session would wait for a connection, and not fail.
  const task = File.createDownloadTask(url, fileAt(path), {
    headers,
    signal,
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
  });
  try {
    // On Android a cancelled download may never settle.
    await unlessCancelled(task.downloadAsync(), signal);
    return 200;
  } catch (error) {
    // Both platforms give a refusal's status only in its message.
    const status = /\bHTTP (\d{3})\b/.exec(String(error));
    if (!status) throw error;
    return Number(status[1]);
  }
}

export async function joinFiles(paths: string[], to: string): Promise<void> {
  const [first, ...others] = paths.map(fileAt);
  makeParentOf(to);
  await first?.move(fileAt(to));
  // Unlike `File.write`, a handle reports a full disk on iOS and does not crash.
  const handle = fileAt(to).open(FileMode.Append);
  try {
    for (const file of others) {
      await handle.writeBytes(await file.bytes());
      file.delete();
    }
  } finally {
    handle.close();
  }
}
