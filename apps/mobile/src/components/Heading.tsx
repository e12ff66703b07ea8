import { View } from 'react-native';
import { useFocusTarget } from '@/hooks/useFocusScope';
import { themed } from '@/hooks/useTheme';
import { SPACE } from '@/utils/theme';
import { Words } from './Words';

interface Props {
  title: string;
  message?: string;
  centred?: boolean;
  /** Takes the focus, so that it is heard before the buttons under it. */
  autoFocus?: boolean;
}

/** A title and its message, which a screen reader says in one go. */
export function Heading({ title, message, centred, autoFocus = false }: Props) {
  const styles = useStyles();
  const { ref } = useFocusTarget(autoFocus);
  return (
    <View ref={ref} accessible role="heading" aria-level={2} tabIndex={-1} style={styles.heading}>
      <Words size="heading" strong centred={centred}>
        {title}
      </Words>
      {message !== undefined && (
        <Words color="secondaryText" centred={centred}>
          {message}
        </Words>
      )}
    </View>
  );
}

const useStyles = themed(() => ({ heading: { gap: SPACE.sm, outlineWidth: 0, outlineStyle: 'solid' } }));
