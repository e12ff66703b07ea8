import { BookError, type BookMetadata } from '@daisy-player/book';
import { BookFolder, folderOf, nameOf, type Link } from '../folder';
import { creditsOf, warningsOf } from '../metadata';
import type { NavigationEntry, Outline } from '../outline';
import { readPackage } from '../packageFile';
import { readSpineText } from '../readers/spineText';
import { stage, type FileEntry, type Pace, type ReadOptions, type SourceFiles } from '../source';
import { countNonSpace, type TextDocument } from '../text/document';
import { readMarkupText } from '../text/markupText';
import { layOut, type Stop } from './layOut';
import { readNcc } from './ncc';
import { durationOf, readSmil, type Phrase, type Smil } from './smil';
import { planText } from './textPlan';
import { volumeOf, withDistribution } from './volumes';

/** The encrypted parts of PDTB 1, PDTB 2 and LKF books. What lies open beside them is only a notice. */
export const PROTECTED_FILE = /\.(pdtb|ppf|pncx|ao|lkf)$/i;

export const NCC_NAME = /^ncc\.html?$/i;

const isSmil = ({ name }: Link) => /\.smil?$/i.test(name);
const countMissing = (links: Link[]) => new Set(links.filter(({ file }) => !file).map(({ name }) => name)).size;

async function readOutline(folder: BookFolder, entry: FileEntry, pace: Pace): Promise<Outline> {
  if (folder.matching(PROTECTED_FILE).some(({ path }) => folderOf(path) === folder.root))
    throw new BookError('protected');
  if (NCC_NAME.test(nameOf(entry.path))) return readNcc(folder, entry, pace);
  return withDistribution(folder, await readPackage(folder, entry));
}

/** Reads each file once, and paces by size. */
async function readEach<Result>(
  links: Link[],
  pace: Pace,
  read: (file: FileEntry, pace: Pace) => Promise<Result>,
): Promise<Map<FileEntry, Result>> {
  const files = new Set<FileEntry>();
  for (const { file } of links) if (file) files.add(file);
  const total = [...files].reduce((sum, { size }) => sum + size, 1);
  const results = new Map<FileEntry, Result>();
  let done = 0;
  for (const file of files) {
    await pace(done / total);
    results.set(file, await read(file, stage(pace, done / total, (done += file.size) / total)));
  }
  return results;
}

/** A clip with no end runs to the end of its file. A file that has no length counts as missing. */
async function measureOpenClips(files: SourceFiles, phrases: Phrase[], pace: Pace): Promise<void> {
  const open = phrases.flatMap(({ clips }) => clips.filter(({ endMs }) => endMs === null));
  if (open.length === 0) return;
  const { readAudioTags } = await import('../readers/audioTags');
  const measure = (file: FileEntry, filePace: Pace) =>
    readAudioTags(files, file, { exactLength: true, pace: filePace });
  const tags = await readEach(
    open.map(({ audio }) => audio),
    pace,
    measure,
  );
  for (const clip of open) {
    clip.endMs = (clip.audio.file && tags.get(clip.audio.file)?.durationMs) ?? null;
    if (clip.endMs === null) clip.audio = { ...clip.audio, file: null };
  }
}

/** A link to a missing id leads to the start of its SMIL file. One to a missing file is left out. */
function findStops(entries: NavigationEntry[], smils: Map<FileEntry, Smil>): { stops: Stop[]; dead: number } {
  let dead = 0;
  const stops = entries.flatMap((entry) => {
    const smil = entry.link.file && smils.get(entry.link.file);
    if (!smil) return [];
    const index = entry.link.id ? smil.ids.get(entry.link.id) : 0;
    if (index === undefined) dead++;
    const phrase = smil.phrases[Math.min(index ?? 0, smil.phrases.length - 1)];
    return phrase ? { ...entry, phrase } : [];
  });
  return { stops, dead };
}

/** Old HTML need not close its body, so a document was cut short only if it also lacks text that is pointed at. */
function countCutShort(links: Link[], documents: Map<FileEntry, TextDocument & { whole: boolean }>): number {
  const unclosed = [...documents].filter(([, { whole }]) => !whole);
  return unclosed.filter(([file, { ids }]) => links.some((link) => link.file === file && link.id && !ids.has(link.id)))
    .length;
}

