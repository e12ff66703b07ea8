import { expect, test } from 'vitest';
import { silentMp3 } from '../../../tools/documents';
import { id3Tag, m4bBytes, mp3WithHeader } from '../../../tools/recordings';
import { codeOf, readLone } from './support';

test('an audio file is known by its content, whatever its name', async () => {
  expect(await readLone(silentMp3(48_000), 'Recording 3.wav')).toMatchObject({
    kind: 'audioFile',
    title: 'Recording 3',
    clips: [['book.mp3', 0, 48_000]],
  });
});

test.each([
  [{ TIT2: 'Chapter 1', TALB: 'Emma' }, 'Emma, Chapter 1'],
  [{ TIT2: 'EMMA - part 2', TALB: 'Emma' }, 'EMMA - part 2'],
  [{ TIT2: 'A dilemma', TALB: 'Emma' }, 'Emma, A dilemma'],
  [{ TIT2: 'Emma', TALB: 'Emma' }, 'Emma', 'download.mp3'],
  [{ TIT2: 'Emma', TALB: 'Emma' }, 'Emma, side 7'],
  [{ TIT2: 'Track 07', TALB: 'Emma' }, 'Emma, side 7'],
  [{ TIT2: 'A talk', TALB: 'Unknown Album (01/02/2020 10:15)' }, 'A talk'],
  [{ TIT2: 'Track 07' }, 'side 7'],
])('an MP3 tagged %j is %j', async (tags, title, name = 'side 7.mp3') => {
  expect((await readLone(Buffer.concat([id3Tag(tags), silentMp3(480)]), name)).title).toBe(title);
});

test.each(['Xing', 'Info', 'VBRI'])(
  'an MP3 with a %s header warns only if it is cut, and has its true length',
  async (kind) => {
    const [tag, sound] = [id3Tag({ TIT2: 'Talk', TXXX: 'x'.repeat(900_000) }), mp3WithHeader(240_000, kind)];
    expect(await readLone(Buffer.concat([tag, sound]), 'a.mp3')).toMatchObject({
      warnings: [],
      durationIsEstimate: true,
    });
    for (const share of [0.01, 0.2, 0.99]) {
      const cut = await readLone(Buffer.concat([tag, sound.subarray(0, share * sound.length)]), 'a.mp3');
      expect(cut).toMatchObject({ warnings: ['audio-cut-short'], durationIsEstimate: false });
      expect(Math.abs(cut.clips[0][2] - share * 240_000)).toBeLessThan(50);
    }
  },
);

test('an M4B has its title and length, and one that is cut short is refused', async () => {
  const bytes = m4bBytes(3600, 'Long walk');
  expect(await readLone(bytes, 'a.m4b')).toMatchObject({ title: 'Long walk', clips: [['book.m4a', 0, 3_600_000]] });
  expect(await codeOf(readLone(bytes.subarray(0, bytes.length / 5), 'a.m4b'))).toBe('damaged');
});
