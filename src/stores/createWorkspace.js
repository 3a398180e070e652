import { createPhotoUploader, uploadLocalPhotos } from '../services/photoUploads.js';
import { createQueryCache } from './createQueryCache.js';

const WRITE_TIMEOUT_MS = 30_000;

export function createWorkspace({ api, createPhotoPart }) {
  const { request } = api;
  const uploadPhoto = createPhotoUploader({ request, createPhotoPart });
  const queryCache = createQueryCache({ request, getOutboxRevision: () => 0 });

  async function saveChange({ method = 'post', path, body, label, ...axiosOptions }) {
    const uploadedBody = await uploadLocalPhotos(body, uploadPhoto);
    const record = await request({
      method,
      path,
      body: uploadedBody,
      timeout: WRITE_TIMEOUT_MS,
      ...axiosOptions,
    });
    queryCache.invalidateAll();
    return record;
  }

  return { queryCache, saveChange, open: async () => {}, close: async () => {} };
}
