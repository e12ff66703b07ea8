import type { Files } from './ports';

/** Holds the records that end a ZIP file, with a short comment. */
const END_BYTES = 1024;

/** The ZIP64 end record with its locator. An archive of over 65,535 entries has to have them. */
const ZIP64_END = /PK\x06\x06[^]{52}PK\x06\x07/;
const COUNT_AT = 32;

/** How many entries a very large archive says that it has, and 0 for any other. To list them would take seconds. */
export async function statedEntryCount(files: Files, path: string): Promise<number> {
  const offset = Math.max(0, Number(await files.stat(path)) - END_BYTES);
  const end = await files.read(path, { offset, length: END_BYTES });
  const record = String.fromCharCode(...end).search(ZIP64_END);
  return record < 0 ? 0 : new DataView(end.buffer, end.byteOffset).getUint32(record + COUNT_AT, true);
}
