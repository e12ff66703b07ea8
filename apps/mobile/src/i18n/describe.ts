import { BookError, LIMITS, wasDeclined, type BookWarning } from '@daisy-player/book';
import { OnlineError } from '@daisy-player/daisy-online';
import type { ImportJob, LibraryNotice } from '@daisy-player/library';
import { t } from '.';
import { listOf, shownSize } from './quantities';

export function describeError(error: unknown): string {
  if (error instanceof OnlineError) return t(`online.error.${error.code}`);
  if (!(error instanceof BookError)) return t('book.error.unknown');
  if (error.reason) return t(`book.reason.${error.reason}`);
  if (!error.limit) return t(`book.error.${error.code}`);
  const value = LIMITS[error.limit];
  return t(`book.limit.${error.limit}`, { value, size: shownSize(value) });
}

export function describeWarning({ code, count }: BookWarning): string {
  return t(`book.warning.${code}`, { count });
}

export function describeWarnings(warnings: BookWarning[]): string {
  return warnings.map(describeWarning).join('. ');
}

/** For a message that goes on inside a sentence. */
export function lowerFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** `with your place and 4 bookmarks`. Null if nothing was carried over. */
function describeKept(jobs: ImportJob[]): string | null {
  const total = (what: keyof ImportJob['kept']) => jobs.reduce((sum, { kept }) => sum + kept[what], 0);
  const places = total('places') > 0 ? t('imports.keptPlace', { count: total('places') }) : null;
  if (total('bookmarks') === 0) return places;
  const bookmarks = t('imports.keptBookmarks', { count: total('bookmarks') });
  return places ? t('imports.keptBoth', { places, bookmarks }) : t('imports.keptOnlyBookmarks', { bookmarks });
}

/** `3 added, 1 failed: unsupported format`, then what any added book lacks. */
export function describeImport(jobs: ImportJob[]): string {
  const books = jobs.flatMap((job) => job.books);
  const errors = jobs.flatMap((job) => job.error ?? []);
  const skipped = errors.filter((error) => error.code === 'duplicate');
  const cancelled = errors.filter((error) => error.code === 'cancelled');
  const failed = errors.filter((error) => !wasDeclined(error));
  const reasons = [...new Set(failed.map((error) => lowerFirst(describeError(error))))].join('; ');

  const counts = listOf([
    t('imports.added', { count: books.length }),
    describeKept(jobs),
    failed.length > 0 && t('imports.failed', { count: failed.length, reasons }),
    skipped.length > 0 && t('imports.skipped', { count: skipped.length }),
    cancelled.length > 0 && t('imports.cancelled', { count: cancelled.length }),
  ]);
  const lacks = books
    .filter((book) => book.warnings.length > 0)
    .map(({ title, warnings }) => t('imports.warned', { title, warnings: describeWarnings(warnings) }));
  return [counts, ...lacks].join('. ');
}

/** The outcome of one job that has ended. */
export function describeJob(job: ImportJob): string {
  const warnings = describeWarnings(job.books.flatMap((book) => book.warnings));
  const added = job.books.length > 0 && listOf([t('imports.jobAdded'), describeKept([job])]);
  return listOf([added, warnings, job.error && describeError(job.error)], '. ');
}

function describeLostMarks({ loss, unrecorded }: LibraryNotice & { type: 'restoring' }): string {
  if (loss === 'damaged-marks') return t('library.upkeep.someLost');
  return unrecorded > 0 ? t('library.upkeep.unrecorded', { count: unrecorded }) : t('library.upkeep.allKept');
}

/** Null for what the listener need not hear. */
export function describeLibraryNotice(notice: LibraryNotice): string | null {
  switch (notice.type) {
    case 'restoring': {
      const cause = t(notice.loss === 'no-room' ? 'library.upkeep.lackedRoom' : 'library.upkeep.damaged');
      return listOf([cause, t('library.upkeep.restoring', { count: notice.count }), describeLostMarks(notice)], ' ');
    }
    case 'upkeep-ended': {
      const titles = notice.failed.join('; ');
      if (notice.task === 'update') return titles ? t('library.upkeep.notUpdated', { titles }) : null;
      return titles ? t('library.upkeep.notRestored', { titles }) : t('library.upkeep.restored');
    }
    case 'no-room':
      return t('library.upkeep.noRoom');
    case 'import-cut-short':
      return t('library.upkeep.importCutShort', notice);
    default:
      return null;
  }
}
