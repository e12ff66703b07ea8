import { LIMITS } from '@daisy-player/book';
import { expect, test } from 'vitest';
import { wordFiles } from '../../../tools/documents';
import { allSaid } from './listen';
import { codeOf, read } from './support';

const set = (name, value) => `<w:${name} w:val="${value}"/>`;
const run = (text, format = '') =>
  `<w:r w:rsidR="1"><w:rPr>${format}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
const p = (content, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr>${content.startsWith('<') ? content : run(content)}</w:p>`;
const style = (id, content) => `<w:style w:styleId="${id}">${content}</w:style>`;
const said = async (body, parts, options) =>
  (await allSaid(await read(wordFiles([body].flat().join(''), parts)), options)).join(' ¦ ');

const level = (index, format, pattern, more = '') =>
  `<w:lvl w:ilvl="${index}">${more}${set('start', 1)}${set('numFmt', format)}${set('lvlText', pattern)}</w:lvl>`;
const instance = (id, of, more = '') => `<w:num w:numId="${id}">${set('abstractNumId', of)}${more}</w:num>`;
const list = (id, ...levels) =>
  `<w:abstractNum w:abstractNumId="${id}">${levels.join('')}</w:abstractNum>${instance(id, id)}`;
const inList = (id, index = 0) => `<w:numPr>${set('ilvl', index)}${set('numId', id)}</w:numPr>`;

const LISTS = {
  styles: style('Linked', `<w:pPr>${inList(2)}</w:pPr>`),
  numbering: [
    list(1, level(0, 'decimal', '%1.'), level(1, 'decimal', '%1.%2'), level(2, 'lowerLetter', '(%3)')),
    list(2, level(0, 'upperRoman', '%1.', set('start', 4)), level(1, 'lowerRoman', '%1.%2', '<w:isLgl/>')),
    list(3, level(0, 'bullet', 'o')),
    list(4, level(0, 'lowerLetter', '%1)', set('start', 27)), level(1, 'decimal', '%2.', set('lvlRestart', 0))),
    list(5, set('numStyleLink', 'Linked')),
    instance(6, 1),
    instance(7, 1, `<w:lvlOverride w:ilvl="0">${set('startOverride', 1)}</w:lvlOverride>`),
  ].join(''),
};

// An item is written as its list and its level.
test.each([
  ['levels', '10 11 11 12 12 10 11', '1. 1.1. 1.2. (a) (b) 2. 2.1.'],
  ['a skipped level', '11 10', '1.1. 2.'],
  ['a start, numerals and legal numbers', '20 21 20', 'IV. 4.1. V.'],
  ['letters past z, and a level that never restarts', '40 41 40 41', 'aa) 1. bb) 2.'],
  ['a list style', '50', 'IV.'],
  ['bullets, no list and a missing one in between', '10 30 00 90 10', '1. 2.'],
  ['lists that count on and start again', '10 60 70 70', '1. 2. 1. 2.'],
])('Word numbers its items with %s', async (_, items, numbers) => {
  const body = items.split(' ').map(([id, index]) => p('Go', inList(id, index)));
  expect((await said(body, LISTS)).replace(/Go( ¦ )?/g, '').trim()).toBe(numbers);
});

test('an item keeps its number with a typed letter or no words, and has none if it is hidden or deleted', async () => {
  const body = [
    p('(a) Name it.', inList(1)),
    p(run('Secret', '<w:vanish/>'), `${inList(1)}<w:rPr><w:vanish/></w:rPr>`),
    p(`<w:del>${run('Gone')}</w:del>`, `${inList(1)}<w:rPr><w:del/></w:rPr>`),
    p('', inList(1)),
    p('3. Typed too.', inList(1)),
  ];
  expect(await said(body, LISTS)).toBe('1. (a) Name it. ¦ 2. ¦ 3. Typed too.');
});

