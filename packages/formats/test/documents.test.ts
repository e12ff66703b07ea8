import { expect, test } from 'vitest';
import { SHAPES, syntheticPlan } from '../../../tools/daisy/synthetic';
import { epubFiles, pdfBytes } from '../../../tools/documents';
import { filesOf } from '../../../tools/testing/books';
import { codeOf, read, readLone } from './support';

const CHAPTERS = [['First words.'], ['Last & least.']];
const changed = (files, path, from, to) => files.set(path, files.get(path).replace(from, to));
const encryption = (algorithm) =>
  `<encryption><EncryptedData><EncryptionMethod Algorithm="${algorithm}"/></EncryptedData></encryption>`;

test('an EPUB follows its spine, contents and page markers', async () => {
  const files = epubFiles('Story', CHAPTERS);
  files.set('book/c1.xhtml', files.get('book/c1.xhtml').replace('<p>', '<span epub:type="pagebreak" title="9"/><p>'));
  expect(await read(files)).toMatchObject({
    kind: 'epub',
    title: 'Story',
    sentences: ['Chapter 1', 'First words.', 'Chapter 2', 'Last & least.'],
    headings: [
      [1, 'Chapter 1', 'Chapter 1'],
      [1, 'Chapter 2', 'Chapter 2'],
    ],
    pages: [['9', 'Last & least.']],
  });
});

test('an EPUB 2 takes its contents from the NCX', async () => {
  const files = epubFiles('Story', CHAPTERS);
  files.set(
    'book/package.opf',
    files.get('book/package.opf').replace('href="nav.xhtml" properties="nav"', 'href="toc.ncx"'),
  );
  const point = (label, src) =>
    `<navPoint><navLabel><text>${label}</text></navLabel><content src="${src}"/></navPoint>`;
  files.set('book/toc.ncx', `<ncx><navMap>${point('Dawn', 'c0.xhtml')}${point('End', 'c1.xhtml')}</navMap></ncx>`);
  expect((await read(files)).headings).toEqual([
    [1, 'Dawn', 'Chapter 1'],
    [1, 'End', 'Chapter 2'],
  ]);
});

test.each([
  ['http://www.idpf.org/2008/embedding', 'none'],
  ['http://www.w3.org/2001/04/xmlenc#aes128-cbc', 'protected'],
])('an EPUB with %s gives %s', async (algorithm, code) => {
  expect(await codeOf(read(epubFiles('Story', CHAPTERS).set('META-INF/encryption.xml', encryption(algorithm))))).toBe(
    code,
  );
});

test.each([
  ['only "Start"', '<li><a href="c0.xhtml">Start</a></li>'],
  ['only "Cover" and "Start"', '<li><a href="c0.xhtml">Cover</a></li><li><a href="c0.xhtml">Start</a></li>'],
  ['one entry', '<li><a href="c0.xhtml">Démarrer</a></li>'],
])('an EPUB whose contents list %s has its own headings', async (_, items) => {
  const files = changed(epubFiles('Story', CHAPTERS), 'book/nav.xhtml', /<li>.*<\/li>/, items);
  expect((await read(files)).headings.map(([, label]) => label)).toEqual(['Chapter 1', 'Chapter 2']);
});

test.each([
  ['is marked', '<meta refines="#b" property="title-type">main</meta>'],
  ['is the one left', '<meta refines="#a" property="title-type">collection</meta>'],
])("an EPUB goes by its own title, not its collection's, where that %s", async (_, meta) => {
  const titles = `<dc:title id="a">Sea Tales</dc:title>${meta}<dc:title id="b">`;
  expect((await read(changed(epubFiles('Story', CHAPTERS), 'book/package.opf', '<dc:title>', titles))).title).toBe(
    'Story',
  );
});

test('an EPUB chapter that is cut anywhere before its end gives a warning, and keeps what it has', async () => {
  const files = epubFiles('Story', CHAPTERS);
  const whole = files.get('book/c0.xhtml');
  for (let length = 0; length < whole.indexOf('</body>'); length++) {
    const { warnings, sentences } = await read(files.set('book/c0.xhtml', whole.slice(0, length)));
    expect([length, warnings, sentences.at(-1)]).toEqual([length, ['missing-sections'], 'Last & least.']);
    expect(sentences.includes('First words.')).toBe(whole.slice(0, length).includes('First words.'));
  }
});

test.each([
  ['<body> </body>', ['missing-sections']],
  ['<body/>', ['missing-sections']],
  ['<body><img src="map.png" alt=""/></body>', []],
])('an EPUB chapter that is %s gives %j', async (body, warnings) => {
  const files = changed(epubFiles('Story', CHAPTERS), 'book/c0.xhtml', /<body>.*<\/body>/, body);
  expect((await read(files)).warnings).toEqual(warnings);
});

const titleOf = async (title) => (await readLone(pdfBytes([['Words.']], { title }), 'Gas bill.pdf')).title;

test.each([
  ...['untitled', 'Untitled-1', '(anonymous)', 'Document 12', 'Dokument1', 'PowerPoint Presentation', ' - '],
  ...['Microsoft Word - Document1', 'Microsoft Word - draft v3', 'final_2.indd', 'C:\\Temp\\out'],
])("the title %j gives way to the file's name", async (title) => {
  expect(await titleOf(title)).toBe('Gas bill');
});

test.each(['1984', 'The Unknown Soldier', 'Untitled Poems', 'Microsoft Word for Beginners', 'Node.js', 'Book 2'])(
  'the title %j stays',
  async (title) => {
    expect(await titleOf(title)).toBe(title);
  },
);

test("a DAISY book keeps its producer's title, whatever that is", async () => {
  expect((await read(filesOf({ ...syntheticPlan(SHAPES.tiny), title: 'Untitled' }))).title).toBe('Untitled');
});

test.each([
  ['photo.jpg', '\xff\xd8\xff\xe0', 'unsupported'],
  ['photo.txt', '\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01', 'unsupported'],
  ['photo.heic', '\0\0\0\x18ftypheic', 'unsupported'],
  ['locked.docx', '\xd0\xcf\x11\xe0', 'protected'],
  ['page.zip', '<html>Log in first</html>', 'damaged'],
  ['noise.mp3', 'not audio at all', 'damaged'],
  ['empty.mp3', '', 'damaged'],
  ['cut.pdf', '%PDF-1.4\n1 0', 'damaged'],
  ['empty.txt', '', 'no-text'],
  ['blank.txt', ' \r\n ', 'no-text'],
])('%s is refused', async (name, content, code) => {
  expect(await codeOf(readLone(Buffer.from(content, 'latin1'), name))).toBe(code);
});
