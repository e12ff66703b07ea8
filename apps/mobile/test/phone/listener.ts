import './nativeModules';
import { dirname } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDevicePlayer } from '@/services/playback/player';
import { testLibrary } from '../../../../tools/testing/library';
import { OPTIONS } from '../../../../tools/testing/playerOptions';
import { disk } from './fileSystem';
import { phone } from './phone';

/** A real library with these books in it, on the simulated phone's disk and time. */
export async function shelve(...contents) {
  const { library, root, ports, importBook } = await testLibrary();
  const books = [];
  for (const content of contents)
    books.push(await (Array.isArray(content) ? importBook(...content) : importBook(content)));
  disk.root = dirname(root);
  onTestFinished(phone.takeOverTime());
  return { library, books, root, ports };
}

/** The real engine and phone services, with a book open. `adapt` may change the book that the library hands over. */
export async function listenTo(os, library, bookId, { mode, adapt = (book) => book, ...options } = {}) {
  phone.reset(os);
  const player = createDevicePlayer();
  const notices = [];
  player.onNotice((notice) =>
    notices.push(notice.outcome ? `${notice.type.replace('audio-', '')}, ${notice.outcome}` : notice.type),
  );
  const open = (id) =>
    player.open(id, async () => ({ book: adapt(await library.openBook(id)), options: { ...OPTIONS, ...options } }));
  await open(bookId);
  if (mode) await player.setMode(mode);
  return {
    player,
    notices,
    open,
    atMs: () => player.getState().position.bookMs,
    saved: async () => (await library.openBook(bookId)).place,
    /** In seconds, to a tenth, rounded down because a clip may overrun by a tick. */
    heard: () => phone.audio.heard.map(({ file, fromMs, toMs }) => [file, fromMs / 1000, Math.floor(toMs / 100) / 10]),
    async play(ms) {
      player.play();
      await phone.wait(ms);
    },
  };
}

export async function listen(os, content, options) {
  const { library, books } = await shelve(content);
  return { library, book: books[0], ...(await listenTo(os, library, books[0].id, options)) };
}
