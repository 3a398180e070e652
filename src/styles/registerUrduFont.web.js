import { Asset } from 'expo-asset';
import notoSansArabic from '../../assets/fonts/NotoSansArabic-Regular.ttf';
import { urduFontFamily } from './theme.js';

/**
 * Some desktops lack Urdu letters such as ہ and ے. With `unicodeRange`, the browser downloads the
 * font only when a page shows Urdu.
 */
export function registerUrduFont() {
  const source = `url("${Asset.fromModule(notoSansArabic).uri}")`;
  document.fonts.add(
    new FontFace(urduFontFamily, source, { unicodeRange: 'U+0600-06FF', display: 'swap' }),
  );
}
