import { writeDaisy202 } from '../daisy/daisy202';
import { writeDaisy3 } from '../daisy/daisy3';
import { audioLengths, type BookFiles, type BookPlan } from '../daisy/plan';
import { syntheticPlan } from '../daisy/synthetic';
import { silentMp3 } from '../documents';

export interface LibraryBook {
  id: string;
  title: string;
  files: BookFiles;
  requiresReturn: boolean;
  protected?: boolean;
  /** Lists its files as some real services do: relative, with no sizes and no types. */
  sloppy?: boolean;
}

export const AUTHOR = 'Test Books';

function filesOf(title: string, write: (plan: BookPlan) => BookFiles, narrated: boolean): BookFiles {
  const plan = { ...syntheticPlan({ hours: 0.05, sections: 3, phrases: 30, pages: 3 }), title };
  if (!narrated) plan.sections.flat().forEach((phrase) => (phrase.clips = []));
  return new Map([...write(plan), ...[...audioLengths(plan)].map(([file, ms]) => [file, silentMp3(ms)] as const)]);
}

export function libraryBooks(): LibraryBook[] {
  return [
    {
      id: 'loan&1',
      title: 'Words on loan',
      files: filesOf('Words on loan', writeDaisy202, false),
      requiresReturn: true,
    },
    {
      id: 'gift',
      title: 'Silence to keep',
      files: filesOf('Silence to keep', writeDaisy3, true),
      requiresReturn: false,
      sloppy: true,
    },
    { id: 'locked', title: 'Under lock', files: new Map(), requiresReturn: true, protected: true },
  ];
}