test('headings take their level and number from translated styles, also with no words of their own', async () => {
  const heading = (number) => `${set('name', `heading ${number}`)}<w:pPr><w:numPr>${set('numId', 1)}</w:numPr></w:pPr>`;
  const parts = {
    styles: style('Rubrik1', heading(1)) + style('Rubrik2', heading(2)) + style('Egen', set('basedOn', 'Rubrik2')),
    numbering: list(
      1,
      level(0, 'decimal', 'Chapter %1', set('start', 3)),
      level(1, 'decimal', '%1.%2', set('pStyle', 'Rubrik2')),
    ),
  };
  const body =
    p('', set('pStyle', 'Rubrik1')) +
    p('Wind', set('pStyle', 'Rubrik2')) +
    p(run('Ti') + run('des'), set('pStyle', 'Egen')) +
    p('Index', set('pStyle', 'Rubrik1') + inList(0));
  expect((await read(wordFiles(body, parts))).headings).toEqual([
    [1, 'Chapter 3', 'Chapter 3'],
    [2, '3.1 Wind', '3.1 Wind'],
    [2, '3.2 Tides', '3.2 Tides'],
    [1, 'Index', 'Index'],
  ]);
});

const RAISED = set('vertAlign', 'superscript');
const STYLES = style('Up', `<w:rPr>${RAISED}</w:rPr>`) + style('Answer', '<w:rPr><w:vanish/></w:rPr>');
const field = (data) => `<w:r><w:fldChar><w:ffData>${data}</w:ffData></w:fldChar></w:r>`;
const checkBox = (state) => field(`<w:checkBox>${state}</w:checkBox>`);
const BOX = `<w:txbxContent>${p('In a box.')}</w:txbxContent>`;

test.each([
  [p(run('10') + run('3', RAISED) + run(' drops')), '10 superscript 3 drops'],
  [p(run('2') + run('1', RAISED) + run('0', set('rStyle', 'Up'))), '2 superscript 10'],
  [p(run('H') + run('2', set('vertAlign', 'subscript')) + run('O on the 3') + run('rd', RAISED)), 'H 2 O on the 3rd'],
  [p(run('Why?') + run(' No.', '<w:vanish/>') + run(' No.', set('rStyle', 'Answer'))), 'Why?'],
  [p(run('No. ') + run('Shown', set('vanish', 0)), set('pStyle', 'Answer')), 'Shown'],
  [p(run('Shown', '<w:webHidden/><w:rPrChange><w:rPr><w:vanish/></w:rPr></w:rPrChange>')), 'Shown'],
  [p(`${run('It is ')}<w:del>${run('bad')}</w:del><w:ins>${run('good.')}</w:ins>`), 'It is good.'],
  [
    p(
      `<w:r><w:sym w:font="Symbol" w:char="F0B3"/></w:r>${run(' 5 ')}${run('m', '<w:rFonts w:ascii="Symbol"/>')}${run('g')}`,
    ),
    '≥ 5 μg',
  ],
  [p(`${run('Room 1')}<w:r><w:br/></w:r>${run('200 chairs')}`), 'Room 1, 200 chairs'],
  [p('<w:r><w:t>Desks 2</w:t><w:tab/><w:t>450</w:t></w:r>'), 'Desks 2, 450'],
  [
    p(checkBox(`${set('default', 0)}<w:checked/>`) + run(' Yes ') + checkBox(set('default', 0)) + run(' No')),
    '☒ Yes ☐ No',
  ],
  [
    p(run('Size ') + field(`<w:ddList>${set('result', 1)}${set('listEntry', 'S')}${set('listEntry', 'M')}</w:ddList>`)),
    'Size M',
  ],
  [p('<w:r><w:pict><v:shape alt="A map"/></w:pict></w:r>'), 'Image: A map'],
  [p('<w:r><wp:docPr descr="A map"/><wp:docPr descr="IMG_1.jpg"/></w:r>'), 'Image: A map'],
  [
    p(`${run('One ')}<w:r><mc:Choice>${BOX}</mc:Choice><mc:Fallback>${BOX}</mc:Fallback></w:r>${run('line.')}`),
    'One line. ¦ In a box.',
  ],
])('runs %# are read as the page shows them', async (body, speech) => {
  expect(await said(body, { styles: STYLES })).toBe(speech);
});

