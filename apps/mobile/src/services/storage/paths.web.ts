// The browser's twin of the app's folder is the origin private file system. Both reject if the entry is absent.

export async function folderHandleAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/')) {
    if (name) folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export async function fileHandleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const nameStart = path.lastIndexOf('/') + 1;
  const folder = await folderHandleAt(path.slice(0, nameStart), create);
  return folder.getFileHandle(path.slice(nameStart), { create });
}
