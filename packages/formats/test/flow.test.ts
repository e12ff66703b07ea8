import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { TextFlow } from '../src/flow';
import { TextCollector } from '../src/text/collector';
import { labelItem } from '../src/text/lists';
import { contentsOf } from './support';

function within(out, kind, add) {
  const structure = out.open(kind);
  add();
  out.close(structure);
}

const PIECES = {
  sentence: (out) => out.add('Dr. Lee came home. '),
  words: (out) => out.add('and then the tide '),
  paragraph: (out) => out.endBlock(),
  heading: (out) => out.headings.push({ label: 'Tides', level: 2, offset: out.length }),
  page(out) {
    out.pages.push({ label: '7', offset: out.length });
    within(out, 'pageNumber', () => out.add(' 7 '));
  },
  reference: (out) => within(out, 'noteReference', () => out.add('12 ')),
  note: (out) => within(out, 'note', () => out.add('A long note goes on. '.repeat(120))),
  power(out) {
    const start = out.length;
    out.add('3 ');
    out.markScript(start, 'superscript');
  },
  item(out) {
    const start = out.length;
    out.add('Eggs and milk, '.repeat(9));
    labelItem(out, start, 'b');
  },
  french(out) {
    out.language = 'fr';
    out.add('Oui. Bien sûr. ');
    out.language = null;
  },
};

/** The rows of some pieces that follow a paragraph of `lead` characters, with offsets from that paragraph's end. */
async function rowsAfter(lead, pieces) {
  const { segments, spans, headings, pages } = await contentsOf(async (_files, _entry, { write }) => {
    const [flow, out] = [new TextFlow('en', write), new TextCollector()];
    out.add('x'.repeat(lead - 1));
    out.endBlock();
    for (const piece of pieces) {
      PIECES[piece](out);
      await flow.drain(out);
    }
    await flow.endSection('source', out.finish());
    await flow.finish();
  });
  const moved = (rows) =>
    rows
      .filter(({ bookChar }) => bookChar >= lead)
      .map(({ order, charOffset, bookChar, ...row }) => ({ ...row, at: bookChar - lead }));
  const extents = spans.map(({ kind, startChar, endChar }) => [kind, startChar - lead, endChar - lead]);
  return [moved(segments), moved(headings), moved(pages), extents];
}

test('where a batch of rows ends never changes them', async () => {
  const pieces = fc.array(fc.constantFrom(...Object.keys(PIECES)), { minLength: 20, maxLength: 60 });
  const lead = fc.tuple(fc.constantFrom(16_384, 32_768, 65_536), fc.nat(6000)).map(([end, before]) => end - before);
  const property = fc.asyncProperty(lead, pieces, async (length, list) => {
    expect(await rowsAfter(length, list)).toEqual(await rowsAfter(10, list));
  });
  await fc.assert(property, { seed: 5, numRuns: 150 });
});

test('rows are written while one endless paragraph in an open table is still being read', async () => {
  const written = { segments: [], spans: [] };
  const flow = new TextFlow('en', async ({ segments = [], spans = [] }) => {
    written.segments.push(...segments);
    written.spans.push(...spans);
  });
  const out = new TextCollector();
  const table = out.open('table');
  for (let count = 0; count < 20_000; count++) {
    out.add('The tide came in now. ');
    await flow.drain(out);
  }
  expect(written.segments.length).toBeGreaterThan(16_000);
  expect(out.slice(0, 300_000)).toBe('');
  out.close(table);
  await flow.endSection('source', out.finish());
  await flow.finish();
  expect(written.segments.map(({ sentenceText }) => sentenceText)).toEqual(
    Array(20_000).fill('The tide came in now. '),
  );
  expect(written.spans).toMatchObject([{ kind: 'table', startChar: 0, endChar: 440_000 }]);
});
