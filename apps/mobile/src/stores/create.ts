import { createStore, useStore, type StoreApi, type UseBoundStore } from 'zustand';
import { isInBackground, onForeground } from '@/services/system/foreground';

/**
 * zustand's `create`, except that no screen hears of a change while the app is in the background. Android would queue
 * every update, hours of them, and draw them all on unlocking. The state itself stays true, and screens catch up once.
 */
export function create<State>(initial: () => State): UseBoundStore<StoreApi<State>> {
  const store = createStore(initial);
  const screens = new Set<Parameters<typeof store.subscribe>[0]>();
  let shown = store.getState();
  function show(): void {
    const [state, before] = [store.getState(), shown];
    if (state === before || isInBackground()) return;
    shown = state;
    screens.forEach((screen) => screen(state, before));
  }
  store.subscribe(show);
  onForeground(show);

  const subscribe: typeof store.subscribe = (screen) => {
    screens.add(screen);
    return () => screens.delete(screen);
  };
  const forScreens = { ...store, subscribe };
  const usePart = (select = (state: State): unknown => state) => useStore(forScreens, select);
  return Object.assign(usePart, store) as UseBoundStore<StoreApi<State>>;
}
