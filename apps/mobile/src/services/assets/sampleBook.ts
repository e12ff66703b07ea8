import sample from '../../../assets/sample.zip';
import { assetUri } from './assetUri';

/** The guide that ships with the app. */
export function sampleBookUri(): Promise<string> {
  return assetUri(sample);
}
