import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { expect, test } from 'vitest';
import { browse, codeOf, GIFT } from './support';

const FOLDER = process.env.TEST_BOOKS;

test.each(readdirSync(FOLDER).filter((name) => name.endsWith('.zip')))(
  '%s is taken from a service that lists no sizes',
  async (name) => {
    const { shelf, filesOf } = await browse();
    const zip = new ZipReader(new Uint8ArrayReader(new Uint8Array(readFileSync(join(FOLDER, name)))));
    filesOf(GIFT).clear();
    for (const entry of await zip.getEntries())
      if (entry.uncompressedSize > 0) filesOf(GIFT).set(entry.filename, await entry.getData(new Uint8ArrayWriter()));
    expect(await codeOf(shelf.download(GIFT))).toBe('none');
  },
);
