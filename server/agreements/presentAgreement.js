import { buildFileUrl } from '../files/fileUrl.js';

export function presentAgreement({ id, planId, number, signedAt, signedPhotoFileId, generatedAt }) {
  return {
    id,
    planId,
    number,
    pdfUrl: `/api/agreements/${id}/pdf`,
    signed: signedAt !== null,
    signedAt,
    signedPhotoUrl: buildFileUrl(signedPhotoFileId),
    generatedAt,
  };
}
