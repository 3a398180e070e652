import sharp from 'sharp';
import { prepareStatement, queryRow } from '../database/query.js';
import { requireRecord } from '../http/errors.js';

// The letterhead's 28 x 15 mm at about 400 dpi.
const MAX_WIDTH_PIXELS = 440;
const MAX_HEIGHT_PIXELS = 240;

// Every role may read a logo, so the file must be one and not, say, a CNIC photo.
const FIND_LOGO = prepareStatement(`
  SELECT content FROM files
  WHERE business_id = $1 AND id = $2 AND content_type LIKE 'image/%'
    AND (EXISTS (SELECT FROM businesses WHERE id = $1 AND logo_file_id = $2)
      OR EXISTS (SELECT FROM agreements WHERE business_id = $1 AND logo_file_id = $2))`);

/** Returns a present or past logo at print size as a data URI, or null if the file is no logo. */
export async function loadLogoDataUri(db, businessId, fileId) {
  const file = await queryRow(db, FIND_LOGO, [businessId, fileId]);
  if (!file) return null;
  const jpeg = await sharp(file.content)
    .resize(MAX_WIDTH_PIXELS, MAX_HEIGHT_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

export async function readLogo({ pool, businessId, params }) {
  return { dataUri: requireRecord(await loadLogoDataUri(pool, businessId, params.id), 'logo') };
}
