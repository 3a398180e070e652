import { paymentFilterSchema, reportRangeSchema } from '@qistwar/core/schemas/report.js';
import { loadCollectionTotal } from './loadCollectionTotal.js';
import { loadReport } from './loadReport.js';

const access = 'viewAccounts';

export const reportRoutes = [
  { method: 'get', path: '/reports', access, query: reportRangeSchema, handle: loadReport },
  {
    method: 'get',
    path: '/reports/collections',
    access,
    query: paymentFilterSchema,
    handle: loadCollectionTotal,
  },
];
