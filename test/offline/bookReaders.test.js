import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { signInDevice } from '../support/testDevice.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

// What only one side has. Everything else must be equal, so a new server field fails these tests
// until the book provides it or it is listed here.
const UNSHARED_FIELDS = [
  ...['isFromBook', 'pendingAmount'],
  ...['clientId', 'importId', 'createdAt', 'updatedAt', 'createdBy', 'createdByName'],
  ...['occupation', 'monthlyIncome', 'cnicFrontUrl', 'cnicBackUrl', 'riskFactors'],
  ...['payments', 'paidOn', 'events', 'agreement', 'closedOn', 'engineNumber', 'chassisNumber'],
];

const getContact = ({ id, name, mobile, relation, isOnPlan }) => ({
  id,
  name,
  mobile,
  relation,
  isOnPlan,
});

function keepSharedFields(value, key) {
  if (key === 'guarantors') return value.map(getContact);
  if (Array.isArray(value)) return value.map((item) => keepSharedFields(item));
  return isPlainObject(value) ? mapValues(omit(value, UNSHARED_FIELDS), keepSharedFields) : value;
}

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const device = await signInDevice(server, shop.owner);

const regular = await shop.addCustomer({
  name: 'bilal Khan',
  mobile: '03217654321',
  area: 'Ichhra',
});
const late = await shop.addCustomer({ name: 'Asif Butt', altPhone: '04235761234' });
const urduNamed = await shop.addCustomer({ name: 'محمد علی' });
const blacklisted = await shop.addCustomer({ name: 'Zahid 100%' });
const plans = [
  await shop.addPlan({ customerId: regular.id, firstDueDate: '2027-01-15', khataNumber: '52' }),
  await shop.addPlan({
    customerId: regular.id,
    firstDueDate: '2026-12-31',
    markupPct: 0,
    category: 'furniture',
  }),
  await shop.addPlan({
    customerId: late.id,
    firstDueDate: '2026-09-10',
    serial: 'SN-7788',
    category: 'appliance',
  }),
];
await shop.addPayment(plans[0], 4000);
await shop.addPayment(plans[1], 45_000);
await shop.addPayment(await shop.addPlan(), 60_000);
await shop.owner.post('/blacklist', { customerId: blacklisted.id, reason: 'Left town' });
await shop.owner.post(`/customers/${urduNamed.id}/guarantors`, {
  guarantorId: (await shop.addGuarantor({ name: 'Yasir Ali' })).id,
  relation: 'Uncle',
});
await shop.owner.post(`/customers/${late.id}/assign`, { memberId: shop.owner.member.id });
await device.sync();
device.disconnect();

async function assertEqualsServer(path, params) {
  const expected = await shop.owner.get(`${path}?${new URLSearchParams(params)}`);
  const actual = await device.read(path, params);
  assert.equal(actual.isFromBook, true);
  assert.deepEqual(keepSharedFields(actual), keepSharedFields(expected));
}

test("the customer list equals the server's under each filter", async () => {
  for (const params of [
    {},
    { band: 'high' },
    { band: 'medium' },
    { blacklisted: true },
    { blacklisted: false },
  ]) {
    await assertEqualsServer('/customers', params);
  }
  await assertEqualsServer('/customers/count');
});

test("a search equals the server's", async () => {
  for (const q of [
    'KHAN bil',
    'علي',
    '+92 321 7654321',
    '۳۵۲۰۲',
    '52',
    'sn 7788',
    'AG-2027-0003',
    '%',
    'nobody',
  ]) {
    await assertEqualsServer('/customers', { q });
  }
});

async function assertListEqualsServer(path, params, fields) {
  const pickFields = ({ items }) => items.map((item) => pick(item, fields));
  const expected = pickFields(await shop.owner.get(`${path}?${new URLSearchParams(params)}`));
  assert.notEqual(expected.length, 0);
  assert.deepEqual(pickFields(await device.read(path, params)), expected);
}

test("the blacklist equals the server's", async () => {
  const fields = ['customerId', 'name', 'cnic', 'mobile', 'balance', 'reason'];
  await assertListEqualsServer('/blacklist', {}, fields);
});

test("a guarantor search equals the server's", async () => {
  await assertListEqualsServer('/guarantors', { q: 'yasir' }, ['id', 'name', 'mobile']);
});

test("a guarantor's amount at stake equals the server's", async () => {
  const path = `/guarantors/${plans[0].guarantors[0].id}`;
  const pickStakes = ({ totalAtStake, customers }) => ({
    totalAtStake,
    customers: customers.map((customer) => pick(customer, ['id', 'name', 'relation', 'atStake'])),
  });
  assert.deepEqual(pickStakes(await device.read(path)), pickStakes(await shop.owner.get(path)));
});

test("a customer equals the server's", async () => {
  for (const { id } of [regular, late, urduNamed, blacklisted])
    await assertEqualsServer(`/customers/${id}`);
});

test("a plan equals the server's", async () => {
  for (const { id } of plans) await assertEqualsServer(`/plans/${id}`);
});

test("the list of open plans equals the server's under each filter", async () => {
  const filters = [
    {},
    { status: 'defaulted' },
    { customerId: regular.id },
    { category: 'furniture' },
    { from: '2026-10-01', to: '2026-12-31' },
  ];
  for (const filter of filters) await assertEqualsServer('/plans', { open: true, ...filter });
});

test("the dashboard equals the server's", () => assertEqualsServer('/dashboard'));

test("the CNIC check equals the server's", async () => {
  for (const cnic of [blacklisted.cnic, '4210100000001'])
    await assertEqualsServer('/cnic-check', { cnic });
});
