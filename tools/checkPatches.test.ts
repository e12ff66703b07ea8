import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { expect, test } from 'vitest';
import { patchedNativeFiles, syntaxErrors } from './checkPatches';

const paths = patchedNativeFiles().map(({ path }) => path);

test('the patches are read in all four languages', () => {
  expect(new Set(paths.map((path) => extname(path)))).toEqual(new Set(['.swift', '.kt', '.java', '.m']));
});

test.each(paths)('%s parses, and would not with a bracket removed', async (path) => {
  const source = readFileSync(path, 'utf8');
  expect(await syntaxErrors(path, source)).toEqual([]);
  const closers = Array.from(source.matchAll(/^ *[})]/gm), (match) => match.index + match[0].length - 1);
  for (const at of [closers[0], closers[closers.length >> 1], closers.at(-1)])
    expect(await syntaxErrors(path, source.slice(0, at) + source.slice(at + 1))).not.toEqual([]);
});
