import { Directory, File, Paths } from 'expo-file-system';

// Stored paths are relative, because iOS moves the app's folder at each update.

export function fileAt(path: string): File {
  return new File(Paths.document, path);
}

export function folderAt(path: string): Directory {
  return new Directory(Paths.document, path);
}
