import { READING_SWITCHES } from '@daisy-player/book';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dtbookOf } from '../../../tools/testing/markup';
import { listen } from './listen';
import { read } from './support';

/** Each is an element's start and end, and the switch that turns it off. */
const WRAPPERS = {
  inline: [
    ['<sup>', '</sup>'],
    ['<sub>', '</sub>'],
    ['<q xml:lang="fr">', '</q>'],
    ['<em xml:lang="?">', '</em>'],
  ],
  block: [
    ['<sidebar>', '</sidebar>', 'readSidebars'],
    ['<note>', '</note>', 'readNotes'],
    ['<prodnote>', '</prodnote>', 'readProducerNotes'],
    ['<prodnote render="required">', '</prodnote>', 'required'],
    ['<div xml:lang="de">', '</div>'],
    ['<list type="ol"><li>', '</li><li/></list>'],
    ['<table><tr><th>Head</th><th/></tr><tr><td colspan="2">', '</td><td>Cell</td></tr></table>'],
  ],
};

/** `#` stands for a word. */
const LEAVES = [
  ['# '],
  ['#. '],
  ['#, # '],
  ['#⁴ #₂ '],
  ['<sup>#</sup>/<sub>#</sub> '],
  ['<pagenum>#</pagenum>', 'readPageNumbers'],
  ['<noteref>#</noteref>', 'readNotes'],
  ['<img alt="#"/>', 'readImages'],
  ['<math><mfrac><mi>#</mi><msqrt><mi>#</mi><mi>#</mi></msqrt></mfrac></math>'],
];

const wrapped = (wrappers, inside) =>
  fc.record({ wrapper: fc.constantFrom(...wrappers), children: fc.array(inside, { maxLength: 5 }) });

const { block } = fc.letrec((tie) => ({
  inline: fc.oneof({ maxDepth: 2 }, fc.constantFrom(...LEAVES), wrapped(WRAPPERS.inline, tie('inline'))),
  block: fc.oneof({ maxDepth: 3 }, wrapped([['<p>', '</p>']], tie('inline')), wrapped(WRAPPERS.block, tie('block'))),
}));

/** The markup, with each word numbered, and the words that are to be heard. */
function write(nodes, off) {
  const expected = [];
  let count = 0;
  const visit = (node, skipped) => {
    if (Array.isArray(node)) {
      return node[0].replaceAll('#', () => {
        const word = `W${count++}x`;
        if (!skipped && !off.includes(node[1])) expected.push(word);
        return word;
      });
    }
    const [start, end, name] = node.wrapper;
    const inside = name !== 'required' && (skipped || off.includes(name));
    return start + node.children.map((child) => visit(child, inside)).join('') + end;
  };
  return { markup: nodes.map((node) => visit(node, false)).join(''), expected };
}

test('under any settings each word that is not skipped is uttered and shown once, in order, and no position moves', async () => {
  const settings = [fc.subarray(Object.keys(READING_SWITCHES)), fc.boolean()];
  const property = fc.asyncProperty(fc.array(block, { maxLength: 6 }), ...settings, async (nodes, off, switching) => {
    const { markup, expected } = write(nodes, off);
    const { contents } = await read(dtbookOf(markup));
    const before = JSON.stringify(contents);
    const heard = await listen(contents, { off, switchesTo: () => switching });
    const wordsOf = (texts) => texts.join(' ').match(/W\d+x/g) ?? [];
    const speech = heard.flatMap(({ utterances }) => utterances.map(({ text }) => text));
    expect(wordsOf(speech)).toEqual(expected);
    expect(speech.join(' ')).not.toMatch(/xW/);
    expect(wordsOf(heard.map(({ shown }) => shown))).toEqual(expected);

    // The stored text holds every word and no cue, and listening leaves it as it is.
    const stored = contents.segments.map(({ sentenceText }) => sentenceText).join('');
    expect(wordsOf([stored])).toEqual(write(nodes, []).expected);
    expect(stored.replace(/W\d+x|One|Head|Cell|[\s.,⁴₂/]/g, '')).toBe('');
    expect(JSON.stringify(contents)).toBe(before);
  });
  await fc.assert(property, { seed: 14, numRuns: 600 });
});
