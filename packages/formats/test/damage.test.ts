import { LIMITS } from '@daisy-player/book';
import { expect, test } from 'vitest';
import { syntheticPlan } from '../../../tools/daisy/synthetic';
import { silentMp3 } from '../../../tools/documents';
import { filesOf, WRITERS } from '../../../tools/testing/books';
import { readBook } from '../src';
import { audio, book, codeOf, contentsOf, h1, ncc, par, read, smil, sourceOf } from './support';

const PLAN = syntheticPlan({ hours: 0.01, sections: 3, phrases: 12, pages: 3 });
const WORDS = 'The tide came in over the long grey sands and the boats lifted one by one.';

test.each([
  ['DAISY 3', 'book.ncx', '</docTitle>', ''],
  ['DAISY 3', 'book.ncx', '</text></navLabel>', ''],
  ['DAISY 3', 'book.ncx', '</navMap>', ''],
  ['DAISY 3', 'book.ncx', '</pageTarget>', ''],
  ['DAISY 3', 'book.opf', '</dc:Title>', ''],
  ['DAISY 3', 'book.opf', '<itemref idref="s2.smil"/>', ''],
  ['DAISY 3', 'book.opf', 'idref="s2.smil"', 'idref="other"'],
  ['DAISY 3', 'book.xml', '</head>', ''],
  ['DAISY 3', 's1.smil', '<head/>', '<head>'],
  ['DAISY 2.02', 's2.smil', '</head>', ''],
  ['DAISY 2.02', 's2.smil', '<body>', ''],
  ['DAISY 2.02', 's2.smil', '</par>', ''],
  ['DAISY 2.02', 's2.smil', '.mp3"', '.mp3'],
  ['DAISY 2.02', 's2.smil', 's"/>', 's"'],
  ['DAISY 2.02', 's2.smil', '<audio', '<audoi'],
  ['DAISY 2.02', 's2.smil', /mp3/g, 'wav'],
  ['DAISY 2.02', 's2.smil', /html/g, 'htm'],
  ['DAISY 2.02', 's2.smil', 'clip-end="npt=6.000s"', 'clip-end="npt=6000000s"'],
  ['DAISY 2.02', 's2.smil', 'clip-end="npt=6.000s"', 'clip-end="npt=0.600s"'],
  ['DAISY 2.02', 's2.smil', 'clip-end="npt=6.000s"', 'clip-end="six"'],
  ['DAISY 2.02', 's2.smil', 'clip-begin="npt=6.000s"', 'clip-begin="npt=6000s"'],
  ['DAISY 2.02', 's2.smil', 'clip-begin="npt=6.000s"', 'clipbegin="npt=6.000s"'],
  ['DAISY 2.02', 's2.smil', /<body>([^]*)<\/body>/, '<body><!--$1<!-- end --></body>'],
  ['DAISY 2.02', 'ncc.html', '</head>', '<!-- made by hand </head>'],
  ['DAISY 2.02', 'ncc.html', '</title>', ''],
  ['DAISY 2.02', 'ncc.html', '</a></h1>', ''],
  ['DAISY 2.02', 'ncc.html', '</span>', ''],
  ['DAISY 2.02', 'ncc.html', /(<h1[^>]*>)(<a[^>]*>)(.*?)<\/a><\/h1>/g, '$2$1$3</h1></a>'],
  ['DAISY 2.02', 'content.html', '</title>', ''],
  ['DAISY 2.02', 'content.html', 'id="t3"', 'id="t3'],
  ['DAISY 2.02', 'content.html', '<p>', '<p><script>if (a<b) write("</p>")</script>'],
])('a %s book reads the same when its %s has, for %s, "%s"', async (version, name, old, changed) => {
  const files = filesOf(PLAN, WRITERS[version]);
  const harmed = files.get(name).replace(old, changed);
  expect(harmed).not.toBe(files.get(name));
  expect((await read(new Map([...files, [name, harmed]]))).contents).toEqual((await read(files)).contents);
});

test.each(['When x<y', 'If a<b and b>c', 'R&D <3'])('the label %s is read as it was meant', async (label) => {
  for (const write of Object.values(WRITERS)) {
    const files = new Map([...filesOf(PLAN, write)].map(([name, text]) => [name, text.replace('Section 2', label)]));
    const { headings, pages, sentences, warnings } = await read(files);
    expect([headings.map(([, each]) => each), pages.length, warnings]).toEqual([
      ['Section 1', label, 'Section 3'],
      3,
      [],
    ]);
    expect(sentences).toContain(label);
  }
});

test.each(['<p><font size=2>', '<b><span>', '<li><i>', '<center>'])('%s left open is not nesting', async (tags) => {
  const { sentences, warnings } = await read(book(par('h'), `<h1 id="h">One</h1>${`${tags}A line. `.repeat(2000)}`));
  expect([sentences.length, warnings]).toEqual([2001, []]);
});

