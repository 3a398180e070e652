import { deleteRequestSchema } from '@qistwar/core/schemas/auth.js';
import { withdrawBusinessDeletion } from './businessDeletion.js';
import { requestDeletion } from './requestDeletion.js';

const path = '/account/delete-request';

export const deletionRoutes = [
  { method: 'post', path, access: 'user', body: deleteRequestSchema, handle: requestDeletion },
  { method: 'delete', path, access: 'manageBusiness', handle: withdrawBusinessDeletion },
];
