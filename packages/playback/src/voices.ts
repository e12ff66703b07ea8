import { languageTag, primaryLanguage } from '@daisy-player/book';
import type { PlayerOptions, Voice } from './api';

/** 2 for the same tag, 1 for the same language in another region, and else 0. */
function matcher(language: string | null): (voice: Voice) => number {
  const tagOf = (tag: string | null) => languageTag(tag ?? '')?.toLowerCase();
  const [wanted, primary] = [tagOf(language), primaryLanguage(language)];
  const scoreOf = (tag: string) => (!wanted || primaryLanguage(tag) !== primary ? 0 : tagOf(tag) === wanted ? 2 : 1);
  const scores = new Map<string, number>();
  return (voice) => {
    const score = scores.get(voice.language) ?? scoreOf(voice.language);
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
  /** The voice for a passage in a language, where voices are switched and one is installed. */
  forPassage(language: string | null): Voice | undefined;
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
  if (bookVoice) return { voice: bookVoice, gone, forPassage: () => undefined };

  const defaultVoice = chosen(options.defaultVoiceId);
  const local = voices.filter(({ needsNetwork }) => !needsNetwork);
  const found = new Map<string | null, Voice | undefined>();
  function forPassage(tag: string | null): Voice | undefined {
    if (!options.autoVoiceByLanguage || found.has(tag)) return found.get(tag);
    const match = matcher(tag);
    // Of the voices that speak a language, the listener's own come first: in this app, then in the system.
    const voice =
      [defaultVoice, local.find(({ isSystem }) => isSystem)].find((each) => each && match(each) > 0) ??
      local.find((each) => match(each) === 2) ??
      local.find((each) => match(each) === 1);
    found.set(tag, voice);
    return voice;
  }
  const voice = forPassage(language) ?? defaultVoice ?? null;
  return voice || local.length > 0 ? { voice, gone, forPassage } : null;
}
