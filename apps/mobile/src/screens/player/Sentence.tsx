import { heardShare } from '@daisy-player/playback';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { LINE_HEIGHT, Words } from '@/components/Words';
import { themed } from '@/hooks/useTheme';
import { SCROLL_AREA_PROPS } from '@/services/accessibility/screenReader';
import { useTextScale } from '@/services/accessibility/textSize';
import { usePlayer } from '@/stores/player';
import { COLUMN, RADIUS, SPACE, TYPE } from '@/utils/theme';

const PADDING = SPACE.sm + SPACE.xs;

/** The most of the window that the sentence may claim, so that the controls and a message always fit. */
const MAX_SHARE = 0.27;

const useLineHeight = () => TYPE.lead * LINE_HEIGHT * useTextScale();

/** The least height that the sentence gets: three lines. */
export function useSentenceRoom(): number {
  return Math.min(Math.ceil(3 * useLineHeight() + 2 * PADDING), MAX_SHARE * useWindowDimensions().height);
}

/** The words being read. Where they do not fit, the line that the voice has reached is kept in the middle. */
export function Sentence() {
  const styles = useStyles();
  const lineHeight = useLineHeight();
  const room = useSentenceRoom();
  const view = useRef<ComponentRef<typeof ScrollView>>(null);
  const [height, setHeight] = useState(0);
  const [wordsHeight, setWordsHeight] = useState(0);
  const sentence = usePlayer(({ now }) => now?.sentence);
  const lines = Math.round((wordsHeight - 2 * PADDING) / lineHeight);
  const linesSeen = Math.floor((height - PADDING) / lineHeight);
  const firstLine = usePlayer(({ now }) =>
    now && wordsHeight > height ? Math.max(0, Math.floor(heardShare(now) * lines) - Math.floor(linesSeen / 2)) : 0,
  );

  useEffect(() => {
    view.current?.scrollTo({ y: firstLine === 0 ? 0 : PADDING + firstLine * lineHeight, animated: false });
  }, [sentence, firstLine, lineHeight]);

  return (
    <ScrollView
      ref={view}
      testID="sentence"
      {...SCROLL_AREA_PROPS}
      style={[styles.view, { flexBasis: room }]}
      contentContainerStyle={styles.column}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, contentHeight) => setWordsHeight(contentHeight)}
    >
      {Boolean(sentence) && (
        <Words selectable size="lead" style={styles.words}>
          {sentence}
        </Words>
      )}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  view: { flexGrow: 1, flexShrink: 0 },
  column: { ...COLUMN, paddingHorizontal: SPACE.md },
  words: {
    paddingHorizontal: SPACE.md,
    paddingVertical: PADDING,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.surface,
  },
}));
