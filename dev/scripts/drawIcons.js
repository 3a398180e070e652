// Writes the PNG files in assets/icons/. The mark is a Q whose ring is cut into installments.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = new URL('../../assets/icons/', import.meta.url);
const BRAND_COLOR = '#2563EB';
const RING_RADIUS = 23;
const STROKE_WIDTH = 12;
const GAP_WIDTH = 3;
const SEGMENT_COUNT = 5;
const TAIL_DEGREES = 45;

/** Returns the white mark, centred in a 100-unit square and scaled by `scale`. */
function drawMark(scale) {
  const gaps = Array.from({ length: SEGMENT_COUNT }, (_, index) => {
    const degrees = ((index + 0.5) * 360) / SEGMENT_COUNT;
    return `<path d="M12 0H40" stroke="#000" stroke-width="${GAP_WIDTH}" transform="rotate(${degrees})"/>`;
  });
  return `
    <mask id="mark">
      <g transform="translate(50 50) scale(${scale}) rotate(${TAIL_DEGREES})"
         fill="none" stroke="#fff" stroke-width="${STROKE_WIDTH}">
        <circle r="${RING_RADIUS}"/>
        ${gaps.join('')}
        <path d="M9 0H36" stroke-linecap="round"/>
      </g>
    </mask>
    <rect width="100" height="100" fill="#fff" mask="url(#mark)"/>`;
}

function drawTile(cornerRadius) {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${BRAND_COLOR}"/>`;
}

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, shapes: drawTile(0) + drawMark(1) },
  // Android may mask everything outside the middle 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', sizePx: 1024, shapes: drawMark(0.62) },
  { fileName: 'splash-icon.png', sizePx: 1024, shapes: drawTile(24) + drawMark(1) },
  { fileName: 'logo.png', sizePx: 144, shapes: drawTile(24) + drawMark(1) },
  { fileName: 'favicon.png', sizePx: 48, shapes: drawTile(20) + drawMark(1.15) },
];

for (const { fileName, sizePx, shapes } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).toFile(fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)));
}
