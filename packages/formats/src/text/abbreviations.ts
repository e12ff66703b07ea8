import { primaryLanguage } from '@daisy-player/book';

/** By language: words that take a full stop and seldom end a sentence. */
const WORDS: Record<string, string> = {
  en: 'mr mrs ms messrs st sr jr rev gen col capt lt sgt gov sen hon mt vs cf approx',
  de: 'hr fr frl nr bzw ca vgl ggf sog evtl inkl str st abs bd geb',
  fr: 'mm mme mlle mgr me st ste cf av env',
  es: 'sr sra srta dra dña ud uds av aprox',
  pt: 'sr sra srta dra av exmo exma',
  it: 'sig dott avv ing geom egr',
  nl: 'dhr mevr mw mr drs ir ing bijv bv ca nr',
  sv: 'ca resp kl nr jfr',
  da: 'hr fr ca kl nr jf dvs',
  no: 'hr fr ca kl nr jf dvs',
  fi: 'esim ns mm ks',
  pl: 'np ul tzw tj inż mgr św',
  ru: 'г ул им см стр рис проф тов',
};

/** They are abbreviations only before a number. */
const BEFORE_NUMBER = new Set(
  'no nos nr p pp s pág fig figs vol ch chap kap art sec eq ed jan feb mar apr aug sep sept oct nov dec'.split(' '),
);

/** Languages that write an ordinal as a number with a full stop. */
const DOTTED_ORDINALS = new Set('de da no fi cs sk pl hu is et lv sl hr sr tr'.split(' '));

export interface LanguageRules {
  primary: string;
  /** Whether the full stop after `word` belongs to it. `next` is the first character after the space. */
  keepsStop(word: string, next: string): boolean;
}

export function rulesFor(language: string | null): LanguageRules {
  const primary = primaryLanguage(language) ?? 'en';
  const words = new Set(`dr prof ${WORDS[primary] ?? WORDS.en}`.split(' '));
  return {
    primary,
    keepsStop(word, next) {
      const lower = word.toLowerCase();
      if (words.has(lower)) return true;
      if (next >= '0' && next <= '9' && BEFORE_NUMBER.has(lower)) return true;
      if (word.length > 2) return /^(\p{L}{1,2}\.)+\p{L}{1,2}$/u.test(word);
      if (/^\d+$/.test(word)) return DOTTED_ORDINALS.has(primary);
      // An initial. English has a word of one capital, and German has "z. B.".
      return word.length === 1 && (primary === 'de' ? /\p{L}/u.test(word) : word !== lower && word !== 'I');
    },
  };
}
