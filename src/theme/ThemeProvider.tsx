import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorScheme, type ThemeColors } from './colors';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

type Props = { colorScheme: ColorScheme; children: ReactNode };

/** Supplies the colour tokens to NativeWind classes and to useThemeColors. */
export function ThemeProvider({ colorScheme, children }: Props): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useThemeColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** For props that take a colour value instead of a class: SVG, icons and animated styles. */
export function useThemeColors(): ThemeColors {
  return COLORS[useThemeColorScheme()];
}
