import type { Archive } from '@daisy-player/library';
import { reporting } from '@daisy-player/support';
import { Platform } from 'react-native';
import { cancel, listContents, subscribe, unzip } from 'react-native-zip-archive';
import { fileAt, folderAt } from './paths';

/** The library takes `file://` off an address, but leaves its escapes in. */
const nativePath = ({ uri }: { uri: string }) => decodeURIComponent(uri);

export async function openArchive(path: string): Promise<Archive> {
  const source = nativePath(fileAt(path));
  let charset = 'UTF-8';
  let listing = await listContents(source, charset);
  // Android turns a name that is not UTF-8 into replacement characters. Latin-1 keeps its bytes, as iOS does unasked.
  if (Platform.OS === 'android' && listing.some((entry) => entry.path.includes('\ufffd'))) {
    charset = 'ISO-8859-1';
    listing = await listContents(source, charset);
  }
  const files = listing.filter((entry) => !entry.isDirectory);
  // Android refuses an entry for the archive's own root, unless the entries to unpack are named.
  const hasRoot = listing.some((entry) => /^\.?\/$/.test(entry.path));

  return {
    entries: files.map((entry) => ({ path: entry.path, size: entry.size, encrypted: entry.isEncrypted })),
    async extract(folder, signal, onProgress) {
      if (signal.aborted) throw new Error('Cancelled');
      const target = folderAt(folder);
      target.create({ intermediates: true, idempotent: true });
      const progress = subscribe((event) => onProgress(event.progress));
      // Given the signal itself, `unzip` would reject while native code is still writing.
      const stop = () => void cancel().catch(reporting('Cancelling an extraction'));
      signal.addEventListener('abort', stop);
      try {
        await unzip(source, nativePath(target), {
          charset,
          entries: hasRoot ? files.map((entry) => entry.path) : undefined,
        });
      } finally {
        signal.removeEventListener('abort', stop);
        progress.remove();
      }
    },
  };
}
