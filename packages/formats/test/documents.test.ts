import { expect, test } from 'vitest';
import { docxFiles, epubFiles, pdfBytes, silentMp3 } from '../../../tools/documents';
import { codeOf, read, readLone } from './support';

const CHAPTERS = [['First words.'], ['Last & least.']];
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
  files.set(
    'book/toc.ncx',
    '<ncx><navMap><navPoint><navLabel><text>End</text></navLabel><content src="c1.xhtml"/></navPoint></navMap></ncx>',
  );
  expect((await read(files)).headings).toEqual([[1, 'End', 'Chapter 2']]);
});

test.each([
  ['http://www.idpf.org/2008/embedding', 'none'],
  ['http://www.w3.org/2001/04/xmlenc#aes128-cbc', 'protected'],
])('an EPUB with %s gives %s', async (algorithm, code) => {
  expect(await codeOf(read(epubFiles('Story', CHAPTERS).set('META-INF/encryption.xml', encryption(algorithm))))).toBe(
    code,
  );
});

test('Word: translated styles, tracked changes, tables and notes', async () => {
  const run = (text) => `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;
  const files = docxFiles([]);
  const part = (type) => `<Relationship Type="x/${type}" Target="${type}.xml"/>`;
  files.set('word/_rels/document.xml.rels', `<Relationships>${part('styles')}${part('footnotes')}</Relationships>`);
  files.set(
    'word/styles.xml',
    `<w:styles><w:style w:styleId="Rubrik2"><w:name w:val="heading 2"/></w:style>
    <w:style w:styleId="Egen"><w:basedOn w:val="Rubrik2"/></w:style></w:styles>`,
  );
  files.set(
    'word/footnotes.xml',
    `<w:footnotes><w:footnote w:id="2"><w:p>${run('A note.')}</w:p></w:footnote></w:footnotes>`,
  );
  files.set(
    'word/document.xml',
    `<w:document><w:body><w:p><w:pPr><w:pStyle w:val="Egen"/></w:pPr>${run('Ti')}${run('tel')}</w:p>
    <w:p>${run('It is ')}<w:del>${run('bad')}</w:del><w:ins>${run('good.')}</w:ins><w:r><w:footnoteReference w:id="2"/></w:r></w:p>
    <w:tbl><w:tr><w:tc><w:p>${run('007')}</w:p></w:tc><w:tc><w:p>${run('1.10')}</w:p></w:tc></w:tr></w:tbl></w:body></w:document>`,
  );
  expect(await read(files)).toMatchObject({
    kind: 'docx',
    headings: [[2, 'Titel', 'Titel']],
    sentences: ['Titel', 'It is good.', '[A note.]', '007', '1.10'],
  });
});

test('a PDF has its lines rejoined and its pages, and one with no text says so', async () => {
  const pages = [['Title', 'A sentence that runs over the end of its li-', 'ne and then stops.'], [], ['Last page.']];
  expect(await readLone(pdfBytes(pages), 'paper.bin')).toMatchObject({
    kind: 'pdf',
    sentences: ['Title', 'A sentence that runs over the end of its line and then stops.', 'Last page.'],
    pages: [
      ['1', 'Title'],
      ['2', 'Last page.'],
      ['3', 'Last page.'],
    ],
  });
  expect(await codeOf(readLone(pdfBytes([[]]), 'scan.pdf'))).toBe('no-text');
});

const TEXT =
  'Le café\n\nÉlise est arrivée très tôt à la gare, où son frère\nAndré déjeunait déjà près de la fenêtre ouverte.\n';

test.each([
  ['UTF-8', TEXT],
  ['a BOM and CRLF', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
  ['CR', TEXT.replaceAll('\n', '\r')],
  ['decomposed accents and a stray NUL', TEXT.normalize('NFD').replace(' est', '\0est')],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
])('text saved with %s reads the same', async (_, data) => {
  expect((await readLone(data, 'Histoire.TXT')).sentences).toEqual([
    'Le café',
    'Élise est arrivée très tôt à la gare, où son frère André déjeunait déjà près de la fenêtre ouverte.',
  ]);
});

test('an audio file is known by its content, whatever its name', async () => {
  expect(await readLone(silentMp3(48_000), 'Recording 3.wav')).toMatchObject({
    kind: 'audioFile',
    title: 'Recording 3',
    clips: [['book.mp3', 0, 48_000]],
  });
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
