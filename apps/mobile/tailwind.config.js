const { palettes, radii, spacing } = require('@miqdar/design-tokens');

const mapTokens = (tokens, formatToken) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, formatToken(value, name)]),
  );

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables from the active palette.
    colors: {
      transparent: 'transparent',
      ...mapTokens(palettes.light, (_, name) => `var(--${name})`),
    },
    borderRadius: mapTokens(radii, (radius) => `${radius}px`),
    extend: { spacing: mapTokens(spacing, (size) => `${size}px`) },
  },
};
