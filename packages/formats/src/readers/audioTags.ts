import { BookError } from '@daisy-player/book';
import { report } from '@daisy-player/support';
import { parseFromTokenizer } from 'music-metadata';
import { AbstractRandomAccessTokenizer, type IGetToken, type INormalizedReadChunkOptions } from 'strtok3';
import type { Credits } from '../metadata';
import type { FileEntry, Pace, SourceFiles } from '../source';

/** Tag parsers ask for a few bytes at a time, and each read crosses to native code. */
const BLOCK_BYTES = 65_536;

/** An MP4's tables have a row for each 23 ms of sound. The parser reads each in one go, and no tag or length needs them. */
const SAMPLE_TABLES = ['stsz', 'stco', 'co64', 'stsc', 'stts'];

/** A streamed MP4 has its length only in the rows of its fragments. Of a larger one, the player finds the length. */
const MAX_FRAGMENTED_BYTES = 64 * 2 ** 20;

class FileTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: { size: number };
  private block: Uint8Array = new Uint8Array(0);
  private blockStart = 0;

  constructor(
    size: number,
    private readonly read: (offset: number, length: number) => Promise<Uint8Array>,
  ) {
    super();
    this.fileInfo = { size };
  }

  /** Gives the MP4 boxes that are not needed the name of padding, which the parser steps over. */
  override async readToken<Value>(token: IGetToken<Value>, position?: number): Promise<Value> {
    const value = await super.readToken(token, position);
    const { name = '', length } = (value ?? {}) as { name?: string; length?: unknown };
    const isSpare = SAMPLE_TABLES.includes(name) || (name === 'moof' && this.fileInfo.size > MAX_FRAGMENTED_BYTES);
    return isSpare && typeof length === 'bigint' ? { ...value, name: 'free' } : value;
  }

  protected async readAt(target: Uint8Array, { position, length }: INormalizedReadChunkOptions): Promise<number> {
    if (position < this.blockStart || position + length > this.blockStart + this.block.length) {
      this.block = await this.read(position, Math.max(length, BLOCK_BYTES));
      this.blockStart = position;
    }
    const bytes = this.block.subarray(position - this.blockStart, position - this.blockStart + length);
    target.set(bytes);
    return bytes.length;
  }
}

export interface AudioTags extends Credits {
  /** Null when the file does not say. */
  durationMs: number | null;
  protected: boolean;
  album?: string;
  disc: number | null;
  track: number | null;
}

/** Null for a file with no audio in it. With `exactLength`, a file that does not state its length is scanned. */
export async function readAudioTags(
  files: SourceFiles,
  { path, size }: FileEntry,
  { exactLength, pace }: { exactLength: boolean; pace: Pace },
): Promise<AudioTags | null> {
  const tokenizer = new FileTokenizer(size, async (offset, length) => {
    await pace(offset / size);
    return files.read(path, { offset, length });
  });
  try {
    const { common, format } = await parseFromTokenizer(tokenizer, { skipCovers: true, duration: exactLength });
    if (!format.sampleRate && !format.duration) return null;
    return {
      title: common.title,
      authors: [common.artist ?? common.albumartist ?? ''],
      language: common.language,
      album: common.album,
      disc: common.disk.no,
      track: common.track.no,
      durationMs: format.duration && Number.isFinite(format.duration) ? Math.round(format.duration * 1000) : null,
      protected: /drm|aavd|enca/i.test(format.codec ?? ''),
    };
  } catch (error) {
    if (error instanceof BookError) throw error;
    report('Reading the tags of an audio file', error);
    return null;
  }
}
