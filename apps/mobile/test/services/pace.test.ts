import { axisOf, lengthOf, unitsFor } from '@daisy-player/book';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { filesOf, phrase, planOf } from '../../../../tools/testing/books';
import { chaptersBook } from '../../../../tools/testing/chapters';
import { listenTo, shelve } from '../phone/listener';
import { phone } from '../phone/phone';

/** Items from a quarter of a second to six, with page numbers, notes and a line that no voice can say. */
function unevenBook() {
  const items = [
    ['heading', 'A heading', 0.5],
    ['page', '12', 0.25],
    ['sentence', 'Yes!', 0.5],
    ['sentence', 'This one goes on for a good deal longer than the others do, with no end in sight!', 6],
    ['note', 'A note is here.', 1],
    ['sentence', '* * *', 0.25],
    ['note', 'So is another.', 1],
    ['sentence', 'Then it ends!', 1],
  ];
  const section = (_, index) => {
    let at = 0;
    return items.map(([kind, text, seconds]) => phrase(kind, text, [`a${index}.mp3`, at, (at += seconds)]));
  };
  return filesOf(planOf(Array.from({ length: 4 }, section)));
}

const BOOKS = [
  unevenBook(),
  chaptersBook('whole', 'no text', 'no audio', 'whole', 'no audio'),
  chaptersBook('no text', 'whole', 'no file', 'whole', 'no text'),
  chaptersBook('some audio', 'some text', 'whole'),
];

const command = fc.constantFrom(
  'toggle',
  'toggle',
  'next',
  'next',
  'previous',
  'minute',
  'back',
  'switch',
  'switch',
  'wait',
);
const scenario = fc.record({
  os: fc.constantFrom('ios', 'android'),
  book: fc.nat(BOOKS.length - 1),
  options: fc.record({ audioSpeed: fc.constantFrom(1, 3), speechRate: fc.constantFrom(1, 2), readNotes: fc.boolean() }),
  presses: fc.array(fc.tuple(command, fc.nat(9), fc.constantFrom(0, 0, 25, 100, 700, 2900)), { maxLength: 12 }),
  last: fc.tuple(fc.constantFrom(1, -1), fc.nat(9), fc.constantFrom(0, 200, 1300, 2900)),
});

test('at any pace, Previous reaches the start, Next the end, and no mode switch passes anything unheard', async () => {
  const { library, books } = await shelve(...BOOKS);

  const property = fc.asyncProperty(scenario, async ({ os, book: number, options, presses, last }) => {
    const { book, index } = await library.openBook(books[number].id);
    const [clips, sentences] = await Promise.all([index.clipsFrom(0, -1), index.segmentsFrom(0, -1)]);
    const adapt = (opened) => ({ ...opened, savePlace: async () => {} });
    const { player, notices } = await listenTo(os, library, book.id, { adapt, ...options });
    const unitAt = (pick) => {
      const units = unitsFor(book, player.getState().mode);
      return units[pick % units.length];
    };

    /** The model: a switch leaves the place as it is, and plays on only from a row that starts at or before it. */
    async function switchMode() {
      await phone.wait(0);
      const { mode, playing } = player.getState();
      const to = mode === 'audio' ? 'text' : 'audio';
      const [told, deviceMs] = [notices.length, phone.audio.atMs];
      const before = player.getState().position;
      await player.setMode(to);
      const { position } = player.getState();
      const [from, axis] = [axisOf(mode), axisOf(to)];
      const resumesIn = (to === 'text' ? sentences : clips).findLast((row) => row[axis] <= position[axis]);
      const passes = position[axis] < lengthOf(book, to) && resumesIn[from] > position[from];
      if (passes)
        expect([player.getState().playing, notices.slice(told)]).toEqual([false, [expect.stringMatching(/stopped$/)]]);
      // Stopping adds what sounded since the last tick, and a row that is not spoken is passed at once.
      if (!playing) expect(position, `at ${deviceMs} ms`).toEqual(before);
      else if (to === 'text') expect(position.bookMs - before.bookMs).toBeLessThanOrEqual(1000);
      else expect(position.bookMs).toBeLessThanOrEqual(before.bookMs);
    }

    for (const [name, pick, waitMs] of presses) {
      const commands = {
        toggle: player.toggle,
        next: () => void player.step(unitAt(pick), 1),
        previous: () => void player.step(unitAt(pick), -1),
        minute: () => void player.jumpMinutes(pick % 2 ? 1 : -1),
        back: () => void player.goBack(),
        switch: switchMode,
        wait: () => phone.wait(3000),
      };
      await commands[name]();
      if (waitMs > 0) await phone.wait(waitMs);
    }
    await phone.wait(0);

    const [direction, pick, waitMs] = last;
    const unit = unitAt(pick);
    const axis = axisOf(player.getState().mode);
    const edges = direction > 0 ? ['no-next', 'end-of-book'] : ['no-previous', 'start-of-book'];
    const landings = [];
    for (notices.length = 0; !notices.some((type) => edges.includes(type)); await phone.wait(waitMs)) {
      expect(landings.length, `${unit}: ${landings}`).toBeLessThan(60);
      await player.step(unit, direction);
      landings.push(player.getState().position[axis]);
    }
    expect(landings).toEqual(landings.toSorted((a, b) => direction * (a - b)));
    const paragraph = sentences.filter(({ opens }) => opens === 'paragraph');
    const stops =
      { page: await index.pages(), phrase: clips, sentence: sentences, paragraph, seconds30: [{ [axis]: 0 }] }[unit] ??
      (await index.headings());
    if (direction < 0) expect(landings.at(-1)).toBeLessThanOrEqual(stops[0][axis] + (stops[0][axis] > 0 ? 3000 : 0));
    else
      expect(player.getState().position[axis]).toBeGreaterThanOrEqual(
        unit === 'seconds30' ? lengthOf(book, player.getState().mode) : stops.at(-1)[axis],
      );
  });
  await fc.assert(property, { seed: 11, numRuns: 300 });
});
