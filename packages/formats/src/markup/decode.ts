import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';

const DOCTYPE = /<!DOCTYPE[^>[]*(?:\[([^]*?)\]\s*)?>/i;
const PLAIN_ENTITY = /<!ENTITY\s+([\w.-]+)\s+(["'])([^]{0,200}?)\2\s*>/g;

/** A markup file as text, with no DOCTYPE. Short entities that the DOCTYPE declares are filled in, one level deep. */
export function decodeMarkup(bytes: Uint8Array, defaultEncoding = 'UTF-8'): string {
  const text = legacyHookDecode(bytes, sniffEncoding(bytes, { defaultEncoding }));
  const doctype = DOCTYPE.exec(text);
  if (!doctype) return text;
  const [before, after] = [text.slice(0, doctype.index), text.slice(doctype.index + doctype[0].length)];
  // Joining them would copy the whole text, and as a rule only the XML declaration comes before.
  const body = /<\w/.test(before) ? before + after : after;
  const entities = new Map(Array.from((doctype[1] ?? '').matchAll(PLAIN_ENTITY), (match) => [match[1], match[3]]));
  return entities.size === 0
    ? body
    : body.replace(/&([\w.-]+);/g, (whole, name: string) => entities.get(name) ?? whole);
}

/** Runs of white space as one space, and none at the ends. */
export function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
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
