import { View } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { useTextScale } from '@/services/accessibility/textSize';
import { LARGE_TEXT, RADIUS } from '@/utils/theme';
import { Words } from './Words';

/** An ornament with the title's initial. It gives way to large text. */
export function BookTile({ title, width }: { title: string; width: number }) {
  const styles = useStyles();
  if (useTextScale() > LARGE_TEXT) return null;
  return (
    <View aria-hidden style={[styles.tile, { width, height: (width * 4) / 3 }]}>
      <Words size={width > 60 ? 'display' : 'title'} color="accent" strong>
        {/[\p{L}\p{N}]/u.exec(title)?.[0].toUpperCase()}
      </Words>
    </View>
  );
}

const useStyles = themed((palette) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md, backgroundColor: palette.tint },
}));
