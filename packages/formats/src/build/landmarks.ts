import type { Heading, Page, Position, TextSegment } from '@daisy-player/book';

/** A heading or page, at a position that the builder's `mark` gave. */
export interface Target {
  label: string;
  level?: number;
  at: Position;
}

const byPosition = (a: Position, b: Position) => a.bookMs - b.bookMs || a.bookChar - b.bookChar;

/** Makes the rows of headings and pages, and tells each heading and sentence which page it is on. */
export function placeLandmarks(
  headingTargets: Target[],
  pageTargets: Target[],
  segments: TextSegment[],
): { headings: Heading[]; pages: Page[] } {
  const pages: Page[] = pageTargets
    .filter(({ label }) => label)
    .map(({ label, at }, order) => ({ ...at, order, label }));
  const inOrder = [...pages].sort(byPosition);
  const labelPages = <Row extends Position & { page: string | null }>(
    rows: Row[],
    isPast: (page: Page, row: Row) => boolean,
  ) => {
    let next = 0;
    for (const row of rows) {
      for (let page = inOrder[next]; page && !isPast(page, row); page = inOrder[next]) next++;
      row.page = inOrder[next - 1]?.label ?? null;
    }
  };
  const headings = headingTargets
    .filter(({ label }) => label)
    .map(({ label, level = 1, at }, order) => ({ ...at, order, level: Math.min(6, level), label, page: null }));
  labelPages([...headings].sort(byPosition), (page, heading) => byPosition(page, heading) > 0);
  labelPages(segments, (page, segment) => page.bookChar > segment.bookChar);
  return { headings, pages };
}
