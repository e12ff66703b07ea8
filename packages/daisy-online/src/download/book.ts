import { hasRoom, isDiskFull, report } from '@daisy-player/support';
import { localPath, secureAddress } from '../address';
import type { Downloader } from '../api';
import { hasCode, OnlineError } from '../errors';
import type { Resource } from '../replies';
import type { ServiceSession } from '../session';
import { isExtra, turnOf } from './kinds';
import { retry, unlessCancelled } from './patience';
import { PieceFetcher, type PartFile } from './pieces';

/** A book may list hundreds of pictures that its service cannot give. */
const TRIES_AT_AN_EXTRA = 3;

export interface Download {
  /** Gives the book's files. It is called again when their addresses have lapsed. */
  borrow(): Promise<Resource[]>;
  /** A new folder in the app's storage. The caller removes it, however the download ends. */
  folder: string;
  signal: AbortSignal;
  /** 0 to 1. It goes back when a piece is tried again. */
  onProgress(fraction: number): void;
}

/** How a file shows that the session, or its address, may have lapsed. */
const isLapse = (error: unknown) => hasCode(error, 'fileRefused', 'wrongFile');

function isWorthRetrying(name: string, [latest, ...earlier]: unknown[]): boolean {
  if (isLapse(latest)) return !isLapse(earlier[0]);
  if (hasCode(latest, 'serviceError', 'wrongSize')) return !isExtra(name) || earlier.length + 1 < TRIES_AT_AN_EXTRA;
  return hasCode(latest, 'unreachable');
}

/** With no sizes, progress goes by the number of files. */
const weightOf = (files: PartFile[]) => files.reduce((sum, { size }) => sum + (size || 1), 0);

async function fetchAll(session: ServiceSession, downloader: Downloader, download: Download): Promise<string[]> {
  const { borrow, folder, signal, onProgress } = download;
  const fetcher = new PieceFetcher(session, downloader, `${folder}/pieces`, signal);
  const list = async () =>
    new Map((await unlessCancelled(borrow(), signal)).map((resource) => [localPath(resource.localUri), resource]));
  let resources: Map<string, Resource> | null = await list();
  const trustsSize = [...resources.values()].some(({ size }) => size > 0);
  const files = [...resources]
    .map(([name, { size }]): PartFile => ({ name, size, trustsSize, pieces: [], bytes: 0, whole: false }))
    .sort((a, b) => turnOf(a.name) - turnOf(b.name));
  const total = weightOf(files);
  if (!hasRoom(total, await downloader.freeBytes())) throw new OnlineError('noStorage');
  let done = 0;
  /** False once a new logon has not helped an extra. */
  let logOnMayHelp = true;

  async function extend(file: PartFile): Promise<void> {
    const resource = (resources ??= await list()).get(file.name);
    // The library has changed the book since its first files came.
    if (resource?.size !== file.size) throw new OnlineError('fileMissing');
    const onBytes = (bytes: number) => onProgress((done + Math.min(bytes, file.size)) / total);
    await fetcher.extend(file, secureAddress(resource.uri, session.address), onBytes).catch((error: unknown) => {
      if (isLapse(error) && logOnMayHelp) {
        resources = null;
        session.forget();
      }
      throw error;
    });
  }

  for (const file of files) {
    const { name } = file;
    const step = () => extend(file);
    try {
      while (!file.whole) await retry(downloader, signal, step, (failures) => isWorthRetrying(name, failures));
      if (file.bytes > 0) await downloader.joinFiles(file.pieces, `${folder}/book/${name}`);
    } catch (error) {
      const isCutOff = hasCode(error, 'unreachable');
      const isLocal = signal.aborted || !(error instanceof OnlineError) || error.code === 'noStorage';
      if (isLocal || !isExtra(name)) throw isCutOff ? new OnlineError('connectionLost') : error;
      report('Fetching a file that the book can do without', error);
      logOnMayHelp &&= !isLapse(error);
      // Only extras are left.
      if (isCutOff || hasCode(error, 'authFailed')) break;
    }
    await downloader.remove(`${folder}/pieces`);
    onProgress((done += weightOf([file])) / total);
  }
  return files.map(({ name }) => name).filter((name) => !isExtra(name));
}

/**
 * Resolves only with a book that has every file that it needs, whole. It gives their folder, or the one file and its
 * ending where a service delivers a ZIP or a recording in place of a book's own files.
 */
export async function downloadBook(
  session: ServiceSession,
  downloader: Downloader,
  download: Download,
): Promise<{ path: string; ending: string }> {
  try {
    const [first, second] = await fetchAll(session, downloader, download);
    if (download.signal.aborted) throw new OnlineError('cancelled');
    const path = `${download.folder}/book`;
    return first && !second
      ? { path: `${path}/${first}`, ending: /\.\w+$/.exec(first)?.[0] ?? '' }
      : { path, ending: '' };
  } catch (error) {
    report('Downloading a book', error);
    if (download.signal.aborted) throw new OnlineError('cancelled');
    if (error instanceof OnlineError || !isDiskFull(error, await downloader.freeBytes())) throw error;
    throw new OnlineError('noStorage');
  }
}
