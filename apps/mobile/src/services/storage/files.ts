import type { FileEntry, Pace } from '@daisy-player/formats';
import type { Files } from '@daisy-player/library';
import { reporting } from '@daisy-player/support';
import { Directory, FileMode, type File } from 'expo-file-system';
import { fileAt, folderAt, foreignFile, freeBytes, makeParentOf } from './paths';

const PROGRESS_EVERY_MS = 250;

/** `exists` is false for an entry of the other kind. */
function entryAt(path: string): File | Directory | null {
  return [fileAt(path), folderAt(path)].find((entry) => entry.exists) ?? null;
}

async function addFilesUnder(folder: Directory, prefix: string, found: FileEntry[], pace?: Pace): Promise<FileEntry[]> {
  for (const entry of folder.list()) {
    if (entry instanceof Directory) await addFilesUnder(entry, `${prefix}${entry.name}/`, found, pace);
    else found.push({ path: prefix + entry.name, size: entry.size });
    if (pace) await pace(0);
  }
  return found;
}

export const files: Files = {
  freeBytes,
  async stat(path) {
    const entry = entryAt(path);
    return entry && (entry instanceof Directory ? 'folder' : entry.size);
  },
  names: async (folder) =>
    folderAt(folder).exists
      ? folderAt(folder)
          .list()
          .map(({ name }) => name)
      : [],
  walk: async (folder, pace) => addFilesUnder(folderAt(folder), '', [], pace),
  async read(path, range) {
    const file = fileAt(path);
    if (!range) return file.bytes();
    const length = Math.min(range.length, file.size - range.offset);
    if (length <= 0) return new Uint8Array(0);
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async write(path, text) {
    makeParentOf(path);
    await fileAt(path).write(text);
  },
  async move(from, to) {
    makeParentOf(to);
    await (folderAt(from).exists ? folderAt(from).move(folderAt(to)) : fileAt(from).move(fileAt(to)));
  },
  remove: async (path) => entryAt(path)?.delete(),
  // Native code neither reports a copy's progress nor stops one. So the file is watched as it grows, and after an
  // abort it is left to end, and is removed then.
  async copyIn({ uri, temporary }, path, signal, onBytes) {
    if (signal.aborted) throw new Error('Cancelled');
    makeParentOf(path);
    const target = fileAt(path);
    const copying = temporary ? foreignFile(uri).move(target) : foreignFile(uri).copy(target);
    const watch = setInterval(() => onBytes(target.exists ? target.size : 0), PROGRESS_EVERY_MS);
    let abandon = () => {};
    try {
      await new Promise((resolve, reject) => {
        abandon = () => {
          reject(new Error('Cancelled'));
          copying.finally(() => files.remove(path)).catch(reporting('Ending a cancelled copy'));
        };
        signal.addEventListener('abort', abandon);
        copying.then(resolve, reject);
      });
    } finally {
      clearInterval(watch);
      signal.removeEventListener('abort', abandon);
    }
  },
  async discard(uri) {
    const file = foreignFile(uri);
    if (file.exists) file.delete();
  },
};
