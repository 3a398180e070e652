import { randomUUID } from 'node:crypto';
import { accountRoutes } from './accountRoutes.js';
import { authRoutes } from './authRoutes.js';
import { collectionRoutes } from './collectionRoutes.js';
import { customerRoutes } from './customerRoutes.js';
import { planRoutes } from './planRoutes.js';
import { recoveryRoutes } from './recoveryRoutes.js';
import { reportRoutes } from './reportRoutes.js';

export const BUILT_IN_ROUTES = [
  ...authRoutes,
  ...accountRoutes,
  ...customerRoutes,
  ...planRoutes,
  ...collectionRoutes,
  ...recoveryRoutes,
  ...reportRoutes,
  {
    method: 'post',
    path: '/files',
    access: 'editAccounts',
    status: 201,
    handle: () => ({ url: `/api/files/${randomUUID()}` }),
  },
  // Every read replays its plans for today, so there is no stored status to update.
  {
    method: 'post',
    path: '/sync/overdue-check',
    access: 'viewAccounts',
    handle: ({ today }) => ({ today }),
  },
];
