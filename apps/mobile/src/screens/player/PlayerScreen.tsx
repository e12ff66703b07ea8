import { useCallback } from 'react';
import { openAndAnnounce } from '@/actions/player';
import { Pending } from '@/components/Pending';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { UpkeepProgress } from '@/components/UpkeepProgress';
import { useLoaded } from '@/hooks/useLoaded';
import type { ScreenProps } from '@/navigation/routes';
import { usePlayer } from '@/stores/player';
import { Controls } from './Controls';
import { NowReading } from './NowReading';
import { PositionLine } from './PositionLine';
import { useSentenceRoom } from './Sentence';

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const { bookId } = route.params;
  const { failure, reload } = useLoaded(useCallback(() => openAndAnnounce(bookId), [bookId]));
  const book = usePlayer(({ now }) => (now?.book.id === bookId ? now.book : null));
  const mode = usePlayer(({ now }) => now?.mode);
  const sentenceRoom = useSentenceRoom();

  if (!book || !mode) {
    return (
      <Screen loading={!failure}>
        <Scroller>
          {!failure && <UpkeepProgress />}
          <Pending failure={failure} onRetry={reload} />
        </Scroller>
      </Screen>
    );
  }

  const footer = (
    <>
      <PositionLine />
      <Controls book={book} mode={mode} />
    </>
  );
  return (
    <Screen resetsFocus footer={footer} keptRoom={book.hasText ? sentenceRoom : 0}>
      <NowReading book={book} mode={mode} />
    </Screen>
  );
}
