import {
  heldPaymentListQuerySchema,
  holdPaymentSchema,
  resolveHeldPaymentSchema,
} from '@qistwar/core/schemas/heldPayment.js';
import { holdPayment } from './holdPayment.js';
import { listHeldPayments, readHeldPayment } from './readHeldPayments.js';
import { resolveHeldPayment } from './resolveHeldPayment.js';

export const heldPaymentRoutes = [
  {
    method: 'post',
    path: '/held-payments',
    access: 'user',
    status: 201,
    body: holdPaymentSchema,
    handle: holdPayment,
  },
  {
    method: 'get',
    path: '/held-payments',
    access: 'recordCollections',
    query: heldPaymentListQuerySchema,
    handle: listHeldPayments,
  },
  {
    method: 'get',
    path: '/held-payments/:id',
    access: 'recordCollections',
    handle: (context) => readHeldPayment(context.pool, context, context.params.id),
  },
  {
    method: 'post',
    path: '/held-payments/:id/resolve',
    access: 'manageCash',
    body: resolveHeldPaymentSchema,
    handle: resolveHeldPayment,
  },
];
