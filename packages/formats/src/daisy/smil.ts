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

/**
 * Half of the parser's time goes on attributes, and most of a SMIL file's are of no use to a player.
 * These are taken out first, with every id that nothing leads to, the space between tags, and a seq of one clip.
 */
function slimmed(text: string, targets: Set<string> | undefined): string {
  return text
    .replace(/\s(?:endsync|dur|fill|class|region)="[^"<>]*"/g, '')
    .replace(/\sid="([^"<>]*)"/g, (whole, id: string) => (targets?.has(id) ? whole : ''))
    .replace(/>\s+</g, '><')
    .replace(/<seq>(<audio[^<>]*\/>)<\/seq>/g, '$1');
}

/** `targets` are the ids in this file that headings and pages lead to. */
export async function readSmil(folder: BookFolder, file: FileEntry, targets?: Set<string>): Promise<Smil> {
  const text = decodeMarkup(await folder.readMarkup(file));
  const phrases: Phrase[] = [];
  const ids = new Map<string, number>();
  const follow = (element: Element) => folder.follow(file.path, attribute(element, 'src'));

  function visit(element: Element, enclosing: Phrase | null, inherited: Skippable | null): void {
    const { name, attributes } = element;
    const skippable = skippableOf(element) ?? inherited;
    let phrase = enclosing;
    const { id } = attributes;
    // A clip starts a phrase if it lies outside any par, follows a par inside its own, or is a target in mid-par.
    const isMedia = name === 'audio' || name === 'text';
    const isLateTarget =
      id !== undefined && phrase !== null && phrase.clips.length > 0 && name !== 'text' && targets?.has(id);
    if (name === 'par' || isLateTarget || (isMedia && phrase !== phrases.at(-1))) {
      const inheritedText = name === 'par' || name === 'text' ? null : (phrase?.text ?? null);
      phrases.push((phrase = { text: inheritedText, clips: [], skippable }));
    }
    if (id !== undefined && !ids.has(id)) ids.set(id, phrase ? phrases.length - 1 : phrases.length);

    if (name === 'text' && phrase) phrase.text ??= follow(element);
    else if (name === 'audio') {
      const begin = parseClock(attributes.clipBegin ?? attributes['clip-begin']) ?? 0;
      const end = parseClock(attributes.clipEnd ?? attributes['clip-end']);
      const clip = { audio: follow(element), beginMs: Math.round(begin), endMs: end === null ? null : Math.round(end) };
      // Most phrases have one clip, and an array that is pushed to keeps room for sixteen more.
      if (phrase?.clips.length === 0) phrase.clips = [clip];
      else phrase?.clips.push(clip);
    }
    for (const child of element.children) if (typeof child !== 'string') visit(child, phrase, skippable);
  }

  const [smil] = childrenNamed(parseXml(slimmed(text, targets)), 'smil');
  for (const body of childrenNamed(smil, 'body')) visit(body, null, null);
  return { file, phrases, ids, whole: isWhole(text, 'smil') };
}
