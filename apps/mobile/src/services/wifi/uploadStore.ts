import { INCOMING_FOLDER, newId } from '@daisy-player/library';
import { report } from '@daisy-player/support';
import type { UploadStore } from '@daisy-player/wifi-import';
import { Paths } from 'expo-file-system';
import { fileAt, freeBytes } from '../storage/paths';

export const uploadStore: UploadStore = {
  create() {
    const path = `${INCOMING_FOLDER}/${newId()}`;
    fileAt(path).create({ intermediates: true });
    return path;
  },
  async append(path, base64) {
    const file = fileAt(path);
    await file.write(base64, { encoding: 'base64', append: true });
    return file.size;
  },
  remove(path) {
    try {
      fileAt(path).delete();
    } catch (error) {
      // It is gone already, or goes when the folder is emptied at the next start.
      report('Removing an upload', error);
    }
  },
  freeBytes,
  emptyBytes: () => Paths.availableDiskSpace,
};
