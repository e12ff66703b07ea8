import { hasRoom, isDiskFull, report } from '@daisy-player/support';
import type { Downloader } from '../api';
import { OnlineError } from '../errors';
import { isTemporaryFault } from '../replies';
import type { ServiceSession } from '../session';
import { HEAD_BYTES, isWebPage, KindCheck } from './kinds';
import { locate, rangeHeaders, statedLength } from './locate';
import { fetchUnlessStalled } from './patience';

// iOS keeps nothing of a download that breaks off, so a file is fetched in ranges, and a break costs only one of them.
// Neither phone tells a 206 from a 200, or gives a reply's headers, so what arrived is known by its length alone.

const PIECE_BYTES = { least: 2 ** 17, first: 2 ** 21, most: 2 ** 23 };
const PROBE_BYTES = 7;

/** A listed size may be rounded up by this much. A file that lacks more has been cut, whatever its host says. */
const ROUNDING_BYTES = 1024;

/** A file on its way in. */
export interface PartFile {
  name: string;
  /** As listed. 0 when the service does not say. */
  size: number;
  /** False for a service that lists no sizes, and once the file has come at another length. */
  trustsSize: boolean;
  /** The paths of the pieces that have arrived, and their length in all. */
  pieces: string[];
  bytes: number;
  whole: boolean;
}

/** Fetches the pieces of one download. They grow while the connection holds, and shrink when it does not. */
export class PieceFetcher {
  private pieceBytes = PIECE_BYTES.first;
  private count = 0;
  private readonly kinds = new KindCheck();

  constructor(
    private readonly session: ServiceSession,
    private readonly downloader: Downloader,
    private readonly folder: string,
    private readonly signal: AbortSignal,
  ) {}

  /** Adds the next piece to a file. After a failure the file is as it was. `onBytes` counts from the file's start. */
  async extend(file: PartFile, address: URL, onBytes: (bytes: number) => void): Promise<void> {
    const { name, size, bytes: offset } = file;
    const left = file.trustsSize && size > 0 ? size - offset : Infinity;
    // Less is asked for than has come already, so a host that ignores the range always sends more than was asked.
    const asked = Math.min(this.pieceBytes, offset > 0 ? offset - 1 : Infinity, left);
    // A range that reaches the listed size is left open, so that a longer file is noticed and not cut.
    const range = asked < left ? rangeHeaders(offset, offset + asked - 1) : offset > 0 ? rangeHeaders(offset) : {};
    if (left === Infinity && !hasRoom(asked, await this.downloader.freeBytes())) throw new OnlineError('noStorage');
    const path = this.newPath();
    try {
      const length = await this.fetch(address, range, path, (bytes) => onBytes(offset + bytes));
      const start = length > asked ? 0 : offset;
      const end = start + length;
      const head = length > 0 ? await this.downloader.read(path, { offset: 0, length: HEAD_BYTES }) : new Uint8Array();
      const whole = length !== asked || asked === left;
      const isAsListed = end === size && (size > 0 || file.trustsSize);
      // What comes in a file's place is neither of the length that was asked for nor of the listed one.
      if (whole && !isAsListed) {
        file.trustsSize = false;
        if (start === 0 ? !this.kinds.mayStart(name, head) : isWebPage(head)) throw new OnlineError('wrongFile');
        if (!(await this.endsAt(address, end, size))) throw new OnlineError('wrongSize');
      }

      if (start === 0) this.kinds.note(name, head);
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

  /** Whether the host agrees with a length that is not the listed one. */
  private async endsAt(address: URL, end: number, listed: number): Promise<boolean> {
    if (end < listed - ROUNDING_BYTES) return false;
    const stated = await statedLength(this.session, address, this.signal);
    // A smaller length may be that of the file when compressed.
    if (stated > 0 && stated >= end) return stated === end;
    const last = Math.max(0, end - 1);
    const length = await this.fetch(address, rangeHeaders(last, last + PROBE_BYTES), this.newPath());
    // Asked for the last byte and a few more, a host sends that one byte, or else all again. All again proves less,
    // since a file can be cut at the same place each time.
    return (end > 0 && length === 1) || (length === end && end >= listed);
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
    if (isTemporaryFault(status)) throw new OnlineError('serviceError');
    throw new OnlineError(status === 404 || status === 410 ? 'fileMissing' : 'fileRefused');
  }
}
