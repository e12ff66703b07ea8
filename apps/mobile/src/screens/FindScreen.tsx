import { locateHit } from '@daisy-player/book';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { describeCount, findWords } from '@/actions/find';
import { jumpAndReturn } from '@/actions/player';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { pageOf, Pager, rowsOf } from '@/components/Pager';
import { Pending } from '@/components/Pending';
import { PlaceCard } from '@/components/PlaceCard';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { Words } from '@/components/Words';
import { useLoaded } from '@/hooks/useLoaded';
import { useOpeningScroll } from '@/hooks/useOpeningScroll';
import { themed } from '@/hooks/useTheme';
import { describeHeading } from '@/i18n/describePlace';
import type { ScreenProps } from '@/navigation/routes';
import { attempt } from '@/stores/announcer';
import { getPlayer } from '@/stores/engine';
import { changeSearch, useFind, type Search } from '@/stores/find';
import { openReading, usePlayer, withPlayerState } from '@/stores/player';
import { SPACE } from '@/utils/theme';

/** Enough to find any passage. A pasted page would outgrow a regular expression. */
const MAX_TYPED = 300;

const ofOpenBook = ({ search }: { search: Search | null }) =>
  search?.index === getPlayer().getReading()?.index ? search : null;

export function FindScreen({ navigation }: ScreenProps<'Find'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasText = usePlayer(({ now }) => now?.book.hasText);
  const search = useFind(ofOpenBook);
  // A listener who comes back finds the list at the row that she chose.
  const [returnRow] = useState(search?.chosen ?? null);
  const [turned, setTurned] = useState(false);
  const [typed, setTyped] = useState(search?.words ?? '');
  const [page, setPage] = useState(pageOf(returnRow ?? 0));
  const { ref, scrollTo } = useOpeningScroll();

  const hits = useFind(useShallow((state) => ofOpenBook(state)?.hits.slice(...rowsOf(page, Infinity)) ?? []));
  const load = useCallback(
    async () => ({ page, places: await Promise.all(hits.map((hit) => locateHit(openReading(), hit))) }),
    [hits, page],
  );
  const { value: shown, failure, reload } = useLoaded(load);

  function turnTo(next: number): void {
    setPage(next);
    setTurned(true);
    ref.current?.scrollTo({ y: 0, animated: false });
  }
  function submit(): void {
    turnTo(0);
    withPlayerState((now) => attempt(findWords(now, typed, navigation.isFocused)))();
  }

  return (
    <Screen
      loading={!shown && !failure}
      footer={<Pager total={search?.hits.length ?? 0} page={page} onChange={turnTo} />}
    >
      <Scroller ref={ref} automaticallyAdjustKeyboardInsets contentContainerStyle={styles.list}>
        <Field
          autoFocus={returnRow === null}
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          submitBehavior="submit"
          blurOnSubmit={false}
          label={t('find.field')}
          hint={t(hasText ? 'find.fieldHint' : 'find.headingsFieldHint')}
          maxLength={MAX_TYPED}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
        <Button
          look="primary"
          icon="search"
          label={t('find.title')}
          hint={t(hasText ? 'find.hint' : 'find.headingsHint')}
          onPress={submit}
        />
        {search && (
          <Words role="heading" aria-level={2} strong style={styles.count}>
            {search.count === null ? t('find.searching') : describeCount(search.count, search.words)}
          </Words>
        )}
        {failure !== undefined && <Pending failure={failure} onRetry={reload} />}
        {shown?.places.map((at, index) => {
          const row = rowsOf(shown.page, Infinity)[0] + index;
          return (
            <PlaceCard
              key={index}
              at={at}
              title={at.sentence ?? at.heading?.label ?? ''}
              detail={at.sentence && describeHeading(at.heading)}
              hint={t('find.rowHint')}
              autoFocus={turned ? index === 0 : row === returnRow}
              onPlaced={!turned && row === returnRow ? scrollTo : undefined}
              onPress={() => {
                changeSearch({ chosen: row });
                jumpAndReturn(hasText ? at.position : (at.heading ?? at.position), navigation);
              }}
            />
          );
        })}
      </Scroller>
    </Screen>
  );
}

const useStyles = themed(() => ({ list: { gap: SPACE.sm }, count: { marginTop: SPACE.sm } }));
