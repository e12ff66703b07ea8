import { escapeBrackets, mendTag } from './badTags';

const NAME = '[A-Za-z_][\\w:.-]*';
const S = '[ \\n\\t\\r]';

/** A `<` that starts anything but a plain, well-formed tag. */
const ODD = new RegExp(`<(?!/${NAME}>|${NAME}(?:${S}+${NAME}=(?:"[^"<>]*"|'[^'<>]*'))*${S}*/?>)`, 'g');

/** What such a `<` starts is judged by this many characters, wherever the file was divided. */
const LOOK_AHEAD = 4096;

/** A tag that is longer holds a picture or the like, of which only the ends are kept. */
const MAX_TAG = 131_072;

const ENTITY = /^<!ENTITY\s+(%\s+)?([\w.-]+)\s+(?:"([^"]*)"|'([^']*)')\s*>/;
const DECLARATION = /^<(?:!DOCTYPE[^<>[]*(\[)|\?[^<]*?\?>|[?!][A-Za-z[][^<>]*>?)/i;
const CUT_SHORT = /^<\/?$|^<[\w:]+(?:\s+[\w:-]*(?:=[^<>]*)?)?\/?$/;
const CDATA = '<![CDATA[';

/**
 * Turns a markup file's text, in chunks cut anywhere, into runs that hold only text and whole, well-formed tags.
 * Comments and declarations go, CDATA becomes text, and in a tag `<` and `>` stand only at its ends.
 */
export class Mender {
  /** Those that the DOCTYPE has declared. */
  readonly entities = new Map<string, string>();
  /** The end of the last chunk, which cannot be judged without the next. */
  private held = '';
  /** What ends the comment or CDATA section that is open. */
  private awaited: '-->' | ']]>' | null = null;
  /** From a DOCTYPE's own declarations up to the first tag, nothing is text. */
  private inDoctype = false;

  /** Whether the text so far ends inside a tag, a comment or a CDATA section. */
  get isInMarkup(): boolean {
    return this.awaited !== null || this.held !== '';
  }

  mend(chunk: string, isLast: boolean): string {
    const text = this.held + chunk;
    let run = '';
    let at = 0;
    while (at < text.length) {
      if (this.awaited) {
        const end = text.indexOf(this.awaited, at);
        const stop = end >= 0 ? end : isLast ? text.length : Math.max(at, text.length - 2);
        if (this.awaited === ']]>') run += escapeBrackets(text.slice(at, stop).replaceAll('&', '&amp;'));
        at = stop;
        if (end < 0) break;
        at += this.awaited.length;
        this.awaited = null;
      }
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
    this.held = text.length - at > MAX_TAG ? text.slice(at).replace(/[^"']{4096,}/g, shortened) : text.slice(at);
    return run;
  }

  private outsideDoctype(markup: string): string {
    if (!this.inDoctype) return markup;
    this.inDoctype = !markup.includes('<');
    return this.inDoctype ? '' : markup.slice(markup.indexOf('<'));
  }

  private readOdd(text: string): [markup: string, length: number] {
    if (text.startsWith('<!--')) {
      this.awaited = '-->';
      return ['', '<!'.length];
    }
    if (text.startsWith(CDATA)) {
      this.awaited = ']]>';
      return ['', CDATA.length];
    }
    const [entity, isParameter, name = '', double, single] = ENTITY.exec(text) ?? [];
    if (entity && !isParameter && !this.entities.has(name)) this.entities.set(name, double ?? single ?? '');
    if (entity) return ['', entity.length];
    const [declaration, opensSubset] = DECLARATION.exec(text) ?? [];
    if (opensSubset) this.inDoctype = true;
    return declaration ? ['', declaration.length] : mendTag(text);
  }
}

const shortened = (value: string) => value.slice(0, 100);

/** Whether the `<` at `at` lies too near the end of the text to be judged, or starts a long tag that is still open. */
function needsMore(text: string, at: number): boolean {
  if (text.length - at < LOOK_AHEAD) return true;
  const isOpen = !text.includes('<', at + 1) && !text.includes('>', at);
  return isOpen && text.length - at < 2 * MAX_TAG && /^<\S+\s+\S+=["']/.test(text.slice(at, at + 200));
}

function endOfWholeEntities(text: string): number {
  return text.length - (/&#?[\w.-]*$/.exec(text.slice(-64))?.[0].length ?? 0);
}
