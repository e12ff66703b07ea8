import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { usePalette } from '@/hooks/useTheme';
import type { IconName, Palette } from '@/utils/theme';

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** An ornament: screen readers pass over it. */
export function Icon({ name, size = 22, color = 'accent' }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Ionicons name={name} size={size} color={palette[color]} />
    </View>
  );
}
