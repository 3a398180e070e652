import Ionicons from '@expo/vector-icons/Ionicons';
import once from 'lodash/once.js';

const FONT_FAMILY = Ionicons.getFontFamily();

// The promise rejects on a slow connection, but the browser still completes the download.
const loadFont = once(() => Ionicons.loadFont().catch(() => {}));

/** One character of the Ionicons font in a `span`, without the library's wrapper components. */
export function Glyph({ name, size, color }) {
  // Started any earlier, the download would compete with the fonts that the first screen waits for.
  loadFont();
  const codePoint = Ionicons.glyphMap[name];
  return (
    <span aria-hidden className="glyph" style={{ fontFamily: FONT_FAMILY, fontSize: size, color }}>
      {codePoint && String.fromCodePoint(codePoint)}
    </span>
  );
}
