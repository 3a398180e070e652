import {
  areaAssignmentSchema,
  customerAssignmentSchema,
  roundQuerySchema,
} from '@qistwar/core/schemas/recovery.js';
import { assignArea, assignCustomer } from './assignCustomers.js';
import { listAreas, loadRoundFilters } from './listAreas.js';
import { loadRound } from './loadRound.js';

export const roundRoutes = [
  {
    method: 'get',
    path: '/round',
    access: 'viewAccounts',
    query: roundQuerySchema,
    handle: loadRound,
  },
  { method: 'get', path: '/round/filters', access: 'viewAccounts', handle: loadRoundFilters },
  { method: 'get', path: '/areas', access: 'assignCustomers', handle: listAreas },
  {
    method: 'post',
    path: '/areas/assign',
    access: 'assignCustomers',
    body: areaAssignmentSchema,
    handle: assignArea,
  },
  {
    method: 'post',
    path: '/customers/:id/assign',
    access: 'assignCustomers',
    body: customerAssignmentSchema,
    handle: assignCustomer,
  },
];
