import { agreementListQuerySchema, signAgreementSchema } from '@qistwar/core/schemas/agreement.js';
import { listAgreements, readAgreement, readAgreementHtml } from './readAgreements.js';
import { refreshAgreement } from './refreshAgreement.js';
import { sendAgreementPdf } from './sendAgreementPdf.js';
import { signAgreement } from './signAgreement.js';

const access = 'viewSensitiveData';

export const agreementRoutes = [
  {
    method: 'get',
    path: '/agreements',
    access,
    query: agreementListQuerySchema,
    handle: listAgreements,
  },
  { method: 'get', path: '/agreements/:id', access, handle: readAgreement },
  { method: 'get', path: '/agreements/:id/html', access, handle: readAgreementHtml },
  { method: 'get', path: '/agreements/:id/pdf', access, handle: sendAgreementPdf },
  {
    method: 'post',
    path: '/agreements/:id/sign',
    access: 'editAccounts',
    body: signAgreementSchema,
    handle: signAgreement,
  },
  {
    method: 'post',
    path: '/agreements/:id/refresh',
    access: 'editAccounts',
    handle: refreshAgreement,
  },
];
