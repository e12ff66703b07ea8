import { Asset } from 'expo-asset';

/** The address of a file that ships with the app, as a local file on a phone. `id` is Metro's. */
export async function assetUri(id: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(id).downloadAsync();
  return localUri ?? uri;
}
