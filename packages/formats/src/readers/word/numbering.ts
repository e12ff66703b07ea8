import { attribute, childrenNamed, descendants, type Element } from '../../markup/tree';
import { itemLabel } from '../../text/lists';
import { child, isOn, numberOf, valueOf } from './properties';
import { propertyOf, type Styles } from './styles';

const LEVELS = 9;

const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const RUSSIAN = 'абвгдежзиклмнопрстуфхцчшщыэюя';
const ALPHABETS = new Map([
  ['lowerLetter', LATIN],
  ['upperLetter', LATIN.toUpperCase()],
  ['russianLower', RUSSIAN],
  ['russianUpper', RUSSIAN.toUpperCase()],
]);

interface Level {
  start: number;
  format: string;
  /** Such as `%1.%2` or `(%3)`. */
  pattern: string;
  /** It starts again after an item of a level above this one. */
  restartsAbove: number;
  /** It writes the levels above it in digits. */
  isLegal: boolean;
  styleId: string | undefined;
}

interface List {
  levels: (Level | undefined)[];
  /** The last number of each level. The lists of one definition count on from each other. */
  counts: (number | undefined)[];
  /** The levels that start again at their first item in this list. */
  restarts: Set<number>;
}

/** Numbers in words or in other scripts are given as digits, which the voice says in the text's language. */
export function writeNumber(number: number, format = ''): string {
  if (format === 'none' || format === 'bullet') return '';
  const letters = ALPHABETS.get(format);
  // After z come aa, bb and cc.
  if (letters && number > 0 && number < 1000)
    return letters.charAt((number - 1) % letters.length).repeat(Math.ceil(number / letters.length));
  const label = itemLabel(number, format === 'lowerRoman' ? 'i' : format === 'upperRoman' ? 'I' : '1');
  return format === 'decimalZero' ? label.padStart(2, '0') : label;
}

function levelOf(element: Element, index: number, start: number | null): Level {
  return {
    start: start ?? numberOf(child(element, 'start')) ?? 0,
    // A newer format is followed by one that every reader knows.
    format: valueOf(descendants(element, 'numfmt').at(-1)) ?? 'decimal',
    pattern: valueOf(child(element, 'lvltext')) ?? '',
    restartsAbove: Math.min(index, numberOf(child(element, 'lvlrestart')) ?? index),
    isLegal: isOn(child(element, 'islgl')),
    styleId: valueOf(child(element, 'pstyle')),
  };
}

const atLevel = (parent: Element | undefined, name: string, index: number) =>
  childrenNamed(parent, name).find((each) => attribute(each, 'w:ilvl') === String(index));

/** Works out the automatic numbers of paragraphs, which a Word file does not hold. */
export class Numbering {
  private readonly definitions = new Map<string | undefined, { element: Element; counts: List['counts'] }>();
  private readonly instances = new Map<string | undefined, Element>();
  private readonly lists = new Map<string, List>();

  constructor(private readonly styles: Styles) {}

  /** Takes each child of the root of `numbering.xml`. */
  add(element: Element): void {
    if (element.name === 'num') this.instances.set(attribute(element, 'w:numId'), element);
    if (element.name === 'abstractnum')
      this.definitions.set(attribute(element, 'w:abstractNumId'), { element, counts: [] });
  }

  /** Counts a paragraph, and gives its number as the page shows it. That is empty for a bullet, and null outside a list. */
  next(properties: Element | undefined): string | null {
    if (!properties) return null;
    const style = this.styles.named(child(properties, 'pstyle'));
    const cascade = [properties, ...style.paragraph].flatMap((each) => child(each, 'numpr') ?? []);
    const id = valueOf(propertyOf(cascade, 'numid'));
    if (id === undefined) return null;
    const { levels, counts, restarts } = this.listOf(id);
    const ofStyle = levels.findIndex((each) => style.ids.includes(each?.styleId));
    const index = numberOf(propertyOf(cascade, 'ilvl')) ?? Math.max(0, ofStyle);
    const level = levels[index];
    if (!level) return null;

    levels.forEach((each, at) => {
      if (at <= index && restarts.delete(at)) counts[at] = undefined;
      // A level that was skipped counts as begun.
      if (at <= index) counts[at] = counts[at] === undefined ? each?.start : counts[at] + Number(at === index);
      else if (index < (each?.restartsAbove ?? 0)) counts[at] = undefined;
    });
    if (level.format === 'bullet') return '';
    const numberAt = (at: number) => writeNumber(counts[at] ?? 1, level.isLegal ? 'decimal' : levels[at]?.format);
    return level.pattern.replace(/%(\d)/g, (_, place: string) => numberAt(Number(place) - 1)).trim();
  }

  private listOf(id: string): List {
    const known = this.lists.get(id);
    if (known) return known;
    const own = this.definitionOf(id);
    // A definition may only point to a list style, which names the real one.
    const linked = propertyOf(this.styles.named(child(own?.element, 'numstylelink')).paragraph, 'numpr');
    const definition = this.definitionOf(valueOf(child(linked, 'numid'))) ?? own;
    const restarts = new Set<number>();
    const levels = Array.from({ length: LEVELS }, (_, index) => {
      const override = atLevel(this.instances.get(id), 'lvloverride', index);
      const start = numberOf(child(override, 'startoverride'));
      if (start !== null) restarts.add(index);
      const element = child(override, 'lvl') ?? atLevel(definition?.element, 'lvl', index);
      return element && levelOf(element, index, start);
    });
    const list = { levels, counts: definition?.counts ?? [], restarts };
    this.lists.set(id, list);
    return list;
  }

  private definitionOf(id: string | undefined) {
    return this.definitions.get(valueOf(child(this.instances.get(id), 'abstractnumid')));
  }
}
