import { hasRoom, isDiskFull, report } from '@daisy-player/support';
import type { Downloader } from '../api';
import { OnlineError } from '../errors';
import { isPassingFault } from '../replies';
import type { ServiceSession } from '../session';
import { HEAD_BYTES, isOfKind } from './kinds';
import { locate, statedLength } from './locate';
import { fetchUnlessStalled } from './patience';

// iOS keeps nothing of a download that breaks off, so a file is fetched in ranges, and a break costs only one of them.
// Neither phone tells a 206 from a 200, or gives a reply's headers, so what arrived is known by its length alone.

const PIECE_BYTES = { least: 2 ** 17, first: 2 ** 21, most: 2 ** 23 };
const PROBE_BYTES = 7;

/** A file on its way in. */
export interface PartFile {
  name: string;
  /** 0 when the service does not say. */
  size: number;
  /** The paths of the pieces that have arrived, and their length in all. */
  pieces: string[];
  bytes: number;
  whole: boolean;
}

/** A range that reaches the listed size is left open, so that a longer file is noticed and not cut. */
function rangeHeaders(offset: number, length: number, size: number): Record<string, string> {
  const toEnd = offset + length === size;
  if (toEnd && offset === 0) return {};
  return { Range: `bytes=${offset}-${toEnd ? '' : offset + length - 1}`, 'Accept-Encoding': 'identity' };
}

/** Fetches the pieces of one download. They grow while the connection holds, and shrink when it does not. */
export class PieceFetcher {
  private pieceBytes = PIECE_BYTES.first;
  private count = 0;

  constructor(
    private readonly session: ServiceSession,
    private readonly downloader: Downloader,
    private readonly folder: string,
    private readonly signal: AbortSignal,
  ) {}

  /** Adds the next piece to a file. After a failure the file is as it was. `onBytes` counts from the file's start. */
  async extend(file: PartFile, address: URL, onBytes: (bytes: number) => void): Promise<void> {
    const { name, size, bytes: offset } = file;
    // Less is asked for than has come already, so a host that ignores the range always sends more than was asked.
    const asked = Math.min(this.pieceBytes, offset > 0 ? offset - 1 : Infinity, size > 0 ? size - offset : Infinity);
    if (size === 0 && !hasRoom(asked, await this.downloader.freeBytes())) throw new OnlineError('noStorage');
    const path = this.newPath();
    try {
      const length = await this.fetch(address, rangeHeaders(offset, asked, size), path, (n) => onBytes(offset + n));
      const start = length > asked ? 0 : offset;
      const end = start + length;
      const head = length > 0 ? await this.downloader.read(path, { offset: 0, length: HEAD_BYTES }) : new Uint8Array();
      const whole = length !== asked || end === size;
      const fits = size > 0 && (!whole || end === size);
      if (!isOfKind(name, { head, isStart: start === 0, fits })) throw new OnlineError('wrongFile');
      if (whole && !(size > 0 ? fits : await this.endsAt(address, end))) throw new OnlineError('wrongSize');

      const pieces = [...(start > 0 ? file.pieces : []), ...(length > 0 ? [path] : [])];
      Object.assign(file, { pieces, bytes: end, whole });
      if (length >= this.pieceBytes) this.pieceBytes = Math.min(2 * this.pieceBytes, PIECE_BYTES.most);
    } catch (error) {
      this.pieceBytes = Math.max(this.pieceBytes / 4, PIECE_BYTES.least);
      await this.downloader.remove(path);
      throw error;
    }
  }

  /** Each try has a path of its own, since Android may still write after an abort. */
  private newPath(): string {
    return `${this.folder}/${++this.count}`;
  }

  /** For a file with no listed size. */
  private async endsAt(address: URL, end: number): Promise<boolean> {
    const stated = await statedLength(this.session, address, this.signal);
    // A smaller length may be that of the file when compressed.
    if (stated > 0 && stated >= end) return stated === end;
    // Asked for the last byte and a few more, a host sends that one byte, or else all again.
    const length = await this.fetch(address, rangeHeaders(Math.max(0, end - 1), PROBE_BYTES, 0), this.newPath());
    return length === Math.min(1, end) || length === end;
  }

  /** Gives the number of bytes that came. */
  private async fetch(address: URL, range: Record<string, string>, path: string, onBytes = (_: number) => {}) {
    const { downloader, signal } = this;
    const { url, headers } = await locate(this.session, address, signal);
    const request = { url, headers: { ...headers, ...range }, path, signal, onBytes };
    const status = await fetchUnlessStalled(downloader, request).catch(async (error: unknown) => {
      report('Fetching a file', error);
      throw new OnlineError(isDiskFull(error, await downloader.freeBytes()) ? 'noStorage' : 'unreachable');
    });
    if (status >= 200 && status < 300) return Number(await downloader.stat(path));
    // The range starts past the file's end.
    if (status === 416) return 0;
    if (isPassingFault(status)) throw new OnlineError('serviceError');
    throw new OnlineError(status === 404 || status === 410 ? 'fileMissing' : 'fileRefused');
  }
}
