import { Directory, File, Paths } from 'expo-file-system';

// `Paths.availableDiskSpace` leaves out the caches and cloud copies that iOS clears when an app needs the room.
export { getFreeDiskStorageAsync as freeBytes } from 'expo-file-system/legacy';

/**
 * Stored paths are relative, because iOS moves the app's folder at each update. They are escaped here, because
 * expo-file-system leaves square brackets and bars as they are, and Android then refuses the address.
 */
function uriOf(path: string): string {
  return `${Paths.document.uri.replace(/\/$/, '')}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function fileAt(path: string): File {
  return new File(uriOf(path));
}

export function folderAt(path: string): Directory {
  return new Directory(uriOf(path));
}

/** `parentDirectory` would undo the escapes. */
export function makeParentOf(path: string): void {
  folderAt(path.slice(0, path.lastIndexOf('/') + 1)).create({ intermediates: true, idempotent: true });
}

type NativeFile = Pick<File, 'exists' | 'copy' | 'move' | 'delete'>;

/**
 * A file that another app or the system handed over. `new File` tidies an address as if it were a path, merging `//`
 * and cutting at `#`, and an Android provider then does not know it. The native class that it extends takes it as it is.
 */
export function foreignFile(uri: string): NativeFile {
  const Native: new (uri: string) => NativeFile = Object.getPrototypeOf(File);
  return uri.startsWith('content://') ? new Native(uri) : new File(uri);
}
