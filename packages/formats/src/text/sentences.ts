import { rulesFor } from './abbreviations';

/** Far below the 4,000 that Android's speech engines take, so that a pause never repeats more than 40 seconds. */
export const MAX_SENTENCE = 600;

/** These end a sentence with no space after them: Chinese, Japanese, Arabic, Urdu, Indic, Ethiopic and others. */
const FIRM_STOPS = '。！？｡؟۔।॥።፧։။។';
const CLOSERS = '"\'”“’»«›)\\]」』）】〉》';
const CLAUSE_ENDS = ',;:，、；：،؛—';
const LONGEST_ABBREVIATION = 12;

const isLowerCase = (letter: string) => letter !== letter.toUpperCase();

function wordBefore(text: string, end: number, start: number): string {
  const tail = text.slice(Math.max(start, end - LONGEST_ABBREVIATION), end);
  return tail.slice(tail.lastIndexOf(' ') + 1).replace(/^["'“‘„«([]+/, '');
}

/** Where to divide the long sentence at `start`: after a clause, else after a word, and never inside a character. */
function cutLong(text: string, start: number): number {
  const limit = start + MAX_SENTENCE;
  let space = 0;
  for (let cut = limit; cut > start + MAX_SENTENCE / 3; cut--) {
    if (text[cut] === ' ') continue;
    const afterSpace = text[cut - 1] === ' ';
    const mark = text.charAt(cut - (afterSpace ? 2 : 1));
    if (CLAUSE_ENDS.includes(mark) && (afterSpace || mark > '~')) return cut;
    if (afterSpace) space ||= cut;
  }
  if (space) return space;
  const splitsPair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
  return splitsPair || text[limit] === ' ' ? limit - (splitsPair ? 1 : 2) : limit;
}

/** Gives the offset at which each sentence of a paragraph ends, spaces included. The last is the paragraph's length. */
export type Splitter = (paragraph: string) => number[];

/** The splitter takes time in proportion to its text. */
export function createSplitter(language: string | null): Splitter {
  const rules = rulesFor(language);
  const stops = `.!?…${FIRM_STOPS}${rules.primary === 'el' ? ';\u037e' : ''}`;
  // Chinese opens a quotation straight after a stop, and French sets its closing mark off with a space.
  const closers = /^(zh|ja)$/.test(rules.primary) ? CLOSERS.replace('“', '') : CLOSERS;
  const ending = new RegExp(`([${stops}]+)((?:[${closers}]${rules.primary === 'fr' ? '| »' : ''})*)(\\s*)`, 'g');

  function endsSentence(text: string, start: number, match: RegExpExecArray): boolean {
    const [whole, marks = '', closing, space] = match;
    const next = text.charAt(match.index + whole.length);
    // Japanese goes on after a quotation with a particle.
    if (FIRM_STOPS.includes(marks.charAt(0))) return !(closing && 'とっ'.includes(next));
    if (!space) return marks !== '.' && /[\u3040-\u9fff]/.test(next);
    if (isLowerCase(next) || '.,;:'.includes(next)) return false;
    if (marks !== '.' || closing) return true;
    const word = wordBefore(text, match.index, start);
    const numbersAList = match.index - start === word.length && /^([\d.]+|[a-z]|[ivx]+|[IVX]{2,})$/.test(word);
    return !numbersAList && !rules.keepsStop(word, next);
  }

  return (text) => {
    const ends: number[] = [];
    let start = 0;
    const endAt = (end: number) => {
      // Spaces at the end stay with the words before them.
      while (
        end - start > MAX_SENTENCE &&
        text.slice(start + MAX_SENTENCE, Math.min(end, start + 2 * MAX_SENTENCE)).trim()
      ) {
        ends.push((start = cutLong(text, start)));
      }
      ends.push((start = end));
    };
    ending.lastIndex = 0;
    for (let match = ending.exec(text); match && ending.lastIndex < text.length; match = ending.exec(text)) {
      if (endsSentence(text, start, match)) endAt(ending.lastIndex);
    }
    if (start < text.length) endAt(text.length);
    return ends;
  };
}
