import { useWindowDimensions } from 'react-native';

/** The `fontSize` for a size in points. The phone applies the listener's text scale itself. */
export function fontSizeFor(points: number, _maxScale?: number): number {
  return points;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
