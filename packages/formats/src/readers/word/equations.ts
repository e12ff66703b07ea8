import { childrenNamed, exactTextOf, type Element } from '../../markup/tree';
import { formulaNode as node, type Formula } from '../../text/formula';
import { child, isOn, valueOf } from './properties';

/** Word keeps `2x+1` in one run, where MathML has a token for each number, name and sign. */
const TOKEN = /\d+(?:[.,]\d+)*|[\p{L}\p{M}]+|\S/gu;

const sign = (text: string) => node('mo', [text]);

/** The MathML element for each of Word's that is only its parts, and those parts in MathML's order. */
const LAYOUTS = new Map([
  ['ssup', ['msup', 'e', 'sup']],
  ['ssub', ['msub', 'e', 'sub']],
  ['ssubsup', ['msubsup', 'e', 'sub', 'sup']],
  ['limlow', ['munder', 'e', 'lim']],
  ['limupp', ['mover', 'e', 'lim']],
]);

/** An equation (Office Math) in the terms of MathML. `isShown` judges each element in it. */
export function formulaOf(equation: Element, isShown: (element: Element) => boolean): Formula {
  const rowOf = (element: Element | undefined) => node('mrow', element?.children.flatMap(convert) ?? []);

  function convert(element: Element | string): Formula | Formula[] {
    if (typeof element === 'string' || element.name.endsWith('pr') || !isShown(element)) return [];
    const part = (name: string) => rowOf(child(element, name));
    const cells = (parent = element) => childrenNamed(parent, 'e').map(rowOf);
    const property = (name: string) => child(child(element, `${element.name}pr`), name);
    const setting = (name: string, usual: string) => valueOf(property(name)) ?? usual;
    const [layout, ...parts] = LAYOUTS.get(element.name) ?? [];
    if (layout) return node(layout, parts.map(part));

    switch (element.name) {
      case 'r': {
        const text = childrenNamed(element, 't').map(exactTextOf).join('');
        return isOn(property('nor')) ? node('mtext', [text]) : (text.match(TOKEN)?.map(sign) ?? []);
      }
      case 'f':
        return node('mfrac', [part('num'), part('den')], setting('type', '') === 'noBar' ? { linethickness: '0' } : {});
      case 'rad': {
        const degree = part('deg');
        const isSquare = degree.children.length === 0 || isOn(property('deghide'));
        return isSquare ? node('msqrt', [part('e')]) : node('mroot', [part('e'), degree]);
      }
      case 'd':
        return node('mfenced', cells(), {
          open: setting('begchr', '('),
          close: setting('endchr', ')'),
          separators: setting('sepchr', '|'),
        });
      case 'nary':
        return [node('munderover', [sign(setting('chr', '∫')), part('sub'), part('sup')]), part('e')];
      case 'spre':
        return [node('munderover', [rowOf(undefined), part('sub'), part('sup')]), part('e')];
      case 'acc':
        return node('mover', [part('e'), sign(setting('chr', '^'))]);
      case 'bar':
        return node('mover', [part('e'), sign(setting('pos', 'bot') === 'top' ? '¯' : '_')]);
      case 'm':
        return node(
          'mtable',
          childrenNamed(element, 'mr').map((row) => node('mtr', cells(row))),
        );
      case 'eqarr':
        return node('mtable', cells());
      default:
        return element.children.flatMap(convert);
    }
  }

  return rowOf(equation);
}
