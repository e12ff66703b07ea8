import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { syntheticPlan } from '../../../tools/daisy/synthetic';
import { filesOf, phrase, planOf } from '../../../tools/testing/books';
import { chaptersBook, sentenceOf } from '../../../tools/testing/chapters';
import { opened, rig, settled } from './rig';

const THREE = () => chaptersBook('whole', 'whole', 'whole');
const PAGED = () =>
  filesOf(
    planOf([
      [
        phrase('heading', 'One'),
        phrase('sentence', 'First.'),
        phrase('page', '7'),
        phrase('note', 'A note.'),
        phrase('sentence', 'Second.'),
        phrase('page', '8'),
        phrase('heading', 'Two'),
      ],
    ]),
  );

test.each([
  [{}, ['One', 'First.', /7$/, /A note\.$/, 'Second.']],
  [{ readNotes: false }, ['One', 'First.', /7$/, 'Second.']],
  [{ readPageNumbers: false }, ['One', 'First.', /A note\.$/, 'Second.', 'Two']],
])('with %j, speech says only what is switched on', async (options, texts) => {
  const { player, utter } = await opened(PAGED(), options);
  player.play();
  for (const text of texts) expect(await utter()).toMatch(text);
});

test('steps pass over a note that is switched off', async () => {
  const { player, state } = await opened(PAGED(), { readNotes: false });
  await player.goTo('7');
  await player.step('sentence', 1);
  expect(state().sentence).toBe('Second.');
});

test.each([
  [2900, 1],
  [3100, 2],
])('after %i ms of a sentence, Previous leads to sentence %i', async (ms, number) => {
  const { player, utter, state } = await opened(THREE());
  await player.setMode('text');
  await Promise.all([player.step('sentence', 1), player.step('sentence', 1)]);
  player.play();
  await utter({ ms, ends: false });
  await player.step('sentence', -1);
  await settled();
  expect(state().sentence).toBe(sentenceOf(1, number));
});

test.each([
  [1, 40_000],
  [2, 0],
])('at speed %i, 5 s into a chapter, Previous leads to %i ms', async (audioSpeed, bookMs) => {
  const { player, state } = await opened(THREE(), { audioSpeed });
  await player.jumpMinutes(0.75);
  await player.step('heading1', -1);
  expect(state().position.bookMs).toBe(bookMs);
});

test.each([
  [0, 2],
  [300, 1],
])('with a pause of %i ms, %i sentences are with the engine', async (sentencePauseMs, count) => {
  const { player, device, utter } = await opened(PAGED(), { sentencePauseMs });
  player.play();
  await utter({ ends: false });
  expect(device.queue.map(({ text }) => text)).toEqual(['One', 'First.'].slice(0, count));
});

test.each([
  ['heading', 'One'],
  ['page', 'One'],
  ['sentence', 'nowhere-to-go-back'],
])('after two steps by %s, Go back gives %s', async (unit, expected) => {
  const { player, notices } = await opened(PAGED());
  await player.step(unit, 1);
  await player.step(unit, 1);
  await player.goBack();
  expect(notices.at(-1).at?.sentence ?? notices.at(-1).type).toBe(expected);
});

test('a move that is waiting or under way when its book closes does nothing', async () => {
  const [slow, saved, asked] = [Promise.withResolvers(), [], []];
  const adapt = (book) => ({
    ...book,
    index: {
      ...book.index,
      pagesByKey: (key) => (asked.push(key), slow.promise.then(() => book.index.pagesByKey(key))),
    },
    savePlace: async (place) => void saved.push(place),
  });
  const { player, ids, notices, device } = await opened(PAGED(), { adapt });
  const moves = [player.goTo('7'), player.goTo('8')];
  await settled();
  await player.close(ids[0]);
  device.calls = [];
  slow.resolve();
  await Promise.all(moves);
  await settled();
  expect([asked, saved, notices, device.calls, player.getState()]).toEqual([['7'], [], [], [], null]);
});

test('a slow look-up of an earlier place does not rename a later one', async () => {
  const slow = Promise.withResolvers();
  const adapt = (book) => ({
    ...book,
    index: {
      ...book.index,
      nearestPages: async (search) => (search.at === 30_000 && (await slow.promise), book.index.nearestPages(search)),
    },
  });
  const { player, state, notices } = await opened(THREE(), { adapt });
  const first = player.step('seconds30', 1);
  await settled();
  await player.step('seconds30', 1);
  slow.resolve();
  await first;
  expect([state().heading.label, notices.map(({ at }) => at.position.bookMs)]).toEqual(['Chapter 2', [60_000]]);
});

