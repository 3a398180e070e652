import { randomUUID } from 'node:crypto';
import { addDays, countDaysBetween } from '@qistwar/core/days.js';
import { CATEGORY_LABELS, PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { createRandom } from '../faults/simulation/random.js';
import { buildRegisterCsv, importRegister } from './registers.js';
import { createShop } from './testShop.js';

export const GENERATED_SHOP_TODAY = '2027-01-15';

const CUSTOMER_COUNT = 16;
const PLAN_COUNT = 30;
const PAYMENT_ENTRY_DAY = '2026-12-10';
const PAYMENT_COUNT = 110;
const DELETED_PAYMENT_INTERVAL = 7;
// Plans take these in turn, and the rest stay open.
const ENDINGS = ['settled', 'written_off', 'repossessed', 'cancelled', 'reopened', 'paid_off'];

async function addPlans({ shop, random, users }) {
  const customers = [];
  while (customers.length < CUSTOMER_COUNT) {
    customers.push(await shop.addCustomer({ name: `Customer ${customers.length}` }));
  }
  const guarantorIds = [(await shop.addGuarantor()).id];
  for (let index = 0; index < PLAN_COUNT; index += 1) {
    const saleDate = addDays('2026-06-01', random.drawInteger(190));
    const input = {
      customerId: customers[index % CUSTOMER_COUNT].id,
      guarantorIds,
      category: random.pickItem(Object.keys(CATEGORY_LABELS)),
      cashPrice: 30_000 + random.drawInteger(200_000),
      advance: random.drawInteger(15_000),
      markupPct: random.drawInteger(4500) / 100,
      months: 4 + random.drawInteger(15),
      saleDate,
      firstDueDate: addDays(saleDate, 30),
      dueDay: random.pickItem([1, 14, 15, 16, 17, 31]),
    };
    await shop.addPlan(input, random.pickItem([users.owner, users.staff]));
  }
  const rows = [
    { Khata: '1', Date: '05/08/2026', Balance: '35000', 'Cash Price': '' },
    { Khata: '2', Date: '20/09/2026', Balance: '46000', 'Cash Price': '61000' },
  ];
  await importRegister(shop, buildRegisterCsv(...rows));
  return (await shop.owner.get('/plans')).items;
}

/** Enters back-dated payments on every plan, each for at most a fifth of its first balance. */
async function addPayments({ shop, random, users }, plans) {
  for (let index = 0; index < PAYMENT_COUNT; index += 1) {
    const plan = plans[index % plans.length];
    const dayOffset = random.drawInteger(countDaysBetween(plan.saleDate, PAYMENT_ENTRY_DAY));
    const payment = await shop.addPayment(
      plan,
      1 + random.drawInteger(plan.balance / 5),
      {
        date: addDays(plan.saleDate, dayOffset),
        method: random.pickItem(Object.keys(PAYMENT_METHOD_LABELS)),
      },
      random.pickItem(Object.values(users)),
    );
    if (index % DELETED_PAYMENT_INTERVAL === 0) {
      await shop.owner.delete(`/payments/${payment.id}`, { reason: 'Entered twice' });
    }
  }
}

async function endPlan(shop, plan, ending) {
  const path = `/plans/${plan.id}`;
  const reason = 'Agreed with the customer';
  if (ending === 'paid_off') return shop.addPayment(plan, (await shop.owner.get(path)).balance);
  if (ending === 'cancelled') return shop.owner.post(`${path}/cancel`, { reason, refund: 750 });
  if (ending === 'reopened') {
    await shop.owner.post(`${path}/close`, { kind: 'written_off', reason });
    return shop.owner.post(`${path}/reopen`);
  }
  const payment =
    ending === 'settled' ? { clientId: randomUUID(), amount: 999, method: 'cash' } : null;
  return shop.owner.post(`${path}/close`, { kind: ending, reason, payment });
}

/**
 * Fills a new shop through the API with back-dated and deleted payments, and with imported, closed,
 * cancelled and reopened plans. Leaves the server's clock on GENERATED_SHOP_TODAY.
 */
export async function generateShop(server, seed) {
  server.clock.setDay(PAYMENT_ENTRY_DAY);
  const shop = await createShop(server);
  const users = {
    owner: shop.owner,
    staff: await shop.addMember('staff'),
    recovery: await shop.addMember('recovery'),
  };
  const context = { shop, users, random: createRandom(seed) };
  const plans = await addPlans(context);
  await addPayments(context, plans);

  const untouchedPlans = [...plans];
  for (const day of ['2026-12-31', GENERATED_SHOP_TODAY]) {
    server.clock.setDay(day);
    for (const ending of ENDINGS) await endPlan(shop, untouchedPlans.shift(), ending);
    for (const user of Object.values(users)) await shop.addPayment(plans.at(-1), 101, {}, user);
  }
  await shop.owner.post('/sync/overdue-check');
  return { shop, users };
}
