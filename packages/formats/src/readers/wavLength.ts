import type { FileEntry, SourceFiles } from '../source';

/** Holds the `fmt` chunk, after any that a broadcast file puts first. */
const HEAD = { offset: 0, length: 2048 };

/** From the start of that chunk. */
const BYTES_PER_SECOND_AT = 16;

/** The most sound that a WAV file has room for, whatever its header states. Null for any other file. */
export async function wavLengthMs(files: SourceFiles, { path, size }: FileEntry): Promise<number | null> {
  const head = await files.read(path, HEAD);
  const before = /^RIFF[^]{4}WAVE[^]*?(?=fmt [^]{16})/.exec(String.fromCharCode(...head))?.[0];
  const view = new DataView(head.buffer, head.byteOffset, head.length);
  return before ? (1000 * size) / view.getUint32(before.length + BYTES_PER_SECOND_AT, true) : null;
}
