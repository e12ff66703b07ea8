import type { Skippable } from '@daisy/book';
import type { BookFolder, Link } from '../folder';
import { decodeMarkup } from '../markup/decode';
import { attribute, childrenNamed, isWhole, parseXml, type Element } from '../markup/tree';
import type { FileEntry } from '../source';
import { parseClock } from './clock';

export interface SmilClip {
  audio: Link;
  beginMs: number;
  /** Null means the end of the file. */
  endMs: number | null;
}

/** One `par`: a stretch of text, and the clips that narrate it. Either may be absent. */
export interface Phrase {
  text: Link | null;
  clips: SmilClip[];
  skippable: Skippable | null;
}

export interface Smil {
  file: FileEntry;
  phrases: Phrase[];
  /** Each id leads to the index of the phrase that holds it, or of the first one inside or after it. */
  ids: Map<string, number>;
  whole: boolean;
}

function skippableOf({ attributes }: Element): Skippable | null {
  const test = attributes.customTest ?? attributes['system-required'];
  if (test === undefined) return null;
  return /page/i.test(test) ? 'pageNumber' : /note|anno|sidebar/i.test(test) ? 'note' : null;
}

export async function readSmil(folder: BookFolder, file: FileEntry): Promise<Smil> {
  const text = decodeMarkup(await folder.readMarkup(file));
  const phrases: Phrase[] = [];
  const ids = new Map<string, number>();
  const follow = (element: Element) => folder.follow(file.path, attribute(element, 'src'));

  function visit(element: Element, enclosing: Phrase | null, inherited: Skippable | null): void {
    const { name, attributes } = element;
    const skippable = skippableOf(element) ?? inherited;
    let phrase = enclosing;
    // Media outside any par, or after a par inside its own, is a phrase by itself.
    const isMedia = name === 'audio' || name === 'text';
    if (name === 'par' || (isMedia && phrase !== phrases.at(-1))) {
      phrases.push((phrase = { text: null, clips: [], skippable }));
    }
    const { id } = attributes;
    if (id !== undefined && !ids.has(id)) ids.set(id, phrase ? phrases.length - 1 : phrases.length);

    if (name === 'text' && phrase) phrase.text ??= follow(element);
    else if (name === 'audio') {
      const begin = parseClock(attributes.clipBegin ?? attributes['clip-begin']) ?? 0;
      const end = parseClock(attributes.clipEnd ?? attributes['clip-end']);
      phrase?.clips.push({
        audio: follow(element),
        beginMs: Math.round(begin),
        endMs: end === null ? null : Math.round(end),
      });
    }
    for (const child of element.children) if (typeof child !== 'string') visit(child, phrase, skippable);
  }

  const [smil] = childrenNamed(parseXml(text, { structureOnly: true }), 'smil');
  for (const body of childrenNamed(smil, 'body')) visit(body, null, null);
  return { file, phrases, ids, whole: isWhole(text, 'smil') };
}
