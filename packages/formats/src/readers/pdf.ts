import { BookError, checkLimit, type BookMetadata } from '@daisy-player/book';
import { report, reporting } from '@daisy-player/support';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { TextFlow } from '../flow';
import { tidy } from '../markup/decode';
import { textMetadata, warningsOf } from '../metadata';
import type { FileEntry, ReadOptions, SourceFiles } from '../source';
import { TextCollector } from '../text/collector';
import { addWrappedLines } from '../text/lines';
import { loadPdfEngine } from './pdfEngine';

type OutlineItem = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}]/gu, '');

async function linesOf(pdf: PDFDocumentProxy, pageNumber: number): Promise<string[]> {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  page.cleanup();
  return items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('')
    .split('\n');
}

/** The outline's entries, each with the index of its page. One that leads nowhere is left out. */
async function headingsOf(pdf: PDFDocumentProxy, items: OutlineItem[], level = 1) {
  const headings: { label: string; level: number; page: number }[] = [];
  for (const { title, dest, items: below } of items) {
    const [place] = (typeof dest === 'string' ? await pdf.getDestination(dest) : dest) ?? [];
    const page: unknown =
      typeof place === 'object' && place
        ? await pdf.getPageIndex(place).catch(reporting('Finding a PDF heading', null))
        : place;
    if (typeof page === 'number') headings.push({ label: tidy(title), level, page });
    headings.push(...(await headingsOf(pdf, below, level + 1)));
  }
  return headings;
}

async function readPages(
  pdf: PDFDocumentProxy,
  source: string,
  { fileName, pace, write }: ReadOptions,
): Promise<BookMetadata> {
  const labels = await pdf.getPageLabels();
  const outline = await headingsOf(pdf, (await pdf.getOutline()) ?? []);
  const out = new TextCollector();
  let unreadable = 0;

  for (let index = 0; index < pdf.numPages; index++) {
    await pace((0.9 * index) / pdf.numPages);
    const lines = await linesOf(pdf, index + 1).catch((error: unknown) => {
      report('Reading a PDF page', error);
      unreadable++;
      return [];
    });
    const pageStart = out.length;
    const lineStarts: number[] = [];
    out.pages.push({ label: labels?.[index] || String(index + 1), offset: pageStart });
    addWrappedLines(out, lines, () => lineStarts.push(out.length));

    // A heading is at the line that says it, or else at the top of its page.
    let from = 0;
    for (const { label, level } of outline.filter(({ page }) => page === index)) {
      const found = lines.findIndex((line, at) => at >= from && lettersOf(line) === lettersOf(label));
      from = Math.max(from, found + 1);
      out.headings.push({ label, level, offset: lineStarts[found] ?? pageStart });
    }
  }

  const { Title, Author, Language } = (await pdf.getMetadata()).info as Record<string, string | null | undefined>;
  const credits = { title: Title ?? '', authors: [Author ?? ''], language: Language ?? '' };
  const metadata = textMetadata('pdf', credits, fileName, warningsOf({ 'missing-sections': unreadable }));
  const flow = new TextFlow(metadata.language, write);
  await flow.endSection(source, out.finish());
  await flow.finish();
  return metadata;
}

export async function readPdf(files: SourceFiles, file: FileEntry, options: ReadOptions): Promise<BookMetadata> {
  checkLimit('pdfBytes', file.size);
  const { getDocument } = await loadPdfEngine();
  const task = getDocument({
    data: new Uint8Array(await files.read(file.path)),
    BinaryDataFactory: class {
      async fetch({ kind, filename }: { kind: string; filename: string }) {
        if (kind !== 'cMapUrl') throw new Error('Reading text needs no fonts or decoders');
        return options.characterMap(filename);
      }
    },
    useWorkerFetch: false,
    useWasm: false,
    useSystemFonts: false,
    disableFontFace: true,
    isOffscreenCanvasSupported: false,
    isImageDecoderSupported: false,
    verbosity: 0,
  });
  try {
    return await readPages(await task.promise, file.path, options);
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') throw new BookError('protected');
    throw error;
  } finally {
    await task.destroy();
  }
}
