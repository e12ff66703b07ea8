import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Database, Files, IncomingFile, LibraryPorts } from '@daisy-player/library';
import { openNodeArchive } from './archive';
import { readRange } from './readRange';

const SUFFIXES = ['', '-wal', '-shm'];

/** A phone's SQLite is not defensive, which lets it read a file that was cut short. */
const connectTo = (path: string) => new DatabaseSync(path, { defensive: false });

export function nodeDatabase(path: string): Database & { close(): void } {
  let connection = connectTo(path);
  const statements = new Map<string, StatementSync>();
  const removeSetAside = async () => SUFFIXES.forEach((suffix) => rmSync(`${path}.damaged${suffix}`, { force: true }));
  return {
    exec: async (sql) => connection.exec(sql),
    async all<Row>(sql: string, parameters: Parameters<Database['all']>[1]) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      return statement.all(...parameters) as Row[];
    },
    async reopen(how) {
      connection.close();
      statements.clear();
      if (how === 'set-aside' || how === 'remove') await removeSetAside();
      for (const suffix of SUFFIXES.filter((each) => existsSync(path + each))) {
        if (how === 'remove') rmSync(path + suffix);
        if (how === 'set-aside') renameSync(path + suffix, `${path}.damaged${suffix}`);
      }
      connection = connectTo(how === 'memory' ? ':memory:' : path);
    },
    removeSetAside,
    close() {
      if (connection.isOpen) connection.close();
    },
  };
}

function withParent(path: string): string {
  mkdirSync(dirname(path), { recursive: true });
  return path;
}

function nodeFiles(root: string): Files {
  const at = (path: string) => `${root}/${path}`;
  const statOf = (path: string) => fs.stat(at(path)).catch(() => null);
  return {
    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(root);
      return bavail * bsize;
    },
    async stat(path) {
      const stat = await statOf(path);
      return stat && (stat.isDirectory() ? 'folder' : stat.size);
    },
    names: async (folder) => ((await statOf(folder)) ? fs.readdir(at(folder)) : []),
    async walk(folder) {
      const top = join(at(folder), '.');
      const found = await fs.readdir(top, { recursive: true, withFileTypes: true });
      const paths = found.filter((entry) => entry.isFile()).map((entry) => `${entry.parentPath}/${entry.name}`);
      return paths.map((path) => ({ path: path.slice(top.length + 1), size: statSync(path).size }));
    },
    read: async (path, range) => (range ? readRange(at(path), range) : readFileSync(at(path))),
    write: async (path, text) => fs.writeFile(withParent(at(path)), text),
    move: (from, to) => fs.rename(at(from), withParent(at(to))),
    remove: (path) => fs.rm(at(path), { recursive: true, force: true }),
    copyIn: ({ uri }, path) => fs.copyFile(fileURLToPath(uri), withParent(at(path))),
    discard: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
  };
}

/** The library's ports on Node, for a library that lives in the folder `root`. */
export function nodePorts(root: string): LibraryPorts & { database: ReturnType<typeof nodeDatabase> } {
  return {
    database: nodeDatabase(withParent(join(root, 'library.db'))),
    files: nodeFiles(root),
    openArchive: (path) => openNodeArchive(root, path),
    characterMap: (name) =>
      fs.readFile(createRequire(join(process.cwd(), 'package.json')).resolve(`pdfjs-dist/cmaps/${name}`)),
    confirmCopy: async () => true,
    askToReplace: async () => 'copy',
    restoredName: 'Restored book',
  };
}

/** A file on this machine, as the picker would give it. */
export function pickedFile(path: string): IncomingFile {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return { name, source: 'files', location: { uri: pathToFileURL(path).href, size: null, temporary: false } };
}
