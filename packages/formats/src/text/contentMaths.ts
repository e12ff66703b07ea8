import { formulaNode, partsOf, type Formula } from './formula';

// Content MathML names each operation with an empty element, and leaves the signs and brackets to the reader.

/** Those that stand between their operands, loosest first. */
const SIGNS: Record<string, string>[] = [
  { eq: '=', neq: '≠', lt: '<', gt: '>', leq: '≤', geq: '≥', approx: '≈', in: '∈', subset: '⊆', implies: '⇒' },
  { plus: '+', minus: '−', union: '∪', intersect: '∩' },
  { times: '×' },
];

const LAYOUTS = new Map(Object.entries({ divide: 'mfrac', power: 'msup' }));
const CONSTANTS = new Map(Object.entries({ pi: 'π', exponentiale: 'e', imaginaryi: 'i', infinity: '∞' }));

const element = (name: string, ...children: Formula['children']) => formulaNode(name, children);
const rankOf = (operation?: Formula) => SIGNS.findIndex((signs) => Object.hasOwn(signs, operation?.name ?? ''));

/** In brackets if its own sign binds no tighter than `rank`. */
function operand(part: Formula, rank: number): Formula {
  const own = part.name === 'apply' ? rankOf(partsOf(part)[0]) : -1;
  return own >= 0 && own <= rank ? element('mfenced', part) : part;
}

function applied(operation: Formula, parts: Formula[]): Formula {
  const { name } = operation;
  const rank = rankOf(operation);
  const [first = element('mrow'), second] = parts;
  if (rank >= 0) {
    const signed = parts.flatMap((part) => [element('mo', SIGNS[rank]?.[name] ?? name), operand(part, rank)]);
    return element('mrow', ...signed.slice(second ? 1 : 0));
  }
  const layout = LAYOUTS.get(name);
  if (layout) return element(layout, name === 'power' ? operand(first, Infinity) : first, ...parts.slice(1));
  if (name === 'root' && parts.length <= 2) return second ? element('mroot', second, first) : element('msqrt', first);
  if (name === 'factorial' && !second) return element('mrow', operand(first, Infinity), element('mo', '!'));
  return element('mrow', operation.children.length > 0 ? operation : element('mi', name), element('mfenced', ...parts));
}

/** An element of content MathML as it would be printed. Any other is given back. */
export function printed(node: Formula): Formula {
  const constant = CONSTANTS.get(node.name);
  if (constant && node.children.length === 0) return element('mi', constant);
  const [operation, ...parts] = node.name === 'apply' ? partsOf(node) : [];
  const hasLooseWords = node.children.some((child) => typeof child === 'string' && child.trim() !== '');
  return operation && !hasLooseWords ? applied(operation, parts) : node;
}
