import { expect, test } from '@jest/globals';
import { phone } from '../phone/phone';
import { control, doubleTap, eventually, gesture, hears, launchOn, valueOf } from './device';

test('a library in storage format 1, from release 1.0.0, opens with its books, marks, settings and service', async () => {
  await launchOn('format1');

  await doubleTap('Narrated, Test Books, DAISY audio and text, 52 percent');
  expect([await valueOf('Position'), await valueOf('Navigation unit'), await valueOf('Speed')]).toEqual([
    'Page 4, 3 minutes 10 seconds of 6 minutes',
    'Page',
    '1.75 times',
  ]);
  await doubleTap('Play');
  await eventually(() => expect(phone.audio.heard[0]).toMatchObject({ file: 'a3.mp3', fromMs: 10_000 }));
  await doubleTap('Pause', 'More', 'Go back');
  await hears('Page 1, Section 1, 30 seconds');
  await doubleTap('More', 'Bookmarks', 'Für später');
  await hears('Page 2, Section 2, 1 minute 40 seconds');
  await gesture('More', 'onAccessibilityEscape');

  await doubleTap('notes, Text file');
  await hears(expect.stringMatching(/^notes, \d\d percent$/));
  await doubleTap('Play');
  await eventually(() =>
    expect(phone.speech.asked[0]).toMatchObject({
      text: 'The third sentence.',
      options: { voice: 'de-local', rate: 0.75 },
    }),
  );
  await doubleTap('Pause');
  await gesture('More', 'onAccessibilityEscape');

  await doubleTap('Settings');
  expect([await valueOf('Favourite fast speed'), await valueOf('Sentence pause')]).toEqual([
    '2.75 times',
    '0.3 seconds',
  ]);
  expect((await control('Read page numbers')).props.accessibilityState.checked).toBe(false);
  await doubleTap('Online Services', 'Town library, Connected');
  expect([(await control('Service URL')).props.value, (await control('Username')).props.value]).toEqual([
    'https://library.invalid/service',
    'patron',
  ]);
});
