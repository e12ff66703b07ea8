import type { ListedBookmark } from '@daisy-player/library';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { askToAddBookmark, askToDeleteBookmark, askToRenameBookmark } from '@/actions/bookmarks';
import { jumpAndReturn } from '@/actions/player';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Pending } from '@/components/Pending';
import { Screen } from '@/components/Screen';
import { List } from '@/components/Scroller';
import { Words } from '@/components/Words';
import { useLoaded } from '@/hooks/useLoaded';
import { describePage, describePosition } from '@/i18n/describePlace';
import { listOf } from '@/i18n/quantities';
import type { ScreenProps } from '@/navigation/routes';
import { attempt } from '@/stores/announcer';
import { getLibrary } from '@/stores/books';
import { usePlayer, withPlayerState } from '@/stores/player';

export function BookmarksScreen({ navigation, route }: ScreenProps<'Bookmarks'>) {
  const { t } = useTranslation();
  const { bookId } = route.params;
  const book = usePlayer(({ now }) => now?.book);
  const mode = usePlayer(({ now }) => now?.mode);
  const {
    value: bookmarks,
    failure,
    reload,
  } = useLoaded(useCallback(() => getLibrary().bookmarks.list(bookId), [bookId]));

  const renderBookmark = ({ item, index }: { item: ListedBookmark; index: number }) => {
    const position = book && mode && describePosition(book, mode, item);
    const menu = [
      {
        label: t('player.bookmarks.rename'),
        hint: t('player.bookmarks.labelHint'),
        onPress: () => askToRenameBookmark(item, reload),
      },
      {
        label: t('common.delete'),
        hint: t('player.bookmarks.deleteHint'),
        destructive: true,
        onPress: () => attempt(askToDeleteBookmark(item, reload)),
      },
    ];
    return (
      <Card
        name={item.label}
        label={listOf([item.label, describePage(item.page), position?.spoken])}
        hint={t('player.bookmarks.rowHint')}
        autoFocus={index === 0}
        menu={menu}
        figure={position?.shown}
        onPress={() => jumpAndReturn(item, navigation)}
      >
        <Words strong>{item.label}</Words>
        {item.page !== null && (
          <Words size="caption" color="secondaryText">
            {describePage(item.page)}
          </Words>
        )}
      </Card>
    );
  };

  const addButton = (
    <Button
      look="primary"
      icon="add"
      label={t('player.bookmarks.add')}
      hint={t('player.bookmarks.addHint')}
      onPress={withPlayerState((now) => askToAddBookmark(now, reload))}
    />
  );

  return (
    <Screen footer={addButton} loading={!bookmarks && !failure} rows={bookmarks}>
      <List
        data={bookmarks}
        renderItem={renderBookmark}
        keyExtractor={(bookmark) => bookmark.id}
        ListEmptyComponent={
          bookmarks ? (
            <EmptyState
              icon="bookmarks-outline"
              title={t('player.bookmarks.empty')}
              advice={t('player.bookmarks.emptyAdvice')}
            />
          ) : (
            <Pending failure={failure} onRetry={reload} />
          )
        }
      />
    </Screen>
  );
}
