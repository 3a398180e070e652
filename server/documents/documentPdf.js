import { embedAssets, findLogoFileId } from '@qistwar/core/documents/embedAssets.js';
import { loadFontUri } from './loadFontUri.js';
import { loadLogoDataUri } from './logos.js';

/** Renders a document of core/documents, with its fonts and logo, and returns the PDF's bytes. */
export async function renderDocumentPdf({ pool, businessId, pdfRenderer }, html) {
  const logoDataUri = await loadLogoDataUri(pool, businessId, findLogoFileId(html));
  return pdfRenderer.renderPdf(await embedAssets(html, { loadFontUri, logoDataUri }));
}

export function sendPdf(response, baseName, content) {
  response.attachment(`${baseName}.pdf`).send(content);
}
