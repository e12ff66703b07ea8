import type { ImportJob } from '@daisy-player/library';
import { getLibrary } from './books';
import { create } from './create';

interface Imports {
  /** The jobs of every unfinished batch. */
  running: ImportJob[];
  lastBatch: ImportJob[];
}

export const useImports = create<Imports>(() => ({ running: [], lastBatch: [] }));

export function watchImports(): void {
  getLibrary().imports.subscribe((running) => useImports.setState({ running }));
}
