// The browser's twin of the app's folder is the origin private file system. Both reject if the entry is absent.

export async function folderHandleAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/')) {
    if (name) folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export async function fileHandleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = splitPath(path);
  return (await folderHandleAt(folder, create)).getFileHandle(name, { create });
}

export function splitPath(path: string): [folder: string, name: string] {
  const nameStart = path.lastIndexOf('/') + 1;
  return [path.slice(0, nameStart), path.slice(nameStart)];
}
