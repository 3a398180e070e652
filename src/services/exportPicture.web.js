import { downloadUrl } from './downloadUrl.js';

/** On web, view-shot brings html2canvas, which is too large to load with the screen. */
export const loadViewShot = () => import('react-native-view-shot');

/** Captures the view behind `viewRef` as a PNG and downloads it. */
export async function exportPicture(viewRef, fileName) {
  const { captureRef } = await loadViewShot();
  downloadUrl(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), fileName);
}
