// What a `<` that starts no well-formed tag was meant to be.

/** No format has names in other letters, and in Chinese text angle brackets may stand around a title. */
export const NAME = '[A-Za-z_][\\w:.-]*';

/** Well-formed but for angle brackets in its values. */
const WITH_BRACKETS = new RegExp(`^<(${NAME}(?:\\s+${NAME}\\s*=\\s*(?:"[^"]*"|'[^']*'))+\\s*/?)>`);
const END_TAG = new RegExp(`^(?:<\\s*/\\s*(${NAME})[^<>]{0,40}>|</(${NAME}))`);
const START_TAG = new RegExp(`^<\\s*(${NAME})([^<>]*)(>?)`);

/** A value may lack either quote, or both. */
const ATTRIBUTE = /([A-Za-z_][\w:.-]{0,40})\s*=\s*(?:"([^"]*[^"=]|)"|'([^']*[^'=]|)'|["']?([^\s"']*))/g;

/** The attributes of old HTML that have no value. */
const FLAG = /\s(noshade|nowrap|compact|hidden|reversed|border|controls|open|async|defer|itemscope)(?![^\s/])/gi;

const SIGN: [string, number] = ['&lt;', 1];

export const escapeBrackets = (text: string) => text.replaceAll('<', '&lt;').replaceAll('>', '&gt;');

function written(attributes: RegExpExecArray[]): string {
  return attributes
    .map(([, name, double, single, bare]) => ` ${name}="${(double ?? single ?? bare ?? '').replaceAll('"', '&quot;')}"`)
    .join('');
}

/** `text` starts at the `<`. Gives well-formed markup, and how many characters that stands for. */
export function mendTag(text: string): [markup: string, length: number] {
  if (!/^<[\s/]*\w/.test(text)) return SIGN;
  const [bracketed, content] = WITH_BRACKETS.exec(text) ?? [];
  if (bracketed && content) return [`<${escapeBrackets(content)}>`, bracketed.length];
  const end = END_TAG.exec(text);
  if (end) return [`</${end[1] ?? end[2]}>`, end[0].length];

  const [whole = '', name, inside = '', bracket] = START_TAG.exec(text) ?? [];
  const isEmpty = inside.trimEnd().endsWith('/');
  const attributes = [...(isEmpty ? inside.trimEnd().slice(0, -1) : inside).matchAll(ATTRIBUTE)];
  const quoted = attributes.filter((match) => match[4] === undefined);
  const isPlainly = !/^<\s/.test(whole) && /^[\s/]*$/.test(inside.slice(0, attributes[0]?.index).replace(FLAG, ''));
  // In "x<y and y>z" the sign is only a sign.
  if (!name || !(quoted.length > 0 || (bracket && isPlainly))) return SIGN;
  const flags = (inside.replace(ATTRIBUTE, '').match(FLAG) ?? []).map((flag) => ` ${flag.trim()}=""`);
  if (bracket || isEmpty)
    return [`<${name}${written(attributes)}${flags.join('')}${isEmpty ? '/' : ''}>`, whole.length];
  // With no bracket to end it, the tag ends with its last attribute, and words may follow.
  const last = quoted.at(-1);
  if (!last || !isPlainly) return SIGN;
  return [`<${name}${written(quoted)}>`, whole.length - inside.length + last.index + last[0].length];
}
