import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { queryRow } from '../../server/database/query.js';
import { listPayments } from '../../server/payments/listPayments.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);

const COPY_PAYMENT = `
  INSERT INTO payments
    (business_id, id, client_id, plan_id, amount, date, method, reference, received_by, created_at)
  SELECT business_id, gen_random_uuid(), gen_random_uuid(), plan_id, amount, date, method,
         'TX' || number, received_by, created_at
  FROM payments, generate_series(1, 2000) number WHERE id = $1`;

test('the planner expects one payment to match a reference', async (context) => {
  const shop = await createShop(server);
  const payment = await shop.addPayment(await shop.addPlan(), 1, { method: 'bank_transfer' });
  await server.pool.query(COPY_PAYMENT, [payment.id]);
  await server.pool.query('ANALYZE payments, plans, customers, members');
  const pool = { query: context.mock.fn((...args) => server.pool.query(...args)) };

  await listPayments({
    pool,
    businessId: shop.business.id,
    member: shop.owner.member,
    query: { reference: 'unused', limit: 50 },
  });

  const [{ text }, values] = pool.query.mock.calls[0].arguments;
  const { queryPlan } = await queryRow(server.pool, `EXPLAIN (FORMAT JSON) ${text}`, values);
  assert.equal(queryPlan[0].Plan['Plan Rows'], 1);
});
