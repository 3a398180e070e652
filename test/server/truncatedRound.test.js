import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_ROUND_ACCOUNTS } from '@qistwar/core/rounds/round.js';
import times from 'lodash/times.js';
import { queryRows } from '../../server/database/query.js';
import { addAccount } from '../support/recoveryInputs.js';
import { buildRegisterCsv, importRegister } from '../support/registers.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const ACCOUNT_COUNT = MAX_ROUND_ACCOUNTS + 10;
const PAYMENT_AMOUNT = 100;
const OTHER_AREA_AMOUNT = 7;

const server = await startTestServer();
after(server.stop);

let shop;
before(async () => {
  shop = await createShop(server);
  const rows = times(ACCOUNT_COUNT, (index) => ({
    Name: `Customer ${index}`,
    Mobile: `0300${1_000_000 + index}`,
    Area: 'Ichhra',
  }));
  await importRegister(shop, buildRegisterCsv(...rows));
  const plans = await queryRows(server.pool, 'SELECT id FROM plans');
  for (const plan of plans) await shop.addPayment(plan, PAYMENT_AMOUNT);

  const deletedPayment = await shop.addPayment(plans[0], 50);
  await shop.owner.delete(`/payments/${deletedPayment.id}`, { reason: 'Entered twice' });
  const otherPlan = await addAccount(shop, '2027-01-10', { area: 'Township' });
  await shop.addPayment(otherPlan, OTHER_AREA_AMOUNT);
});

test("a truncated round of the shop has all of today's collections", async () => {
  const round = await shop.owner.get('/round');

  assert.equal(round.isTruncated, true);
  assert.equal(round.collectedAmount, ACCOUNT_COUNT * PAYMENT_AMOUNT + OTHER_AREA_AMOUNT);
});

test("a truncated round of an area has all of that area's collections", async () => {
  const round = await shop.owner.get('/round?area=Ichhra');

  assert.equal(round.isTruncated, true);
  assert.equal(round.collectedAmount, ACCOUNT_COUNT * PAYMENT_AMOUNT);
});
