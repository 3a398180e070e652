const mapValues = require('lodash/mapValues');
const nativewindPreset = require('nativewind/preset');
const { colors, fontFamilies, urduFontFamily } = require('./src/styles/tokens.json');

module.exports = {
  content: { relative: true, files: ['./App.js', './src/**/*.js'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  corePlugins: {
    // Android loads each weight of a bundled font as its own family, so `font-bold` sets the family.
    fontWeight: false,
    // Even when unused, these declare 51 CSS variables on every element, which slows style updates.
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
    // With these, every colour is computed from a CSS variable. `bg-ink/50` works without them.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors,
    fontFamily: mapValues(fontFamilies, (family) => [
      family,
      urduFontFamily,
      'system-ui',
      'sans-serif',
    ]),
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '24px'],
      lg: ['18px', '26px'],
      xl: ['20px', '28px'],
      '2xl': ['24px', '32px'],
      '3xl': ['32px', '40px'],
    },
    extend: {
      borderRadius: { dialog: '20px' },
      maxWidth: { dialog: '400px', form: '560px', content: '768px', wide: '1240px' },
      width: { panel: '380px' },
    },
  },
};
