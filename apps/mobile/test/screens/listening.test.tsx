import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from '../phone/phone';
import {
  announced,
  chooseAction,
  control,
  doubleTap,
  eventually,
  expectEveryControlToSpeak,
  focusGoesTo,
  gesture,
  hears,
  launch,
  makeAudioPlayable,
  offerBook,
  swipe,
  valueOf,
} from './device';

const TITLE = 'Daisy Player guide';
const escapeFrom = (name) => gesture(name, 'onAccessibilityEscape');

/** Waits for a screen or dialog, by a control on it, and checks all of its controls. */
async function visit(name) {
  await control(name);
  expectEveryControlToSpeak();
}

test('a screen-reader user does the core job and visits every screen, and every control speaks', async () => {
  await launch();
  await visit('Add sample book');
  offerBook();
  await doubleTap('Import');
  await visit('Wi-Fi transfer');
  await doubleTap('Choose files');
  await hears('1 added');
  await focusGoesTo(TITLE);
  makeAudioPlayable();

  await doubleTap(TITLE);
  await focusGoesTo(/^Play$/);
  await hears(`${TITLE}, 0 percent`);
  await visit('Play');
  const order = screen
    .getAllByLabelText(/^(Previous|Play|Next|Navigation unit|Speed|Bookmark|More)$/)
    .map(({ props }) => props.accessibilityLabel);
  expect(order).toEqual(['Previous', 'Play', 'Next', 'Navigation unit', 'Speed', 'Bookmark', 'More']);

  // A new value is said once: by VoiceOver itself, and by the app under TalkBack.
  await swipe('Navigation unit', 'increment');
  expect([await valueOf('Navigation unit'), announced()]).toEqual([
    'Heading level 1',
    Platform.OS === 'ios' ? [] : ['Navigation unit, Heading level 1'],
  ]);
  await doubleTap('Next');
  await hears('Moving around');
  await gesture('Next', 'onMagicTap');
  await eventually(() => expect([phone.audio.playing, phone.audio.file]).toEqual([true, 'a2.mp3']));

  // None of the three long presses needs holding.
  await chooseAction('Speed', 'Favourite speed');
  await hears('Speed 2 times');
  expect(phone.audio.rate).toBe(2);
  await chooseAction('Pause', 'Sleep timer');
  await visit('Off');
  await doubleTap('30 minutes');
  await hears('Sleep timer set for 30 minutes');
  await doubleTap('Pause');
  await chooseAction('Previous', 'Jump back by minutes');
  await doubleTap('5 minutes');
  await hears('Start of book');

  await doubleTap('More');
  await visit('Go back');
  await escapeFrom('Cancel');
  expect(screen.queryByLabelText('Cancel')).toBeNull();
  await doubleTap('More');
  await doubleTap('Go to');
  await visit('Go');
  await fireEvent.changeText(await control('Page'), '5');
  await doubleTap('Go');
  await hears(expect.stringMatching(/^Page 5, Bookmarks/));
  await doubleTap('Bookmark');
  await hears('Bookmark added');
  await doubleTap('More', 'Table of contents');
  await visit('Pages and contents, Page 2, level 2');
  await doubleTap('Pages and contents');
  await hears(expect.stringContaining('Pages and contents'));
  await doubleTap('More', 'Bookmarks');
  await visit('Add bookmark');
  await doubleTap('Bookmarks, Page 5');
  await hears(expect.stringMatching(/^Page 5, Bookmarks/));

  await doubleTap('More', 'Voice settings');
  await visit('German');
  await doubleTap('German');
  await hears('Voice: German');
  await doubleTap('More', 'Switch to Text mode', 'Play');
  await eventually(() =>
    expect(phone.speech.asked[0]).toMatchObject({ text: 'Page 5', options: { voice: 'de-local' } }),
  );
  await escapeFrom('Pause');
  await visit(`Open book: ${TITLE}`);

  await doubleTap('Settings');
  await visit('Read page numbers');
  await doubleTap('Online Services');
  await visit('Add service');
  await doubleTap('Add service');
  await visit('Service URL');
  await escapeFrom('Save');
  await escapeFrom('Add service');
  await escapeFrom('Online Services');
  await doubleTap('Switch to DAISY Online');
  await visit('Add service');
  await doubleTap('Switch to local library');

  await chooseAction(TITLE, 'Details');
  await visit('Delete book');
  await escapeFrom('Delete book');
  await chooseAction(TITLE, 'Delete');
  await visit('Cancel');
  await doubleTap('Delete');
  await hears(`Deleted ${TITLE}`);
  expect([phone.audio.playing, phone.speech.sounding, phone.audio.lockScreen]).toEqual([false, null, null]);
});
