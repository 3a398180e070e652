import { getBusinessDay } from '@qistwar/core/days.js';
import { createPayment } from '../../server/payments/createPayment.js';
import { buildPaymentInput } from './inputs.js';

/**
 * Calls the handler of POST /payments, without HTTP, as the owner of `plan.shop`. `fields` change
 * the body, and `overrides` the rest of the context.
 */
export function callPaymentHandler(server, plan, fields, overrides) {
  const now = server.clock.now();
  const today = getBusinessDay(now);
  return createPayment({
    ...server.dependencies,
    businessId: plan.shop.business.id,
    member: plan.shop.owner.member,
    now,
    today,
    body: buildPaymentInput({ planId: plan.id, amount: 1000, date: today, ...fields }),
    ...overrides,
  });
}
