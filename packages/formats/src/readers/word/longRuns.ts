import { childrenNamed, type Element } from '../../markup/tree';

/** In characters. */
const MAX_TEXT = 100_000;

/** It never ends inside an entity. */
const PIECE = /(?:&#?\w+;|[^]){1,200}/g;

const isLongText = (each: Element | string): each is Element =>
  typeof each !== 'string' && each.name === 't' && String(each.children[0]).length > MAX_TEXT;

/** A paragraph's children, with short runs in place of one that is too long to write without a pause. */
export function* withShortRuns(paragraph: Element): Iterable<Element | string> {
  for (const run of paragraph.children) {
    if (typeof run === 'string' || !run.children.some(isLongText)) {
      yield run;
      continue;
    }
    const runOf = (content: Element | string) => ({ ...run, children: [...childrenNamed(run, 'rpr'), content] });
    for (const each of run.children) {
      if (!isLongText(each)) yield runOf(each);
      else for (const [text] of String(each.children[0]).matchAll(PIECE)) yield runOf({ ...each, children: [text] });
    }
  }
}
