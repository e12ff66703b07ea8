import { themed } from '@/hooks/useTheme';
import { RADIUS, TARGET, type IconName } from '@/utils/theme';
import { Control, type ControlProps } from './Control';
import { Icon } from './Icon';

interface Props extends ControlProps {
  icon: IconName;
  look?: 'primary' | 'secondary' | 'bare';
  diameter?: number;
}

export function IconButton({ icon, look = 'bare', diameter = TARGET, style, ...control }: Props) {
  const styles = useStyles();
  return (
    <Control {...control} style={[styles.round, styles[look], { width: diameter, height: diameter }, style]}>
      <Icon name={icon} size={diameter / 2} color={look === 'primary' ? 'onAccent' : 'accent'} />
    </Control>
  );
}

const useStyles = themed((palette) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.outline },
  bare: {},
}));
