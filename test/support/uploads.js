import sharp from 'sharp';

/** Returns a sharp pipeline for a plain image; the caller chooses its format. */
export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: '#2563eb' } });
}

export function buildUploadForm(content, fileName = 'photo.jpg') {
  const form = new FormData();
  form.set('file', new Blob([content]), fileName);
  return form;
}

/** Uploads a small JPEG as `client` and returns its URL. */
export async function uploadPhoto(client) {
  const { url } = await client.post(
    '/files',
    buildUploadForm(await createImage().jpeg().toBuffer()),
  );
  return url;
}
