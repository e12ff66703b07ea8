import type { Attributes } from '../markup/nesting';

const COMMENT = /\/\*[^]*?\*\//g;
const HIDES = /(^|[\s;])(display\s*:\s*none|visibility\s*:\s*hidden)/i;
const SHOWS = /(^|[\s;])(display\s*:\s*(?!none)\w|visibility\s*:\s*visible)/i;

/** `.answer`, `p.answer` or `#answer`. */
const SIMPLE_SELECTOR = /^([a-z\d]*)([.#][\w-]+)$/i;

/** The declarations, other than those that hide, that change what a page means. */
const MEANINGFUL = /vertical-align\s*:\s*su|list-style/i;

/** An element's `#id` and each `.class`. */
function keysOf({ id = '', class: classes = '' }: Attributes): string[] {
  return [`#${id}`, ...classes.split(/\s+/).map((each) => `.${each}`)];
}

/** The simple selectors that match an element, the more specific first. */
function selectorsOf(name: string, attributes: Attributes): string[] {
  return keysOf(attributes).flatMap((key) => [name + key, key]);
}

/**
 * Tells what a document's styles hide, raise, lower and number. Of its style sheets it goes only by what holds on every
 * screen: simple rules for a class or id, outside any at-rule. What a rule of any kind shows is not hidden.
 */
export class Styles {
  /** These two are by simple selector, and `shown` is by `.class` or `#id`. */
  private readonly hidden = new Set<string>();
  private readonly declarations = new Map<string, string>();
  private readonly shown = new Set<string>();

  get hidesByRule(): boolean {
    return this.hidden.size > 0;
  }

  addSheet(sheet: string): void {
    let css = sheet.replace(COMMENT, '');
    // A sheet with counters takes a list's numbers away only to draw its own.
    if (/counters?\(/i.test(css)) css = css.replace(/list-style(-type)?\s*:\s*none/gi, '');
    const open: string[] = [];
    for (const [, before = '', brace] of `${css}}`.matchAll(/([^{}]*)([{}])/g)) {
      if (brace === '{') open.push(before.slice(before.lastIndexOf(';') + 1));
      else {
        const selectors = open.pop() ?? '';
        if (SHOWS.test(before)) for (const [key] of selectors.matchAll(/[.#][\w-]+/g)) this.shown.add(key);
        if (open.length === 0) this.addRule(selectors, before);
      }
    }
  }

  hides(name: string, attributes: Attributes): boolean {
    const { hidden, style } = attributes;
    if (hidden !== undefined) return hidden !== 'until-found';
    if (attributes['aria-hidden'] === 'true' || (style !== undefined && HIDES.test(style))) return true;
    if (!this.hidesByRule || SHOWS.test(style ?? '')) return false;
    const isHidden = selectorsOf(name, attributes).some((selector) => this.hidden.has(selector));
    return isHidden && !keysOf(attributes).some((key) => this.shown.has(key));
  }

  /** An element's declarations in small letters. Of two for one property, the first holds. */
  of(name: string, attributes: Attributes): string {
    const own = attributes.style?.toLowerCase() ?? '';
    if (this.declarations.size === 0) return own;
    return [own, ...selectorsOf(name, attributes).flatMap((each) => this.declarations.get(each) ?? [])].join(';');
  }

  private addRule(selectors: string, body: string): void {
    const [hides, means] = [HIDES.test(body), MEANINGFUL.test(body)];
    for (const written of hides || means ? selectors.split(',') : []) {
      const [, element = '', key] = SIMPLE_SELECTOR.exec(written.trim()) ?? [];
      if (!key) continue;
      const selector = element.toLowerCase() + key;
      if (hides) this.hidden.add(selector);
      if (means) this.declarations.set(selector, `${body.toLowerCase()};${this.declarations.get(selector) ?? ''}`);
    }
  }
}

/** The style sheets that the head of a document holds for every screen, and the addresses of those that it links to. */
export function sheetsIn(head: string): { written: string[]; links: string[] } {
  const text = head.replace(/<!--\s*<[^]*?-->/g, '');
  const isForAll = (tag: string) => !/\smedia\s*=\s*["']?(?!["']|all|screen["'\s>])/i.test(tag);
  const styles = [...text.matchAll(/(<style\b[^<>]*>)([^]*?)<\/style>/gi)].filter(([, tag = '']) => isForAll(tag));
  const links = (text.match(/<(link|\?xml-stylesheet)\b[^<>]*>/gi) ?? []).filter(
    (tag) => /\srel\s*=\s*["']?stylesheet|^<\?[^]*css/i.test(tag) && isForAll(tag),
  );
  return {
    written: styles.map(([, , css = '']) => css.replace(/<!--|-->|<!\[CDATA\[|\]\]>/g, '')),
    links: links.flatMap((tag) => /\shref\s*=\s*["']?([^"'>]+)/i.exec(tag)?.[1] ?? []),
  };
}
