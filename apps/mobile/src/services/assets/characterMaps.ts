import { readAsset } from './assetBytes';
import { assetUri } from './assetUri';

/** pdf.js's maps for Chinese, Japanese and Korean ship with the app as assets. */
export async function characterMap(fileName: string): Promise<Uint8Array> {
  const maps = require.context('../../../../../node_modules/pdfjs-dist/cmaps', false, /\.bcmap$/);
  return readAsset(await assetUri(maps<number>(`./${fileName}`)));
}
