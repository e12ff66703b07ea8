// Stands in for the other native modules that the Wi-Fi service calls.
import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path';
import { disk, nativeFileSystem } from '../../apps/mobile/test/phone/fileSystem';

disk.root = dirname(process.env.PHONE_FOLDER);

const subscribe = () => ({ remove() {} });

export const requireNativeModule = () => nativeFileSystem;
export const requireOptionalNativeModule = requireNativeModule;
export class NativeModule {}
export const UnavailabilityError = Error;
export const uuid = { v4: randomUUID };
export const AppState = {
  listeners: new Set(),
  addEventListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  },
};
export const Platform = { OS: process.env.PHONE_OS };

export const NetworkStateType = { NONE: 'NONE' };
export const addNetworkStateListener = subscribe;
export const getNetworkStateAsync = async () => ({ type: 'WIFI' });
export const getIpAddressAsync = async () => '127.0.0.1';
