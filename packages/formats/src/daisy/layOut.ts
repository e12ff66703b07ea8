import { NOTABLE_GAP_MS } from '@daisy-player/book';
import type { BookBuilder } from '../build/builder';
import { STEPS_PER_PAUSE, type Pace } from '../source';
import { skipBlanks, startsBlock } from '../text/document';
import { holderFinder } from './holders';
import type { Phrases } from './phrases';
import type { Smil } from './smil';
import type { Stop } from './stops';
import type { Passage, PassageFinder } from './textPlan';

export interface DaisyBook {
  smils: Smil[];
  phrases: Phrases;
  passageOf: PassageFinder;
  /** By phrase. */
  stops: Map<number, Stop>;
}

/** Lays the phrases out in the SMIL's order. It is one loop, since a promise for each phrase would cost more than the phrase. */
export async function layOut(builder: BookBuilder, book: DaisyBook, pace: Pace): Promise<void> {
  const { smils, phrases, passageOf, stops } = book;
  const holdersOf = holderFinder(phrases);
  let previous = null as Passage | null;
  let textlessMs = 0;

  for (const smil of smils) {
    for (let phrase = smil.first; phrase < smil.end; phrase++) {
      if (phrase % STEPS_PER_PAUSE === 0) await pace(phrase / phrases.count);
      if (builder.isFull) await builder.flush();
      const passage = passageOf(phrase);
      const stop = stops.get(phrase);
      const holders = holdersOf(phrase, passage, stop?.listed);
      builder.startPhrase(holders.audio);
      // A heading or note that comes twice is read twice. Any other text, a whole file too, is one passage narrated in parts.
      const readsAgain: boolean | undefined =
        passage?.repeats &&
        ((stop?.isHeading && passage.ownEnd - passage.start < passage.document.text.length) ||
          (passage.start !== previous?.start && holders.audio.some(({ kind }) => kind === 'note')));
      const continues: boolean = passage !== null && passage.repeats && !readsAgain;
      const speaks = continues ? null : passage;

      if (speaks && (speaks.document !== previous?.document || speaks.start !== previous.end)) {
        builder.endBlock({ resumes: !startsBlock(speaks.document.text, speaks.start) });
      }
      if (speaks && textlessMs >= NOTABLE_GAP_MS) builder.endGap();
      if (passage) textlessMs = 0;
      if (speaks && speaks.leadStart < speaks.start) {
        builder.addPoint();
        builder.addText(speaks.document, speaks.leadStart, speaks.start);
        await builder.flush();
      }
      builder.addPoint(stop?.targets, continues);

      for (let clip = phrases.firstClip(phrase), end = phrases.firstClip(phrase + 1); clip < end; clip++) {
        const path = phrases.fileOf(clip)?.path ?? null;
        builder.addClip(path, phrases.clips.beginMs.get(clip), phrases.durationOf(clip), holders.audio);
        if (!passage) textlessMs += phrases.durationOf(clip);
        if (builder.isFull) await builder.flush();
      }
      if (!speaks) continue;

      const { document, start, ownEnd, end, repeats } = (previous = speaks);
      // Loose text after the phrase's own is read only once, and is no part of what the SMIL says that the phrase is.
      const takesRest = repeats ? skipBlanks(document.text, ownEnd) >= end : !holders.text;
      builder.addText(document, start, takesRest ? end : ownEnd, holders.text);
      if (takesRest) continue;
      if (builder.isFull) await builder.flush();
      if (repeats) builder.endBlock();
      else builder.addText(document, ownEnd, end);
    }
    await builder.endSection(smil.file.path);
  }
  await builder.finish();
}
