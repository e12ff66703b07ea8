import { useEffect, useRef } from 'react';

const HOLD_MS = 500;

/** The press that ends a hold arrives within this long of the release. */
const AFTER_RELEASE_MS = 150;

/** Called once a control has been held. What it gives is called at the release, or with `false` if none comes. */
export type OnHold = () => ((released: boolean) => void) | void;

/** Built on press in and out, because a held key gives no long-press event. */
export function useHold(onHold: OnHold | undefined, onPress: () => void) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const onEnd = useRef<ReturnType<OnHold>>(undefined);
  const ignorePressUntil = useRef(0);

  useEffect(
    () => () => {
      clearTimeout(timer.current);
      onEnd.current?.(false);
    },
    [],
  );

  if (!onHold) return { onPress };
  return {
    // A finger that drifts during a hold does not end it.
    cancelable: false,
    pressRetentionOffset: 1000,
    onPressIn() {
      ignorePressUntil.current = 0;
      clearTimeout(timer.current);
      timer.current = setTimeout(() => {
        ignorePressUntil.current = Infinity;
        onEnd.current = onHold();
      }, HOLD_MS);
    },
    onPressOut() {
      clearTimeout(timer.current);
      if (ignorePressUntil.current === Infinity) ignorePressUntil.current = Date.now() + AFTER_RELEASE_MS;
      onEnd.current?.(true);
      onEnd.current = undefined;
    },
    onPress() {
      if (Date.now() >= ignorePressUntil.current) onPress();
    },
  };
}
