import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';

export function ServicesScreen() {
  return (
    <Screen>
      <Scroller />
    </Screen>
  );
}
