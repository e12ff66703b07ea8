import { report } from '@daisy-player/support';
import { createReceiver, type Receiver } from '@daisy-player/wifi-import';
import { uuid } from 'expo';
import { isInBackground, onForeground } from '../system/foreground';
import { watchWifiAddress } from './network';
import { serve, type Server } from './server';
import { uploadStore } from './uploadStore';
import type { WifiImportOptions } from './types';

/** Lasts as long as the app runs, so that a page left open still works when the listener comes back to the screen. */
let token: string | undefined;

/** Takes uploads while the phone is on Wi-Fi, until the returned function is called or a final status is reported. */
export function startWifiImport({ port, importFile, onStatus, ...options }: WifiImportOptions): () => void {
  // The receiver outlives the server, so that an upload goes on after a gap in the Wi-Fi.
  let receiver: Receiver | undefined;
  let server: Server | undefined;
  const stopWatching = watchWifiAddress(moveTo);

  function stop(): void {
    stopWatching();
    server?.stop();
    receiver?.close();
  }

  function end(state: 'portInUse' | 'idle' | 'failed'): void {
    stop();
    onStatus({ state });
  }

  function moveTo(host: string | null): void {
    server?.stop();
    if (!host) return onStatus({ state: 'noWifi' });

    receiver ??= createReceiver({
      ...options,
      token: (token ??= uuid.v4()),
      store: uploadStore,
      importFile: ({ name, path }) => importFile({ name, source: 'wifi', location: { path } }),
      onIdle: () => end('idle'),
      isInBackground,
      onForeground,
    });
    server = serve(port, receiver.handle);
    server.started.then(
      (outcome) => {
        if (outcome === 'listening') onStatus({ state: 'serving', host, port });
        if (outcome === 'portInUse') end('portInUse');
      },
      (error: unknown) => {
        report('Starting the Wi-Fi server', error);
        end('failed');
      },
    );
  }

  return stop;
}
