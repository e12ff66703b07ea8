import { describe, expect, test } from 'vitest';
import { dtbookOf, htmlBookOf } from '../../../tools/testing/markup';
import { said, shown } from './listen';

const ALL_OFF = { off: ['readPageNumbers', 'readNotes', 'readSidebars'] };

function styled(css, body) {
  const files = htmlBookOf(body);
  return files.set('t.html', files.get('t.html').replace('<body', `<head><style>${css}</style></head>$&`));
}

describe('styles', () => {
  test.each([
    ['', '<span style="Vertical-Align: super">3</span>'],
    ['.c7 { font-size: 70%; vertical-align: super }', '<span class="c2 c7">3</span>'],
    ['', '<span class="superscript">3</span>'],
    ['.up { vertical-align: super }', '<sup class="up"><span class="up">3</span></sup>'],
  ])('%s raises %s', async (css, power) => {
    const files = styled(css, `<p>10${power} units</p>`);
    expect([await said(files), await shown(files)]).toEqual(['10 superscript 3 units', '10³ units']);
  });

  test('they lower words, but no cell or subtitle', async () => {
    const text = '<p>101<i class="low">2</i></p><table><td class="low">Cell</table><span class="sub">Title</span>';
    expect(await said(styled('.low { vertical-align: sub }', text))).toBe('101 sub 2 ¦ Cell ¦ Title');
  });

  test.each([
    ['ol.q { list-style-type: lower-alpha }', 'a. Tide'],
    ['.q { list-style: decimal } .q { list-style: upper-roman outside none }', 'I. Tide'],
    ['.q { list-style: none }', 'Tide'],
    ['.q { list-style: none } .q li::before { content: counter(item) }', '1. Tide'],
    ['ul.q { list-style: none } @media print { .q { list-style: none } }', '1. Tide'],
  ])('%s numbers a list', async (css, speech) => {
    expect(await said(styled(css, '<ol class="q"><li>Tide</ol>'))).toBe(speech);
  });

  test('a DTBook links to its sheet as XML does', async () => {
    const files = dtbookOf('<p>Why?</p><p class="answer">Because.</p>').set('s.css', '.answer { display: none }');
    files.set('b.xml', `<?xml-stylesheet type="text/css" href="s.css"?>${files.get('b.xml')}`);
    expect(await said(files)).toBe('Why?');
  });
});

describe("no switch takes the book's main words", () => {
  test.each([
    '<div class="no-sidebar">Main 1</div>',
    '<div class="page with-sidebar">Main 1</div>',
    '<p class="has-footnote">Main 1</p>',
    '<p class="pagebreak">Main 1</p>',
    '<h2 class="pagebreak">Main 1</h2>',
  ])('%s', async (text) => expect(await said(htmlBookOf(text), ALL_OFF)).toBe('Main 1'));

  test('the page that a line of the contents refers to', async () => {
    const text = '<list type="pl"><li><lic class="entry">Apollo 11</lic><lic class="pagenum">200</lic></li></list>';
    expect(await said(dtbookOf(text), ALL_OFF)).toBe('Apollo 11, 200');
  });

  test.each(['Ohm', 'DNA', 'the 1848 war', '1848', 'Apollo 11'])('the annotated words "%s"', async (words) => {
    const files = dtbookOf(`<p>Of <annoref id="r" idref="#a">${words}</annoref> we know.</p>`);
    files.set('s.smil', files.get('s.smil').replace('</body>', '<par class="annoref"><text src="b.xml#r"/></par>$&'));
    expect([await said(files), await said(files, ALL_OFF)]).toEqual(Array(2).fill(`Of ${words} we know.`));
  });
});

test.each(['12', '[3]', '1, 2', '*', '†‡', 'b', '(iv)', 'note 3'])('%s is a note reference', async (label) => {
  expect(await said(dtbookOf(`<p>So<noteref>${label}</noteref> it is.</p>`), ALL_OFF)).toBe('So it is.');
});

test.each([
  ['In 1912<a href="#fn4">4</a> it fell', 'In 1912, note 4, it fell'],
  ['In 1912<a href="notes.html#_ftn4"><span>4</span></a>', 'In 1912, note 4'],
  ['In 1912<a href="#x">4</a>', 'In 1912, 4'],
  ['Now <del>30</del><ins>400</ins> or <s>5</s>6', 'Now 30, 400, or 5, 6'],
  ['Room 12<br>300 High Street<br>Leith', 'Room 12, 300 High Street Leith'],
  ['<linenum>5</linenum>100 bottles', '5, 100 bottles'],
  ['<sent>It was 5.</sent><sent>6 metres.</sent>', 'It was 5.6 metres.'],
  ['It is <nobr>10 km</nobr> or <b>1</b>2 miles', 'It is 10 km or 12 miles'],
])('numbers stay apart and whole in %s', async (text, speech) => {
  expect(await said(htmlBookOf(`<p>${text}</p>`))).toBe(speech);
});

test.each([
  ['one half', 'one half'],
  ['\\frac{1}{2}', '1 over 2'],
  ['2^{-1}', '1 over 2'],
  ['eq0012.png', '1 over 2'],
  ['Equation', '1 over 2'],
])('a formula with the alttext %s', async (alttext, speech) => {
  expect(await said(dtbookOf(`<math alttext="${alttext}"><mfrac><mn>1</mn><mn>2</mn></mfrac></math>`))).toBe(speech);
  expect(await said(dtbookOf(`<math alttext="${alttext}"/>`))).toBe(alttext);
});

test('a path or a word for a picture is no description', async () => {
  const alts = ['C:\\My Documents\\Book One\\all the pics\\a.jpg', 'Illustration', 'figure', 'spacer', 'Figure 3'];
  expect(await said(dtbookOf(alts.map((alt) => `<p><img alt="${alt}"/></p>`).join('')))).toBe('Image: Figure 3');
});
