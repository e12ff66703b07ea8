import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { announceFailure } from '@/stores/announcer';

interface Loaded<Value> {
  /** Undefined until the first load has ended. */
  value?: Value;
  /** Why the last load failed. It has been announced. */
  failure?: string;
}

/** Loads a screen's data each time that it comes to the front. `load` must keep its identity between renders. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> & { reload(): void } {
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  const turns = useRef(0);
  const reload = useCallback(() => {
    // Of loads that overlap, only the last counts.
    const turn = ++turns.current;
    load().then(
      (value) => turn === turns.current && setLoaded({ value }),
      (error: unknown) => turn === turns.current && setLoaded({ failure: announceFailure(error) }),
    );
  }, [load]);
  useFocusEffect(reload);
  return { ...loaded, reload };
}
