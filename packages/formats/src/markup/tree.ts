import { inScript } from '@daisy-player/book';
import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { tidy } from './decode';
import type { Element } from './xml';

export type { Element };

/** Of an attribute's value. */
export function decoded(value = ''): string {
  return value.includes('&') ? decodeHTMLAttribute(value) : value;
}

export function attribute({ attributes }: Element, name: string): string {
  return decoded(attributes[name]);
}

export function childrenNamed(element: Element | undefined, name: string): Element[] {
  return (element?.children ?? []).filter(
    (child): child is Element => typeof child !== 'string' && child.name === name,
  );
}

/** In document order. */
export function descendants(element: Element | undefined, name?: string, found: Element[] = []): Element[] {
  for (const child of element?.children ?? []) {
    if (typeof child === 'string') continue;
    if (name === undefined || child.name === name) found.push(child);
    descendants(child, name, found);
  }
  return found;
}

function joinText({ name, children }: Element): string {
  if (name === 'rt' || name === 'rp') return '';
  if (name === 'br') return ' ';
  const text = children.map((child) => (typeof child === 'string' ? child : joinText(child))).join('');
  // In a label, 10³ must not turn into 103.
  return ((name === 'sup' || name === 'sub') && inScript(text, name === 'sup' ? 'superscript' : 'subscript')) || text;
}

/** With its white space as written. */
export function exactTextOf(element: Element): string {
  return decodeHTML(joinText(element));
}

export function textOf(element: Element | undefined): string {
  return element ? tidy(exactTextOf(element)) : '';
}
