import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { PALETTES, type Palette } from '@/utils/theme';

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a component's styles once for light and once for dark, and gives the hook that picks between them. */
export function themed<const Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(PALETTES.light)), dark: StyleSheet.create(build(PALETTES.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
