import { createFieldError } from '@qistwar/core/errors.js';
import sharp from 'sharp';

const MAX_INPUT_MEGAPIXELS = 50;
const MAX_STORED_SIDE_PIXELS = 2400;
const PDF_SIGNATURE = '%PDF-';

// Only these decoders see untrusted bytes; libvips would otherwise also parse SVG, TIFF and HEIF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each image is processed once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Re-encoding drops all metadata, such as the GPS position, and anything appended to the image. */
async function reencodeImage(buffer) {
  const { data, info } = await sharp(buffer, { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6 })
    .autoOrient()
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer({ resolveWithObject: true });
  return { contentType: `image/${info.format}`, content: data };
}

/** Returns `{ contentType, content }` to store. The type comes from the bytes, not from the client. */
export async function sanitizeUpload(buffer) {
  if (buffer.toString('latin1', 0, PDF_SIGNATURE.length) === PDF_SIGNATURE) {
    return { contentType: 'application/pdf', content: buffer };
  }
  try {
    return await reencodeImage(buffer);
  } catch (error) {
    const message = error.message.includes('pixel limit')
      ? `This photo is larger than ${MAX_INPUT_MEGAPIXELS} megapixels.`
      : 'This file is not a readable photo (JPEG, PNG or WebP) or PDF.';
    throw createFieldError('unreadable_file', 'file', message);
  }
}
