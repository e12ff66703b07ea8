import type { Downloader } from '@daisy-player/daisy-online';
import { files } from '../storage/files';
import { isInBackground, onForeground } from '../system/foreground';
import { fetchFile, joinFiles } from './http';

export const downloader: Downloader = { ...files, fetchFile, joinFiles, isInBackground, onForeground };
