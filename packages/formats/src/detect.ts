import { BookError } from '@daisy-player/book';
import { NCC_NAME, PROTECTED_FILE } from './daisy/readDaisy';
import { folderOf, nameOf } from './folder';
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

export function isMacLeftover(path: string): boolean {
  return /(^|[/\\])(__MACOSX([/\\]|$)|\._|\.DS_Store$)/.test(path);
}

/** The folder that holds all of the book whose entry file this is. */
export function bookRoot(entryPath: string): string {
  if (entryPath === RELATIONSHIPS) return '';
  return CONTAINER.test(entryPath) ? entryPath.replace(CONTAINER, '$1') : folderOf(entryPath);
}

/** The entry file of each book in an archive or downloaded folder. It goes by names alone, so it can precede unpacking. */
export function findBooks(entries: readonly FileEntry[]): string[] {
  const paths = entries.map(({ path }) => path).filter((path) => !isMacLeftover(path));
  if (paths.includes(RELATIONSHIPS) && paths.includes('[Content_Types].xml')) return [RELATIONSHIPS];

  const containers = paths.filter((path) => CONTAINER.test(path));
  const epubRoots = containers.map(bookRoot);
  const outsideEpubs = paths.filter((path) => !epubRoots.some((root) => path.startsWith(root)));
  // A folder that has both an NCC and a package file holds one book in both standards.
  const nccs = new Map(
    outsideEpubs.filter((path) => NCC_NAME.test(nameOf(path))).map((path) => [folderOf(path), path]),
  );
  const packages = outsideEpubs.filter((path) => /\.opf$/i.test(path) && !nccs.has(folderOf(path)));

  const books = [...containers, ...nccs.values(), ...packages].sort();
  if (books.length > 0) return books;
  if (paths.some((path) => PROTECTED_FILE.test(path))) throw new BookError('protected');
  throw new BookError(paths.some((path) => /\.(smil|ncx)$/i.test(path)) ? 'damaged' : 'unsupported');
}
