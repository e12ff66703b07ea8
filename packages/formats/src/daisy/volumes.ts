import type { Volume } from '@daisy-player/book';
import type { BookFolder } from '../folder';
import type { Attributes } from '../markup/nesting';
import { decoded } from '../markup/tree';
import { readXml } from '../markup/xml';
import { parseVolume, type Outline } from '../outline';
import { nameOf } from '../paths';
import { forEachPaced, type Pace } from '../source';

/** In DAISY 3, `1:3` is the first of three volumes in `media`, and in `mediaRef` the first book's third volume. */
const PAIR = /(\d+):(\d+)/;

/** Adds what a DAISY 3 set says in its distribution file: which volume this is, and which holds each SMIL file. */
export async function withDistribution(folder: BookFolder, outline: Outline, pace: Pace): Promise<Outline> {
  const [file] = await folder.matching(/^distinfo\b|\.dinf$/i, pace, folder.listing.under(folder.root));
  if (!file) return outline;
  const volumes = new Map<string, number | undefined>();
  let volume: Outline['volume'];
  function open(name: string, attributes: Attributes): void {
    if (name === 'book') volume ??= parseVolume(decoded(attributes.media));
    if (name !== 'smilref') return;
    folder.held.add('bookParts');
    volumes.set(nameOf(decoded(attributes.file)), Number(PAIR.exec(decoded(attributes.mediaRef))?.[2]) || undefined);
  }
  await readXml(folder.files, file, { open }, pace);
  await forEachPaced(outline.pages, pace, (page) => (page.volume = volumes.get(nameOf(page.link.name))));
  return { ...outline, volume };
}

/** Each volume carries the navigation of the whole set, so a page whose file is absent lies in another. */
export function volumeOf({ volume, pages }: Outline, setTitle: string): Volume | null {
  if (!volume) return null;
  const onlyOther = volume.of === 2 ? 3 - volume.number : null;
  const otherPages = pages
    .filter((page) => page.label && !page.link.file && page.volume !== volume.number)
    .map((page) => ({ label: page.label, volume: page.volume ?? onlyOther }));
  return { ...volume, setTitle, otherPages };
}
