import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { folderOf, isMacLeftover, keyOf, nameOf } from './paths';
import { forEachPaced, type FileEntry, type Pace } from './source';

/** What archivers on Windows wrote names in before UTF-8. Unpacking reads such a name as Latin-1. */
const NAME_ENCODINGS = ['utf-8', 'shift_jis', 'gbk', 'big5', 'euc-kr', 'ibm866', 'windows-1251'];

export const skeletonOf = (key: string) => key.replace(/[^ -~]/g, '?');

/** The keys of the names that a file may go by. */
function namesOf(path: string): Iterable<string> {
  // iOS stores an accented letter as two characters, which hides the byte that it stood for.
  const name = nameOf(path).normalize('NFC');
  if (!/[\x80-\xff]/.test(name) || /[^\0-\xff]/.test(name)) return [name.toLowerCase()];
  const bytes = Uint8Array.from(name, (letter) => letter.charCodeAt(0));
  const decoded = NAME_ENCODINGS.map((encoding) => keyOf(legacyHookDecode(bytes, encoding)));
  return new Set([keyOf(name), skeletonOf(keyOf(name)), ...decoded]);
}

function addTo<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  if (!lists.get(key)?.push(value)) lists.set(key, [value]);
}

const listings = new WeakMap<readonly FileEntry[], Listing>();

/** A folder's files by path, by name and by subfolder, without what a Mac leaves. All books in the folder share it. */
export class Listing {
  private readonly byKey = new Map<string, FileEntry>();
  private readonly byName = new Map<string, FileEntry[]>();
  private readonly byFolder = new Map<string, FileEntry[]>();
  /** By folder, those at or under it that hold files. */
  private readonly subfolders = new Map<string, string[]>();

  /** Makes the listing in pauses, so that `of` has it at once. */
  static async prepare(entries: readonly FileEntry[], pace: Pace): Promise<Listing> {
    const listing = listings.get(entries) ?? new Listing();
    if (!listings.has(entries)) await forEachPaced(entries, pace, (entry) => listing.add(entry));
    listings.set(entries, listing);
    return listing;
  }

  static of(entries: readonly FileEntry[]): Listing {
    const listing = listings.get(entries);
    if (!listing) throw new Error('The listing was not prepared');
    return listing;
  }

  withKey(key: string): FileEntry | undefined {
    return this.byKey.get(key);
  }

  /** The file under `root` that may go by a name. A name that fits two files is no guide. */
  named(key: string, root: string): FileEntry | undefined {
    const found = this.byName.get(key)?.filter(({ path }) => path.startsWith(root));
    return found?.length === 1 ? found[0] : undefined;
  }

  /** Those of one folder, without its subfolders. */
  in(folder: string): readonly FileEntry[] {
    return this.byFolder.get(folder) ?? [];
  }

  under(root: string): FileEntry[] {
    return (this.subfolders.get(root) ?? []).flatMap((folder) => this.in(folder));
  }

  private add(entry: FileEntry): void {
    const { path } = entry;
    if (isMacLeftover(path)) return;
    this.byKey.set(keyOf(path), entry);
    for (const name of namesOf(path)) addTo(this.byName, name, entry);
    const folder = folderOf(path);
    if (!this.byFolder.has(folder)) {
      for (let root = folder; root; root = folderOf(root.slice(0, -1))) addTo(this.subfolders, root, folder);
      addTo(this.subfolders, '', folder);
    }
    addTo(this.byFolder, folder, entry);
  }
}
