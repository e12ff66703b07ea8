import { lengthOf, positionOf } from '@daisy/book';
import { anchorResolver } from './anchor';
import { indexedColumns, type StoredBook } from './bookRows';
import type { Context } from './context';
import { findPlaceRow, placeStatements, recentOf } from './places';
import { update, type Statement } from './store';

/** The statements that give a book of one clip the length that the player found. */
export function durationStatements(
  { id, indexId }: Pick<StoredBook, 'id' | 'indexId'>,
  durationMs: number,
): Statement[] {
  return [
    ['UPDATE clips SET durationMs = ? WHERE indexId = ?', durationMs, indexId],
    ['UPDATE sections SET durationMs = ? WHERE indexId = ?', durationMs, indexId],
    update('books', id, { durationSec: durationMs / 1000 }),
  ];
}

/** Reads a book with today's reader, and moves its place and bookmarks across in one step. A failure changes nothing. */
export async function reindex(context: Context, book: StoredBook): Promise<void> {
  const { store, ports, reader } = context;
  const { contents, indexId } = await context.index(book, await ports.files.walk(book.folderPath), context.pacer());
  try {
    const statements: Statement[] = [];
    const [clip] = contents.clips;
    const [section] = contents.sections;
    if (contents.metadata.durationIsEstimate && clip && section) {
      clip.durationMs = section.durationMs = lengthOf(book, 'audio');
      statements.push(...durationStatements({ id: book.id, indexId }, clip.durationMs));
    }

    const columns = indexedColumns(contents);
    const mode = !columns.hasAudio ? 'text' : !columns.hasText ? 'audio' : book.mode;
    statements.push(update('books', book.id, { ...columns, mode, indexId, readerVersion: reader.version }));

    const resolve = anchorResolver(contents);
    const saved = await findPlaceRow(store, book.id);
    if (saved) {
      const place = {
        position: resolve(saved.anchor),
        mode,
        recentPlaces: recentOf(saved).map(({ anchor }) => resolve(JSON.stringify(anchor))),
      };
      statements.push(...(await placeStatements(store, { ...columns, id: book.id, indexId }, place)));
    }
    const bookmarks = await store.all<{ id: string; anchor: string }>(
      'SELECT id, anchor FROM bookmarks WHERE bookId = ?',
      book.id,
    );
    for (const { id, anchor } of bookmarks)
      statements.push(update('bookmarks', id, { ...positionOf(resolve(anchor)) }));
    await store.writeTogether(statements);
  } catch (error) {
    await context.tidy({ indexIds: [indexId] });
    throw error;
  }
  void context.tidy({ indexIds: [book.indexId] });
}
