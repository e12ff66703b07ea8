import { BookError } from '@daisy/book';
import { openLibrary, type Library, type LibraryPorts } from '@daisy/library';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { openArchive } from './archive';
import { characterMap } from '../assets/characterMaps';
import { files } from './files';
import { isSoleInstance } from './soleInstance';

/** Kept from an opening that failed later on, so that trying again does not wait for its own lock. */
let sqlite: SQLiteDatabase | undefined;

export async function openDeviceLibrary({ confirmCopy }: Pick<LibraryPorts, 'confirmCopy'>): Promise<Library> {
  if (!sqlite && !(await isSoleInstance())) throw new BookError('open-elsewhere');
  const connection = (sqlite ??= await openDatabaseAsync('library.db'));
  const database: LibraryPorts['database'] = {
    exec: (sql) => connection.execAsync(sql),
    all: (sql, parameters) => connection.getAllAsync(sql, parameters),
  };
  return openLibrary({ database, files, openArchive, characterMap, confirmCopy });
}
