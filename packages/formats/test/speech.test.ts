import { describe, expect, test } from 'vitest';
import { dtbookOf, htmlBookOf } from '../../../tools/testing/markup';
import { said, shown, utterances } from './listen';
import { read } from './support';

describe('raised and lowered text', () => {
  test.each([
    ['Take 10<sup>3</sup> units.', 'Take 10 superscript 3 units.', 'Take 10³ units.'],
    ['10<sup>-6</sup>5', '10 superscript minus 6, 5', '10⁻⁶5'],
    ['On the 3<sup>rd</sup>, CO<sub>2</sub> rose.', 'On the 3rd, CO 2 rose.', 'On the 3rd, CO₂ rose.'],
    ['101<sub>2</sub> and x<sub>i</sub>', '101 sub 2 and x sub i', '101₂ and x_i'],
    ['2<sup>k + 1</sup> ways', '2 superscript k + 1, end, ways', '2^(k + 1) ways'],
    ['10<sup>-</sup><sup>1</sup><sup>2</sup> m', '10 superscript minus 12 m', '10⁻¹² m'],
    ['2<sup>1</sup>/<sub>2</sub> cups', '2 fraction 1 over 2, cups', '2¹/₂ cups'],
    ['Add ³⁄₄ more', 'Add 3 over 4, more', 'Add ³⁄₄ more'],
    [
      '101₂, H₂O, (a+b)⁴, s⁻¹',
      '101 sub 2, H 2 O, (a+b) superscript 4, s superscript minus 1',
      '101₂, H₂O, (a+b)⁴, s⁻¹',
    ],
    ['Cl<sup>-</sup>, x<sup>n-1</sup>.', 'Cl minus, x superscript n minus 1, end.', 'Cl-, xⁿ⁻¹.'],
    ['As shown<sup>3-5</sup>', 'As shown superscript 3-5, end', 'As shown³⁻⁵'],
    ['2<sup>e</sup>', '2 superscript e', '2^e'],
    ['It fell.<sup>4</sup> It rose.', 'It fell. Superscript 4 ¦ It rose.', 'It fell.⁴ ¦ It rose.'],
    ['Acme<sup>®</sup> glue<sup> </sup>', 'Acme ® glue', 'Acme® glue'],
    ['10⁻³ m²', '10 superscript minus 3 m²', '10⁻³ m²'],
  ])('%s', async (text, speech, sight) => {
    const files = dtbookOf(`<p>${text}</p>`);
    expect([await said(files), await shown(files)]).toEqual([speech, sight]);
  });

  test('an ordinal ending goes by the language, and a heading keeps its power', async () => {
    expect(await said(dtbookOf('<p>Le 1<sup>er</sup> mai, x<sup>2</sup></p>', 'fre'))).toBe('Le 1er mai, x exposant 2');
    const files = htmlBookOf('<p>Words.</p>');
    files.set('ncc.html', files.get('ncc.html').replace('One', '10<sup>3</sup>'));
    expect((await read(files)).headings[0][1]).toBe('10³');
  });
});

