import type { SpanKind } from '@daisy-player/book';
import type { Attributes } from '../markup/nesting';
import { KIND_OF_ELEMENT } from '../text/roles';

/** By the words in a test's name, or in the `bookStruct` that the NCX gives it. */
const KIND_OF_TEST: [RegExp, SpanKind][] = [
  [/page/i, 'pageNumber'],
  [/(note|anno)_?ref/i, 'noteReference'],
  [/prod/i, 'producerNote'],
  [/sidebar/i, 'sidebar'],
  [/note|anno/i, 'note'],
];

/** A class is the name of the DTBook element that is narrated. An `annoref` holds words of its sentence. */
const KIND_OF_CLASS = new Map<string, SpanKind>([...KIND_OF_ELEMENT, ['img', 'image'], ['table', 'table']]);
KIND_OF_CLASS.delete('annoref');

/** The classes that mean something, as part of a regular expression. */
export const KNOWN_CLASSES = [...KIND_OF_CLASS.keys()].join('|');

/** What a `par` or `seq` is. `tests` gives the meaning of the book's own names for its tests. */
export function kindInSmil(
  attributes: Attributes,
  tests: Map<string, string> | undefined,
): { kind: SpanKind; required: boolean } | null {
  const test = attributes.customtest ?? attributes['system-required'];
  const tested = test && KIND_OF_TEST.find(([words]) => words.test(tests?.get(test) || test))?.[1];
  const kind = tested || KIND_OF_CLASS.get(attributes.class ?? '');
  // Only an optional producer's note is given a test.
  return kind ? { kind, required: kind === 'producerNote' && test === undefined } : null;
}