test('a run of quick presses is loaded, saved, published and named once', async () => {
  const [saved, published] = [[], new Set()];
  const adapt = (book) => ({ ...book, savePlace: async ({ position }) => void saved.push(position.bookMs) });
  const { player, device, notices } = await opened(THREE(), { adapt });
  await settled();
  device.calls = [];
  player.subscribe(({ position }) => published.add(position.bookMs));
  await Promise.all(Array.from({ length: 20 }, () => player.step('phrase', 1)));
  await settled();
  expect([saved, [...published], notices.length]).toEqual([[80_000], [80_000], 1]);
  expect(device.calls.filter(([name]) => name === 'cue')).toEqual([['cue', expect.stringMatching(/a3\.mp3$/), 0]]);
});

test.each([
  [['end', 'back', 'play'], true, []],
  [['end', 'play', 'back'], false, ['landed']],
  [['play', 'end'], false, ['end-of-book']],
  [['end', 'back', 'toggle', 'toggle', 'toggle'], true, []],
  [['play', 'back', 'pause'], false, ['start-of-book']],
])('%j at once leaves playing %s, and tells %j', async (names, playing, told) => {
  const { player, state, notices } = await opened(THREE());
  const commands = { ...player, end: () => player.jumpMinutes(60), back: () => player.step('seconds30', -1) };
  for (const name of names) void commands[name]();
  await settled();
  expect([state().playing, notices.map(({ type }) => type)]).toEqual([playing, told]);
});

test.each(['audio', 'text'])('a run in %s mode touches no port once it is cancelled, wherever it was', async (mode) => {
  const { player, device, ids, open } = await opened(THREE());
  await player.setMode(mode);
  for (let turns = 0; turns < 80; turns++) {
    await open(ids[0]);
    player.play();
    for (let turn = 0; turn < turns; turn++) await null;
    const closed = player.close(ids[0]);
    device.calls = [];
    await closed;
    await settled();
    expect(device.calls, `after ${turns} turns`).toEqual([]);
  }
});

