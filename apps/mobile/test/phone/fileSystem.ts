import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system on a folder of this machine, with the refusals of its native code.

/** `providers` maps a `content://` address to the file behind it. */
export const disk = { root: '', freeBytes: 2 ** 40, providers: new Map() };

const statOf = (path) => fs.statSync(path, { throwIfNoEntry: false });

class Entry {
  constructor(base, ...rest) {
    const uri = base.uri ?? base;
    // Android parses an address strictly, and the JavaScript side does not escape these.
    if (/[[\]|]/.test(uri + rest.join())) throw new Error('Illegal character in path');
    this.isContent = uri.startsWith('content://');
    this.path = this.isContent ? (disk.providers.get(uri) ?? '/absent') : join(fileURLToPath(uri), ...rest);
  }
  get uri() {
    return `file://${this.path.split('/').map(encodeURIComponent).join('/')}`;
  }
  get name() {
    return basename(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  async move(target) {
    if (this.isContent || statOf(target.path)) throw new Error('Unable to move');
    fs.renameSync(this.path, target.path);
  }
}

export class Directory extends Entry {
  get exists() {
    return statOf(this.path)?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(`${this.uri}/${encodeURIComponent(entry.name)}`));
  }
}

export class File extends Entry {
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
  async write(content, { encoding, append } = {}) {
    fs.writeFileSync(this.path, content, { encoding, flag: append ? 'a' : 'w' });
  }
  async copy(target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }
  open() {
    const descriptor = fs.openSync(this.path, 'r');
    const handle = {
      offset: 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, handle.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }
}

export const FileMode = { ReadOnly: 'r' };

function folderNamed(name) {
  fs.mkdirSync(join(disk.root, name), { recursive: true });
  return new Directory(pathToFileURL(join(disk.root, name)).href);
}

export const Paths = {
  get document() {
    return folderNamed('app');
  },
  get cache() {
    return folderNamed('cache');
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
