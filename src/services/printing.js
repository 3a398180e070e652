import { printAsync, printToFileAsync } from 'expo-print';
import { shareTemporaryFile } from './shareFile.js';

// expo-print measures in points and defaults to US Letter.
const A4_PORTRAIT = { width: 595, height: 842 };
const A4_LANDSCAPE = { width: 842, height: 595 };
// Without this, the phone's font size setting would also enlarge the text on paper.
const TEXT_ZOOM_PERCENT = 100;

/** Opens the system's print dialog for `html`, which must have its assets embedded. */
export function printDocument({ html, isLandscape }) {
  const orientation = isLandscape ? 'landscape' : 'portrait';
  return printAsync({ html, orientation, textZoom: TEXT_ZOOM_PERCENT });
}

/** Renders `html` as an A4 PDF on the phone, which needs no connection, and shares it. */
export async function exportPdf({ html, isLandscape, fileName }) {
  const pageSize = isLandscape ? A4_LANDSCAPE : A4_PORTRAIT;
  const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: TEXT_ZOOM_PERCENT });
  await shareTemporaryFile({ uri, fileName });
}
