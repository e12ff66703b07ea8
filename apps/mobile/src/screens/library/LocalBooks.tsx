import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { importSample } from '@/actions/imports';
import { takeIndexIfIdle } from '@/actions/reopening';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ImportProgress } from '@/components/ImportProgress';
import { List } from '@/components/Scroller';
import { UpkeepProgress } from '@/components/UpkeepProgress';
import { themed } from '@/hooks/useTheme';
import { attempt } from '@/stores/announcer';
import { refreshBooks, useBooks } from '@/stores/books';
import { getPlayer } from '@/stores/engine';
import { usePlayer } from '@/stores/player';
import { SPACE } from '@/utils/theme';
import { BookCard } from './BookCard';

export function LocalBooks() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const books = useBooks((state) => state.books);
  const focusId = useBooks((state) => state.books.find(({ id }) => id === state.focusId)?.id ?? state.books[0]?.id);
  const playing = usePlayer(({ now }) => now?.playing);

  // A row's percent is brought up to date on arrival and at a pause, so that it never ticks.
  useFocusEffect(
    useCallback(() => {
      attempt(playing === undefined ? refreshBooks() : getPlayer().save().then(refreshBooks));
      takeIndexIfIdle();
    }, [playing]),
  );

  const importButton = (
    <Button
      look="primary"
      icon="add"
      label={t('library.import')}
      hint={t('library.importHint')}
      onPress={() => navigation.navigate('Import')}
    />
  );

  return (
    <List
      data={books}
      renderItem={({ item }) => <BookCard book={item} autoFocus={item.id === focusId} />}
      keyExtractor={(book) => book.id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {books.length > 0 && importButton}
          <ImportProgress />
          <UpkeepProgress />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="library-outline" title={t('library.empty')} advice={t('library.emptyAdvice')}>
          {importButton}
          <Button
            icon="headset-outline"
            label={t('library.addSample')}
            hint={t('library.addSampleHint')}
            onPress={() => attempt(importSample())}
          />
        </EmptyState>
      }
    />
  );
}

const useStyles = themed(() => ({
  list: { paddingTop: SPACE.xs },
  header: { gap: SPACE.sm, marginBottom: SPACE.xs },
}));
