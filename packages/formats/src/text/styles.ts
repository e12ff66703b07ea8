import type { Attributes } from './roles';

const COMMENT = /\/\*[^]*?\*\//g;
const HIDES = /(^|[\s;])(display\s*:\s*none|visibility\s*:\s*hidden)/i;
const SHOWS = /(^|[\s;])(display\s*:\s*(?!none)\w|visibility\s*:\s*visible)/i;

/** `.answer`, `p.answer` or `#answer`. */
const SIMPLE_SELECTOR = /^([a-z\d]*)([.#][\w-]+)$/i;

/**
 * Tells which elements a document hides. Of its style sheets it goes only by what holds on every screen: a class or id
 * that a simple rule hides, outside any at-rule, and that no rule of any kind shows.
 */
export class Hiding {
  /** By `.class` or `#id`, the names of the elements that it hides. The empty name is any element. */
  private readonly hidden = new Map<string, string[]>();
  private readonly shown = new Set<string>();

  get hasRules(): boolean {
    return this.hidden.size > 0;
  }

  addSheet(css: string): void {
    const open: string[] = [];
    for (const [, before = '', brace] of `${css.replace(COMMENT, '')}}`.matchAll(/([^{}]*)([{}])/g)) {
      if (brace === '{') open.push(before.slice(before.lastIndexOf(';') + 1));
      else {
        const selectors = open.pop() ?? '';
        if (SHOWS.test(before)) for (const [key] of selectors.matchAll(/[.#][\w-]+/g)) this.shown.add(key);
        else if (open.length === 0 && HIDES.test(before)) selectors.split(',').forEach((each) => this.hide(each));
      }
    }
  }

  hides(name: string, attributes: Attributes): boolean {
    const { hidden, style } = attributes;
    if (hidden !== undefined) return hidden !== 'until-found';
    if (attributes['aria-hidden'] === 'true' || (style !== undefined && HIDES.test(style))) return true;
    if (!this.hasRules || SHOWS.test(style ?? '')) return false;
    const keys = [`#${attributes.id ?? ''}`, ...(attributes.class ?? '').split(/\s+/).map((each) => `.${each}`)];
    const isHidden = (key: string) => this.hidden.get(key)?.some((element) => element === '' || element === name);
    return keys.some(isHidden) && !keys.some((key) => this.shown.has(key));
  }

  private hide(selector: string): void {
    const [, element = '', key] = SIMPLE_SELECTOR.exec(selector.trim()) ?? [];
    if (key) this.hidden.set(key, [...(this.hidden.get(key) ?? []), element.toLowerCase()]);
  }
}

/** The style sheets that the head of a document holds for every screen, and the addresses of those that it links to. */
export function sheetsIn(head: string): { written: string[]; links: string[] } {
  const text = head.replace(/<!--\s*<[^]*?-->/g, '');
  const isForAll = (tag: string) => !/\smedia\s*=\s*["']?(?!["']|all|screen["'\s>])/i.test(tag);
  const styles = [...text.matchAll(/(<style\b[^<>]*>)([^]*?)<\/style>/gi)].filter(([, tag = '']) => isForAll(tag));
  const links = (text.match(/<link\b[^<>]*>/gi) ?? []).filter(
    (tag) => /\srel\s*=\s*["']?stylesheet/i.test(tag) && isForAll(tag),
  );
  return {
    written: styles.map(([, , css = '']) => css.replace(/<!--|-->|<!\[CDATA\[|\]\]>/g, '')),
    links: links.flatMap((tag) => /\shref\s*=\s*["']?([^"'>]+)/i.exec(tag)?.[1] ?? []),
  };
}
