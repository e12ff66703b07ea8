import { BookError, checkLimit } from '@daisy-player/book';
import { detectFile, findBooks, HEAD_BYTES, isMacLeftover, type FileEntry } from '@daisy-player/formats';
import { hasRoom } from '@daisy-player/support';
import type { Files, LibraryPorts } from './ports';

/** The name under which a file that is no archive is stored. */
export const LONE_FILE = /^book\.\w+$/;

export const totalSize = (entries: FileEntry[]) => entries.reduce((sum, { size }) => sum + size, 0);

export async function checkRoom(files: Files, bytes: number): Promise<void> {
  checkLimit('archiveBytes', bytes);
  if (!hasRoom(bytes, await files.freeBytes())) throw new BookError('no-storage');
}

interface Job {
  /** The file or folder that arrived. */
  path: string;
  fileName: string;
  folderPath: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

async function extract({ files, openArchive }: LibraryPorts, job: Job): Promise<FileEntry[]> {
  const archive = await openArchive(job.path);
  const declared = totalSize(archive.entries);
  checkLimit('archiveEntries', archive.entries.length);
  if (archive.entries.some(({ path }) => path.split(/[/\\]/).includes('..'))) throw new BookError('damaged');
  if (archive.entries.some(({ encrypted }) => encrypted)) throw new BookError('protected');
  // An archive with no book in it is refused before it is unpacked.
  findBooks(archive.entries.map(({ path, size }) => ({ path: path.replace(/^\.?\//, ''), size })));
  await checkRoom(files, declared);

  await archive.extract(job.folderPath, job.signal, job.onProgress);
  await files.remove(job.path);
  const entries = await files.walk(job.folderPath);
  if (totalSize(entries) > declared) throw new BookError('damaged');
  return entries;
}

/** Turns what arrived into a book folder, and gives its files and the entry file of each book in it. */
export async function unpack(ports: LibraryPorts, job: Job): Promise<{ entries: FileEntry[]; entryPaths: string[] }> {
  const { files } = ports;
  let entries: FileEntry[];
  if ((await files.stat(job.path)) === 'folder') {
    await files.move(job.path, job.folderPath);
    entries = await files.walk(job.folderPath);
  } else {
    const format = detectFile(await files.read(job.path, { offset: 0, length: HEAD_BYTES }), job.fileName);
    if (format !== 'zip') {
      await files.move(job.path, `${job.folderPath}/book.${format}`);
      return { entries: await files.walk(job.folderPath), entryPaths: [`book.${format}`] };
    }
    entries = await extract(ports, job);
  }
  return { entries: entries.filter(({ path }) => !isMacLeftover(path)), entryPaths: findBooks(entries) };
}
