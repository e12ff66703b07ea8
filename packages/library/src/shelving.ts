import type { Pace } from '@daisy-player/formats';
import { reporting } from '@daisy-player/support';
import type { ImportJob } from './api';
import type { Admission } from './arrivals';
import { bookColumns, findBook, indexesOf, type StoredBook } from './bookRows';
import type { Context } from './context';
import { NO_MARKS, readMarks, type Marks } from './marks';
import { settingsStatements } from './records/bookRecord';
import { forgetReturned } from './records/returned';
import { switchingStatements } from './reindex';
import { clearFolder } from './removal';
import { insertion, newId, update, type Statement } from './store';
import { Titles } from './titles';
import { noteFolder, type FolderNote } from './unfinished';

/** What a book's row takes from the import, and not from reading the book. */
export type Origin = Pick<
  StoredBook,
  'folderPath' | 'booksInFile' | 'source' | 'onlineServiceId' | 'onlineContentId' | 'sizeBytes'
>;

interface Shelved {
  id: string;
  statements: Statement[];
  marks: Marks;
  replaced: StoredBook | null;
}

async function prepare(
  context: Context,
  { arrival, replaces, resumes }: Admission,
  origin: Origin,
  pace: Pace,
): Promise<Shelved> {
  const { store } = context;
  // The row is read again, since the question may have been open for long.
  const replaced = replaces ? await findBook(store, replaces.id) : null;
  const id = replaced?.id ?? newId();
  const { fileName, fileSize, entryPath, loan, ...indexed } = arrival;
  const fields = { ...origin, fileName, fileSize, entryPath, loan, importedAt: Date.now(), tries: 0 };
  const earlier = replaced ?? resumes?.book;
  const mode = earlier?.mode ?? (arrival.hasAudio ? 'audio' : 'text');

  // A loan that is replaced from a file is still the loan, and still goes at its return.
  const { onlineServiceId, onlineContentId } = origin.onlineServiceId === null && replaced ? replaced : origin;
  const row = { ...fields, onlineServiceId, onlineContentId, loan: loan ?? replaced?.loan ?? null };
  const statements = replaced
    ? [update('books', id, bookColumns(row))]
    : [insertion('books', bookColumns({ ...indexed, ...row, id, mode, title: arrival.ownTitle }))];
  const marks = replaced ? await readMarks(store, replaced, pace) : (resumes ?? NO_MARKS);
  if (earlier) {
    const sameFiles = earlier.fileSize === fileSize && earlier.kind === arrival.kind;
    const book = { ...earlier, id, entryPath, durationIsEstimate: earlier.durationIsEstimate && sameFiles };
    statements.push(
      ...(await switchingStatements(context, book, indexed, marks, { sameFiles, pace })),
      ...settingsStatements(id, resumes?.settings ?? null),
    );
  }
  return { id, statements, marks, replaced };
}

function holdingAll<Result>(
  context: Context,
  [bookId, ...others]: string[],
  task: () => Promise<Result>,
): Promise<Result> {
  return bookId === undefined ? task() : context.holding(bookId, () => holdingAll(context, others, task));
}

/**
 * Puts a file's books into the library in one step, each with the marks of the book that it replaces or resumes.
 * It rejects only if nothing has changed. `leftOut` is the note for the file's books that were not admitted.
 */
export async function shelve(
  context: Context,
  admissions: Admission[],
  originOf: (entryPath: string) => Origin,
  leftOut: FolderNote,
  pace: Pace,
): Promise<ImportJob['kept']> {
  const { store, ports, records, inUse, reports } = context;
  const replacing = admissions.flatMap(({ replaces }) => replaces ?? []);
  const notes = [leftOut, ...replacing.map(({ folderPath, entryPath }) => ({ folderPath, entryPaths: [entryPath] }))];
  const noted = new Map<FolderNote, string>();
  const titles = await Titles.load(store);
  const shelved: Shelved[] = [];
  try {
    for (const note of notes) if (note.entryPaths.length > 0) noted.set(note, await noteFolder(ports.files, note));
    await holdingAll(
      context,
      replacing.map(({ id }) => id),
      async () => {
        for (const admission of admissions) {
          const book = await prepare(context, admission, originOf(admission.arrival.entryPath), pace);
          titles.name(
            { ...admission.arrival, id: book.id },
            { keep: book.replaced !== null && book.replaced.fileSize > 0 },
          );
          shelved.push(book);
          await pace(1);
        }
        await pace(1);
        await store.writeTogether([...shelved.flatMap(({ statements }) => statements), ...titles.statements()]);
        for (const { id } of replacing) if (inUse.delete(id)) reports.tell({ type: 'replaced', bookId: id });
      },
    );
  } catch (error) {
    await context.tidy({ paths: [...noted.values()] });
    throw error;
  }

  // The old files go only once the records name the new ones. If that fails, the notes wait for the next start.
  const ids = shelved.map(({ id }) => id);
  const written = await Promise.all([...new Set([...ids, ...titles.renamedIds()])].map((id) => records.write(id)));
  async function clearUp(): Promise<void> {
    for (const { resumes } of admissions) if (resumes) await forgetReturned(ports.files, resumes);
    for (const [note, path] of noted) {
      await clearFolder(context, note);
      await ports.files.remove(path);
    }
  }
  if (written.every(Boolean)) await clearUp().catch(reporting('Clearing up after an import'));
  await context.tidy({ indexIds: shelved.flatMap(({ replaced }) => (replaced ? indexesOf(replaced) : [])) });

  return {
    places: shelved.filter(({ marks }) => marks.place).length,
    bookmarks: shelved.reduce((sum, { marks }) => sum + marks.bookmarks.length, 0),
  };
}
