import { writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { silentMp3 } from '../../../../tools/documents';
import { filesOf, phrase, planOf } from '../../../../tools/testing/books';
import { OPTIONS } from '../../../../tools/testing/playerOptions';
import { listen, listenTo, shelve } from '../phone/listener';
import { phone } from '../phone/phone';

const audioBook = (...sections) => filesOf(planOf(sections, { fullText: false }));
const withFile = (files, name, content) => (content === null ? (files.delete(name), files) : files.set(name, content));

const THREE_FILES = () =>
  audioBook(
    [phrase('heading', 'One', ['a.mp3', 0, 5]), phrase('heading', 'Two', ['a.mp3', 5, 10])],
    [phrase('page', '2', ['b.mp3', 0, 1]), phrase('heading', 'Three', ['b.mp3', 1, 10])],
    [phrase('heading', 'Four', ['c.mp3', 0, 10])],
  );

const WITH_NOTE = () =>
  audioBook([
    phrase('heading', 'One', ['a.mp3', 1, 2], ['a.mp3', 2, 3]),
    phrase('note', 'Note', ['a.mp3', 20, 22]),
    phrase('page', '7', ['a.mp3', 3, 4]),
    phrase('sentence', 'Again', ['a.mp3', 4, 5], ['a.mp3', 1, 2]),
  ]);

describe.each(['ios', 'android'])('narration on %s', (os) => {
  test('plays every clip of a phrase once and in order, leaves gaps out, and never seeks between touching clips', async () => {
    const { play, heard, notices, atMs, saved } = await listen(os, WITH_NOTE());
    await play(9000);
    expect(heard()).toEqual([
      ['a.mp3', 1, 3],
      ['a.mp3', 20, 22],
      ['a.mp3', 3, 5],
      ['a.mp3', 1, 2],
    ]);
    expect(phone.audio.seeks).toBe(4);
    expect([atMs(), (await saved()).position.bookMs]).toEqual([7000, 7000]);
    await play(500);
    expect(notices).toEqual(['end-of-book', 'end-of-book']);
    expect(heard()).toHaveLength(4);
  });

  test('passes over notes and page numbers that are off, but plays a page that is jumped to', async () => {
    const { player, play, heard } = await listen(os, WITH_NOTE(), { readNotes: false, readPageNumbers: false });
    await play(6000);
    expect(heard()).toEqual([
      ['a.mp3', 1, 3],
      ['a.mp3', 4, 5],
      ['a.mp3', 1, 2],
    ]);
    await player.goTo('7');
    await play(4000);
    expect(heard()[3]).toEqual(['a.mp3', 3, 5]);
  });

  test('two headings in one file are two stops, and Previous restarts one only after 3 real seconds', async () => {
    const { player, play, atMs, notices } = await listen(os, THREE_FILES(), { audioSpeed: 2 });
    const step = async (direction) => (await player.step('heading1', direction), atMs());
    expect([await step(1), await step(1), await step(1), await step(1)]).toEqual([5000, 11_000, 20_000, 20_000]);
    expect(notices).toEqual(['landed', 'landed', 'landed', 'no-next']);
    await play(3500);
    expect(await step(-1)).toBe(20_000);
    await phone.wait(2500);
    expect(await step(-1)).toBe(11_000);
    expect(notices).toHaveLength(4);
  });

  test('a page exactly at the end of a file starts the next file, with nothing replayed', async () => {
    const { player, play, heard } = await listen(os, THREE_FILES());
    await player.goTo('2');
    await play(1000);
    expect(heard().map(([file, from]) => [file, from])).toEqual([['b.mp3', 0]]);
  });

  test('a jump made while paused is saved, and moves the audio too', async () => {
    const { player, library, book } = await listen(os, THREE_FILES());
    await player.step('heading1', 1);
    await phone.wait(0);
    const again = await listenTo(os, library, book.id);
    await again.play(500);
    expect(again.heard()[0].slice(0, 2)).toEqual(['a.mp3', 5]);
  });

  test('Play and a save while the file loads never store zero', async () => {
    const stored = [];
    const adapt = (book) => ({ ...book, savePlace: async (place) => void stored.push(place.position.bookMs) });
    const { player, play } = await listen(os, THREE_FILES(), { adapt });
    await player.goTo('2');
    await player.step('heading1', 1);
    await play(25);
    await player.save();
    await phone.wait(500);
    player.pause();
    await phone.wait(100);
    expect(Math.min(...stored)).toBe(10_000);
    expect(stored.at(-1)).toBe(10_000 + phone.audio.atMs);
  });

  test('quick presses add up exactly, and are clamped to the book', async () => {
    const { player, atMs, notices } = await listen(os, audioBook([phrase('heading', 'One', ['a.mp3', 0, 100])]));
    await Promise.all([1, 1, 1, -1, 1].map((direction) => player.step('seconds30', direction)));
    expect(atMs()).toBe(90_000);
    await player.jumpMinutes(1);
    expect([atMs(), notices.at(-1)]).toEqual([100_000, 'end-of-book']);
    await player.jumpMinutes(-5);
    expect([atMs(), notices.at(-1)]).toEqual([0, 'start-of-book']);
  });

  test('Go back swaps places, takes each jump by minutes on its own, and outlives a restart', async () => {
    const { player, play, atMs, library, book } = await listen(
      os,
      audioBook([phrase('heading', 'One', ['a.mp3', 0, 900])]),
    );
    await player.jumpMinutes(1);
    await play(31_000);
    player.pause();
    const left = atMs();
    await player.jumpMinutes(5);
    await player.jumpMinutes(2);
    await phone.wait(0);
    const again = await listenTo(os, library, book.id);
    await again.player.goBack();
    expect(again.atMs()).toBe(left + 300_000);
    await again.player.goBack();
    expect(again.atMs()).toBe(left + 420_000);
  });

  test('opening a book while another loads mixes nothing', async () => {
    const { library, books } = await shelve(THREE_FILES(), WITH_NOTE(), THREE_FILES());
    const { player, play, heard, saved } = await listenTo(os, library, books[0].id);
    await play(1000);
    const slow = Promise.withResolvers();
    const first = player.open(books[2].id, () => slow.promise);
    await player.open(books[1].id, async () => ({ book: await library.openBook(books[1].id), options: OPTIONS }));
    slow.resolve({ book: await library.openBook(books[2].id), options: OPTIONS });
    await first;
    expect(player.getState()).toMatchObject({ book: { id: books[1].id }, position: { bookMs: 0 }, playing: false });
    await play(500);
    expect(heard().at(-1)[1]).toBe(1);
    expect((await saved()).position.bookMs).toBe(phone.audio.heard[0].toMs);
    expect(phone.audio.activations).toBe(1);
  });

  test.each([
    ['will not decode', 'noise', ['audio-undecodable'], []],
    ['is missing', null, ['missing, skipped'], []],
    ['ends a little early', '9000', [], [['b.mp3', 0, 9]]],
    ['is cut short', '2000', ['missing, skipped'], [['b.mp3', 0, 2]]],
  ])('playback goes on past a file that %s', async (_, content, told, middle) => {
    const { play, heard, notices } = await listen(os, withFile(THREE_FILES(), 'b.mp3', content));
    await play(32_000);
    expect(heard()).toEqual([['a.mp3', 0, 10], ...middle, ['c.mp3', 0, 10]]);
    expect(notices).toEqual([...told, 'end-of-book']);
  });

  test('a jump into missing audio stays there, paused', async () => {
    const { player, play, notices, atMs } = await listen(os, withFile(THREE_FILES(), 'b.mp3', null));
    await play(500);
    await player.goTo('2');
    await phone.wait(500);
    expect([atMs(), player.getState().playing, notices]).toEqual([10_000, false, ['missing, stopped']]);
  });

  test('a book of which nothing more will play keeps its place', async () => {
    const { player, play, notices, saved } = await listen(
      os,
      withFile(withFile(THREE_FILES(), 'b.mp3', 'x'), 'c.mp3', 'x'),
    );
    await player.goTo('2');
    await play(2000);
    expect([(await saved()).position.bookMs, player.getState().playing, notices.at(-1)]).toEqual([
      10_000,
      false,
      'audio-undecodable',
    ]);
  });

  test('a failed save is told once, keeps the good place, and is retried', async () => {
    let full = false;
    const adapt = (book) => ({
      ...book,
      savePlace: (place) => (full ? Promise.reject(new Error('full')) : book.savePlace(place)),
    });
    const { player, notices, saved } = await listen(os, THREE_FILES(), { adapt });
    await player.step('heading1', 1);
    await phone.wait(0);
    full = true;
    await player.step('heading1', 1);
    await phone.wait(12_000);
    expect((await saved()).position.bookMs).toBe(5000);
    full = false;
    await phone.wait(6000);
    expect((await saved()).position.bookMs).toBe(11_000);
    expect(notices.filter((type) => type === 'save-failed')).toHaveLength(1);
  });

  test.each([4000, 16_000])('an audio file takes its true length of %i ms from the player', async (trueMs) => {
    const { library, books, root } = await shelve([silentMp3(9600), 'talk.mp3']);
    writeFileSync(`${root}/${books[0].folderPath}/book.mp3`, String(trueMs));
    const { play, heard } = await listenTo(os, library, books[0].id);
    await play(17_000);
    expect(heard()).toEqual([['book.mp3', 0, trueMs / 1000]]);
    expect(await library.details(books[0].id)).toMatchObject({ durationSec: trueMs / 1000, percent: 100 });
  });
});
