import type { ImportJob } from '@daisy/library';
import { create } from 'zustand';
import { getLibrary } from './books';

interface Imports {
  /** The jobs of every unfinished batch. */
  running: ImportJob[];
  lastBatch: ImportJob[];
}

export const useImports = create<Imports>(() => ({ running: [], lastBatch: [] }));

export function watchImports(): () => void {
  return getLibrary().imports.subscribe((running) => useImports.setState({ running }));
}
