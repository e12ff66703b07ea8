import type { ShelfView } from '@daisy-player/daisy-online';
import { create } from './create';

/** By service id. */
export const useShelves = create<Record<string, ShelfView | undefined>>(() => ({}));
