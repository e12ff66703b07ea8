import type { Book, NavigationUnit } from './book';
import type { Mode } from './position';

/** The units that a book offers in a mode, in the order in which they are listed. */
export function unitsFor({ headingLevels, pageCount }: Book, mode: Mode): NavigationUnit[] {
  const pages: NavigationUnit[] = pageCount > 0 ? ['page'] : [];
  if (mode === 'text')
    return ['seconds30', 'sentence', ...(headingLevels.length > 0 ? (['heading'] as const) : []), ...pages];
  return ['seconds30', ...headingLevels.map((level) => `heading${level}` as NavigationUnit), ...pages, 'phrase'];
}

/** How much text a voice reads in a time, at a speech rate. */
export function charsIn(ms: number, speechRate: number): number {
  return (ms / 1000) * 15 * speechRate;
}
