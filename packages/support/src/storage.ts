/** With less room than this, any failed write is put down to a full disk. */
const FULL_BYTES = 4 * 2 ** 20;

/** Kept free, so that a book's index fits and the listener's place can still be saved. */
const RESERVE_BYTES = 32 * 2 ** 20;

/** The one rule for whatever brings bytes in: an import, an upload or a download. */
export function hasRoom(bytes: number, freeBytes: number): boolean {
  return bytes + RESERVE_BYTES <= freeBytes;
}

/** No library has a code for a full disk, so it is told by the error's words or by the room that is left. */
export function isDiskFull(error: unknown, freeBytes: number): boolean {
  return /quota|ENOSPC|no space|is full/i.test(String(error)) || freeBytes < FULL_BYTES;
}
