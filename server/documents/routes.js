import { renderDocumentPdf, sendPdf } from './documentPdf.js';
import { readLogo } from './logos.js';
import { readClearanceLetter, readStatement } from './readDocuments.js';

function createPdfHandler(readDocument, baseName) {
  return async (context) => {
    const { html } = await readDocument(context);
    sendPdf(context.response, baseName, await renderDocumentPdf(context, html));
  };
}

const sendStatementPdf = createPdfHandler(readStatement, 'statement');
const sendClearanceLetterPdf = createPdfHandler(readClearanceLetter, 'clearance-letter');
const access = 'viewAccounts';

export const documentRoutes = [
  { method: 'get', path: '/customers/:id/statement', access, handle: readStatement },
  { method: 'get', path: '/customers/:id/statement/pdf', access, handle: sendStatementPdf },
  { method: 'get', path: '/plans/:id/clearance-letter', access, handle: readClearanceLetter },
  {
    method: 'get',
    path: '/plans/:id/clearance-letter/pdf',
    access,
    handle: sendClearanceLetterPdf,
  },
  { method: 'get', path: '/logos/:id', access, handle: readLogo },
];
