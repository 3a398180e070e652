import { requestApi } from './api.js';
import { createPhotoPart } from './photoPart';
import { createPhotoUploader } from './photoUploads.js';

/** Uploads a JPEG data URI and resolves with its `/api/files/…` URL. */
export const uploadPhoto = createPhotoUploader({ request: requestApi, createPhotoPart });
