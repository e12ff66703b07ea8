import { cueWord } from './cues';
import { primaryLanguage } from './language';
import { scriptOfRun, SMALL_RUN, type Mark } from './marks';
import type { Piece } from './pieces';
import { hasKind } from './spans';
import type { UtteranceWriter } from './utteranceWriter';

// How the voice says raised and lowered text.

/** Raised endings that belong to their word, by language. */
const ENDINGS: Record<string, RegExp> = {
  fr: /^(e|er|re|ère|è?me|de?|nde|lle|gr|r|o)s?$/,
  es: /^(o|a|er)s?$/,
  pt: /^[oa]s?$/,
  it: /^[oaie]$/,
  nl: /^(e|de|ste)$/,
  sv: /^[ae]$/,
};

/** Voices know m² and x³. Other raised digits some read as plain ones, and others not at all. */
const UNKNOWN_TO_VOICES = new RegExp(`(?!(?<=\\p{L})[²³](?!${SMALL_RUN.slice(1, -1)}))${SMALL_RUN}`, 'u');

/** Divides a piece so that what it has in Unicode's raised or lowered characters is a script like any other. */
function withSmallCharactersApart(piece: Piece): Piece[] {
  const runs = piece.script ? [] : piece.text.split(UNKNOWN_TO_VOICES);
  if (runs.length < 2) return [piece];
  const isLabel = hasKind(piece.holders, 'noteReference');
  const parts = runs.map((run, index): Piece => {
    const plain = { ...piece, opened: [], closed: [], before: [], after: [] };
    if (index % 2 === 0) return { ...plain, text: run };
    const [text, kind] = [run.normalize('NFKC'), scriptOfRun(run)];
    return isLabel
      ? { ...plain, text }
      : { ...plain, text, script: kind, before: [{ at: 0, kind, length: run.length }] };
  });
  return parts
    .filter(({ text }) => text !== '')
    .map((part, index, all) => ({
      ...part,
      ...(index === 0 && { opened: piece.opened, before: [...piece.before, ...part.before] }),
      ...(index === all.length - 1 && { closed: piece.closed, after: piece.after }),
    }));
}

/** The pieces as they are to be said. A raised part, a slash and a lowered part are a fraction, and no power. */
export function withScriptsFound(written: Piece[]): Piece[] {
  const pieces = written.flatMap(withSmallCharactersApart);
  const part = (cue: 'fraction' | 'over'): Mark => ({ at: 0, kind: 'part', cue, shown: '' });
  for (const [index, slash] of pieces.entries()) {
    const [whole, top, bottom] = [pieces[index - 2], pieces[index - 1], pieces[index + 1]];
    if (top?.script !== 'superscript' || bottom?.script !== 'subscript' || !/^ ?[/⁄] ?$/.test(slash.text)) continue;
    const frame = /\d ?$/.test(whole?.text ?? '') ? [part('fraction')] : [];
    pieces[index - 1] = { ...top, script: null, before: [...top.before, ...frame] };
    pieces[index] = { ...slash, text: '', before: [part('over')] };
    pieces[index + 1] = { ...bottom, script: null, after: [{ at: 0, kind: 'endOfPart', cue: null, shown: '' }] };
  }
  return pieces;
}

export function sayScript(speech: UtteranceWriter, { text, script, before }: Piece, next: Piece | undefined): void {
  const words = text.trim();
  const isFirst = before.some(({ kind }) => kind === script);
  const ending = ENDINGS[primaryLanguage(speech.language) ?? ''];
  if (script === 'superscript' && (/^(st|nd|rd|th)$/i.test(words) || ending?.test(words))) return speech.say(text);
  const isAtomCount = script === 'subscript' && /^\d+$/.test(words) && /[\p{L})\]]$/u.test(speech.said);
  if (!isFirst || isAtomCount || !/[\p{L}\p{N}]/u.test(words)) speech.space();
  else speech.cue(script === 'superscript' ? 'superscript' : 'sub');
  // Between two numbers a dash may give a range of sources, and within a word it is a hyphen.
  speech.say(words.replace(/−|(?!(?<=\d)[-–]\d|(?<=\p{L})-\p{L}{2})[-–]/gu, ` ${cueWord('minus', speech.language)} `));
  const endsLongPart = (!isFirst || /.[\s+−=-]./.test(words)) && next?.script !== script;
  if (endsLongPart) speech.say(`, ${cueWord('end', speech.language)}`);
  if (endsLongPart || /^\s*\d/.test(next?.text ?? '')) speech.pause();
  speech.space();
}
