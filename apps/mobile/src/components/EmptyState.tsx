import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { SPACE, type IconName } from '@/utils/theme';
import { Heading } from './Heading';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  advice?: string;
  /** Buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, advice, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.icon}>
        <Icon name={icon} size={64} color="secondaryText" />
      </View>
      <Heading autoFocus centred title={title} message={advice} />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = themed(() => ({
  empty: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  icon: { alignItems: 'center' },
  buttons: { gap: SPACE.sm },
}));