test('the chosen heading or page is named, though another shares its position', async () => {
  const files = filesOf(
    planOf([
      [
        phrase('heading', 'Start'),
        phrase('heading', 'Author'),
        phrase('page', '5'),
        phrase('page', '6'),
        phrase('heading', 'Tale'),
      ],
    ]),
  );
  files.set('content.html', files.get('content.html').replace(/>(Author|5|6)</g, '><'));
  files.set('s1.smil', files.get('s1.smil').replace(/#t[234]"/g, '#t5"'));
  const { player, library, ids, notices, state } = await opened(files);
  const [, author, tale] = await (await library.openBook(ids[0])).index.headings();
  await player.jumpTo({ ...tale, order: author.order, label: author.label });
  expect([notices.at(-1).at.heading.label, state().heading.label]).toEqual(['Author', 'Author']);
  await player.goTo('5');
  expect(notices.at(-1).at.page.label).toBe('5');
});

test('when a second book fails to open, the first stays open with its sleep timer, and plays', async () => {
  const { player, state, ids, device } = await opened(THREE());
  player.setSleepTimer(15);
  player.play();
  await expect(player.open('other', () => Promise.reject(new Error('Gone')))).rejects.toThrow('Gone');
  expect(state()).toMatchObject({ book: { id: ids[0] }, playing: false, sleepTimer: { minutes: 15 } });
  device.emit({ type: 'resume' });
  await settled();
  expect([state().playing, device.calls.at(-1)]).toEqual([true, ['play']]);
});

test('the sleep timer runs on in the next book', async () => {
  const { player, state, ids, open } = await rig(THREE(), PAGED());
  await open(ids[0]);
  player.setSleepTimer(30);
  await open(ids[1]);
  expect(state()).toMatchObject({ book: { id: ids[1] }, sleepTimer: { minutes: 30 } });
});

test.each(['loads', 'fails'])('a book that is closed while it opens stays closed, if it then %s', async (outcome) => {
  const { player, library, ids, device } = await rig(THREE());
  const slow = Promise.withResolvers();
  const opening = player.open(ids[0], () => slow.promise);
  await settled();
  await player.close(ids[0]);
  if (outcome === 'loads') slow.resolve({ book: await library.openBook(ids[0]), options: {} });
  else slow.reject(new Error('Gone'));
  await opening;
  expect([player.getState(), device.calls]).toEqual([null, []]);
});

test('closing another book leaves the open one alone', async () => {
  const { player, state, ids } = await opened(THREE());
  await player.close('other');
  expect(state().book.id).toBe(ids[0]);
});

test.each([
  [['began', 'ended'], true],
  [['device pause', 'began', 'ended'], true],
  [['began', 'began', 'ended'], true],
  [['began', 'refused'], false],
  [['began', 'pause', 'ended'], false],
  [['pause', 'began', 'ended'], false],
  [['device pause', 'minute', 'began', 'ended'], false],
  [['began', 'ended', 'pause', 'ended'], false],
  [['sleep timer', 'began', 'minute', 'ended'], true],
  [['sleep timer', 'began', 'hour', 'ended'], false],
])('after %j, a book that was playing plays: %s', async (events, playing) => {
  const { player, device, state } = await opened(THREE());
  const happen = {
    began: () => device.emit({ type: 'interruption-began' }),
    ended: () => device.emit({ type: 'interruption-ended', shouldResume: true }),
    refused: () => device.emit({ type: 'interruption-ended', shouldResume: false }),
    'device pause': () => device.emit({ type: 'pause' }),
    pause: player.pause,
    'sleep timer': () => player.setSleepTimer(15),
    minute: () => (device.now += 60_000),
    hour: () => (device.now += 3_600_000),
  };
  player.play();
  for (const event of events) await settled().then(happen[event]);
  await settled();
  expect(state().playing).toBe(playing);
});

test.each([
  ['audio', 'seconds30'],
  ['audio', 'phrase'],
  ['audio', 'page'],
  ['audio', 'heading1'],
  ['text', 'sentence'],
  ['text', 'heading'],
])('in %s, presses by %s that are made together lead where they would one by one', async (mode, unit) => {
  const { player, state, notices } = await opened(
    filesOf(syntheticPlan({ hours: 1, sections: 30, phrases: 900, pages: 40 })),
  );
  await player.setMode(mode);
  const runs = fc.array(fc.tuple(fc.constantFrom(1, 1, -1), fc.constantFrom(1, 2, 3, 7, 300)), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.asyncProperty(runs, async (list) => {
    const presses = list.flatMap(([direction, count]) => Array(count).fill(direction));
    const results = [];
    for (const together of [true, false]) {
      await player.jumpMinutes(-1000);
      if (together) await Promise.all(presses.map((direction) => player.step(unit, direction)));
      else for (const direction of presses) await player.step(unit, direction);
      results.push([state().position, notices.at(-1).type]);
    }
    expect(results[0]).toEqual(results[1]);
  });
  await fc.assert(property, { seed: 3, numRuns: 12 });
});

test.each([
  ['another unit', (player) => player.step('phrase', 1), 92],
  ['a jump', (player) => player.jumpMinutes(-5), 30],
])('quick presses are not joined across %s', async (_, between, seconds) => {
  const { player, state } = await opened(THREE());
  const next = () => player.step('seconds30', 1);
  await Promise.all([next(), between(player), next(), ...(seconds > 60 ? [next()] : [])]);
  expect(state().position.bookMs).toBe(1000 * seconds);
});

test('the name that was chosen gives way as the book plays on', async () => {
  const { player, state, utter } = await opened(PAGED());
  await player.goTo('7');
  player.play();
  for (const ends of [true, true, true, false]) await utter({ ends });
  expect(state().page.label).toBe('8');
});

test('a jump made just before the book ends stands', async () => {
  const { player, device, state, notices } = await opened(chaptersBook('whole'));
  player.play();
  await player.jumpMinutes(39 / 60);
  await settled();
  const slow = Promise.withResolvers();
  const { index } = player.getReading();
  const { nearestHeadings } = index;
  index.nearestHeadings = async (...search) => (await slow.promise, nearestHeadings(...search));
  void player.step('heading1', -1);
  await settled();
  device.emit({ type: 'tick', fileMs: 40_000 });
  await settled();
  slow.resolve();
  await settled();
  expect([state().position.bookMs, state().playing, notices]).toEqual([0, true, []]);
});

test('a book that is closed and opened at once has the place that was still being saved', async () => {
  const slow = Promise.withResolvers();
  const adapt = (book) => ({ ...book, savePlace: async (place) => (await slow.promise, book.savePlace(place)) });
  const { player, library, ids, open, state } = await opened(THREE(), { adapt });
  const reads = vi.spyOn(library, 'openBook');
  await player.jumpMinutes(1);
  void player.close(ids[0]);
  const opening = open(ids[0]);
  await settled();
  expect(reads).not.toHaveBeenCalled();
  slow.resolve();
  await opening;
  expect(state().position.bookMs).toBe(60_000);
});

test('speech whose silence will not play says that it has stopped', async () => {
  const { player, device, notices } = await opened(PAGED());
  device.cue = async () => ({ status: 'undecodable' });
  player.play();
  await settled();
  expect([device.queue, notices]).toEqual([[], [{ type: 'speech-failed' }]]);
});
