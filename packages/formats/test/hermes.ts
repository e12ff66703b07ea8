import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createContext, runInContext } from 'node:vm';
import { build } from 'esbuild';
import { readBook } from '../src';
import { contentsOf } from './support';

const { resolve } = createRequire(import.meta.url);

const MISSING = `
  delete globalThis.WebAssembly;
  delete Intl.Segmenter;
  delete Uint8Array.fromBase64;
  for (const type of [Array, Object.getPrototypeOf(Uint8Array)]) delete type.prototype.toSorted;
  globalThis.self = globalThis.window = globalThis.global = globalThis;
`;

class HermesTextDecoder extends TextDecoder {
  constructor(...args) {
    super(...args);
    if (/jis|jp|gb|big5|euc/.test(this.encoding)) throw new RangeError(`Unknown encoding: ${this.encoding}`);
  }
}

/** Bundles the readers for a phone, and runs them with only the globals that Hermes has under Expo. */
export async function hermesComparer() {
  const { outputFiles } = await build({
    entryPoints: [new URL('../src/index.ts', import.meta.url).pathname],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'formats',
    conditions: ['react-native'],
    logLevel: 'error',
  });
  const context = createContext({
    ...{ console, setTimeout, clearTimeout, queueMicrotask, atob, btoa, TextEncoder, TextDecoder: HermesTextDecoder },
    ...{ URL, URLSearchParams, AbortController, AbortSignal, ReadableStream, Blob, Response, DOMException },
    navigator: { product: 'ReactNative' },
  });
  runInContext(MISSING, context);
  // Expo's own polyfill, which throws on null options.
  const clone = await build({
    entryPoints: [resolve('@ungap/structured-clone')],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'clone',
  });
  runInContext(
    `${clone.outputFiles[0].text}; globalThis.structuredClone = clone.default ?? clone; ${outputFiles[0].text}`,
    context,
  );
  const HermesBytes = runInContext('Uint8Array', context);

  async function outcome(read, Bytes, source, entryPath) {
    const files = { entries: source.entries, read: async (path, range) => new Bytes(await source.read(path, range)) };
    const characterMap = async (name) => new Bytes(readFileSync(resolve(`pdfjs-dist/cmaps/${name}`)));
    return JSON.parse(
      JSON.stringify(
        await contentsOf(read, files, entryPath, { fileName: 'name', pace: async () => {}, characterMap }).catch(
          ({ code }) => code,
        ),
      ),
    );
  }

  return async (source, entryPath) => ({
    hermes: await outcome(context.formats.readBook, HermesBytes, source, entryPath),
    node: await outcome(readBook, Uint8Array, source, entryPath),
  });
}
