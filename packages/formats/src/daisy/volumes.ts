import type { Volume } from '@daisy-player/book';
import { nameOf, type BookFolder } from '../folder';
import { decodeMarkup } from '../markup/decode';
import { attribute, descendants, parseXml } from '../markup/tree';
import { parseVolume, type Outline } from '../outline';

/** In DAISY 3, `1:3` is the first of three volumes in `media`, and in `mediaRef` the first book's third volume. */
const PAIR = /(\d+):(\d+)/;

/** Adds what a DAISY 3 set says in its distribution file: which volume this is, and which holds each SMIL file. */
export async function withDistribution(folder: BookFolder, outline: Outline): Promise<Outline> {
  const [file] = folder.matching(/^distinfo\b|\.dinf$/i);
  if (!file) return outline;
  const root = parseXml(decodeMarkup(await folder.readMarkup(file)));
  const volumes = new Map(
    descendants(root, 'smilref').map((smil) => [
      nameOf(attribute(smil, 'file')),
      Number(PAIR.exec(attribute(smil, 'mediaRef'))?.[2]) || undefined,
    ]),
  );
  return {
    ...outline,
    volume: descendants(root, 'book')
      .map((book) => parseVolume(attribute(book, 'media')))
      .find(Boolean),
    pages: outline.pages.map((page) => ({ ...page, volume: volumes.get(nameOf(page.link.name)) })),
  };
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
