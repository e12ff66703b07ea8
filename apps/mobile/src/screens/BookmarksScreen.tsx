import { axisOf, locate, type Bookmark, type Position, type Whereabouts } from '@daisy-player/book';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askToAddBookmark, askToDeleteBookmark, askToRenameBookmark } from '@/actions/bookmarks';
import { jumpAndReturn } from '@/actions/player';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupTitle } from '@/components/Group';
import { pageOf, Pager, rowsOf } from '@/components/Pager';
import { Pending } from '@/components/Pending';
import { PlaceCard } from '@/components/PlaceCard';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { useLoaded } from '@/hooks/useLoaded';
import { useOpeningScroll } from '@/hooks/useOpeningScroll';
import { themed } from '@/hooks/useTheme';
import { describeHeading } from '@/i18n/describePlace';
import { shortened } from '@/i18n/quantities';
import type { ScreenProps } from '@/navigation/routes';
import { attempt } from '@/stores/announcer';
import { loadBookmarks, useBookmarks } from '@/stores/bookmarks';
import { getPlayer } from '@/stores/engine';
import { openReading, withPlayerState } from '@/stores/player';
import { SPACE } from '@/utils/theme';

const FIRST_WORDS_LENGTH = 60;

/** At the top of a page the sentence is its number, which the row gives anyway. */
const firstWords = ({ sentence, page }: Whereabouts) =>
  sentence && sentence !== page?.label ? shortened(sentence, FIRST_WORDS_LENGTH) : null;

/** The number of the last bookmark at or before the present place, or else of the first. */
function nearestTo(bookmarks: Bookmark[]): number {
  const now = getPlayer().getState();
  const axis = axisOf(now?.mode ?? 'audio');
  return Math.max(0, bookmarks.filter((each) => each[axis] <= (now?.position[axis] ?? 0)).length - 1);
}

/** One page of bookmarks, and the recent places. With no page given, it is the one with the nearest bookmark. */
async function loadRows(bookmarks: Bookmark[], chosenPage: number | null) {
  const nearest = nearestTo(bookmarks);
  const page = Math.min(chosenPage ?? pageOf(nearest), pageOf(bookmarks.length - 1));
  const place = (position: Position) => locate(openReading(), position);
  const [rows, recent] = await Promise.all([
    Promise.all(
      bookmarks
        .slice(...rowsOf(page, bookmarks.length))
        .map(async (bookmark) => ({ bookmark, at: await place(bookmark) })),
    ),
    Promise.all(getPlayer().getRecentPlaces().map(place)),
  ]);
  return { page, rows, recent, total: bookmarks.length, nearest: bookmarks[nearest] };
}

export function BookmarksScreen({ navigation, route }: ScreenProps<'Bookmarks'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bookId } = route.params;
  const bookmarks = useBookmarks((state) => (state.bookId === bookId ? state.list : null));
  const [chosenPage, setChosenPage] = useState<number | null>(null);
  const load = useCallback(
    async () => loadRows(bookmarks ?? (await loadBookmarks(bookId)), chosenPage),
    [bookId, bookmarks, chosenPage],
  );
  const { value: shown, failure, reload } = useLoaded(load);
  const { ref, scrollTo } = useOpeningScroll();

  function turnTo(page: number): void {
    setChosenPage(page);
    ref.current?.scrollTo({ y: 0, animated: false });
  }

  /** The nearest bookmark may be on another page after a change, and the list must not follow it. */
  const staying = (change: () => void) => () => {
    setChosenPage(shown?.page ?? null);
    change();
  };

  const menuOf = (bookmark: Bookmark) => [
    {
      label: t('player.bookmarks.rename'),
      hint: t('player.bookmarks.labelHint'),
      onPress: staying(() => askToRenameBookmark(bookmark)),
    },
    {
      label: t('common.delete'),
      hint: t('player.bookmarks.deleteHint'),
      destructive: true,
      onPress: staying(() => attempt(askToDeleteBookmark(bookmark))),
    },
  ];

  const footer = (
    <>
      {shown && (
        <Pager
          total={shown.total}
          page={chosenPage === null ? shown.page : Math.min(chosenPage, pageOf(shown.total - 1))}
          onChange={turnTo}
        />
      )}
      <Button
        look="primary"
        icon="add"
        label={t('player.bookmarks.add')}
        hint={t('player.bookmarks.addHint')}
        maxScale={2}
        onPress={withPlayerState((now) => {
          setChosenPage(null);
          askToAddBookmark(now);
        })}
      />
    </>
  );

  return (
    <Screen footer={footer} loading={!shown && !failure} rows={shown}>
      <Scroller ref={ref} contentContainerStyle={styles.list}>
        {!shown && <Pending failure={failure} onRetry={reload} />}
        {shown?.total === 0 && (
          <EmptyState
            icon="bookmarks-outline"
            title={t('player.bookmarks.empty')}
            advice={t('player.bookmarks.emptyAdvice')}
          />
        )}
        {shown?.rows.map(({ bookmark, at }, index) => (
          <PlaceCard
            // The row that has the focus must outlast a turn of the page that is still loading.
            key={index}
            at={at}
            title={bookmark.label}
            detail={firstWords(at)}
            hint={t('player.bookmarks.rowHint')}
            menu={menuOf(bookmark)}
            autoFocus={chosenPage === null ? bookmark === shown.nearest : index === 0}
            onPlaced={bookmark === shown.nearest ? scrollTo : undefined}
            onPress={() => jumpAndReturn(bookmark, navigation)}
          />
        ))}
        {Boolean(shown?.recent.length) && <GroupTitle style={styles.header}>{t('player.bookmarks.recent')}</GroupTitle>}
        {shown?.recent.map((at, index) => (
          <PlaceCard
            key={index}
            at={at}
            title={describeHeading(at.heading) ?? t('player.bookmarks.recentPlace')}
            detail={firstWords(at)}
            hint={t('player.bookmarks.recentHint')}
            onPress={() => jumpAndReturn(at.position, navigation)}
          />
        ))}
      </Scroller>
    </Screen>
  );
}

const useStyles = themed(() => ({
  list: { gap: SPACE.sm },
  header: { marginTop: SPACE.md },
}));
