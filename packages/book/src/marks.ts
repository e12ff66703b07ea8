import type { Cue } from './cues';

type Layout =
  /** The language from here on. Null is the book's. */
  | { kind: 'language'; tag: string | null }
  /** A list item starts, with its number or letter. That is empty where its words give their own. */
  | { kind: 'item'; label: string }
  /** A table cell starts, with its column's header, which may be empty, and that header's language if it has one. */
  | { kind: 'cell'; label: string; tag?: string }
  | { kind: Script; length: number }
  /** The character is a sign of maths. */
  | { kind: 'sign' }
  /** A part of a formula starts at the character, or ends after it. With no cue the voice only pauses. */
  | { kind: 'part' | 'endOfPart'; cue: Cue | null; shown: string };

/** What the page shows by layout and not by words. `at` is an offset into the text that it belongs to. */
export type Mark = { at: number } & Layout;

/** An item's number with its stop, unless it has a mark of its own: `6.`, `3.2.`, `(b)`. */
export function itemNumber(label: string): string {
  return /[.):\]、]$/.test(label) ? label : `${label}.`;
}

export type Script = 'superscript' | 'subscript';

const PLAIN = '0123456789+-−=()n';
const SMALL = { superscript: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ', subscript: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙ' };

/** Captures a run of Unicode's raised characters, or one of its lowered ones. */
export const SMALL_RUN = `([${SMALL.superscript}]+|[${SMALL.subscript}]+)`;

export function scriptOfRun(run: string): Script {
  return SMALL.superscript.includes(run.charAt(0)) ? 'superscript' : 'subscript';
}

/** Text in Unicode's raised or lowered characters. Null if some have none. */
export function inScript(text: string, script: Script): string | null {
  const small = Array.from(text, (character) => SMALL[script][PLAIN.indexOf(character)]);
  return small.includes(undefined) ? null : small.join('');
}
