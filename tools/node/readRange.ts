import { closeSync, openSync, readSync } from 'node:fs';
import type { ByteRange } from '@daisy-player/formats';

export function readRange(path: string, { offset, length }: ByteRange): Uint8Array {
  const bytes = new Uint8Array(length);
  const descriptor = openSync(path, 'r');
  try {
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}
