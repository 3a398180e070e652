import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startJobs } from '../../server/jobs/startJobs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';
import { waitUntil } from '../support/waitUntil.js';

test('three processes can start their jobs at once on a new database', async (t) => {
  const server = await startTestServer();
  t.after(server.stop);
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => startJobs(server.dependencies)));
  await Promise.all(outcomes.map(({ value: jobs }) => jobs?.stop()));
  assert.deepEqual(
    outcomes.filter(({ status }) => status === 'rejected'),
    [],
  );
});

test('the overdue review runs at start-up', async (t) => {
  const server = await startTestServer();
  t.after(server.stop);
  const shop = await createShop(server);
  await shop.addPlan({ firstDueDate: '2027-02-15' });
  server.clock.setDay('2027-04-16');
  const findReview = () =>
    server.pool.query("SELECT FROM activity WHERE action = 'overdue.review'");

  const jobs = await startJobs(server.dependencies);
  await waitUntil(async () => (await findReview()).rowCount > 0).finally(jobs.stop);
  assert.deepEqual((await server.pool.query('SELECT status FROM plans')).rows, [
    { status: 'defaulted' },
  ]);
});
