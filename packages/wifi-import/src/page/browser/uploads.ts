import type { Answer } from '../../protocol';
import { ask, failure, pause, renewPatience } from './phone';
import { settings } from './settings';
import { addRow, say, type Show } from './view';

const POLL_MS = 400;

const { words, chunkBytes } = settings;

/** The ids of the files that have not all gone yet, the one that is going first. */
export const unsent = new Set<string>();

// Files go one at a time, and so do questions about their imports. Neither waits for the other.
let sending = Promise.resolve();
let polling = Promise.resolve();

/** As base64. Null for a folder, and for a file that has changed or gone since it was chosen. */
function readChunk(file: File, offset: number): Promise<string | null> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => {
      const address = reader.result as string;
      resolve(address.slice(address.lastIndexOf(',') + 1));
    };
    reader.onerror = () => resolve(null);
    reader.readAsDataURL(file.size > chunkBytes ? file.slice(offset, offset + chunkBytes) : file);
  });
}

async function send(id: string, file: File, show: Show): Promise<Answer> {
  const onSilence = () => show('reconnecting');
  if ((await readChunk(file, 0)) === null) return failure(words.unreadable);
  let answer = await ask({ action: 'begin', id, name: file.name, size: file.size }, onSilence);
  while (answer.state === 'receiving') {
    show('sending', { percent: Math.floor((100 * answer.received) / file.size) });
    const data = await readChunk(file, answer.received);
    if (!data) {
      await ask({ action: 'cancel', id }, onSilence);
      return failure(words.unreadable);
    }
    answer = await ask({ action: 'chunk', id, offset: answer.received, data }, onSilence);
  }
  return answer;
}

/** A file that is still being imported goes to the back of the line, since it may be waiting for the listener. */
function follow(id: string, show: Show, { state, message }: Answer): void {
  if (state !== 'receiving') show(state, { message });
  if (state !== 'importing') return;
  polling = polling.then(async () => {
    const answer = await ask({ action: 'status', id }, () => show('sent'));
    // An import goes on when the listener leaves the screen, so losing track of it is no failure.
    if (answer.lost) return show('sent');
    follow(id, show, answer);
    if (answer.state === 'importing') await pause(POLL_MS);
  });
}

export function addFiles(list: FileList | null | undefined): void {
  const files = [...(list ?? [])];
  if (files.length === 0) return say(words.noFiles);
  renewPatience();
  for (const file of files) {
    const id = crypto.getRandomValues(new Uint32Array(4)).join('-');
    const show = addRow(file.name);
    show('waiting');
    unsent.add(id);
    sending = sending.then(async () => {
      const answer = await send(id, file, show);
      unsent.delete(id);
      follow(id, show, answer);
    });
  }
}
