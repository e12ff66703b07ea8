// Services label files with the wrong types, so a file's kind goes by its name.

const EXTRA = /\.(css|xslt?|jpe?g|png|gif|svg|bmp|tiff?|webp|ico|[ot]tf|woff2?)$/i;
const BINARY = /\.(mp[234]|m4[ab]|aac|3gp|wav|ogg|zip|epub|docx)$/i;
const NOT_HTML = /\.(smil?|opf|ncx|res|css|txt|pdf)$/i;

const WEB_PAGE = /^\s*(<\?xml[^>]*>\s*)?(<!--[^>]*>\s*)*<(!doctype\s+html|html|head|body)[\s>]/i;
const PASSWORD_FIELD = /<input\s[^<>]*type\s*=\s*["']?password/i;

/** How much of a file's start `isOfKind` needs. */
export const HEAD_BYTES = 64 * 1024;

/** A book plays without its style sheets, pictures and fonts. */
export const isExtra = (name: string) => EXTRA.test(name);

interface Piece {
  head: Uint8Array;
  isStart: boolean;
  /** Whether its length is just what the listed size calls for. */
  fits: boolean;
}

/** False for a login page or an error message that came in place of a file, or of a later piece of it. */
export function isOfKind(name: string, { head, isStart, fits }: Piece): boolean {
  const text = new TextDecoder().decode(head);
  if (!isStart || isExtra(name) || NOT_HTML.test(name)) return !WEB_PAGE.test(text);
  // No text has the control characters below the tab.
  if (BINARY.test(name)) return head.some((byte) => byte < 9);
  return fits || !PASSWORD_FIELD.test(text);
}