test.each([
  [
    '<ol start="6"><li>Tide<li>Wind<ol type="a"><li>Day<li>Night</ol><li>Sun</ol>',
    '6. Tide ¦ 7. Wind ¦ a. Day ¦ b. Night ¦ 8. Sun',
  ],
  ['<ol type="I" start="3"><li>Tide<li value="9">Wind<li></li><li>Sun</ol>', 'III. Tide ¦ IX. Wind ¦ XI. Sun'],
  ['<ol reversed><li>Tide<li>Wind</ol>', '2. Tide ¦ 1. Wind'],
  ['<ol type="a" start="26"><li>Tide<li>Wind</ol>', 'z. Tide ¦ aa. Wind'],
  ['<ol type="?" start="many"><li>Tide</ol><ol type="i" start="-1"><li>Wind</ol>', '1. Tide ¦ -1. Wind'],
  [
    '<ol><li>1. Tide<li>(2) Wind<li>3 Sun<li>62. Rain<li>5 eggs<li>6.5 litres</ol>',
    '1. Tide ¦ (2) Wind ¦ 3 Sun ¦ 62. Rain ¦ 5. 5 eggs ¦ 6. 6.5 litres',
  ],
  ['<ol type="A"><li>A cat<li>B. Dog<li>J. Smith</ol>', 'A. A cat ¦ B. Dog ¦ C. J. Smith'],
  ['<ol><li>G. Tide<li>H. Wind<li>J. Sun</ol>', 'G. Tide ¦ H. Wind ¦ J. Sun'],
  ['<ol><li>a. Tide<li>b. Wind</ol><ol><li>iv. Sun<li>v. Rain</ol>', 'a. Tide ¦ b. Wind ¦ iv. Sun ¦ v. Rain'],
  ['<ol><li>2.1. Tide<li>2.2. Wind</ol><ol><li>21. Sun</ol>', '2.1. Tide ¦ 2.2. Wind ¦ 21. Sun'],
  [
    '<ol><li>(a) Tide (b) Wind<li>(a) Sun<li>p. 45<li>12.</ol>',
    '1. (a) Tide (b) Wind ¦ 2. (a) Sun ¦ 3. p. 45 ¦ 4. 12.',
  ],
  ['<ul><li>· Tide<li>&#xf0b7; Wind</ul>', 'Tide ¦ Wind'],
  ['<ol><li><p>Tide</p><ul><li>• Rope</ul></ol><li>Loose', '1. Tide ¦ Rope ¦ Loose'],
  ['<ol style="list-style: none"><li>Tide</ol><ul style="list-style-type:lower-roman"><li>Wind</ul>', 'Tide ¦ i. Wind'],
  ['<ol><li hidden>Tide<li><span class="page-normal">4</span> Wind</ol>', 'Page 4 ¦ 1. Wind'],
])('the list %s', async (list, speech) => expect(await said(htmlBookOf(list))).toBe(speech));

test('a list that is longer than a chunk of its file is numbered throughout', async () => {
  const items = await utterances(htmlBookOf(`<ol>${`<li>${'Tide '.repeat(100)}`.repeat(600)}</ol>`));
  expect(items.map(({ text }) => parseInt(text, 10))).toEqual(Array.from({ length: 600 }, (_, index) => index + 1));
});

test('DTBook lists', async () => {
  const lists =
    '<list type="ol" enum="i" start="2"><hd>Do</hd><li>Tide</li></list><list type="pl"><li>Wind</li></list>';
  expect([await said(dtbookOf(lists)), await shown(dtbookOf(lists))]).toEqual(Array(2).fill('Do ¦ ii. Tide ¦ Wind'));
});

describe('maths', () => {
  const tokens = (text) =>
    text.replace(/\{(.+?)\}/g, (_, token) => {
      const name = /^\d/.test(token) ? 'mn' : /^\w/.test(token) ? 'mi' : 'mo';
      return `<${name}>${token}</${name}>`;
    });
  test.each([
    ['<mfrac>{1}{7}</mfrac>', '1 over 7', '1/7'],
    ['{2}<mfrac>{1}{7}</mfrac>', '2 fraction 1 over 7, end fraction', '2 (1/7)'],
    [
      '<mfrac><mrow>{a}{+}{b}</mrow>{c}</mfrac>{-}{1}',
      'Fraction a + b over c, end fraction, minus 1',
      '((a + b)/c) - 1',
    ],
    ['<msup>{x}<mrow>{n}{+}{1}</mrow></msup>{y}', 'x to the power n + 1, end superscript, y', 'x^(n + 1) y'],
    ['<msubsup>{x}{i}{2}</msubsup>', 'x sub i, to the power 2', 'x_i^2'],
    ['<msqrt>{x}{+}{1}</msqrt>{+}<msqrt>{9}</msqrt>', 'Root, x + 1, end root, + root 9', '√(x + 1) + √9'],
    ['{|}{n}{!}{|}', 'Bar n factorial bar', '| n!|'],
    ['{0}{.}<mover>{3}{¯}</mover>', '0.3 bar', '0.3 ¯'],
    ['<menclose notation="radical">{2}</menclose>', 'Root 2', '√2'],
    [
      '<mmultiscripts>{C}<none/>{2}<mprescripts/>{6}{14}</mmultiscripts>',
      'Sub 6, superscript 14, C superscript 2',
      '_6^14 C^2',
    ],
    ['<mroot>{8}{3}</mroot>', 'Root index 3, 8', '√[3] 8'],
    ['<msup><mfenced>{a}{b}</mfenced>{2}</msup>', 'Open bracket a, b close bracket to the power 2', '( a , b )^2'],
    ['{2}{&#x2062;}<msup>{f}{′}</msup><mphantom>{9}</mphantom>', '2 f prime', '2 f ′'],
    ['<mfrac linethickness="0">{n}{k}</mfrac>', 'n, k', 'n, k'],
    ['<mtable><mtr><mtd>{1}</mtd><mtd>{2}</mtd></mtr><mtr><mtd>{3}</mtd></mtr></mtable>', '1, 2, 3', '1, 2; 3'],
    ['<mnew>{1}{2}</mnew><mfrac>{3}</mfrac><msup>{4}loose{5}</msup><msqrt/>', '1 2 3 4 loose 5', '1 2 3 4 loose 5'],
  ])('%s', async (formula, speech, sight) => {
    const files = dtbookOf(`<math alttext=" ">${tokens(formula)}</math>`);
    expect([await said(files), await shown(files)]).toEqual([speech, sight]);
  });
});

