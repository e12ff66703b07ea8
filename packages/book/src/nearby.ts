import { audible } from './navigation';
import { positionOf, type Position } from './position';
import { trackOf, type Reading, type Row } from './reading';
import { spanEnd, type Span, type SpanKind } from './spans';

/** A note is still offered this far after its reference, since the listener needs a moment to ask for it. */
const LOOK_BACK = { bookMs: 8000, bookChar: 120 };

const MAX_NOTES = 4;

/** The kinds that a listener can step out of, and what each is called. */
const ESCAPABLE = { table: 'table', list: 'list', note: 'note', producerNote: 'note', sidebar: 'sidebar' } as const;

export type EscapableKind = (typeof ESCAPABLE)[keyof typeof ESCAPABLE];

export interface NoteLink {
  /** The reference as it is printed. Empty in a book with no text. */
  label: string;
  note: Span;
}

/** What can be done at a position, beyond what can be done anywhere. */
export interface Nearby {
  /** The innermost table, list, note or sidebar. */
  escapable: { kind: EscapableKind; span: Span } | null;
  /** Those that the present sentence or phrase refers to, or else the one that was referred to just before. */
  notes: NoteLink[];
}

const isReference = ({ kind }: Span) => kind === 'noteReference';

/** Along both axes, because a reference may have no narration or no text of its own. */
async function referencesIn(reading: Reading, row: Row): Promise<Span[]> {
  const next = await trackOf(reading).neighbour(row, 1);
  const found = new Map<number, Span>();
  for (const { axis, length } of [reading.sentences, reading.clips]) {
    const [from, to] = [row[axis], next?.[axis] ?? length];
    // Narration that covers several sentences tells nothing about one of them.
    if (to <= from || (axis === 'bookMs' && reading.mode === 'text')) continue;
    for (const span of await reading.spans.over(axis, from, to)) if (isReference(span)) found.set(span.order, span);
  }
  return [...found.values()];
}

/** For a row that has none: the one just passed, and those in the rest of its sentence, which a narrator reads apart. */
async function referencesAround(reading: Reading, position: Position): Promise<Span[]> {
  const { spans, sentences } = reading;
  const { axis } = trackOf(reading);
  const passed = await spans.over(axis, position[axis] - LOOK_BACK[axis], position[axis]);
  const sentence = await sentences.rowAt(position.bookChar);
  const ahead = sentence ? await spans.over('bookChar', position.bookChar, sentences.endOf(sentence)) : [];
  return [...passed.filter(isReference).slice(-1), ...ahead.filter(isReference)];
}

async function linkOf({ index, sentences }: Reading, reference: Span): Promise<NoteLink[]> {
  const { startChar, endChar } = reference;
  const [note, row] = [await index.noteOf(reference), await sentences.rowAt(startChar)];
  const label = row?.sentenceText.slice(startChar - row.bookChar, endChar - row.bookChar).trim() ?? '';
  return note ? [{ label, note }] : [];
}

export async function nearby(reading: Reading, position: Position): Promise<Nearby> {
  const track = trackOf(reading);
  const { axis } = track;
  const at = position[axis];
  const row = await track.rowAt(at);
  const holders = await reading.spans.over(axis, at);
  const kindOf = ({ kind }: Span) => (ESCAPABLE as Partial<Record<SpanKind, EscapableKind>>)[kind];
  const span = holders.filter(kindOf).at(-1);
  const kind = span && kindOf(span);

  let references = row ? await referencesIn(reading, row) : [];
  if (references.length === 0) references = await referencesAround(reading, position);
  const links = await Promise.all(references.slice(0, MAX_NOTES).map((reference) => linkOf(reading, reference)));
  const isElsewhere = ({ note }: NoteLink) => !holders.some(({ order }) => order === note.order);
  return { escapable: span && kind ? { kind, span } : null, notes: links.flat().filter(isElsewhere) };
}

/** Where the book goes on after a span. Null if `from` is past it already. */
export async function escapeFrom(reading: Reading, span: Span, from: Position): Promise<Position | 'end' | null> {
  const track = trackOf(reading);
  if (from[track.axis] >= spanEnd(span, track.axis)) return null;
  let row = await track.rowAt(spanEnd(span, track.axis));
  // A span may end inside the sentence that is being read, which would then start again.
  if (row && row[track.axis] <= from[track.axis]) row = await track.neighbour(row, 1);
  const landing = await audible(reading, row, 1);
  return landing ? positionOf(landing) : 'end';
}
