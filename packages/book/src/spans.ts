import type { Axis } from './position';

export const SPAN_KINDS = [
  'pageNumber',
  'noteReference',
  'note',
  'sidebar',
  'producerNote',
  'image',
  'table',
  'list',
] as const;

export type SpanKind = (typeof SPAN_KINDS)[number];

/**
 * A stretch of one kind, along both axes, with its ends excluded. Spans may nest, and may cross sections.
 * One that has no narration or no text of its own is empty along that axis, and holds no point on it.
 */
export interface Span {
  order: number;
  kind: SpanKind;
  startMs: number;
  endMs: number;
  startChar: number;
  endChar: number;
  /** The book says that it must be heard. */
  required: boolean;
  /** A note and the references to it have the same name, where the book links them. */
  noteName: string | null;
}

export function spanStart(span: Span, axis: Axis): number {
  return axis === 'bookMs' ? span.startMs : span.startChar;
}

export function spanEnd(span: Span, axis: Axis): number {
  return axis === 'bookMs' ? span.endMs : span.endChar;
}

/** Those of `spans` that hold some point from `from` up to `to`. By default, that hold `from`. */
export function spansOver(spans: Span[], axis: Axis, from: number, to = from + 1): Span[] {
  return spans.filter((span) => Math.max(from, spanStart(span, axis)) < Math.min(to, spanEnd(span, axis)));
}

export function hasKind(spans: Span[], wanted: SpanKind): boolean {
  return spans.some(({ kind }) => kind === wanted);
}

/** Whether a kind is no part of the sentence that it stands in, and so has sentences of its own. */
export function interrupts(kind: SpanKind): boolean {
  return kind === 'pageNumber' || kind === 'note' || kind === 'sidebar' || kind === 'producerNote';
}

/** Each of the listener's switches, and the kinds that it turns off. */
export const READING_SWITCHES = {
  readPageNumbers: ['pageNumber'],
  readNotes: ['note', 'noteReference'],
  readSidebars: ['sidebar'],
  readProducerNotes: ['producerNote'],
  readImages: ['image'],
} as const satisfies Record<string, readonly SpanKind[]>;

export type ReadingSwitch = keyof typeof READING_SWITCHES;
export type ReadingSwitches = Record<ReadingSwitch, boolean>;

const SWITCHES = Object.keys(READING_SWITCHES) as ReadingSwitch[];

/** The switches that bear on any of some kinds, in the order in which they are shown. */
export function switchesFor(kinds: readonly SpanKind[]): ReadingSwitch[] {
  return SWITCHES.filter((name) => READING_SWITCHES[name].some((kind) => kinds.includes(kind)));
}

/** Whether the listener has switched a span off. */
export type IsOff = (span: Span) => boolean;

export function offBy(switches: ReadingSwitches): IsOff {
  return ({ kind }) => switchesFor([kind]).some((name) => !switches[name]);
}

/** Whether a point is passed over, given the spans that hold it, outermost first. A required one undoes those around it. */
export function isSkipped(holders: Span[], isOff: IsOff): boolean {
  return holders.reduce((skipped, span) => !span.required && (skipped || isOff(span)), false);
}
