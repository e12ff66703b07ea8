import { report } from '@daisy-player/support';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

/** Where a zustand store persists. */
export function preferences(onWriteError: () => void): PersistStorage<unknown> | undefined {
  return createJSONStorage(() => ({
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) =>
      AsyncStorage.setItem(key, value).catch((error: unknown) => {
        report('Saving the settings', error);
        onWriteError();
      }),
    removeItem: (key) => AsyncStorage.removeItem(key),
  }));
}
