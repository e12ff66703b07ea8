import type { PlayerOptions, Voice } from './api';

const ALIASES: Record<string, string> = { nb: 'no', nn: 'no', iw: 'he', in: 'id', cmn: 'zh' };

/** 2 for the same tag, 1 for the same language in another region, and else 0. */
function matcher(language: string | null): (voice: Voice) => number {
  const tagOf = (tag: string) => tag.toLowerCase().replaceAll('_', '-');
  const primaryOf = (tag: string) => tag.replace(/^([a-z]+).*/, (_, code: string) => ALIASES[code] ?? code);
  const wanted = tagOf(language ?? '');
  const scoreOf = (tag: string) => (!wanted ? 0 : tag === wanted ? 2 : Number(primaryOf(tag) === primaryOf(wanted)));
  const scores = new Map<string, number>();
  return (voice) => {
    const score = scores.get(voice.language) ?? scoreOf(tagOf(voice.language));
    scores.set(voice.language, score);
    return score;
  };
}

/** Every voice, with the book's language first. The others stay, because language tags are often wrong. */
export function voicesForBook(voices: Voice[], language: string | null): Voice[] {
  const match = matcher(language);
  return [2, 1, 0].flatMap((score) => voices.filter((voice) => match(voice) === score));
}

export interface VoiceChoice {
  /** Null is the system's voice. */
  voice: Voice | null;
  /** The ids of chosen voices that would have been used, had they still been installed. */
  gone: string[];
}

/** The book's voice, then one of its language, then the default. Null when nothing can speak on the device alone. */
export function chooseVoice(voices: Voice[], language: string | null, options: PlayerOptions): VoiceChoice | null {
  const gone: string[] = [];
  const chosen = (id: string | null) => {
    const voice = id === null ? undefined : voices.find((each) => each.id === id);
    if (id !== null && !voice) gone.push(id);
    return voice;
  };
  const bookVoice = chosen(options.bookVoiceId);
  if (bookVoice) return { voice: bookVoice, gone };

  const defaultVoice = chosen(options.defaultVoiceId);
  const local = voices.filter(({ needsNetwork }) => !needsNetwork);
  const match = matcher(options.autoVoiceByLanguage ? language : null);
  // Of the voices that speak the book's language, the listener's own come first: in this app, then in the system.
  const automatic =
    [defaultVoice, local.find(({ isSystem }) => isSystem)].find((voice) => voice && match(voice) > 0) ??
    local.find((voice) => match(voice) === 2) ??
    local.find((voice) => match(voice) === 1);
  const voice = automatic ?? defaultVoice ?? null;
  return voice || local.length > 0 ? { voice, gone } : null;
}
