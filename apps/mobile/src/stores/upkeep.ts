import type { UpkeepWork } from '@daisy-player/library';
import { create } from './create';

/** `work` is null while the library has no books to read again. */
export const useUpkeep = create<{ work: UpkeepWork | null }>(() => ({ work: null }));
