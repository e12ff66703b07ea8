import type { NavigationEntry } from '../outline';
import { forEachPaced, type Pace } from '../source';
import type { MarkupDocument } from '../text/markupText';

/** Tells whether any element that a phrase points at starts in a stretch. The stretches are to come in order. */
function narrationFinder({ ids: { found, starts } }: MarkupDocument): (start: number, end: number) => boolean {
  let next = 0;
  return (start, end) => {
    while (next < found.length && starts.get(found.get(next)) < start) next++;
    return next < found.length && starts.get(found.get(next)) < end;
  };
}

/**
 * A volume may carry the text of its whole set. Gives, by document and in order, the offsets at which text of other
 * volumes starts: where it links to a SMIL file that is absent, and at each heading and note that this volume does not
 * narrate. There are none unless the text has such a link, a heading that the navigation puts in another volume, or as
 * many headings as the whole set.
 */
export async function findForeignText(
  documents: (MarkupDocument | undefined)[],
  setHeadings: NavigationEntry[],
  pace: Pace,
): Promise<Int32Array[]> {
  const elsewhere = new Set<string>();
  await forEachPaced(setHeadings, pace, ({ link, label }) => link.file ?? elsewhere.add(label.toLowerCase()));

  const foreign: Int32Array[] = [];
  let [holdsSet, headingCount] = [false, 0];
  for (const [number, document] of documents.entries()) {
    if (!document) continue;
    const offsets = [...document.absentSmil];
    holdsSet ||= offsets.length > 0;
    headingCount += document.headings.length;
    let isNarrated = narrationFinder(document);
    await forEachPaced(document.headings, pace, ({ label, offset }) => {
      if (!label || isNarrated(offset, offset + label.length)) return;
      holdsSet ||= elsewhere.has(label.toLowerCase());
      offsets.push(offset);
    });
    isNarrated = narrationFinder(document);
    await forEachPaced(document.structures, pace, ({ kind, start, end }) => {
      if (kind === 'note' && end > start && !isNarrated(start, end)) offsets.push(start);
    });
    foreign[number] = new Int32Array(offsets).sort();
  }
  return holdsSet || (elsewhere.size > 0 && headingCount === setHeadings.length) ? foreign : [];
}
