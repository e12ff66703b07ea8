import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { textbook } from '../../../../tools/testing/textbook';
import {
  chooseAction,
  control,
  doubleTap,
  eventually,
  expectEveryControlToSpeak,
  find,
  focusGoesTo,
  hears,
  importBook,
  launch,
  swipe,
  valueOf,
} from './device';

const actionsOf = async (name) => (await control(name)).props.accessibilityActions.map(({ label }) => label);

test('a student finds words, leaves a table, reads a note and comes back, by actions alone', async () => {
  await launch();
  await importBook(textbook());
  await doubleTap('Book');
  await hears('One, 0 percent');
  expect(await actionsOf('Play')).toEqual(expect.arrayContaining(['Where am I', 'Go back', 'Sleep timer']));
  expect(await actionsOf('Next')).toEqual(['Jump forward by minutes']);

  await doubleTap('More', 'Find');
  await find('atlantis');
  await hears('Not found: atlantis');
  await find('DOVER');
  await hears('1 result');
  const row = await screen.findByLabelText('Port: Dover | Depth: Nine, One, Page 1, 36 seconds');
  expectEveryControlToSpeak();
  await fireEvent.press(row);
  await hears(expect.stringMatching(/^Page 1, One/));
  await focusGoesTo(/^Play$/);
  await chooseAction('Next', 'Skip this table');
  await hears('The text goes on after the table.');

  // The list is still there, with the focus on the row that was chosen.
  await doubleTap('More', 'Find');
  await focusGoesTo(/^Port: Dover/);
  await find('nothing here');
  await doubleTap('Nothing here has a note of its own');
  await hears('Page 1, One, 24 seconds');
  await chooseAction('Next', 'Read note');
  await hears('It was in 1912.');
  await chooseAction('Play', 'Where am I');
  await hears(expect.stringMatching(/^One, Winds\. Page 50%, 1 minute 16 seconds of/));
  await doubleTap('Bookmark', 'Bookmark');
  await hears('There is a bookmark here already');
  await chooseAction('Play', 'Go back');
  await hears('Page 1, One, 24 seconds');

  await doubleTap('Navigation unit', 'Bookmark');
  await eventually(async () => expect(await valueOf('Navigation unit')).toBe('Bookmark'));
  await doubleTap('Next');
  await hears('Winds, Page 50%, 1 minute 16 seconds');
  await doubleTap('More', 'Bookmarks');
  await focusGoesTo('Winds, It was in 1912., Page 50%, 1 minute 16 seconds');
  expectEveryControlToSpeak();
  await doubleTap('One, The text goes on after the table.');
  await hears('Page 1, One, 44 seconds');

  await doubleTap('More', 'Table of contents');
  await control('Winds');
  await swipe('Levels shown', 'decrement');
  expect([await valueOf('Levels shown'), screen.queryByLabelText(/^Winds/)]).toEqual(['Level 1 only', null]);
  await chooseAction('One', 'Levels shown');
  await doubleTap('All levels');
  await control('Winds');
  await focusGoesTo(/^One, .*level 1$/);
});
