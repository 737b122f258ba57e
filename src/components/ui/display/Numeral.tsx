import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILIES, useThemeColors, type ColorToken } from '@/theme';

/** Numerals of this size and above already exceed the largest scaled body text. */
const MIN_UNSCALED_SIZE = 32;

type Props = TextProps & { size?: number; color?: ColorToken };

/** Tabular digits for times, counts and shirt numbers. */
export function Numeral({
  size = 20,
  color = 'primary',
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useThemeColors();
  const numeralStyle: TextStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES.numeral,
    fontSize: size,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    // A line height below the font's own 1.2 clips the top of the digits on iOS.
    lineHeight: Math.ceil(size * 1.2),
  };
  return (
    <Text
      maxFontSizeMultiplier={size < MIN_UNSCALED_SIZE ? 1.3 : 1}
      style={[numeralStyle, style]}
      {...textProps}
    />
  );
}
