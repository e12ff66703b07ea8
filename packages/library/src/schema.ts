import { BookError } from '@daisy-player/book';
import { reporting } from '@daisy-player/support';
import { firstRelease } from './migrations/firstRelease';
import { identity } from './migrations/identity';
import { loans } from './migrations/loans';
import { recentPlaces } from './migrations/recentPlaces';
import { records } from './migrations/records';
import { revisions } from './migrations/revisions';
import { settingsByMode } from './migrations/settingsByMode';
import { spans } from './migrations/spans';
import type { Database } from './ports';

/** Each takes the database to the next version. A released one is never edited. */
export const MIGRATIONS = [firstRelease, settingsByMode, identity, recentPlaces, spans, records, loans, revisions];

export async function versionOf(database: Database): Promise<number> {
  const [row] = await database.all<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Brings the database up to date, one whole version at a time. One from a newer release is not written to. */
export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  const version = await versionOf(database);
  if (version > migrations.length) throw new BookError('newer-library');

  // It gives the room of a deleted book back to the device. It writes, so it is set only once.
  if (version === 0) await database.exec('PRAGMA auto_vacuum = FULL');
  await database.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (const [step, sql] of migrations.slice(version).entries()) {
    try {
      await database.exec(`BEGIN; ${sql}; PRAGMA user_version = ${version + step + 1}; COMMIT`);
    } catch (error) {
      await database.exec('ROLLBACK').catch(reporting('Rolling back'));
      throw error;
    }
  }
}
