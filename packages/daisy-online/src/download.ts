import { hasRoom, isDiskFull, report, unescaped } from '@daisy-player/support';
import { localPath, secureAddress } from './address';
import { OnlineError } from './errors';
import { detailsOf, resourcesOf, resultOf, type Resource } from './replies';
import type { ServiceSession } from './session';
import type { ShelfItem } from './shelf';

const MAX_REDIRECTS = 5;

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  /** In the app's storage. A file that is there is replaced. */
  path: string;
  signal: AbortSignal;
  onBytes(bytes: number): void;
}

export interface Downloader {
  /** Resolves with the HTTP status, having saved the file if that is a success. Rejects if it broke off. */
  fetchFile(request: FileRequest): Promise<number>;
  freeBytes(): Promise<number>;
  remove(path: string): Promise<void>;
}

export interface Download {
  item: Pick<ShelfItem, 'contentId' | 'issued'>;
  /** A new folder in the app's storage. */
  folder: string;
  signal: AbortSignal;
  /** 0 to 1. */
  onProgress(fraction: number): void;
}

/** The service takes these three calls only in this order, and all in one session. */
async function borrow(
  session: ServiceSession,
  { contentId: contentID, issued }: Download['item'],
): Promise<Resource[]> {
  if (detailsOf(await session.call('getContentMetadata', { contentID })).protected) throw new OnlineError('protected');
  if (!issued && !resultOf('issueContent', await session.call('issueContent', { contentID })))
    throw new OnlineError('refused');
  const resources = resourcesOf(await session.call('getContentResources', { contentID }));
  if (resources.some((resource) => resource.protected)) throw new OnlineError('protected');
  return resources;
}

/**
 * Where a file is, and the headers for that host. The phones' downloaders pass headers on to wherever they are
 * redirected, so redirects are followed here for as long as there is anything secret to send.
 */
async function locate(session: ServiceSession, listed: URL): Promise<Pick<FileRequest, 'url' | 'headers'>> {
  const credentials = new TextEncoder().encode(`${unescaped(listed.username)}:${unescaped(listed.password)}`);
  const basic = listed.username ? `Basic ${btoa(String.fromCharCode(...credentials))}` : null;
  let url = new URL(listed.href);
  for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
    url.username = url.password = '';
    const headers = session.cookieHeader(url);
    if (basic && url.origin === listed.origin) headers.Authorization = basic;
    if (Object.keys(headers).length === 0) return { url: url.href, headers };
    const reply = await session.request({ method: 'HEAD', url: url.href, headers });
    const location: unknown = reply.headers.location;
    if (reply.status < 300 || reply.status >= 400 || typeof location !== 'string') return { url: url.href, headers };
    url = secureAddress(location, url.href);
  }
  throw new OnlineError('downloadFailed');
}

/** Borrows a book if need be, and fetches its files into a folder. A failure leaves none of them. */
export async function downloadBook(
  session: ServiceSession,
  downloader: Downloader,
  download: Download,
): Promise<string[]> {
  const { item, folder, signal, onProgress } = download;
  // Kept when the task starts again after a logon.
  const fetched = new Set<string>();

  async function fetchAll(): Promise<string[]> {
    const resources = await borrow(session, item);
    const files = resources.map(({ uri, localUri, size }) => ({
      address: secureAddress(uri, session.address.href),
      name: localPath(localUri),
      size,
    }));
    const waiting = files.filter(({ name }) => !fetched.has(name));
    const waitingBytes = waiting.reduce((sum, { size }) => sum + size, 0);
    if (!hasRoom(waitingBytes, await downloader.freeBytes())) throw new OnlineError('noStorage');

    // With no sizes, progress goes by the number of files.
    const weightOf = (list: { size: number }[]) => list.reduce((sum, { size }) => sum + (size || 1), 0);
    const total = weightOf(files);
    let done = total - weightOf(waiting);
    for (const file of waiting) {
      if (signal.aborted) throw new OnlineError('cancelled');
      const onBytes = (bytes: number) => onProgress((done + Math.min(bytes, file.size)) / total);
      const request = { ...(await locate(session, file.address)), path: `${folder}/${file.name}`, signal, onBytes };
      const status = await downloader.fetchFile(request);
      if (status === 401 || status === 403) throw new OnlineError('expired');
      if (status < 200 || status >= 300) throw new OnlineError('downloadFailed');
      fetched.add(file.name);
      onProgress((done += weightOf([file])) / total);
    }
    return [...fetched];
  }

  try {
    return await session.run(fetchAll);
  } catch (error) {
    report('Downloading a book', error);
    const full = isDiskFull(error, await downloader.freeBytes());
    await downloader.remove(folder);
    if (signal.aborted) throw new OnlineError('cancelled');
    throw error instanceof OnlineError ? error : new OnlineError(full ? 'noStorage' : 'downloadFailed');
  }
}
