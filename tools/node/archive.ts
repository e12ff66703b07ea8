import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import type { Archive } from '@daisy/library';
import { open, type Entry, type Options, type ZipFile } from 'yauzl';
import { decodeEntryName } from '../../apps/mobile/src/services/entryName';

async function listZip(path: string): Promise<{ zip: ZipFile; entries: (readonly [string, Entry])[] }> {
  const zip = await promisify<string, Options, ZipFile>(open)(path, { autoClose: false, decodeStrings: false });
  const entries: Entry[] = [];
  zip.on('entry', (entry: Entry) => entries.push(entry));
  await new Promise((resolve, reject) => zip.on('end', resolve).on('error', (error) => (zip.close(), reject(error))));
  const named = entries.map((entry) => [decodeEntryName(Buffer.from(entry.fileName)), entry] as const);
  return { zip, entries: named.filter(([name]) => !/[/\\]$/.test(name)) };
}

/** The archive port on Node's native zlib, as the phones' is on theirs. */
export async function openNodeArchive(root: string, path: string): Promise<Archive> {
  const listing = await listZip(join(root, path));
  listing.zip.close();
  return {
    entries: listing.entries.map(([name, entry]) => ({
      path: name,
      size: entry.uncompressedSize,
      encrypted: entry.isEncrypted(),
    })),
    async extract(folder, signal, onProgress) {
      const { zip, entries } = await listZip(join(root, path));
      const read = promisify<Entry, Readable>(zip.openReadStream.bind(zip));
      try {
        for (const [index, [name, entry]] of entries.entries()) {
          const target = join(root, folder, name.replaceAll('\\', '/'));
          mkdirSync(dirname(target), { recursive: true });
          writeFileSync(target, '');
          let sum = 0;
          for await (const chunk of await read(entry)) {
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
