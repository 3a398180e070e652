import { addPaymentsToCachedPlan } from '@qistwar/core/book/cachedDetails.js';
import { readBookPlan } from '@qistwar/core/book/details.js';
import { listBookPlans } from '@qistwar/core/book/planList.js';
import { planListQuerySchema } from '@qistwar/core/schemas/plan.js';

export const planReaders = [
  {
    path: '/plans',
    query: planListQuerySchema,
    read: ({ book, query }) => listBookPlans(book, query),
  },
  {
    path: '/plans/:id',
    read: ({ book, params, today, cached }) => readBookPlan(book, params.id, today, cached),
    readCached: ({ cached, localRecords, today }) =>
      addPaymentsToCachedPlan(cached, localRecords.payment, today),
  },
];
