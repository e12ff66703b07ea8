import { reporting } from '@daisy-player/support';
import { addNetworkStateListener, getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** None at all, or one that the phone gave itself because the router gave none. */
const UNUSABLE_ADDRESS = /^(0\.0\.0\.0$|169\.254\.)/;

/**
 * The type is that of the network in use, which may be a VPN, or mobile data beside a Wi-Fi with no internet. So the
 * address decides: iOS gives only that of Wi-Fi or a cable, and with its patch so does Android.
 */
async function wifiAddress(state?: NetworkState): Promise<string | null> {
  const { type } = state ?? (await getNetworkStateAsync());
  if (type === NetworkStateType.NONE) return null;
  const address = await getIpAddressAsync();
  return UNUSABLE_ADDRESS.test(address) ? null : address;
}

/** Reports the phone's address on the local network, or null without one: first as it is, then at each change. */
export function watchWifiAddress(listener: (address: string | null) => void): () => void {
  let reported: string | null | undefined;
  let latestCheck = 0;

  async function check(state?: NetworkState): Promise<void> {
    const thisCheck = ++latestCheck;
    const address = await wifiAddress(state).catch(reporting('Finding the Wi-Fi address', null));
    if (thisCheck !== latestCheck || address === reported) return;
    reported = address;
    listener(address);
  }

  const subscriptions = [
    // The event is believed, because Android still names a network that it has just lost.
    addNetworkStateListener((state) => void check(state)),
    AppState.addEventListener('change', (state) => state === 'active' && void check()),
  ];
  void check();

  return () => {
    latestCheck += 1;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
