const UNIT_MS: Record<string, number> = { h: 3_600_000, min: 60_000, s: 1000, ms: 1 };
const CLOCK = /^\s*(?:npt\s*=\s*)?(?:(?:(\d+):)?(\d+):)?(\d*[.,]?\d+|\d+\.)\s*(h|min|s|ms)?\s*$/i;

let last: { value: string; ms: number | null } = { value: '', ms: null };

/** A SMIL clock value in unrounded milliseconds, or null if it is none. Either standard's forms turn up in both. */
export function parseClock(value: string | undefined): number | null {
  if (value === undefined) return null;
  // A clip nearly always begins where the one before it ended.
  if (value !== last.value) last = { value, ms: readClock(value) };
  return last.ms;
}

function readClock(value: string): number | null {
  const match = CLOCK.exec(value);
  if (!match) return null;
  const count = Number(match[3]?.replace(',', '.'));
  const unit = UNIT_MS[match[4]?.toLowerCase() ?? 's'] ?? 1000;
  return Number(match[1] ?? 0) * 3_600_000 + Number(match[2] ?? 0) * 60_000 + count * unit;
}
