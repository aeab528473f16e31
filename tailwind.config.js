const { kebabCase } = require('es-toolkit');
const { corners, palettes, typeScale } = require('./constants/theme');

const colorNames = Object.keys(palettes.light).map(kebabCase);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./{app,components,hooks}/**/*.{ts,tsx}', './dev/*/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // React Native brings its own reset, and Tailwind's would grey out empty fields.
    preflight: false,
    // With these on, every coloured view sets a variable, which costs it a context on a phone.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
    // NativeWind drops Tailwind's own on a phone, so `tabular-nums` is defined below.
    fontVariantNumeric: false,
  },
  plugins: [
    ({ addUtilities }) =>
      addUtilities({
        '.tabular-nums': {
          'font-variant-numeric': 'tabular-nums',
          '-rn-font-variant': 'tabular-nums',
        },
      }),
  ],
  theme: {
    // In place of Tailwind's palette, so that only tokens exist. ThemeScope sets the variables.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        colorNames.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    extend: { borderRadius: corners, fontSize: typeScale },
  },
};
