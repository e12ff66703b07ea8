// Small books written as markup, for tests of what the text means.

export const ncc = (body, head = '') =>
  `<html><head><meta name="dc:title" content="Book"/>${head}</head><body>${body}</body></html>`;

/** A DAISY 3 text book of one section. `body` is DTBook, and follows the heading "One". */
export function dtbookOf(body, language = 'en') {
  return new Map([
    [
      'b.opf',
      `<package><metadata><dc:Title>Book</dc:Title><dc:Language>${language}</dc:Language></metadata><manifest>
      <item id="n" href="b.ncx"/><item id="s" href="s.smil"/></manifest><spine><itemref idref="s"/></spine></package>`,
    ],
    [
      'b.ncx',
      '<ncx><navMap><navPoint><navLabel><text>One</text></navLabel><content src="s.smil#h"/></navPoint></navMap></ncx>',
    ],
    ['s.smil', '<smil><body><par id="h"><text src="b.xml#h"/></par></body></smil>'],
    ['b.xml', `<dtbook xml:lang="da"><book><level1><h1 id="h">One</h1>${body}</level1></book></dtbook>`],
  ]);
}

/** The same in DAISY 2.02, where `body` is HTML. */
export function htmlBookOf(body, language = 'en') {
  return new Map([
    ['ncc.html', ncc('<h1><a href="s.smil#h">One</a></h1>', `<meta name="dc:language" content="${language}"/>`)],
    ['s.smil', '<smil><body><par id="h"><text src="t.html#h"/></par></body></smil>'],
    ['t.html', `<html lang="da"><body lang="fi"><h1 id="h">One</h1>${body}</body></html>`],
  ]);
}
