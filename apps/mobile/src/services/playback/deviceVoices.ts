import type { Voice } from '@daisy-player/playback';
import type * as Speech from 'expo-speech';

/** Browsers give `isDefault` and `localService`. On phones all three flags come from this project's patch of expo-speech. */
export type DeviceVoice = Speech.Voice & { isDefault?: boolean; localService?: boolean; installed?: boolean };

/** Apple's joke and retro voices, and eSpeak's variants: nobody should get one unasked. */
const NOVELTY = /^com\.apple\.(speech\.synthesis|eloquence)\.|\+/;

/** A language's usual accent: that of the country with the same code, as in `de-DE`, or one of these. */
const USUAL_ACCENT = /^(([a-z]{2})[-_]\2|en[-_]US|zh[-_]CN|sv[-_]SE|ta[-_]IN)$/i;

const regionOf = (tag: string) => /[-_]([a-z]{2})(?:[-_]|$)/i.exec(tag)?.[1]?.toUpperCase();

/** The installed voices, best first. A device lists its voices in no order, and Android also those that it could download. */
export function rankVoices(listed: DeviceVoice[], locale: string): Voice[] {
  const ownRegion = regionOf(listed.find(({ isDefault }) => isDefault)?.language ?? '') ?? regionOf(locale);
  // Each merit outweighs all that follow it.
  const scoreOf = ({ identifier, language, quality, isDefault }: DeviceVoice) =>
    [
      isDefault,
      !NOVELTY.test(identifier),
      ownRegion && regionOf(language) === ownRegion,
      USUAL_ACCENT.test(language),
      quality === 'Enhanced',
    ].reduce((score: number, merit) => score * 2 + (merit ? 1 : 0), 0);

  return listed
    .filter(({ installed }) => installed !== false)
    .map((voice) => ({ voice, score: scoreOf(voice) }))
    .sort((one, other) => other.score - one.score || (one.voice.identifier < other.voice.identifier ? -1 : 1))
    .map(({ voice: { identifier, name, language, localService, isDefault } }) => ({
      id: identifier,
      name,
      language,
      // Not every Android engine sets the flag. Google's also says it in the name.
      needsNetwork: localService === false || /network/i.test(identifier),
      isSystem: isDefault === true,
    }));
}
