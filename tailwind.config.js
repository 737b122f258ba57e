const { COLORS } = require('./src/theme/colors');

const tokenColors = Object.keys(COLORS.light).map((token) => [token, `var(--color-${token})`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/components/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(tokenColors) },
    extend: {
      borderRadius: { control: '13px', tile: '14px', card: '22px', sheet: '28px' },
      maxWidth: { content: '640px' },
    },
  },
};
