const utf8 = new TextDecoder();

/** Reads the name of a ZIP entry as the phones do: as UTF-8 if it can be, and else as Latin-1, which keeps its bytes. */
export function decodeEntryName(bytes: Uint8Array): string {
  const name = utf8.decode(bytes);
  return name.includes('\ufffd') ? String.fromCharCode(...bytes) : name;
}
