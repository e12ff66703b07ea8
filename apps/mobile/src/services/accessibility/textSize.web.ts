// The browser's text size setting is the twin of the phone's text scale.
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function fontSizeFor(points: number, maxScale = Infinity): number {
  return points * Math.min(SCALE, maxScale);
}

export function useTextScale(): number {
  return SCALE;
}
