import { expect, test } from 'vitest';
import { syntheticPlan } from '../../../tools/daisy/synthetic';
import { docxFiles, epubFiles, pdfBytes, silentMp3 } from '../../../tools/documents';
import { filesOf, WRITERS } from '../../../tools/testing/books';
import { hermesComparer } from './hermes';
import { audio, book, h1, ncc, par, sourceOf } from './support';

const compare = await hermesComparer();
const plan = syntheticPlan({ hours: 0.1, sections: 2, phrases: 60, pages: 3 });
const japanese = Buffer.from(
  `<?xml version="1.0" encoding="Shift_JIS"?>${ncc(h1('s.smil#h', '\x93\xfa\x96\x7b'))}`,
  'latin1',
);

test.each([
  ['ncc.html', filesOf(plan)],
  ['book.opf', filesOf(plan, WRITERS['DAISY 3'])],
  ['ncc.html', book(par('h', audio(0, 9)), null, { 'ncc.html': japanese })],
  ['META-INF/container.xml', epubFiles('Story', [['Some words.']])],
  ['_rels/.rels', docxFiles([['Some words.']])],
  ['book.pdf', { 'book.pdf': pdfBytes([['Some words.']]) }],
  [
    'book.txt',
    { 'book.txt': Buffer.from('\x93\xfa\x96\x7b\x8c\xea\x82\xcc\x96\x7b\x82\xc5\x82\xb7\x81\x42'.repeat(9), 'latin1') },
  ],
  ['book.mp3', { 'book.mp3': silentMp3(4800) }],
])("book %# (%s) reads the same with only Hermes's globals", async (entryPath, files) => {
  const { hermes, node } = await compare(sourceOf(files), entryPath);
  expect(node).toHaveProperty('metadata');
  expect(hermes).toEqual(node);
});
