import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';
import { detached } from '../holdings';

const BLANKS = [0x09, 0x0a, 0x0d, 0x20];

/** For a markup file that starts with these bytes. */
export function decoderFor(head: Uint8Array, defaultEncoding = 'UTF-8'): InstanceType<typeof TextDecoder> {
  // Scripts that write XML often put a blank line before its declaration.
  const start = head.findIndex((byte) => !BLANKS.includes(byte));
  return new TextDecoder(sniffEncoding(head.subarray(start), { defaultEncoding }));
}

export function decodeMarkup(bytes: Uint8Array, defaultEncoding?: string): string {
  return decoderFor(bytes, defaultEncoding).decode(bytes);
}

/** Composed, with runs of white space as one space and none at the ends. */
export function tidy(text: string): string {
  return detached(text.normalize('NFC').replace(/\s+/g, ' ').trim());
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
