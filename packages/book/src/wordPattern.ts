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
  σ: 'ς',
  "'": '‘’ʼ',
  '"': '“”„«»',
  '-': '‐‑–—',
};
const TYPED_FOR = new Map(
  Object.entries(TYPED).flatMap(([plain, signs]) => [...signs].map((sign) => [sign, plain] as const)),
);

/** Signs that stand for several. */
const JOINED = new Map(
  Object.entries({ ss: 'ßẞ', ae: 'æÆ', oe: 'œŒ', ffi: 'ﬃ', ffl: 'ﬄ', ff: 'ﬀ', fi: 'ﬁ', fl: 'ﬂ', '...': '…' }),
);

/** The blocks that hold letters with accents or cases, punctuation, and full-width forms. */
const BLOCKS = [
  [0x21, 0x6ff],
  [0x1e00, 0x201f],
  [0xff01, 0xff9f],
] as const;

/** Scripts that have no spaces, so that a line break in the source stands between any two letters. */
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u2e80-\u9fff]/;

function plain(text: string): string {
  const bare = text.normalize('NFKD').replace(IGNORED_SIGNS, '').normalize('NFC').toLowerCase();
  return Array.from(bare, (sign) => TYPED_FOR.get(sign) ?? sign).join('');
}

const escaped = (text: string) =>
  text.replace(/[^]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

let spellings: Map<string, string> | undefined;

/** For each plain sign, all that count as it. */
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

function signPattern(sign: string): string {
  const joined = [...JOINED].find(([apart, signs]) => sign === apart || sign === signs[0]);
  if (joined) return `(?:[${joined[1]}]|${Array.from(joined[0], signPattern).join('')})`;
  const all = new Set([sign, sign.toUpperCase(), ...((spellings ??= listSpellings()).get(sign) ?? '')]);
  const single = [...all].filter((each) => each.length === 1).join('');
  return sign.length === 1 ? `[${escaped(single)}]` : escaped(sign);
}

/**
 * Matches typed words in a book's text, whatever their case and accents. Every typed sign is only ever text.
 * The text is searched as it stands, so a match has its true offset. Null if nothing was typed that can be found.
 */
export function wordPattern(words: string): RegExp | null {
  const signs = plain(words)
    .trim()
    .match(new RegExp(`\\s+|${[...JOINED.keys()].map(escaped).join('|')}|[^]`, 'gu'));
  if (!signs) return null;
  const source = signs.map((sign, index) => {
    if (sign.trim() === '') return '[\\s\\0]+';
    const next = signs[index + 1];
    const between = !next ? '' : next.trim() === '' ? '' : UNSPACED.test(sign) ? '[\\s\\0]*' : '(?:\\s?\\0+\\s?)?';
    return `${signPattern(sign)}[${IGNORED}]*${between}`;
  });
  // Words copied from the book find themselves, whatever signs they have.
  return new RegExp(`${source.join('')}|${escaped(words.trim())}`, 'g');
}
