import type { BookKind, BookMetadata, BookWarning } from '@daisy/book';

export interface Credits {
  title?: string;
  authors?: string[];
  language?: string;
}

/** Cleans up what a book says about itself. With no title it goes by its file's name. */
export function creditsOf({ title, authors = [], language = '' }: Credits, fileName: string) {
  const named = [...new Set(authors)].filter((author) => author && !/^unknown$/i.test(author));
  const tag = language.trim().replaceAll('_', '-');
  return {
    title: title?.trim() || fileName.replace(/(.)\.\w{1,5}$/, '$1'),
    author: named.join(', ') || null,
    language: /^[a-z]{2,3}(-[a-z\d]+)*$/i.test(tag) && tag !== 'und' ? tag : null,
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
