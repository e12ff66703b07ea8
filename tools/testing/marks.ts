import { movedTo, positionOf } from '@daisy-player/book';

async function wordsAt({ index }, { bookChar }) {
  const segments = await index.segmentsFrom(bookChar, 30);
  const text = segments.map(({ sentenceText }) => sentenceText).join('');
  return text
    .slice(bookChar - (segments[0]?.bookChar ?? 0))
    .replace(/\s/g, '')
    .slice(0, 30);
}

async function soundAt({ index }, { bookMs }) {
  const [clip] = await index.clipsFrom(bookMs, 1);
  return clip && [clip.file?.replace(/.*\//, ''), clip.beginMs + bookMs - clip.bookMs];
}

/** The words and the sound at each position of an open book. */
export function meaningOf(opened, positions) {
  return Promise.all(positions.map(async (at) => [await wordsAt(opened, at), await soundAt(opened, at)]));
}

/** All that the listener has left in a book, in terms that are the same in any index. */
export async function marksIn(library, bookId) {
  const opened = await library.openBook(bookId);
  const bookmarks = await library.bookmarks.list(bookId);
  const { position, recentPlaces, mode } = opened.place;
  return {
    mode,
    labels: bookmarks.map(({ label }) => label),
    places: await meaningOf(opened, [position, ...recentPlaces, ...bookmarks]),
    settings: await library.bookSettings(bookId),
  };
}

/** Leaves a place, two recent places, four bookmarks and a speed in a book, and gives its `marksIn`. */
export async function markUp(library, bookId) {
  const { book, index, savePlace } = await library.openBook(bookId);
  const rows = await (book.hasAudio ? index.clipsFrom(0, -1) : index.segmentsFrom(0, -1));
  const at = (share) => {
    const row = rows[Math.floor(share * rows.length)];
    return book.hasAudio ? movedTo(row, { bookMs: row.bookMs + 321 }) : positionOf(row);
  };
  for (const share of [0.1, 0.3, 0.6, 0.9]) await library.bookmarks.add(bookId, at(share), `Märk ${share}`);
  await savePlace({ position: at(0.5), mode: book.mode, recentPlaces: [at(0.2), at(0.8)] });
  await library.saveBookSettings(bookId, { audioSpeed: 1.5, audioUnit: 'page' });
  await library.writeRecords();
  return marksIn(library, bookId);
}
