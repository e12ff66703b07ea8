import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { themed } from '@/hooks/useTheme';
import { clearAnnouncement } from '@/stores/announcer';
import { useBooks } from '@/stores/books';
import { usePlayer } from '@/stores/player';
import { changeSettings, useSettings } from '@/stores/settings';
import { COLUMN, SPACE } from '@/utils/theme';
import { Bookshelf } from '../online/Bookshelf';
import { LocalBooks } from './LocalBooks';
import { OpenBookBar } from './OpenBookBar';

export function LibraryScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useSettings((settings) => settings.libraryView === 'online');
  const bookCount = useBooks((state) => state.books.length);
  const openBook = usePlayer(({ now }) => now?.book);

  function toggle() {
    clearAnnouncement();
    changeSettings({ libraryView: online ? 'local' : 'online' });
  }

  return (
    <Screen footer={openBook && <OpenBookBar book={openBook} />} rows={bookCount}>
      <View style={styles.top}>
        <Button
          icon={online ? 'library-outline' : 'cloud-outline'}
          label={t(online ? 'library.toLocal' : 'library.toOnline')}
          hint={t(online ? 'library.toLocalHint' : 'library.toOnlineHint')}
          maxScale={2}
          onPress={toggle}
        />
      </View>
      {online ? <Bookshelf /> : <LocalBooks />}
    </Screen>
  );
}

const useStyles = themed(() => ({
  top: { ...COLUMN, padding: SPACE.md, paddingBottom: SPACE.xs },
}));
