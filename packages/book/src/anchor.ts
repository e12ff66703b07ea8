import type { BookIndex } from './bookIndex';
import type { Section } from './contents';
import type { Position } from './position';

const ANCHOR_VERSION = 2;

/** How much text an anchor keeps on each side. */
const CONTEXT_CHARS = 60;

/**
 * A position in terms of the book itself, by which it is found again in a new index or another copy.
 * Its paths are relative to the book's own folder, wherever that lay in an archive.
 */
export interface Anchor {
  version: typeof ANCHOR_VERSION;
  /** The section's source file, and the offsets that the position had in it. */
  source: string;
  offsetMs: number;
  charOffset: number;
  /** The share of the book that lies before it, 0 to 1. It is the last resort. */
  progress: number;
  /** Null with no sound there. `charsIn` is how far the position's character lay past that of its clip. */
  audio: { file: string; fileMs: number; charsIn: number } | null;
  /** Null with no text. */
  words: { before: string; after: string } | null;
}

/** Version 1 had no version field and no words before, and its paths included the archive's folders. */
export interface FirstAnchor extends Pick<Anchor, 'source' | 'offsetMs' | 'charOffset'> {
  audio: { file: string; fileMs: number } | null;
  words: string | null;
}

/** What anchors need of a stored index. */
export interface AnchorIndex extends Pick<BookIndex, 'clipsFrom' | 'segmentsFrom'> {
  /** The book's own folder, with which the index's paths start. Empty, or ends in a slash. */
  root: string;
  /** 0 in a book with no audio. */
  lengthMs: number;
  /** 0 in a book with no text. */
  charLength: number;
  section(index: number): Promise<Section | null>;
  sections(): Promise<Section[]>;
  /** The book's text from one `bookChar` up to another. */
  text(from: number, to: number): Promise<string>;
}

export function withoutRoot(path: string, root: string): string {
  return path.startsWith(root) ? path.slice(root.length) : path;
}

export async function anchorAt(index: AnchorIndex, position: Position): Promise<Anchor> {
  const { root, lengthMs, charLength } = index;
  const { bookMs, bookChar } = position;
  const from = Math.max(0, bookChar - CONTEXT_CHARS);
  const [section, [clip], text] = await Promise.all([
    index.section(position.sectionIndex),
    lengthMs > 0 ? index.clipsFrom(bookMs, 1) : [],
    charLength > 0 ? index.text(from, bookChar + CONTEXT_CHARS) : null,
  ]);
  return {
    version: ANCHOR_VERSION,
    source: withoutRoot(section?.source ?? '', root),
    offsetMs: position.offsetMs ?? 0,
    charOffset: position.charOffset ?? 0,
    progress: Math.min(1, lengthMs > 0 ? bookMs / lengthMs : bookChar / Math.max(1, charLength)),
    audio: clip?.file
      ? {
          file: withoutRoot(clip.file, root),
          fileMs: clip.beginMs + bookMs - clip.bookMs,
          charsIn: bookChar - clip.bookChar,
        }
      : null,
    words: text === null ? null : { before: text.slice(0, bookChar - from), after: text.slice(bookChar - from) },
  };
}

/** A stored anchor in today's form. What version 1 lacks stays empty. */
export function currentAnchor(anchor: Anchor | FirstAnchor, root: string): Anchor {
  if ('version' in anchor) return anchor;
  const { source, audio, words } = anchor;
  return {
    ...anchor,
    version: ANCHOR_VERSION,
    source: withoutRoot(source, root),
    progress: 0,
    audio: audio && { file: withoutRoot(audio.file, root), fileMs: audio.fileMs, charsIn: 0 },
    words: words === null ? null : { before: '', after: words },
  };
}
