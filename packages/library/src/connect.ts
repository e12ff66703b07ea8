import { BookError } from '@daisy-player/book';
import { report, reporting } from '@daisy-player/support';
import type { Loss } from './api';
import { isDamage, isOutOfRoom, writeFailure } from './failures';
import type { Files, LibraryPorts } from './ports';
import { Recorder } from './records/recorder';
import { readRecord, recordNames, RECORDS_FOLDER } from './records/recordFiles';
import { migrate } from './schema';
import { Store } from './store';

/** The books that have a whole record. Rejects as `newer-library` if a later release wrote one. */
async function recordedIds({ files }: LibraryPorts): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const id of await recordNames(files, RECORDS_FOLDER)) {
    if (await readRecord(files, `${RECORDS_FOLDER}/${id}`)) ids.add(id);
  }
  return ids;
}

function recorderOf(ports: LibraryPorts): Recorder {
  return new Recorder(new Store(ports, () => {}), ports.files);
}

/** Puts an empty database in place of a damaged one, after taking from it what no record has. */
export async function replaceDamaged(ports: LibraryPorts): Promise<void> {
  const { database } = ports;
  const recorded = await recordedIds(ports);
  // With this SQLite reads what is left of a file that was cut short. A release before records may have written it.
  await database
    .exec('PRAGMA writable_schema = ON')
    .then(() => migrate(database))
    .catch((error: unknown) => {
      if (error instanceof BookError && error.code === 'newer-library') throw error;
      report('Upgrading a damaged database', error);
    });
  await recorderOf(ports).writeAll(recorded).catch(reporting('Salvaging'));
  await database.reopen('set-aside');
  await migrate(database);
}

async function lacksRoom(files: Files, error: unknown): Promise<boolean> {
  return !(error instanceof BookError) && !isDamage(error) && isOutOfRoom(files, error);
}

async function connectWithNoRoom(ports: LibraryPorts): Promise<Loss | null> {
  const { database, files } = ports;
  // Even a reader needs room for the file that connections share, unless it is the only one.
  await database.reopen('keep');
  await database.exec('PRAGMA locking_mode = EXCLUSIVE');
  try {
    await migrate(database);
    return null;
  } catch (error) {
    if (!(await lacksRoom(files, error))) throw error;
    report('Upgrading the database', error);
    // An upgrade may need room for a second copy of every index. The records need little, and hold all else.
    await database.exec('PRAGMA wal_checkpoint(TRUNCATE)').catch(reporting('Emptying the log'));
    if (!(await recorderOf(ports).writeAll())) throw error;
    await database.reopen('remove');
    await migrate(database);
    return 'no-room';
  }
}

/** Makes the database ready for use. It writes nothing unless the database is new, old or damaged. */
export function connect(ports: LibraryPorts): Promise<Loss | null> {
  const { database, files } = ports;
  return migrate(database)
    .then(
      () => null,
      async (error: unknown) => {
        if (!(await lacksRoom(files, error))) throw error;
        report('Opening the database', error);
        return connectWithNoRoom(ports);
      },
    )
    .catch(async (error: unknown): Promise<Loss> => {
      if (!isDamage(error)) throw error;
      report('Reading the database', error);
      await replaceDamaged(ports);
      return 'damage';
    })
    .catch(async (error: unknown) => {
      throw await writeFailure(files, error);
    });
}
