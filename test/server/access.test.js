import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { addMonths } from '@qistwar/core/days.js';
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import once from 'lodash/once.js';
import zip from 'lodash/zip.js';
import { NIL as NIL_UUID } from 'uuid';
import { routeTable } from '../../server/routeTable.js';
import { dumpBusiness } from '../support/businessRows.js';
import { startTestServer } from '../support/testServer.js';
import { createStaffedShop, EVERYONE } from './accessRules/callers.js';
import { ACCESS_RULE_SETS, ACCESS_RULES, prepareRequest } from './accessRules/index.js';

// A UUID or a CNIC.
const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\b35202\d{8}\b/g;

const server = await startTestServer();
after(server.stop);

const convertToText = (value) =>
  Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value);
// In every business's area_totals, the nil UUID stands for no member.
const extractIds = (value) => difference(convertToText(value).match(ID_PATTERN), [NIL_UUID]);
const dumpShop = (shop) => dumpBusiness(server.pool, shop.business.id);

function replaceIds([method, path, body], idPairs) {
  const replaceInText = (text) =>
    idPairs.reduce((result, [ownId, foreignId]) => result.replaceAll(ownId, foreignId), text);
  return [method, replaceInText(path), body && JSON.parse(replaceInText(JSON.stringify(body)))];
}

async function assertAllowed(routeName, shop, callerName) {
  const caller = shop.callers[callerName];
  const { status, body } = await caller.request(...(await prepareRequest(routeName, shop, caller)));
  const bodyText = convertToText(body);
  assert.ok(status < 300, `${callerName} got ${status}: ${bodyText}`);
  if (callerName !== 'recovery') return;
  assert.deepEqual(
    shop.sensitiveValues.filter((value) => bodyText.includes(value)),
    [],
  );
}

/** The owner of `otherShop` sends their own valid request with `shop`'s ids: each alone, then all. */
async function assertIsolated(routeName, shop, otherShop) {
  const shopRequest = await prepareRequest(routeName, shop, shop.owner);
  const ownRequest = await prepareRequest(routeName, otherShop, otherShop.owner);
  const [shopRows, otherShopRows] = await Promise.all([dumpShop(shop), dumpShop(otherShop)]);
  const shopIds = extractIds(shopRows);
  const idPairs = zip(
    intersection(extractIds(ownRequest), extractIds(otherShopRows)),
    intersection(extractIds(shopRequest), shopIds),
  );
  const foreignRequests = idPairs.map((idPair) => replaceIds(ownRequest, [idPair]));
  if (idPairs.length > 1) foreignRequests.push(replaceIds(ownRequest, idPairs));

  for (const request of [...foreignRequests, ownRequest]) {
    const { status, body } = await otherShop.owner.request(...request);
    const mustRefuse = request !== ownRequest && !ACCESS_RULES[routeName].ignoresForeignIds;
    assert.ok(
      mustRefuse ? [404, 422].includes(status) : status < 500,
      `${convertToText(request)} got ${status}`,
    );
    assert.deepEqual(intersection(difference(extractIds(body), extractIds(request)), shopIds), []);
  }
  assert.deepEqual(await dumpShop(shop), shopRows);
  assert.deepEqual(intersection(extractIds(await dumpShop(otherShop)), shopIds), []);
}

test('every route has a rule in accessRules/, and every rule a route', () => {
  const routeNames = routeTable.map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  const ruleNames = Object.keys(ACCESS_RULES);
  assert.deepEqual(
    {
      withoutRule: difference(routeNames, ruleNames),
      withoutRoute: difference(ruleNames, routeNames),
    },
    { withoutRule: [], withoutRoute: [] },
  );
});

/** Two shops that each have an overdue account with a payment, so that lists and totals have rows. */
function createShopPair() {
  async function createActiveShop() {
    const shop = await createStaffedShop(server);
    await shop.addPayment(await shop.addPlan({ firstDueDate: addMonths(shop.today, -1) }), 500);
    return shop;
  }
  return Promise.all([createActiveShop(), createActiveShop()]);
}

function defineRouteTests(routeName, getSharedShopPair) {
  const { allow, deniedStatus = 403, changesCaller } = ACCESS_RULES[routeName];
  const getShopPair = changesCaller ? createShopPair : getSharedShopPair;
  const deniedCallerNames = difference(EVERYONE, allow);

  test(`allows ${allow.join(', ')}`, async () => {
    const [shop] = await getShopPair();
    for (const callerName of allow) await assertAllowed(routeName, shop, callerName);
  });

  if (deniedCallerNames.length === 0) return;

  test(`refuses ${deniedCallerNames.join(', ')}`, async () => {
    const [shop] = await getSharedShopPair();
    const request = await prepareRequest(routeName, shop, shop.owner);
    for (const callerName of deniedCallerNames) {
      const { status } = await shop.callers[callerName].request(...request);
      assert.equal(
        status,
        callerName === 'anonymous' ? 401 : deniedStatus,
        `${callerName} got ${status}`,
      );
    }
  });

  test("gives another business's owner nothing", async () => {
    await assertIsolated(routeName, ...(await getShopPair()));
  });
}

for (const ruleSet of ACCESS_RULE_SETS) {
  const getSharedShopPair = once(createShopPair);
  for (const routeName of Object.keys(ruleSet)) {
    describe(routeName, () => defineRouteTests(routeName, getSharedShopPair));
  }
}
