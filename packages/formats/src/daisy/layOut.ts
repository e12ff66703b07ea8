import type { BookContents, BookMetadata, Position } from '@daisy-player/book';
import { BookBuilder } from '../build/builder';
import type { NavigationEntry } from '../outline';
import type { Pace } from '../source';
import { skipBlanks, startsBlock } from '../text/document';
import { holderFinder, type Listed } from './holders';
import type { Phrase, Smil } from './smil';
import type { Passage } from './textPlan';

const PHRASES_PER_BREATH = 500;

export interface Stop extends NavigationEntry {
  phrase: Phrase;
}

/** Lays the phrases out in the SMIL's order. */
export async function layOut(
  metadata: BookMetadata,
  smils: Smil[],
  passageOf: (phrase: Phrase) => Passage | null,
  stops: { headings: Stop[]; pages: Stop[]; asides: Stop[] },
  pace: Pace,
): Promise<BookContents> {
  const builder = new BookBuilder(metadata);
  const headingPhrases = new Set(stops.headings.map(({ phrase }) => phrase));
  const positions = new Map<Phrase, Position | null>(
    [...stops.headings, ...stops.pages].map(({ phrase }) => [phrase, null]),
  );
  const listed = new Map<Phrase, Listed>();
  for (const { phrase, kind = 'pageNumber', label } of [...stops.pages, ...stops.asides]) {
    if (!headingPhrases.has(phrase)) listed.set(phrase, { kind, label });
  }
  const holdersOf = holderFinder(listed);
  let previous: Passage | null = null;

  function addPhrase(phrase: Phrase, passage: Passage | null): void {
    const holders = holdersOf(phrase, passage);
    builder.startPhrase(holders.audio);
    // A note that is cited twice is read twice. Any other text that comes again is one passage narrated in parts.
    const readsAgain =
      passage?.repeats &&
      (headingPhrases.has(phrase) ||
        (passage.start !== previous?.start && holders.audio.some(({ kind }) => kind === 'note')));
    const continues = passage !== null && passage.repeats && !readsAgain;
    const speaks = passage && !continues ? passage : null;

    if (speaks && (speaks.document !== previous?.document || speaks.start !== previous.end)) {
      builder.endBlock({ resumes: !startsBlock(speaks.document.text, speaks.start) });
    }
    if (speaks && speaks.leadStart < speaks.start) {
      builder.point();
      builder.addText(speaks.document, speaks.leadStart, speaks.start);
    }
    const target = positions.has(phrase);
    const at = builder.point({ target, continues });
    if (target) positions.set(phrase, at);

    for (const { audio, beginMs, endMs } of phrase.clips) {
      builder.addClip(audio.file?.path ?? null, beginMs, (endMs ?? 0) - beginMs, holders.audio);
    }
    if (!speaks) return;
    const { document, start, ownEnd, end, repeats } = speaks;
    // Loose text after the phrase's own is read only once, and is no part of what the SMIL says that the phrase is.
    const takesRest = repeats ? skipBlanks(document.text, ownEnd) >= end : !holders.text;
    builder.addText(document, start, takesRest ? end : ownEnd, holders.text);
    if (!takesRest && repeats) builder.endBlock();
    else if (!takesRest) builder.addText(document, ownEnd, end);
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
