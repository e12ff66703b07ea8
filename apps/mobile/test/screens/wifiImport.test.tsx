import { BookError } from '@daisy-player/book';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { importQuietly } from '@/actions/imports';
import { i18n } from '@/i18n';
import { WifiImportScreen } from '@/screens/WifiImportScreen';
import { startWifiImport } from '@/services/wifi/wifiImport';
import { useAnnouncer } from '@/stores/announcer';

const mockSay = jest.fn();
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/services/wifi/wifiImport', () => ({ startWifiImport: jest.fn() }));
jest.mock('@/stores/engine', () => ({ getPlayer: () => ({ say: mockSay }) }));
jest.mock('@/actions/imports', () => ({ importQuietly: jest.fn() }));
jest.mock('@/actions/player', () => ({}));

const Stack = createNativeStackNavigator();
const SERVING = { state: 'serving', host: '192.168.1.20', port: 8080 };
const SPOKEN = 'h t t p, colon, slash, slash, 1 9 2, dot, 1 6 8, dot, 1, dot, 2 0, colon, 8 0 8 0';
const stop = jest.fn();

const report = (callback, value) => act(() => startWifiImport.mock.lastCall[0][callback](value));
const announced = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

async function open(status) {
  await render(
    <I18nextProvider i18n={i18n}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="WifiImport" component={WifiImportScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </I18nextProvider>,
  );
  await report('onStatus', status);
}

beforeEach(() => {
  jest.clearAllMocks();
  startWifiImport.mockReturnValue(stop);
  useAnnouncer.setState({ latest: null, screenReaderOn: true });
});

test('shows, announces and copies the address', async () => {
  await open(SERVING);
  expect(screen.getByRole('button', { name: `Address: ${SPOKEN}` })).toHaveTextContent('http://192.168.1.20:8080');
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityHint)).toEqual([
    'Says the address again',
    'Copies the address to the clipboard',
  ]);

  await fireEvent.press(screen.getByRole('button', { name: 'Copy address' }));
  expect(setStringAsync).toHaveBeenCalledWith('http://192.168.1.20:8080');
  expect(announced()).toEqual([`The address is ${SPOKEN}`, 'Address copied']);
  expect(mockSay).not.toHaveBeenCalled();
});

test('with no screen reader, the device’s voice says the address, and again on a press', async () => {
  useAnnouncer.setState({ screenReaderOn: false });
  await open(SERVING);
  await fireEvent.press(screen.getByRole('button', { name: /^Address/ }));
  expect(mockSay.mock.calls).toEqual([[`The address is ${SPOKEN}`], [SPOKEN]]);
  expect(announced()).toEqual([]);
});

test('asks for Wi-Fi, and gives the address once there is some', async () => {
  await open({ state: 'noWifi' });
  expect(screen.getByRole('heading', { name: /Connect to Wi-Fi to use this/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
  await report('onStatus', SERVING);
  expect(screen.getByText('http://192.168.1.20:8080')).toBeOnTheScreen();
});

test('lists each upload once, and says nothing of its progress', async () => {
  await open(SERVING);
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  const upload = { id: 'a', name: 'Report.docx', message: '' };
  await report('onUpload', { ...upload, state: 'receiving', percent: 40 });
  expect(screen.getByText('Receiving, 40%')).toBeOnTheScreen();
  await report('onUpload', { ...upload, state: 'done', percent: 100, message: 'Added' });
  expect(screen.getAllByText('Report.docx')).toHaveLength(1);
  expect(screen.getByText('Done. Added')).toBeOnTheScreen();
  expect(announced()).toEqual(['Receiving files']);

  await report('onProblem', { name: 'Novel.zip', message: 'Not enough storage' });
  expect(announced().at(-1)).toBe('Novel.zip failed. Not enough storage');
});

test('eleven uploads are announced as one, and the one that fails is named', async () => {
  jest.useFakeTimers();
  await open(SERVING);
  const kept = { places: 0, bookmarks: 0 };
  for (let number = 1; number <= 11; number++) {
    const upload = { id: `${number}`, name: `${number}.zip`, percent: 100, message: '' };
    const job =
      number === 4
        ? { state: 'failed', books: [], error: new BookError('unsupported'), kept }
        : { state: 'done', books: [{ warnings: [] }], error: null, kept };
    importQuietly.mockResolvedValue([job]);
    await report('onUpload', { ...upload, state: 'importing' });
    await report('importFile', upload);
    await report('onUpload', { ...upload, state: job.state });
    await act(() => jest.advanceTimersByTime(300));
  }
  await act(() => jest.advanceTimersByTime(5000));
  jest.useRealTimers();
  expect(announced().slice(1)).toEqual(['Receiving files', '4.zip failed. Unsupported format', '10 added']);
});

test.each([
  ['idle', 'Stopped after 10 idle minutes'],
  ['portInUse', 'Another app is using port 8080'],
  ['failed', 'Wi-Fi import could not start'],
])('announces %s, and can start again', async (state, title) => {
  await open(SERVING);
  await report('onStatus', { state });
  expect(announced().at(-1)).toBe(title);
  expect(screen.queryByText('http://192.168.1.20:8080')).toBeNull();
  await fireEvent.press(screen.getByRole('button', { name: 'Start again' }));
  expect(startWifiImport).toHaveBeenCalledTimes(2);
});

test('stops the server on leaving', async () => {
  await open(SERVING);
  expect(stop).not.toHaveBeenCalled();
  await screen.unmount();
  expect(stop).toHaveBeenCalledTimes(1);
});
