import { Asset } from 'expo-asset';
import { readAsset } from './assetBytes';

/** pdf.js's maps for Chinese, Japanese and Korean ship with the app as assets. */
export async function characterMap(fileName: string): Promise<Uint8Array> {
  const maps = require.context('../../../../../node_modules/pdfjs-dist/cmaps', false, /\.bcmap$/);
  const { localUri, uri } = await Asset.fromModule(maps<number>(`./${fileName}`)).downloadAsync();
  return readAsset(localUri ?? uri);
}
