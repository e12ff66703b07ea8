import type { OnlineService } from '@daisy-player/library';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { askToReturn, downloadRow } from '@/actions/shelf';
import { Card } from '@/components/Card';
import { Words } from '@/components/Words';
import { listOf } from '@/i18n/quantities';
import { attempt } from '@/stores/announcer';
import { getLibrary } from '@/stores/books';
import { useShelf, type ShelfRow } from '@/stores/shelf';

export function ShelfCard({ service, row }: { service: OnlineService; row: ShelfRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const downloading = useShelf(({ download }) => download?.contentId === row.contentId);
  const { title, author, downloaded, issued, returnable } = row;
  const state = t(
    `online.shelf.${downloading ? 'downloading' : downloaded ? 'downloaded' : issued ? 'notDownloaded' : 'waiting'}`,
  );

  const download = {
    label: t('online.shelf.download'),
    hint: t('online.shelf.downloadHint'),
    onPress: () => attempt(downloadRow(service, row)),
  };
  const giveBack = {
    label: t('online.shelf.return'),
    hint: t('online.shelf.returnHint'),
    destructive: true,
    onPress: () => attempt(askToReturn(service, row)),
  };

  async function openCopy() {
    const [copy] = await getLibrary().online.copiesOf({
      address: service.url,
      account: service.username,
      contentId: row.contentId,
    });
    if (copy) navigation.navigate('Player', { bookId: copy.id });
  }

  return (
    <Card
      tiled
      name={title}
      label={listOf([title, author, state])}
      hint={downloaded ? t('library.openHint') : download.hint}
      onPress={downloaded ? () => attempt(openCopy()) : download.onPress}
      menu={[...(downloaded ? [] : [download]), ...(issued && returnable && !downloading ? [giveBack] : [])]}
    >
      <Words size="lead" strong>
        {title}
      </Words>
      {author !== null && <Words color="secondaryText">{author}</Words>}
      <Words size="caption" color={downloaded ? 'success' : 'secondaryText'}>
        {state}
      </Words>
    </Card>
  );
}
