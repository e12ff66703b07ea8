import { spansOver } from '@daisy-player/book';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodeDatabase } from '../../../tools/node/ports';
import { testLibrary } from '../../../tools/testing/library';
import { dtbookOf } from '../../../tools/testing/markup';
import { readIndex } from '../src/indexReading';
import { IndexWriter } from '../src/indexWriting';
import { spans as toSpans } from '../src/migrations/spans';
import { migrate, MIGRATIONS } from '../src/schema';
import { Store } from '../src/store';

test('the spans over any stretch are found, whatever their sizes', async () => {
  const database = nodeDatabase(':memory:');
  await migrate(database);
  const store = new Store({ database }, () => {});
  const size = fc.oneof(fc.nat(12), fc.constantFrom(99, 100, 101, 1000, 10 ** 9));
  const extent = fc.tuple(fc.nat(1200), size);
  let indexId = 0;
  const property = fc.asyncProperty(fc.array(extent, { maxLength: 30 }), extent, async (extents, [from, length]) => {
    const spans = extents.map(([start, each], order) => ({
      ...{ order, kind: 'list', required: order % 2 === 0, noteName: null },
      ...{ startMs: start, endMs: start + each, startChar: 2 * start, endChar: 2 * start + each },
    }));
    const writer = new IndexWriter(store, ++indexId);
    await writer.add({ spans });
    await writer.finish();
    for (const axis of ['bookMs', 'bookChar']) {
      const expected = spansOver(spans, axis, from, from + length + 1).sort(
        (a, b) => a.startMs - b.startMs || b.endMs - a.endMs,
      );
      expect(await readIndex(store, indexId).spansIn(axis, from, from + length + 1)).toEqual(expected);
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 200 });
});

test('a book gives its kinds, its paragraphs, and the note of each reference', async () => {
  const { library, importBook } = await testLibrary();
  const text = `<p>A<noteref idref="#two">2</noteref>. More<noteref idref="one">1</noteref>.</p>
    <p>B<noteref idref="#gone">3</noteref>. C<noteref>4</noteref></p><note><p>Next.</p></note>
    <note id="one"><p>First.</p></note><note id="x"><p id="two">Second.</p></note>`;
  const { index } = await library.openBook((await importBook(dtbookOf(text))).id);
  const wordsAt = async (at) => (at === undefined ? null : (await index.segmentsFrom(at, 1))[0].sentenceText.trim());
  expect(await index.spanKinds()).toEqual(['noteReference', 'note']);

  const references = (await index.spansIn('bookChar', 0, 1000)).filter(({ kind }) => kind === 'noteReference');
  const notes = await Promise.all(references.map(async (each) => wordsAt((await index.noteOf(each))?.startChar)));
  expect(notes).toEqual(['Second.', 'First.', null, 'Next.']);

  const paragraph = async (side) =>
    wordsAt((await index.nearestParagraphs({ at: references[1].startChar, side }))[0].bookChar);
  expect([await paragraph('atOrBefore'), await paragraph('after')]).toEqual(['A 2 .', 'B 3 .']);
});

test('what an older index had as skippable becomes spans', async () => {
  const database = nodeDatabase(':memory:');
  await migrate(database, MIGRATIONS.slice(0, MIGRATIONS.indexOf(toSpans)));
  await database.exec("INSERT INTO sections VALUES (1, 0, 's', 0, 60, 0, 18)");
  for (const [order, kind] of [null, 'note', 'note', 'pageNumber', null, 'note'].entries()) {
    const place = [order, 10 * order, 3 * order];
    await database.all("INSERT INTO clips VALUES (1, ?, 0, 0, 0, ?, ?, 'a', 0, 10, ?)", [...place, kind]);
    await database.all("INSERT INTO segments VALUES (1, ?, 0, 0, 0, ?, ?, '𝒜 ', NULL, NULL, ?)", [...place, kind]);
  }
  await migrate(database);
  const index = readIndex(new Store({ database }, () => {}), 1);
  expect((await index.spansIn('bookMs', 0, 99)).map((span) => [span.kind, span.startMs, span.endMs])).toEqual([
    ['note', 10, 30],
    ['pageNumber', 30, 40],
    ['note', 50, 60],
  ]);
  expect((await index.spansIn('bookChar', 0, 99)).map((span) => [span.kind, span.startChar, span.endChar])).toEqual([
    ['note', 3, 9],
    ['pageNumber', 9, 12],
    ['note', 15, 18],
  ]);
});
