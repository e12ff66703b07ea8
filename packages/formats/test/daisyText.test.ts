import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyPlan, filesOf, WRITERS } from '../../../tools/testing/books';
import { audio, book, h1, ncc, par, read } from './support';

const pars = (...ids) => ids.map((id) => par(id)).join('');
const sentencesOf = async (...parts) => (await read(book(...parts))).sentences;

test('text that no par points at is spoken after the text before it, and nested targets once', async () => {
  const text =
    '<p>Lead.</p><h1 id="h">One</h1><p>Loose.</p><div id="d"><p id="a">First.</p>Between.<p id="b">Second.</p></div><p>Tail.</p>';
  expect(await sentencesOf(pars('h', 'd', 'a', 'missing', 'b'), text)).toEqual([
    'Lead.',
    'One',
    'Loose.',
    'First.',
    'Between.',
    'Second.',
    'Tail.',
  ]);
});

test('a note is read where the SMIL has it, each time that it is cited', async () => {
  const note = par('n', '', 'system-required="footnote-on"');
  const text = '<p id="h">One.</p><p id="b">Two.</p><p id="n">The note.</p>';
  expect(await sentencesOf(par('h') + note + par('b') + note, text)).toEqual([
    'One.',
    '[The note.]',
    'Two.',
    '[The note.]',
  ]);
});

test('a page number in mid-sentence loses no words, and its tail is not skippable', async () => {
  const text =
    '<p id="h">The words before the number <span class="page-normal" id="p">12</span> and the words after it.</p>';
  const navigation = ncc(`${h1('s.smil#h')}<span class="page-normal"><a href="s.smil#p">12</a></span>`);
  const narrated = par('h', audio(0, 2)) + par('p', audio(2, 3)) + par('h', audio(3, 5));
  const result = await read(book(narrated, text, { 'ncc.html': navigation }));
  expect(result.sentences).toEqual(['The words before the number', '[12]', 'and the words after it.']);
  // The narration after the number must not lead past its words in text mode.
  expect(result.contents.clips[2].bookChar).toBeLessThanOrEqual(result.contents.segments[2].bookChar);
});

test('word-level synchronisation still gives whole sentences, each at its first word', async () => {
  const words = ['Narrated', 'word', 'by', 'word.', 'Then', 'another', 'one.'];
  const ids = words.map((_, index) => (index ? `w${index}` : 'h'));
  const text = `<p>${words.map((word, index) => `<span id="${ids[index]}">${word}</span>`).join(' ')}</p>`;
  const { sentences, contents } = await read(
    book(ids.map((id, index) => par(id, audio(index, index + 1))).join(''), text),
  );
  expect(sentences).toEqual(['Narrated word by word.', 'Then another one.']);
  expect(contents.segments.map(({ bookMs }) => bookMs)).toEqual([0, 4000]);
});

test('descriptions and maths alternatives are spoken; ruby, scripts and styles are not', async () => {
  const text = `<style>p{}</style><p id="h">See<img alt="a cat &amp; dog"/>and <m:math alttext="x squared"><m:mi>x</m:mi></m:math>
    or <math><mi>y</mi><mo>+</mo><annotation>y+</annotation></math><script>go()</script> <ruby>漢<rt>かん</rt></ruby>字.</p>`;
  expect(await sentencesOf(pars('h'), text)).toEqual(['See a cat & dog and x squared or y + 漢字.']);
});

test('malformed text, and the entities of a DOCTYPE, lose nothing', async () => {
  const text = `<!-- first --><?xml version="1.0"?><!DOCTYPE html [<!ENTITY me "the author">]><html><head><title>T</title>
    <body><?xml ver><p id="h">By &me;<hr><b>Crossed <i>tags</b> here</i> & a < b.<td>Cell<td>Next`;
  expect(await sentencesOf(pars('h'), null, { 't.html': text })).toEqual([
    'By the author',
    'Crossed tags here & a < b.',
    'Cell',
    'Next',
  ]);
});

