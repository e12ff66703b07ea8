import { Children, Fragment, type ReactNode } from 'react';
import { View, type TextProps } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { RADIUS, SPACE } from '@/utils/theme';
import { Words } from './Words';

export function GroupTitle({ children, style }: Pick<TextProps, 'children' | 'style'>) {
  const styles = useStyles();
  return (
    <Words role="heading" aria-level={2} size="caption" color="secondaryText" strong style={[styles.title, style]}>
      {children}
    </Words>
  );
}

/** Rows on one card, under a small header. */
export function Group({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && <GroupTitle>{title}</GroupTitle>}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  group: { gap: SPACE.sm },
  title: { marginHorizontal: SPACE.sm, textTransform: 'uppercase' },
  card: { borderRadius: RADIUS.lg, backgroundColor: palette.surface },
  divider: { height: 1, marginLeft: SPACE.md, backgroundColor: palette.divider },
}));