/** Audio-only books point at a file of their headings, so text counts only if there is a letter a second beyond those. */
function hasFullText(documents: Iterable<TextDocument>, entries: NavigationEntry[], audioMs: number): boolean {
  const needed = audioMs === 0 ? 1 : audioMs / 1000 + countNonSpace(entries.map(({ label }) => label).join(''));
  let found = 0;
  for (const { text } of documents) {
    for (let start = 0; start < text.length && found < needed; start += 65_536) {
      found += countNonSpace(text.slice(start, start + 65_536));
    }
  }
  return found >= needed;
}

/** Reads a DAISY 2.02 book from its NCC, or a DAISY 3 book from its package file. */
export async function readDaisy(files: SourceFiles, entry: FileEntry, options: ReadOptions): Promise<BookMetadata> {
  const { pace, fileName } = options;
  const folder = new BookFolder(files, folderOf(entry.path));
  const outline = await readOutline(folder, entry, pace);
  const spine = outline.spine.filter(isSmil);
  if (spine.length === 0) return readSpineText(folder, outline, 'daisyText', options);

  const navigation = [...outline.headings, ...outline.pages];
  const targets = new Map<FileEntry | null, Set<string>>();
  for (const { link } of [...navigation, ...outline.asides]) {
    targets.set(link.file, (targets.get(link.file) ?? new Set<string>()).add(link.id));
  }
  const smils = await readEach(spine, stage(pace, 0, 0.6), (file) =>
    readSmil(folder, file, targets.get(file), outline.tests),
  );
  const phrases = [...smils.values()].flatMap((smil) => smil.phrases);
  await measureOpenClips(files, phrases, stage(pace, 0.6, 0.62));
  const textLinks = phrases.flatMap(({ text }) => (text && text.file !== entry ? text : []));
  const documents = await readEach(textLinks, stage(pace, 0.62, 0.82), (file, filePace) =>
    readMarkupText(folder, file, filePace),
  );

  await pace(0.82);
  const [headings, pages] = [findStops(outline.headings, smils), findStops(outline.pages, smils)];
  // The start of a file is a fair guess at a heading, and none at a sidebar.
  const isLive = ({ link }: NavigationEntry) => link.file && smils.get(link.file)?.ids.has(link.id);
  const asides = findStops(outline.asides.filter(isLive), smils).stops;
  const audioLinks = phrases.flatMap(({ clips }) => clips.map(({ audio }) => audio));
  const hasAudio = phrases.some(({ clips }) =>
    clips.some(({ audio, beginMs, endMs }) => audio.file && (endMs ?? 0) > beginMs),
  );
  const audioMs = hasAudio ? phrases.reduce((sum, phrase) => sum + durationOf(phrase), 0) : 0;
  // A volume's file of headings may be that of the whole set.
  const labelled = outline.volume ? navigation : [...headings.stops, ...pages.stops];
  const hasText = hasFullText(documents.values(), labelled, audioMs);
  if (!hasAudio && !hasText) throw new BookError('damaged');

  const credits = creditsOf(outline.credits, fileName);
  const volume = volumeOf(outline, credits.title);
  const broken = [...smils.values()].filter(({ whole }) => !whole).length + Number(outline.incomplete);
  const metadata: BookMetadata = {
    ...credits,
    title: volume ? `${credits.title}, volume ${volume.number} of ${volume.of}` : credits.title,
    volume,
    kind: hasAudio && hasText ? 'daisyDual' : hasAudio ? 'daisyAudio' : 'daisyText',
    hasAudio,
    hasText,
    durationIsEstimate: false,
    warnings: warningsOf({
      [hasAudio ? 'missing-audio' : 'no-audio']: countMissing(audioLinks),
      'missing-text': countMissing(textLinks) + countCutShort(textLinks, documents),
      'missing-sections': broken + (volume ? 0 : countMissing([...spine, ...navigation.map(({ link }) => link)])),
      'other-volumes': volume ? volume.of - 1 : 0,
      'dead-links': headings.dead + pages.dead,
    }),
  };
  await pace(0.83);
  const passageOf = hasText ? planText(phrases, documents) : () => null;
  await pace(0.85);
  await layOut(
    metadata,
    [...smils.values()],
    passageOf,
    { headings: headings.stops, pages: pages.stops, asides },
    stage(pace, 0.85, 1),
    options.write,
  );
  return metadata;
}
