import { randomUUID } from 'node:crypto';
import { addDays } from '@qistwar/core/days.js';
import range from 'lodash/range.js';
import { getCyclicItem } from './people.js';

const COLLECTORS = [
  { login: 'recovery', method: 'cash' },
  { login: 'owner', method: 'cash' },
  { login: 'staff', method: 'cash' },
  { login: 'recovery', method: 'mobile_wallet' },
  { login: 'recovery', method: 'cash' },
  { login: 'owner', method: 'bank_transfer' },
  { login: 'staff', method: 'cash' },
];

/** Schedules the payments of `account.scenario`. `getDueDate(seq)` is an installment's due date. */
export function schedulePayments(shop, { account, index, getDueDate }) {
  const { paidCount, daysLate = 0, hasPartialPayment } = account.scenario;

  function schedulePayment(seq, share) {
    const date = addDays(getDueDate(seq), daysLate);
    const { login, method } = getCyclicItem(COLLECTORS, index + seq);
    shop.schedule(date, () =>
      shop.request(login, 'POST', '/payments', {
        clientId: randomUUID(),
        planId: account.plan.id,
        amount: account.plan.installmentAmount * share,
        date,
        method,
        reference: method === 'cash' ? undefined : `TX${4_810_000 + index * 100 + seq}`,
      }),
    );
  }

  for (const seq of range(1, paidCount + 1)) schedulePayment(seq, 1);
  if (hasPartialPayment) schedulePayment(paidCount + 1, 0.5);
}
