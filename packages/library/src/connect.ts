import { report } from '@daisy/support';
import { isDamage, isOutOfRoom, writeFailure } from './failures';
import type { LibraryPorts } from './ports';
import { readRecord, recordNames, RECORDS_FOLDER } from './records/recordFiles';
import { migrate } from './schema';

/** Puts an empty database in place of a damaged one. Rejects as `newer-library` if a later release wrote a record. */
export async function startAfresh({ database, files }: LibraryPorts): Promise<void> {
  for (const name of await recordNames(files, RECORDS_FOLDER)) await readRecord(files, `${RECORDS_FOLDER}/${name}`);
  await database.reopen({ setAside: true });
  await migrate(database);
}

/** Makes the database ready for use. It writes nothing unless the database is new, old or damaged. */
export async function connect(ports: LibraryPorts): Promise<void> {
  const { database, files } = ports;
  try {
    await migrate(database)
      .catch(async (error: unknown) => {
        if (isDamage(error) || !(await isOutOfRoom(files, error))) throw error;
        report('Opening the database', error);
        // Even a reader needs room for the file that connections share, unless it is the only one.
        await database.reopen({ setAside: false });
        await database.exec('PRAGMA locking_mode = EXCLUSIVE');
        await migrate(database);
      })
      .catch(async (error: unknown) => {
        if (!isDamage(error)) throw error;
        report('Reading the database', error);
        await startAfresh(ports);
      });
  } catch (error) {
    throw await writeFailure(files, error);
  }
}
