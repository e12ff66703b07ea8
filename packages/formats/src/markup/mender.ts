import { escapeBrackets, mendTag, NAME } from './badTags';

const S = '[ \\n\\t\\r]';

/** A `<` that starts anything but a plain, well-formed tag. */
const ODD = new RegExp(`<(?!/${NAME}>|${NAME}(?:${S}+${NAME}=(?:"[^"<>]*"|'[^'<>]*'))*${S}*/?>)`, 'g');

/** What such a `<` starts is judged by this many characters, wherever the file was divided. */
const LOOK_AHEAD = 4096;

/** A tag that is longer holds a picture or the like, of which only the ends are kept. */
const MAX_TAG = 131_072;

export const REFERENCE = /&([\w.-]+);/g;

/** The largest sets that books declare, those of MathML, have about 2,000. */
const MAX_ENTITIES = 5000;

const ENTITY = /^<!ENTITY\s+(%\s+)?([\w.-]+)\s+(?:"([^"]*)"|'([^']*)')\s*>/;
const DECLARATION = /^<(?:!DOCTYPE[^<>[]*(\[)|\?(?:[^<]|<(?!\?))*?\?>|[?!][A-Za-z[][^<>]*>?)/i;
const CUT_SHORT = /^<\/?$|^<[\w:]+(?:\s+[\w:-]*(?:=[^<>]*)?)?\/?$/;
const SECTION = /^<!(?:--|\[CDATA\[)/;
const COMMENT = '<!--';

/** In characters. A comment or CDATA section that is longer was never closed. */
const MAX_SECTION = 2 ** 21;
const MAX_RUN = 16_384;

/**
 * Turns a markup file's text, in chunks cut anywhere, into runs that hold only text and whole, well-formed tags.
 * Comments and declarations go, CDATA becomes text, and in a tag `<` and `>` stand only at its ends.
 */
export class Mender {
  /** Those that the DOCTYPE has declared. */
  readonly entities = new Map<string, string>();
  /** What cannot be judged without more text, and what has not been looked at. */
  private held = '';
  private unread = '';
  /** What has opened a comment or CDATA section just before `unread`. */
  private opener = '';
  /** From a DOCTYPE's own declarations up to the first tag, nothing is text. */
  private inDoctype = false;

  /** Whether the text so far ends inside a tag. */
  get isInTag(): boolean {
    return this.held !== '';
  }

  /** Gives at least one run, which may be empty. */
  *runs(chunk: string, isLast: boolean): Iterable<string> {
    this.unread += chunk;
    let run = '';
    while (!this.opener || this.passSection(isLast)) {
      const text = this.held + this.unread.slice(0, MAX_RUN);
      this.unread = this.unread.slice(MAX_RUN);
      run += this.mend(text, isLast && this.unread === '');
      if (this.unread === '' && !this.opener) break;
      if (run.length < MAX_RUN / 2) continue;
      yield run;
      run = '';
    }
    yield run;
  }

  /** False if more text is needed. A section that was never closed loses only its opener, so that it hides nothing. */
  private passSection(isLast: boolean): boolean {
    const { unread, opener } = this;
    const end = unread.indexOf(opener === COMMENT ? '-->' : ']]>');
    if (end < 0 && !isLast && unread.length < MAX_SECTION + 3) return false;
    const [content, rest] = [unread.slice(0, end), unread.slice(end + 3)];
    // The end that was found is that of a later comment.
    const runsOn = opener === COMMENT && content.slice(0, content.indexOf(COMMENT) + 1).includes('</');
    if (end >= 0 && end <= MAX_SECTION && !runsOn)
      this.unread = opener === COMMENT ? rest : escapeBrackets(content.replaceAll('&', '&amp;')) + rest;
    this.opener = '';
    return true;
  }

  private mend(text: string, isLast: boolean): string {
    let run = '';
    let at = 0;
    while (at < text.length && !this.opener) {
      ODD.lastIndex = at;
      const odd = ODD.test(text) ? ODD.lastIndex - 1 : -1;
      const stop = odd >= 0 ? odd : isLast ? text.length : Math.max(at, endOfWholeEntities(text));
      run += this.outsideDoctype(text.slice(at, stop));
      at = stop;
      if (odd < 0 || (!isLast && needsMore(text, at))) break;
      if (isLast && text.length - at < LOOK_AHEAD && CUT_SHORT.test(text.slice(at))) break;
      const [markup, length] = this.readOdd(text.slice(at, at + LOOK_AHEAD));
      run += this.outsideDoctype(markup);
      at += length;
    }
    if (this.opener) this.unread = text.slice(at) + this.unread;
    const rest = this.opener ? '' : text.slice(at);
    this.held = rest.length > MAX_TAG ? rest.replace(/[^"']+/g, shortened) : rest;
    return run;
  }

  private outsideDoctype(markup: string): string {
    if (!this.inDoctype) return markup;
    this.inDoctype = !markup.includes('<');
    return this.inDoctype ? '' : markup.slice(markup.indexOf('<'));
  }

  private readOdd(text: string): [markup: string, length: number] {
    this.opener = SECTION.exec(text)?.[0] ?? '';
    if (this.opener) return ['', this.opener.length];
    const [entity, isParameter, name = '', double, single] = ENTITY.exec(text) ?? [];
    if (entity && !isParameter) this.declare(name, double ?? single ?? '');
    if (entity) return ['', entity.length];
    const [declaration, opensSubset] = DECLARATION.exec(text) ?? [];
    if (opensSubset) this.inDoctype = true;
    return declaration ? ['', declaration.length] : mendTag(text);
  }

  /** Earlier entities are filled in for as long as that leaves the value no longer than one could be written. */
  private declare(name: string, value: string): void {
    if (this.entities.has(name) || this.entities.size === MAX_ENTITIES) return;
    let { length } = value;
    const filled = value.replace(REFERENCE, (reference, earlier: string) => {
      const text = this.entities.get(earlier) ?? reference;
      return (length += text.length - reference.length) <= LOOK_AHEAD ? text : reference;
    });
    this.entities.set(name, filled);
  }
}

const shortened = (value: string) => value.slice(0, LOOK_AHEAD / 4);

/** Whether the `<` at `at` lies too near the end of the text to be judged, or starts a long tag that is still open. */
function needsMore(text: string, at: number): boolean {
  if (text.length - at < LOOK_AHEAD) return true;
  const isOpen = !text.includes('<', at + 1) && !text.includes('>', at);
  return isOpen && text.length - at < 2 * MAX_TAG && /^<\S+\s+\S+=["']/.test(text.slice(at, at + 200));
}

function endOfWholeEntities(text: string): number {
  return text.length - (/&#?[\w.-]*$/.exec(text.slice(-64))?.[0].length ?? 0);
}
