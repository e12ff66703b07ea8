import { describe, expect, test } from 'vitest';
import { syntheticPlan } from '../../../tools/daisy/synthetic';
import { filesOf, WRITERS } from '../../../tools/testing/books';
import { read } from './support';

const PLAN = syntheticPlan({ hours: 0.05, sections: 3, phrases: 60, pages: 0 });

const ERROR_PAGE = '<!DOCTYPE html><html><head><title>404</title></head><body><h1>Not Found</h1></body></html>';

function readWith(version, name, change, chunkBytes) {
  const files = filesOf(PLAN, WRITERS[version]);
  return read(files.set(name, change(files.get(name))), chunkBytes);
}

/** Replaces the whole tags of a file's third quarter. */
const inMiddle = (filling) => (text) =>
  text.slice(0, text.indexOf('<', text.length / 2)) + filling + text.slice(text.indexOf('<', text.length * 0.75));

describe.each([
  ['DAISY 2.02', 'content.html', 'missing-text'],
  ['DAISY 2.02', 's2.smil', 'missing-sections'],
  ['DAISY 3', 'book.xml', 'missing-text'],
  ['DAISY 3', 's2.smil', 'missing-sections'],
  ['DAISY 3', 'book.ncx', 'missing-sections'],
  ['DAISY 3', 'book.opf', 'missing-sections'],
])('a %s book whose %s', (version, name, warning) => {
  test('is a server’s error page warns', async () => {
    expect((await readWith(version, name, () => ERROR_PAGE)).warnings).toContain(warning);
  });

  test.each([7, undefined])('has a block of zeros warns, in chunks of %s bytes', async (chunkBytes) => {
    expect((await readWith(version, name, inMiddle('\0'.repeat(512)), chunkBytes)).warnings).toContain(warning);
  });

  // Whole books have HTML files that were pasted together, so there a second start is no sign.
  if (!name.endsWith('.html'))
    test('began again after a break in its download warns', async () => {
      const resumed = (text) => text.slice(0, text.indexOf('<', text.length / 2)) + text;
      expect((await readWith(version, name, resumed)).warnings).toContain(warning);
    });

  test('has a stray zero, and is padded with zeros, is whole', async () => {
    const padded = (text) => text.replace('</', '\0</') + '\0'.repeat(512);
    expect((await readWith(version, name, padded)).warnings).toEqual([]);
  });
});

test('a text file that ends well and lacks much of what is narrated warns', async () => {
  expect((await readWith('DAISY 3', 'book.xml', inMiddle(''))).warnings).toEqual(['missing-text']);
});

test('a text file with other ids than the SMIL names is read once', async () => {
  const wordsWith = async (change) => (await readWith('DAISY 3', 'book.xml', change)).sentences.join(' ');
  expect(await wordsWith((text) => text.replaceAll(' id="', ' id="x'))).toBe(await wordsWith((text) => text));
});

test('an NCC whose download began again after a break keeps every heading', async () => {
  const { headings } = await readWith('DAISY 2.02', 'ncc.html', (text) => text.split('</a>')[0] + text);
  expect(headings.slice(-3).map(([, label]) => label)).toEqual(['Section 1', 'Section 2', 'Section 3']);
});

test.each([
  ['<span hidden="hidden">', ['missing-text']],
  ['<div style="display: none">', ['missing-text']],
  ['<span hidden="hidden"><p>An answer.</p></span>', []],
  ['<p><span hidden="hidden">An answer.</p>', []],
])('%s between paragraphs gives the warnings %j', async (markup, warnings) => {
  const book = await readWith('DAISY 2.02', 'content.html', (text) => text.replace('</p>', `</p>${markup}`));
  expect(book.warnings).toEqual(warnings);
});

test.each(['<rt>', '<math>'])('%s left open between paragraphs hides none of them', async (tag) => {
  const sentencesWith = async (more) =>
    (await readWith('DAISY 2.02', 'content.html', (text) => text.replace('</p>', `</p>${more}`))).sentences;
  expect(await sentencesWith(tag)).toEqual(await sentencesWith(''));
});
