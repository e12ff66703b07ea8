import { DEEPEST_LEVEL, type Heading } from '@daisy-player/book';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type FlatList } from 'react-native';
import { jumpAndReturn } from '@/actions/player';
import { Control } from '@/components/Control';
import { EmptyState } from '@/components/EmptyState';
import { Pending } from '@/components/Pending';
import { Screen } from '@/components/Screen';
import { List } from '@/components/Scroller';
import { LINE_HEIGHT, Words } from '@/components/Words';
import { useLoaded } from '@/hooks/useLoaded';
import { themed } from '@/hooks/useTheme';
import { describePage } from '@/i18n/describePlace';
import { listOf } from '@/i18n/quantities';
import type { ScreenProps } from '@/navigation/routes';
import { useTextScale } from '@/services/accessibility/textSize';
import { getPlayer } from '@/stores/engine';
import { openReading, usePlayer } from '@/stores/player';
import { useSettings } from '@/stores/settings';
import { estimateLines, stackRows } from '@/utils/rowLayout';
import { COLUMN, RADIUS, SPACE, TARGET, TYPE } from '@/utils/theme';
import { LevelChoice, levelChoiceProps } from './LevelChoice';

/** Rows shown above the current one when the list opens. */
const CONTEXT_ROWS = 2;

/** A list this short is drawn whole. One that opens part-way draws its earlier rows only once it has scrolled. */
const SHORT_LIST = 60;

async function loadHeadings() {
  const [all, now] = await Promise.all([openReading().index.headings(), getPlayer().getSettledState()]);
  return { all, openedAt: now?.heading?.order };
}

const indentOf = (heading: Heading) => heading.level * SPACE.md;

export function ContentsScreen({ navigation }: ScreenProps<'Contents'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, failure, reload } = useLoaded(loadHeadings);
  const { all, openedAt = -1 } = value ?? {};
  const levels = usePlayer(({ now }) => now?.book.headingLevels) ?? [];
  const wanted = useSettings(({ contentsLevel }) => contentsLevel);
  // The setting serves every book, and this one may lack that level.
  const deepest = levels.filter((level) => level <= wanted).at(-1) ?? levels[0] ?? DEEPEST_LEVEL;
  const headings = useMemo(() => all?.filter(({ level }) => level <= deepest), [all, deepest]);
  // The tint stays where the list opened: a row that changed under the screen reader would be read out again.
  const currentOrder = headings?.filter(({ order }) => order <= openedAt).at(-1)?.order;
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - 3 * SPACE.md;
  const scale = useTextScale();

  const layout = useMemo(() => {
    const heightOf = (heading: Heading) => {
      const lines = estimateLines(heading.label, TYPE.body * scale, width - indentOf(heading));
      const text = (lines * TYPE.body + (heading.page ? TYPE.caption : 0)) * scale * LINE_HEIGHT;
      return Math.max(TARGET, Math.ceil(text) + 2 * SPACE.sm);
    };
    return stackRows((headings ?? []).map(heightOf), SPACE.md);
  }, [headings, scale, width]);

  const choice = levels.length > 1 && levelChoiceProps(levels, deepest);
  // The list may open hundreds of rows away from that control.
  const actions = choice ? [{ label: choice.label, key: 'l', run: choice.onPress }] : [];

  const renderHeading = ({ item, index }: { item: Heading; index: number }) => (
    <Control
      label={listOf([item.label, describePage(item.page), t('player.contents.level', { level: item.level })])}
      hint={t('player.contents.rowHint')}
      selected={item.order === currentOrder}
      autoFocus={item.order === currentOrder}
      actions={actions}
      onPress={() => jumpAndReturn(item, navigation)}
      style={[
        styles.row,
        item.order === currentOrder && styles.current,
        { minHeight: layout[index]?.length, paddingLeft: indentOf(item) },
      ]}
    >
      <Words strong={item.level === 1}>{item.label}</Words>
      {item.page !== null && (
        <Words size="caption" color="secondaryText">
          {describePage(item.page)}
        </Words>
      )}
    </Control>
  );

  const currentRow = headings?.findIndex((heading) => heading.order === currentOrder) ?? 0;
  const openingRow = Math.max(0, currentRow - CONTEXT_ROWS);
  const isShort = layout.length <= SHORT_LIST;
  const list = useRef<FlatList<Heading>>(null);
  const showOpeningRow = () =>
    list.current?.scrollToOffset({ offset: (layout[openingRow]?.offset ?? 0) - SPACE.md, animated: false });

  return (
    <Screen loading={!headings && !failure}>
      {choice && <LevelChoice {...choice} />}
      {headings ? (
        <List
          key={deepest}
          data={headings}
          extraData={layout}
          renderItem={renderHeading}
          keyExtractor={(heading) => String(heading.order)}
          getItemLayout={(_, index) => layout[index] ?? { index, length: 0, offset: 0 }}
          initialScrollIndex={isShort ? 0 : openingRow}
          initialNumToRender={isShort ? SHORT_LIST : 20}
          onContentSizeChange={isShort && openingRow > 0 ? showOpeningRow : undefined}
          ref={list}
          windowSize={7}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState
              icon="list-outline"
              title={t('player.contents.empty')}
              advice={t('player.contents.emptyAdvice')}
            />
          }
        />
      ) : (
        <Pending failure={failure} onRetry={reload} />
      )}
    </Screen>
  );
}

const useStyles = themed((palette) => ({
  list: { gap: 0 },
  row: { justifyContent: 'center', paddingVertical: SPACE.sm, paddingRight: SPACE.md, borderRadius: RADIUS.lg },
  current: { backgroundColor: palette.tint },
}));
