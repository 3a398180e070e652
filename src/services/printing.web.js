import { saveFile } from './saveFile';

const FRAME_ID = 'print-frame';

function loadHiddenFrame(html) {
  // The last frame stays until now, because print() returns before some browsers have read it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.sandbox = 'allow-same-origin allow-modals';
  // Firefox prints a blank page for a frame with display: none.
  frame.style = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

/** Prints from a frame, because expo-print on web prints the whole portal page. */
export async function printDocument({ html }) {
  const frame = await loadHiddenFrame(html);
  // A font that cannot be fetched offline must not stop a receipt from printing.
  await Promise.allSettled([...frame.contentDocument.fonts].map((font) => font.load()));
  frame.contentWindow.print();
}

/** Downloads the PDF that the server renders at `pdfUrl`. */
export function exportPdf({ pdfUrl, fileName }) {
  return saveFile({ path: pdfUrl.replace(/^\/api/, ''), fileName });
}
