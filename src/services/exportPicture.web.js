import { downloadUrl } from './downloadUrl.js';

/** Captures the view behind `viewRef` as a PNG and downloads it. */
export async function exportPicture(viewRef, fileName) {
  // On web, view-shot brings html2canvas, which is too large to load with the screen.
  const { captureRef } = await import('react-native-view-shot');
  downloadUrl(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), fileName);
}
