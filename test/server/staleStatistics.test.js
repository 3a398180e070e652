import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';
import { createParameters, queryRow } from '../../server/database/query.js';
import { buildDebtorIdSelect } from '../../server/recovery/recoveryFilter.js';
import { buildLargeRegisterCsv, importRegister } from '../support/registers.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);

async function createImportedShop(customerCount) {
  const shop = await createShop(server);
  const register = buildLargeRegisterCsv(customerCount, () => ({ Area: 'Ichhra' }));
  await importRegister(shop, register);
  return shop;
}

const listPlanNodes = (node) => [node, ...(node.Plans ?? []).flatMap(listPlanNodes)];

let unanalyzedShop;
before(async () => {
  await createImportedShop(1000);
  await server.pool.query('VACUUM ANALYZE customers, accounts');
  unanalyzedShop = await createImportedShop(20);
});

for (const [description, filter] of [
  ['an area', { area: 'Ichhra' }],
  ['a member', { memberId: UNASSIGNED }],
]) {
  test(`without statistics, the debtors of ${description} take one scan of customers`, async () => {
    const { values, bind } = createParameters(unanalyzedShop.business.id);
    const statement = `EXPLAIN (ANALYZE, FORMAT JSON) ${buildDebtorIdSelect(filter, 'infinity', bind)}`;

    const { queryPlan } = await queryRow(server.pool, statement, values);

    const nodes = listPlanNodes(queryPlan[0].Plan);
    const customerScan = nodes.find((node) => node['Relation Name'] === 'customers');
    assert.equal(customerScan['Actual Loops'], 1);
  });
}

test('an import of 100 accounts puts its shop in the statistics', async () => {
  const shop = await createImportedShop(100);
  const { businessIds } = await queryRow(
    server.pool,
    `SELECT most_common_vals::text::text[] AS business_ids FROM pg_stats
     WHERE tablename = 'customers' AND attname = 'business_id'`,
  );
  assert.ok(businessIds.includes(shop.business.id));
});
