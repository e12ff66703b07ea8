import languages from 'iso-639-1';

/** `English (US)` for `en-US`. Hermes has no `Intl.DisplayNames`. A language with no two-letter code keeps its tag. */
export function languageName(tag: string): string {
  const [code = '', ...rest] = tag.split('-');
  const name = languages.getName(code.toLowerCase());
  const region = rest.find((part) => /^[a-z]{2}$/i.test(part));
  return !name ? tag : region ? `${name} (${region.toUpperCase()})` : name;
}
