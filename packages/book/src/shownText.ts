import { inScript, itemNumber, type Mark } from './marks';
import { piecesOf, type Marked, type Piece } from './pieces';
import { hasKind, type IsOff, type Span } from './spans';

function withMark(shown: string, mark: Mark): string {
  if (mark.kind === 'item') return mark.label ? `${shown}${itemNumber(mark.label)} ` : shown;
  if (mark.kind === 'part') return (/^[)^_/\]]/.test(mark.shown) ? shown.trimEnd() : shown) + mark.shown;
  if (mark.kind === 'endOfPart') return shown + mark.shown;
  if (mark.kind !== 'cell') return shown;
  return `${shown.trim() ? `${shown.trimEnd()} | ` : ''}${mark.label ? `${mark.label}: ` : ''}`;
}

function wordsOf({ text, script, holders }: Piece, before: string): string {
  const words = text.trim();
  if (hasKind(holders, 'noteReference')) return text.replace(/^[^[(\s].*\S|^\w/, '[$&]');
  // Letters after a number read as an ordinal, unless they are a lone one.
  if (!script || !/[\p{L}\p{N}]/u.test(words) || (/^\p{L}{2,}$/u.test(words) && /\d$/.test(before))) return text;
  const sign = script === 'superscript' ? '^' : '_';
  return text.replace(words, () => inScript(words, script) ?? (words.length > 1 ? `${sign}(${words})` : sign + words));
}

/** Sentences as one line for the eye or a braille display, with what their layout meant: 10³, 6., [12], 1/7. */
export function shownText(sentences: Marked[], spans: Span[], isOff: IsOff = () => false): string {
  let shown = '';
  for (const piece of sentences.flatMap((sentence) => piecesOf(sentence, spans, isOff))) {
    if (piece.skipped) continue;
    shown = piece.before.reduce(withMark, shown);
    shown = piece.after.reduce(withMark, shown + wordsOf(piece, shown));
  }
  return shown.replace(/\s+/g, ' ').trim();
}
