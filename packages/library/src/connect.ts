import { BookError } from '@daisy-player/book';
import { hasRoom, report } from '@daisy-player/support';
import { BOOKS_FOLDER, type Home } from './context';
import { freeBytes, isDamage, isOutOfRoom, writeFailure } from './failures';
import type { Files, LibraryPorts } from './ports';
import { Recorder } from './records/recorder';
import { readKept, readRecords, SERVICES_RECORD } from './records/recordFiles';
import { marksAreSound, salvage } from './salvage';
import { migrate, versionOf } from './schema';
import { Store } from './store';
import { noteLoss } from './unfinished';

const isCramped = async (files: Files) => !hasRoom(0, await freeBytes(files));

/**
 * Puts an empty database in place of the old one, after taking from it what no record has.
 * Where there is no room for that, one in memory serves until the next start.
 */
export async function rebuild(ports: LibraryPorts, cause: 'damage' | 'no-room'): Promise<Home> {
  const { database, files } = ports;
  const records = await readRecords(files);
  const whole = await salvage(database, new Map(records.map(({ book, revision = 0 }) => [book.id, revision])));
  if (cause === 'no-room' || !whole) await noteLoss(files, cause === 'damage' ? 'damaged-marks' : cause);

  const recorder = new Recorder(new Store(ports, () => {}), files, 'memory');
  const hasServices = (await readKept(files, SERVICES_RECORD)) !== null || (await recorder.writeServices());
  const written = (await recorder.writeBooks()) && hasServices;
  if (cause === 'damage' && !(await isCramped(files))) await database.reopen('set-aside');
  else if (written && (whole || cause === 'damage')) await database.reopen('remove');
  else return 'memory';

  const home = (await isCramped(files)) ? 'memory' : 'disk';
  if (home === 'memory') await database.reopen('memory');
  await migrate(database);
  return home;
}

async function open(ports: LibraryPorts): Promise<Home> {
  const { database, files } = ports;
  await migrate(database);
  if (!(await marksAreSound(database))) throw new BookError('library-damaged');
  const isEmpty = (await database.all('SELECT 1 FROM books LIMIT 1', [])).length === 0;
  const mustRestore = isEmpty && (await files.names(BOOKS_FOLDER)).length > 0;
  return mustRestore && (await isCramped(files)) ? rebuild(ports, 'damage') : 'disk';
}

/** Even a reader needs room for the file that connections share, unless it is the only one. */
async function openAlone(ports: LibraryPorts): Promise<Home> {
  await ports.database.reopen('keep');
  await ports.database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return open(ports);
}

/** An upgrade may need room for a second copy of every index. The records need little, and hold all else. */
async function upgradeByRebuilding(ports: LibraryPorts): Promise<Home> {
  // A database that cannot even be read just now must not be taken for an empty one.
  await versionOf(ports.database);
  return rebuild(ports, 'no-room');
}

/** Makes the database ready for use. It writes nothing unless the database is new, old or damaged. */
export function connect(ports: LibraryPorts): Promise<Home> {
  const lacksRoom = async (error: unknown) =>
    !(error instanceof BookError) && !isDamage(error) && isOutOfRoom(ports.files, error);
  const when = (applies: typeof lacksRoom | typeof isDamage, next: typeof open) => async (error: unknown) => {
    if (!(await applies(error))) throw error;
    report('Opening the database', error);
    return next(ports);
  };
  return open(ports)
    .catch(when(lacksRoom, openAlone))
    .catch(when(lacksRoom, upgradeByRebuilding))
    .catch(when(isDamage, () => rebuild(ports, 'damage')))
    .catch(async (error: unknown) => {
      throw await writeFailure(ports.files, error);
    });
}
