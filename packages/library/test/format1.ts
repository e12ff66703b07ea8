import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { temporaryFolder } from '../../../tools/testing/library';
import { marksIn } from '../../../tools/testing/marks';

export const FORMAT_1 = join(import.meta.dirname, '../../../apps/mobile/test/stored/format1/app');

/** Puts the library that release 1.0.0 wrote into a folder. */
export function inFormat1(folder = temporaryFolder()) {
  cpSync(FORMAT_1, join(folder, 'app'), { recursive: true });
  return folder;
}

export async function expectFormat1({ library }) {
  const [narrated, notes] = await library.listBooks();
  expect([narrated, notes]).toMatchObject([
    { title: 'Narrated', identifier: 'Narrated', onlineContentId: 'loan-1' },
    { title: 'notes' },
  ]);
  expect(await marksIn(library, narrated.id)).toMatchObject({
    labels: ['Für später'],
    places: [
      ['Theninbutopenedpaperwasn’twasn', ['a3.mp3', 10_000]],
      ['Thenexamplealthoughitfromwasn’', ['a1.mp3', 30_000]],
      ['Thenquietlywinterpaperonejourn', ['a2.mp3', 10_000]],
    ],
    settings: { audioSpeed: 1.75, audioUnit: 'page', textUnit: 'page' },
  });
  expect(await marksIn(library, notes.id)).toMatchObject({
    places: [['Thethirdsentence.Thelastsenten', undefined]],
    settings: { voiceId: 'de-local' },
  });
  expect(await library.online.services()).toMatchObject([{ name: 'Town library', username: 'patron' }]);
}
