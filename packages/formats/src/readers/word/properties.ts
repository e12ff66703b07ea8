import { attribute, type Element } from '../../markup/tree';
import { wholeNumber } from '../../text/roles';

// Word writes each property as an element of its own, with its value in `w:val`.

export function child(parent: Element | undefined, name: string): Element | undefined {
  if (!parent) return undefined;
  for (const each of parent.children) if (typeof each !== 'string' && each.name === name) return each;
  return undefined;
}

/** Equations have a namespace of their own. */
export function valueOf(property: Element | undefined): string | undefined {
  const name = property?.attributes['m:val'] === undefined ? 'w:val' : 'm:val';
  return property?.attributes[name] === undefined ? undefined : attribute(property, name);
}

export function numberOf(property: Element | undefined): number | null {
  return wholeNumber(valueOf(property));
}

/** A switch with no value is on. */
export function isOn(property: Element | undefined): boolean {
  return property !== undefined && !meansOff(valueOf(property) ?? '');
}

export function meansOff(value: string): boolean {
  return /^(0|false|off)$/.test(value);
}

const WRAPPERS = new Set(['sdt', 'sdtcontent', 'customxml']);

/** The children of one name, also those that a content control holds. */
export function unwrapped(parent: Element, name: string): Element[] {
  return parent.children.flatMap((each) => {
    if (typeof each === 'string') return [];
    return each.name === name ? each : WRAPPERS.has(each.name) ? unwrapped(each, name) : [];
  });
}