const m = (name, ...parts) =>
  `<m:${name}>${parts.map((part) => (part.startsWith('<') ? part : `<m:r><m:t>${part}</m:t></m:r>`)).join('')}</m:${name}>`;
const fraction = (top, bottom) => m('f', m('num', top), m('den', bottom));

test.each([
  [[fraction('1', '2'), '+', m('sSup', m('e', '3'), m('sup', '2'))], '1 over 2, + 3 to the power 2'],
  [[fraction('a-b', 'c')], 'Fraction a minus b over c, end fraction'],
  [[m('rad', m('deg'), m('e', '9'))], 'Root 9'],
  [[m('rad', m('deg', '3'), m('e', '8'))], 'Root index 3, 8'],
  [[m('sSub', m('e', 'x'), m('sub', '1.5'))], 'x sub 1.5'],
  [['2', m('d', m('e', 'x+1'))], '2 open bracket x + 1 close bracket'],
  [
    [m('nary', m('naryPr', '<m:chr m:val="∑"/>'), m('sub', 'i'), m('sup', 'n'), m('e', 'x'))],
    '∑ sub i, superscript n, x',
  ],
  [[m('m', m('mr', m('e', '1'), m('e', '2')), m('mr', m('e', '3'), m('e', '4')))], '1, 2, 3, 4'],
])('equation %# is read as maths', async (parts, speech) => {
  expect(await said(p(m('oMathPara', m('oMath', ...parts))))).toBe(speech);
});

const cell = (content, properties = '') => `<w:tc><w:tcPr>${properties}</w:tcPr>${p(content)}</w:tc>`;
const row = (cells, properties = '') =>
  `<w:tr><w:trPr>${properties}</w:trPr>${cells.map((each) => (/^<w:(tc|sdt)>/.test(each) ? each : cell(each))).join('')}</w:tr>`;
const table = (rows, properties = '') => `<w:tbl><w:tblPr>${properties}</w:tblPr>${rows.join('')}</w:tbl>`;
const HEADER = '<w:tblHeader/>';
const [PORT, LEITH] = [['Port', 'Low'], row(['Leith', '1.10'])];
const HEADED = 'Table. Port, Low ¦ Port: Leith, Low: 1.10';

test.each([
  ['a marked header', table([row(PORT, HEADER), LEITH]), HEADED],
  ['a bold header', table([row(PORT.map((text) => run(text, '<w:b/>'))), LEITH]), HEADED],
  ['a styled header', table([row(PORT), LEITH], set('tblStyle', 'Banded') + set('tblLook', '04A0')), HEADED],
  [
    'words over numbers',
    table([row([...PORT, 'High']), row(['Ayr', '1', '4'])]),
    'Table. Port, Low, High ¦ Port: Ayr, Low: 1, High: 4',
  ],
  ['a form', table([row(['Name', 'Ann']), row(['Age', '40'])], set('tblLook', '04A0')), 'Table. Name, Ann ¦ Age, 40'],
  ['a deleted row', table([row(PORT, HEADER), row(['Ayr', '9'], '<w:del/>'), LEITH]), HEADED],
  [
    'merged, skipped and wrapped cells',
    table([
      row([cell('Place', set('gridSpan', 2)), 'Low'], HEADER),
      row([`<w:sdt><w:sdtContent>${cell('007')}</w:sdtContent></w:sdt>`], set('gridBefore', 2)),
    ]),
    'Table. Place, Low ¦ Low: 007',
  ],
  ['one cell', table([row(['Only a frame'])]), 'Only a frame'],
])('a table with %s', async (_, body, speech) => {
  expect(await said(body, { styles: style('Banded', '<w:tblStylePr w:type="firstRow"/>') })).toBe(speech);
});

