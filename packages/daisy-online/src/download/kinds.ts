import { unescaped } from '@daisy-player/support';

// Services label files with the wrong types, so a file's kind goes by its name.

const LOOKS = /\.(css|xslt?|jpe?g|png|gif|svg|bmp|tiff?|webp|ico|[ot]tf|woff2?)$/i;
const UNREAD = /\.(dtd|ent|mod|xsd|js|m3u8?|pls|wpl|xspf|db|ini|md5|log|bak)$|(^|\/)\.[^/]*$/i;
const BINARY = /\.(mp[234]|m4[ab]|aac|3gp|wav|ogg|zip|epub|docx)$/i;
const SMIL = /\.smil?$/i;
const DOCUMENT = /\.(x?html?|xml)$/i;

const SMIL_LINK = /\.smil?[#"']/i;
const PASSWORD_FIELD = /<input\s[^<>]*type\s*=\s*["']?password/i;
const WEB_PAGE = /^\s*(<\?xml[^>]*>\s*)?(<!--[^>]*>\s*)*<(!doctype\s+html|html|head|body)[\s>]/i;
const TARGETS = /\ssrc\s*=\s*["']([^"#<>]+)#([\w.:-]+)["']/g;
const IDS = /[\s:]id\s*=\s*["']?([\w.:-]+)/g;

/** What a file of each name has near its start. */
const SIGNS: [name: RegExp, sign: RegExp][] = [
  [SMIL, /<(\w+:)?smil[\s>]/],
  [/\.opf$/i, /<(\w+:)?package[\s>]/],
  [/\.ncx$/i, /<(\w+:)?ncx[\s>]/],
  [/(^|\/)ncc\.html?$/i, SMIL_LINK],
  [/\.pdf$/i, /%pdf-/],
];

/** How much of a file's start `KindCheck` needs. */
export const HEAD_BYTES = 64 * 1024;

/** A book plays without its style sheets, pictures, fonts, playlists and the like. */
export const isExtra = (name: string) => LOOKS.test(name) || UNREAD.test(name);

/** SMIL files come first, since they tell what the text must hold. Extras come last. */
export const turnOf = (name: string) => (isExtra(name) ? 2 : SMIL.test(name) ? 0 : 1);

/** Only ASCII is looked for, and that reads the same in UTF-16 once the zeros are gone. */
const lowerText = (head: Uint8Array) => new TextDecoder().decode(head).replaceAll('\0', '').toLowerCase();

const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1).toLowerCase();

export const isWebPage = (head: Uint8Array) => WEB_PAGE.test(lowerText(head));

/** Tells one book's files from a page or a message that comes in their place. It takes them in the order of `turnOf`. */
export class KindCheck {
  /** The ids that the SMIL files point at, by the name of the document. */
  private readonly targets = new Map<string, Set<string>>();

  /** Is given the start of every file that is taken. */
  note(name: string, head: Uint8Array): void {
    if (!SMIL.test(name)) return;
    for (const [, path = '', id = ''] of lowerText(head).matchAll(TARGETS)) {
      const document = baseName(unescaped(path));
      this.targets.set(document, (this.targets.get(document) ?? new Set<string>()).add(id));
    }
  }

  mayStart(name: string, head: Uint8Array): boolean {
    // No text has the control characters below the tab.
    if (BINARY.test(name)) return head.some((byte) => byte < 9);
    const sign = SIGNS.find(([named]) => named.test(name))?.[1];
    if (isExtra(name) || !(sign || DOCUMENT.test(name))) return !isWebPage(head);
    const text = lowerText(head);
    if (sign) return sign.test(text);

    const ids = this.targets.get(baseName(name));
    if (SMIL_LINK.test(text) || [...text.matchAll(IDS)].some(([, id = '']) => ids?.has(id))) return true;
    if (!ids) return text.includes('<') && !PASSWORD_FIELD.test(text);
    // The ids of a long document may come later. A web page of that length has scripts or a form.
    return head.length === HEAD_BYTES && !/<(script|form)[\s>]/.test(text);
  }
}
