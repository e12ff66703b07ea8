import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';

const DOCTYPE = /<!DOCTYPE[^>[]*(?:\[([^]*?)\]\s*)?>/i;
const PLAIN_ENTITY = /<!ENTITY\s+([\w.-]+)\s+(["'])([^]{0,200}?)\2\s*>/g;

const CHUNK_BYTES = 32_768;

/** The first chunk is longer, so that it holds all of a DOCTYPE. */
const HEAD_BYTES = 2 * CHUNK_BYTES;

/**
 * A markup file as text with no DOCTYPE, a chunk at a time, each with the share of the file that is done.
 * Short entities that the DOCTYPE declares are filled in, one level deep.
 */
export function* decodeInChunks(bytes: Uint8Array, defaultEncoding = 'UTF-8'): Iterable<[string, number]> {
  const decoder = new TextDecoder(sniffEncoding(bytes, { defaultEncoding }));
  let entities = new Map<string | undefined, string | undefined>();
  let carried = '';
  for (let start = 0, end = HEAD_BYTES; start < bytes.length; start = end, end += CHUNK_BYTES) {
    const stream = end < bytes.length;
    let text = carried + decoder.decode(bytes.subarray(start, end), { stream });
    if (start === 0) {
      entities = new Map(
        Array.from((DOCTYPE.exec(text)?.[1] ?? '').matchAll(PLAIN_ENTITY), (match) => [match[1], match[3]]),
      );
      text = text.replace(DOCTYPE, '');
    }
    if (entities.size > 0) {
      carried = (stream && /&[\w.-]*$/.exec(text)?.[0]) || '';
      text = text
        .slice(0, text.length - carried.length)
        .replace(/&([\w.-]+);/g, (whole, name: string) => entities.get(name) ?? whole);
    }
    yield [text, Math.min(1, end / bytes.length)];
  }
}

export function decodeMarkup(bytes: Uint8Array, defaultEncoding?: string): string {
  return Array.from(decodeInChunks(bytes, defaultEncoding), ([text]) => text).join('');
}

/** Composed, with runs of white space as one space and none at the ends. */
export function tidy(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

const localNames = new Map<string, string>();

/** Lower case, without its namespace prefix. */
export function localName(name: string): string {
  let local = localNames.get(name);
  if (local === undefined) {
    local = name.slice(name.indexOf(':') + 1).toLowerCase();
    if (localNames.size < 1000) localNames.set(name, local);
  }
  return local;
}