test('lists and tables are spans, also inside each other', async () => {
  const item = (text) => p(text, inList(3));
  const inner = `<w:tc>${item('c')}${table([row(['d', 'e'])])}</w:tc>`;
  const { spans, segments } = (
    await read(wordFiles(item('a') + item('b') + table([row([inner, 'f'])]) + p('g'), LISTS))
  ).contents;
  const text = segments.map(({ sentenceText }) => sentenceText).join('');
  expect(
    spans.map(({ kind, startChar, endChar }) => `${kind} ${text.slice(startChar, endChar).replace(/\s/g, '')}`),
  ).toEqual(['list ab', 'table cdef', 'list c', 'table de']);
});

const CITING = p(
  `${run('In 1912')}<w:r><w:rPr>${RAISED}</w:rPr><w:footnoteReference w:id="7"/></w:r>${run(' it sank.')}`,
);
const FOOTNOTES = {
  footnotes: `<w:footnote w:id="7">${p(`<w:r><w:rPr>${RAISED}</w:rPr><w:footnoteRef/></w:r>${run('April')}`)}</w:footnote>`,
};

test('a note is numbered, is read after its paragraph, and can be switched off', async () => {
  expect(await said(CITING, FOOTNOTES)).toBe('In 1912, note 1, it sank. ¦ Note: 1 April');
  expect(await said(CITING, FOOTNOTES, { off: ['readNotes'] })).toBe('In 1912 it sank.');
});

test('a Word file warns of a missing note, a part in another format, and a cut anywhere', async () => {
  const files = wordFiles(p('Dear Ann') + CITING + table([row(PORT), LEITH]), FOOTNOTES);
  const whole = files.get('word/document.xml');
  expect((await read(files)).warnings).toEqual([]);
  expect((await read(wordFiles(CITING))).warnings).toEqual(['missing-sections']);
  expect((await read(wordFiles(`${p('Dear Ann')}<w:altChunk/>`))).warnings).toEqual(['missing-sections']);
  for (let length = whole.indexOf('</w:t>'); length < whole.indexOf('</w:body>'); length += 7) {
    const { warnings, sentences } = await read(files.set('word/document.xml', whole.slice(0, length)));
    expect([warnings, sentences[0]]).toEqual([['missing-sections'], 'Dear Ann']);
  }
});

const FORMULA = '<w:object><v:shape alt=""/><o:OLEObject ProgID="Equation.3"/></w:object>';

test.each([
  ['an old formula', FORMULA, 1],
  ['a chart and a diagram', '<w:drawing><wp:docPr/><c:chart/></w:drawing><w:drawing><dgm:relIds/></w:drawing>', 2],
  ['a described chart', '<w:drawing><wp:docPr descr="Sales rose"/><c:chart/></w:drawing>', 0],
  ['a hidden formula', `<w:rPr><w:vanish/></w:rPr>${FORMULA}`, 0],
  ['a picture', '<w:drawing><wp:docPr/><pic:pic/></w:drawing>', 0],
])('a Word file with %s counts the objects that cannot be read', async (_, content, count) => {
  const { warnings } = (await read(wordFiles(p(`${run('See ')}<w:r>${content}</w:r>`)))).contents.metadata;
  expect(warnings).toEqual(count > 0 ? [{ code: 'unread-objects', count }] : []);
});

test.each([
  ['<workbook><sheets/></workbook>', 'unsupported'],
  ['', 'damaged'],
  ['<w:document><w:body><w:p/></w:body></w:document>', 'no-text'],
])('a package whose main part is %j is refused as %s', async (main, code) => {
  expect(await codeOf(read(wordFiles('').set('word/document.xml', main)))).toBe(code);
});

test('a run of any length keeps its words, and stays hidden if it is', async () => {
  const long = 'Fish &amp; chips. '.repeat(6000);
  const { sentences } = await read(wordFiles(p(run(long) + run(long, '<w:vanish/>'))));
  expect(sentences).toEqual(Array(6000).fill('Fish & chips.'));
});

test('notes or a paragraph that are too large to hold are refused', async () => {
  const long = p('x'.repeat(LIMITS.wordPartBytes + 100_000));
  for (const files of [wordFiles(long), wordFiles(CITING, { footnotes: long })]) {
    await expect(read(files)).rejects.toMatchObject({ code: 'too-large', limit: 'wordPartBytes' });
  }
});
