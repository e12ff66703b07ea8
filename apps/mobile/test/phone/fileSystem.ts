import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { FileSystemDownloadTask } from './http';

// The native half of expo-file-system, on a folder of this machine. The library's own JavaScript runs on top of it.

/**
 * `providers` maps a `content://` address to the file behind it. A provider knows an address only as it gave it out.
 * `purgeableBytes` is what iOS would clear on demand, beyond `freeBytes`.
 */
export const disk = { root: '', freeBytes: 2 ** 40, purgeableBytes: 0, providers: new Map() };

const statOf = (path) => fs.statSync(path, { throwIfNoEntry: false });
const uriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  get isContent() {
    return this.uri.startsWith('content://');
  }
  get path() {
    if (this.isContent) return disk.providers.get(this.uri) ?? '/absent';
    // Android parses an address strictly, and the JavaScript side does not escape these.
    if (/[[\]|]/.test(this.uri)) throw new Error('Illegal character in path');
    return fileURLToPath(this.uri);
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  async move(target, { overwrite = false } = {}) {
    if (this.isContent || (statOf(target.path) && !overwrite)) throw new Error('Unable to move');
    fs.renameSync(this.path, target.path);
    this.uri = target.uri;
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return statOf(this.path)?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(this.path, entry.name, entry.isDirectory() ? '/' : '')),
    }));
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return statOf(this.path)?.isFile() ?? false;
  }
  get size() {
    return statOf(this.path)?.size ?? 0;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async write(content, { encoding, append } = {}) {
    if (disk.freeBytes === 0) throw new Error('write failed: ENOSPC (No space left on device)');
    fs.writeFileSync(this.path, content, { encoding, flag: append ? 'a' : 'w' });
  }
  async copy(target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }
  open(mode) {
    if (!this.exists) throw new Error('No such file');
    const descriptor = fs.openSync(this.path, mode === 'wa' ? 'a' : 'r');
    const handle = {
      offset: 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, handle.offset));
      },
      writeBytes: async (bytes) => fs.writeFileSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }
}

/** One of the folders that the system gives the app: `app` for its documents, `cache`, or iOS's `group`. */
export function systemFolder(name) {
  fs.mkdirSync(join(disk.root, name), { recursive: true });
  return join(disk.root, name);
}

/** Serves as the library's legacy module too. */
export const nativeFileSystem = {
  getFreeDiskStorageAsync: async () => disk.freeBytes + disk.purgeableBytes,
  FileSystemDirectory,
  FileSystemFile,
  FileSystemDownloadTask,
  get documentDirectory() {
    return `${uriOf(systemFolder('app'))}/`;
  },
  get cacheDirectory() {
    return `${uriOf(systemFolder('cache'))}/`;
  },
  get appleSharedContainers() {
    return { 'group.org.daisyplayer.app': uriOf(systemFolder('group')) };
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
