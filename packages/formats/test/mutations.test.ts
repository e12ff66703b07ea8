import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { audioLengths } from '../../../tools/daisy/plan';
import { syntheticPlan } from '../../../tools/daisy/synthetic';
import { silentMp3 } from '../../../tools/documents';
import { WRITERS } from '../../../tools/testing/books';
import { read } from './support';

const EDITIONS = {
  dual: (plan) => plan,
  audio: (plan) => ({ ...plan, fullText: false }),
  text: (plan) => ({ ...plan, sections: plan.sections.map((all) => all.map((each) => ({ ...each, clips: [] }))) }),
};

/** Changes one of the matches of a pattern. */
const one = (pattern, change) => (text, where, sign) => {
  const matches = [...text.matchAll(pattern)];
  const { 0: found = '', index = 0 } = matches[where % matches.length] ?? {};
  return text.slice(0, index) + change(found, sign) + text.slice(index + found.length);
};

const MUTATIONS = {
  'a character goes': one(/[^]/g, () => ''),
  'a character changes': one(/[^]/g, (_, sign) => sign),
  'something comes in': one(/[^]/g, (found, sign) => sign + found),
  'something comes between tags': one(/>/g, (found, sign) => found + sign),
  'a bracket, quote or slash goes': one(/[<>"/=]/g, () => ''),
  'a tag goes': one(/<[^>]*>/g, () => ''),
  'an end tag goes': one(/<\/[^>]*>/g, () => ''),
  'a tag comes twice': one(/<[^>]*>/g, (tag) => tag + tag),
  'a name is misspelt': one(/<\/?\w+|\w+(?==)/g, (name) => `${name}x`),
  'a time grows': one(/\d+\.\d+s/g, (time) => `99${time}`),
  'a time loses its point': one(/\.(?=\d+s)/g, () => ''),
  'the file is cut': (text, where) => text.slice(0, where % text.length),
  'the file is emptied': () => '',
  'the file goes': () => null,
};

const SIGNS = ['<', '>', '"', "'", '&', '/', ' ', 'x', '9', '<y', '</', '<b>', '<!--', '<?', '<![CDATA[', '\0'];

/** What a listener gets, as things that one small change may cost one of. */
function contentOf({ clips, sentences, headings, pages }) {
  const words = sentences.join(' ');
  return {
    hasClip: ([file, begin, end]) => clips.some((clip) => clip[0] === file && clip[1] <= begin && clip[2] >= end),
    hasSentence: (sentence) => words.includes(sentence.replace(/^\[|\]$/g, '')),
    hasHeading: ([, label]) => headings.some((heading) => heading[1] === label),
    hasPage: ([label]) => pages.some((page) => page[0] === label),
  };
}

describe.each(Object.entries(WRITERS))('a generated %s book', (_, write) => {
  test.each(Object.entries(EDITIONS))(
    'in its %s edition keeps all but the spot that one mutation hit, or warns, or is refused',
    async (__, edition) => {
      const books = [];
      for (const sections of [1, 2, 4]) {
        const plan = edition(syntheticPlan({ hours: 0.008, sections, phrases: 12, pages: 3 }, sections));
        const markup = write(plan);
        const audio = [...audioLengths(plan)].map(([name, lengthMs]) => [name, silentMp3(lengthMs)]);
        const whole = await read(new Map([...markup, ...audio]));
        expect(whole.warnings).toEqual([]);
        books.push({ markup, audio, whole });
      }

      const any = fc.noBias(fc.nat(1e6));
      const kinds = fc.noBias(fc.tuple(fc.constantFrom(...Object.keys(MUTATIONS)), fc.constantFrom(...SIGNS)));
      const outcomes = { kept: 0, told: 0 };
      const property = fc.asyncProperty(any, any, any, kinds, async (book, file, where, [mutation, sign]) => {
        const { markup, audio, whole } = books[book % books.length];
        const [name, text] = [...markup][file % markup.size];
        const files = new Map([...markup, ...audio, [name, MUTATIONS[mutation](text, where, sign)]]);
        if (files.get(name) === null) files.delete(name);

        const result = await read(files).catch((error) => {
          // A cause would be a fault of the reader's own.
          expect([error.code, error.cause]).toEqual(['damaged', undefined]);
        });
        if (!result || result.warnings.length > 0) return void outcomes.told++;
        outcomes.kept++;
        const { hasClip, hasSentence, hasHeading, hasPage } = contentOf(result);
        const checks = { clips: hasClip, sentences: hasSentence, headings: hasHeading, pages: hasPage };
        for (const [kind, has] of Object.entries(checks)) {
          const lost = whole[kind].filter((each) => !has(each));
          expect(lost.length, `${kind} lost from ${files.get(name)}`).toBeLessThanOrEqual(1);
        }
      });
      await fc.assert(property, { seed: 16, numRuns: Number(process.env.MUTATIONS ?? 400), endOnFailure: true });
      // A reader that warned of everything would pass too.
      expect(outcomes.kept).toBeGreaterThan(outcomes.told);
    },
  );
});