test('a long text loses nothing between its chunks, and one that was cut short says so', async () => {
  const text = `<!DOCTYPE html [<!ENTITY me "é">]><html><body>${'<h2>a &me; &amp; e\u0301 漢</h2>'.repeat(20_000)}<p id="h">End.</p></body></html>`;
  const whole = await read(book(pars('h'), null, { 't.html': text }));
  expect([new Set(whole.sentences), whole.warnings]).toEqual([new Set(['a é & é 漢', 'End.']), []]);
  expect((await read(book(pars('h'), null, { 't.html': text.slice(0, 900) }))).warnings).toEqual(['missing-text']);
});

test('a file of headings alone is not text, and with no audio left the text is the book', async () => {
  const headingsOnly = book(par('h', audio(0, 60)), '<h1 id="h">One</h1>');
  expect(await read(headingsOnly)).toMatchObject({ kind: 'daisyAudio', sentences: [] });
  const noAudio = book(par('h', audio(0, 1, 'gone.mp3')), '<p id="h">Some words.</p>');
  expect(await read(noAudio)).toMatchObject({ kind: 'daisyText', clips: [], warnings: ['no-audio'] });
  expect(await read(book(par('h', audio(0, 1)), null))).toMatchObject({
    kind: 'daisyAudio',
    warnings: ['missing-text'],
  });
});

test('a DAISY 3 book with no SMIL is read from its DTBook', async () => {
  const result = await read({
    'b.opf': '<package><manifest><item id="t" href="t.xml"/></manifest><spine><itemref idref="t"/></spine></package>',
    't.xml':
      '<dtbook><book><level1><pagenum>3</pagenum><h1>One</h1><poem><title>A <em>verse</em></title></poem></level1></book></dtbook>',
  });
  expect(result).toMatchObject({
    kind: 'daisyText',
    title: 'name',
    sentences: ['[3]', 'One', 'A verse'],
    headings: [[1, 'One', 'One']],
    pages: [['3', '3']],
  });
});

const utf16 = (text) => Buffer.from(`\ufeff${text.replace('utf-8', 'utf-16')}`, 'utf16le');
const latin1 = (text) =>
  text.replace('utf-8', 'windows-1252').replace(/[^\0-\xff]/gu, (letter) => `&#${letter.codePointAt(0)};`);
const SAVINGS = {
  clean: (text) => text,
  crlf: (text) => text.replaceAll('\n', '\r\n'),
  cr: (text) => text.replaceAll('\n', '\r'),
  bom: (text) => `\ufeff${text}`,
  utf16,
  utf16be: (text) => utf16(text).swap16(),
  windows1252: (text) => Buffer.from(latin1(text), 'latin1'),
};

describe.each(Object.entries(WRITERS))('generated %s books', (_, write) => {
  test('read back exactly, however their files were saved', async () => {
    const property = fc.asyncProperty(anyPlan, fc.constantFrom(...Object.keys(SAVINGS)), async (plan, saving) => {
      const result = await read(
        new Map([...filesOf(plan, write)].map(([name, text]) => [name, SAVINGS[saving](text)])),
      );
      let ms = 0;
      const phrases = plan.sections.flat().map((phrase) => {
        const startMs = ms;
        for (const { beginMs, endMs } of phrase.clips) ms += endMs - beginMs;
        return { ...phrase, startMs };
      });
      const ofKind = (wanted) => phrases.filter(({ kind }) => kind === wanted);
      expect(result).toMatchObject({
        kind: 'daisyDual',
        warnings: [],
        clips: phrases.flatMap(({ clips }) => clips.map(({ file, beginMs, endMs }) => [file, beginMs, endMs])),
        sentences: phrases.map(({ kind, text }) => (kind === 'page' || kind === 'note' ? `[${text}]` : text)),
        headings: ofKind('heading').map(({ level, text, startMs }) => [level, text, startMs]),
        pages: ofKind('page').map(({ text, startMs }) => [text, startMs]),
      });
      expect(result.contents.segments.map(({ bookMs }) => bookMs)).toEqual(phrases.map(({ startMs }) => startMs));
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});
