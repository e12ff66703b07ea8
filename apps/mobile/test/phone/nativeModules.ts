import { vi } from 'vitest';

// Imported first by a Vitest file, this puts the real phone services on the simulated phone.

vi.mock('expo-audio', async () => (await import('./phone')).phone.expoAudio);
vi.mock('expo-speech', async () => (await import('./phone')).phone.expoSpeech);
vi.mock('expo-modules-core', async () => {
  const { nativeFileSystem } = await import('./fileSystem');
  const find = (name) => ({ FileSystem: nativeFileSystem, ExponentFileSystem: nativeFileSystem })[name];
  return { requireNativeModule: find, requireOptionalNativeModule: find, NativeModule: class {} };
});
vi.mock('react-native-zip-archive', () => import('./zipArchive'));
vi.mock('react-native', async () => {
  const { phone } = await import('./phone');
  return {
    Platform: {
      get OS() {
        return phone.os;
      },
    },
  };
});
