import type { Attributes, Nesting } from './nesting';

export type StartTag = { name: string; attributes: Attributes };

export interface RunReader {
  nesting: Nesting;
  /** Reads the run's next start tag, which lies between these offsets. */
  startTag(run: string, start: number, end: number): StartTag;
  text(text: string): void;
}

/** Tells of a mended run's text and tags in order. In such a run, a tag goes from a `<` to the next `>`. */
export function walkRun(run: string, reader: RunReader): void {
  const { nesting } = reader;
  let end = 0;
  for (let start = run.indexOf('<'); start >= 0; start = run.indexOf('<', end)) {
    if (start > end) reader.text(run.slice(end, start));
    end = run.indexOf('>', start) + 1;
    if (run[start + 1] === '/') nesting.end(run.slice(start + 2, end - 1));
    else {
      const { name, attributes } = reader.startTag(run, start, end);
      nesting.start(name, attributes, run[end - 2] === '/');
    }
  }
  if (end < run.length) reader.text(run.slice(end));
}
