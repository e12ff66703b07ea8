import { isDual, type Book, type Mode } from '@daisy-player/book';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { modeSwitch } from '@/actions/playerMenus';
import { BookTile } from '@/components/BookTile';
import { Button } from '@/components/Button';
import { Scroller } from '@/components/Scroller';
import { Words } from '@/components/Words';
import { themed } from '@/hooks/useTheme';
import { describePage } from '@/i18n/describePlace';
import { listOf } from '@/i18n/quantities';
import { SCROLL_AREA_PROPS } from '@/services/accessibility/screenReader';
import { useTextScale } from '@/services/accessibility/textSize';
import { usePlayer } from '@/stores/player';
import { LARGE_TEXT, SPACE } from '@/utils/theme';
import { Sentence } from './Sentence';

/** Below this window height the tile would push the words out of sight. */
const TILE_FROM_HEIGHT = 760;

/** What is being read: the book, the heading and, for spelling or braille, the sentence. */
export function NowReading({ book, mode }: { book: Book; mode: Mode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const heading = usePlayer(({ now }) => now?.heading?.label);
  const page = usePlayer(({ now }) => now?.page?.label);
  const isLarge = useTextScale() > LARGE_TEXT;
  const sleeping = usePlayer(({ now }) => Boolean(now?.sleepTimer));
  const missing = usePlayer(({ now }) => now?.missing && !now.playing);

  // The sentence gets the room first.
  const compact = book.hasText && isLarge;
  const notes = listOf([
    isDual(book) && t(`player.modeNow.${mode}`),
    mode === 'audio' && describePage(page),
    sleeping && t('player.sleepOn'),
  ]);

  return (
    <>
      <Scroller
        {...SCROLL_AREA_PROPS}
        style={book.hasText && styles.givesWay}
        contentContainerStyle={[styles.column, !book.hasText && styles.centred, compact && styles.compact]}
      >
        <View style={styles.book}>
          {height >= TILE_FROM_HEIGHT && !compact && <BookTile title={book.title} width={book.hasText ? 72 : 120} />}
          <Words
            role="heading"
            aria-level={2}
            size={compact ? 'caption' : 'heading'}
            strong
            centred
            style={[styles.title, compact && styles.compact]}
          >
            {book.title}
          </Words>
          {heading !== undefined && heading !== book.title && (
            <Words size={compact ? 'caption' : 'lead'} color="secondaryText" centred>
              {heading}
            </Words>
          )}
          {notes !== '' && (
            <Words size="caption" color="accent" strong centred>
              {notes}
            </Words>
          )}
        </View>
        {missing && isDual(book) && <Button {...modeSwitch(mode)} />}
      </Scroller>
      {book.hasText && <Sentence />}
    </>
  );
}

const useStyles = themed(() => ({
  column: { paddingHorizontal: SPACE.lg },
  centred: { justifyContent: 'center' },
  book: { alignItems: 'center', gap: SPACE.xs },
  title: { maxWidth: '100%', marginTop: SPACE.sm },
  givesWay: { flexGrow: 0 },
  compact: { marginTop: 0, paddingVertical: SPACE.xs },
}));
