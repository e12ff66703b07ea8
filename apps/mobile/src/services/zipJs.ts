import type { Archive } from '@daisy/library';
import { ZipReader, type Reader } from '@zip.js/zip.js';

/** Most of the time that a small file takes is waiting. */
const FILES_AT_ONCE = 8;

/** Reads a name that is not marked as UTF-8 as the phones do: as UTF-8 if it can be, and else as Latin-1. */
function decodeName(bytes: Uint8Array): string {
  const name = new TextDecoder().decode(bytes);
  return name.includes('\ufffd') ? String.fromCharCode(...bytes) : name;
}

/** The archive port for a browser and for the tools. `create` opens a new file for writing. */
export async function openZip(
  reader: Reader<unknown>,
  create: (path: string) => Promise<WritableStream>,
): Promise<Archive> {
  const zip = new ZipReader(reader, { useWebWorkers: false, checkSignature: true, decodeText: decodeName });
  const entries = (await zip.getEntries()).flatMap((entry) => (entry.directory ? [] : entry));
  const pathOf = (name: string) =>
    name
      .split(/[/\\]/)
      .filter((part) => part !== '' && part !== '.')
      .join('/');

  return {
    entries: entries.map(({ filename, uncompressedSize, encrypted }) => ({
      path: filename,
      size: uncompressedSize,
      encrypted,
    })),
    async extract(folder, signal, onProgress) {
      const total = entries.reduce((sum, entry) => sum + entry.compressedSize, 1);
      // Of entries with one name, the last counts.
      const waiting = [...new Map(entries.map((entry) => [pathOf(entry.filename), entry]))].reverse();
      let done = 0;
      async function work(): Promise<void> {
        try {
          for (let next = waiting.pop(); next; next = waiting.pop()) {
            const [path, entry] = next;
            await entry.getData(await create(`${folder}/${path}`), { signal });
            onProgress((done += entry.compressedSize) / total);
          }
        } finally {
          waiting.length = 0;
        }
      }
      for (const result of await Promise.allSettled(Array.from({ length: FILES_AT_ONCE }, work))) {
        if (result.status === 'rejected') throw result.reason;
      }
    },
  };
}
