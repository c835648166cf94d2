const palette = require('./constants/palette.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'components', 'features', 'dev/panel'].map(
    (directory) => `${__dirname}/${directory}/**/*.{ts,tsx}`,
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeRoot sets these variables for the current color scheme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palette.light).map((token) => [token, `var(--${token})`])),
    },
    // Android cannot synthesize weights of a bundled font, so each weight is its own family.
    // On phones, NativeWind's preset replaces families named `sans` or `serif` with system fonts.
    fontFamily: {
      heading: 'PlayfairDisplay_600SemiBold',
      body: 'Outfit_400Regular',
      'body-medium': 'Outfit_500Medium',
      'body-semibold': 'Outfit_600SemiBold',
    },
    extend: {
      borderRadius: { badge: '14px', field: '18px', card: '24px', sheet: '32px' },
      spacing: { gutter: '20px', section: '22px' },
    },
  },
};