test('a text file past a limit costs only the text, and a disk that fails costs the import', async () => {
  const files = book(par('h', audio(0, 9)), '<div>'.repeat(600));
  expect(await read(files)).toMatchObject({ clips: [['a.mp3', 0, 9000]], warnings: ['missing-text'] });
  const source = sourceOf(files);
  const failing = {
    ...source,
    read: (path) => (path === 't.html' ? Promise.reject(new Error('EIO')) : source.read(path)),
  };
  expect(await codeOf(contentsOf(readBook, failing, 'ncc.html', { pace: async () => {} }))).toBe('damaged');
});

test('a file is as large as its entities make it', async () => {
  const text = `<!DOCTYPE html [<!ENTITY e "${'x'.repeat(4000)}">]><html><body>${'&e;'.repeat(30_000)}</body></html>`;
  await expect(read(book(par('h'), null, { 't.html': text }))).rejects.toMatchObject({ limit: 'markupBytes' });
});

test('a book of more phrases than can be held is refused by name', async () => {
  const files = book(par('h') + '<par/>'.repeat(LIMITS.bookPhrases), WORDS);
  await expect(read(files)).rejects.toMatchObject({ limit: 'bookPhrases' });
});

test.each([
  [9_000_000, 2400, []],
  [7200, 2400, ['missing-audio']],
  [900, 900_000, ['missing-audio']],
])('a last clip that ends at %i s, far past its file, leaves the text', async (end, endMs, warnings) => {
  const files = book(par('h', audio(1, end)), `<p id="h">${WORDS}</p>`, { 'a.mp3': silentMp3(2400) });
  expect(await read(files)).toMatchObject({ clips: [['a.mp3', 1000, endMs]], sentences: [WORDS], warnings });
});

test('an empty audio file is missing, unless it has been converted', async () => {
  const pars = par('h', audio(0, 5) + audio(0, 5, 'b.wav') + audio(0, 5, 'c.wav'));
  const result = await read(book(pars, 'One', { 'b.wav': '', 'c.wav': '', 'c.mp3': 'sound', 'b.txt': 'notes' }));
  expect([result.clips.map(([file]) => file), result.warnings]).toEqual([['a.mp3', null, 'c.mp3'], ['missing-audio']]);
});

test('a section that the NCC leaves out is played where master.smil puts it, or else is warned of', async () => {
  const section = (...times) => smil(`<par id="h">${audio(...times)}</par>`);
  const files = {
    ...{ 'ncc.html': ncc(h1('1.smil#h') + h1('3.smil#h')), 'a.mp3': 'sound' },
    ...{
      '1.smil': section(0, 5),
      '3.smil': section(8, 9),
      'copy.smil': section(0, 5),
      'old.smil': section(0, 5, 'gone.mp3'),
    },
  };
  const master = smil(['1', 'old', 'absent', '2', '3'].map((name) => `<ref src="${name}.smil"/>`).join(''));
  const listed = await read({ ...files, '2.smil': section(5, 8), 'master.smil': master });
  expect([listed.clips.map(([, begin]) => begin), listed.warnings]).toEqual([[0, 5000, 8000], []]);
  expect((await read({ ...files, '2.smil': section(5, 8) })).warnings).toEqual(['missing-sections']);
  expect((await read(files)).warnings).toEqual([]);
});

test.each([
  ['its links', (text) => text.replaceAll('Section', 'Part').replace('<body>', '<body><h1></h1>')],
  ['its headings', (text) => text.replace(/<\/?a[^>]*>/g, '').replace('<body>', '<body><h1></h1>')],
  ['its number of headings', (text) => text.replace(/<\/?a[^>]*>/g, '').replaceAll('Section', 'Part')],
])('a volume speaks only its own part of a text that shows by %s that it is the whole set’s', async (_, change) => {
  const set = filesOf(PLAN);
  set.set('content.html', change(set.get('content.html')).replaceAll('</p>', ' Loose words.</p>'));
  const volumes = [];
  for (const number of [1, 2, 3]) {
    const files = new Map([...set].filter(([name]) => !/\d/.test(name.split('.')[0]) || name.includes(`${number}.`)));
    files.set(
      'ncc.html',
      set.get('ncc.html').replace('<head>', `<head><meta name="ncc:setInfo" content="${number} of 3"/>`),
    );
    volumes.push(await read(files));
  }
  expect(volumes.flatMap(({ sentences }) => sentences)).toEqual((await read(set)).sentences);
  expect(volumes.map(({ kind, warnings }) => [kind, warnings])).toEqual(
    Array(3).fill(['daisyDual', ['other-volumes']]),
  );
});

test('a volume with a text of its own speaks all of it', async () => {
  const set = ncc(
    h1('s.smil#h') + h1('u.smil#h', 'Two') + h1('v.smil#h', 'Three'),
    '<meta name="ncc:setInfo" content="1 of 2"/>',
  );
  const text = `<p>Lead.</p><h1 id="h">One</h1><h2>Index</h2><p>${WORDS}</p>`;
  const { sentences } = await read(book(par('h', audio(0, 1)), text, { 'ncc.html': set }));
  expect(sentences).toEqual(['Lead.', 'One', 'Index', WORDS]);
});
