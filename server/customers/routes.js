import {
  cnicCheckQuerySchema,
  createCustomerSchema,
  customerListQuerySchema,
  updateCustomerSchema,
} from '@qistwar/core/schemas/customer.js';
import { checkCnic } from '../people/checkCnic.js';
import { countCustomers, listCustomers } from './listCustomers.js';
import { readCustomer } from './readCustomer.js';
import { createCustomer, deleteCustomer, updateCustomer } from './saveCustomer.js';

export const customerRoutes = [
  {
    method: 'get',
    path: '/customers',
    access: 'viewAccounts',
    query: customerListQuerySchema,
    handle: listCustomers,
  },
  { method: 'get', path: '/customers/count', access: 'viewAccounts', handle: countCustomers },
  {
    method: 'get',
    path: '/customers/:id',
    access: 'viewAccounts',
    handle: (context) => readCustomer(context.pool, context, context.params.id),
  },
  {
    method: 'post',
    path: '/customers',
    access: 'editAccounts',
    status: 201,
    body: createCustomerSchema,
    handle: createCustomer,
  },
  {
    method: 'patch',
    path: '/customers/:id',
    access: 'editAccounts',
    body: updateCustomerSchema,
    handle: updateCustomer,
  },
  { method: 'delete', path: '/customers/:id', access: 'deleteRecords', handle: deleteCustomer },
  {
    method: 'get',
    path: '/cnic-check',
    access: 'editAccounts',
    query: cnicCheckQuerySchema,
    handle: checkCnic,
  },
];
