import { changesQuerySchema } from '@qistwar/core/schemas/sync.js';
import { pollChanges } from './pollChanges.js';

export const syncRoutes = [
  {
    method: 'get',
    path: '/sync/changes',
    access: 'viewAccounts',
    query: changesQuerySchema,
    handle: pollChanges,
  },
];
