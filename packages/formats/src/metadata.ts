import { languageTag, type BookKind, type BookMetadata, type BookWarning } from '@daisy-player/book';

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

/** Cleans up what a book says about itself. With no title it goes by its file's name. */
export function creditsOf(credits: Credits, fileName: string) {
  const { title, authors = [], language = '' } = credits;
  const named = [...new Set(authors)].filter((author) => author && !/^unknown$/i.test(author));
  return {
    title: title?.trim() || fileName.replace(/(.)\.\w{1,5}$/, '$1'),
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
  return { ...creditsOf(credits, fileName), kind, hasAudio: false, hasText: true, durationIsEstimate: false, warnings };
}

export function warningsOf(counts: Partial<Record<BookWarning['code'], number>>): BookWarning[] {
  const entries = Object.entries(counts) as [BookWarning['code'], number][];
  return entries.filter(([, count]) => count > 0).map(([code, count]) => ({ code, count }));
}
