import { BookError, type BookMetadata } from '@daisy-player/book';
import { BookBuilder } from '../build/builder';
import { BookFolder } from '../folder';
import { checkCensus } from '../markup/census';
import { creditsOf, warningsOf } from '../metadata';
import type { Outline } from '../outline';
import { readPackage } from '../packageFile';
import { folderOf, nameOf } from '../paths';
import { readSpineText } from '../readers/spineText';
import { bySize, stage, type FileEntry, type Pace, type ReadOptions, type SourceFiles } from '../source';
import { settleClips } from './clipTimes';
import { findForeignText } from './foreignText';
import { layOut } from './layOut';
import { readNcc } from './ncc';
import { Phrases } from './phrases';
import { readSmil, SMIL_CENSUS, type Smil } from './smil';
import { countUnlisted, findSpine } from './spine';
import { findStops, targetsOf } from './stops';
import { planText } from './textPlan';
import { hasFullText, readTexts } from './texts';
import { volumeOf, withDistribution } from './volumes';

/** The encrypted parts of PDTB 1, PDTB 2 and LKF books. What lies open beside them is only a notice. */
export const PROTECTED_FILE = /\.(pdtb|ppf|pncx|ao|lkf)$/i;

export const NCC_NAME = /^ncc\.html?$/i;

async function readOutline(folder: BookFolder, entry: FileEntry, pace: Pace): Promise<Outline> {
  if ((await folder.matching(PROTECTED_FILE, stage(pace, 0, 0))).length > 0) throw new BookError('protected');
  if (NCC_NAME.test(nameOf(entry.path))) return readNcc(folder, entry, pace);
  return withDistribution(folder, await readPackage(folder, entry, pace), stage(pace, 1, 1));
}

/** Reads a DAISY 2.02 book from its NCC, or a DAISY 3 book from its package file. */
export async function readDaisy(files: SourceFiles, entry: FileEntry, options: ReadOptions): Promise<BookMetadata> {
  const during = (from: number, to = from) => stage(options.pace, from, to);
  const folder = new BookFolder(files, folderOf(entry.path));
  const outline = await readOutline(folder, entry, during(0, 0.05));
  const spine = await findSpine(folder, outline, during(0.05));
  if (spine.files.length === 0) return readSpineText(folder, outline, 'daisyText', options);

  await checkCensus(files, spine.files, SMIL_CENSUS, during(0.05));
  const phrases = new Phrases();
  const targets = await targetsOf(outline, during(0.05));
  const smils: Smil[] = [];
  const paceOf = bySize(spine.files, during(0.05, 0.4));
  for (const file of spine.files) {
    const guide = { targets: targets.get(file), tests: outline.tests };
    smils.push(await readSmil(folder, file, phrases, guide, paceOf(file)));
  }
  const narration = await settleClips(files, phrases, during(0.4, 0.45));
  const unlisted = outline.manifest ? 0 : await countUnlisted(folder, spine.files, phrases, during(0.45));
  const stops = await findStops(outline, smils, targets, during(0.45));
  const isVolume = outline.volume !== undefined;
  const texts = await readTexts(folder, phrases, { entry, isVolume, encoding: outline.encoding }, during(0.45, 0.7));

  const hasAudio = narration.durationMs > 0;
  // A volume's file of headings may be that of the whole set.
  const hasText = await hasFullText(texts, stops.letters[isVolume ? 'all' : 'placed'], narration, during(0.7));
  if (!hasAudio && !hasText) throw texts.failure ?? new BookError('damaged');

  const credits = creditsOf(outline.credits, options.fileName);
  const foreign = isVolume ? await findForeignText(texts.documents, outline.headings, during(0.7)) : [];
  const passageOf = await planText(phrases, hasText ? texts.documents : [], foreign, during(0.7));
  const builder = new BookBuilder({ hasAudio, hasText, language: credits.language }, options.write);
  await layOut(builder, { smils, phrases, passageOf, stops: stops.byPhrase }, during(0.7, 1));

  const volume = volumeOf(outline, credits.title);
  const damaged = smils.filter((smil) => smil.damaged).length + Math.max(unlisted, Number(outline.incomplete));
  return {
    ...credits,
    title: volume ? `${credits.title}, volume ${volume.number} of ${volume.of}` : credits.title,
    volume,
    kind: hasAudio && hasText ? 'daisyDual' : hasAudio ? 'daisyAudio' : 'daisyText',
    hasAudio,
    hasText,
    durationIsEstimate: false,
    warnings: warningsOf({
      [hasAudio ? 'missing-audio' : 'no-audio']: narration.lacking,
      'missing-text': texts.lacking,
      'missing-sections': damaged + (volume ? 0 : spine.missing),
      'other-volumes': volume ? volume.of - 1 : 0,
      'dead-links': stops.dead + outline.unlinked,
      'undecoded-characters': builder.undecoded,
    }),
  };
}
