import { StackActions } from '@react-navigation/native';
import { navigationHandle } from '@/navigation/handle';
import type { Routes } from '@/navigation/routes';
import { noteSceneChange } from '@/stores/announcer';
import { changeSettings } from '@/stores/settings';

/** Shows the local books. With `onlyFrom`, a listener who has since gone to another screen is left there. */
export function showLibrary({ onlyFrom }: { onlyFrom?: keyof Routes } = {}): void {
  const current = navigationHandle.isReady() ? navigationHandle.getCurrentRoute()?.name : 'Library';
  if (onlyFrom && current !== onlyFrom) return;
  changeSettings({ libraryView: 'local' });
  if (current === 'Library') return;
  noteSceneChange();
  navigationHandle.dispatch(StackActions.popToTop());
}
