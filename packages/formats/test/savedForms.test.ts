import { describe, expect, test } from 'vitest';
import { syntheticPlan } from '../../../tools/daisy/synthetic';
import { epubFiles } from '../../../tools/documents';
import { filesOf, WRITERS } from '../../../tools/testing/books';
import { book, h1, par, read } from './support';

const PLAN = syntheticPlan({ hours: 0.01, sections: 3, phrases: 12, pages: 3 });

const inNames = (change) => (text) => text.replace(/<\/?\w[^>]*>/g, (tag) => tag.replace(/^<\S+|\s[\w:-]+="/g, change));

const FORMS = {
  'names in upper case': inNames((name) => name.toUpperCase()),
  'spaces after names in upper case': inNames((name) => name.toUpperCase().replace('=', ' = ')),
  'single quotes': (text) => text.replace(/="([^"]*)"/g, "='$1'"),
  'a line for each attribute': inNames((name) => name.replace(' ', '\r\n\t\t')),
  'character references in ids': (text) => text.replace(/ id="(\w)/g, (_, letter) => ` id="&#${letter.charCodeAt(0)};`),
  'an editor’s remarks': (text) => text.replace(/<\/(par|p|navPoint)>/g, '$&<?remark text="is <b> right?"?>'),
  'an address in a SMIL file’s head': (text) =>
    text.replace(/<smil[^>]*>/, '$&<head><metadata>See https://example.org/?book=1</metadata></head>'),
};

describe.each(Object.entries(WRITERS))('a %s book', (_, write) => {
  test.each(Object.entries(FORMS))('reads the same with %s', async (__, change) => {
    const files = filesOf(PLAN, write);
    const saved = new Map([...files].map(([name, text]) => [name, change(text)]));
    expect(saved).not.toEqual(files);
    expect((await read(saved)).contents).toEqual((await read(files)).contents);
  });
});

describe('a text in Windows-1252', () => {
  const bookWith = (start, meta = '') =>
    book(par('h'), null, {
      'ncc.html': `<html><head>${meta}</head><body>${h1('s.smil#h')}</body></html>`,
      't.html': Buffer.from(`${start}<html><body><p id="h">Smörgås</p></body></html>`, 'latin1'),
    });

  test.each([
    ['after a blank line', bookWith('\r\n<?xml version="1.0" encoding="windows-1252"?>')],
    ['only in the NCC', bookWith('', '<meta name="ncc:charset" content="windows-1252"/>')],
  ])('may be declared %s', async (_, files) => {
    expect(await read(files)).toMatchObject({ sentences: ['Smörgås'], warnings: [] });
  });

  test('that is declared nowhere warns of the letters that it loses', async () => {
    expect((await read(bookWith(''))).contents.metadata.warnings).toEqual([{ code: 'undecoded-characters', count: 2 }]);
    const epub = [...epubFiles('Food', [['Smörgås']])].map(([name, text]) => [name, Buffer.from(text, 'latin1')]);
    expect((await read(new Map(epub))).warnings).toEqual(['undecoded-characters']);
  });
});

test('an NCC that was saved as UTF-8 and still says UTF-16 is read', async () => {
  const ncc = `<html><head><meta name="ncc:charset" content="utf-16"/></head><body>${h1('s.smil#h', 'Ö')}</body></html>`;
  expect((await read(book(par('h'), '<p id="h">Ö</p>', { 'ncc.html': ncc }))).headings).toEqual([[1, 'Ö', 'Ö']]);
});

test('an entity may be made of earlier ones, but not without end', async () => {
  const levels = Array.from({ length: 12 }, (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`);
  const entities = `<!ENTITY e0 "Acme"><!ENTITY full "&e0; Press">${levels.join('')}`;
  const text = `<!DOCTYPE html [${entities}]><html><body><p id="h">By &full;.</p></body></html>`;
  expect((await read(book(par('h'), null, { 't.html': text }))).sentences).toEqual(['By Acme Press.']);
});
