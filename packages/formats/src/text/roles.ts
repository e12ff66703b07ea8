import { inEveryLanguage, type SpanKind } from '@daisy-player/book';
import type { Numbering } from './lists';

// What the elements and attributes of HTML and DTBook mean to a listener.

export type Attributes = Record<string, string | undefined>;

export const names = (list: string) => new Set(list.split(' '));

/** What they say holds for the whole book, and the book's own metadata comes first. */
export const ROOTS = names('html body dtbook book');

export const KIND_OF_ELEMENT = new Map<string, SpanKind>([
  ['pagenum', 'pageNumber'],
  ['noteref', 'noteReference'],
  ['annoref', 'noteReference'],
  ['note', 'note'],
  ['annotation', 'note'],
  ['sidebar', 'sidebar'],
  ['aside', 'sidebar'],
  ['prodnote', 'producerNote'],
  ['list', 'list'],
  ['ol', 'list'],
  ['ul', 'list'],
  ['dl', 'list'],
]);

const role = (words: string) => new RegExp(`(^|[\\s:-])(${words})(\\s|$)`, 'i');

const KIND_OF_ROLE: [RegExp, SpanKind][] = [
  [role('page-(normal|front|special)|pagenum|pagebreak'), 'pageNumber'],
  [role('noteref|annoref|footnote-?ref'), 'noteReference'],
  [role('(foot|end|rear)note|notebody|annotation'), 'note'],
  [role('sidebar'), 'sidebar'],
  [role('prodnote'), 'producerNote'],
];

/** The kind that some class names or roles give. */
export function kindOfRole(roles: string): SpanKind | null {
  return /page|note|anno|sidebar/i.test(roles)
    ? (KIND_OF_ROLE.find(([words]) => words.test(roles))?.[1] ?? null)
    : null;
}

export function kindOf(name: string, attributes: Attributes): SpanKind | null {
  const own = KIND_OF_ELEMENT.get(name) ?? null;
  const { class: classes, role: aria, 'epub:type': type } = attributes;
  if ((own && name !== 'aside') || (classes ?? aria ?? type) === undefined || ROOTS.has(name)) return own;
  const kind = kindOfRole(`${classes ?? ''} ${type ?? ''} ${aria ?? ''}`) ?? own;
  return kind === 'note' && (name === 'a' || name === 'sup') ? 'noteReference' : kind;
}

export function isRequired({ render, class: classes = '' }: Attributes): boolean {
  return render?.trim().toLowerCase() === 'required' || /\brequired-prodnote\b/i.test(classes);
}

const PLACEHOLDERS = [
  ...inEveryLanguage('image'),
  'img',
  'pic',
  'picture',
  'photo',
  'graphic',
  'alt',
  'dscn?',
  'untitled',
];
const NO_DESCRIPTION = new RegExp(
  `^((${PLACEHOLDERS.join('|')})[\\s\\d_.-]*|(\\S+ ){0,3}\\S+\\.(jpe?g|png|gif|svg|bmp|tiff?|webp|[ew]mf))$`,
  'i',
);

/** Whether an image's alternative text says more than a file's name, or that it is an image. */
export function describes(alt: string): boolean {
  return alt.trim() !== '' && !NO_DESCRIPTION.test(alt.trim());
}

const NUMBERING_OF_STYLE: [RegExp, Numbering | null][] = [
  [/none|disc|circle|square/, null],
  [/lower-(alpha|latin)/, 'a'],
  [/upper-(alpha|latin)/, 'A'],
  [/lower-roman/, 'i'],
  [/upper-roman/, 'I'],
  [/decimal/, '1'],
];

/** How a list element numbers its items. Null for bullets, and for none. */
export function numberingOf(name: string, { type = '', enum: letters = '', style = '' }: Attributes): Numbering | null {
  const listStyle = /list-style(?:-type)?\s*:([^;]*)/.exec(style.toLowerCase())?.[1] ?? '';
  const styled = NUMBERING_OF_STYLE.find(([words]) => words.test(listStyle));
  if (styled) return styled[1];
  if (name !== 'ol' && !(name === 'list' && type.trim().toLowerCase() === 'ol')) return null;
  const given = (name === 'ol' ? type : letters).trim();
  return /^[aAiI]$/.test(given) ? (given as Numbering) : '1';
}

/** Null for an attribute that is absent, or is no whole number of a sensible size. */
export function wholeNumber(value: string | undefined): number | null {
  return /^\s*[-+]?\d{1,9}(?!\d)/.test(value ?? '') ? parseInt(value ?? '', 10) : null;
}
