import { LIMITS } from '@daisy-player/book';
import { afterEach, expect, test, vi } from 'vitest';
import { syntheticPlan } from '../../../tools/daisy/synthetic';
import { filesOf, WRITERS } from '../../../tools/testing/books';
import { Nesting } from '../src/markup/nesting';
import { read } from './support';

const PLAN = syntheticPlan({ hours: 0.01, sections: 1, phrases: 2, pages: 0 });

afterEach(() => vi.restoreAllMocks());

test.each([
  ['bookHeadings', 'DAISY 2.02', 'ncc.html', '</body>', '<H2 id="h"><A href="s1.smil#p1">Part</A></H2>'],
  ['bookHeadings', 'DAISY 3', 'book.ncx', '</navMap>', '<navPoint><content src="s1.smil#p1"/></navPoint>'],
  ['bookParts', 'DAISY 3', 'book.xml', '</bodymatter>', '<note id="n"><p>See above.</p></note>'],
  ['bookPhrases', 'DAISY 3', 's1.smil', '</body>', '<s:par><text src="book.xml#t1"/></s:par>'],
])('a book past %s in its %s %s is refused before that is parsed', async (limit, version, name, end, item) => {
  const files = new Map([...filesOf(PLAN, WRITERS[version])].filter(([path]) => !path.endsWith('.mp3')));
  files.set(name, files.get(name).replace(end, item.repeat(LIMITS[limit] + 1) + end));
  const parsed = vi.spyOn(Nesting.prototype, 'start');
  await expect(read(files)).rejects.toMatchObject({ limit });
  expect(parsed.mock.calls.length).toBeLessThan(200);
});
