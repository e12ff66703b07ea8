import { t } from '@/i18n';
import type { Worded } from '@/i18n/quantities';
import { announceAdjusted } from '@/stores/announcer';
import { showDialog } from '@/stores/dialogs';

interface Choice<Value> {
  label: string;
  values: readonly Value[];
  current: Value;
  describe(value: Value): Worded;
  onChange(value: Value): void;
  /** Follows a change made from the list. */
  onPicked?(value: Value): void;
}

/** The props of a control that holds one of a few values: a press lists them, and a swipe steps through them. */
export function choiceProps<Value>({ label, values, current, describe, onChange, onPicked }: Choice<Value>) {
  const itemFor = (value: Value) => ({
    label: describe(value).shown,
    spokenLabel: describe(value).spoken,
    hint: t('common.chooseHint'),
    selected: value === current,
    onPress() {
      onChange(value);
      onPicked?.(value);
    },
  });
  return {
    label,
    value: describe(current).spoken,
    onPress: () => showDialog({ title: label, items: values.map(itemFor) }),
    onAdjust(direction: 1 | -1) {
      const value = values[values.indexOf(current) + direction] ?? current;
      onChange(value);
      announceAdjusted(label, describe(value).spoken);
    },
  };
}
