import { expect, test } from 'vitest';
import { dtbookOf } from '../../../tools/testing/markup';
import { listen } from './listen';
import { audio, book, h1, ncc, par, read, smil } from './support';

/** Each span's kind, seconds and words. */
function spansOf({ contents: { spans, segments } }) {
  const text = segments.map(({ sentenceText }) => sentenceText).join('');
  return spans.map(({ kind, required, startMs, endMs, startChar, endChar }) =>
    `${required ? 'required ' : ''}${kind} ${startMs / 1000}-${endMs / 1000} ${text.slice(startChar, endChar)}`
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

/** Pars of a second each. An entry is an id, with the par's attributes after a space, or else markup to put between. */
function narrated(...entries) {
  let second = 0;
  return entries
    .map((entry) => {
      const [id, ...attributes] = entry.split(' ');
      return entry.startsWith('<') ? entry : par(id, audio(second, ++second), attributes.join(' '));
    })
    .join('');
}

const LONG = '<p>Enough words for this to count as a book with its full text.</p>';

test('an audio-only book has spans from its SMIL, and from its NCC where the SMIL is silent', async () => {
  const entry = (kind, id) => `<span class="${kind}"><a href="s.smil#${id}">1</a></span>`;
  const listed =
    entry('noteref', 'r') +
    entry('sidebar', 'a') +
    entry('optional-prodnote', 'o') +
    entry('sidebar', 'gone') +
    entry('noteref', 'long');
  const pars =
    narrated(
      'h',
      'r',
      'n system-required="footnote-on"',
      'a system-required="sidebar-on"',
      'b system-required="sidebar-on"',
      'o',
    ) + par('long', audio(6, 30));
  const result = await read(book(pars, null, { 'ncc.html': ncc(h1('s.smil#h') + listed) }));
  expect(spansOf(result)).toEqual(['noteReference 1-2', 'note 2-3', 'sidebar 3-5', 'producerNote 5-6']);
});

test('DAISY 3 names them by class, by test, or by what the NCX says that a test means', async () => {
  const files = dtbookOf('');
  files.set('a.mp3', 'sound');
  files.set(
    'b.ncx',
    files.get('b.ncx').replace('<navMap>', '<head><smilCustomTest id="t1" bookStruct="OPTIONAL_SIDEBAR"/></head>$&'),
  );
  const reference = `<par customTest="noteref"><a href="#n">${audio(20, 21)}</a></par>`;
  const pars = narrated(
    'h',
    '<seq customTest="t1"><seq class="table">',
    'a',
    'p customTest="pagenum"',
    'b',
    '</seq>',
    'i class="img"',
    '</seq>',
    reference,
    'q class="prodnote"',
    '<seq id="n" class="note">',
    'c',
    '</seq>',
  );
  const result = await read(files.set('s.smil', smil(pars)));
  expect(spansOf(result)).toEqual([
    'sidebar 1-5',
    'table 1-4',
    'pageNumber 2-3',
    'image 4-5',
    'noteReference 5-6',
    'required producerNote 6-7',
    'note 7-8',
  ]);
  expect(result.contents.spans.map(({ noteName }) => noteName).filter(Boolean)).toEqual(['s.smil#n', 's.smil#n']);
});

test('what both the SMIL and the text name is one span, and the text knows which are required', async () => {
  const text = `<h1 id="h">One</h1><div class="sidebar"><p id="a">First.</p><p id="b">Second.</p></div>
    <div class="sidebar" id="c">Other.</div><div class="required-prodnote" id="d">Needed.</div>${LONG}`;
  const on = 'system-required="sidebar-on"';
  const result = await read(
    book(narrated('h', `a ${on}`, `b ${on}`, `c ${on}`, 'd system-required="prodnote-on"'), text),
  );
  expect(spansOf(result)).toEqual([
    'sidebar 1-3 First. Second.',
    'sidebar 3-4 Other.',
    'required producerNote 4-5 Needed.',
  ]);
});

test('a note that is read in mid-sentence lies inside its list, and the sentence is whole without it', async () => {
  const text = `<h1 id="h">One</h1><ol><li><span id="a">Sing it</span><a id="r" class="noteref" href="#n">1</a>
    <span id="b">once more.</span></li></ol><p id="z">End.</p>${LONG}<div class="notebody" id="n">Loudly.</div>`;
  const result = await read(
    book(narrated('h', 'a', 'r system-required="footnote-on"', 'n system-required="footnote-on"', 'b', 'z'), text),
  );
  expect(spansOf(result)).toEqual(['list 1-5 Sing it 1 Loudly. once more.', 'noteReference 2-3 1', 'note 3-4 Loudly.']);
  const [, sentence] = await listen(result.contents, { off: ['readNotes'] });
  expect(sentence.utterances).toEqual([{ text: '1. Sing it once more.', language: null }]);
});

test('a sidebar that the reading order leaves and comes back to does not take in the text between', async () => {
  const text = `<h1 id="h">One</h1><p id="m">Main.</p>${LONG}<div class="sidebar"><p id="a">First.</p><p id="b">Second.</p></div>`;
  expect(spansOf(await read(book(narrated('h', 'a', 'm', 'b'), text)))).toEqual([
    'sidebar 1-2 First.',
    'sidebar 3-4 Second.',
  ]);
});

test('a table that crosses SMIL files is one span, and a page that only the NCC names is a page number', async () => {
  const text = `<h1 id="h">One</h1><table><tr><td id="a">A</td></tr><tr><td id="b">B</td></tr></table><p id="p">7</p><p id="z">End.</p>${LONG}`;
  const navigation = ncc(`${h1('s.smil#h')}${h1('z.smil#b')}<span class="page-normal"><a href="z.smil#p">7</a></span>`);
  const result = await read(
    book(narrated('h', 'a'), text, { 'ncc.html': navigation, 'z.smil': smil(narrated('b', 'p', 'z')) }),
  );
  expect(spansOf(result)).toEqual(['table 1-3 A B', 'pageNumber 3-4 7']);
});

test("the text ends a table whose seq is left open, and a sidebar's seq adds its loose words to it", async () => {
  const text = `<h1 id="h">One</h1><table><tr><td id="a">A</td><td>B</td></tr></table><p id="m">Main.</p>
    <div class="sidebar" id="b">Boxed.</div><p id="c">Source.</p><p id="z">End.</p>${LONG}`;
  const pars = narrated(
    'h',
    '<seq class="table">',
    'a',
    'm',
    '</seq><seq customTest="sidebar">',
    'b',
    'c',
    '</seq>',
    'z',
  );
  expect(spansOf(await read(book(pars, text)))).toEqual(['table 1-2 A B', 'sidebar 3-5 Boxed. Source.']);
});

test('paragraphs start at blocks, and neither at a page number nor after one in mid-block', async () => {
  const text =
    '<p>A one. A <pagenum>1</pagenum> two. <pagenum>2</pagenum> A three.</p><pagenum>3</pagenum><p>B one.</p>';
  const { segments } = (await read(dtbookOf(text))).contents;
  expect(segments.map(({ sentenceText, opens }) => `${opens} ${sentenceText.trim()}`)).toEqual([
    'paragraph One',
    'paragraph A one.',
    'sentence A',
    'sentence 1',
    'nothing two.',
    'sentence 2',
    'sentence A three.',
    'sentence 3',
    'paragraph B one.',
  ]);
});
