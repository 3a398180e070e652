import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';
import { MAX_ROUND_ACCOUNTS } from '@qistwar/core/rounds/round.js';
import times from 'lodash/times.js';
import { queryRows } from '../../server/database/query.js';
import { MINUTE_MS } from '../../server/durations.js';
import { markPaidPromises } from '../../server/rounds/paidPromises.js';
import { addAccount, buildPromiseInput, buildVisitInput } from '../support/recoveryInputs.js';
import { buildRegisterCsv, importRegister } from '../support/registers.js';
import { signInDevice } from '../support/testDevice.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const IMPORT_DAY = '2026-11-01';
const TODAY = '2027-01-15';
const SURPLUS_COUNT = 60;
const IMPORTED_BALANCE = 30_000;
// Both select every customer, but the server finds their candidates with different queries.
const FILTERS = [{}, { memberId: UNASSIGNED }];

const server = await startTestServer();
after(server.stop);
const { clock } = server;

let shop;
/** Overdue plans in one area, by customer id, which is unrelated to their due dates. */
let plans;
beforeEach(async () => {
  clock.setDay(IMPORT_DAY);
  shop = await createShop(server);
  const rows = times(MAX_ROUND_ACCOUNTS + SURPLUS_COUNT, (index) => ({
    Name: `Customer ${index}`,
    Mobile: `0300${1_000_000 + index}`,
    Area: 'Ichhra',
    Date: `${10 + (index % 18)}/03/2026`,
    Balance: IMPORTED_BALANCE,
  }));
  await importRegister(shop, buildRegisterCsv(...rows));
  plans = await queryRows(
    server.pool,
    'SELECT id, customer_id FROM plans WHERE business_id = $1 ORDER BY customer_id',
    [shop.business.id],
  );
});

async function addPromise(plan, promisedDate) {
  await shop.owner.post('/visits', buildPromiseInput(plan, promisedDate, 5000));
  clock.advance(MINUTE_MS);
}

const readRound = (filter) => shop.owner.get(`/round?${new URLSearchParams(filter)}`);
const listIds = ({ items }) => items.map(({ id }) => id);

async function assertRoundMatchesBook() {
  const device = await signInDevice(server, shop.owner);
  device.disconnect();
  for (const filter of FILTERS) {
    const expected = await device.read('/round', filter);
    const round = await readRound(filter);
    assert.deepEqual(listIds(round), listIds(expected));
    assert.deepEqual({ ...round, isFromBook: true }, expected);
  }
}

test('an old broken promise in the last area heads a truncated round', async () => {
  const plan = await addAccount(shop, '2026-10-10', { area: 'Township' });
  await addPromise(plan, '2026-11-05');
  clock.setDay(TODAY);

  for (const filter of FILTERS) {
    const { items } = await readRound(filter);
    assert.deepEqual([items[0].id, items[0].reason], [plan.customerId, 'broken_promise']);
  }
});

test('a promise that was marked paid heads a truncated round once its payment is deleted', async () => {
  const plan = await addAccount(shop, '2026-10-10', { area: 'Township' });
  await addPromise(plan, '2026-11-05');
  clock.setDay(TODAY);
  const payment = await shop.addPayment(plan, 5000);
  await markPaidPromises(server);

  await shop.owner.delete(`/payments/${payment.id}`, { reason: 'Entered twice' });

  for (const filter of FILTERS) {
    const { items } = await readRound(filter);
    assert.deepEqual([items[0].id, items[0].reason], [plan.customerId, 'broken_promise']);
  }
});

test('the area in which a round is truncated lists its oldest debts, as the book does', async () => {
  clock.setDay(TODAY);

  await assertRoundMatchesBook();
});

test('promises for a later day do not count towards truncation', async () => {
  clock.setDay('2027-01-14');
  for (const plan of plans.slice(0, SURPLUS_COUNT)) await addPromise(plan, '2027-01-20');
  clock.setDay(TODAY);

  for (const filter of FILTERS) {
    const { items, isTruncated } = await readRound(filter);
    assert.deepEqual([items.length, isTruncated], [MAX_ROUND_ACCOUNTS, false]);
  }
});

test('a round of more broken promises than it holds skips the kept ones, as the book does', async () => {
  for (const plan of plans) await addPromise(plan, '2026-11-05');
  for (const plan of plans.slice(0, SURPLUS_COUNT / 2)) await shop.addPayment(plan, 5000);
  clock.setDay(TODAY);

  await assertRoundMatchesBook();
});

test('a round that is truncated among the done accounts lists those that the book does', async () => {
  const finishActions = [
    (plan) => shop.addPayment(plan, 100),
    (plan) => shop.addPayment(plan, IMPORTED_BALANCE),
    (plan) => shop.owner.post('/visits', buildVisitInput(plan)),
    (plan) => addPromise(plan, '2027-01-20'),
    (plan) => addPromise(plan, '2027-01-20').then(() => shop.addPayment(plan, 5000)),
    (plan) => addPromise(plan, TODAY).then(() => shop.addPayment(plan, 100)),
  ];
  clock.setDay(TODAY);
  for (const [index, plan] of plans.slice(0, 2.5 * SURPLUS_COUNT).entries()) {
    await finishActions[index % finishActions.length](plan);
  }

  await assertRoundMatchesBook();
});
