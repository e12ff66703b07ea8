import { z } from 'zod';
import type { PageWords, Upload } from './api';

// A phone's server takes no binary body and holds each request in memory, so a file arrives as base64 in pieces.
// It passes on no headers either, so everything is in the JSON body. Any message can safely be sent twice.

export const UPLOAD_PATH = '/upload';
export const CHUNK_BYTES = 512 * 1024;
export const IDLE_MINUTES = 10;
export const IDLE_MS = IDLE_MINUTES * 60_000;
/** How long a locked phone keeps an upload that is under way, and the page waits for it. */
export const LOCKED_MS = 60 * 60_000;

const MAX_NAME_LENGTH = 255;

/** Drops folders, and the characters that hide or reorder text. A long name keeps its end, where the extension is. */
function plainName(name: string): string {
  const visible = name.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, '');
  const base = visible.split(/[/\\]/).pop() ?? '';
  return [...base.trim()].slice(-MAX_NAME_LENGTH).join('');
}

const id = z.string().min(1).max(64);
const bytes = z.int().nonnegative();
const name = z.string().max(4096).transform(plainName).pipe(z.string().min(1));
const data = z
  .string()
  .min(4)
  .max(4 * Math.ceil(CHUNK_BYTES / 3));

export const signedSchema = z.object({ token: z.string() });

export const messageSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('begin'), id, name, size: bytes }),
  z.object({ action: z.literal('chunk'), id, offset: bytes, data }),
  z.object({ action: z.enum(['status', 'cancel']), id }),
]);

export type Message = z.infer<typeof messageSchema>;

export interface Answer extends Pick<Upload, 'state' | 'message'> {
  received: number;
  /** The phone knows nothing of the upload. */
  lost?: boolean;
}

/** What the page's script is told. */
export interface PageSettings {
  token: string;
  words: PageWords;
  path: string;
  chunkBytes: number;
  patienceMs: number;
}

export function decodedLength(base64: string): number {
  const padding = base64.endsWith('==') ? 2 : base64.endsWith('=') ? 1 : 0;
  return (base64.length / 4) * 3 - padding;
}
