import { cueWord, type Cue } from './cues';
import { primaryLanguage } from './language';
import { itemNumber, type Mark } from './marks';
import { piecesOf, SAYABLE, type Marked, type Piece } from './pieces';
import { hasKind, isSkipped, type IsOff, type Span, type SpanKind } from './spans';
import { sayScript, withScriptsFound } from './spokenScripts';
import { UtteranceWriter, type Utterance } from './utteranceWriter';

export type { Utterance };

export interface SpeechSettings {
  /** The book's. */
  language: string | null;
  isOff: IsOff;
  /** Whether a passage in another language gets a voice of its own. */
  switchesTo(language: string): boolean;
}

/** Each kind's cue, and the punctuation after it. A list has its numbers. */
const SPAN_CUES: Partial<Record<SpanKind, [Cue, string]>> = {
  pageNumber: ['page', ''],
  noteReference: ['note', ''],
  note: ['note', ':'],
  sidebar: ['sidebar', ':'],
  producerNote: ['producerNote', ':'],
  image: ['image', ':'],
  table: ['table', '.'],
};

/** Voices take these for punctuation, and pass over them. */
const SIGN_CUES: [signs: string, Cue][] = [
  ['-−–', 'minus'],
  ['·⋅×*∗', 'times'],
  ['([{', 'open'],
  [')]}', 'close'],
  ['!', 'factorial'],
  ["′'", 'prime'],
  ['|∣¯‾', 'bar'],
];

/** The last two are those of Word's symbol fonts. */
const BULLET = /^[•◦▪▫‣⁃●○■□►▶➢❖·\uf0b7\uf0a7]\s*/;

/** The spans that start with a piece and need their cue. None is said twice, or where the book's own words say it. */
function announced({ opened, holders, text }: Piece, isOff: IsOff, language: string | null): Span[] {
  const start = text.slice(0, 40).toLowerCase();
  const said = new Set<Cue>();
  return opened.filter((span) => {
    const [cue] = SPAN_CUES[span.kind] ?? [];
    if (!cue || said.has(cue) || isSkipped(holders.slice(0, holders.indexOf(span) + 1), isOff)) return false;
    // In a table, pictures stand for values, often hundreds of them.
    if (cue === 'image' && (hasKind(holders, 'table') || hasKind(opened, 'producerNote'))) return false;
    // A page label with a word in it, which no Roman numeral is, names itself.
    if (cue === 'page' && /^(?![ivxlcdm]+\b)\p{L}{3,}\.? ?\d|^p\. ?\d|[页頁]/u.test(start)) return false;
    said.add(cue);
    const word = cueWord(cue, language).toLowerCase();
    return !start.startsWith(word) || /^\p{Ll}/u.test(start.slice(word.length));
  });
}

function sayWords(speech: UtteranceWriter, piece: Piece, next: Piece | undefined): void {
  const { text, script, before } = piece;
  const sign = before.some(({ kind }) => kind === 'sign') && SIGN_CUES.find(([signs]) => signs.includes(text));
  if (sign) return speech.cue(sign[1]);
  if (script) return sayScript(speech, piece, next);
  // A bullet alone in a cell is that cell's value, and a dot in mid-sentence may multiply.
  const startsCell = before.some(({ kind }) => kind === 'cell');
  const mayBeBullet = startsCell ? text.trim().length > 1 : !/[\p{L}\p{N}]$/u.test(speech.said);
  speech.say(mayBeBullet ? text.replace(BULLET, '') : text);
}

/** A header is kept as it is shown: 10³, or 2^k. */
function sayHeader(speech: UtteranceWriter, header: string): void {
  const words = header.replace(/[:.]$/, '').replaceAll('^', ` ${cueWord('superscript', speech.language)} `);
  const pieces = withScriptsFound(piecesOf({ bookChar: 0, sentenceText: `${words}: `, marks: null }, [], () => false));
  pieces.forEach((piece, index) => sayWords(speech, piece, pieces[index + 1]));
}

function sayMark(speech: UtteranceWriter, mark: Mark): void {
  if (mark.kind === 'item') speech.say(mark.label && ` ${itemNumber(mark.label)} `);
  else if (mark.kind === 'cell') {
    speech.pause();
    if (mark.label) sayHeader(speech, mark.label);
  } else if (mark.kind === 'part') {
    if (mark.cue) speech.cue(mark.cue);
    else speech.pause();
  } else if (mark.kind === 'endOfPart') {
    speech.pause();
    if (mark.cue) speech.cue('end', ` ${cueWord(mark.cue, speech.language)}`);
    speech.pause();
  }
}

/**
 * What the voice says for some sentences that run on as one: their words, less what is switched off, with the cues that
 * keep the page's meaning. `spans` are those over the sentences, in the order that the index gives.
 */
export function utterancesOf(sentences: Marked[], spans: Span[], settings: SpeechSettings): Utterance[] {
  const { isOff } = settings;
  const speech = new UtteranceWriter(settings.language);
  const pieces = withScriptsFound(sentences.flatMap((sentence) => piecesOf(sentence, spans, isOff)));
  /** An item's number or a cell's header waits for the first of its words that is heard. */
  let labels: Mark[] = [];

  for (const [index, piece] of pieces.entries()) {
    const { language, before, skipped } = piece;
    const voiced = spokenIn(language, settings);
    speech.language = voiced;

    const cues = announced(piece, isOff, speech.language);
    const sayCues = (inline: boolean) => {
      for (const { kind } of cues.filter((span) => isInline(span) === inline)) {
        const [cue, after] = SPAN_CUES[kind] ?? [];
        speech.pause();
        if (cue) speech.cue(cue, after);
      }
    };
    sayCues(false);
    if (before.some(({ kind }) => kind === 'cell')) labels = labels.filter(({ kind }) => kind !== 'cell');
    labels.push(...before.filter(isLabel));
    if (skipped) {
      speech.space();
      continue;
    }
    for (const label of labels.splice(0)) {
      if (label.kind === 'cell') speech.language = spokenIn(label.tag ?? null, settings);
      sayMark(speech, label);
      speech.language = voiced;
    }
    sayCues(true);
    for (const mark of before) if (!isLabel(mark)) sayMark(speech, mark);
    sayWords(speech, piece, pieces[index + 1]);
    for (const mark of piece.after) sayMark(speech, mark);
    if (piece.closed.some(isInline)) speech.pause();
  }
  return speech.utterances.filter(({ text }) => SAYABLE.test(text));
}

/** The language of the voice that reads words in some language. Null stands for the book's. */
function spokenIn(language: string | null, settings: SpeechSettings): string | null {
  const isForeign = language !== null && primaryLanguage(language) !== primaryLanguage(settings.language);
  return isForeign && settings.switchesTo(language) ? language : settings.language;
}

function isLabel({ kind }: Mark): boolean {
  return kind === 'item' || kind === 'cell';
}

function isInline({ kind }: Span): boolean {
  return kind === 'noteReference' || kind === 'image';
}