test('a fraction is no mixed number with the last digit of the paragraph before', async () => {
  expect(await said(dtbookOf('<p>Sum 3</p><math><mfrac><mn>1</mn><mn>7</mn></mfrac></math>'))).toBe('Sum 3 ¦ 1 over 7');
});

describe('tables', () => {
  const HEAD = '<tr><th>Port<th>High<th>Low';
  test.each([
    [
      `<caption>Tides</caption>${HEAD}<tr><td>Leith<td><td>1.2`,
      'Table. Tides ¦ Port, High, Low ¦ Port: Leith, Low: 1.2',
    ],
    ['<caption>Table 3</caption><tr><td><p>1</p><td><p>200</p>', 'Table 3 ¦ 1, 200'],
    [
      `${HEAD}<tr><td>Oban<tr><td>Ayr<td>3<td>1<td>more`,
      'Table. Port, High, Low ¦ Port: Oban ¦ Port: Ayr, High: 3, Low: 1, more',
    ],
    [
      `${HEAD}<tr><td rowspan="2">Ayr<td colspan="2">dry<tr><td>3<td>1`,
      'Table. Port, High, Low ¦ Port: Ayr, High, Low: dry ¦ High: 3, Low: 1',
    ],
    [
      `${HEAD}<tr><th colspan="3">West<tr><th>Ayr<td colspan="x" rowspan="-2">3`,
      'Table. Port, High, Low ¦ West ¦ Port: Ayr, High: 3',
    ],
    [
      '<tr><td rowspan="2"><th colspan="2">May<tr><th>High<th>Low<tr><th>Ayr<td>3<td>1',
      'Table. May ¦ High, Low ¦ Ayr, May, High: 3, May, Low: 1',
    ],
    [
      '<thead><tr><td>Area<td>m<sup>2</sup></thead><tr><td>Hall<td>9',
      'Table. Area, m superscript 2 ¦ Area: Hall, m²: 9',
    ],
    ['<tr><th>Name<td>Ann<tr><th>Age<td><tr><th>Town<td>Ayr', 'Table. Name, Ann ¦ Age ¦ Town, Ayr'],
    [
      `${HEAD}<tr><td>Ayr<td><table><tr><td>3<td>4</table><td>1`,
      'Table. Port, High, Low ¦ Port: Ayr ¦ Table. High: 3, 4, Low: 1',
    ],
    [
      `<thead>${HEAD}</thead><tfoot><tr><th>All<th>most<th>least</tfoot><tr><td>Ayr<td>3`,
      'Table. Port, High, Low ¦ Port: All, High: most, Low: least ¦ Port: Ayr, High: 3',
    ],
    [
      `${HEAD}<tr><td>Ayr<td>3<tr><th>Mean<th>3<tr><th>East<th><tr><td>Leith<td>5`,
      'Table. Port, High, Low ¦ Port: Ayr, High: 3 ¦ Port: Mean, High: 3 ¦ East ¦ Port: Leith, High: 5',
    ],
    [
      `${HEAD}<tr><td>Ayr<td>3<tr><th>Lake<th>Depth<tr><td>Ness<td>9`,
      'Table. Port, High, Low ¦ Port: Ayr, High: 3 ¦ Lake, Depth ¦ Lake: Ness, Depth: 9',
    ],
    [
      '<tr><td><th>1990<tr><td>Ayr<td>3<tr><td><th>1990<tr><td>Oban<td>4<tr><td><th>2000<tr><td>Ayr<td>5',
      'Table. 1990 ¦ Ayr, 1990: 3 ¦ 1990 ¦ Oban, 1990: 4 ¦ 2000 ¦ Ayr, 5',
    ],
    [
      '<tr><th>10<sup>3</sup> kg<th>2<sup>k</sup><tr><td>5<td>8',
      'Table. 10 superscript 3 kg, 2 superscript k ¦ 10 superscript 3 kg: 5, 2 superscript k: 8',
    ],
    [`${HEAD}<tr><td>Ayr<td>•<td>• dry`, 'Table. Port, High, Low ¦ Port: Ayr, High: •, Low: dry'],
    ['<tr><td><p>Only a frame.</p><p>Truly.</p>', 'Only a frame. ¦ Truly.'],
    ['<tr><td><p>Green<p>Signed<td><p>Blue<p>Ratified', 'Table. Green ¦ Signed ¦ Blue ¦ Ratified'],
    ['<tr><td><img alt="A tick"><td>Done', 'Table. A tick, Done'],
  ])('%s', async (rows, speech) => expect(await said(htmlBookOf(`<table>${rows}</table>`))).toBe(speech));

  test('one that lays a page out is read as blocks, and a row is shown with its headers', async () => {
    expect(await said(htmlBookOf('<table role="presentation"><tr><td>Left<td>Right</table>'))).toBe('Left ¦ Right');
    expect(await shown(htmlBookOf(`<table>${HEAD}<tr><td>Ayr<td><td>1</table>`))).toBe(
      'Port | High | Low ¦ Port: Ayr | Low: 1',
    );
  });

  test('a long row is divided between its cells', async () => {
    const row = (tag, words) => `<tr>${Array.from({ length: 90 }, (_, index) => `<${tag}>${words}${index}`).join('')}`;
    const all = await utterances(htmlBookOf(`<table>${row('th', 'A rather long header ')}${row('td', '')}</table>`));
    expect(Math.max(...all.map(({ text }) => text.length))).toBeLessThan(600);
    expect(all.flatMap(({ text }) => text.match(/header (\d+): \1\b/g) ?? [])).toHaveLength(90);
  });
});

