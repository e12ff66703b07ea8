import { inEveryLanguage, type Script, type SpanKind } from '@daisy-player/book';
import { setOf, type Attributes } from '../markup/nesting';
import type { Numbering } from './lists';

// What the elements and attributes of HTML and DTBook mean to a listener.

/** What they say holds for the whole book, and the book's own metadata comes first. */
export const ROOTS = setOf('html body dtbook book');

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

/** Classes such as `has-footnote` and `no-sidebar` name what an element is not. */
const ABOUT_ANOTHER = /(^|\s)(\S*-)?(no|has|with|without|after|before)-\S+/gi;

/** A link to where Word, Markdown and most other tools put a note. */
const LINK_TO_NOTE = /#_?(fn|ftn|edn|(foot|end)note)[-_:]?\d+$/i;

const KIND_OF_ROLE: [RegExp, SpanKind][] = [
  [role('page-(normal|front|special)|pagenum|pagebreak'), 'pageNumber'],
  [role('noteref|annoref|footnote-?ref'), 'noteReference'],
  [role('(foot|end|rear)note|notebody|annotation'), 'note'],
  [role('sidebar'), 'sidebar'],
  [role('prodnote'), 'producerNote'],
];

/** The kind that some class names or roles give. */
export function kindOfRole(roles: string): SpanKind | null {
  if (!/page|note|anno|sidebar/i.test(roles)) return null;
  const own = roles.replace(ABOUT_ANOTHER, '');
  return KIND_OF_ROLE.find(([words]) => words.test(own))?.[1] ?? null;
}

/** These only start a new page, or refer to one from a table of contents. */
function isBesidePage(name: string, classes: string): boolean {
  return name === 'lic' || name === 'td' || (/^(p|h\d)$/.test(name) && /pagebreak/i.test(classes));
}

function kindOfClass(name: string, classes: string): SpanKind | null {
  const kind = kindOfRole(classes);
  return kind === 'pageNumber' && isBesidePage(name, classes) ? null : kind;
}

export function kindOf(name: string, attributes: Attributes): SpanKind | null {
  const { class: classes, role: aria, 'epub:type': type, href } = attributes;
  const own = KIND_OF_ELEMENT.get(name) ?? (href && LINK_TO_NOTE.test(href) ? 'noteReference' : null);
  if ((own && name !== 'aside') || (classes ?? aria ?? type) === undefined || ROOTS.has(name)) return own;
  const kind = kindOfRole(`${type ?? ''} ${aria ?? ''}`) ?? kindOfClass(name, classes ?? '') ?? own;
  return kind === 'note' && (name === 'a' || name === 'sup') ? 'noteReference' : kind;
}

/**
 * Whether a reference's words are a mere label, such as 12, *, b, iv or "note 3". Other words belong to the sentence,
 * as those of an annotation's reference nearly always do.
 */
export function isNoteLabel(words: string, name: string, { class: classes = '' }: Attributes): boolean {
  if (/annoref/i.test(name + classes)) return !/\p{L}|\d{3}/u.test(words);
  return /^\P{L}*((\p{L}|[ivxlc]+|[IVXLC]+|\p{L}+\.? ?\d+\p{L}?)\P{L}*)?$/u.test(words);
}

const RAISABLE = setOf('span a small font i em b strong');

/** Whether an element is raised or lowered. `style` has its declarations. */
export function scriptOf(name: string, { class: classes = '' }: Attributes, style: string): Script | null {
  if (name === 'sup' || name === 'sub') return name === 'sup' ? 'superscript' : 'subscript';
  if (!RAISABLE.has(name)) return null;
  const [, way] =
    /vertical-align\s*:\s*(su[pb])/.exec(style) ?? /\b(sup(?=\b|erscript)|sub(?=script))/i.exec(classes) ?? [];
  return way ? scriptOf(way.toLowerCase(), {}, '') : null;
}

export function isRequired({ render, class: classes = '' }: Attributes): boolean {
  return render?.trim().toLowerCase() === 'required' || /\brequired-prodnote\b/i.test(classes);
}

const PLACEHOLDERS = [...inEveryLanguage('image'), 'img|pic|picture|photo|graphic|alt|dscn?|untitled'];

const NO_DESCRIPTION = [
  new RegExp(`^(${PLACEHOLDERS.join('|')})[\\s\\d_.-]*$`, 'i'),
  // With a number, these are names that the text refers to.
  /^(figure|illustration|spacer|equation|formula|maths?( expression)?)?\.?$/i,
  /^([a-z]:\\.*|(\S+ ){0,3}\S+)\.(jpe?g|png|gif|svg|bmp|tiff?|webp|[ew]mf)$/i,
];

/** Whether alternative text says more than a file's name, or than what kind of thing it stands for. */
export function describes(alt: string): boolean {
  return !NO_DESCRIPTION.some((pattern) => pattern.test(alt.trim()));
}

const NUMBERING_OF_STYLE: [RegExp, Numbering | null][] = [
  [/lower-(alpha|latin)/, 'a'],
  [/upper-(alpha|latin)/, 'A'],
  [/lower-roman/, 'i'],
  [/upper-roman/, 'I'],
  [/decimal/, '1'],
  [/none|disc|circle|square/, null],
];

/** How a list element numbers its items. Null for bullets, and for none. `style` has its declarations. */
export function numberingOf(
  name: string,
  { type = '', enum: letters = '' }: Attributes,
  style: string,
): Numbering | null {
  const listStyle = /list-style(?:-type)?\s*:([^;]*)/.exec(style)?.[1] ?? '';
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
