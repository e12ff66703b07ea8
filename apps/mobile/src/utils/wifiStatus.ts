export const WIFI_PORT = 8080;

export interface WifiAddress {
  host: string;
  port: number;
}

/** Only `noWifi` ends by itself, when the phone joins a network. The others are final. */
export type WifiStop = 'noWifi' | 'portInUse' | 'idle' | 'failed' | 'phoneOnly';

export type WifiStatus = ({ state: 'serving' } & WifiAddress) | { state: WifiStop };
