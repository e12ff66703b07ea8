import type { Upload } from '@daisy-player/wifi-import';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Control } from '@/components/Control';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { Group } from '@/components/Group';
import { Heading } from '@/components/Heading';
import { Pending } from '@/components/Pending';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { Words } from '@/components/Words';
import { themed } from '@/hooks/useTheme';
import { useWifiImport } from '@/hooks/useWifiImport';
import { describeStop, shownAddress, spokenAddress } from '@/i18n/describeWifi';
import { copyText } from '@/services/system/clipboard';
import { announce, announceAloud, attempt } from '@/stores/announcer';
import { RADIUS, SPACE } from '@/utils/theme';
import type { WifiAddress, WifiStop } from '@/utils/wifiStatus';

const UPLOAD_INK = { receiving: 'text', importing: 'text', done: 'success', failed: 'error' } as const;

export function WifiImportScreen() {
  const { status, uploads, restart } = useWifiImport();
  const serving = status?.state === 'serving';
  return (
    <Screen loading={!status} rows={status?.state}>
      <Scroller>
        {!status && <Pending onRetry={restart} />}
        {status && (serving ? <Address address={status} /> : <Stopped stop={status.state} onRestart={restart} />)}
        {(serving || uploads.length > 0) && <Uploads uploads={uploads} />}
      </Scroller>
    </Screen>
  );
}

function Address({ address }: { address: WifiAddress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shown = shownAddress(address);
  const spoken = spokenAddress(address);
  return (
    <>
      <Heading autoFocus title={t('wifi.heading')} message={t('wifi.instructions')} />
      <Control
        label={t('wifi.address', { address: spoken })}
        hint={t('wifi.addressHint')}
        style={styles.address}
        onPress={() => announceAloud(spoken, { shown, interrupt: true })}
      >
        <Words size="heading" color="accent" strong centred>
          {shown}
        </Words>
      </Control>
      <Button
        look="primary"
        icon="copy-outline"
        label={t('wifi.copy')}
        hint={t('wifi.copyHint')}
        onPress={() => attempt(copyText(shown).then(() => announce(t('wifi.copied'))))}
      />
      <Words color="secondaryText">{t('wifi.keepOpen')}</Words>
    </>
  );
}

function Stopped({ stop, onRestart }: { stop: WifiStop; onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      key={stop}
      icon={stop === 'phoneOnly' ? 'phone-portrait-outline' : 'wifi-outline'}
      {...describeStop(stop)}
    >
      {stop !== 'noWifi' && stop !== 'phoneOnly' && (
        <Button look="primary" label={t('wifi.restart')} hint={t('wifi.restartHint')} onPress={onRestart} />
      )}
    </EmptyState>
  );
}

/** Not a live region: only results are announced, and progress is read on demand. */
function Uploads({ uploads }: { uploads: Upload[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Group title={t('wifi.uploads')}>
      {uploads.length === 0 && (
        <Words color="secondaryText" style={styles.none}>
          {t('wifi.noUploads')}
        </Words>
      )}
      {uploads.map(({ id, name, state, percent, message }) => (
        <Fact key={id} name={name} value={t(`wifi.state.${state}`, { percent, message })} color={UPLOAD_INK[state]} />
      ))}
    </Group>
  );
}

const useStyles = themed((palette) => ({
  address: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.surface,
  },
  none: { padding: SPACE.md },
}));
