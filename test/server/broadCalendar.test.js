import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';
import { MAX_LOOKUP_SHARE } from '../../server/recovery/loadCalendar.js';
import { MAX_CUSTOMERS_FOR_LOOKUPS } from '../../server/recovery/recoveryFilter.js';
import { copyCustomer } from '../support/copyCustomer.js';
import { addAccount } from '../support/recoveryInputs.js';
import { buildLargeRegisterCsv, importRegister } from '../support/registers.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);

const buildDueDay = (date, due, amount) => ({ date, due, overdue: 0, amount });

const readDays = async (shop, query) =>
  (await shop.owner.get(`/calendar?${new URLSearchParams(query)}`)).days;

async function addAssignedAccount(shop, firstDueDate, { area, memberId }) {
  const plan = await addAccount(shop, firstDueDate, { area });
  await shop.owner.post(`/customers/${plan.customerId}/assign`, { memberId });
  return plan;
}

/** Adds more customers than are looked up. One of them has a plan, and has paid 1,000 on it. */
async function addManyCustomers(shop, firstDueDate, assignment) {
  const plan = await addAssignedAccount(shop, firstDueDate, assignment);
  await shop.addPayment(plan, 1000);
  await copyCustomer(server.pool, plan.customerId, MAX_CUSTOMERS_FOR_LOOKUPS);
}

describe('a filter that excludes few customers', () => {
  const month = '2027-01';
  let shop, memberId;
  before(async () => {
    shop = await createShop(server);
    memberId = shop.owner.member.id;
    const { member: otherMember } = await shop.addMember('recovery');
    await addManyCustomers(shop, '2027-01-20', { area: 'Ichhra', memberId });
    for (const area of ['Gulberg', 'Township', undefined]) {
      await addAssignedAccount(shop, '2027-01-20', { area, memberId });
    }
    for (const otherId of [otherMember.id, null]) {
      await addAssignedAccount(shop, '2027-01-21', { area: 'Ichhra', memberId: otherId });
    }
  });

  test('by area, leaves out other areas and customers without one', async () => {
    assert.deepEqual(await readDays(shop, { month, area: 'ICHHRA' }), [
      buildDueDay('2027-01-20', 1, 9000),
      buildDueDay('2027-01-21', 2, 20_000),
    ]);
  });

  test("by member, leaves out other members' customers and unassigned ones", async () => {
    assert.deepEqual(await readDays(shop, { month, memberId }), [
      buildDueDay('2027-01-20', 4, 39_000),
    ]);
  });

  test('by area and member, leaves out customers who match only one', async () => {
    assert.deepEqual(await readDays(shop, { month, area: 'Ichhra', memberId }), [
      buildDueDay('2027-01-20', 1, 9000),
    ]);
  });
});

test('the calendar of an unassigned majority leaves out the assigned customers', async () => {
  const shop = await createShop(server);
  await addManyCustomers(shop, '2027-01-20', { memberId: null });
  await addAssignedAccount(shop, '2027-01-20', { memberId: shop.owner.member.id });

  assert.deepEqual(await readDays(shop, { month: '2027-01', memberId: UNASSIGNED }), [
    buildDueDay('2027-01-20', 1, 9000),
  ]);
});

describe('a filter that selects and excludes thousands of customers', () => {
  // Over the share of a shop that holds these and the two groups of addManyCustomers.
  const importedCount = Math.ceil(2.5 * MAX_CUSTOMERS_FOR_LOOKUPS * MAX_LOOKUP_SHARE);
  let shop;
  before(async () => {
    shop = await createShop(server);
    // The imported plans end in March 2027.
    const register = buildLargeRegisterCsv(importedCount, () => ({ CNIC: '', Date: '20/03/2026' }));
    await importRegister(shop, register);
    for (const area of ['Ichhra', 'Township']) {
      await addManyCustomers(shop, '2027-01-20', { area, memberId: null });
    }
  });

  test('leaves out the others in a month of many unpaid installments', async () => {
    assert.deepEqual(await readDays(shop, { month: '2027-01', area: 'Ichhra' }), [
      buildDueDay('2027-01-20', 1, 9000),
    ]);
  });

  test('leaves out the others in a month of few unpaid installments', async () => {
    assert.deepEqual(await readDays(shop, { month: '2027-06', area: 'Ichhra' }), [
      buildDueDay('2027-06-20', 1, 10_000),
    ]);
  });
});
