import { checkLimit, LIMITS, type Limit } from '@daisy-player/book';
import type { FileEntry, Pace, SourceFiles } from '../source';
import { readChunks } from './runs';

/** A tag's name, with its prefix, is shorter. */
const MAX_NAME = 40;

/** The elements that count towards a limit. */
export interface Census {
  limit: Limit;
  /** Each list of names has the whole limit to itself. */
  names: string[];
  /** Real files take more for each, so smaller ones need no counting. */
  leastBytes: number;
}

/** Refuses files that have too many elements, in a tenth of the time that parsing them would take. */
export async function checkCensus(
  files: SourceFiles,
  counted: FileEntry[],
  { limit, names, leastBytes }: Census,
  pace: Pace,
  already = 0,
): Promise<void> {
  if (counted.reduce((sum, { size }) => sum + size, 0) < LIMITS[limit] * leastBytes) return;
  const tallies = names.map((list) => ({
    tag: new RegExp(`<(?:\\w+:)?(?:${list.replaceAll(' ', '|')})[\\s/>]`, 'gi'),
    count: already,
  }));
  /** The start of a tag whose name may go on in the next chunk. */
  let rest = '';
  const count = (chunk: string) => {
    const text = rest + chunk;
    for (const tally of tallies) checkLimit(limit, (tally.count += text.match(tally.tag)?.length ?? 0));
    rest = /<[\w:]*$/.exec(text.slice(-MAX_NAME))?.[0] ?? '';
    return pace(0);
  };
  for (const file of counted) await readChunks(files, file, count);
}
