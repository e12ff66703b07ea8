/** Decodes the escapes of an address. Text with a bare percent sign was never escaped, and stays as it is. */
export function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
    // eslint-disable-next-line no-restricted-syntax -- The exception is the answer, and no failure.
  } catch {
    return text;
  }
}
