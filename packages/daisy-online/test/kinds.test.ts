import { describe, expect, test } from 'vitest';
import { browse, codeOf, GIFT, LOAN } from './support';

async function withNoSizes() {
  const patron = await browse();
  for (const book of patron.service.lender.books) book.sloppy = true;
  return patron;
}

describe.each([
  ['ncc.html', LOAN],
  ['content.html', LOAN],
  ['.smil', LOAN],
  ['.xml', GIFT],
  ['.opf', GIFT],
  ['.ncx', GIFT],
  ['.mp3', GIFT],
])('with no sizes, in place of %s', (ending, id) => {
  test.each(['noticePage', 'errorText', 'emptyReply'])('%s is refused, and passes if it comes once', async (fault) => {
    const { service, shelf, flawsIn } = await withNoSizes();
    let left = Infinity;
    service.onFile = (name) => (name.endsWith(ending) && left-- > 0 ? fault : undefined);
    expect(await codeOf(shelf.download(id))).toBe('wrongFile');
    left = 1;
    await shelf.download(id);
    expect(flawsIn(id)).toEqual([]);
  });
});

const FILLER = `<style>${'p{}'.repeat(30_000)}</style>`;

test.each([
  ['in UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['with no links to its SMIL', (text) => text.replace(/ href="[^"]*"/g, '')],
  ['in capitals, with no quotes', (text) => text.replace(/ href="[^"]*"|"/g, '').toUpperCase()],
  ['with a long head', (text) => text.replace('</head>', `${FILLER}</head>`)],
])("with no sizes, a book's text %s is taken", async (_, resave) => {
  const { shelf, filesOf, flawsIn } = await withNoSizes();
  filesOf(LOAN).set('content.html', resave(String(filesOf(LOAN).get('content.html'))));
  await shelf.download(LOAN);
  expect(flawsIn(LOAN)).toEqual([]);
});

test.each([
  ['content.html', `<html><head><script src="site.js"></script>${FILLER}</head><body>Not found</body></html>`],
  ['about.html', '<html><form><INPUT id="p" TYPE=password></form>'],
  ['s1.smil', '<?xml version="1.0"?><Error><Code>AccessDenied</Code></Error>'],
])('with no sizes, a host that has a page or message of its own as %s is refused', async (name, text) => {
  const { shelf, filesOf } = await withNoSizes();
  filesOf(LOAN).set(name, text);
  expect(await codeOf(shelf.download(LOAN))).toBe('wrongFile');
});

test('a file of just its listed size is taken, whatever it holds', async () => {
  const { shelf, filesOf, flawsIn, row } = await browse();
  filesOf(LOAN).set('readme.txt', '<html><p>About this book</p></html>').set('unused.mp3', '');
  await shelf.download(LOAN);
  expect(row(LOAN).state).toBe('downloaded');
  expect(flawsIn(LOAN)).not.toContain('readme.txt');
});
