import type { SpanKind } from '@daisy-player/book';
import { MAX_LABEL, skipBlanks, structuresIn, type Structure, type TextStructure } from '../text/document';
import type { Phrases } from './phrases';
import type { Passage } from './textPlan';

/** Narration longer than this holds more than a page number or a note reference, whatever points at it. */
const MAX_LABEL_MS = 6000;

/** The structures that hold all of a phrase's narration, and those that hold its own text and are not the text's own. */
export interface Holders {
  audio: Structure[];
  text: Structure[] | undefined;
}

/** What the NCC or NCX says that a phrase is. A page has its label. */
export interface Listed {
  kind: SpanKind;
  label?: string;
}

const NONE: Holders = { audio: [], text: undefined };

const isLabel = (kind: SpanKind) => kind === 'pageNumber' || kind === 'noteReference';

/** DAISY 2.02 has one switch for notes and their references. */
const isSame = (inSmil: SpanKind, other: SpanKind) =>
  inSmil === other || (inSmil === 'note' && other === 'noteReference');

/**
 * Joins what the text, the SMIL and the navigation say of each phrase, so that one thing gives one span.
 * The text knows best where a thing starts and ends. What it gives is to be called for each phrase, in reading order.
 */
export function holderFinder(phrases: Phrases): (phrase: number, passage: Passage | null, entry?: Listed) => Holders {
  /** For each structure of the SMIL, the one in the text that it last stood for. */
  const twins = new Map<Structure, Structure>();

  function durationOf(phrase: number): number {
    let ms = 0;
    for (let clip = phrases.firstClip(phrase); clip < phrases.firstClip(phrase + 1); clip++)
      ms += phrases.durationOf(clip);
    return ms;
  }

  return (phrase, passage, entry) => {
    const near = passage ? structuresIn(passage.document, passage.start, passage.ownEnd) : [];
    const structures = phrases.structures[phrase] ?? [];
    if (near.length === 0 && structures.length === 0 && !entry) return NONE;

    const text = passage?.document.text ?? '';
    // Only a label's worth of them matters, and a passage may be a whole book.
    const first = skipBlanks(text, passage?.start ?? 0);
    const words = text.slice(first, Math.min(passage?.ownEnd ?? 0, first + 2 * MAX_LABEL)).trim();
    const reaches = (structure: TextStructure, end = 0) => skipBlanks(text, structure.end) >= end;
    const inText = near.filter((each) => each.start <= first && reaches(each, passage?.ownEnd));
    const fitsNarration = (kind: SpanKind) => !isLabel(kind) || durationOf(phrase) <= MAX_LABEL_MS;
    const fitsText = (kind: SpanKind) => !isLabel(kind) || words.length <= MAX_LABEL;
    // The narration may also be reading text that follows and that no phrase points at.
    const audio = new Set<Structure>(inText.filter((each) => reaches(each, passage?.end) && fitsNarration(each.kind)));
    const added: Structure[] = [];

    const unmatched = [...inText].reverse();
    const inSmil: Structure[] = [];
    for (const structure of [...structures].reverse()) {
      const { kind } = structure;
      const index = unmatched.findIndex((each) => isSame(kind, each.kind));
      const [twin] = index < 0 ? [] : unmatched.splice(index, 1);
      if (twin?.kind === kind) twins.set(structure, twin);
      const earlier = twins.get(structure);
      // Some producers leave a table's seq open past the table's end.
      const hasEnded = earlier && words !== '' && (kind === 'table' || kind === 'list');
      if (!twin && (hasEnded || (kind === 'note' && entry?.kind === 'noteReference'))) continue;
      inSmil.unshift(twin ?? earlier ?? structure);
      if (!twin && fitsText(kind)) added.unshift(earlier ?? structure);
    }
    for (const structure of inSmil) audio.add(structure);

    const known = [...inText, ...audio];
    const isPlaced = entry?.kind !== 'pageNumber' || (words !== '' && words === entry.label);
    if (entry && isPlaced && fitsText(entry.kind) && !known.some(({ kind }) => kind === entry.kind)) {
      const structure = { kind: entry.kind, required: false, noteName: null };
      const holdsAll = !passage || skipBlanks(text, passage.ownEnd) >= passage.end;
      if (holdsAll && fitsNarration(entry.kind)) audio.add(structure);
      if (!near.some(({ kind }) => kind === entry.kind)) added.push(structure);
    }
    return { audio: [...audio], text: added };
  };
}
