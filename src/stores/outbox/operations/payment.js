import { findAccountOfPlan } from '@qistwar/core/book/details.js';
import { addPaymentToAccount } from '@qistwar/core/book/localChanges.js';
import { formatRupees } from '@qistwar/core/money.js';
import { createPaymentSchema } from '@qistwar/core/schemas/payment.js';

export const paymentOperation = {
  op: 'payment',
  path: '/payments',
  holdPath: '/held-payments',
  schema: createPaymentSchema,
  icon: 'cash-outline',
  describe: ({ amount }) => `Payment of ${formatRupees(amount)}`,
  getAuthorFields: (member) => ({ receivedBy: member.id, receivedByName: member.name }),
  applyToBook(book, payment) {
    const account = findAccountOfPlan(book, payment.planId);
    return account && addPaymentToAccount(account, payment);
  },
};
