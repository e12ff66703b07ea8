import type { Menu } from '@/stores/dialogs';
import { Group } from '../Group';
import { Row } from '../Row';

export function MenuBody({ menu, close }: { menu: Menu; close(): void }) {
  const first = menu.items.find((item) => item.selected) ?? menu.items[0];
  return (
    <Group>
      {menu.items.map((item, index) => {
        const { label, spokenLabel, onPress, key: _shortcut, ...row } = item;
        return (
          <Row
            key={index}
            {...row}
            label={spokenLabel ?? label}
            text={label}
            autoFocus={item === first && menu.message === undefined}
            onPress={() => {
              close();
              onPress();
            }}
          />
        );
      })}
    </Group>
  );
}
