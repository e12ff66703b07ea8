import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Routes carry ids. Contents, Bookmarks and Find belong to the book that is open in the player. */
export type Routes = {
  Library: undefined;
  Import: undefined;
  WifiImport: undefined;
  Player: { bookId: string };
  Contents: undefined;
  Bookmarks: { bookId: string };
  Find: undefined;
  BookDetails: { bookId: string };
  Settings: undefined;
  Voices: { scope: 'default' | 'book' };
  Services: undefined;
  /** With no id it adds a service. */
  ServiceForm: { serviceId?: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads the routes from here.
    interface RootParamList extends Routes {}
  }
}
