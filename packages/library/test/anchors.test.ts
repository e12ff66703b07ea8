import { positionOf } from '@daisy-player/book';
import { readBook } from '@daisy-player/formats';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { randomSentence, seededRandom } from '../../../tools/daisy/synthetic';
import { filesOf, phrase, planOf } from '../../../tools/testing/books';
import { testLibrary } from '../../../tools/testing/library';

/** Marks some rows of a book, has it read as if its files were `later`, and gives the bookmarks and the new index. */
async function moved(before, later, pick) {
  const shelf = await testLibrary();
  const { id } = await shelf.importBook(filesOf(before));
  const rows = await pick((await shelf.library.openBook(id)).index);
  await Promise.all(rows.map((row, number) => shelf.library.bookmarks.add(id, positionOf(row), String(number))));
  const files = filesOf(later);
  const read = async (path) => new TextEncoder().encode(files.get(path));
  const reader = { version: 99, readBook: (source, ...rest) => readBook({ ...source, read }, ...rest) };
  const { library } = await shelf.reopen(() => ({ reader }));
  await library.upkeep.idle();
  const bookmarks = (await library.bookmarks.list(id)).sort((a, b) => a.label - b.label);
  return { bookmarks, index: (await library.openBook(id)).index };
}

const textBook = (lines) => planOf([[phrase('heading', 'One'), ...lines.map((line) => phrase('sentence', line))]]);

test('of words that repeat, the ones nearest to the old place are taken', async () => {
  const verse = ['Sing it loud and sing it long.', 'This is the refrain of the whole song.'];
  const song = Array(40).fill(verse).flat();
  const numbers = [9, 30, 61];
  const { bookmarks, index } = await moved(textBook(song), textBook(['So now.', ...song]), async ({ segmentsFrom }) => {
    const segments = await segmentsFrom(0, -1);
    return numbers.map((number) => segments[number]);
  });
  const segments = await index.segmentsFrom(0, -1);
  expect(bookmarks.map(positionOf)).toEqual(numbers.map((number) => positionOf(segments[number + 1])));
});

test('of a clip that is played again, the playing nearest to the old place is taken', async () => {
  const jingle = phrase('sentence', 'Jingle.', ['a.mp3', 0, 5]);
  const rest = [1, 2, 3].flatMap((part) => [jingle, phrase('sentence', 'Talk.', ['a.mp3', 60 * part, 60 * part + 50])]);
  const book = (seconds) =>
    planOf([[phrase('heading', 'One', ['a.mp3', 10, 10 + seconds]), ...rest]], { fullText: false });
  const pick = async ({ clipsFrom }) => (await clipsFrom(0, -1)).filter(({ beginMs }) => beginMs === 0);
  const { bookmarks } = await moved(book(2), book(4), pick);
  expect(bookmarks.map(({ bookMs }) => bookMs)).toEqual([4000, 59_000, 114_000]);
});

test('the words before tell repeats apart when the place has moved far', async () => {
  const random = seededRandom(3);
  const filler = (count) => Array.from({ length: count }, () => randomSentence(random, 80));
  const refrain = 'Answer each of the following questions in your own words, and give your reasons.';
  const lines = [refrain, ...filler(100), refrain, ...filler(5)];
  const second = async ({ segmentsFrom }) =>
    (await segmentsFrom(0, -1)).filter((row) => row.sentenceText.includes(refrain)).slice(1);
  const { bookmarks, index } = await moved(textBook(lines), textBook([...filler(100), ...lines]), second);
  expect(bookmarks.map(positionOf)).toEqual((await second(index)).map(positionOf));
});

test('whatever a reader drops and adds, a bookmark keeps its sentence, or goes to where it was dropped', async () => {
  const random = seededRandom(5);
  const lines = Array.from({ length: 150 }, (_, number) => `Line ${number} ${randomSentence(random, 90)}`);
  const some = fc.uniqueArray(
    fc.nat(48).map((number) => 3 * number + 1),
    { maxLength: 25 },
  );
  const property = fc.asyncProperty(some, some, async (dropped, grown) => {
    const later = lines.flatMap((line, number) =>
      dropped.includes(number) ? [] : grown.includes(number) ? ['New words come in here.', line] : [line],
    );
    const all = async ({ segmentsFrom }) => (await segmentsFrom(0, -1)).slice(1);
    const { bookmarks, index } = await moved(textBook(lines), textBook(later), all);
    const byStart = new Map((await all(index)).map(({ bookChar, sentenceText }) => [bookChar, sentenceText.trim()]));
    expect(bookmarks.map(({ bookChar }) => byStart.get(bookChar))).toEqual(
      lines.map((line, number) => (dropped.includes(number) ? lines[number + 1] : line)),
    );
  });
  await fc.assert(property, { seed: 13, numRuns: 8 });
});
