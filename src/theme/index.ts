export type { ColorToken } from './colors';
export { FONT_ASSETS, FONT_FAMILIES } from './fonts';
export { ThemeProvider, useThemeColors, useThemeColorScheme } from './ThemeProvider';
