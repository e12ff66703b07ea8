import { expect, test } from 'vitest';
import { PALETTES } from '@/utils/theme';

function luminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [dark, light] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const GROUNDS = ['background', 'surface', 'tint'];
const PAIRS = [
  ...['text', 'secondaryText', 'accent', 'error', 'success'].flatMap((ink) =>
    GROUNDS.map((ground) => [ink, ground, 4.5]),
  ),
  ...GROUNDS.map((ground) => ['outline', ground, 3]),
  ['onAccent', 'accent', 4.5],
];

test.each(Object.entries(PALETTES))('in %s, text has a contrast of 4.5 and outlines of 3', (_, palette) => {
  expect(PAIRS.filter(([ink, ground, least]) => contrast(palette[ink], palette[ground]) < least)).toEqual([]);
});
