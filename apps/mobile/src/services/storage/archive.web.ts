import type { Archive } from '@daisy-player/library';
import { decodeEntryName } from './entryName';
import { fillFile } from './fillFile.web';
import { fileHandleAt } from './paths.web';

/** Most of the time that a small file takes is waiting. */
const FILES_AT_ONCE = 8;

export async function openArchive(archivePath: string): Promise<Archive> {
  const { BlobReader, ZipReader } = await import('@zip.js/zip.js');
  const file = await (await fileHandleAt(archivePath)).getFile();
  const zip = new ZipReader(new BlobReader(file), {
    useWebWorkers: false,
    checkSignature: true,
    decodeText: decodeEntryName,
  });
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
            await fillFile(`${folder}/${path}`, (sink) => entry.getData(sink, { signal }));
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
