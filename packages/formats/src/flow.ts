import type { BookContents, BookMetadata } from '@daisy-player/book';
import { BookBuilder } from './build/builder';
import type { Target } from './build/landmarks';
import type { Pace } from './source';
import type { Landmark, TextDocument } from './text/document';

export interface FlowSection {
  source: string;
  document: TextDocument;
}

export interface FlowLandmark extends Landmark {
  section: FlowSection;
}

interface Navigation {
  headings?: FlowLandmark[];
  pages?: FlowLandmark[];
}

/** Builds a book with no audio. Where `navigation` lists no headings or no pages, the documents' own are used. */
export async function buildFlow(
  metadata: BookMetadata,
  sections: FlowSection[],
  navigation: Navigation,
  pace: Pace,
): Promise<BookContents> {
  const landmarksOf = (kind: keyof Navigation) =>
    navigation[kind]?.length
      ? navigation[kind]
      : sections.flatMap((section) => section.document[kind].map((landmark) => ({ ...landmark, section })));
  const [headings, pages] = [landmarksOf('headings'), landmarksOf('pages')];
  const bySection = new Map(sections.map((section) => [section, [] as FlowLandmark[]]));
  for (const landmark of [...headings, ...pages]) bySection.get(landmark.section)?.push(landmark);

  const builder = new BookBuilder(metadata);
  const targets = new Map<FlowLandmark, Target>();
  let done = 0;
  for (const [{ source, document }, landmarks] of bySection) {
    let offset = 0;
    for (const landmark of landmarks.sort((a, b) => a.offset - b.offset)) {
      builder.addText(document, offset, landmark.offset);
      offset = landmark.offset;
      targets.set(landmark, { label: landmark.label, level: landmark.level, at: builder.point({ target: true }) });
    }
    builder.addText(document, offset, document.text.length);
    const fraction = done++ / sections.length;
    await builder.endSection(source, () => pace(fraction));
  }
  const targetsOf = (landmarks: FlowLandmark[]) => landmarks.flatMap((landmark) => targets.get(landmark) ?? []);
  return builder.finish(targetsOf(headings), targetsOf(pages));
}
