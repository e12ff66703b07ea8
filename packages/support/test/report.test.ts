import { expect, test, vi } from 'vitest';
import { isDiskFull, report, reporting, unescaped } from '../src';

function logOf(act) {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  act();
  const log = warn.mock.calls.join('\n');
  warn.mockRestore();
  return log;
}

function thrownBy(act) {
  try {
    act();
  } catch (error) {
    return error;
  }
}

test('a report names the task, each cause with its code, and where it was thrown', () => {
  const cause = Object.assign(new Error('database or disk is full'), { code: 'ERR_SQLITE' });
  const log = logOf(() => expect(reporting('Saving', 7)(new Error('Rejected', { cause }))).toBe(7));
  expect(log).toMatch(/^Saving failed. Error: Rejected\n\s+at .*report\.test/);
  expect(log).toContain('Caused by Error (ERR_SQLITE): database or disk is full');
});

test.each([
  [new Error('The file “a.mp3” couldn’t be opened: no such file.'), 'The file … couldn’t be opened: no such file.'],
  [new Error('near "x": syntax error'), 'near …: syntax error'],
  ['disk I/O error', 'disk I/O error'],
])('a report keeps the reason of %s', (error, words) => expect(logOf(() => report('Reading', error))).toContain(words));

test.each([
  ['a request', Object.assign(new Error('Network Error'), { config: { data: '<password>secret</password>' } })],
  ['an account in an address', new Error('Cannot fetch https://ann:se@secret@host.invalid/a.mp3')],
  ['a query', new Error('Cannot fetch https://host.invalid/a.mp3?key=secret')],
  ['a quotation', new Error('Bad tag. Context: "It was\n  at secret')],
  ['markup', new Error('Unexpected <p>secret</p>')],
  ['JSON', thrownBy(() => JSON.parse('secret'))],
  ['a pattern', thrownBy(() => new RegExp('secret('))],
  ['a quotation with another inside', new Error('Bad tag in "He said "secret" twice" at line 3')],
  ['a quotation in a thrown string', 'Cannot read "secret"'],
])('a report leaves out %s', (_, error) => {
  const log = logOf(() => report('Reading', new Error('Outer', { cause: error })));
  expect(log).toContain('Caused by');
  expect(log).not.toContain('secret');
});

test.each([
  ['QuotaExceededError', Infinity, true],
  ['ENOSPC', Infinity, true],
  ['database or disk is full', Infinity, true],
  ['I/O error', 1000, true],
  ['I/O error', 2 ** 30, false],
])('%s with %d bytes free is a full disk: %s', (message, free, full) => {
  expect(isDiskFull(new Error(message), free)).toBe(full);
});

test('escapes are decoded, unless the text was never escaped', () => {
  expect(['a%20b', '100% a%20b'].map(unescaped)).toEqual(['a b', '100% a%20b']);
});
