import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { FocusScope } from '@/services/accessibility/focusScope';
import type { FocusTarget } from '@/services/accessibility/screenReader';

export const FocusScopeContext = createContext<FocusScope | null>(null);

/** For a screen or dialog. `rows` is any value that changes when controls come or go. */
export function useFocusScope(active: boolean, rows?: unknown): FocusScope {
  const [scope] = useState(() => new FocusScope());
  useEffect(() => {
    scope.setActive(active);
    return () => scope.setActive(false);
  }, [scope, active]);
  useEffect(() => scope.recover(), [scope, rows]);
  return scope;
}

/** For anything that can take focus. */
export function useFocusTarget<Target extends FocusTarget = FocusTarget>(preferred: boolean) {
  const scope = useContext(FocusScopeContext);
  const ref = useRef<Target>(null);
  useEffect(() => (ref.current ? scope?.add(ref.current, preferred) : undefined), [scope, preferred]);
  const notePress = () => {
    if (ref.current) scope?.notePress(ref.current);
  };
  return { ref, notePress };
}
