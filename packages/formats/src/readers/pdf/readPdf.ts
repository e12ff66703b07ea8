import { checkLimit, type BookMetadata } from '@daisy-player/book';
import { TextFlow } from '../../flow';
import { textMetadata, warningsOf } from '../../metadata';
import type { FileEntry, ReadOptions, SourceFiles } from '../../source';
import { TextCollector } from '../../text/collector';
import { loadEngine } from './engine';
import { readOutline } from './outline';
import { PageWriter } from './pageWriter';
import { PdfFile } from './pdfFile';

export async function readPdf(files: SourceFiles, file: FileEntry, options: ReadOptions): Promise<BookMetadata> {
  checkLimit('pdfBytes', file.size);
  let done = 0;
  const breathe = () => options.pace(done);
  const pdf = new PdfFile(await loadEngine(), files, file, options.characterMap, breathe);
  try {
    const { count, labels, outline, info } = await pdf.ask(async (opened) => ({
      count: opened.numPages,
      labels: await opened.getPageLabels(),
      outline: await readOutline(opened, breathe),
      info: (await opened.getMetadata()).info as Record<string, string | null | undefined>,
    }));
    const credits = { title: info.Title ?? '', authors: [info.Author ?? ''], language: info.Language ?? '' };
    const metadata = textMetadata('pdf', credits, options.fileName);

    const [out, flow] = [new TextCollector(), new TextFlow(metadata.language, options.write)];
    const labelOf = (index: number) => labels?.[index] || String(index + 1);
    const writer = new PageWriter(out, labelOf, outline, () => flow.drain(out).then(breathe));
    let damaged = 0;
    for (let index = 0; index < count; index++) {
      done = index / count;
      await breathe();
      const page = await pdf.page(index);
      if (!page) damaged++;
      await writer.add(page ?? { index, lines: [], transform: [], height: 0, hasPicture: false });
    }
    await writer.end();
    await flow.endSection(file.path, out.finish());
    await flow.finish();

    // Printed books have a few blank pages, and nothing is missing from those.
    const { all, withPicture } = writer.empty;
    const warnings = warningsOf({
      'missing-sections': damaged,
      'pages-without-text': 2 * all > count ? all - damaged : withPicture,
    });
    return { ...metadata, warnings };
  } finally {
    await pdf.close();
  }
}
