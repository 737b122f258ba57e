/** Colours that are the same in both schemes: the accent and everything on the scoreboard. */
const CONSTANT_COLORS = {
  accent: '#FFBE2E',
  'on-accent': '#10142E',
  'on-brand': '#FFFFFF',
  'scoreboard-start': '#1D2480',
  'scoreboard-end': '#0C1038',
  'scoreboard-control': '#FFFFFF24',
  'scoreboard-border': '#FFFFFF33',
  'on-scoreboard': '#FFFFFF',
  'on-scoreboard-secondary': '#C5CAF5',
  live: '#FF7A66',
  scrim: '#05061099',
};

const LIGHT_COLORS = {
  ...CONSTANT_COLORS,
  background: '#F5F6FB',
  card: '#FFFFFF',
  muted: '#ECEEF8',
  border: '#DEE1EE',
  outline: '#B4B9D1',
  primary: '#10142E',
  secondary: '#555B78',
  'brand-fill': '#2B34A8',
  brand: '#2B34A8',
  warning: '#7A5200',
  'warning-tint': '#FFF3D1',
  success: '#0B7A43',
  'success-tint': '#E1F6EA',
  danger: '#C2321F',
  'danger-tint': '#FDEAE6',
  bench: '#DEE1EE',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  ...CONSTANT_COLORS,
  background: '#090B1A',
  card: '#161A33',
  muted: '#222748',
  border: '#2A2F52',
  outline: '#4B5280',
  primary: '#F6F7FF',
  secondary: '#A7ADCF',
  'brand-fill': '#4D59E3',
  brand: '#A9B1FF',
  warning: '#FFC53D',
  'warning-tint': '#382E14',
  success: '#6FE3A5',
  'success-tint': '#123527',
  danger: '#FF9C8C',
  'danger-tint': '#40201F',
  bench: '#3A406B',
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
