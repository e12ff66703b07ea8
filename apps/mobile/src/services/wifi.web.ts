import type { WifiImportOptions } from './wifiTypes';

/** A page cannot run a server. */
export function startWifiImport({ onStatus }: WifiImportOptions): () => void {
  onStatus({ state: 'phoneOnly' });
  return () => {};
}
