import { escapeBrackets } from './badTags';
import { Mender, REFERENCE } from './mender';

/** A run is handed on once its entities have made it this long. */
const RUN_CHARACTERS = 32_768;

/** The entities that a file's DOCTYPE declares, by name. */
type Entities = Map<string, string>;

/** How many characters longer the entities make a text. */
export function growthOf(text: string, entities: Entities): number {
  let growth = 0;
  for (const reference of text.match(REFERENCE) ?? []) {
    growth += (entities.get(reference.slice(1, -1)) ?? reference).length - reference.length;
  }
  return growth;
}

/** A mended run with its entities filled in, as one or more such runs. */
export function* filledIn(run: string, entities: Entities): Iterable<string> {
  let [filled, done, inTag] = ['', 0, false];
  for (const match of entities.size > 0 ? run.matchAll(REFERENCE) : []) {
    const value = entities.get(match[1] ?? '');
    if (value === undefined) continue;
    const before = run.slice(done, match.index);
    inTag = before.lastIndexOf('<') > before.lastIndexOf('>') || (inTag && !before.includes('>'));
    done = match.index + match[0].length;
    filled += before;
    if (!inTag) filled += value.includes('<') ? [...new Mender().runs(value, true)].join('') : value;
    // A tag cannot be divided, so it is not left to grow without end.
    else if (filled.length < 4 * RUN_CHARACTERS)
      filled += escapeBrackets(value).replaceAll('"', '&quot;').replaceAll("'", '&#39;');
    if (inTag || filled.length < RUN_CHARACTERS) continue;
    yield filled;
    filled = '';
  }
  yield filled + run.slice(done);
}
