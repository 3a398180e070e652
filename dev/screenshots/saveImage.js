import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { PIXEL_RATIO } from './createRecorder.js';

const OUTPUT_DIRECTORY = new URL('../../docs/images/', import.meta.url);
// The screens are flat colours, so an undithered palette loses little and is much smaller.
const PNG_OPTIONS = { palette: true, dither: 0 };
const FRAME_STYLES = `
  body { display: inline-flex; align-items: center; gap: 28px; margin: 0; padding: 28px; background: #EFF6FF; }
  .phone { border: 8px solid #1F2937; border-radius: 28px; }
  .desktop { border: 8px solid #1F2937; border-radius: 18px; }
`;

function renderScreenshot({ device, png }) {
  const source = `data:image/png;base64,${png.toString('base64')}`;
  return `<img class="${device}" srcset="${source} ${PIXEL_RATIO}x">`;
}

/** Writes `screenshots`, framed and side by side, to one PNG file. Returns its size in bytes. */
export async function saveImage(browser, imageName, screenshots) {
  const page = await browser.newPage({ deviceScaleFactor: PIXEL_RATIO });
  const images = screenshots.map(renderScreenshot).join('');
  await page.setContent(`<!doctype html><style>${FRAME_STYLES}</style>${images}`);
  const png = await page.locator('body').screenshot();
  await page.close();

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const outputPath = fileURLToPath(new URL(`${imageName}.png`, OUTPUT_DIRECTORY));
  const { size } = await sharp(png).png(PNG_OPTIONS).toFile(outputPath);
  return size;
}
