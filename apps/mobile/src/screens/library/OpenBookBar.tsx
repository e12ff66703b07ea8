import type { Book } from '@daisy-player/book';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Control } from '@/components/Control';
import { PlayButton } from '@/components/PlayButton';
import { Words } from '@/components/Words';
import { themed } from '@/hooks/useTheme';
import { RADIUS, SPACE } from '@/utils/theme';

/** The book that is open in the player, at the foot of the Library. A very long title scrolls. */
export function OpenBookBar({ book }: { book: Book }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <ScrollView style={styles.room}>
        <Control
          label={t('library.nowPlaying', { title: book.title })}
          hint={t('library.openHint')}
          onPress={() => navigation.navigate('Player', { bookId: book.id })}
          style={styles.title}
        >
          <Words strong>{book.title}</Words>
        </Control>
      </ScrollView>
      <PlayButton diameter={56} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.xl,
    backgroundColor: palette.tint,
  },
  room: { maxHeight: 88 },
  title: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
}));
