import { AppState } from 'react-native';

/** True while the phone is locked or another app is in front. A system sheet over the app does not count. */
export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state !== 'background' && listener());
  return () => subscription.remove();
}
