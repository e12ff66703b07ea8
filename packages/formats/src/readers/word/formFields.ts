import { childrenNamed, type Element } from '../../markup/tree';
import { child, isOn, numberOf, valueOf } from './properties';

/** What the tick box or drop-down list of an `ffData` shows. Word writes no text for these. */
export function shownInField(data: Element): string {
  const [box, list] = [child(data, 'checkbox'), child(data, 'ddlist')];
  if (box) return isOn(child(box, 'checked') ?? child(box, 'default')) ? '☒' : '☐';
  const chosen = numberOf(child(list, 'result') ?? child(list, 'default')) ?? 0;
  return valueOf(childrenNamed(list, 'listentry')[chosen]) ?? '';
}
