import { escapeUTF8 } from 'entities/escape';
import type { BookFiles } from './daisy/plan';

// Small writers of the other formats, for tests and the benchmark. A chapter is a list of paragraphs.

const headingOf = (index: number) => `Chapter ${index + 1}`;

export function epubFiles(title: string, chapters: string[][]): BookFiles {
  const page = (body: string) =>
    `<html xmlns="http://www.w3.org/1999/xhtml"><head><title/></head><body>${body}</body></html>`;
  const each = (write: (index: number) => string) => chapters.map((_, index) => write(index)).join('');
  const items = each((index) => `<item id="c${index}" href="c${index}.xhtml" media-type="application/xhtml+xml"/>`);
  const links = each((index) => `<li><a href="c${index}.xhtml">${headingOf(index)}</a></li>`);
  return new Map([
    ['mimetype', 'application/epub+zip'],
    [
      'META-INF/container.xml',
      '<container><rootfiles><rootfile full-path="book/package.opf"/></rootfiles></container>',
    ],
    [
      'book/package.opf',
      `<package><metadata><dc:title>${escapeUTF8(title)}</dc:title><dc:language>en</dc:language></metadata>
       <manifest><item id="nav" href="nav.xhtml" properties="nav"/>${items}</manifest>
       <spine>${each((index) => `<itemref idref="c${index}"/>`)}</spine></package>`,
    ],
    ['book/nav.xhtml', page(`<nav epub:type="toc"><ol>${links}</ol></nav>`)],
    ...chapters.map((paragraphs, index): [string, string] => [
      `book/c${index}.xhtml`,
      page(`<h1>${headingOf(index)}</h1>${paragraphs.map((text) => `<p>${escapeUTF8(text)}</p>`).join('')}`),
    ]),
  ]);
}

export function docxFiles(chapters: string[][]): BookFiles {
  const paragraph = (text: string, properties = '') =>
    `<w:p>${properties}<w:r><w:t>${escapeUTF8(text)}</w:t></w:r></w:p>`;
  const body = chapters.flatMap((paragraphs, index) => [
    paragraph(headingOf(index), '<w:pPr><w:outlineLvl w:val="0"/></w:pPr>'),
    ...paragraphs.map((text) => paragraph(text)),
  ]);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/officeDocument';
  return new Map([
    ['[Content_Types].xml', '<Types/>'],
    ['_rels/.rels', `<Relationships><Relationship Id="r1" Type="${type}" Target="word/document.xml"/></Relationships>`],
    ['word/document.xml', `<w:document><w:body>${body.join('')}</w:body></w:document>`],
  ]);
}

/** A PDF with each list of ASCII lines on a page of its own. */
export function pdfBytes(pages: string[][]): Uint8Array {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, index) => `${4 + 2 * index} 0 R`).join(' ')}]>>`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    ...pages.flatMap((lines, index) => {
      const text = `BT /F1 8 Tf 10 TL 20 780 Td ${lines.map((line) => `(${line.replace(/[\\()]/g, '\\$&')})'`).join(' ')} ET`;
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Resources<</Font<</F1 3 0 R>>>>/Contents ${5 + 2 * index} 0 R>>`,
        `<</Length ${text.length}>>\nstream\n${text}\nendstream`,
      ];
    }),
  ];
  let pdf = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return new TextEncoder().encode(
    `${pdf}${table}trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${pdf.length}\n%%EOF`,
  );
}

const FRAME_BYTES = 96;
const FRAME_MS = 24;

/** An MP3 file of silence, at 32 kbit/s. */
export function silentMp3(durationMs: number): Uint8Array {
  const bytes = new Uint8Array(Math.ceil(durationMs / FRAME_MS) * FRAME_BYTES);
  for (let offset = 0; offset < bytes.length; offset += FRAME_BYTES) bytes.set([0xff, 0xfb, 0x14, 0xc0], offset);
  return bytes;
}
