import {
  createGuarantorSchema,
  linkGuarantorSchema,
  updateGuarantorSchema,
} from '@qistwar/core/schemas/guarantor.js';
import { searchQuerySchema } from '@qistwar/core/schemas/list.js';
import { linkGuarantor, unlinkGuarantor } from './linkGuarantor.js';
import { listGuarantors, readGuarantor } from './readGuarantors.js';
import { createGuarantor, updateGuarantor } from './saveGuarantor.js';

export const guarantorRoutes = [
  {
    method: 'get',
    path: '/guarantors',
    access: 'viewAccounts',
    query: searchQuerySchema,
    handle: listGuarantors,
  },
  {
    method: 'get',
    path: '/guarantors/:id',
    access: 'viewAccounts',
    handle: (context) => readGuarantor(context.pool, context, context.params.id),
  },
  {
    method: 'post',
    path: '/guarantors',
    access: 'editAccounts',
    status: 201,
    body: createGuarantorSchema,
    handle: createGuarantor,
  },
  {
    method: 'patch',
    path: '/guarantors/:id',
    access: 'editAccounts',
    body: updateGuarantorSchema,
    handle: updateGuarantor,
  },
  {
    method: 'post',
    path: '/customers/:id/guarantors',
    access: 'editAccounts',
    status: 201,
    body: linkGuarantorSchema,
    handle: linkGuarantor,
  },
  {
    method: 'delete',
    path: '/customers/:id/guarantors/:guarantorId',
    access: 'editAccounts',
    handle: unlinkGuarantor,
  },
];
