import type { OnlineService } from '@daisy-player/library';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshShelf, silenceRefresh } from '@/actions/online/shelf';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { ImportProgress } from '@/components/ImportProgress';
import { Pending } from '@/components/Pending';
import { Row } from '@/components/Row';
import { List, Scroller } from '@/components/Scroller';
import { FocusScopeContext } from '@/hooks/useFocusScope';
import { useLoaded } from '@/hooks/useLoaded';
import { themed } from '@/hooks/useTheme';
import { attempt } from '@/stores/announcer';
import { showDialog } from '@/stores/dialogs';
import { findService, loadServices, useServices } from '@/stores/onlineServices';
import { changeSettings, useSettings } from '@/stores/settings';
import { useShelves } from '@/stores/shelf';
import { SPACE } from '@/utils/theme';
import { NoServices } from './NoServices';
import { ShelfCard } from './ShelfCard';
import { ShelfFailure } from './ShelfFailure';

/** The home screen's list while it is switched to DAISY Online. */
export function Bookshelf() {
  const { failure, reload } = useLoaded(loadServices);
  const services = useServices((state) => state.services);
  const activeId = useSettings((settings) => settings.activeServiceId);
  const service = services?.find(({ id }) => id === activeId) ?? services?.[0];
  if (services && service) return <Shelf service={service} services={services} />;
  return <Scroller>{services ? <NoServices /> : <Pending failure={failure} onRetry={reload} />}</Scroller>;
}

function Shelf({ service, services }: { service: OnlineService; services: OnlineService[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id } = service;
  const rows = useShelves((shelves) => shelves[id]?.rows);
  const failure = useShelves((shelves) => shelves[id]?.failure);
  const focus = useContext(FocusScopeContext);
  useEffect(() => focus?.recover(), [focus, rows]);

  // By id, since the service's record changes with each status that is noted.
  useFocusEffect(
    useCallback(() => {
      const latest = findService(id);
      if (latest) attempt(refreshShelf(latest));
      return silenceRefresh;
    }, [id]),
  );

  const refresh = () => attempt(refreshShelf(service, { asked: true }));

  function chooseService() {
    const choices = services.map((each) => ({
      label: each.name,
      hint: t('common.chooseHint'),
      selected: each.id === id,
      onPress: () => changeSettings({ activeServiceId: each.id }),
    }));
    const manage = {
      label: t('settings.services'),
      hint: t('settings.servicesHint'),
      onPress: () => navigation.navigate('Services'),
    };
    showDialog({ title: t('online.shelf.service'), items: [...choices, manage] });
  }

  const header = (
    <View style={styles.header}>
      <Group>
        <Row
          opens
          icon="cloud"
          label={t('online.shelf.service')}
          value={service.name}
          hint={t('online.shelf.serviceHint')}
          onPress={chooseService}
        />
      </Group>
      <Button icon="refresh" label={t('online.shelf.refresh')} hint={t('online.shelf.refreshHint')} onPress={refresh} />
      {!rows?.some(({ state }) => state === 'importing') && <ImportProgress />}
    </View>
  );

  const failed = failure ? <ShelfFailure serviceId={id} failure={failure} /> : undefined;

  return (
    <List
      data={rows ?? []}
      renderItem={({ item }) => <ShelfCard service={service} row={item} />}
      keyExtractor={(row) => row.contentId}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={
        failed ??
        (rows ? (
          <EmptyState icon="library-outline" title={t('online.shelf.empty')} advice={t('online.shelf.emptyAdvice')} />
        ) : (
          <Pending onRetry={refresh} />
        ))
      }
      ListFooterComponent={rows?.length ? failed : undefined}
    />
  );
}

const useStyles = themed(() => ({
  list: { paddingTop: SPACE.xs },
  header: { gap: SPACE.sm, marginBottom: SPACE.xs },
}));
