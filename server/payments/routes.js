import {
  createPaymentSchema,
  deletePaymentSchema,
  paymentListQuerySchema,
} from '@qistwar/core/schemas/payment.js';
import { createPayment } from './createPayment.js';
import { deletePayment } from './deletePayment.js';
import { listPayments } from './listPayments.js';
import { readPayment } from './readPayment.js';

export const paymentRoutes = [
  {
    method: 'get',
    path: '/payments',
    access: 'viewAccounts',
    query: paymentListQuerySchema,
    handle: listPayments,
  },
  {
    method: 'get',
    path: '/payments/:id',
    access: 'viewAccounts',
    handle: (context) => readPayment(context.pool, context, context.params.id),
  },
  {
    method: 'post',
    path: '/payments',
    access: 'recordCollections',
    status: 201,
    body: createPaymentSchema,
    handle: createPayment,
  },
  {
    method: 'delete',
    path: '/payments/:id',
    access: 'deleteRecords',
    body: deletePaymentSchema,
    handle: deletePayment,
  },
];
