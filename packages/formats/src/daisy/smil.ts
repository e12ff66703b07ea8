import type { BookFolder, Link } from '../folder';
import { decodeMarkup } from '../markup/decode';
import { attribute, childrenNamed, isWhole, parseXml, type Element } from '../markup/tree';
import type { FileEntry } from '../source';
import type { Structure } from '../text/document';
import { noteName } from '../text/noteNames';
import { parseClock } from './clock';
import { kindInSmil, KNOWN_CLASSES } from './smilStructure';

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
  /** What the SMIL says that it lies in, outermost first. */
  structures: Structure[];
}

export interface Smil {
  file: FileEntry;
  phrases: Phrase[];
  /** Each id leads to the index of the phrase that holds it, or of the first one inside or after it. */
  ids: Map<string, number>;
  whole: boolean;
}

const UNUSED = new RegExp(`\\s(?:(?:endsync|dur|fill|region)="|class="(?!(?:${KNOWN_CLASSES})"))[^"<>]*"`, 'g');
const NOTE_TAG = /<(?:seq|par)\s[^<>]*"[^"<>]*(?:note|anno)[^<>]*>/g;

export function durationOf({ clips }: Phrase): number {
  return clips.reduce((sum, { beginMs, endMs }) => sum + Math.max(0, (endMs ?? 0) - beginMs), 0);
}

/**
 * Half of the parser's time goes on attributes, and most of a SMIL file's are of no use to a player.
 * These are taken out first, with every id that nothing leads to, the space between tags, and a seq of one clip.
 */
function slimmed(text: string, targets: Set<string> | undefined): string {
  // A reference may link to a note, which keeps its id under another name.
  return (
    /note|anno/.test(text) ? text.replace(NOTE_TAG, (tag) => tag.replace(/\sid=("[^"<>]*")/, '$& name=$1')) : text
  )
    .replace(UNUSED, '')
    .replace(/\sid="([^"<>]*)"/g, (whole, id: string) => (targets?.has(id) ? whole : ''))
    .replace(/>\s+</g, '><')
    .replace(/<seq>(<audio[^<>]*\/>)<\/seq>/g, '$1');
}

/** `targets` are the ids in this file that the navigation leads to, and `tests` is the outline's. */
export async function readSmil(
  folder: BookFolder,
  file: FileEntry,
  targets: Set<string> | undefined,
  tests: Map<string, string> | undefined,
): Promise<Smil> {
  const text = decodeMarkup(await folder.readMarkup(file));
  const phrases: Phrase[] = [];
  const ids = new Map<string, number>();
  const follow = (element: Element) => folder.follow(file.path, attribute(element, 'src'));

  /** The last structure, if a lone `par` gave it. */
  let loose: Structure | null = null;

  function structuresOf(element: Element, outer: Structure[]): Structure[] {
    const found = kindInSmil(element, tests);
    const isPar = element.name === 'par';
    // A par often repeats what its seq says.
    if (!found || (isPar && outer.some(({ kind }) => kind === found.kind))) return outer;
    // DAISY 2.02 marks each phrase of a long sidebar or note by itself.
    const goesOn =
      isPar && /^(note|sidebar|producerNote)$/.test(found.kind) && phrases.at(-1)?.structures.at(-1) === loose;
    if (goesOn && loose?.kind === found.kind && loose.required === found.required) return [...outer, loose];
    const { name } = element.attributes;
    const structure = { ...found, noteName: found.kind === 'note' && name ? noteName(file.path, `#${name}`) : null };
    loose = isPar ? structure : null;
    return [...outer, structure];
  }

  function visit(element: Element, enclosing: Phrase | null, outer: Structure[]): void {
    const { name, attributes } = element;
    const isMarked =
      (name === 'par' || name === 'seq') &&
      (attributes.customTest ?? attributes['system-required'] ?? attributes.class);
    const structures = isMarked ? structuresOf(element, outer) : outer;
    let phrase = enclosing;
    const { id } = attributes;
    // A clip starts a phrase if it lies outside any par, follows a par inside its own, or is a target in mid-par.
    const isMedia = name === 'audio' || name === 'text';
    const isLateTarget =
      id !== undefined && phrase !== null && phrase.clips.length > 0 && name !== 'text' && targets?.has(id);
    if (name === 'par' || isLateTarget || (isMedia && phrase !== phrases.at(-1))) {
      const inheritedText = name === 'par' || name === 'text' ? null : (phrase?.text ?? null);
      phrases.push((phrase = { text: inheritedText, clips: [], structures }));
    }
    if (id !== undefined && !ids.has(id)) ids.set(id, phrase ? phrases.length - 1 : phrases.length);

    if (name === 'text' && phrase) phrase.text ??= follow(element);
    else if (name === 'a') {
      const reference = structures.at(-1);
      if (reference?.kind === 'noteReference') reference.noteName ??= noteName(file.path, attribute(element, 'href'));
    } else if (name === 'audio') {
      const begin = parseClock(attributes.clipBegin ?? attributes['clip-begin']) ?? 0;
      const end = parseClock(attributes.clipEnd ?? attributes['clip-end']);
      const clip = { audio: follow(element), beginMs: Math.round(begin), endMs: end === null ? null : Math.round(end) };
      // Most phrases have one clip, and an array that is pushed to keeps room for sixteen more.
      if (phrase?.clips.length === 0) phrase.clips = [clip];
      else phrase?.clips.push(clip);
    }
    for (const child of element.children) if (typeof child !== 'string') visit(child, phrase, structures);
  }

  const [smil] = childrenNamed(parseXml(slimmed(text, targets)), 'smil');
  for (const body of childrenNamed(smil, 'body')) visit(body, null, []);
  return { file, phrases, ids, whole: isWhole(text, 'smil') };
}
