import type { BookMetadata } from '@daisy-player/book';
import { BookBuilder } from '../build/builder';
import type { Target } from '../build/landmarks';
import type { NavigationEntry } from '../outline';
import type { Pace, WriteRows } from '../source';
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
  write: WriteRows,
): Promise<void> {
  const builder = new BookBuilder(metadata, write);
  const headingPhrases = new Set(stops.headings.map(({ phrase }) => phrase));
  const targets = new Map<Phrase, Target[]>();
  for (const list of [stops.headings, stops.pages]) {
    list
      .filter(({ label }) => label)
      .forEach(({ phrase, label, level = 1 }, order) => {
        if (!targets.has(phrase)) targets.set(phrase, []);
        targets.get(phrase)?.push({ label, level: list === stops.pages ? null : level, order });
      });
  }
  const listed = new Map<Phrase, Listed>();
  for (const { phrase, kind = 'pageNumber', label } of [...stops.pages, ...stops.asides]) {
    if (!headingPhrases.has(phrase)) listed.set(phrase, { kind, label });
  }
  const holdersOf = holderFinder(listed);
  let previous: Passage | null = null;

  async function addPhrase(phrase: Phrase, passage: Passage | null): Promise<void> {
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
      builder.addPoint();
      builder.addText(speaks.document, speaks.leadStart, speaks.start);
      await builder.flush();
    }
    builder.addPoint(targets.get(phrase), continues);

    for (const { audio, beginMs, endMs } of phrase.clips) {
      builder.addClip(audio.file?.path ?? null, beginMs, (endMs ?? 0) - beginMs, holders.audio);
    }
    if (!speaks) return;
    const { document, start, ownEnd, end, repeats } = speaks;
    // Loose text after the phrase's own is read only once, and is no part of what the SMIL says that the phrase is.
    const takesRest = repeats ? skipBlanks(document.text, ownEnd) >= end : !holders.text;
    builder.addText(document, start, takesRest ? end : ownEnd, holders.text);
    if (builder.isFull) await builder.flush();
    if (!takesRest && repeats) builder.endBlock();
    else if (!takesRest) builder.addText(document, ownEnd, end);
    previous = speaks;
  }

  const total = smils.reduce((sum, { phrases }) => sum + phrases.length, 0);
  let done = 0;
  for (const { file, phrases } of smils) {
    for (const phrase of phrases) {
      await addPhrase(phrase, passageOf(phrase));
      if (builder.isFull) await builder.flush();
      if (++done % PHRASES_PER_BREATH === 0) await pace(done / total);
    }
    await builder.endSection(file.path);
  }
  await builder.finish();
}
