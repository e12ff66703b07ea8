import type { WifiImportOptions } from './types';

/** A page cannot run a server. */
export function startWifiImport({ onStatus }: WifiImportOptions): () => void {
  onStatus({ state: 'phoneOnly' });
  return () => {};
}
