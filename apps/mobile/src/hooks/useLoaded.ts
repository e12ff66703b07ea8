import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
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
  const reload = useCallback(() => {
    load().then(
      (value) => setLoaded({ value }),
      (error: unknown) => setLoaded({ failure: announceFailure(error) }),
    );
  }, [load]);
  useFocusEffect(reload);
  return { ...loaded, reload };
}
