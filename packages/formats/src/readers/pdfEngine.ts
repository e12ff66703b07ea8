import type * as PdfJs from 'pdfjs-dist';

let engine: Promise<typeof PdfJs> | undefined;

async function load(): Promise<typeof PdfJs> {
  // Expo's structuredClone throws on the null options that pdf.js passes, and pdf.js then waits for ever.
  const clone = globalThis.structuredClone;
  globalThis.structuredClone = (value, options) => clone(value, options ?? undefined);
  // @ts-expect-error The worker has no types. Loading it first makes pdf.js run it on this thread.
  await import('pdfjs-dist/legacy/build/pdf.worker.mjs');
  return import('pdfjs-dist/legacy/build/pdf.mjs');
}

export function loadPdfEngine(): Promise<typeof PdfJs> {
  return (engine ??= load());
}
