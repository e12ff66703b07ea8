import type { Cue } from '@daisy-player/book';
import type { TextCollector } from './collector';
import { printed } from './contentMaths';
import { partsOf, type Formula } from './formula';
import { describes } from './roles';

const UNSPOKEN = new Set(['annotation', 'annotation-xml', 'mphantom']);
const TOKENS = new Set(['mi', 'mn', 'mo', 'mtext', 'ms']);

/** Function application, and invisible times, comma and plus. */
const INVISIBLE = /[\u2061-\u2064]/g;

/**
 * The last two characters, a space and the next token, where that space is to be left out. Converters make a decimal
 * point a token of its own, and a space after a factorial would end the sentence.
 */
const CLOSE_SEAM = /^(.?\d \.$|\d\. \d|.?! |.* !$)/;

/** Scripts that are read as they stand: primes, degrees, and accents. */
const ORNAMENT = /^[′″‴'°*†¯‾_^ˆ~˜˙→\u0300-\u036f\u20d7]+$/;

type ScriptKind = [cue: Cue, sign: string];

const POWER: ScriptKind = ['power', '^'];
const RAISED: ScriptKind = ['superscript', '^'];
const LOWERED: ScriptKind = ['sub', '_'];

/** For each element with scripts, those that follow its base. */
const SCRIPTS: Record<string, ScriptKind[]> = {
  msup: [POWER],
  msub: [LOWERED],
  msubsup: [LOWERED, POWER],
  mover: [RAISED],
  munder: [LOWERED],
  munderover: [LOWERED, RAISED],
};

function tokensOf(node: Formula | string): string[] {
  if (typeof node === 'string') return [node.replace(INVISIBLE, '').trim()].filter(Boolean);
  return UNSPOKEN.has(node.name) ? [] : printed(node).children.flatMap(tokensOf);
}

/** A part of more than one token, or that is itself a root, needs its end marked. */
function isLong(part: Formula): boolean {
  const [only, ...others] = partsOf(part);
  if (!only) return false;
  return others.length > 0 || part.name === 'msqrt' || part.name === 'mfenced' || isLong(only);
}

/** Whether a formula is better read by its `alttext`. Converters leave TeX, a file's name or "equation" there. */
export function prefersAlternative(alternative: string, formula: Formula): boolean {
  return (describes(alternative) && !/\\[a-z]|[_^]\{/i.test(alternative)) || tokensOf(formula).length === 0;
}

/** Adds a formula's symbols as words, and its layout as marks. Of an element that it does not know, it reads the content. */
export function addFormula(out: TextCollector, formula: Formula): void {
  const formulaStart = out.length;
  const start = (cue: Cue | null, shown: string) => {
    out.add(' ');
    out.mark({ at: out.length, kind: 'part', cue, shown });
  };
  const end = (cue: Cue | null, shown: string) => out.mark({ at: out.wordsEnd - 1, kind: 'endOfPart', cue, shown });
  const hasWords = (part: Formula) => tokensOf(part).length > 0;

  function addToken(text: string, isSign: boolean): void {
    const token = text.replace(INVISIBLE, '').trim();
    if (token === '') return;
    const seam = `${out.slice(Math.max(formulaStart, out.length - 2), out.length)} ${token}`;
    if (!CLOSE_SEAM.test(seam)) out.add(' ');
    if (isSign && (token.length === 1 || /^[-−]\d/.test(token))) out.mark({ at: out.length, kind: 'sign' });
    out.add(token);
  }

  function addFraction(top: Formula, bottom: Formula, { attributes }: Formula, isBase: boolean): void {
    // With no line it is a binomial coefficient, or two things set above each other.
    if (/^0+(\.0*)?[a-z]*$/.test(attributes.linethickness ?? '')) return addRow([top, bottom], ', ');
    const framed = isBase || out.endsWithDigit || isLong(top) || isLong(bottom);
    if (framed) start('fraction', isLong(top) ? '((' : '(');
    add(top);
    start('over', `${isLong(top) ? ')' : ''}/${isLong(bottom) ? '(' : ''}`);
    add(bottom);
    end(framed ? 'fraction' : null, `${isLong(bottom) ? ')' : ''}${framed ? ')' : ''}`);
  }

  function addRoot(content: Formula, index?: Formula): void {
    const long = isLong(content);
    start('root', '√');
    if (index) {
      start('index', '[');
      add(index);
      end(null, ']');
    }
    if (long) out.mark({ at: out.length, kind: 'part', cue: null, shown: '(' });
    add(content);
    end(long ? 'root' : null, long ? ')' : '');
  }

  function addScript(script: Formula, [cue, sign]: ScriptKind): void {
    if (!hasWords(script) || ORNAMENT.test(tokensOf(script).join(''))) return add(script);
    const long = isLong(script);
    start(cue, long ? `${sign}(` : sign);
    add(script);
    end(long ? (cue === 'power' ? 'superscript' : cue) : null, long ? ')' : '');
  }

  /** After the base come pairs of a lowered and a raised script: its own, then those that stand before it. */
  function addMultiscripts(base: Formula, scripts: Formula[]): void {
    const divider = scripts.findIndex(({ name }) => name === 'mprescripts');
    const addPairs = (pairs: Formula[]) =>
      pairs.forEach((script, index) => addScript(script, index % 2 === 0 ? LOWERED : RAISED));
    if (divider >= 0) addPairs(scripts.slice(divider + 1));
    add(base, true);
    addPairs(divider < 0 ? scripts : scripts.slice(0, divider));
  }

  function addRow(parts: Formula[], separator: string): void {
    parts.filter(hasWords).forEach((part, index) => {
      if (index > 0) end(null, separator);
      add(part);
    });
  }

  function addFenced(parts: Formula[], { open = '(', close = ')', separators = ',' }: Formula['attributes']): void {
    const between = separators.replace(/\s/g, '');
    addToken(open, true);
    parts.forEach((part, index) => {
      if (index > 0) addToken(between.charAt(Math.min(index, between.length) - 1), true);
      add(part);
    });
    addToken(close, true);
  }

  function add(given: Formula, isBase = false): void {
    const node = printed(given);
    const { name, attributes, children } = node;
    if (UNSPOKEN.has(name)) return;
    const parts = partsOf(node);
    const [first, second] = parts;
    const isPair = first && second && parts.length === 2 && parts.every(hasWords);
    const scripts = Object.hasOwn(SCRIPTS, name) ? SCRIPTS[name] : undefined;
    // Words that lie loose among the parts would be lost by reading the parts alone.
    const isRegular = children.every((child) => typeof child !== 'string' || child.trim() === '');

    if (TOKENS.has(name)) addToken(tokensOf(node).join(' '), name !== 'mtext' && name !== 'ms');
    else if ((name === 'msqrt' || attributes.notation === 'radical') && hasWords(node))
      addRoot({ name: 'mrow', attributes: {}, children });
    else if (!isRegular) children.forEach((child) => (typeof child === 'string' ? addToken(child, false) : add(child)));
    else if (name === 'mfrac' && isPair) addFraction(first, second, node, isBase);
    else if (name === 'mroot' && isPair) addRoot(first, second);
    else if (name === 'mmultiscripts' && first) addMultiscripts(first, parts.slice(1));
    else if (name === 'mfenced') addFenced(parts, attributes);
    else if (name === 'mtable' || name === 'mtr') addRow(parts, name === 'mtr' ? ',' : ';');
    else if (scripts && first && parts.length === scripts.length + 1) {
      add(first, true);
      scripts.forEach((script, index) => addScript(parts[index + 1] ?? first, script));
    } else for (const part of parts) add(part, isBase && parts.length === 1);
  }

  add(formula);
  out.add(' ');
}
