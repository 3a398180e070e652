import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addMonths } from '@qistwar/core/days.js';
import { routeTable } from '../../server/routeTable.js';
import { verifyBooks } from '../../server/verify/verifyBooks.js';
import { createStaffedShop } from '../server/accessRules/callers.js';
import { ACCESS_RULES, prepareRequest } from '../server/accessRules/index.js';
import { startTestServer } from '../support/testServer.js';
import { installChangeRecorder } from './malformed/changeRecorder.js';
import { forgeCursorsByParameter } from './malformed/cursors.js';
import { listMutations } from './malformed/listMutations.js';
import { buildRawRequest, sendRawRequest } from './malformed/rawRequest.js';
import { createRandom } from './simulation/random.js';

const SEED = process.env.MALFORMED_SEED ?? 'ci';
const SAMPLE_SIZE = Number(process.env.MALFORMED_SAMPLE_SIZE ?? 1);
const MAX_DESCRIPTION_LENGTH = 200;

const server = await startTestServer();
after(server.stop);
const takeChangedTables = await installChangeRecorder(server.pool);
const sharedShop = await createStaffedShop(server);
await sharedShop.addPayment(
  await sharedShop.addPlan({ firstDueDate: addMonths(sharedShop.today, -1) }),
  500,
);
const cursorsByParameter = await forgeCursorsByParameter(sharedShop.owner);

async function listChangedTables() {
  await server.dependencies.backgroundTasks.waitUntilIdle();
  return takeChangedTables();
}

async function prepareValidRequest(routeName) {
  const { allow, changesCaller } = ACCESS_RULES[routeName];
  // A 429 would keep the input from reaching the code under test.
  await server.pool.query('DELETE FROM rate_limits');
  const shop = changesCaller ? await createStaffedShop(server) : sharedShop;
  const caller = shop.callers[allow[0]];
  const request = buildRawRequest(await prepareRequest(routeName, shop, caller), caller);
  await listChangedTables();
  return request;
}

/** Returns `{ description, status, changedTables }` for each malformed request to the route. */
async function sendMalformedRequests(route, routeName) {
  let validRequest = await prepareValidRequest(routeName);
  const random = createRandom(`${SEED} ${routeName}`);
  const mutations = listMutations({
    route,
    validRequest,
    cursorsByParameter,
    random,
    sampleSize: SAMPLE_SIZE,
  });
  const outcomes = [];
  for (const { description, mutate } of mutations) {
    validRequest ??= await prepareValidRequest(routeName);
    const { status } = await sendRawRequest(server.url, await mutate(validRequest));
    const changedTables = await listChangedTables();
    outcomes.push({
      description: description.slice(0, MAX_DESCRIPTION_LENGTH),
      status,
      changedTables,
    });
    // An accepted POST or DELETE has used up its clientId or its record.
    if (changedTables.length > 0 && route.method !== 'patch') validRequest = null;
  }
  // Otherwise the refusals above could all have another cause, such as an ended session.
  const control = await sendRawRequest(
    server.url,
    validRequest ?? (await prepareValidRequest(routeName)),
  );
  assert.ok(control.status < 300, `The valid request got ${control.status}: ${control.text}`);
  return outcomes;
}

const isViolation = ({ status, changedTables }) =>
  status >= 500 || (status >= 400 && changedTables.length > 0);

for (const route of routeTable) {
  const routeName = `${route.method.toUpperCase()} ${route.path}`;
  test(`${routeName} never returns 5xx, and a refusal changes nothing`, async (t) => {
    const outcomes = await sendMalformedRequests(route, routeName);
    t.diagnostic(
      `${outcomes.length} requests, ${outcomes.filter(({ status }) => status >= 400).length} refused`,
    );
    assert.deepEqual(outcomes.filter(isViolation), []);
  });
}

test('the input that was accepted left the books correct', async () => {
  const differences = [];
  await verifyBooks({ ...server, onDifference: (difference) => differences.push(difference) });
  assert.deepEqual(differences, []);
});
