import { TextReader, Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import type { BookFiles } from './plan';

/** The same files always give the same bytes. Text is compressed, and audio is stored. */
export async function zipFiles(files: BookFiles): Promise<Uint8Array> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), {
    lastModDate: new Date(2020, 0, 1),
    extendedTimestamp: false,
    useWebWorkers: false,
  });
  for (const [name, data] of files) {
    if (typeof data === 'string') await zip.add(name, new TextReader(data));
    else await zip.add(name, new Uint8ArrayReader(data), { level: 0 });
  }
  return zip.close();
}
