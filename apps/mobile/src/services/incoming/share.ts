import type { IncomingFile } from '@daisy-player/library';
import { report, reporting } from '@daisy-player/support';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { getScheme, getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';
import { claimCopy, removeStrandedCopies } from './sharedCopies';

/** The library's own parser is not used: it drops `contentUri`, the only address that Android lets us read. */
interface NativeFile {
  /** iOS: a copy that the share extension made for us. */
  path?: string;
  /** Android: the other app's own file. */
  contentUri?: string;
  fileName?: string | null;
  fileSize?: number | string | null;
}

type SharedFile = IncomingFile & { location: { uri: string; temporary: boolean } };

type NativeShare = { files?: (NativeFile | null)[] };

/** The iOS extension opens the app with a new link for each share. */
let lastLink: string | undefined;

function toIncoming(file: NativeFile | null): SharedFile[] {
  const uri = file?.contentUri ?? file?.path;
  // Android adds an element that is no file to a share of one.
  if (!file || !uri) return [];
  const size = Number(file.fileSize) > 0 ? Number(file.fileSize) : null;
  const name = file.fileName || uri.slice(uri.lastIndexOf('/') + 1);
  return [{ name, source: 'share', location: { uri, size, temporary: !file.contentUri } }];
}

/**
 * Reports each share once: the one that started the app, and those that come while it runs.
 * A share that holds no file, such as a link, is reported as an empty list.
 */
export function onSharedFiles(listener: (files: IncomingFile[]) => void): () => void {
  const native = ShareIntentModule;
  if (!native) return () => {};

  const onFailure = (error: unknown) => {
    report('Receiving a share', error);
    listener([]);
  };
  // The native side answers with an event, and only if a share is waiting.
  const collect = (link: string) => void Promise.resolve(native.getShareIntent(link)).catch(onFailure);

  const onShare = ({ value }: { value: string | NativeShare }) => {
    // Android forgets a share as it sends it. Clearing there could drop the next one.
    if (Platform.OS === 'ios') void native.clearShareIntent(getShareExtensionKey());
    const share: NativeShare = typeof value === 'string' ? JSON.parse(value) : value;
    const files = share.files?.flatMap(toIncoming) ?? [];
    const fresh = files.filter(({ location }) => !location.temporary || claimCopy(location.uri));
    if (fresh.length > 0 || files.length === 0) listener(fresh);
  };

  const linkStart = `${getScheme()}://dataUrl=`;
  const onLink = (link: string | null) => {
    if (!link?.startsWith(linkStart) || link === lastLink) return;
    lastLink = link;
    collect(link);
  };

  const check = () => (Platform.OS === 'ios' ? onLink(getLinkingURL()) : collect(''));

  const subscriptions = [
    native.addListener('onChange', onShare),
    native.addListener('onError', ({ value }) => onFailure(new Error(value))),
    addEventListener('url', ({ url }) => onLink(url)),
    AppState.addEventListener('change', (state) => state === 'active' && check()),
  ];
  check();
  if (Platform.OS === 'ios') {
    // After a kill, a share may be waiting whose link is gone.
    if (!lastLink) onLink(`${linkStart}${getShareExtensionKey()}#file`);
    removeStrandedCopies().catch(reporting('Removing shared copies'));
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
