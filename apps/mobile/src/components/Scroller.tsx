import type { ComponentRef, Ref } from 'react';
import { FlatList, ScrollView, type FlatListProps, type ScrollViewProps } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { COLUMN, SPACE } from '@/utils/theme';

/** A screen's content, in one column that scrolls. */
export function Scroller({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ComponentRef<typeof ScrollView>> }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.blocks, contentContainerStyle]}
      {...props}
    />
  );
}

/** The same column for any number of rows. */
export function List<Item>({ contentContainerStyle, ...props }: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  const styles = useStyles();
  return (
    <FlatList
      // Android would take rows beyond the edge away from TalkBack.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.column, styles.rows, contentContainerStyle]}
      {...props}
    />
  );
}

const useStyles = themed(() => ({
  column: { ...COLUMN, flexGrow: 1, padding: SPACE.md },
  blocks: { gap: SPACE.md },
  rows: { gap: SPACE.sm },
}));
