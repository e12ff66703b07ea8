import { cueWord, type Cue } from './cues';
import { primaryLanguage } from './language';
import type { Mark } from './marks';
import { piecesOf, SAYABLE, type Marked, type Piece } from './pieces';
import { isSkipped, type IsOff, type Span, type SpanKind } from './spans';

/** What one voice says in one go. */
export interface Utterance {
  text: string;
  /** BCP 47. */
  language: string | null;
}

export interface SpeechSettings {
  /** The book's. */
  language: string | null;
  isOff: IsOff;
  /** Whether a passage in another language gets a voice of its own. */
  switchesTo(language: string): boolean;
}

/** Cues can make a sentence many times longer, and Android's engines take 4,000 characters. */
const FULL_UTTERANCE = 1200;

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
];

/** Raised endings that belong to their word, by language. */
const ENDINGS: Record<string, RegExp> = {
  fr: /^(e|er|re|ère|è?me|de?|nde|lle|gr|r|o)s?$/,
  es: /^(o|a|er)s?$/,
  pt: /^[oa]s?$/,
  it: /^[oaie]$/,
  nl: /^(e|de|ste)$/,
  sv: /^[ae]$/,
};

const BULLET = /^[•◦▪▫‣⁃●○■□►▶➢❖]\s*/;

/** Gathers words into utterances, and sees to the spaces and pauses between them. */
class Speech {
  readonly utterances: Utterance[] = [];
  /** What must stand before the next words. */
  private gap: '' | ' ' | ', ' = '';

  constructor(public language: string | null) {}

  get said(): string {
    return this.utterances.at(-1)?.text ?? '';
  }

  space(): void {
    this.gap ||= ' ';
  }

  pause(): void {
    this.gap = ', ';
  }

  say(written: string): void {
    const text = written.trim().replace(/\s+/g, ' ');
    if (/^\s/.test(written)) this.space();
    if (text === '') return;
    const last = this.utterances.at(-1);
    const isFull = this.gap !== '' && this.said.length > FULL_UTTERANCE;
    if (!last || (SAYABLE.test(text) && (isFull || last.language !== this.language))) {
      // A stop or comma belongs to the words before it. At the start, some voices would name it.
      const [stops = ''] = (last && /^[.,;:!?]+\s+/.exec(text)) ?? [];
      if (last) last.text += stops.trim();
      this.utterances.push({ text: text.slice(stops.length), language: this.language });
    } else {
      const punctuated = /^([.,;:!?)](?!\d)|[。，、])/.test(text);
      last.text += (punctuated ? '' : this.gap && /[.,;:!?。，、]$/.test(last.text) ? ' ' : this.gap) + text;
    }
    this.gap = /\s$/.test(written) ? ' ' : '';
  }

  cue(cue: Cue, after = ''): void {
    const word = cueWord(cue, this.language);
    const startsSentence = /^$|[.!?]$/.test(this.said);
    this.say(` ${startsSentence ? word.charAt(0).toUpperCase() + word.slice(1) : word}${after} `);
  }
}

/** The spans that start with a piece and need their cue. None is said twice, or where the book's own words say it. */
function announced({ opened, holders, text }: Piece, isOff: IsOff, language: string | null): Span[] {
  const has = (spans: Span[], wanted: SpanKind) => spans.some(({ kind }) => kind === wanted);
  const start = text.slice(0, 40).toLowerCase();
  const said = new Set<Cue>();
  return opened.filter((span) => {
    const [cue] = SPAN_CUES[span.kind] ?? [];
    if (!cue || said.has(cue) || isSkipped(holders.slice(0, holders.indexOf(span) + 1), isOff)) return false;
    // In a table, pictures stand for values, often hundreds of them.
    if (cue === 'image' && (has(holders, 'table') || has(opened, 'producerNote'))) return false;
    // A page label with a word in it, which no Roman numeral is, names itself.
    if (cue === 'page' && /^(?![ivxlcdm]+\b)\p{L}{3,}\.? ?\d|^p\. ?\d|[页頁]/u.test(start)) return false;
    said.add(cue);
    const word = cueWord(cue, language).toLowerCase();
    return !start.startsWith(word) || /^\p{Ll}/u.test(start.slice(word.length));
  });
}

