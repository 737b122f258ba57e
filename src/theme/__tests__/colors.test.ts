import { COLORS } from '../colors';

const TEXT_ON_SURFACE_PAIRS = [
  ...['primary', 'secondary', 'brand', 'warning', 'success', 'danger'].flatMap((textToken) =>
    ['background', 'card', 'muted'].map((surfaceToken) => [textToken, surfaceToken]),
  ),
  ...['warning', 'success', 'danger'].flatMap((tone) =>
    [tone, 'primary', 'secondary'].map((textToken) => [textToken, `${tone}-tint`]),
  ),
  ['primary', 'bench'],
  ['on-accent', 'accent'],
  ['on-brand', 'brand-fill'],
  ['accent', 'scoreboard-start'],
  ['on-scoreboard-secondary', 'scoreboard-start'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s scheme', (colorScheme) => {
  const colors = COLORS[colorScheme];

  test.each(TEXT_ON_SURFACE_PAIRS)('%s on %s has a contrast of 4.5 or more', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
