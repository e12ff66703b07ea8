import { unescaped } from '@daisy-player/support';
import { detached, Holdings } from './holdings';
import { Listing, skeletonOf } from './listing';
import { folderOf, keyOf, nameOf } from './paths';
import { forEachPaced, type FileEntry, type Pace, type SourceFiles } from './source';

/** Files that were converted or renamed after the book was made keep all of their names but the extension. */
const KINDRED_EXTENSIONS = [
  ['mp3', 'm4a', 'mp4', 'wav', 'mp2', 'mpa', 'aac', 'm4b', '3gp', 'ogg', 'opus', 'flac'],
  ['html', 'htm', 'xhtml', 'xml'],
  ['smil', 'smi', 'sml'],
];

function join(folder: string, reference: string): string {
  const parts: string[] = [];
  for (const part of keyOf(folder + reference).split('/')) {
    if (part === '..') parts.pop();
    else if (part !== '' && part !== '.') parts.push(part);
  }
  return parts.join('/');
}

/** The id that follows the `#` of a link. */
export function idOf(fragment: string): string {
  return detached(fragment.includes('%') ? unescaped(fragment.trim()) : fragment.trim());
}

export interface Link {
  /** The file as the book spells it, for counting those that are missing. */
  name: string;
  file: FileEntry | null;
  /** Empty when the link is to the whole file. */
  id: string;
}

/** Finds the files that a book refers to, however their names were bent on the way. It never leaves the listing. */
export class BookFolder {
  readonly held = new Holdings();
  readonly listing: Listing;
  /** One file names the same few others thousands of times. */
  private recent = { from: '', links: new Map<string, Link>() };

  /** `root` is the folder of the book's entry file. */
  constructor(
    readonly files: SourceFiles,
    readonly root: string,
  ) {
    this.listing = Listing.of(files.entries);
  }

  /** The files whose names match, of those that lie beside the entry file unless others are given. */
  async matching(pattern: RegExp, pace: Pace, among = this.listing.in(this.root)): Promise<FileEntry[]> {
    const found: FileEntry[] = [];
    await forEachPaced(among, pace, (entry) => pattern.test(nameOf(entry.path)) && found.push(entry));
    return found;
  }

  /** Follows `href` from the file at `from`. */
  follow(from: string, href: string): Link {
    const hash = href.indexOf('#');
    const name = (hash < 0 ? href : href.slice(0, hash)).trim();
    const id = hash < 0 ? '' : idOf(href.slice(hash + 1));
    if (from !== this.recent.from) this.recent = { from, links: new Map() };
    let link = this.recent.links.get(name);
    if (!link) {
      link = { name: detached(name), file: this.find(folderOf(from), name || nameOf(from)), id: '' };
      this.recent.links.set(link.name, link);
    }
    return id === '' ? link : { name: link.name, file: link.file, id };
  }

  private find(folder: string, name: string): FileEntry | null {
    const key = join(folder, unescaped(name));
    const named = this.listing.withKey(key) ?? this.listing.withKey(join(folder, name)) ?? this.guess(key);
    if (named?.size) return named;
    const stem = key.slice(0, key.lastIndexOf('.') + 1);
    for (const extension of KINDRED_EXTENSIONS.find((kind) => kind.includes(key.slice(stem.length))) ?? []) {
      const renamed = this.listing.withKey(stem + extension) ?? this.guess(stem + extension);
      if (renamed?.size) return renamed;
    }
    return named ?? null;
  }

  private guess(key: string): FileEntry | undefined {
    const name = nameOf(key);
    return this.listing.named(name, this.root) ?? this.listing.named(skeletonOf(name), this.root);
  }
}