function sayScript(speech: Speech, { text, script, before }: Piece, next: Piece | undefined): void {
  const words = text.trim();
  const isFirst = before.some(({ kind }) => kind === script);
  const ending = ENDINGS[primaryLanguage(speech.language) ?? ''];
  if (script === 'superscript' && (/^(st|nd|rd|th)$/i.test(words) || ending?.test(words))) return speech.say(text);
  const isAtomCount = script === 'subscript' && /^\d+$/.test(words) && /[\p{L})\]]$/u.test(speech.said);
  if (!isFirst || isAtomCount || !/[\p{L}\p{N}]/u.test(words)) speech.space();
  else speech.cue(script === 'superscript' ? 'superscript' : 'sub');
  speech.say(words.replace(/^[-−–](?=.)/, `${cueWord('minus', speech.language)} `));
  if ((!isFirst || /.[\s+−=-]./.test(words)) && next?.script !== script)
    speech.say(`, ${cueWord('end', speech.language)},`);
  else if (/^\s*\d/.test(next?.text ?? '')) speech.pause();
  speech.space();
}

function sayWords(speech: Speech, piece: Piece, next: Piece | undefined): void {
  const { text, script, before } = piece;
  const sign = before.some(({ kind }) => kind === 'sign') && SIGN_CUES.find(([signs]) => signs.includes(text));
  if (sign) return speech.cue(sign[1]);
  if (script) return sayScript(speech, piece, next);
  // Some voices read a raised digit as a plain one.
  const raised = (_: string, digit: string, minus: string, power: string) =>
    `${digit} ${cueWord('superscript', speech.language)} ${minus && `${cueWord('minus', speech.language)} `}${power.normalize('NFKC')} `;
  speech.say(text.replace(BULLET, '').replace(/(\d)(⁻?)([⁰¹²³⁴-⁹]+)/g, raised));
}

function sayMark(speech: Speech, mark: Mark): void {
  if (mark.kind === 'item') speech.say(` ${mark.label}. `);
  else if (mark.kind === 'cell') {
    speech.pause();
    if (mark.label) speech.say(`${mark.label.replace(/[:.]$/, '')}: `);
  } else if (mark.kind === 'part') {
    if (mark.cue) speech.cue(mark.cue);
    else speech.pause();
  } else if (mark.kind === 'endOfPart') {
    speech.pause();
    if (mark.cue) speech.cue('end', mark.cue === 'end' ? ',' : ` ${cueWord(mark.cue, speech.language)},`);
  }
}

/**
 * What the voice says for some sentences that run on as one: their words, less what is switched off, with the cues that
 * keep the page's meaning. `spans` are those over the sentences, in the order that the index gives.
 */
export function utterancesOf(sentences: Marked[], spans: Span[], settings: SpeechSettings): Utterance[] {
  const { isOff, language: own } = settings;
  const speech = new Speech(own);
  const pieces = sentences.flatMap((sentence) => piecesOf(sentence, spans, isOff));
  /** An item's number or a cell's header waits for the first of its words that is heard. */
  let labels: Mark[] = [];

  for (const [index, piece] of pieces.entries()) {
    const { language, before, skipped } = piece;
    const isForeign = language !== null && primaryLanguage(language) !== primaryLanguage(own);
    speech.language = isForeign && settings.switchesTo(language) ? language : own;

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
    for (const label of labels.splice(0)) sayMark(speech, label);
    sayCues(true);
    for (const mark of before) if (!isLabel(mark)) sayMark(speech, mark);
    sayWords(speech, piece, pieces[index + 1]);
    for (const mark of piece.after) sayMark(speech, mark);
    if (piece.closed.some(isInline)) speech.pause();
  }
  return speech.utterances.filter(({ text }) => SAYABLE.test(text));
}

function isLabel({ kind }: Mark): boolean {
  return kind === 'item' || kind === 'cell';
}

function isInline({ kind }: Span): boolean {
  return kind === 'noteReference' || kind === 'image';
}
