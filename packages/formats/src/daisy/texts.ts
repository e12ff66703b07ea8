import { BookError } from '@daisy-player/book';
import { report } from '@daisy-player/support';
import type { BookFolder } from '../folder';
import { bySize, type FileEntry, type Pace } from '../source';
import { countNonSpace } from '../text/document';
import { readMarkupText, type MarkupDocument } from '../text/markupText';
import type { Narration } from './clipTimes';
import type { Phrases } from './phrases';

const COUNT_STEP = 65_536;

/** Whole books point at a few elements that an editor has since removed: up to this share of all, or one. */
const STALE_SHARE = 0.1;

export interface Texts {
  /** By the number of the text file. */
  documents: (MarkupDocument | undefined)[];
  /** The files that are missing, were cut short or could not be read. */
  lacking: number;
  /** Why the last such file could not be read. */
  failure: unknown;
}

function lacksText({ whole, cutShort, ids: { starts, found } }: MarkupDocument): boolean {
  // Old HTML need not close its body, and was then cut short only if it lacks text that is pointed at.
  return cutShort || starts.length - found.length > (whole ? Math.max(1, STALE_SHARE * starts.length) : 0);
}

/** Reads the text files that the phrases point at, but for the NCC. One that cannot be read does not cost the book. */
export async function readTexts(
  folder: BookFolder,
  phrases: Phrases,
  { entry, isVolume, encoding }: { entry: FileEntry; isVolume: boolean; encoding?: string },
  pace: Pace,
): Promise<Texts> {
  const texts: Texts = { documents: [], lacking: 0, failure: null };
  const { files } = phrases.textFiles;
  const paceOf = bySize(files, pace);
  for (const [number, file] of files.entries()) {
    if (!file) texts.lacking++;
    if (!file || file === entry) continue;
    try {
      const options = { ids: phrases.anchors[number], findsAbsentSmil: isVolume, encoding };
      const document = await readMarkupText(folder, file, paceOf(file), options);
      const { text, parts } = (texts.documents[number] = document);
      folder.held.add('bookCharacters', text.length);
      folder.held.add('bookParts', parts);
      if (lacksText(document)) texts.lacking++;
    } catch (error) {
      if (error instanceof BookError && error.code !== 'too-large') throw error;
      report('Reading a text file', error);
      texts.failure = error;
      texts.lacking++;
    }
  }
  return texts;
}

/**
 * Audio-only books point at a file of their headings. So beside narration, text counts only if it has a letter for each
 * second of sound, beyond the `labelLetters` of the navigation.
 */
export async function hasFullText(
  { documents }: Texts,
  labelLetters: number,
  { durationMs, longest }: Narration,
  pace: Pace,
): Promise<boolean> {
  const needed = durationMs > 0 ? durationMs / 1000 + labelLetters : 1;
  let found = 0;
  for (const document of documents) {
    for (let start = 0; document && start < document.text.length && found < needed; start += COUNT_STEP) {
      found += countNonSpace(document.text.slice(start, start + COUNT_STEP));
      await pace(0);
    }
  }
  const shortMs = 1000 * (needed - found);
  // One wrong time must not decide it.
  return shortMs <= 0 || (found > labelLetters && shortMs <= longest.ms && shortMs <= (await longest.overrunMs()));
}
