const UNIT_MS: Record<string, number> = { h: 3_600_000, min: 60_000, s: 1000, ms: 1 };
const CLOCK = /^\s*(?:npt\s*=\s*)?(?:(?:(\d+):)?(\d+):)?(\d*[.,]?\d+|\d+\.)\s*(h|min|s|ms)?\s*$/i;

/** By far the commonest form. */
const SECONDS = /^(?:npt=)?\d+\.\d+s$/;

/** A SMIL clock value in unrounded milliseconds, or null if it is none. Either standard's forms turn up in both. */
export function parseClock(value: string): number | null {
  if (SECONDS.test(value)) return Number(value.slice(value[0] === 'n' ? 'npt='.length : 0, -1)) * 1000;
  const match = CLOCK.exec(value);
  if (!match) return null;
  const count = Number(match[3]?.replace(',', '.'));
  const unit = UNIT_MS[match[4]?.toLowerCase() ?? 's'] ?? 1000;
  return Number(match[1] ?? 0) * 3_600_000 + Number(match[2] ?? 0) * 60_000 + count * unit;
}
