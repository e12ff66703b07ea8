import { useTranslation } from 'react-i18next';
import { askToDeleteService } from '@/actions/online/services';
import { Card } from '@/components/Card';
import { Pending } from '@/components/Pending';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { Words } from '@/components/Words';
import { useLoaded } from '@/hooks/useLoaded';
import { listOf } from '@/i18n/quantities';
import type { ScreenProps } from '@/navigation/routes';
import { attempt } from '@/stores/announcer';
import { loadServices, useServices } from '@/stores/onlineServices';
import { AddServiceButton, NoServices } from './NoServices';
import { Notice } from './Notice';

export function ServicesScreen({ navigation }: ScreenProps<'Services'>) {
  const { t } = useTranslation();
  const { failure, reload } = useLoaded(loadServices);
  const services = useServices((state) => state.services);

  return (
    <Screen loading={!services && !failure} rows={services?.length}>
      <Scroller>
        <Notice />
        {!services && <Pending failure={failure} onRetry={reload} />}
        {services?.map((service) => {
          const status = t(`online.status.${service.lastStatus}`);
          const edit = () => navigation.navigate('ServiceForm', { serviceId: service.id });
          const remove = () => attempt(askToDeleteService(service));
          return (
            <Card
              key={service.id}
              name={service.name}
              label={listOf([service.name, status])}
              hint={t('online.editHint')}
              onPress={edit}
              menu={[
                { label: t('online.edit'), hint: t('online.editHint'), onPress: edit },
                { label: t('common.delete'), hint: t('online.deleteHint'), destructive: true, onPress: remove },
              ]}
            >
              <Words strong>{service.name}</Words>
              <Words size="caption" color="secondaryText">
                {status}
              </Words>
            </Card>
          );
        })}
        {services && (services.length > 0 ? <AddServiceButton /> : <NoServices />)}
      </Scroller>
    </Screen>
  );
}
