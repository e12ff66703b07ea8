import { languageTag, type BookKind, type BookMetadata, type BookWarning } from '@daisy-player/book';
import { tidy } from './markup/decode';

export interface Credits {
  title?: string;
  authors?: string[];
  language?: string;
  identifier?: string;
  date?: string;
  publisher?: string;
}

/** Production tools fill in a word of their own where the producer gave none. */
const stated = (value = '') => (/^(unknown|none|n\/a|)$/i.test(value.trim()) ? null : value.trim());

/** What programs call a file that nobody has given a title, as a rule with a number after it. */
const UNTITLED = [
  'untitled( document| presentation| spreadsheet| design| album)?|no title|title|unnamed|anonymous|none|null|n/a',
  'unknown( title| album)?|(new |word |scanned )?document|(powerpoint )?presentation|slide|sheet|layout|scan|print',
  '(audio ?)?track|dokument|documento|unbenannt|ohne titel|sans (titre|nom)|sin título|sem título|senza (titolo|nome)',
  'naamloos|namnlös|без (имени|названия)|無題|未命名|无标题',
].join('|');

const NO_TITLE = [
  new RegExp(`^[(<[]?(${UNTITLED})[)>\\]]?[\\s_-]*\\d*$`, 'i'),
  // Printing to PDF gives the name of the program, or of the file that was printed.
  /^Microsoft (Office )?(Word|Excel|PowerPoint) - |^Book\d+$|^Unknown Album \(/i,
  /\.(docx?|rtf|od[tsp]|xlsx?|pptx?|pages|indd|qx[dp]|dvi|tex|pdf|txt|html?|tmp|mp3|wav)$/i,
  /^([a-z]:\\|file:|about:blank$)|^[\s._?*-]*$/i,
];

/** Null for a title that a program filled in. */
export function realTitle(written = ''): string | null {
  const title = tidy(written.replaceAll('\0', ' '));
  return NO_TITLE.some((pattern) => pattern.test(title)) ? null : title;
}

export function withoutExtension(fileName: string): string {
  return fileName.replace(/(.)\.\w{1,5}$/, '$1');
}

/** Cleans up what a book says about itself. With no title it goes by its file's name. */
export function creditsOf(credits: Credits, fileName: string) {
  const { title, authors = [], language = '' } = credits;
  const named = [...new Set(authors)].filter((author) => author && !/^unknown$/i.test(author));
  return {
    title: title?.trim() || withoutExtension(fileName),
    author: named.join(', ') || null,
    language: languageTag(language),
    identifier: stated(credits.identifier),
    date: stated(credits.date),
    publisher: stated(credits.publisher),
    volume: null,
  };
}

export function textMetadata(
  kind: BookKind,
  credits: Credits,
  fileName: string,
  warnings: BookWarning[] = [],
): BookMetadata {
  // A DAISY book's title is its producer's own, and is part of its identity.
  const title = kind === 'daisyText' ? credits.title : (realTitle(credits.title) ?? '');
  return {
    ...creditsOf({ ...credits, title }, fileName),
    kind,
    hasAudio: false,
    hasText: true,
    durationIsEstimate: false,
    warnings,
  };
}

export function warningsOf(counts: Partial<Record<BookWarning['code'], number>>): BookWarning[] {
  const entries = Object.entries(counts) as [BookWarning['code'], number][];
  return entries.filter(([, count]) => count > 0).map(([code, count]) => ({ code, count }));
}
