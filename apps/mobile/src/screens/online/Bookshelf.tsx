import type { OnlineService } from '@daisy-player/library';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { ImportProgress } from '@/components/ImportProgress';
import { Pending } from '@/components/Pending';
import { ProgressCard } from '@/components/ProgressCard';
import { Row } from '@/components/Row';
import { List, Scroller } from '@/components/Scroller';
import { useLoaded } from '@/hooks/useLoaded';
import { themed } from '@/hooks/useTheme';
import { announce, attempt } from '@/stores/announcer';
import { showDialog } from '@/stores/dialogs';
import { loadServices, useServices } from '@/stores/onlineServices';
import { changeSettings, useSettings } from '@/stores/settings';
import { refreshShelf, useShelf } from '@/stores/shelf';
import { SPACE } from '@/utils/theme';
import { NoServices } from './NoServices';
import { ShelfCard } from './ShelfCard';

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
  const { rows, failure, download, serviceId } = useShelf();
  const { id } = service;

  // By id, since the service's record changes with each status that is noted.
  useFocusEffect(
    useCallback(() => {
      const latest = useServices.getState().services?.find((each) => each.id === id);
      if (latest) attempt(refreshShelf(latest));
    }, [id]),
  );

  async function refresh() {
    if (await refreshShelf(service))
      announce(t('online.shelf.count', { count: useShelf.getState().rows?.length ?? 0 }));
  }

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
      <Button
        icon="refresh"
        label={t('online.shelf.refresh')}
        hint={t('online.shelf.refreshHint')}
        onPress={() => attempt(refresh())}
      />
      {download && (
        <ProgressCard
          report={t('online.shelf.progressReport', download)}
          percent={download.percent}
          cancel={{ label: t('online.shelf.cancel'), hint: t('online.shelf.cancelHint'), onPress: download.cancel }}
        />
      )}
      <ImportProgress />
    </View>
  );

  return (
    <List
      data={serviceId === id ? (rows ?? []) : []}
      renderItem={({ item }) => <ShelfCard service={service} row={item} />}
      keyExtractor={(row) => row.contentId}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={
        rows ? (
          <EmptyState icon="library-outline" title={t('online.shelf.empty')} advice={t('online.shelf.emptyAdvice')} />
        ) : failure ? (
          <EmptyState icon="cloud-offline-outline" title={failure} />
        ) : (
          <Pending onRetry={() => attempt(refresh())} />
        )
      }
    />
  );
}

const useStyles = themed(() => ({
  list: { paddingTop: SPACE.xs },
  header: { gap: SPACE.sm, marginBottom: SPACE.xs },
}));
