import { afterAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PATRON } from '../../../../tools/fake-library/protocol';
import { startFakeLibrary } from '../../../../tools/fake-library/server';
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
} from './device';

jest.mock('expo/fetch', () => jest.requireActual('../phone/http'));

const keychain = new Map();
const secureStore = jest.requireMock('expo-secure-store');
secureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
secureStore.setItemAsync.mockImplementation(async (key, value) => void keychain.set(key, value));
secureStore.deleteItemAsync.mockImplementation(async (key) => void keychain.delete(key));

let service;
afterAll(() => service.stop());

async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) await fireEvent.changeText(await control(label), text);
  await doubleTap('Save');
  await hears('Connected');
}

/** Keeps an operation waiting. Gives the function that lets it end with a fault. */
function hold(held) {
  const { promise, resolve } = Promise.withResolvers();
  service.onCall = (operation) => (operation === held ? promise : undefined);
  return (fault) => {
    service.onCall = () => undefined;
    resolve(fault);
  };
}

test('the shelf says what it waits for and why it failed, and disturbs no book', async () => {
  service = await startFakeLibrary();
  await launch();
  await doubleTap('Switch to DAISY Online', 'Add service');
  await fillIn({ Name: 'Town', 'Service URL': service.url, Username: PATRON.username, Password: PATRON.password });

  service.onFile = () => 'stalledFile';
  await doubleTap('Words on loan, Test Books, Waiting for you');
  await eventually(() => expect(service.fetches).toHaveLength(1));
  expectEveryControlToSpeak();
  await doubleTap('Cancel download');
  await hears('Download cancelled');
  await focusGoesTo('Words on loan, Test Books, Not downloaded');
  service.onFile = () => undefined;
  await doubleTap('Words on loan');
  await hears('1 added');
  await doubleTap('Words on loan, Test Books, Downloaded', 'Play');
  await gesture('Pause', 'onAccessibilityEscape');

  let letGo = hold('returnContent');
  await chooseAction('Words on loan, Test Books', 'Return');
  await doubleTap('Return');
  await hears('Returning Words on loan');
  letGo('invalidParameter');
  await hears('The service will not take this book back. Ask your library.');
  await control('Words on loan, Test Books, Downloaded');
  await control('Pause');

  letGo = hold('getContentList');
  await doubleTap('Refresh', 'Refresh', 'Refresh');
  await hears('Waiting for Town to answer');
  await doubleTap('Settings', 'Online Services');
  letGo('lostRequest');
  await control('Town, No connection');
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  expect(announced()).toEqual([]);

  keychain.clear();
  await gesture('Town', 'onAccessibilityEscape');
  await gesture('Online Services', 'onAccessibilityEscape');
  await hears('The password is not saved on this device. Edit the service to enter it again.');
  await doubleTap('Edit service');
  await fillIn({ Password: PATRON.password });

  await chooseAction('Words on loan, Test Books', 'Return');
  await doubleTap('Return');
  await hears('Returned Words on loan');
  expect(screen.queryByLabelText(/^Pause/)).toBeNull();
  await doubleTap('Words on loan, Test Books, Waiting for you');
  await hears('1 added, with your place');

  // The entry keeps its old address when the save fails, and must then keep its old password too.
  const { saveService } = jest.requireActual('@/actions/online/services');
  const { online } = jest.requireActual('@/stores/books').getLibrary();
  const [{ id }] = await online.services();
  jest.spyOn(online, 'saveService').mockRejectedValueOnce(new Error('disk full'));
  const elsewhere = { name: 'City', url: 'https://city.test/', username: 'me', password: 'for the city' };
  await expect(saveService(elsewhere, id)).rejects.toThrow('disk full');
  service.expireSessions();
  const cached = jest.spyOn(online, 'replaceItems');
  await doubleTap('Refresh');
  await hears('3 books on the shelf');
  expect([...keychain.values()]).toEqual([PATRON.password]);
  // The shelf goes on asking for authors, and the service must not stop under it.
  await eventually(() => expect(cached).toHaveBeenCalled());
  await cached.mock.results[0].value;
});
