import { ScrollView, View } from 'react-native';
import { themed } from '@/hooks/useTheme';
import { SCROLL_AREA_PROPS, statusProps } from '@/services/accessibility/screenReader';
import { useAnnouncer } from '@/stores/announcer';
import { COLUMN, RADIUS, SPACE } from '@/utils/theme';
import { Words } from './Words';

/** The last announcement, for the eye. It is there while empty, because a new live region is not read. */
export function StatusLine({ active }: { active: boolean }) {
  const styles = useStyles();
  const latest = useAnnouncer((state) => (active ? state.latest : null));
  return (
    <View style={styles.line} {...statusProps(latest?.forScreenReader ?? true)}>
      {latest?.unseen && (
        <Words key={latest.id} style={styles.unseen}>
          {latest.text}
        </Words>
      )}
      {latest && !latest.unseen && (
        <ScrollView
          key={latest.id}
          {...SCROLL_AREA_PROPS}
          style={styles.message}
          contentContainerStyle={styles.padding}
        >
          <Words centred>{latest.text}</Words>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  line: { ...COLUMN, flexShrink: 1, maxHeight: '30%', paddingHorizontal: SPACE.md },
  message: { marginVertical: SPACE.xs, borderRadius: RADIUS.lg, backgroundColor: palette.tint },
  // A browser's screen reader hears only what is in this live region.
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  padding: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
