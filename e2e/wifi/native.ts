// Stands in for the other native modules that the Wi-Fi service calls.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';

const subscribe = () => ({ remove() {} });

export const uuid = { v4: randomUUID };
export const AppState = { addEventListener: subscribe };

export const NetworkStateType = { WIFI: 'WIFI', ETHERNET: 'ETHERNET' };
export const addNetworkStateListener = subscribe;
export const getNetworkStateAsync = async () => ({ type: 'WIFI' });
export const getIpAddressAsync = async () => '127.0.0.1';

export const Paths = { document: process.env.PHONE_FOLDER, availableDiskSpace: 2 ** 30 };

export class Directory {}

export class File {
  constructor(...parts) {
    this.path = join(...parts);
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  create({ intermediates }) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(content, { encoding, append }) {
    return fs.promises.writeFile(this.path, content, { encoding, flag: append ? 'a' : 'w' });
  }
  delete() {
    fs.unlinkSync(this.path);
  }
}