describe('page numbers, notes and asides', () => {
  const WAR =
    '<p>It ended after <pagenum>19</pagenum> 45 days<noteref idref="#n">12</noteref>, or so.<noteref>13</noteref> Peace came.</p><note id="n"><p>Roughly.</p></note>';
  test('are named, and leave their sentence in one piece when they are off', async () => {
    expect(await said(dtbookOf(WAR))).toBe(
      'It ended after ¦ Page 19 ¦ 45 days, note 12, or so. Note 13 ¦ Peace came. ¦ Note: Roughly.',
    );
    expect(await shown(dtbookOf(WAR))).toContain('45 days [12]');
    const off = ['readPageNumbers', 'readNotes'];
    expect(await said(dtbookOf(WAR), { off })).toBe('It ended after 45 days, or so. ¦ Peace came.');
  });

  test.each([
    ['<p>One ends. <pagenum>2</pagenum> Two starts.</p>', 'One ends. ¦ Two starts.'],
    ['<h2>A heading</h2><pagenum>2</pagenum><p>Two starts.</p>', 'A heading ¦ Two starts.'],
    ['<p>Over <pagenum>2</pagenum><pagenum>3</pagenum> two pages.</p>', 'Over two pages.'],
  ])('with page numbers off, %s', async (text, speech) => {
    expect(await said(dtbookOf(text), { off: ['readPageNumbers'] })).toBe(speech);
  });

  const BOX = `<sidebar><p>Boxed.</p><pagenum>7</pagenum><prodnote render="required">Needed.</prodnote>
    <imggroup><img alt="A bay"/><caption>Fig.</caption><prodnote render="optional">Waves.</prodnote></imggroup></sidebar>`;
  test.each([
    ['none', "Sidebar: Boxed. ¦ Page 7 ¦ Producer's note: Needed. ¦ Image: A bay ¦ Fig. ¦ Producer's note: Waves."],
    ['readSidebars', "Producer's note: Needed."],
    ['readPageNumbers', "Sidebar: Boxed. ¦ Producer's note: Needed. ¦ Image: A bay ¦ Fig. ¦ Producer's note: Waves."],
    ['readProducerNotes', "Sidebar: Boxed. ¦ Page 7 ¦ Producer's note: Needed. ¦ Image: A bay ¦ Fig."],
    ['readImages', "Sidebar: Boxed. ¦ Page 7 ¦ Producer's note: Needed. ¦ Fig."],
  ])('with %s off', async (name, speech) => expect(await said(dtbookOf(BOX), { off: [name] })).toBe(speech));

  test('no cue repeats what the book says, and a note reference is no power', async () => {
    const text = `<span class="page-normal">Page 3</span><div class="sidebar">Sidebar 1</div><p><img alt="Image of a bay"></p>
      <p>In 1912<sup><a class="noteref" href="#n">4</a></sup></p><p id="n">Cited.</p>`;
    expect(await said(htmlBookOf(text))).toBe('Page 3 ¦ Sidebar 1 ¦ Image of a bay ¦ In 1912, note 4 ¦ Note: Cited.');
  });
});

