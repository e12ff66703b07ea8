import type { IncomingFile } from '@daisy-player/library';
import type { ImportOutcome, ReceiverOptions } from '@daisy-player/wifi-import';
import type { WifiStatus } from '@/utils/wifiStatus';

export interface WifiImportOptions extends Pick<
  ReceiverOptions,
  'page' | 'maxBytes' | 'describeProblem' | 'onUpload' | 'onProblem'
> {
  port: number;
  importFile(file: IncomingFile): Promise<ImportOutcome>;
  onStatus(status: WifiStatus): void;
}
