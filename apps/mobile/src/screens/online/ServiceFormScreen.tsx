import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';

export function ServiceFormScreen() {
  return (
    <Screen>
      <Scroller />
    </Screen>
  );
}
