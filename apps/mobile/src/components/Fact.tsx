import { View } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { SPACE, type Palette } from '@/utils/theme';
import { Words } from './Words';

interface Props {
  name: string;
  value: string;
  color?: keyof Palette;
}

/** A row of a group that only tells. A screen reader says it in one go. */
export function Fact({ name, value, color }: Props) {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <Words size="caption" color="secondaryText">
        {name}
      </Words>
      <Words color={color}>{value}</Words>
    </View>
  );
}

const useStyles = themed(() => ({
  fact: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
