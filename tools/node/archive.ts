import { closeSync, fstatSync, mkdirSync, openSync, createReadStream, readSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32, createInflateRaw, inflateRawSync } from 'node:zlib';
import type { Archive, ArchiveEntry } from '@daisy-player/library';
import { fromRandomAccessReader, RandomAccessReader, type Entry, type Options, type ZipFile } from 'yauzl';
import { decodeEntryName } from '../../apps/mobile/src/services/storage/entryName';

/** Below this size, setting up a stream costs more than the unpacking does. */
const SMALL_BYTES = 2 ** 20;

const DEFLATED = 8;

type Packed = ArchiveEntry & Pick<Entry, 'crc32' | 'compressedSize'> & { headerOffset: number; deflated: boolean };

async function withFile<Result>(path: string, flags: string, task: (descriptor: number) => Promise<Result>) {
  const descriptor = openSync(path, flags);
  return task(descriptor).finally(() => closeSync(descriptor));
}

/** The listing takes two tiny reads for each entry, which cost many times more on Node's pool of threads. */
class DirectReader extends RandomAccessReader {
  constructor(private readonly descriptor: number) {
    super();
  }

  override read(buffer: Buffer, offset: number, length: number, position: number, done: (error: Error | null) => void) {
    const count = readSync(this.descriptor, buffer, offset, length, position);
    setImmediate(done, count < length ? new Error('The archive ends too soon') : null);
  }
}

async function listZip(descriptor: number): Promise<Packed[]> {
  const open = promisify<RandomAccessReader, number, Options, ZipFile>(fromRandomAccessReader);
  const zip = await open(new DirectReader(descriptor), fstatSync(descriptor).size, { decodeStrings: false });
  const entries: Packed[] = [];
  zip.on('entry', (entry: Entry) =>
    entries.push({
      path: decodeEntryName(Buffer.from(entry.fileName)),
      size: entry.uncompressedSize,
      encrypted: entry.isEncrypted(),
      crc32: entry.crc32,
      compressedSize: entry.compressedSize,
      headerOffset: entry.relativeOffsetOfLocalHeader,
      deflated: entry.compressionMethod === DEFLATED,
    }),
  );
  await new Promise((resolve, reject) => zip.on('end', resolve).on('error', reject));
  return entries.filter(({ path }) => !/[/\\]$/.test(path));
}

function chunksOf(path: string, descriptor: number, entry: Packed): Readable | Uint8Array[] {
  const read = (offset: number, length: number) => {
    const bytes = Buffer.allocUnsafe(length);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  };
  // The local header has 30 bytes, and ends with the lengths of the name and the extra field that follow it.
  const header = read(entry.headerOffset, 30);
  const start = entry.headerOffset + 30 + header.readUInt16LE(26) + header.readUInt16LE(28);
  if (Math.max(entry.compressedSize, entry.size) > SMALL_BYTES) {
    const packed = createReadStream(path, { start, end: start + entry.compressedSize - 1 });
    // A failure reaches the reader of the last stream.
    return entry.deflated ? pipeline(packed, createInflateRaw({ chunkSize: SMALL_BYTES / 4 }), () => {}) : packed;
  }
  const data = read(start, entry.compressedSize);
  return [entry.deflated ? inflateRawSync(data, { maxOutputLength: SMALL_BYTES }) : data];
}

async function copy(
  chunks: Readable | Uint8Array[],
  entry: Packed,
  target: number,
  signal: AbortSignal,
): Promise<void> {
  let [sum, size] = [0, 0];
  for await (const chunk of chunks) {
    signal.throwIfAborted();
    if ((size += chunk.length) > entry.size) throw new Error(`${entry.path} is larger than it says`);
    sum = crc32(chunk, sum);
    writeFileSync(target, chunk);
  }
  if (sum !== entry.crc32) throw new Error(`${entry.path} fails its checksum`);
}

/** The archive port on Node's native zlib, as the phones' is on theirs. */
export async function openNodeArchive(root: string, path: string): Promise<Archive> {
  const source = join(root, path);
  const entries = await withFile(source, 'r', listZip);
  return {
    entries,
    extract: (folder, signal, onProgress) =>
      withFile(source, 'r', async (descriptor) => {
        let made = '';
        for (const [index, entry] of entries.entries()) {
          const target = `${root}/${folder}/${entry.path.replaceAll('\\', '/')}`;
          if (dirname(target) !== made) mkdirSync((made = dirname(target)), { recursive: true });
          await withFile(target, 'w', (file) => copy(chunksOf(source, descriptor, entry), entry, file, signal));
          onProgress((index + 1) / entries.length);
        }
      }),
  };
}
