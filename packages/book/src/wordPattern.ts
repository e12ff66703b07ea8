/** Accents of Latin, Greek and Cyrillic, Hebrew and Arabic vowel marks, and signs that take no room. Indic vowels are letters. */
const IGNORED =
  '\\u00ad\\u0300-\\u036f\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c7\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u200b-\\u200f';
const IGNORED_SIGNS = new RegExp(`[${IGNORED}]`, 'g');

/** Stands in the text for each character of a page number or note reference, which may interrupt any words. */
export const BLANK = '\0';

/** What people type for signs that Unicode does not take apart. */
const TYPED: Record<string, string> = {
  o: 'ø',
  d: 'đð',
  l: 'ł',
  i: 'ı',
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  σ: 'ς',
  // Persian and Arabic keyboards differ in their yeh and kaf, and books have either.
  '\u064a': '\u06cc\u0649',
  '\u0643': '\u06a9',
  "'": '‘’ʼ',
  '"': '“”„«»',
  '-': '‐‑–—',
};
const TYPED_FOR = new Map(
  Object.entries(TYPED).flatMap(([plain, signs]) => [...signs].map((sign) => [sign, plain] as const)),
);

/** Letters with accents or cases, Indic letters with a nukta, Thai and Lao am, punctuation, ligatures, full-width forms. */
const BLOCKS = [
  [0x21, 0x6ff],
  [0x958, 0x95f],
  [0x9dc, 0x9df],
  [0xa33, 0xa5e],
  [0xb5c, 0xb5d],
  [0xe33, 0xeb3],
  [0x1e00, 0x2026],
  [0xfb00, 0xfb06],
  [0xff01, 0xff9f],
] as const;

/** The most plain signs that one printed sign stands for, as ﬃ does. */
const MAX_JOINED = 3;

/** Scripts that have no spaces, so that a line break in the source stands between any two letters. */
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u2e80-\u9fff]/;

function plain(text: string): string {
  const bare = text.normalize('NFKD').replace(IGNORED_SIGNS, '').normalize('NFC').toLowerCase();
  return Array.from(bare, (sign) => TYPED_FOR.get(sign) ?? sign).join('');
}

const escaped = (text: string) =>
  text.replace(/[^]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

let spellings: Map<string, string> | undefined;

/** For each plain sign, or run such as `ss`, all the signs that count as it. */
function listSpellings(): Map<string, string> {
  const found = new Map<string, string>();
  for (const [first, last] of BLOCKS) {
    for (let code = first; code <= last; code++) {
      const sign = String.fromCharCode(code);
      const key = plain(sign);
      found.set(key, (found.get(key) ?? '') + sign);
    }
  }
  return found;
}

const spellingsOf = (signs: string[]) => (spellings ??= listSpellings()).get(signs.join('')) ?? '';

/** A printed sign that stands for several typed ones is taken by the first of them, and the others look back at it. */
function signPattern(sign: string, index: number, signs: string[]): string {
  if (sign.length > 1) return escaped(sign);
  const capital = sign.toUpperCase();
  let [taken, seen] = [capital.length === 1 ? sign + capital : sign, ''];
  for (let from = Math.max(0, index + 1 - MAX_JOINED); from <= index; from++) {
    for (let to = index + 1; to <= Math.min(signs.length, from + MAX_JOINED); to++) {
      const printed = spellingsOf(signs.slice(from, to));
      if (from === index) taken += printed;
      else seen += printed;
    }
  }
  return seen ? `(?:[${escaped(taken)}]|(?<=[${escaped(seen)}]))` : `[${escaped(taken)}]`;
}

/**
 * Matches typed words in a book's text, whatever their case and accents. Every typed sign is only ever text.
 * The text is searched as it stands, so a match has its true offset. Null if nothing was typed that can be found.
 */
export function wordPattern(words: string): RegExp | null {
  const signs = plain(words)
    .trim()
    .match(/\s+|\S/gu);
  if (!signs) return null;
  const source = signs.map((sign, index) => {
    if (sign.trim() === '') return '[\\s\\0]+';
    const next = signs[index + 1];
    const between = !next ? '' : next.trim() === '' ? '' : UNSPACED.test(sign) ? '[\\s\\0]*' : '(?:\\s?\\0+\\s?)?';
    return `${signPattern(sign, index, signs)}[${IGNORED}]*${between}`;
  });
  // Words copied from the book find themselves, whatever signs they have.
  return new RegExp(`${source.join('')}|${escaped(words.trim())}`, 'g');
}
