import { BookError } from '@daisy-player/book';
import { reporting } from '@daisy-player/support';
import type { Files } from '../ports';
import { RECORD_FORMAT, type BookRecord } from './bookRecord';

// A phone cannot replace a file in one step, so each record is kept twice, and one copy is whole while the other is
// written. A file is a line of JSON and then its checksum, so a copy that is cut short or damaged is known as such.

export const RECORDS_FOLDER = 'records/books';
/** The records of loans that have gone back. */
export const RETURNED_FOLDER = 'records/returned';
export const SERVICES_RECORD = 'records/services';

const COPY = /\.[12]\.txt$/;
const copiesOf = (path: string) => [`${path}.1.txt`, `${path}.2.txt`];

/** FNV-1a, four bytes at a time where it can be, as eight hexadecimal digits. */
export function checksum(text: string): string {
  const bytes = new TextEncoder().encode(text);
  const words = new Int32Array(Math.ceil(bytes.length / 4));
  new Uint8Array(words.buffer).set(bytes);
  let sum = 0x811c9dc5;
  const [{ imul }, { length }] = [Math, words];
  for (let at = 0; at < length; at++) sum = imul(sum ^ (words[at] as number), 0x01000193);
  return (sum >>> 0).toString(16).padStart(8, '0');
}

async function readText(files: Files, path: string): Promise<string> {
  if (typeof (await files.stat(path)) !== 'number') return '';
  return files.read(path).then((bytes) => new TextDecoder().decode(bytes), reporting('Reading a record', ''));
}

function jsonIn(text: string): string | null {
  const [json = '', sum] = text.split('\n');
  return sum === checksum(json) ? json : null;
}

/** Null if neither copy is whole. */
export async function readKept<Value>(files: Files, path: string): Promise<Value | null> {
  for (const copy of copiesOf(path)) {
    const json = jsonIn(await readText(files, copy));
    if (json !== null) return JSON.parse(json) as Value;
  }
  return null;
}

/** Writes the copies that differ from `value`. A failure or a kill leaves the old value or the new one. */
export async function keep(files: Files, path: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  const text = `${json}\n${checksum(json)}\n`;
  const copies = copiesOf(path);
  const [first = '', second = ''] = await Promise.all(copies.map((copy) => readText(files, copy)));
  const outdated = copies.filter((_, number) => [first, second][number] !== text);
  // If the second copy is broken, it is mended before the only whole one is touched.
  if (first !== second && jsonIn(second) === null) outdated.reverse();
  for (const copy of outdated) await files.write(copy, text);
}

export async function forget(files: Files, path: string): Promise<void> {
  for (const copy of copiesOf(path)) await files.remove(copy);
}

export async function recordNames(files: Files, folder: string): Promise<string[]> {
  const names = (await files.names(folder)).filter((name) => COPY.test(name));
  return [...new Set(names.map((name) => name.replace(COPY, '')))];
}

/** Rejects as `newer-library` if a later release wrote it. */
export async function readRecord(files: Files, path: string): Promise<BookRecord | null> {
  const record = await readKept<BookRecord>(files, path);
  if (record && record.format > RECORD_FORMAT) throw new BookError('newer-library');
  return record;
}

/** The whole records of the books in the library. */
export async function readRecords(files: Files): Promise<BookRecord[]> {
  const records: BookRecord[] = [];
  for (const name of await recordNames(files, RECORDS_FOLDER)) {
    const record = await readRecord(files, `${RECORDS_FOLDER}/${name}`);
    if (record) records.push(record);
  }
  return records;
}
