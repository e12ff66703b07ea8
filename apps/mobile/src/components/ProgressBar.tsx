import { View } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { RADIUS } from '@/utils/theme';

/** An ornament: the words beside it give the figure. */
export function ProgressBar({ percent, height = 4 }: { percent: number; height?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.sm, backgroundColor: palette.tint },
  fill: { height: '100%', backgroundColor: palette.accent },
}));
