import { BookError, checkLimit } from '@daisy-player/book';
import { BookFinder, detectFile, forEachPaced, HEAD_BYTES, type FileEntry, type Pace } from '@daisy-player/formats';
import { hasRoom } from '@daisy-player/support';
import type { Files, LibraryPorts } from './ports';
import { statedEntryCount } from './zipEnd';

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
  /** Only pauses. */
  pace: Pace;
  /** Is told of an archive inside the archive that could not be unpacked, and rejects if the import cannot go on. */
  onInnerFailure(failure: unknown): Promise<void>;
}

/** Unpacks what arrived, and the archives inside it, within one set of limits. */
class Unpacker {
  private readonly used = { entries: 0, bytes: 0 };

  constructor(
    private readonly ports: LibraryPorts,
    private readonly job: Job,
  ) {}

  async look(entries: FileEntry[]): Promise<BookFinder> {
    const finder = new BookFinder();
    await forEachPaced(entries, this.job.pace, ({ path }) => {
      if (/(^|[/\\])\.\.([/\\]|$)/.test(path)) throw new BookError('damaged');
      finder.add(path.replace(/^\.?\//, ''));
    });
    return finder;
  }

  /** Gives the files that are then in the folder. */
  async extract(path: string, folder: string, onProgress: Job['onProgress']): Promise<FileEntry[]> {
    const { files, openArchive } = this.ports;
    checkLimit('archiveEntries', await statedEntryCount(files, path));
    const archive = await openArchive(path);
    checkLimit('archiveEntries', this.used.entries + archive.entries.length);
    const finder = await this.look(archive.entries);
    if (archive.entries.some(({ encrypted }) => encrypted)) throw new BookError('protected');
    // An archive with no book in it is refused before it is unpacked.
    if (path !== this.job.path || finder.innerArchives().length === 0) finder.books();
    const declared = totalSize(archive.entries);
    checkLimit('archiveBytes', this.used.bytes + declared);
    await checkRoom(files, declared);

    await archive.extract(folder, this.job.signal, onProgress);
    await files.remove(path);
    const entries = await files.walk(folder, this.job.pace);
    if (totalSize(entries) > declared) throw new BookError('damaged');
    this.used.entries += entries.length;
    this.used.bytes += declared;
    return entries;
  }

  /** Each gives way to a folder. */
  async extractInner(names: string[]): Promise<void> {
    const { files } = this.ports;
    for (const [index, name] of names.entries()) {
      const path = `${this.job.folderPath}/${name}`;
      const folder = `${path}-files`;
      this.used.bytes -= Number(await files.stat(path));
      try {
        await this.extract(path, folder, (fraction) => this.job.onProgress((index + fraction) / names.length));
      } catch (failure) {
        await this.job.onInnerFailure(failure);
        for (const each of [folder, path]) await files.remove(each);
      }
    }
  }
}

/**
 * Turns what arrived into a book folder, and gives its files and the entry file of each book in it.
 * There are none only if every archive inside it failed.
 */
export async function unpack(ports: LibraryPorts, job: Job): Promise<{ entries: FileEntry[]; entryPaths: string[] }> {
  const { files } = ports;
  const unpacker = new Unpacker(ports, job);
  let entries: FileEntry[];
  if ((await files.stat(job.path)) === 'folder') {
    await files.move(job.path, job.folderPath);
    entries = await files.walk(job.folderPath, job.pace);
  } else {
    const format = detectFile(await files.read(job.path, { offset: 0, length: HEAD_BYTES }), job.fileName);
    if (format !== 'zip') {
      await files.move(job.path, `${job.folderPath}/book.${format}`);
      return { entries: await files.walk(job.folderPath), entryPaths: [`book.${format}`] };
    }
    entries = await unpacker.extract(job.path, job.folderPath, job.onProgress);
  }
  const outer = await unpacker.look(entries);
  if (outer.innerArchives().length === 0) return { entries, entryPaths: outer.books() };

  await unpacker.extractInner(outer.innerArchives());
  entries = await files.walk(job.folderPath, job.pace);
  const inner = await unpacker.look(entries);
  return { entries, entryPaths: inner.hasBooks ? inner.books() : [] };
}
