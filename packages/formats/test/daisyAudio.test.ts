import { expect, test } from 'vitest';
import { silentMp3 } from '../../../tools/documents';
import { findBooks } from '../src';
import { parseClock } from '../src/daisy/clock';
import { audio, book, codeOf, h1, ncc, par, read, smil, sourceOf } from './support';

const ONE = par('h', audio(0, 60));
const opf = (items, spine, meta = '') =>
  `<package><metadata><dc:Title>Book</dc:Title>${meta}</metadata><manifest>${items.map((name) => `<item id="${name}" href="${name}" media-type="text/xml"/>`).join('')}</manifest>
   <spine>${spine.map((name) => `<itemref idref="${name}"/>`).join('')}</spine></package>`;
const point = (tag, label, src, inside = '') =>
  `<${tag}><navLabel><text>${label}</text>${audio(0, 9)}</navLabel><content src="${src}"/>${inside}</${tag}>`;

test.each([
  ['npt=3.709s', 3709],
  ['npt=0s', 0],
  ['0:00:04.024', 4024],
  ['1:02:03', 3_723_000],
  ['00:02.483', 2483],
  ['00:00:02.4829932', 2483],
  ['250ms', 250],
  ['2min', 120_000],
  ['1.5h', 5_400_000],
  ['12', 12_000],
  [' npt=6,7s ', 6700],
])('the clock value %s is %i ms', (value, ms) => expect(Math.round(parseClock(value))).toBe(ms));

test('clips keep their order through nesting, links, gaps and repeats', async () => {
  const note = `<seq><seq><par system-required="footnote-on"><a href="#x">${audio(30, 31, 'b.mp3')}</a></par></seq></seq>`;
  const result = await read(
    book(
      par('h', `<seq>${audio(5, 6)}${audio(6, 8)}</seq>`) + note + '<par/>' + audio(5, 6) + par('z', audio(9, 9)),
      null,
      { 'b.mp3': 'sound' },
    ),
  );
  expect(result.clips).toEqual([
    ['a.mp3', 5000, 6000],
    ['a.mp3', 6000, 8000],
    ['b.mp3', 30_000, 31_000],
    ['a.mp3', 5000, 6000],
  ]);
  expect(result.clipKinds).toEqual([null, null, 'note', null]);
});

test('a clip with no end runs to the end of its file', async () => {
  const pars = par('h', '<audio src="a.mp3"/>') + par('i', '<audio src="a.mp3" clip-begin="1s"/>');
  expect((await read(book(pars, null, { 'a.mp3': silentMp3(2400) }))).clips).toEqual([
    ['a.mp3', 0, 2400],
    ['a.mp3', 1000, 2400],
  ]);
});

test('a target may be a par, a text, a seq, a clip, a whole file or a dead id; notes and dead files are no headings', async () => {
  const pars = `<par id="p">${audio(0, 1)}</par><par><text id="t" src="ncc.html#x"/>${audio(1, 2)}</par>
    <seq id="s"><par>${audio(2, 3)}${audio(3, 4).replace('/>', ' id="c"/>')}</par></seq>`;
  const links = ['s.smil#p', 's.smil#t', 's.smil#s', 's.smil#c', 'gone.smil#p', 'a.smil', 'a.smil#dead'];
  const result = await read({
    'ncc.html': ncc(
      links.map((href) => h1(href, href)).join('') + '<span class="noteref"><a href="s.smil#t">1</a></span>',
    ),
    's.smil': smil(pars),
    'a.smil': smil(`<par>${audio(0, 1)}</par>`),
    'master.smil': smil(ONE),
    'a.mp3': 'sound',
  });
  expect(result.headings.map(([, , ms]) => ms)).toEqual([0, 1000, 2000, 3000, 4000, 4000]);
  expect([result.pages, result.warnings]).toEqual([[], ['missing-sections', 'dead-links']]);
});

test.each([
  ['case', 'Kapitel_Å.MP3', 'kapitel_å.mp3'],
  ['escapes', 'a%20b%23.mp3', 'a b#.mp3'],
  ['a bare percent sign', '100%.mp3', '100%.mp3'],
  ['backslashes', '.\\audio\\a.mp3', 'audio/a.mp3'],
  ['Unicode form', 'caf\u00e9.mp3', 'cafe\u0301.mp3'],
  ['a folder that was flattened', 'audio/b.mp3', 'b.mp3'],
  ['a Shift_JIS name', '第一章.mp3', '\x91\xe6\x88\xea\x8f\xcd.mp3'],
  ['a DOS name', 'läsa.mp3', 'l\x84sa.mp3'],
])('a file is found across %s', async (_, named, stored) => {
  const files = {
    'My book/NCC.HTM': ncc(h1('S.SMIL#h')),
    'My book/s.smil': smil(par('h', audio(0, 9, named))),
    [`My book/${stored}`]: 'sound',
    '__MACOSX/My book/._ncc.html': '',
  };
  expect((await read(files)).clips).toEqual([[`My book/${stored}`, 0, 9000]]);
});

