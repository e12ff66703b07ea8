import { bcp47Normalize } from 'bcp-47-normalize';

/** Undetermined, several, uncoded, no language, and those for private use. */
const NO_LANGUAGE = /^(und|mul|mis|zxx|q[a-t][a-z])$/;

/** The library takes a millisecond a call. */
const shortCodes = new Map<string, string>();

/**
 * A language tag with its language in the usual code: `swe` is `sv`, and `ger_AT` is `de-AT`. Null if it names none.
 * Only the first subtag is normalised, since the library would drop the region of `pt-BR`.
 */
export function languageTag(written: string): string | null {
  const [, first, rest = ''] = /^([a-z]{2,3})((?:-[a-z\d]+)*)$/i.exec(written.trim().replaceAll('_', '-')) ?? [];
  const code = first?.toLowerCase();
  if (!code || NO_LANGUAGE.test(code)) return null;
  if (!shortCodes.has(code)) shortCodes.set(code, bcp47Normalize(code).split('-')[0] || code);
  return `${shortCodes.get(code)}${rest}`;
}

/** The language without its region or script. The two written forms of Norwegian share their voices, and are `no`. */
export function primaryLanguage(tag: string | null): string | null {
  const code = languageTag(tag?.split(/[-_]/)[0] ?? '');
  return code === 'nb' || code === 'nn' ? 'no' : code;
}
