import type { BookFolder, Link } from '../folder';
import { decoded } from '../markup/tree';
import { readXml } from '../markup/xml';
import type { Outline } from '../outline';
import { forEachPaced, STEPS_PER_PAUSE, type FileEntry, type Pace } from '../source';
import { NO_END, Phrases } from './phrases';
import { readSmil } from './smil';

export const SMIL_NAME = /\.sm(il?|l)$/i;
const MASTER_NAME = /^master\.smil?$/i;

/** What a spine may hold beside SMIL files. */
const OTHER_NAME = /\.(pdf|x?html?|xml)$/i;

async function readMaster(folder: BookFolder, pace: Pace): Promise<Link[]> {
  const links = new Set<Link>();
  for (const file of await folder.matching(MASTER_NAME, pace)) {
    const open = (_: string, { src }: { src?: string }) => {
      const link = src && folder.follow(file.path, decoded(src).replace(/#.*/, ''));
      if (link && link.file && link.file !== file) links.add(link);
    };
    await readXml(folder.files, file, { open, grammar: { empty: new Set(['ref', 'meta']) } }, pace);
  }
  return [...links];
}

async function phrasesIn(folder: BookFolder, file: FileEntry, pace: Pace): Promise<Phrases> {
  const phrases = new Phrases();
  await readSmil(folder, file, phrases, {}, pace);
  return phrases;
}

/** Files in an order that others can be put into. */
class Order {
  /** By each file, the next. The first comes after null. */
  private readonly next = new Map<FileEntry | null, FileEntry | null>([[null, null]]);

  /** Puts each of the list's SMIL files that is new, and `belongs`, after the one that the list has before it. */
  async merge(list: Link[], pace: Pace, belongs?: (file: FileEntry) => Promise<boolean>): Promise<void> {
    let last: FileEntry | null = null;
    for (const [index, { file }] of list.entries()) {
      if (index % STEPS_PER_PAUSE === 0) await pace(0);
      if (file && !this.next.has(file) && SMIL_NAME.test(file.path) && (!belongs || (await belongs(file)))) {
        this.next.set(file, this.next.get(last) ?? null).set(last, file);
      }
      if (file && this.next.has(file)) last = file;
    }
  }

  get size(): number {
    return this.next.size - 1;
  }

  list(): FileEntry[] {
    const files: FileEntry[] = [];
    for (let file = this.next.get(null); file; file = this.next.get(file)) files.push(file);
    return files;
  }
}

/**
 * The book's SMIL files in reading order, and how many it names and lacks. The NCC or the spine gives the order.
 * A file that only the contents lead to joins it, and so does one that only the manifest or `master.smil` lists,
 * unless it is a leftover with no sound.
 */
export async function findSpine(
  folder: BookFolder,
  { spine, headings, pages, manifest }: Outline,
  pace: Pace,
): Promise<{ files: FileEntry[]; missing: number }> {
  const order = new Order();
  await order.merge(spine, pace);
  const listed = order.size;
  const hasSound = async (file: FileEntry) =>
    (await phrasesIn(folder, file, pace)).audioFiles.files.some((audio) => audio?.size);
  const linked = [headings, pages].map((entries) => entries.map(({ link }) => link));
  for (const links of linked) await order.merge(links, pace);
  await order.merge(manifest ?? (await readMaster(folder, pace)), pace, hasSound);

  const missingIn = async (links: Link[], names = new Set<string>()) => {
    await forEachPaced(links, pace, ({ file, name }) => file ?? (OTHER_NAME.test(name) || names.add(name)));
    return names;
  };
  const names = await missingIn(spine);
  // A place in a package's spine that leads nowhere is as a rule that of a file which has been found another way.
  const found = manifest ? Math.min(names.size, order.size - listed) : 0;
  return { files: order.list(), missing: (await missingIn(linked.flat(), names)).size - found };
}

/** How many SMIL files lie beside an NCC, are in no list, and have sound or text that the book does not play. */
export async function countUnlisted(
  folder: BookFolder,
  spine: FileEntry[],
  played: Phrases,
  pace: Pace,
): Promise<number> {
  const [listed, texts] = [new Set(spine), new Set(played.textFiles.files)];
  /** By audio file, a moment of the first clip of each such SMIL file. */
  const unheard = new Map<FileEntry | null, number[]>();
  let count = 0;
  for (const file of await folder.matching(SMIL_NAME, pace)) {
    if (listed.has(file)) continue;
    const own = await phrasesIn(folder, file, pace);
    const audio = own.fileOf(0);
    const moment = own.clips.beginMs.get(0) + (own.clips.endMs.get(0) === NO_END ? 0 : own.durationOf(0) / 2);
    if (audio) unheard.set(audio, [...(unheard.get(audio) ?? []), moment]);
    else if (own.textFiles.files.some((text) => text && !texts.has(text))) count++;
  }
  const { beginMs, endMs } = played.clips;
  for (let clip = 0; clip < beginMs.length && unheard.size > 0; clip++) {
    if (clip % STEPS_PER_PAUSE === 0) await pace(0);
    const rest = unheard.get(played.fileOf(clip))?.filter((ms) => ms < beginMs.get(clip) || ms > endMs.get(clip));
    if (rest) unheard.set(played.fileOf(clip), rest);
  }
  return count + [...unheard.values()].flat().length;
}
