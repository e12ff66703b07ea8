import { LIMITS } from '@daisy-player/book';
import type { Upload } from '@daisy-player/wifi-import';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { uploadHandlers } from '@/actions/uploads';
import { t } from '@/i18n';
import { describeProblem, describeStop, pageWords, shownAddress, spokenAddress } from '@/i18n/describeWifi';
import { startWifiImport } from '@/services/wifi/wifiImport';
import { announce, announceAloud } from '@/stores/announcer';
import { PALETTES } from '@/utils/theme';
import { WIFI_PORT, type WifiStatus } from '@/utils/wifiStatus';

function announceStatus(status: WifiStatus, isFirst: boolean): void {
  if (status.state === 'serving') {
    const ready = (address: string) => t('wifi.ready', { address });
    announceAloud(ready(spokenAddress(status)), { shown: ready(shownAddress(status)) });
  } else if (!isFirst) {
    // A first one is heard as the screen's heading.
    announce(describeStop(status.state).title);
  }
}

function withUpload(uploads: Upload[], upload: Upload): Upload[] {
  const index = uploads.findIndex(({ id }) => id === upload.id);
  return index < 0 ? [...uploads, upload] : uploads.map((other, at) => (at === index ? upload : other));
}

/** Runs Wi-Fi import while its screen is in front. `status` is null until it is first known. */
export function useWifiImport(): { status: WifiStatus | null; uploads: Upload[]; restart(): void } {
  const inFront = useIsFocused();
  const [status, setStatus] = useState<WifiStatus | null>(null);
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [restarts, setRestarts] = useState(0);

  useEffect(() => {
    if (!inFront) return;
    let isFirst = restarts === 0;
    const handlers = uploadHandlers();
    return startWifiImport({
      ...handlers,
      port: WIFI_PORT,
      page: { words: pageWords(), colors: PALETTES },
      maxBytes: LIMITS.archiveBytes,
      describeProblem,
      onUpload(upload) {
        handlers.onUpload(upload);
        setUploads((known) => withUpload(known, upload));
      },
      onStatus(next) {
        setStatus(next);
        announceStatus(next, isFirst);
        isFirst = false;
      },
    });
  }, [inFront, restarts]);

  return { status, uploads, restart: () => setRestarts(restarts + 1) };
}
