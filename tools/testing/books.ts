import * as fc from 'fast-check';
import { writeDaisy202 } from '../daisy/daisy202';
import { writeDaisy3 } from '../daisy/daisy3';
import { audioLengths } from '../daisy/plan';

export const WRITERS = { 'DAISY 2.02': writeDaisy202, 'DAISY 3': writeDaisy3 };

/** A plan's markup, with a stand-in for each audio file that holds its length as text. */
export function filesOf(plan, write = writeDaisy202) {
  return new Map([...write(plan), ...[...audioLengths(plan)].map(([file, lengthMs]) => [file, String(lengthMs)])]);
}

export const planOf = (sections, more = {}) => ({
  title: 'Book',
  author: 'Test Books',
  language: 'en',
  fullText: true,
  sections,
  ...more,
});

/** `phrase('heading', 'One', ['a.mp3', 0, 2])`, with times in seconds. */
export const phrase = (kind, text, ...clips) => ({
  kind,
  text,
  level: 1,
  clips: clips.map(([file, begin, end]) => ({ file, beginMs: 1000 * begin, endMs: 1000 * end })),
});

const word = fc.constantFrom('alpha', 'bravo', 'café', '&', '<b>', '"quoted"', '007', 'Ωmega', '漢字', '𝒜');
const sentence = fc.array(word, { minLength: 2, maxLength: 8 }).map((words) => `Then ${words.join(' ')} came last!`);
const clip = fc
  .tuple(fc.constantFrom('a.mp3', 'b.mp3'), fc.nat(500_000), fc.integer({ min: 1, max: 900 }))
  .map(([file, beginMs, lengthMs]) => ({ file, beginMs, endMs: beginMs + lengthMs }));
const clips = fc.array(clip, { minLength: 1, maxLength: 3 });
const body = fc.oneof(
  fc.record({ kind: fc.constantFrom('sentence', 'sentence', 'note'), text: sentence, clips }),
  fc.record({ kind: fc.constant('page'), text: fc.constantFrom('1', '007', 'xii', 'A-3', '1.10'), clips }),
);

/** Dual books whose clips jump about in their files. */
export const anyPlan = fc
  .array(fc.tuple(sentence, clips, sentence, clips, fc.array(body, { maxLength: 8 })), { minLength: 1, maxLength: 4 })
  .map((sections) =>
    planOf(
      sections.map(([title, titleClips, text, textClips, rest], index) => [
        { kind: 'heading', level: 1 + (index % 2), text: title, clips: titleClips },
        { kind: 'sentence', text, clips: textClips },
        ...rest,
      ]),
    ),
  );
