import { BookError } from '@daisy-player/book';
import { isDiskFull, reporting } from '@daisy-player/support';
import type { Files } from './ports';

/** SQLite's codes reach JavaScript only as words. */
export function isDamage(error: unknown): boolean {
  if (error instanceof BookError) return error.code === 'library-damaged';
  const words = `${String(error)} ${String((Object(error) as Error).cause)}`;
  return /(image|schema) is malformed|malformed (database|JSON)|not a database|unsupported file format/i.test(words);
}

export function isNoStorage(error: unknown): boolean {
  return error instanceof BookError && error.code === 'no-storage';
}

/** A measure that fails counts as plenty. */
export function freeBytes(files: Files): Promise<number> {
  return files.freeBytes().catch(reporting('Measuring free storage', Infinity));
}

export async function isOutOfRoom(files: Files, error: unknown): Promise<boolean> {
  return isDiskFull(error, await freeBytes(files));
}

/** A failed write as the listener should hear of it: as `no-storage` if that is its cause. */
export async function writeFailure(files: Files, cause: unknown): Promise<unknown> {
  if (cause instanceof BookError || !(await isOutOfRoom(files, cause))) return cause;
  return new BookError('no-storage', { cause });
}
