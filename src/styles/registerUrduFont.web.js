import { Asset } from 'expo-asset';
import notoSansArabic from '../../assets/fonts/NotoSansArabic-Regular.ttf';
import { urduFontFamily } from './theme.js';

let fontFace;

/**
 * Some desktops lack Urdu letters such as ہ and ے. With `unicodeRange`, the browser does not download
 * the font until a page shows Urdu or loadUrduFont is called.
 */
export function registerUrduFont() {
  const source = `url("${Asset.fromModule(notoSansArabic).uri}")`;
  fontFace = new FontFace(urduFontFamily, source, { unicodeRange: 'U+0600-06FF', display: 'swap' });
  document.fonts.add(fontFace);
}

export function loadUrduFont() {
  // A FontFace never retries a failed download.
  if (fontFace.status === 'error') registerUrduFont();
  return fontFace.load();
}
