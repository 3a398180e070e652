import { blacklistSchema } from '@qistwar/core/schemas/customer.js';
import { pageQuerySchema } from '@qistwar/core/schemas/list.js';
import { listBlacklist } from './listBlacklist.js';
import { addToBlacklist, removeFromBlacklist } from './saveBlacklistEntry.js';

export const blacklistRoutes = [
  {
    method: 'get',
    path: '/blacklist',
    access: 'viewAccounts',
    query: pageQuerySchema,
    handle: listBlacklist,
  },
  {
    method: 'post',
    path: '/blacklist',
    access: 'manageBlacklist',
    status: 201,
    body: blacklistSchema,
    handle: addToBlacklist,
  },
  {
    method: 'delete',
    path: '/blacklist/:customerId',
    access: 'manageBlacklist',
    handle: removeFromBlacklist,
  },
];
