import { themed } from '@/hooks/useTheme';
import { useTextScale } from '@/services/accessibility/textSize';
import { LARGE_TEXT, RADIUS, SPACE, type IconName } from '@/utils/theme';
import { Control, type ControlProps } from './Control';
import { Icon } from './Icon';
import { Words } from './Words';

const INK = { primary: 'onAccent', secondary: 'accent', destructive: 'error' } as const;

interface Props extends ControlProps {
  /** Shown in place of `label`. */
  text?: string;
  icon?: IconName;
  look?: keyof typeof INK;
  maxScale?: number;
}

export function Button({ text, icon, look = 'secondary', maxScale, style, ...control }: Props) {
  const styles = useStyles();
  const hasRoom = useTextScale() <= LARGE_TEXT;
  return (
    <Control {...control} style={[styles.button, styles[look], style]}>
      {icon && hasRoom && <Icon name={icon} color={INK[look]} />}
      <Words strong centred color={INK[look]} maxScale={maxScale} style={styles.text}>
        {text ?? control.label}
      </Words>
    </Control>
  );
}

const useStyles = themed((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
  primary: { backgroundColor: palette.accent, borderColor: palette.accent },
  secondary: { backgroundColor: palette.surface, borderColor: palette.outline },
  destructive: { backgroundColor: palette.surface, borderColor: palette.error },
  text: { flexShrink: 1 },
}));
