import { reporting } from '@daisy-player/support';
import type { Loss } from './api';
import type { Files } from './ports';
import { newId } from './store';

// Files are removed only on the strength of a note made beforehand, and never because no row names them.

const FOLDER = 'unfinished';

/** Made before files come into a folder or lose their book. What no book has kept of them is then to go. */
export interface FolderNote {
  folderPath: string;
  /** The books in it that are being replaced or left out. */
  entryPaths: string[];
  /** Of an import. */
  fileName?: string;
}

export type Removal = 'delete' | 'return';

export interface Unfinished {
  folders: (FolderNote & { path: string })[];
  removals: { removal: Removal; bookId: string }[];
  /** What the listener is told if there are books to restore. */
  loss: Loss;
}

/** Gives the note's path. */
export async function noteFolder(files: Files, note: FolderNote): Promise<string> {
  const path = `${FOLDER}/folder-${newId()}`;
  await files.write(path, JSON.stringify(note)).catch(async (error: unknown) => {
    await files.remove(path);
    throw error;
  });
  return path;
}

/** This note is an empty file, which a full disk as a rule still takes. */
export function removalNote(removal: Removal, bookId: string): string {
  return `${FOLDER}/${removal}-${bookId}`;
}

const NOTED_LOSSES: Loss[] = ['damaged-marks', 'no-room'];

/** An empty file too. It keeps the cause of a rebuild until the books have been restored. */
export function noteLoss(files: Files, loss: Loss): Promise<void> {
  return files.write(`${FOLDER}/${loss}`, '').catch(reporting('Noting a rebuild'));
}

export async function forgetLoss(files: Files): Promise<void> {
  for (const loss of NOTED_LOSSES) await files.remove(`${FOLDER}/${loss}`);
}

export async function readUnfinished(files: Files): Promise<Unfinished> {
  const names = await files.names(FOLDER);
  const loss = NOTED_LOSSES.find((each) => names.includes(each)) ?? 'damage';
  const unfinished: Unfinished = { folders: [], removals: [], loss };
  for (const name of names) {
    const path = `${FOLDER}/${name}`;
    const [, removal, bookId] = /^(delete|return)-(.+)/.exec(name) ?? [];
    if (bookId) unfinished.removals.push({ removal: removal as Removal, bookId });
    if (!name.startsWith('folder-')) continue;
    const text = new TextDecoder().decode(await files.read(path));
    try {
      unfinished.folders.push({ ...(JSON.parse(text) as FolderNote), path });
      // eslint-disable-next-line no-restricted-syntax -- A note that was cut short is of work that never began.
    } catch {
      await files.remove(path);
    }
  }
  return unfinished;
}
