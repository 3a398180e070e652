import { randomUUID } from 'node:crypto';
import { addDays, addMonths, getDayOfMonth } from '@qistwar/core/days.js';
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import round from 'lodash/round.js';
import { ENDINGS } from './endings.js';
import { schedulePayments } from './payments.js';
import {
  buildCustomer,
  buildGuarantor,
  CUSTOMER_COUNT,
  getCyclicItem,
  GUARANTOR_COUNT,
} from './people.js';
import { buildProduct } from './products.js';
import { FIRST_PLAN_SCENARIOS, SECOND_PLAN_SCENARIOS } from './scenarios.js';

const ADVANCE_SHARE = 0.2;
const MARKUP_PER_MONTH = 0.025;
const ENDING_DELAY_DAYS = 3;

function buildTerms(cashPrice, months) {
  const advance = round(cashPrice * ADVANCE_SHARE, -3);
  const installmentTotal = (cashPrice - advance) * (1 + MARKUP_PER_MONTH * months);
  return { advance, months, installmentAmount: round(installmentTotal / months, -2) };
}

/**
 * Schedules every sale with its payments, and adds `{ scenario, customer, plan }` to
 * `shop.accounts`. `customer` and `plan` are set when the sale's event runs.
 */
export function scheduleAccounts(shop) {
  const createCustomerOnce = memoize((index) =>
    shop.request('staff', 'POST', '/customers', {
      clientId: randomUUID(),
      ...buildCustomer(index),
    }),
  );
  const createGuarantorOnce = memoize((index) =>
    shop.request('staff', 'POST', '/guarantors', buildGuarantor(index)),
  );

  function scheduleAccount(scenario, customerIndex) {
    const index = shop.accounts.length;
    const account = { scenario };
    shop.accounts.push(account);

    const latestDueDate = addDays(shop.today, -scenario.daysAgo);
    const getDueDate = (seq) => addMonths(latestDueDate, seq - scenario.dueCount);
    const product = buildProduct(index);
    const guarantorIndexes = product.category === 'motorcycle' ? [index, index + 5] : [index];

    // The sale is one month before installment 1.
    shop.schedule(getDueDate(0), async () => {
      account.customer = await createCustomerOnce(customerIndex);
      const guarantorIds = [];
      for (const guarantorIndex of guarantorIndexes) {
        guarantorIds.push((await createGuarantorOnce(guarantorIndex % GUARANTOR_COUNT)).id);
      }
      account.plan = await shop.request(
        getCyclicItem(['staff', 'owner'], index),
        'POST',
        '/plans',
        {
          clientId: randomUUID(),
          customerId: account.customer.id,
          khataNumber: `K-${101 + index}`,
          ...product,
          ...buildTerms(
            product.cashPrice,
            scenario.months ?? getCyclicItem([12, 9, 12, 18], index),
          ),
          firstDueDate: getDueDate(1),
          dueDay: getDayOfMonth(latestDueDate),
          guarantorIds,
        },
      );
    });

    schedulePayments(shop, { account, index, getDueDate });
    if (scenario.ending) {
      const endPlan = () => ENDINGS[scenario.ending](shop, account.plan);
      shop.schedule(addDays(latestDueDate, ENDING_DELAY_DAYS), endPlan);
    }
  }

  FIRST_PLAN_SCENARIOS.forEach(scheduleAccount);
  SECOND_PLAN_SCENARIOS.forEach(scheduleAccount);
  // The remaining customers have bought nothing yet.
  for (const index of range(FIRST_PLAN_SCENARIOS.length, CUSTOMER_COUNT)) {
    shop.schedule(addDays(shop.today, -2), () => createCustomerOnce(index));
  }
}
