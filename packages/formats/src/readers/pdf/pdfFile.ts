import { BookError } from '@daisy-player/book';
import { createQueue, report } from '@daisy-player/support';
import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import type { FileEntry, ReadOptions, SourceFiles } from '../../source';
import type { Engine } from './engine';
import { linesOf, type PdfPage } from './pageLines';

const MB = 2 ** 20;

/** A larger file is mostly pictures, and is fetched in pieces small enough to leave those out. */
const SMALL_FILE_BYTES = 24 * MB;
const SMALL_CHUNK_BYTES = 8192;

/** pdf.js keeps all that it has fetched, so the file is opened afresh after this much. */
const MAX_HELD_BYTES = 32 * MB;

/** It asks for more at once only to search a whole file whose index is broken. */
const MAX_REQUEST_BYTES = 32 * MB;

/** Rules and frames take fewer strokes than this, and words that are drawn as shapes take more. */
const DRAWING_STROKES = 100;

/** A PDF that is read from its file a range at a time. */
export class PdfFile {
  private task: PDFDocumentLoadingTask | null = null;
  /** Since the first page was read after opening. Null until then. */
  private heldBytes: number | null = null;
  private strokes = 0;
  /** pdf.js would pass over a failure of ours, or wait for ever. */
  private failure: { error: unknown } | null = null;
  private onFailure: (error: unknown) => void = () => {};

  constructor(
    private readonly engine: Engine,
    private readonly files: SourceFiles,
    private readonly file: FileEntry,
    private readonly characterMap: ReadOptions['characterMap'],
    private readonly breathe: () => Promise<void>,
  ) {}

  /** One question at a time. */
  ask<Answer>(question: (pdf: PDFDocumentProxy) => Promise<Answer>): Promise<Answer> {
    return new Promise((resolve, reject) => {
      if (this.failure) return reject(this.failure.error);
      this.onFailure = reject;
      (this.task ??= this.open()).promise.then(question).then(resolve, (error: unknown) => {
        reject(error instanceof Error && error.name === 'PasswordException' ? new BookError('protected') : error);
      });
    });
  }

  /** Null for a page that is damaged. */
  async page(index: number): Promise<PdfPage | null> {
    if ((this.heldBytes ?? 0) > MAX_HELD_BYTES) await this.close();
    return this.ask(async (pdf) => {
      try {
        const page = await pdf.getPage(index + 1);
        this.strokes = 0;
        const { items } = await page.getTextContent();
        page.cleanup();
        this.heldBytes ??= 0;
        const { transform, height } = page.getViewport({ scale: 1 });
        const lines = linesOf(
          items.filter((item) => 'str' in item),
          transform,
        );
        return { index, lines, transform, height, hasPicture: this.strokes >= DRAWING_STROKES };
      } catch (error) {
        report('Reading a PDF page', error);
        return null;
      }
    });
  }

  async close(): Promise<void> {
    const { task } = this;
    [this.task, this.heldBytes] = [null, null];
    // Ending pdf.js in mid-work rejects promises that nobody can catch. It holds nothing but memory.
    if (!this.failure) await task?.destroy();
  }

  private readonly fail = (error: unknown): void => {
    this.failure ??= { error };
    this.onFailure(error);
  };

  /** No more than a megabyte crosses from native code at once. */
  private async read(begin: number, end: number): Promise<Uint8Array> {
    if (end - begin > MAX_REQUEST_BYTES) throw new BookError('damaged');
    if (this.heldBytes !== null) this.heldBytes += end - begin;
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MB) {
      await this.breathe();
      bytes.set(await this.files.read(this.file.path, { offset, length: Math.min(MB, end - offset) }), offset - begin);
    }
    return bytes;
  }

  private open(): PDFDocumentLoadingTask {
    const { characterMap, engine, file } = this;
    const { getDocument, OPS, PDFDataRangeTransport } = engine.pdfjs;
    const range = new PDFDataRangeTransport(file.size, null);
    const inTurn = createQueue();
    let isOpen = true;
    range.abort = () => void (isOpen = false);
    range.requestDataRange = (begin, end) => {
      inTurn(async () => {
        const bytes = isOpen && (await this.read(begin, end));
        if (bytes && isOpen) range.onDataRange(begin, bytes);
      }).catch(this.fail);
    };
    const onOperation = (operation: number) => {
      if (operation === OPS.paintXObject || operation === OPS.endInlineImage) this.strokes = Infinity;
      else if (operation === OPS.curveTo || operation === OPS.lineTo) this.strokes++;
    };
    return getDocument({
      range,
      rangeChunkSize: file.size > SMALL_FILE_BYTES ? SMALL_CHUNK_BYTES : MB,
      disableAutoFetch: true,
      disableStream: true,
      worker: engine.startWorker({
        breathe: () => new Promise((resume) => this.breathe().then(resume, this.fail)),
        onOperation,
      }),
      BinaryDataFactory: class {
        async fetch({ kind, filename }: { kind: string; filename: string }) {
          if (kind !== 'cMapUrl') throw new Error('Reading text needs no fonts or decoders');
          return characterMap(filename);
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
  }
}
