import { t } from '.';

/** What the eye reads, and what the ear hears, of one value. */
export interface Worded {
  shown: string;
  spoken: string;
}

export function sameWords(words: string): Worded {
  return { shown: words, spoken: words };
}

function splitTime(ms: number) {
  const whole = Math.floor(Math.max(0, ms) / 1000);
  return { hours: Math.floor(whole / 3600), minutes: Math.floor(whole / 60) % 60, seconds: whole % 60 };
}

/** `05:00` or `1:05:00`. */
export function shownTime(ms: number): string {
  const { hours, minutes, seconds } = splitTime(ms);
  const tail = [minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${tail}` : tail;
}

/** `1 hour 5 minutes`. */
export function spokenTime(ms: number): string {
  const time = splitTime(ms);
  const units = (['hours', 'minutes', 'seconds'] as const).filter((unit) => time[unit] > 0);
  if (units.length === 0) return t('common.seconds', { count: 0 });
  return units.map((unit) => t(`common.${unit}`, { count: time[unit] })).join(' ');
}

/** Rounded down, so that only a finished book has 100. */
export function wholePercent(percent: number): number {
  return Math.floor(percent);
}

export function describePercent(percent: number): Worded {
  const value = wholePercent(percent);
  return { shown: t('common.percentShort', { value }), spoken: t('common.percent', { value }) };
}

export function describeSpeed(value: number): Worded {
  return { shown: t('common.speedShort', { value }), spoken: t('common.speed', { value }) };
}

export function shownSize(bytes: number): string {
  const inUnitsOf = (unit: number) => Math.round((10 * bytes) / unit) / 10;
  if (bytes >= 2 ** 30) return t('common.gigabytes', { value: inUnitsOf(2 ** 30) });
  if (bytes >= 2 ** 20) return t('common.megabytes', { value: inUnitsOf(2 ** 20) });
  return t('common.kilobytes', { value: Math.ceil(bytes / 1024) });
}

/** Joins the parts that exist. */
export function listOf(parts: (string | null | undefined | false)[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}

/** Cuts a text after the last whole word that fits, or inside a word that takes up most of the room. */
export function shortened(text: string, maxLength: number): string {
  const signs = Array.from(text);
  if (signs.length <= maxLength) return text;
  const head = signs.slice(0, maxLength).join('');
  const space = head.lastIndexOf(' ');
  return `${space > maxLength / 2 ? head.slice(0, space) : signs.slice(0, maxLength - 1).join('')}…`;
}
