import type { Target } from '../build/landmarks';
import type { Navigation, NavigationEntry } from '../outline';
import { forEachPaced, type FileEntry, type Pace } from '../source';
import { countNonSpace } from '../text/document';
import type { Listed } from './holders';
import type { Smil } from './smil';

/** What the navigation says of one phrase. */
export interface Stop {
  targets: Target[] | undefined;
  isHeading: boolean;
  listed: Listed | undefined;
}

/** By SMIL file, the ids that the navigation leads to, each with its phrase once that has been found. */
export type Targets = Map<FileEntry, Map<string, number | null>>;

export async function targetsOf({ headings, pages, asides }: Navigation, pace: Pace): Promise<Targets> {
  const targets: Targets = new Map();
  await forEachPaced(headings.concat(pages, asides), pace, ({ link: { file, id } }) => {
    if (file && id) targets.set(file, (targets.get(file) ?? new Map()).set(id, null));
  });
  return targets;
}

export interface Stops {
  byPhrase: Map<number, Stop>;
  /** The headings and pages whose ids are not in their files. */
  dead: number;
  /** How many characters the labels of the headings and pages have, spaces aside. */
  letters: { placed: number; all: number };
}

/** A link to a missing id leads to the start of its SMIL file. One to a missing file is left out. */
export async function findStops(navigation: Navigation, smils: Smil[], ids: Targets, pace: Pace): Promise<Stops> {
  const stops: Stops = { byPhrase: new Map(), dead: 0, letters: { placed: 0, all: 0 } };
  const byFile = new Map<FileEntry | null, Smil>();
  await forEachPaced(smils, pace, (smil) => byFile.set(smil.file, smil));

  function stopOf({ link, kind }: NavigationEntry): Stop | null {
    const smil = byFile.get(link.file);
    if (!smil) return null;
    const found = smil.first === smil.end ? null : link.id ? (ids.get(smil.file)?.get(link.id) ?? null) : smil.first;
    if (found === null && !kind) stops.dead++;
    // The start of a file is a fair guess at a heading, and none at a sidebar.
    if (smil.first === smil.end || (kind && (found === null || !link.id))) return null;
    const phrase = Math.min(found ?? smil.first, smil.end - 1);
    const stop = stops.byPhrase.get(phrase) ?? { targets: undefined, isHeading: false, listed: undefined };
    stops.byPhrase.set(phrase, stop);
    return stop;
  }

  for (const list of ['headings', 'pages', 'asides'] as const) {
    let order = 0;
    await forEachPaced(navigation[list], pace, (entry) => {
      const { label, level = 1, kind = 'pageNumber' } = entry;
      const letters = list === 'asides' ? 0 : countNonSpace(label);
      const stop = stopOf(entry);
      stops.letters.all += letters;
      if (!stop) return;
      stops.letters.placed += letters;
      if (list === 'headings') stop.isHeading = true;
      else if (!stop.isHeading) stop.listed = { kind, label };
      if (letters === 0) return;
      const target = { label, level: list === 'pages' ? null : level, order: order++ };
      // An array that is pushed to keeps room for sixteen more.
      if (!stop.targets?.push(target)) stop.targets = [target];
    });
  }
  return stops;
}
