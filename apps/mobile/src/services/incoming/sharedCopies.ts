import { File, Paths } from 'expo-file-system';

// The iOS share extension copies each file into the app group's folder, which the system never clears.

const COPY_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

/** Long enough for a share that was on its way at the start to have come. */
const GRACE_MS = 30_000;

const claimed = new Set<string>();

const idOf = (uri: string) => COPY_NAME.exec(uri.slice(uri.lastIndexOf('/') + 1))?.[0];

/** Leaves a copy to its import, which removes it. False if one has it already. */
export function claimCopy(uri: string): boolean {
  const id = idOf(uri) ?? uri;
  if (claimed.has(id)) return false;
  claimed.add(id);
  return true;
}

/** Removes the copies that are there now and that no share goes on to claim, such as those that a kill left behind. */
export async function removeStrandedCopies(): Promise<void> {
  const entries = Object.values(Paths.appleSharedContainers).flatMap((folder) => folder.list());
  await new Promise((resolve) => setTimeout(resolve, GRACE_MS));
  for (const entry of entries) {
    const id = idOf(entry.uri);
    if (id && !claimed.has(id) && entry instanceof File && entry.exists) entry.delete();
  }
}
