const defaultTheme = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');
const { PALETTES } = require('./src/shared/ui/theme/palette');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createColorVariables(palette) {
  return mapEntries(palette, ([token, hexColor]) => [
    `--${token}`,
    hexColor
      .match(/\w\w/g)
      .map(channel => parseInt(channel, 16))
      .join(' '),
  ]);
}

// Only text is sized in rem, so that only text follows the font scale.
function convertToPixels(scale) {
  return mapEntries(scale, ([name, size]) => [
    name,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  // Each weight is a font file, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    spacing: convertToPixels(defaultTheme.spacing),
    borderRadius: convertToPixels(defaultTheme.borderRadius),
    colors: {
      transparent: 'transparent',
      ...mapEntries(PALETTES.light, ([token]) => [
        token,
        `rgb(var(--${token}) / <alpha-value>)`,
      ]),
    },
    fontSize: {
      xs: ['0.75rem', '1.125rem'],
      sm: ['0.875rem', '1.375rem'],
      base: ['1rem', '1.5625rem'],
      lg: ['1.125rem', '1.75rem'],
      '2xl': ['1.5rem', '2rem'],
      '3xl': ['1.875rem', '2.375rem'],
      // A line height pushes single-line input text off centre on iOS.
      input: '1rem',
      // Question text and its furigana, named by the size of the text in points.
      'reading-15': ['0.9375rem', '1.625rem'],
      'reading-17': ['1.0625rem', '1.8125rem'],
      'reading-20': ['1.25rem', '2.125rem'],
      'reading-23': ['1.4375rem', '2.375rem'],
      'ruby-15': ['0.5rem', '0.625rem'],
      'ruby-17': ['0.53125rem', '0.6875rem'],
      'ruby-20': ['0.625rem', '0.75rem'],
      'ruby-23': ['0.71875rem', '0.875rem'],
    },
    extend: {
      fontFamily: {
        regular: ['BIZUDPGothic-Regular'],
        bold: ['BIZUDPGothic-Bold'],
      },
      maxWidth: { column: '680px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(PALETTES.dark),
        },
      }),
    ),
  ],
};
