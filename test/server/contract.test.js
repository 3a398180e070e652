import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { addDays, getBusinessDay } from '@qistwar/core/days.js';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import omit from 'lodash/omit.js';
import { createFakeApi } from '../fake/createFakeApi.js';
import { createServerClient } from '../support/apiClient.js';
import { buildCustomerInput, buildPaymentInput } from '../support/inputs.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';
import { createShop, signUpUser } from '../support/testShop.js';

const TODAY = '2027-01-15';
const clock = createTestClock(TODAY);
const realServer = await startTestServer({ clock });
after(() => realServer.stop());

function assertRefusal({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.error?.code], [expectedStatus, expectedCode]);
}

function defineContractTests(server) {
  const anonymous = createServerClient(server);
  let shop;
  let owner;
  before(async () => {
    shop = await createShop(server);
    owner = shop.owner;
  });

  const buildPayment = (plan, amount) =>
    buildPaymentInput({ planId: plan.id, amount, date: TODAY });

  test('a new user has no business', async () => {
    const { session } = await signUpUser(server);
    assert.deepEqual([session.member, session.business], [null, null]);
  });

  test('signing in returns the member and the business', async () => {
    const { email, password } = owner;
    const { member, business } = await anonymous.post('/auth/signin', { email, password });
    assert.deepEqual([member.role, business.name], ['owner', 'Rafiq Electronics']);
  });

  test('a wrong password is refused', async () => {
    const credentials = { email: owner.email, password: 'wrong password' };
    assertRefusal(
      await anonymous.request('post', '/auth/signin', credentials),
      401,
      'wrong_credentials',
    );
  });

  test('a request without a token is refused', async () => {
    assertRefusal(await anonymous.request('get', '/customers'), 401, 'not_signed_in');
  });

  test('a refresh token gives a working access token', async () => {
    const { refreshToken, user } = (await signUpUser(server)).session;
    const { accessToken } = await anonymous.post('/auth/refresh', { refreshToken });
    assert.deepEqual((await createServerClient(server, { accessToken }).get('/me')).user, user);
  });

  test('an invited recovery agent cannot add a customer', async () => {
    const agent = await shop.addMember('recovery');
    assertRefusal(
      await agent.request('post', '/customers', buildCustomerInput()),
      403,
      'forbidden',
    );
  });

  test('an invalid field is named in the refusal', async () => {
    const response = await owner.request('post', '/customers', buildCustomerInput({ cnic: '1' }));
    assertRefusal(response, 422, 'invalid_input');
    assert.deepEqual(Object.keys(response.body.error.fields), ['cnic']);
  });

  test('a known CNIC is a conflict', async () => {
    const input = buildCustomerInput({ cnic: (await shop.addCustomer()).cnic });
    assertRefusal(await owner.request('post', '/customers', input), 409, 'cnic_exists');
  });

  test('a search is paged in name order', async () => {
    for (const name of ['Zubair C', 'Zubair A', 'Zubair B']) await shop.addCustomer({ name });
    const firstPage = await owner.get('/customers?q=zubair&limit=2');
    const lastPage = await owner.get(`/customers?q=zubair&limit=2&cursor=${firstPage.nextCursor}`);
    assert.deepEqual(map(firstPage.items, 'name'), ['Zubair A', 'Zubair B']);
    assert.deepEqual([map(lastPage.items, 'name'), lastPage.nextCursor], [['Zubair C'], null]);
  });

  test("another business's customer is not found", async () => {
    const { id } = await (await createShop(server)).addCustomer();
    assertRefusal(await owner.request('get', `/customers/${id}`), 404, 'not_found');
  });

  test('a plan has its schedule and a numbered agreement', async () => {
    const plan = await (await createShop(server)).addPlan();
    assert.deepEqual(map(plan.installments, 'amount'), Array(6).fill(10_000));
    assert.equal(plan.agreement.number, 'AG-2027-0001');
  });

  test('a blacklisted customer cannot start a plan', async () => {
    const input = await shop.preparePlanInput();
    await owner.post('/blacklist', { customerId: input.customerId, reason: 'Left the city' });
    assertRefusal(await owner.request('post', '/plans', input), 422, 'customer_blacklisted');
  });

  test('a payment is allocated to the oldest installments', async () => {
    const payment = await shop.addPayment(await shop.addPlan(), 15_000);
    assert.deepEqual(map(payment.allocations, 'amount'), [10_000, 5_000]);
    assert.equal(payment.balanceAfter, 45_000);
  });

  test('an overpayment is refused', async () => {
    const input = buildPayment(await shop.addPlan(), 60_001);
    assertRefusal(await owner.request('post', '/payments', input), 422, 'exceeds_balance');
  });

  test('a repeated clientId returns the first payment', async () => {
    const input = buildPayment(await shop.addPlan(), 60_000);
    const payment = await owner.post('/payments', input);
    const { status, body } = await owner.request('post', '/payments', input);
    assert.deepEqual([status, body.id], [200, payment.id]);
  });

  test('an installment due yesterday raises the risk score', async () => {
    const { customerId } = await shop.addPlan({ firstDueDate: addDays(TODAY, -1) });
    await owner.post('/sync/overdue-check');
    assert.equal((await owner.get(`/customers/${customerId}`)).riskScore, 53);
  });

  test("an owner's deletion request takes effect after 30 days", async () => {
    const { owner: leavingOwner } = await createShop(server);
    const { deleteAt } = await leavingOwner.post('/account/delete-request', {
      password: leavingOwner.password,
    });
    assert.equal(getBusinessDay(deleteAt), addDays(TODAY, 30));
  });
}

describe('the server', () => defineContractTests(realServer));
describe('the fake', () => defineContractTests(createFakeApi({ clock })));

describe("the fake's records have every field of the server's", () => {
  const owners = [];
  before(async () => {
    for (const server of [realServer, createFakeApi({ clock })]) {
      const shop = await createShop(server);
      const plan = await shop.addPlan({ firstDueDate: addDays(TODAY, -1) });
      await shop.addPayment(plan, 4_000);
      const reminder = { clientId: randomUUID(), customerId: plan.customerId, text: 'Please pay' };
      await shop.owner.post('/reminders', reminder);
      owners.push(shop.owner);
    }
  });

  async function listFieldNames(owner, path) {
    const [listRecord] = (await owner.get(path)).items;
    return Object.keys({ ...listRecord, ...(await owner.get(`${path}/${listRecord.id}`)) });
  }

  for (const path of [
    '/members',
    '/customers',
    '/guarantors',
    '/plans',
    '/payments',
    '/installments',
    '/agreements',
    '/reminders',
  ]) {
    test(path, async () => {
      const [serverFields, fakeFields] = await Promise.all(
        owners.map((owner) => listFieldNames(owner, path)),
      );
      assert.deepEqual(difference(serverFields, fakeFields), []);
    });
  }
});

test('the fake gives the same report as the server', async () => {
  async function fetchReportWithoutIds(server) {
    const shop = await createShop(server);
    const customer = await shop.addCustomer({ cnic: '3520299999991', mobile: '03009999999' });
    const plan = await shop.addPlan({ customerId: customer.id, firstDueDate: '2026-12-01' });
    await shop.addPayment(plan, 4_000);
    const report = await shop.owner.get(`/reports?from=2026-11-01&to=${TODAY}`);
    return omit(report, 'collections.byUser[0].memberId', 'topOverdue[0].customerId');
  }

  assert.deepEqual(
    await fetchReportWithoutIds(createFakeApi({ clock })),
    await fetchReportWithoutIds(realServer),
  );
});
