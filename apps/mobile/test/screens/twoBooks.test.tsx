import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { filesOf, phrase, planOf } from '../../../../tools/testing/books';
import { phone } from '../phone/phone';
import { chooseAction, doubleTap, eventually, gesture, hears, importBook, launch, valueOf } from './device';

const book = (title) =>
  filesOf(
    planOf(
      [[phrase('heading', 'One', ['a.mp3', 0, 2]), phrase('sentence', 'A sentence of some length.', ['a.mp3', 2, 4])]],
      { title },
    ),
  );
const leave = () => gesture('More', 'onAccessibilityEscape');
const titles = () =>
  screen.getAllByLabelText(/^(Alpha|Bravo),/).map(({ props }) => props.accessibilityLabel.split(',')[0]);

test('each book keeps its own speed and units, and the one opened last comes first', async () => {
  await launch();
  await importBook(book('Alpha'));
  await doubleTap('Alpha', 'Navigation unit', 'Heading level 1', 'More', 'Switch to Text mode');
  await eventually(async () => expect(await valueOf('Navigation unit')).toBe('30 seconds'));
  await doubleTap('Navigation unit', 'Sentence', 'More', 'Switch to Audio mode');
  await eventually(async () => expect(await valueOf('Navigation unit')).toBe('Heading level 1'));
  await chooseAction('Speed', 'Favourite speed');
  await hears('Speed 2 times');
  await leave();

  await importBook(book('Bravo'));
  expect(titles()).toEqual(['Bravo', 'Alpha']);
  await doubleTap('Alpha');
  await leave();
  await eventually(() => expect(titles()).toEqual(['Alpha', 'Bravo']));

  await doubleTap('Bravo', 'Speed', '1.5 times');
  await leave();
  await doubleTap('Alpha');
  await chooseAction('Speed', 'Favourite speed');
  await hears('Speed 1 times');
  await leave();

  // Alpha follows the default again, and Bravo has its own.
  await doubleTap('Settings', 'Default audio speed', '1.25 times');
  await gesture('Online Services', 'onAccessibilityEscape');
  expect(phone.audio.rate).toBe(1.25);
  await doubleTap('Bravo');
  await eventually(async () => expect(await valueOf('Speed')).toBe('1.5 times'));
});

test('a book whose opening was overtaken does not come first', async () => {
  const library = jest.requireActual('@/stores/books').getLibrary();
  const { openInPlayer } = jest.requireActual('@/stores/player');
  const [bravo, alpha] = await library.listBooks();
  const [slow, { openBook }] = [Promise.withResolvers(), library];
  library.openBook = async (id) => (await slow.promise, openBook(id));
  await act(async () => {
    const overtaken = openInPlayer(alpha.id);
    await openInPlayer(bravo.id);
    // So that Alpha would come first, if it were marked as opened.
    const { now } = Date;
    const later = jest.spyOn(Date, 'now').mockImplementation(() => now() + 1000);
    slow.resolve();
    await overtaken;
    later.mockRestore();
  });
  expect((await library.listBooks()).map(({ title }) => title)).toEqual(['Bravo', 'Alpha']);
});
