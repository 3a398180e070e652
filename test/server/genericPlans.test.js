import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPool } from '../../server/database/createPool.js';
import { prepareStatement, queryRow } from '../../server/database/query.js';
import { queryWithGenericPlan } from '../../server/people/queryWithGenericPlan.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

// The planner evaluates a function that is declared immutable, so each plan gets its own number.
const CREATE_PLAN_COUNTER = `
  CREATE SEQUENCE plan_numbers;
  CREATE FUNCTION get_plan_number() RETURNS bigint LANGUAGE sql IMMUTABLE
    RETURN nextval('plan_numbers')`;
const SELECT_PLAN_NUMBER = prepareStatement('SELECT get_plan_number() AS plan_number, $1::text');

const server = await startTestServer();
// Used for one statement at a time, this pool has one connection.
const pool = createPool(server.databaseUrl);
after(async () => {
  await pool.end();
  await server.stop();
});
await pool.query(CREATE_PLAN_COUNTER);

async function getPlanNumber(value) {
  const [{ planNumber }] = await queryWithGenericPlan(pool, SELECT_PLAN_NUMBER, [value]);
  return planNumber;
}

test('executions with different values share one plan', async () => {
  assert.equal(await getPlanNumber('first'), await getPlanNumber('second'));
});

test('a statement is planned again once the customers table has grown', async () => {
  const shop = await createShop(server);
  const earlierPlanNumber = await getPlanNumber('first');

  await shop.addCustomer();

  assert.notEqual(await getPlanNumber('first'), earlierPlanNumber);
});

test("the connection's later statements keep the default plan cache mode", async () => {
  await getPlanNumber('first');
  assert.deepEqual(await queryRow(pool, 'SHOW plan_cache_mode'), { planCacheMode: 'auto' });
});