test('hidden text is not read, and a file name is no description', async () => {
  const text = `<p>It costs<b hidden> draft</b> 30<i style="color:red; DISPLAY : none">0</i>.</p>
    <div style="visibility:hidden"><p>Answer <img alt="B"></p></div><p aria-hidden="true">Ornament</p>
    <p><img alt="IMG_0042.JPG"><img alt="image"><img alt="Bild 3"><img alt="my scan.png"><img alt=""></p>
    <span class="page-normal" style="display:none">5</span>`;
  expect(await said(htmlBookOf(text))).toBe('It costs 30. ¦ Page 5');
});

test('a style sheet hides only what it hides on every screen', async () => {
  const files = htmlBookOf(`<p class="big answer">A</p><p id="key">B</p><p class="tip">C</p><div class="tip">One.</div>
    <p class="slide on">Two.</p><p class="wide">Three.</p><p class="paper">Four.</p><p class="inner">Five.</p>`);
  const head = `<head><link rel="stylesheet" href="css/S.css"/><link rel="stylesheet" href="gone.css"/>
    <style>#key, p.tip { visibility: hidden }</style><style media="print">.paper { display: none }</style></head>`;
  files.set('t.html', files.get('t.html').replace('<body', `${head}$&`));
  files.set(
    'css/s.css',
    `@charset "utf-8"; /* } */ .answer, .slide { color: red; display: none } .slide.on { display: block }
    @media (max-width: 9em) { .wide { display: none } } nav .inner { display: none }`,
  );
  expect(await said(files)).toBe('One. ¦ Two. ¦ Three. ¦ Four. ¦ Five.');
});

describe('languages', () => {
  const TEXT = `<p>She said <q lang="fra">bonne nuit</q>, and <i lang="en-GB">left</i>.</p>
    <div xml:lang="ger"><p>Erst. Dann <span lang="!?">so</span> <b lang="und">weiter</b>.</p><span class="page-normal">9</span></div>`;
  test('each passage has its own, with its own cues, and the root does not overrule the book', async () => {
    expect((await utterances(htmlBookOf(TEXT, 'eng-US'))).map(({ text, language }) => `${language} ${text}`)).toEqual([
      'en-US She said',
      'fr bonne nuit,',
      'en-US and left.',
      'de Erst.',
      'de Dann so weiter.',
      'de Seite 9',
    ]);
  });

  test('a closing mark stays with the words before it', async () => {
    expect(await said(htmlBookOf('<p>(<i lang="fr">oui</i>), then</p>'))).toBe('oui), ¦ then');
  });

  test("a column's header keeps its own language before each cell", async () => {
    const table = '<table><tr><th>German<th lang="fr">Français<tr><td lang="de">Hund<td lang="fr">chien</table>';
    const row = (await utterances(htmlBookOf(table))).slice(2).map(({ text, language }) => `${language} ${text}`);
    expect(row).toEqual(['en German:', 'de Hund', 'fr Français: chien']);
  });

  test('with no voice for it, a passage stays in its sentence', async () => {
    expect(await said(htmlBookOf(TEXT), { switchesTo: () => false })).toBe(
      'She said bonne nuit, and left. ¦ Erst. ¦ Dann so weiter. ¦ Page 9',
    );
  });
});

test.each([
  ['(eq (times 2 (minus x 1)) (minus y))', '2 times open bracket x minus 1 close bracket = minus y'],
  ['(divide (plus a 1) <pi/>)', 'Fraction a + 1 over π, end fraction'],
  ['(power (plus a b) 2)', 'Open bracket a + b close bracket to the power 2'],
  ['(root <degree>3</degree> x)', 'Root index 3, x'],
  ['(sin (factorial n))', 'sin open bracket n factorial close bracket'],
])('the content MathML %s is said as it is printed', async (formula, words) => {
  const markup = formula
    .replace(/\b\w\b/g, '<ci>$&</ci>')
    .replace(/\((\w+)/g, '<apply><$1/>')
    .replaceAll(')', '</apply>');
  expect(await said(dtbookOf(`<p><math>${markup}</math></p>`))).toBe(words);
});
