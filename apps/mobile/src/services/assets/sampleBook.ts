import { Asset } from 'expo-asset';
import sample from '../../../assets/sample.zip';

/** The address of the guide that ships with the app, as a local file. */
export async function sampleBookUri(): Promise<string> {
  const asset = await Asset.fromModule(sample).downloadAsync();
  return asset.localUri ?? asset.uri;
}
