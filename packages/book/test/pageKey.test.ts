import { expect, test } from 'vitest';
import { pageKey } from '../src';

test.each([
  ['xii', 'XII'],
  ['a3', 'A-3'],
  ['7', 'Page 007'],
  ['12', '١٢'],
  ['12', '१२'],
  ['12', '１２'],
  [' 4 ', '[4]'],
])('typing %s finds the page %s', (typed, printed) => expect(pageKey(typed)).toBe(pageKey(printed)));

test.each([
  ['12', '1-2'],
  ['110', '1.10'],
  ['1', '10'],
  ['*', '†'],
])('typing %s does not find the page %s', (typed, printed) => expect(pageKey(typed)).not.toBe(pageKey(printed)));
