import sumBy from 'lodash/sumBy.js';
import { summarizePlan } from '../schedule.js';

/** GET /dashboard. `localPayments` are this device's payments that `book.collected` lacks. */
export function readBookDashboard(book, localPayments, today) {
  const dashboard = {
    dueToday: { count: 0, amount: 0 },
    overdueTotal: 0,
    collectedToday: sumBy([book.collected, ...localPayments], ({ date, amount }) =>
      date === today ? amount : 0,
    ),
    activePlans: 0,
    hasCustomers: book.accounts.size > 0,
    pendingAmount: sumBy(localPayments, ({ isPending, amount }) => (isPending ? amount : 0)),
  };
  for (const plan of [...book.accounts.values()].flatMap((account) => account.plans)) {
    const { balance, arrears, amountDue } = summarizePlan(plan, today);
    if (amountDue > arrears) dashboard.dueToday.count += 1;
    dashboard.dueToday.amount += amountDue - arrears;
    dashboard.overdueTotal += arrears;
    if (balance > 0 && plan.status === 'active') dashboard.activePlans += 1;
  }
  return dashboard;
}
