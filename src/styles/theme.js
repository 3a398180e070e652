import tokens from './tokens.json';

/** The Tailwind theme's tokens, for icons, SVG and navigators, which take no class names. */
export const { colors, fontFamilies, urduFontFamily } = tokens;
