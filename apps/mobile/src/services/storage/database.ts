import type { Database, SqlValue } from '@daisy-player/library';
import { reporting } from '@daisy-player/support';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { files } from './files';

const NAME = 'library.db';

/** Where expo-sqlite keeps it in a phone's app folder. */
const PATH = `SQLite/${NAME}`;

/** The database goes first. SQLite ignores a log that has none. */
const SUFFIXES = ['', '-wal', '-shm'];

async function removeSetAside(): Promise<void> {
  for (const suffix of SUFFIXES) await files.remove(`${PATH}.damaged${suffix}`);
}

/** A browser's database is out of reach, and can only be deleted. */
async function clearAway(how: 'set-aside' | 'remove'): Promise<void> {
  if ((await files.stat(PATH)) === null) return deleteDatabaseAsync(NAME);
  await removeSetAside();
  for (const suffix of SUFFIXES) {
    if ((await files.stat(PATH + suffix)) === null) continue;
    await (how === 'remove' ? files.remove(PATH + suffix) : files.move(PATH + suffix, `${PATH}.damaged${suffix}`));
  }
}

export async function openDatabase(): Promise<Database> {
  let connection = await openDatabaseAsync(NAME);
  return {
    exec: (sql) => connection.execAsync(sql),
    // Finalizing a statement that failed fails too, and `getAllAsync` would give that error in place of the cause.
    async all<Row>(sql: string, parameters: SqlValue[]) {
      const statement = await connection.prepareAsync(sql);
      try {
        const rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
        await statement.finalizeAsync();
        return rows;
      } catch (error) {
        await statement.finalizeAsync().catch(reporting('Finalizing a statement'));
        throw error;
      }
    },
    async reopen(how) {
      await connection.closeAsync().catch(reporting('Closing the database'));
      try {
        if (how === 'set-aside' || how === 'remove') await clearAway(how);
      } finally {
        connection = await openDatabaseAsync(how === 'memory' ? ':memory:' : NAME, { useNewConnection: true });
      }
    },
    removeSetAside,
  };
}
