import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32, inflateRawSync } from 'node:zlib';
import type { Archive } from '@daisy-player/library';
import { open, type Entry, type Options, type ZipFile } from 'yauzl';
import { decodeEntryName } from '../../apps/mobile/src/services/storage/entryName';
import { readRange } from './readRange';

/** Below this size, setting up a stream costs more than the unpacking does. */
const SMALL_BYTES = 2 ** 20;

const DEFLATED = 8;

const openZip = (path: string, lazyEntries: boolean) =>
  promisify<string, Options, ZipFile>(open)(path, { lazyEntries, autoClose: false, decodeStrings: false });

async function listZip(path: string): Promise<[string, Entry][]> {
  const zip = await openZip(path, false);
  const entries: [string, Entry][] = [];
  zip.on('entry', (entry: Entry) => entries.push([decodeEntryName(Buffer.from(entry.fileName)), entry]));
  await new Promise((resolve, reject) => zip.on('end', resolve).on('error', reject)).finally(() => zip.close());
  return entries.filter(([name]) => !/[/\\]$/.test(name));
}

async function chunksOf(zip: ZipFile, path: string, entry: Entry): Promise<Readable | Uint8Array[]> {
  if (Math.max(entry.compressedSize, entry.uncompressedSize) > SMALL_BYTES) {
    return promisify<Entry, Readable>(zip.openReadStream.bind(zip))(entry);
  }
  // The local header has 30 bytes, and ends with the lengths of the name and the extra field that follow it.
  const header = Buffer.from(readRange(path, { offset: entry.relativeOffsetOfLocalHeader, length: 30 }));
  const offset = entry.relativeOffsetOfLocalHeader + 30 + header.readUInt16LE(26) + header.readUInt16LE(28);
  const data = readRange(path, { offset, length: entry.compressedSize });
  return [entry.compressionMethod === DEFLATED ? inflateRawSync(data, { maxOutputLength: SMALL_BYTES }) : data];
}

/** The archive port on Node's native zlib, as the phones' is on theirs. */
export async function openNodeArchive(root: string, path: string): Promise<Archive> {
  const source = join(root, path);
  const entries = await listZip(source);
  return {
    entries: entries.map(([name, entry]) => ({
      path: name,
      size: entry.uncompressedSize,
      encrypted: entry.isEncrypted(),
    })),
    async extract(folder, signal, onProgress) {
      const zip = await openZip(source, true);
      try {
        for (const [index, [name, entry]] of entries.entries()) {
          const target = join(root, folder, name.replaceAll('\\', '/'));
          mkdirSync(dirname(target), { recursive: true });
          writeFileSync(target, '');
          let sum = 0;
          for await (const chunk of await chunksOf(zip, source, entry)) {
            signal.throwIfAborted();
            sum = crc32(chunk, sum);
            appendFileSync(target, chunk);
          }
          if (sum !== entry.crc32) throw new Error(`${name} fails its checksum`);
          onProgress((index + 1) / entries.length);
        }
      } finally {
        zip.close();
      }
    },
  };
}
