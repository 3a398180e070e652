import { createBusinessSchema, updateBusinessSchema } from '@qistwar/core/schemas/business.js';
import { createBusiness } from './createBusiness.js';
import { loadBusiness } from './loadBusiness.js';
import { updateBusiness } from './updateBusiness.js';

export const businessRoutes = [
  {
    method: 'post',
    path: '/business',
    access: 'user',
    status: 201,
    body: createBusinessSchema,
    handle: createBusiness,
  },
  {
    method: 'get',
    path: '/business',
    access: 'viewAccounts',
    handle: ({ pool, businessId }) => loadBusiness(pool, businessId),
  },
  {
    method: 'patch',
    path: '/business',
    access: 'manageBusiness',
    body: updateBusinessSchema,
    handle: updateBusiness,
  },
];
