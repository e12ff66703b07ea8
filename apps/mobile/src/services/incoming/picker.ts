import type { IncomingFile } from '@daisy-player/library';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

/** Generous, because cloud drives mislabel files. Detection decides. */
const TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/epub+zip',
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/octet-stream',
  'text/plain',
  'audio/*',
  'video/mp4',
];

/** Empty when the listener cancels. */
export async function pickFiles(): Promise<IncomingFile[]> {
  // Android would copy on the main thread, and fail the whole selection for one file.
  const { assets } = await getDocumentAsync({
    type: TYPES,
    multiple: true,
    copyToCacheDirectory: false,
    base64: false,
  });
  // iOS hands over a copy, a browser an address to release, and Android the listener's own file.
  const temporary = Platform.OS !== 'android';
  return (assets ?? []).map(({ name, uri, size }) => ({
    name,
    source: 'files',
    location: { uri, size: size ?? null, temporary },
  }));
}
