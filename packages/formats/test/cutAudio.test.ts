import { describe, expect, test } from 'vitest';
import { silentMp3 } from '../../../tools/documents';
import { mp3WithHeader } from '../../../tools/recordings';
import { audio, book, par, read } from './support';

/** Of 8-bit samples at 8 kHz. */
function wav(ms) {
  const header = Buffer.from(
    'RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data....',
    'latin1',
  );
  header.writeUInt32LE(8 * ms + 36, 4);
  header.writeUInt32LE(8 * ms, 40);
  return Buffer.concat([header, Buffer.alloc(8 * ms, 128)]);
}

/** Of a book that plays a minute of each file. */
async function readNarrated(...sounds) {
  const files = Object.fromEntries(sounds.map((sound, number) => [`${number}.mp3`, sound]));
  const clips = Object.keys(files).map((name) => audio(0, 30, name) + audio(30, 60, name));
  const { contents } = await read(book(par('h', clips.join('')), '<h1 id="h">One</h1>', files));
  expect(contents.sections[0].durationMs).toBe(60_000 * sounds.length);
  return contents.metadata.warnings;
}

const lacking = (count) => [{ code: 'missing-audio', count }];

describe.each([
  ['plain MP3', silentMp3],
  ['MP3 that states its length', mp3WithHeader],
  ['WAV', wav],
])('a book in %s', (_, soundOf) => {
  const whole = soundOf(60_000);
  const cut = (share) => whole.subarray(0, whole.length * share);

  test('warns of each file that was cut short, and its times keep the gap', async () => {
    expect(await readNarrated(whole, cut(0.8), whole, cut(0.001))).toEqual(lacking(2));
    expect(await readNarrated(cut(0.5))).toEqual(lacking(1));
  });

  test('is whole though its last clip ends a moment late', async () => {
    expect(await readNarrated(whole, soundOf(57_000))).toEqual([]);
  });
});

test('an error page is no sound, but a file of an unknown kind may be', async () => {
  expect(await readNarrated(silentMp3(60_000), '<html>Not Found</html>')).toEqual(lacking(1));
  expect(await readNarrated(silentMp3(60_000), 'unknown '.repeat(20_000))).toEqual([]);
});
