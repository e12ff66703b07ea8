import { Text, type TextProps } from 'react-native';
import { usePalette } from '@/hooks/useTheme';
import { fontSizeFor } from '@/services/accessibility/textSize';
import { TYPE, type Palette } from '@/utils/theme';

export const LINE_HEIGHT = 1.35;

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  color?: keyof Palette;
  strong?: boolean;
  centred?: boolean;
  /** Limits the text scale, for words whose room is fixed. */
  maxScale?: number;
}

/** All text in the app. It follows the listener's text size and is never cut to a number of lines. */
export function Words({ size = 'body', color = 'text', strong, centred, maxScale, style, ...rest }: Props) {
  const fontSize = fontSizeFor(TYPE[size], maxScale);
  const base = {
    color: usePalette()[color],
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    fontWeight: strong ? '600' : '400',
    textAlign: centred ? 'center' : 'auto',
  } as const;
  return <Text maxFontSizeMultiplier={maxScale} style={[base, style]} {...rest} />;
}
