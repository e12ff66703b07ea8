import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { expect, test } from 'vitest';
import { detectFile, findBooks } from '../src';
import { hermesComparer } from './hermes';
import { sourceOf } from './support';

const FOLDER = process.env.TEST_BOOKS;
const compare = await hermesComparer();

async function unzip(bytes) {
  const files = new Map();
  for (const entry of await new ZipReader(new Uint8ArrayReader(bytes), { useWebWorkers: false }).getEntries()) {
    if (!entry.directory) files.set(entry.filename, await entry.getData(new Uint8ArrayWriter()));
  }
  return files;
}

test.each(Object.keys(JSON.parse(readFileSync(join(FOLDER, 'expected.json'), 'utf8'))))(
  "%s reads the same with only Hermes's globals",
  async (name) => {
    const bytes = new Uint8Array(readFileSync(join(FOLDER, name)));
    const format = detectFile(bytes.subarray(0, 1024), name);
    const source = sourceOf(format === 'zip' ? await unzip(bytes) : { [`book.${format}`]: bytes });
    const { hermes, node } = await compare(source, format === 'zip' ? findBooks(source.entries)[0] : `book.${format}`);
    expect(hermes).toEqual(node);
  },
);
