import { useEffect, type ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { useFocusTarget } from '@/hooks/useFocusScope';
import { useHold, type OnHold } from '@/hooks/useHold';
import { themed } from '@/hooks/useTheme';
import { controlProps, describeControl } from '@/services/accessibility/screenReader';
import type { Spoken, SpokenAction } from '@/utils/spoken';
import { TARGET } from '@/utils/theme';

export interface ControlProps extends Spoken {
  onPress(): void;
  /** Needs `holdAction` too, since some screen readers cannot hold. */
  onHold?: OnHold;
  /** Takes the focus when its screen opens. */
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The one pressable thing. Every button and row is built on it, so none can lack a label or a hint. */
export function Control({
  onPress,
  onHold,
  autoFocus,
  style,
  children,
  ...spoken
}: ControlProps & { children: ReactNode }) {
  const styles = useStyles();
  const { ref, notePress } = useFocusTarget(autoFocus ?? false);
  const { hint, actions, holdAction } = spoken;

  useEffect(() => {
    if (ref.current) describeControl(ref.current, hint);
  }, [ref, hint]);

  const noted =
    <Result,>(run: () => Result) =>
    () => {
      notePress();
      return run();
    };
  const notedAction = (action: SpokenAction) => ({ ...action, run: noted(action.run) });
  const gestures = useHold(onHold && noted(onHold), noted(onPress));

  return (
    <Pressable
      ref={ref}
      style={({ pressed }) => [styles.target, style, pressed && styles.dimmed]}
      {...gestures}
      {...controlProps({
        ...spoken,
        actions: actions?.map(notedAction),
        holdAction: holdAction && notedAction(holdAction),
      })}
    >
      {children}
    </Pressable>
  );
}

const useStyles = themed(() => ({
  target: { minWidth: TARGET, minHeight: TARGET, userSelect: 'none' },
  dimmed: { opacity: 0.6 },
}));