test('a missing file is never taken for another, and keeps its time', async () => {
  const result = await read(
    book(par('h', audio(0, 9, '第一章.mp3') + audio(0, 9, '第二章.mp3') + audio(0, 9, '../../x.mp3')), null, {
      '第二章.mp3': 'sound',
    }),
  );
  expect(result.clips.map(([file]) => file)).toEqual([null, '第二章.mp3', null]);
  expect(result.warnings).toContain('missing-audio');
});

test('an NCC saved as old HTML reads like a clean one', async () => {
  const old = `<HTML><HEAD><META NAME=dc:title CONTENT="Old &ouml;"><META NAME=dc:creator CONTENT=A><META NAME=dc:creator CONTENT=B>
    <META NAME=dc:creator CONTENT=A><META NAME=dc:language CONTENT=en_GB><BODY><H2><A HREF=s.smil#h>Two
    lines<BR>here &#1593;</A></H2><HR><SPAN CLASS=page-front><A HREF=s.smil#h>007</A></SPAN>`;
  expect(await read(book(ONE, null, { 'ncc.html': old }))).toMatchObject({
    title: 'Old ö',
    author: 'A, B',
    language: 'en-GB',
    headings: [[2, 'Two lines here ع', 0]],
    pages: [['007', 0]],
  });
});

test.each([
  ['<?xml version="1.0" encoding="Shift_JIS"?>', '', '\x93\xfa\x96\x7b', '日本'],
  ['', '<meta http-equiv="Content-type" content="text/html; charset=gb2312"/>', '\xd6\xd0\xce\xc4', '中文'],
  ['', '<meta name="ncc:charset" content="windows-1251"/>', '\xc4\xe0', 'Да'],
  ['<?xml version="1.0" encoding="no-such"?>', '', '\xc3\xa9', 'é'],
])('the encoding in %s%s is used', async (declaration, meta, bytes, label) => {
  const files = book(ONE, null, { 'ncc.html': Buffer.from(declaration + ncc(h1('s.smil#h', bytes), meta), 'latin1') });
  expect((await read(files)).headings).toEqual([[1, label, 0]]);
});

test('the 2002 edition: an unlisted NCX, pages in a navList, and headings deeper than six', async () => {
  const deep = Array.from({ length: 7 }).reduce((inside) => point('navPoint', 'Deep', 's.smil#h', inside), '');
  const lists = `<navList class="note">${point('navTarget', 'N', 's.smil#h')}</navList><navList class="pagenum">${point('navTarget', 'iv', 's.smil#p')}</navList>`;
  const result = await read({
    'b.opf': opf(['s.smil', 'x.pdf'], ['x.pdf', 's.smil']),
    'b.ncx': `<!DOCTYPE ncx [ <!ENTITY % x SYSTEM "x.ent"> %x; ]><ncx><navMap>${deep}</navMap>${lists}</ncx>`,
    's.smil': smil(`<par id="h">${audio(0, 5)}</par><seq customTest="pagenum"><par id="p">${audio(5, 6)}</par></seq>`),
    'a.mp3': 'sound',
  });
  expect(result).toMatchObject({ kind: 'daisyAudio', pages: [['iv', 5000]], warnings: [] });
  expect(result.headings.map(([level]) => level)).toEqual([1, 2, 3, 4, 5, 6, 6]);
  expect(result.clipKinds).toEqual([null, 'pageNumber']);
});

test('a volume of a set has its number in its title', async () => {
  const set = ncc(h1('s.smil#h') + h1('other.smil#h'), '<meta name="ncc:setInfo" content="2 of 3"/>');
  expect(await read(book(ONE, 'One', { 'ncc.html': set }))).toMatchObject({
    title: 'Book, volume 2 of 3',
    warnings: ['other-volumes'],
  });
  const distributed = {
    'b.opf': opf(['s.smil'], ['s.smil']),
    'distInfo.dinf': '<distInfo><book media="1:2"/></distInfo>',
    's.smil': smil(ONE),
    'a.mp3': 'sound',
  };
  expect((await read(distributed)).title).toBe('Book, volume 1 of 2');
});

