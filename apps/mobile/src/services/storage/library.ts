import { BookError } from '@daisy-player/book';
import { openLibrary, type Database, type Library, type Questions } from '@daisy-player/library';
import { t } from '@/i18n';
import { characterMap } from '../assets/characterMaps';
import { openArchive } from './archive';
import { openDatabase } from './database';
import { files } from './files';
import { isSoleInstance } from './soleInstance';

/** Kept from an opening that failed later on, so that trying again does not wait for its own lock. */
let database: Database | undefined;

export async function openDeviceLibrary(questions: Questions): Promise<Library> {
  if (!database && !(await isSoleInstance())) throw new BookError('open-elsewhere');
  // An opening that failed may have left it in memory.
  await database?.reopen('keep');
  database ??= await openDatabase();
  const restoredName = t('library.restoredName');
  return openLibrary({ database, files, openArchive, characterMap, restoredName, ...questions });
}
