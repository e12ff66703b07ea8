import type * as PdfJs from 'pdfjs-dist';

/** What `patches/pdfjs-dist.patch` makes pdf.js call as it works through a page. */
export interface Host {
  /** The work waits for it, every 20 ms or so. */
  breathe(): Promise<void>;
  /** Takes one of `OPS`. */
  onOperation(operation: number): void;
}

interface Message {
  chunk?: { items?: unknown };
}

/**
 * Joins the two halves of pdf.js on this thread. Its own port copies each message with `structuredClone`, which under
 * Expo is a script that turns bytes into an array of numbers, and throws on the options that pdf.js gives it.
 */
class Port {
  private readonly listeners = new Set<(event: { data: Message }) => void>();

  constructor(readonly host: Host) {}

  addEventListener(_type: string, listener: (event: { data: Message }) => void, { signal }: { signal: AbortSignal }) {
    this.listeners.add(listener);
    signal.addEventListener('abort', () => this.listeners.delete(listener));
  }

  postMessage(message: Message): void {
    // A batch of text is the one thing that its sender goes on to change.
    const data = message.chunk?.items ? { ...message, chunk: { ...message.chunk } } : message;
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener({ data })));
  }
}

export interface Engine {
  pdfjs: typeof PdfJs;
  startWorker(host: Host): PdfJs.PDFWorker;
}

export async function loadEngine(): Promise<Engine> {
  // @ts-expect-error The worker has no types.
  const { WorkerMessageHandler } = await import('pdfjs-dist/legacy/build/pdf.worker.mjs');
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  return {
    pdfjs,
    startWorker(host) {
      const port = new Port(host);
      WorkerMessageHandler.initializeFromPort(port);
      return pdfjs.PDFWorker.create({ port: port as never, verbosity: 0 });
    },
  };
}
