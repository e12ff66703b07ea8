import { useRef, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import { SPACE } from '@/utils/theme';

/** For a list that opens at one of its rows. `scrollTo` acts once, so that a later layout does not move the list. */
export function useOpeningScroll() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(false);
  function scrollTo(top: number): void {
    if (!scrolled.current) ref.current?.scrollTo({ y: Math.max(0, top - SPACE.xxl), animated: false });
    scrolled.current = true;
  }
  return { ref, scrollTo };
}
