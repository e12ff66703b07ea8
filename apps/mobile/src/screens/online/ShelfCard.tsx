import type { ShelfRow } from '@daisy-player/daisy-online';
import type { OnlineService } from '@daisy-player/library';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askToReturn, cancelDownload, copiesOf, downloadRow } from '@/actions/online/shelf';
import { Card } from '@/components/Card';
import { ImportProgress } from '@/components/ImportProgress';
import { ProgressCard } from '@/components/ProgressCard';
import { Words } from '@/components/Words';
import { themed } from '@/hooks/useTheme';
import { listOf } from '@/i18n/quantities';
import { announce, attempt } from '@/stores/announcer';
import { useShelves } from '@/stores/shelf';
import { SPACE } from '@/utils/theme';

interface Props {
  service: OnlineService;
  row: ShelfRow;
}

/** Progress comes under the row, so that the row stays where it was pressed and Cancel is a swipe or two away. */
export function ShelfCard({ service, row }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, author, state, overdue, canDownload, canReturn } = row;
  const [cancelled, setCancelled] = useState(false);
  const standing = listOf([t(`online.shelf.state.${state}`), overdue && t('online.shelf.overdue')]);

  async function openCopy() {
    const [copy] = await copiesOf(service, row);
    if (copy) navigation.navigate('Player', { bookId: copy.id });
  }

  function cancel() {
    // The focus comes back to the row when Cancel has gone.
    setCancelled(true);
    cancelDownload(service);
  }

  const download = {
    label: t('online.shelf.download'),
    hint: t(state === 'waiting' ? 'online.shelf.borrowHint' : 'online.shelf.downloadHint'),
    onPress: () => attempt(downloadRow(service, row)),
  };
  const giveBack = {
    label: t('online.shelf.return'),
    hint: t('online.shelf.returnHint'),
    destructive: true,
    onPress: () => attempt(askToReturn(service, row)),
  };
  const open = { hint: t('library.openHint'), onPress: () => attempt(openCopy()) };
  const tell = { hint: t('online.shelf.busyHint'), onPress: () => announce(listOf([title, standing])) };
  const { hint, onPress } = canDownload ? download : state === 'downloaded' ? open : tell;

  return (
    <View style={styles.row}>
      <Card
        tiled
        autoFocus={cancelled}
        name={title}
        label={listOf([title, author, standing])}
        hint={hint}
        onPress={onPress}
        menu={[...(canDownload ? [download] : []), ...(canReturn ? [giveBack] : [])]}
      >
        <Words size="lead" strong>
          {title}
        </Words>
        {author !== null && <Words color="secondaryText">{author}</Words>}
        <Words size="caption" color={overdue ? 'error' : state === 'downloaded' ? 'success' : 'secondaryText'}>
          {standing}
        </Words>
      </Card>
      {state === 'downloading' && <DownloadProgress service={service} row={row} onCancel={cancel} />}
      {state === 'importing' && <ImportProgress />}
    </View>
  );
}

function DownloadProgress({ service, row: { title }, onCancel }: Props & { onCancel(): void }) {
  const { t } = useTranslation();
  const percent = useShelves((shelves) => shelves[service.id]?.percent ?? 0);
  return (
    <ProgressCard
      report={t('online.shelf.progressReport', { title, percent })}
      percent={percent}
      cancel={{ label: t('online.shelf.cancel'), hint: t('online.shelf.cancelHint'), onPress: onCancel }}
    />
  );
}

const useStyles = themed(() => ({ row: { gap: SPACE.sm } }));
