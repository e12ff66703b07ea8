import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { docxFiles, epubFiles } from '../../../tools/documents';
import { anyPlan, filesOf, WRITERS } from '../../../tools/testing/books';
import { attribute, descendants, exactTextOf } from '../src/markup/tree';
import { readTree } from '../src/markup/xml';
import { read, sourceOf } from './support';

const ALL_AT_ONCE = 2 ** 30;
const chunkBytes = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 10, max: 5000 }));

function treeOf(data, size) {
  const source = { ...sourceOf({ 'a.xml': data }), chunkBytes: size };
  return readTree(source, source.entries[0], async () => {});
}

/** Markup, and the text that it stands for. Some are longer than the reader looks ahead. */
const PIECES = [
  ['é漢𝒜e\u0301', 'é漢𝒜e\u0301'],
  ['&amp;&eacute;&#x1D49C;&#233;', '&é𝒜é'],
  ['&me;', 'the é author'],
  ['&bold;', 'bold'],
  ['<!-- <p>a -- b</p> -->', ''],
  [`<!--${'<p> -> é'.repeat(600)}-->`, ''],
  ['<![CDATA[<p>&me; ]] &amp;]]>', '<p>&me; ]] &amp;'],
  [`<![CDATA[${'<漢]]'.repeat(1200)}]]>`, '<漢]]'.repeat(1200)],
  ['<?page 1 > 2?>', ''],
  ['<p title="a > b &me;" class=\'<\'>in</p>', 'in'],
  ['<p\r\nid = one>x<y </p >', 'x<y '],
  ['<constructor prototype="1"/>', ''],
  [' 1 < 2 <书名>', ' 1 < 2 <书名>'],
];

const DOCTYPE = '<!DOCTYPE r [<!-- ] --><!ENTITY me "the é author"> <!ENTITY bold "<b>bold</b>"> %other; ]>';

test('where a file is divided never changes what is read from it', async () => {
  const pieces = fc.array(fc.constantFrom(...PIECES), { maxLength: 12 });
  const property = fc.asyncProperty(pieces, chunkBytes, fc.boolean(), async (list, size, isWide) => {
    const padding = ' '.repeat(4200);
    const text = `${DOCTYPE}<r>${padding}${list.map(([markup]) => markup).join('')}${padding}</r>`;
    const data = isWide ? Buffer.from(`\ufeff${text}`, 'utf16le') : text;
    const tree = await treeOf(data, size);
    expect(exactTextOf(tree)).toBe(padding + list.map(([, said]) => said).join('') + padding);
    expect(tree).toEqual(await treeOf(data, ALL_AT_ONCE));
  });
  await fc.assert(property, { seed: 7, numRuns: 80 });
});

test('any jumble of markup is read, and alike wherever it is divided', async () => {
  const bits = '< > </ /> <a <b </a> c=" c=\' " \' = & &me; ; <!-- --> <![CDATA[ ]]> <? ?> <! x é __proto__'.split(' ');
  const jumble = fc.array(fc.constantFrom(...bits, ' ', ' ', '\t', ' '.repeat(2000)), { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(jumble, chunkBytes, async (list, size) => {
    const text = `${DOCTYPE}<r>${list.join('')}`;
    expect(await treeOf(text, size)).toEqual(await treeOf(text, ALL_AT_ONCE));
  });
  await fc.assert(property, { seed: 9, numRuns: 500 });
});

test('a character of two bytes in an older encoding may be divided', async () => {
  const data = Buffer.from('<?xml version="1.0" encoding="Shift_JIS"?><r>\x93\xfa\x96\x7b</r>', 'latin1');
  expect(exactTextOf(await treeOf(data, 1))).toBe('日本');
});

test('a picture of megabytes inside a tag costs nothing around it', async () => {
  const tree = await treeOf(`<r>One<img src="data:${'QUJD'.repeat(500_000)}" alt="A cat"/>two</r>`);
  expect([exactTextOf(tree), attribute(descendants(tree, 'img')[0], 'alt')]).toEqual(['Onetwo', 'A cat']);
});

test('where its files are divided never changes a book', async () => {
  const chapters = (plan) => plan.sections.map((phrases) => phrases.map(({ text }) => text));
  const writers = [
    ...Object.values(WRITERS).map((write) => (plan) => filesOf(plan, write)),
    (plan) => epubFiles('Book', chapters(plan)),
    (plan) => docxFiles(chapters(plan)),
  ];
  const property = fc.asyncProperty(anyPlan, fc.constantFrom(...writers), chunkBytes, async (plan, write, size) => {
    // With no declaration to look past, even a short file is parsed in pieces.
    const files = new Map([...write(plan)].map(([name, text]) => [name, text.replace(/^<\?xml.*?>/, '')]));
    expect((await read(files, size)).contents).toEqual((await read(files, ALL_AT_ONCE)).contents);
  });
  await fc.assert(property, { seed: 8, numRuns: 80 });
});
