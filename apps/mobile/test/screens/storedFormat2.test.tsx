import { expect, test } from '@jest/globals';
import { phone } from '../phone/phone';
import { chooseAction, control, doubleTap, eventually, gesture, hears, launchOn, valueOf } from './device';

test('a library in storage format 2, from release 1.1.0, opens with its marks, spans, settings and service', async () => {
  await launchOn('format2');

  await doubleTap('Book', 'Play');
  await eventually(() =>
    expect(phone.speech.asked[0]).toMatchObject({
      text: 'Port: Dover, Depth: Nine',
      options: { voice: 'de-local', rate: 0.75 },
    }),
  );
  expect(await valueOf('Navigation unit')).toBe('Paragraph');
  await doubleTap('Pause', 'More', 'Switch to Audio mode');
  await eventually(async () => expect(await valueOf('Navigation unit')).toBe('Page'));
  expect(await valueOf('Speed')).toBe('1.75 times');

  await chooseAction('Play', 'Go back');
  await hears('Page 50%, Winds, 1 minute 12 seconds');
  await doubleTap('More', 'Bookmarks');
  await control('One, The boats lift one by one., Page 1, 13 seconds');
  await doubleTap('Für später');
  await hears('Page 1, One, 13 seconds');
  await doubleTap('More', 'Reading options');
  expect((await control('Read sidebars')).props.accessibilityState.checked).toBe(false);
  await doubleTap('Done', 'More', 'Table of contents');
  expect(await valueOf('Levels shown')).toBe('Level 1 only');
  await gesture('Levels shown', 'onAccessibilityEscape');
  await gesture('More', 'onAccessibilityEscape');

  await doubleTap('Settings', 'Online Services', 'Town library, Connected');
  expect((await control('Username')).props.value).toBe('patron');
});
