import { BookError, checkLimit } from '@daisy-player/book';
import { NCC_NAME, PROTECTED_FILE } from './daisy/readDaisy';
import { folderOf, isMacLeftover, nameOf } from './paths';
import type { FileEntry } from './source';

/** How much of a file `detectFile` needs. */
export const HEAD_BYTES = 1024;

export type FileFormat = 'zip' | 'pdf' | 'mp3' | 'm4a' | 'mp4' | 'txt';

export const CONTAINER = /(^|[/\\])meta-inf[/\\]container\.xml$/i;
export const RELATIONSHIPS = '_rels/.rels';

const IMAGE_BRANDS = /^(hei[cx]|mif1|msf1|avif)/;

/**
 * The format of a file on its own, by its first bytes and, where those cannot tell, by its name. The result is also the
 * extension to store it under, because iOS picks its decoder by that.
 */
export function detectFile(head: Uint8Array, fileName: string): FileFormat {
  const extension = /\.(\w{1,5})$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
  const start = String.fromCharCode(...head);
  if (/^PK[\x03\x05\x07]/.test(start)) return 'zip';
  if (start.startsWith('%PDF-') || (extension === 'pdf' && start.includes('%PDF-'))) return 'pdf';
  if (start.startsWith('ftyp', 4) && !IMAGE_BRANDS.test(start.slice(8)))
    return start.startsWith('M4', 8) ? 'm4a' : 'mp4';
  // A frame of MPEG audio, whose sync word a UTF-16 byte order mark would match too.
  if (/^ID3[\x02-\x04]|^\xff[\xe2-\xe5\xf2-\xf5\xfa-\xfd]/.test(start) || (extension === 'mp3' && start)) return 'mp3';
  // Word keeps a document that has a password inside its old container format.
  if (extension === 'docx' && start.startsWith('\xd0\xcf\x11\xe0')) throw new BookError('protected');
  if (['txt', 'text', ''].includes(extension)) return 'txt';
  throw new BookError(
    ['zip', 'epub', 'docx', 'pdf', 'mp3', 'm4a', 'mp4'].includes(extension) ? 'damaged' : 'unsupported',
  );
}

/** The folder that holds all of the book whose entry file this is. */
export function bookRoot(entryPath: string): string {
  if (entryPath === RELATIONSHIPS) return '';
  return CONTAINER.test(entryPath) ? entryPath.replace(CONTAINER, '$1') : folderOf(entryPath);
}

/** Finds the books in an archive or a downloaded folder. It goes by names alone, so it can precede unpacking. */
export class BookFinder {
  /** Entry files by their books' roots. */
  private readonly containers = new Map<string, string>();
  private readonly nccs = new Map<string, string>();
  private readonly packages: string[] = [];
  private readonly archives: string[] = [];
  private readonly seen = { wordParts: 0, protected: false, daisy: false, audio: false };

  add(path: string): void {
    if (isMacLeftover(path)) return;
    const name = nameOf(path);
    if (/\.(smil|ncx)$/i.test(name)) this.seen.daisy = true;
    else if (/\.(mp3|m4[ab]|wav|aac|flac|ogg|opus|wma)$/i.test(name)) this.seen.audio = true;
    else if (path === RELATIONSHIPS || path === '[Content_Types].xml') this.seen.wordParts++;
    else if (CONTAINER.test(path)) this.containers.set(bookRoot(path), path);
    else if (NCC_NAME.test(name)) this.nccs.set(folderOf(path), path);
    else if (/\.opf$/i.test(name)) this.packages.push(path);
    else if (/\.(zip|epub|daisy)$/i.test(name)) this.archives.push(path);
    else if (PROTECTED_FILE.test(name)) this.seen.protected = true;
  }

  get hasBooks(): boolean {
    return this.seen.wordParts > 1 || this.containers.size + this.nccs.size + this.packages.length > 0;
  }

  /** The archives to look into, where there is no book. */
  innerArchives(): string[] {
    return this.hasBooks ? [] : this.archives;
  }

  /** The entry file of each book. Where there is none, it throws the reason. */
  books(): string[] {
    const { containers, nccs, packages, seen } = this;
    if (seen.wordParts > 1) return [RELATIONSHIPS];
    if (!this.hasBooks) {
      if (seen.protected || seen.daisy) throw new BookError(seen.protected ? 'protected' : 'damaged');
      throw new BookError('unsupported', { reason: seen.audio ? 'loose-audio' : undefined });
    }
    checkLimit('archiveBooks', Math.max(containers.size + nccs.size, packages.length));
    // A folder that has both an NCC and a package file holds one book in both standards.
    const daisy = [...nccs.values(), ...packages.filter((path) => !nccs.has(folderOf(path)))];
    return [...containers.values(), ...daisy.filter((path) => !this.isInEpub(folderOf(path)))].sort();
  }

  private isInEpub(folder: string): boolean {
    return this.containers.has(folder) || (folder !== '' && this.isInEpub(folderOf(folder.slice(0, -1))));
  }
}

export function findBooks(entries: readonly FileEntry[]): string[] {
  const finder = new BookFinder();
  for (const { path } of entries) finder.add(path);
  return finder.books();
}
