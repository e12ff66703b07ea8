import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { togglePlaying } from '@/actions/player';
import { FocusScopeContext, useFocusScope } from '@/hooks/useFocusScope';
import { themed } from '@/hooks/useTheme';
import { gestureProps } from '@/services/accessibility/screenReader';
import { useDialogs } from '@/stores/dialogs';
import { COLUMN, SPACE } from '@/utils/theme';
import { StatusLine } from './StatusLine';

interface Props {
  /** A `Scroller` or a `List`. */
  children: ReactNode;
  /** Stays at the bottom, under the status line, and never moves. */
  footer?: ReactNode;
  /** Focus is placed once this is false. */
  loading?: boolean;
  /** Any value that changes when rows come or go, so that focus does not go with them. */
  rows?: unknown;
  /** Coming back from another screen focuses the `autoFocus` control, and not the one that led there. */
  resetsFocus?: boolean;
  /** The height that the status line must leave to the content. */
  keptRoom?: number;
}

/** The frame of every screen: safe area, status line, focus and screen-reader gestures. */
export function Screen({ children, footer, loading, rows, resetsFocus, keptRoom }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom, left, right } = useSafeAreaInsets();
  const inFront = useIsFocused();
  const covered = useDialogs((state) => state.queue.length > 0);
  const scope = useFocusScope(inFront && !covered && !loading, rows);

  useEffect(() => {
    if (resetsFocus && !inFront) scope.forgetPress();
  }, [scope, resetsFocus, inFront]);

  const onEscape = () => {
    if (navigation.canGoBack()) navigation.goBack();
  };

  return (
    <FocusScopeContext value={scope}>
      <View
        style={[styles.screen, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
        {...gestureProps({ onToggle: togglePlaying, onEscape })}
      >
        <View style={[styles.content, { minHeight: keptRoom }]}>{children}</View>
        <StatusLine active={inFront} />
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </FocusScopeContext>
  );
}

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
  footer: { ...COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
