import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
// The device comes first, since it stands in for the modules that the stores load.
import {
  announced,
  chooseAction,
  control,
  doubleTap,
  eventually,
  find,
  focusGoesTo,
  gesture,
  hears,
  importBook,
  launch,
} from './device';
import { loadBookmarks } from '@/stores/bookmarks';
import { getLibrary } from '@/stores/books';
import { getPlayer } from '@/stores/engine';
import { useFind } from '@/stores/find';
import { dtbookOf } from '../../../../tools/testing/markup';

const SENTENCES = Array.from({ length: 50 }, (_, index) => `Tide number ${index + 1} turns.`);

async function pressTwice(name) {
  const { onClick } = (await control(name)).props;
  await act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
}

test('long lists keep up with a listener who turns, presses twice and leaves early', async () => {
  await launch();
  await importBook(dtbookOf(`<p>${SENTENCES.join(' ')}</p>`));
  await doubleTap('Book');
  await hears('One, 0 percent');
  const { index } = getPlayer().getReading();

  // Choosing a part of a list leads to its first row.
  await doubleTap('More', 'Find');
  await find('tide');
  await hears('50 results');
  await doubleTap('Showing', '21 to 40 of 50');
  await focusGoesTo(/^Tide number 21 /);

  // Two presses that reach a busy app together leave one screen.
  await pressTwice('Tide number 21 turns.');
  await focusGoesTo(/^Play$/);
  await doubleTap('More', 'Voice settings');
  await focusGoesTo(/^Use default$/);
  await pressTwice('German');
  await focusGoesTo(/^Play$/);
  await eventually(() => expect(announced().filter((text) => text === 'Voice: German')).toHaveLength(1));

  const { id } = getPlayer().getState().book;
  for (const row of await index.segmentsFrom(0, 45)) await getLibrary().bookmarks.add(id, row, 'Mark');
  await act(() => loadBookmarks(id));
  await doubleTap('More', 'Bookmarks');
  await focusGoesTo(/^Mark, Tide number 21 /);
  // The list stays where it is, though the bookmark nearest to the place is then in another part.
  for (const number of [20, 21]) {
    await chooseAction(`Mark, Tide number ${number} turns.`, 'Delete');
    await doubleTap('Delete');
    await hears('Bookmark deleted');
  }
  await focusGoesTo(/^Mark, Tide number 22 /);
  await doubleTap('Showing', '41 to 43 of 43');
  await focusGoesTo(/^Mark, Tide number 42 /);
  await doubleTap('Add bookmark', 'Save');
  await hears('Bookmark added');
  await control('One, Tide number 21 turns.');
  await gesture('Showing', 'onAccessibilityEscape');

  // A search that fails does not go on for ever.
  const { textFrom } = index;
  const read = jest.spyOn(index, 'textFrom').mockRejectedValueOnce(new Error('disk I/O error'));
  await doubleTap('More', 'Find');
  await find('turns');
  await hears('Something went wrong. Try again.');
  expect(screen.queryByText('Searching')).toBeNull();

  // One that ends after the listener has left says nothing, and leaves the keyboard to whatever has it now.
  let goOn;
  read.mockImplementationOnce((...args) => new Promise((resolve) => (goOn = () => resolve(textFrom(...args)))));
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await find('number 1');
  await gesture('Words', 'onAccessibilityEscape');
  await doubleTap('Position');
  goOn();
  await eventually(() => expect(useFind.getState().search.count).toBe(11));
  await doubleTap('Cancel', 'Bookmark');
  await eventually(() => expect(announced()).toContain('There is a bookmark here already'));
  expect([announced().length, dismiss.mock.calls.length]).toEqual([1, 0]);
  await doubleTap('More', 'Find');
  await screen.findByText('11 results');
});
