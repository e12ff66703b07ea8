import { File } from 'expo-file-system';

export function readAsset(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
