import { useTranslation } from 'react-i18next';
import { importPicked } from '@/actions/imports';
import { Fact } from '@/components/Fact';
import { Group } from '@/components/Group';
import { ImportProgress } from '@/components/ImportProgress';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { Words } from '@/components/Words';
import { describeJob } from '@/i18n/describe';
import type { ScreenProps } from '@/navigation/routes';
import { attempt } from '@/stores/announcer';
import { useImports } from '@/stores/imports';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const lastBatch = useImports((state) => state.lastBatch);
  const running = useImports((state) => state.running.length > 0);

  return (
    <Screen rows={running}>
      <Scroller>
        <Group>
          <Row
            opens
            autoFocus
            icon="folder-open"
            label={t('imports.chooseFiles')}
            detail={t('imports.formats')}
            hint={t('imports.chooseFilesHint')}
            onPress={() => attempt(importPicked())}
          />
          <Row
            opens
            icon="wifi"
            label={t('imports.wifi')}
            detail={t('imports.wifiDetail')}
            hint={t('imports.wifiHint')}
            onPress={() => navigation.navigate('WifiImport')}
          />
        </Group>
        <Words color="secondaryText">{t('imports.shareNote')}</Words>
        <ImportProgress />
        {!running && lastBatch.length > 0 && (
          <Group title={t('imports.results')}>
            {lastBatch.map((job) => (
              <Fact key={job.id} name={job.fileName} value={describeJob(job)} color={job.error ? 'error' : 'success'} />
            ))}
          </Group>
        )}
      </Scroller>
    </Screen>
  );
}
