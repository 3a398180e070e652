import { printAsync, printToFileAsync } from 'expo-print';
import { shareTemporaryFile } from './shareFile.js';

// expo-print measures in points and defaults to US Letter.
const A4_SIZE = { width: 595, height: 842 };
// Without this, the phone's font size setting would also enlarge the text on paper.
const TEXT_ZOOM_PERCENT = 100;

/** Opens the system's print dialog for `html`, which must have its assets embedded. */
export function printDocument({ html }) {
  return printAsync({ html, textZoom: TEXT_ZOOM_PERCENT });
}

/** Renders `html` as an A4 PDF on the phone, which needs no connection, and shares it. */
export async function exportPdf({ html, fileName }) {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE, textZoom: TEXT_ZOOM_PERCENT });
  await shareTemporaryFile({ uri, fileName });
}
