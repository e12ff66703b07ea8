import type { FileEntry } from '@daisy-player/formats';
import type { Files } from '@daisy-player/library';
import { fillFile } from './fillFile.web';
import { fileHandleAt, folderHandleAt, splitPath } from './paths.web';

/** Null for an entry that is absent or of the other kind. */
function ifPresent<Result>(attempt: Promise<Result>): Promise<Result | null> {
  return attempt.catch((error: unknown) => {
    if (error instanceof DOMException && ['NotFoundError', 'TypeMismatchError'].includes(error.name)) return null;
    throw error;
  });
}

async function childrenOf(folder: FileSystemDirectoryHandle | null) {
  const children: (FileSystemDirectoryHandle | FileSystemFileHandle)[] = [];
  for await (const child of folder?.values() ?? []) children.push(child);
  return children;
}

async function filesUnder(folder: FileSystemDirectoryHandle, prefix: string): Promise<FileEntry[]> {
  const lists = (await childrenOf(folder)).map(async (child) =>
    child.kind === 'directory'
      ? filesUnder(child, `${prefix}${child.name}/`)
      : { path: prefix + child.name, size: (await child.getFile()).size },
  );
  return (await Promise.all(lists)).flat();
}

/** Every browser that has this file system can move a file in it, and none a folder. */
type Movable = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };

async function moveFile(from: string, to: string): Promise<void> {
  const [folder, name] = splitPath(to);
  await ((await fileHandleAt(from)) as Movable).move(await folderHandleAt(folder, true), name);
}

export const files: Files = {
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async stat(path) {
    const file = await ifPresent(fileHandleAt(path));
    if (file) return (await file.getFile()).size;
    return (await ifPresent(folderHandleAt(path))) && 'folder';
  },
  names: async (folder) => (await childrenOf(await ifPresent(folderHandleAt(folder)))).map(({ name }) => name),
  walk: async (folder) => filesUnder(await folderHandleAt(folder), ''),
  async read(path, range) {
    const file = await (await fileHandleAt(path)).getFile();
    return new Uint8Array(await (range ? file.slice(range.offset, range.offset + range.length) : file).arrayBuffer());
  },
  write: (path, text) => fillFile(path, (sink) => new Blob([text]).stream().pipeTo(sink)),
  async move(from, to) {
    if ((await files.stat(from)) !== 'folder') return moveFile(from, to);
    await folderHandleAt(to, true);
    for (const { path } of await files.walk(from)) await moveFile(`${from}/${path}`, `${to}/${path}`);
    await files.remove(from);
  },
  async remove(path) {
    const [folder, name] = splitPath(path);
    await ifPresent(folderHandleAt(folder).then((parent) => parent.removeEntry(name, { recursive: true })));
  },
  async copyIn({ uri }, path, signal, onBytes) {
    // Without this a browser may clear the library when its disk runs low.
    void navigator.storage.persist();
    const { ok, body } = await fetch(uri, { signal });
    if (!ok || !body) throw new Error('The file could not be fetched');
    await fillFile(path, (sink) => body.pipeTo(sink, { signal }), onBytes);
  },
  discard: async (uri) => URL.revokeObjectURL(uri),
};
