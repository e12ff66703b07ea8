import type { BookPlan, Phrase } from './plan';

export interface Shape {
  hours: number;
  sections: number;
  phrases: number;
  pages: number;
}

export const SHAPES = {
  tiny: { hours: 0.1, sections: 4, phrases: 80, pages: 6 },
  novel: { hours: 10, sections: 40, phrases: 8000, pages: 300 },
  textbook: { hours: 40, sections: 600, phrases: 40_000, pages: 900 },
} satisfies Record<string, Shape>;

const WORDS = `the of and a to in that was it with for on as at by from had they not but we all one
  table summer bridge doctor island paper market winter captain theory journey engine example
  opened walked believed measured quietly suddenly perhaps although without résumé wasn’t`.split(/\s+/);

/** The same seed gives the same numbers, from 0 up to 1. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

export function randomSentence(random: () => number, length: number): string {
  let text = 'Then';
  while (text.length < length) text += ` ${WORDS[Math.floor(random() * WORDS.length)]}`;
  return `${text}.`;
}

/** A book with full text at 15 characters a second, and an audio file `aN.mp3` for each section. */
export function syntheticPlan({ hours, sections, phrases, pages }: Shape, seed = 1): BookPlan {
  const random = seededRandom(seed);
  const phraseMs = Math.round((hours * 3_600_000) / phrases);
  const firstOf = (section: number) => Math.floor((section * phrases) / sections);
  let page = 0;

  function phraseAt(section: number, slot: number): Omit<Phrase, 'clips'> {
    if (slot === 0) return { kind: 'heading', level: section % 10 === 0 ? 1 : 2, text: `Section ${section + 1}` };
    if (page < pages && (firstOf(section) + slot) * pages >= page * phrases)
      return { kind: 'page', text: String(++page) };
    return { kind: 'sentence', text: randomSentence(random, phraseMs * 0.015 * (0.4 + random())) };
  }

  return {
    title: 'A synthetic book',
    author: 'Test Books',
    language: 'en',
    fullText: true,
    sections: Array.from({ length: sections }, (_, section) =>
      Array.from({ length: firstOf(section + 1) - firstOf(section) }, (__, slot) => ({
        ...phraseAt(section, slot),
        clips: [{ file: `a${section + 1}.mp3`, beginMs: slot * phraseMs, endMs: (slot + 1) * phraseMs }],
      })),
    ),
  };
}
