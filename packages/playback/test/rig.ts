import { testLibrary } from '../../../tools/testing/library';
import { OPTIONS } from '../../../tools/testing/playerOptions';
import { createPlayer } from '../src';

export const settled = () => new Promise(setImmediate);

/** The engine on ports that do only what a test tells them to, and that note every call. */
export async function rig(...contents) {
  const { library, importBook } = await testLibrary();
  const ids = [];
  for (const content of contents) ids.push((await importBook(...[content].flat())).id);

  const device = {
    now: 1e6,
    calls: [],
    queue: [],
    voices: [{ id: 'en', name: 'English', language: 'en', needsNetwork: false }],
    emit: () => {},
    cue: async () => ({ status: 'ready', durationMs: 0 }),
  };
  const noted =
    (name, run = () => null) =>
    (...args) => (device.calls.push([name, ...args]), run(...args));
  const player = createPlayer({
    audio: {
      ...Object.fromEntries(['pause', 'refresh', 'setRate', 'setVolume', 'present'].map((name) => [name, noted(name)])),
      play: noted('play', () => true),
      listen: (listener) => (device.emit = listener),
      cue: noted('cue', (...args) => device.cue(...args)),
    },
    speech: {
      voices: async () => device.voices,
      speak: noted('speak', ({ text, voice }, report) => device.queue.push({ text, voice, report })),
      stop: noted('stop', () => (device.queue = [])),
    },
    clock: { now: () => device.now, remind() {} },
  });
  const notices = [];
  player.onNotice((notice) => notices.push(notice));

  return {
    player,
    device,
    library,
    ids,
    notices,
    state: player.getState,
    open: (id, { adapt = (book) => book, ...options } = {}) =>
      player.open(id, async () => ({ book: adapt(await library.openBook(id)), options: { ...OPTIONS, ...options } })),
    /** The device reports something, after some time. */
    async report(event, afterMs = 0) {
      await settled();
      device.now += afterMs;
      device.emit(event);
      await settled();
    },
    /** The voice starts the first utterance of its queue and, unless told otherwise, ends it a second later. */
    async utter({ ms = 1000, ends = true } = {}) {
      await settled();
      const { text, report } = ends ? device.queue.shift() : device.queue[0];
      report({ type: 'started' });
      await settled();
      device.now += ms;
      if (ends) report({ type: 'done' });
      await settled();
      return text;
    },
  };
}

/** The same with its first book open, in `mode` if one is given. */
export async function opened(content, { mode, ...options } = {}, ...others) {
  const listener = await rig(content, ...others);
  await listener.open(listener.ids[0], options);
  if (mode) await listener.player.setMode(mode);
  return listener;
}
