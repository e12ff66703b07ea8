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
  return wordFiles(body.join(''));
}

/** A Word file with this body. `parts` has the content of `styles`, `numbering`, `footnotes` and the like. */
export function wordFiles(body: string, parts: Record<string, string> = {}): BookFiles {
  const base = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const link = (type: string, target = `${type}.xml`) =>
    `<Relationship Id="${type}" Type="${base}/${type}" Target="${target}"/>`;
  const links = Object.keys(parts).map((type) => link(type));
  return new Map([
    ['[Content_Types].xml', '<Types/>'],
    ['_rels/.rels', `<Relationships>${link('officeDocument', 'word/document.xml')}</Relationships>`],
    ['word/_rels/document.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
    ['word/document.xml', `<w:document><w:body>${body}</w:body></w:document>`],
    ...Object.entries(parts).map(([type, xml]): [string, string] => [
      `word/${type}.xml`,
      `<w:${type}>${xml}</w:${type}>`,
    ]),
  ]);
}

/** In ASCII. A line with no height of its own, in points from the foot of the page, is set below the last. */
export type PdfLine = string | { text: string; x?: number; y?: number; size?: number };

export interface PdfExtras {
  title?: string;
  /** A view is a destination without its page, such as `/XYZ 20 700 0`. */
  outline?: { label: string; page: number; view: string }[];
  /** The size of the picture that a page shows, in bytes. 0 for none. */
  pictureBytes?(pageIndex: number): number;
  /** More operations for each page. */
  drawing?: string;
}

const pdfString = (text: string) => `(${text.replace(/[\\()]/g, '\\$&')})`;
const pdfStream = (data: string, entries = '') => `<<${entries}/Length ${data.length}>>\nstream\n${data}\nendstream`;

function pdfText(lines: PdfLine[]): string {
  let height = 780;
  const operations = lines.map((line) => {
    const { text, x = 20, y = height - 10, size = 8 } = typeof line === 'string' ? { text: line } : line;
    return `BT /F1 ${size} Tf ${x} ${(height = y)} Td ${pdfString(text)}Tj ET`;
  });
  return operations.join('\n');
}

/** A PDF with each list of lines on a page of its own. */
export function pdfBytes(
  pages: PdfLine[][],
  { title = '', outline = [], pictureBytes, drawing = '' }: PdfExtras = {},
): Uint8Array {
  const pageAt = (index: number, part = 0) => `${6 + 3 * index + part} 0 R`;
  const entryAt = (index: number) => pageAt(pages.length, index);
  const objects = [
    '<</Type/Catalog/Pages 2 0 R/Outlines 5 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, index) => pageAt(index)).join(' ')}]>>`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    `<</Title${pdfString(title)}>>`,
    `<</Type/Outlines${outline.length > 0 ? `/First ${entryAt(0)}` : ''}>>`,
    ...pages.flatMap((lines, index) => {
      const width = pictureBytes?.(index) ?? 0;
      const resources = `<</Font<</F1 3 0 R>>/XObject<</I ${pageAt(index, 2)}>>>>`;
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Resources${resources}/Contents ${pageAt(index, 1)}>>`,
        pdfStream(`${width > 0 ? '/I Do ' : ''}${drawing} ${pdfText(lines)}`),
        pdfStream(
          'x'.repeat(width || 1),
          `/Subtype/Image/Width ${width || 1}/Height 1/ColorSpace/DeviceGray/BitsPerComponent 8`,
        ),
      ];
    }),
    ...outline.map(({ label, page, view }, index) => {
      const next = index + 1 < outline.length ? `/Next ${entryAt(index + 1)}` : '';
      return `<</Title${pdfString(label)}/Parent 5 0 R${next}/Dest[${pageAt(page)}${view}]>>`;
    }),
  ];
  let pdf = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return new TextEncoder().encode(
    `${pdf}${table}trailer\n<</Size ${objects.length + 1}/Root 1 0 R/Info 4 0 R>>\nstartxref\n${pdf.length}\n%%EOF`,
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
