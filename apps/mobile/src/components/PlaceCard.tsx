import type { Whereabouts } from '@daisy-player/book';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { describePage, describePosition } from '@/i18n/describePlace';
import { listOf } from '@/i18n/quantities';
import { usePlayer } from '@/stores/player';
import { Card } from './Card';
import { Words } from './Words';

interface Props extends Pick<ComponentProps<typeof Card>, 'hint' | 'onPress' | 'autoFocus'> {
  at: Whereabouts;
  title: string;
  detail?: string | null;
  menu?: ComponentProps<typeof Card>['menu'];
  /** Told how far down its list the row lies. */
  onPlaced?(top: number): void;
}

/** A row for a place in the open book: two lines of words, then its page and its time or percent. */
export function PlaceCard({ at, title, detail, menu = [], onPlaced, ...card }: Props) {
  const book = usePlayer(({ now }) => now?.book);
  const mode = usePlayer(({ now }) => now?.mode);
  const position = book && mode && describePosition(book, mode, at.position);
  const page = describePage(at.page?.label);
  const secondLine = detail === title ? null : detail;
  return (
    <View onLayout={onPlaced && (({ nativeEvent }) => onPlaced(nativeEvent.layout.y))}>
      <Card
        {...card}
        name={title}
        label={listOf([title, secondLine, page, position?.spoken])}
        menu={menu}
        figure={position?.shown}
      >
        <Words strong>{title}</Words>
        {Boolean(secondLine) && <Words color="secondaryText">{secondLine}</Words>}
        {page !== null && (
          <Words size="caption" color="secondaryText">
            {page}
          </Words>
        )}
      </Card>
    </View>
  );
}
