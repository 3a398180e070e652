const UPLOAD_TIMEOUT_MS = 60_000;

export const isLocalPhoto = (value) => typeof value === 'string' && value.startsWith('data:image/');

/** Returns the names of the `…Url` fields of `body` that hold a photo not yet uploaded. */
export function listLocalPhotoFields(body) {
  return Object.keys(body ?? {}).filter((name) => name.endsWith('Url') && isLocalPhoto(body[name]));
}

/** Returns `uploadPhoto(dataUri)`, which resolves with the stored file's URL. */
export function createPhotoUploader({ request, createPhotoPart }) {
  return async function uploadPhoto(dataUri) {
    const body = new FormData();
    body.append('file', createPhotoPart(dataUri));
    const { url } = await request({
      method: 'post',
      path: '/files',
      body,
      // Without it, axios labels the body as URL-encoded on Android. The platform adds the boundary.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return url;
  };
}

/** Returns `body` with each local photo uploaded and replaced by its URL. */
export async function uploadLocalPhotos(body, uploadPhoto) {
  let uploadedBody = body;
  for (const name of listLocalPhotoFields(body)) {
    uploadedBody = { ...uploadedBody, [name]: await uploadPhoto(body[name]) };
  }
  return uploadedBody;
}
