import type { ReactElement, Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILIES, useThemeColors, type ColorToken } from '@/theme';

export const MAX_FONT_SCALE = 1.5;

const { regular, semibold, bold } = FONT_FAMILIES;

const STYLE_BY_VARIANT = {
  display: { fontFamily: bold, fontSize: 29, lineHeight: 37, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof STYLE_BY_VARIANT;

type Props = TextProps & { variant?: TextVariant; color?: ColorToken; ref?: Ref<Text> };

export function AppText({
  variant = 'body',
  color = 'primary',
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[STYLE_BY_VARIANT[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