test('a volume knows in which other volume a page lies', async () => {
  const page = (label, href, rel = '') => `<span class="page-normal"><a href="${href}" ${rel}>${label}</a></span>`;
  const pages = page(1, 's.smil#h') + page(7, 't.smil#p', 'rel="3 of 3"') + page(8, 'u.smil#p');
  const set = ncc(h1('s.smil#h') + pages, '<meta name="ncc:setInfo" content="2 of 3"/>');
  expect((await read(book(ONE, 'One', { 'ncc.html': set }))).volume).toEqual({
    number: 2,
    of: 3,
    setTitle: 'Book',
    otherPages: [
      { label: '7', volume: 3 },
      { label: '8', volume: null },
    ],
  });
  const distributed = await read({
    'b.opf': opf(['s.smil', 't.smil'], ['s.smil', 't.smil']),
    'b.ncx': '<ncx><pageList><pageTarget value="7"><content src="t.smil#p"/></pageTarget></pageList></ncx>',
    'distInfo.dinf':
      '<distInfo><book media="1:3"><distMap><smilRef file="t.smil" mediaRef="1:2"/></distMap></book></distInfo>',
    's.smil': smil(ONE),
    'a.mp3': 'sound',
  });
  expect(distributed.volume.otherPages).toEqual([{ label: '7', volume: 2 }]);
});

test('the headings of a whole set are not the text of one of its volumes', async () => {
  const labels = Array.from({ length: 40 }, (_, number) => `Chapter ${number} of the set`);
  const set = ncc(
    h1('s.smil#h') + labels.map((label) => h1('other.smil#h', label)).join(''),
    '<meta name="ncc:setInfo" content="1 of 2"/>',
  );
  const text = `<h1 id="h">One</h1>${labels.map((label) => `<h1>${label}</h1>`).join('')}`;
  expect((await read(book(ONE, text, { 'ncc.html': set }))).kind).toBe('daisyAudio');
});

test('a book gives its identifier, date and publisher, and a filler word is none', async () => {
  const metas = (values) =>
    Object.entries(values).map(([name, value]) => `<meta name="dc:${name}" content="${value}"/>`);
  const about = (values) => read(book(ONE, 'One', { 'ncc.html': ncc(h1('s.smil#h'), metas(values).join('')) }));
  const given = { identifier: 'X-1', date: '2004-04-13', publisher: 'A & B' };
  expect(await about(given)).toMatchObject({ ...given, volume: null });
  expect(await about({ identifier: 'Unknown', publisher: 'N/A' })).toMatchObject({ identifier: null, publisher: null });
  const listed = `<package unique-identifier="uid"><metadata><dc:Identifier>978</dc:Identifier>
    <dc:Identifier id="uid">X-1</dc:Identifier><dc:Date>2004-04-13</dc:Date><dc:Publisher>A &amp; B</dc:Publisher>
    </metadata><manifest><item id="s" href="s.smil"/></manifest><spine><itemref idref="s"/></spine></package>`;
  expect(await read({ 'b.opf': listed, 's.smil': smil(ONE), 'a.mp3': 'sound' })).toMatchObject(given);
});

test('a SMIL or NCC that was cut short is read as far as it goes, with a warning', async () => {
  const cut = smil(ONE + par('i', audio(60, 70))).slice(0, -50);
  expect(await read(book('', '<p id="h">One</p>', { 's.smil': cut }))).toMatchObject({
    clips: [['a.mp3', 0, 60_000]],
    warnings: ['missing-sections'],
  });
  const files = book(ONE, 'One', {
    'ncc.html': ncc(h1('s.smil#h') + h1('u.smil#h')).slice(0, -40),
    'u.smil': smil(ONE),
  });
  expect((await read(files)).warnings).toEqual(['missing-sections']);
});

test.each([
  ['protected', book(ONE, null, { 'ncc.html': ncc(h1('s.smil#h'), '<meta name="prod:pdtb-version" content="1"/>') })],
  ['protected', { 'b.opf': opf(['s.smil'], ['s.smil']), 's.smil': smil(ONE), 'a.mp3': 'sound', 'b.ppf': '' }],
  ['damaged', { 'ncc.html': ncc(h1('s.smil#h')) }],
  ['damaged', { 'ncc.html': ncc(h1('s.smil#h')), 's.smil': smil(ONE) }],
  ['damaged', { 's.smil': smil(ONE), 'a.mp3': 'sound' }],
  ['unsupported', { 'photo.jpg': '' }],
  ['too-large', book('<seq>'.repeat(600) + ONE + '</seq>'.repeat(600))],
  ['too-large', book(par('h'), '<div>'.repeat(600))],
])('refusal %#: %s', async (code, files) => expect(await codeOf(read(files))).toBe(code));

test('each book of an archive is found once, and the package file of an EPUB is not DAISY', () => {
  const names = [
    'discinfo.html',
    'a/ncc.html',
    'a/both.opf',
    'b/x.opf',
    'c/META-INF/container.xml',
    'c/OEBPS/y.opf',
    '__MACOSX/b/._x.opf',
  ];
  expect(findBooks(sourceOf(new Map(names.map((name) => [name, '']))).entries)).toEqual([
    'a/ncc.html',
    'b/x.opf',
    'c/META-INF/container.xml',
  ]);
});
