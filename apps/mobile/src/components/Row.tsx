import { View } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { useTextScale } from '@/services/accessibility/textSize';
import { LARGE_TEXT, RADIUS, SPACE, type IconName } from '@/utils/theme';
import { Control, type ControlProps } from './Control';
import { Icon } from './Icon';
import { Words } from './Words';

interface Props extends ControlProps {
  /** Shown in place of `label`. */
  text?: string;
  /** A second line. It is `value` unless given. */
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Leads to another screen or a list of choices. */
  opens?: boolean;
}

/** A row of a group or menu. With `checked` it is a switch. */
export function Row({ text, detail, icon, destructive, opens, style, ...control }: Props) {
  const styles = useStyles();
  const hasRoom = useTextScale() <= LARGE_TEXT;
  const { label, value, checked, selected } = control;
  const secondLine = detail ?? value;
  return (
    <Control {...control} value={value ?? detail} style={[styles.row, selected && styles.current, style]}>
      {icon && hasRoom && (
        <View style={styles.tile}>
          <Icon name={icon} size={20} color={destructive ? 'error' : 'accent'} />
        </View>
      )}
      <View style={styles.words}>
        <Words color={destructive ? 'error' : 'text'} strong={selected || destructive}>
          {text ?? label}
        </Words>
        {secondLine !== undefined && (
          <Words size="caption" color="secondaryText">
            {secondLine}
          </Words>
        )}
      </View>
      {checked !== undefined && (
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={[styles.thumb, checked && styles.thumbOn]} />
        </View>
      )}
      {selected && <Icon name="checkmark" />}
      {opens && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Control>
  );
}

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  current: { backgroundColor: palette.tint },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: palette.tint,
  },
  words: { flex: 1 },
  track: { width: 52, padding: SPACE.xs, borderRadius: RADIUS.round, borderWidth: 2, borderColor: palette.outline },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onAccent },
}));
