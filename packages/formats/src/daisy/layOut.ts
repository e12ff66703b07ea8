import type { BookContents, BookMetadata, Position, Skippable } from '@daisy/book';
import { BookBuilder } from '../builder';
import type { NavigationEntry } from '../outline';
import type { Pace } from '../source';
import { skippableIndexAt } from '../text/document';
import type { Phrase, Smil } from './smil';
import type { Passage } from './textPlan';

const PHRASES_PER_BREATH = 500;

/** Narration longer than this holds more than a page number, whatever text it points at. */
const MAX_PAGE_NUMBER_MS = 6000;

export interface Stop extends NavigationEntry {
  phrase: Phrase;
}

export function durationOf({ clips }: Phrase): number {
  return clips.reduce((sum, { beginMs, endMs }) => sum + Math.max(0, (endMs ?? 0) - beginMs), 0);
}

/** Where the SMIL is silent, narration is skippable if all the text that it can be reading is. */
function skippableByText(phrase: Phrase, { document, start, end }: Passage): Skippable | null {
  const range = document.skippables[skippableIndexAt(document, start)];
  if (!range || range.start > start + 1 || document.text.slice(range.end, end).trim() !== '') return null;
  return range.kind === 'pageNumber' && durationOf(phrase) > MAX_PAGE_NUMBER_MS ? null : range.kind;
}

/** Lays the phrases out in the SMIL's order. */
export async function layOut(
  metadata: BookMetadata,
  smils: Smil[],
  passageOf: (phrase: Phrase) => Passage | null,
  stops: { headings: Stop[]; pages: Stop[] },
  pace: Pace,
): Promise<BookContents> {
  const builder = new BookBuilder(metadata);
  const headingPhrases = new Set(stops.headings.map(({ phrase }) => phrase));
  const positions = new Map<Phrase, Position | null>(
    [...stops.headings, ...stops.pages].map(({ phrase }) => [phrase, null]),
  );
  let previous: Passage | null = null;

  function addPhrase(phrase: Phrase, passage: Passage | null): void {
    // A note that is cited twice is read twice. Any other text that comes again is one passage narrated in parts.
    const readsAgain =
      headingPhrases.has(phrase) || (phrase.skippable === 'note' && passage?.start !== previous?.start);
    const continues = passage !== null && passage.repeats && !readsAgain;
    const speaks = passage && !continues ? passage : null;

    if (speaks && (speaks.document !== previous?.document || speaks.start !== previous.end)) builder.endBlock();
    if (speaks && speaks.leadStart < speaks.start) {
      builder.mark();
      builder.addText(speaks.document, speaks.leadStart, speaks.start);
    }
    const target = positions.has(phrase);
    const at = builder.mark({ target, continues });
    if (target) positions.set(phrase, at);

    const skippable = phrase.skippable ?? (speaks && skippableByText(phrase, speaks));
    for (const { audio, beginMs, endMs } of phrase.clips) {
      builder.addClip(audio.file?.path ?? null, beginMs, (endMs ?? 0) - beginMs, skippable);
    }
    if (!speaks) return;
    builder.addText(speaks.document, speaks.start, speaks.ownEnd, phrase.skippable);
    if (speaks.repeats) builder.endBlock();
    else builder.addText(speaks.document, speaks.ownEnd, speaks.end);
    previous = speaks;
  }

  const total = smils.reduce((sum, { phrases }) => sum + phrases.length, 0);
  let done = 0;
  for (const { file, phrases } of smils) {
    for (const phrase of phrases) {
      addPhrase(phrase, passageOf(phrase));
      if (++done % PHRASES_PER_BREATH === 0) await pace(done / total);
    }
    await builder.endSection(file.path, () => pace(done / total));
  }

  const targetsOf = (list: Stop[]) =>
    list.flatMap(({ label, level, phrase }) => {
      const at = positions.get(phrase);
      return at ? { label, level, at } : [];
    });
  return builder.finish(targetsOf(stops.headings), targetsOf(stops.pages));
}
