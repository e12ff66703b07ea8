import { checkLimit } from '@daisy-player/book';
import { unescaped } from '@daisy-player/support';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { FileEntry, SourceFiles } from './source';

/** What archivers on Windows wrote names in before UTF-8. Unpacking reads such a name as Latin-1. */
const NAME_ENCODINGS = ['utf-8', 'shift_jis', 'gbk', 'big5', 'euc-kr', 'ibm866', 'windows-1251'];

const keyOf = (path: string) => path.replaceAll('\\', '/').normalize('NFC').toLowerCase();
const skeletonOf = (key: string) => key.replace(/[^ -~]/g, '?');

export function folderOf(path: string): string {
  return path.slice(0, path.replaceAll('\\', '/').lastIndexOf('/') + 1);
}

export function nameOf(path: string): string {
  return path.slice(folderOf(path).length);
}

function join(folder: string, reference: string): string {
  const parts: string[] = [];
  for (const part of keyOf(folder + reference).split('/')) {
    if (part === '..') parts.pop();
    else if (part !== '' && part !== '.') parts.push(part);
  }
  return parts.join('/');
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
  private readonly byKey = new Map<string, FileEntry>();
  /** One file names the same few others thousands of times. */
  private recent = { from: '', links: new Map<string, Link>() };
  private guesses: Map<string, FileEntry | null> | undefined;

  /** `root` is the folder of the book's entry file. */
  constructor(
    readonly files: SourceFiles,
    readonly root: string,
  ) {
    for (const entry of files.entries) this.byKey.set(keyOf(entry.path), entry);
  }

  /** The files that lie under `root` and whose names match. */
  matching(pattern: RegExp): FileEntry[] {
    return this.files.entries.filter(({ path }) => path.startsWith(this.root) && pattern.test(nameOf(path)));
  }

  /** Follows `href` from the file at `from`. */
  follow(from: string, href: string): Link {
    const hash = href.indexOf('#');
    const name = (hash < 0 ? href : href.slice(0, hash)).trim();
    const id = hash < 0 ? '' : href.slice(hash + 1).trim();
    if (from !== this.recent.from) this.recent = { from, links: new Map() };
    let link = this.recent.links.get(name);
    if (!link) {
      link = { name, file: this.find(folderOf(from), name || nameOf(from)), id: '' };
      this.recent.links.set(name, link);
    }
    return id === '' ? link : { name: link.name, file: link.file, id: id.includes('%') ? unescaped(id) : id };
  }

  async readMarkup({ path, size }: FileEntry): Promise<Uint8Array> {
    checkLimit('markupBytes', size);
    return this.files.read(path);
  }

  private find(folder: string, name: string): FileEntry | null {
    const key = join(folder, unescaped(name));
    const exact = this.byKey.get(key) ?? this.byKey.get(join(folder, name));
    if (exact) return exact;
    this.guesses ??= this.listGuesses();
    const base = nameOf(key);
    return this.guesses.get(base) ?? this.guesses.get(skeletonOf(base)) ?? null;
  }

  /** Other names that each file may go by. A name that fits two files is no guide, and maps to null. */
  private listGuesses(): Map<string, FileEntry | null> {
    const guesses = new Map<string, FileEntry | null>();
    for (const entry of this.matching(/./)) {
      // iOS stores an accented letter as two characters, which hides the byte that it stood for.
      const name = nameOf(entry.path).normalize('NFC');
      const names = [keyOf(name)];
      const codes = Array.from(name, (letter) => letter.charCodeAt(0));
      if (codes.some((code) => code > 0x7f) && codes.every((code) => code <= 0xff)) {
        const decoded = NAME_ENCODINGS.map((encoding) => legacyHookDecode(Uint8Array.from(codes), encoding));
        names.push(skeletonOf(keyOf(name)), ...decoded.map(keyOf));
      }
      for (const guess of new Set(names)) guesses.set(guess, guesses.has(guess) ? null : entry);
    }
    return guesses;
  }
}
