import { StackActions } from '@react-navigation/native';
import { navigationHandle } from '@/navigation/handle';
import type { Routes } from '@/navigation/routes';
import { noteSceneChange } from '@/stores/announcer';
import { pauseTouches } from '@/stores/dialogs';
import { changeSettings } from '@/stores/settings';

const stackedRoutes = () => (navigationHandle.isReady() && navigationHandle.getRootState()?.routes) || [];

/** Shows the local books. With `onlyFrom`, a listener who has since gone to another screen is left there. */
export function showLibrary({ onlyFrom }: { onlyFrom?: keyof Routes } = {}): void {
  const current = navigationHandle.isReady() ? navigationHandle.getCurrentRoute()?.name : 'Library';
  if (onlyFrom && current !== onlyFrom) return;
  changeSettings({ libraryView: 'local' });
  if (current === 'Library') return;
  noteSceneChange();
  navigationHandle.dispatch(StackActions.popToTop());
}

/** For when another book, or another index, has taken the open one's place. A Player that is not shown stays so. */
export function showPlayerOf(bookId: string): void {
  if (stackedRoutes().some(({ name }) => name === 'Player'))
    navigationHandle.dispatch(StackActions.popTo('Player', { bookId }));
}

/** For a book that is about to go. A listener who is not in it is left where they are. */
export function leavePlayerOf(bookId: string): void {
  if (stackedRoutes().some(({ params }) => params && 'bookId' in params && params.bookId === bookId)) showLibrary();
}

export interface ListScreen {
  goBack(): void;
  isFocused(): boolean;
}

/** For a press on a row that ends its list: goes back and then acts, once however often the row is tapped. */
export function returnFromList(navigation: ListScreen, act: () => void): void {
  // A second tap would leave the screen underneath too if the list were still drawn, and else press one of its controls.
  if (!navigation.isFocused()) return;
  pauseTouches();
  noteSceneChange();
  navigation.goBack();
  act();
}
