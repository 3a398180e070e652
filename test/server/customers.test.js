import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { buildCustomerInput } from '../support/inputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const { owner } = shop;

describe('saving a customer', () => {
  test('stores typed values in their clean form', async () => {
    const customer = await shop.addCustomer({
      name: '  Bilal   Anwar ',
      cnic: '42101-۷۶۵۴۳۲۱-9',
      mobile: '0321 7654321',
      monthlyIncome: 'Rs. 45,000/-',
      occupation: '',
    });
    assert.deepEqual(
      [customer.name, customer.cnic, customer.mobile, customer.monthlyIncome, customer.occupation],
      ['Bilal Anwar', '4210176543219', '+923217654321', 45_000, null],
    );
  });

  test('names each invalid field', async () => {
    const { body } = await owner.request(
      'post',
      '/customers',
      buildCustomerInput({ name: 'A\0B', cnic: '123', mobile: '04235761234' }),
    );
    assert.deepEqual(Object.keys(body.error.fields), ['name', 'cnic', 'mobile']);
  });

  test('refuses a known CNIC', async () => {
    const { cnic } = await shop.addCustomer();
    assertRefusal(
      await owner.request('post', '/customers', buildCustomerInput({ cnic })),
      409,
      'cnic_exists',
      'cnic',
    );
  });

  test('saves once when one clientId arrives several times at once', async () => {
    const input = buildCustomerInput();
    const responses = await Promise.all(
      [1, 2, 3].map(() => owner.request('post', '/customers', input)),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 201]);
    assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
  });

  test('an edit leaves the other fields alone', async () => {
    const { id } = await shop.addCustomer({ occupation: 'Tailor', altPhone: '04235761234' });
    const edited = await owner.patch(`/customers/${id}`, { altPhone: '' });
    assert.deepEqual([edited.altPhone, edited.occupation], [null, 'Tailor']);
  });

  test('the recovery role is not sent the income', async () => {
    const { id } = await shop.addCustomer({ monthlyIncome: 45_000 });
    const agent = await shop.addMember('recovery');
    assert.equal('monthlyIncome' in (await agent.get(`/customers/${id}`)), false);
  });
});

describe('deleting a customer', () => {
  test('is refused once they have a plan', async () => {
    const { customerId } = await shop.addPlan();
    assertRefusal(
      await owner.request('delete', `/customers/${customerId}`),
      422,
      'customer_has_plans',
    );
  });

  test('is not undone by a late retry of their creation', async () => {
    const input = buildCustomerInput();
    const { id } = await owner.post('/customers', input);
    await owner.delete(`/customers/${id}`);
    const retry = await owner.request('post', '/customers', input);
    assert.deepEqual([retry.status, retry.body.id], [200, id]);
    assert.deepEqual((await owner.get(`/customers?q=${input.cnic}`)).items, []);
  });
});

describe('search', () => {
  let searchShop;
  const searchNames = async (query) => {
    const { items } = await searchShop.owner.get(`/customers?${new URLSearchParams(query)}`);
    return items.map(({ name }) => name);
  };

  before(async () => {
    searchShop = await createShop(server);
    const zubair = await searchShop.addCustomer({
      name: 'Zubair Ali Khan',
      cnic: '6110198765432',
      mobile: '03459876543',
    });
    await searchShop.addCustomer({
      name: 'Asma 100% Noor',
      cnic: '3520277100001',
      mobile: '03001111111',
    });
    await searchShop.addCustomer({
      name: 'سعدیہ بی بی',
      cnic: '3520200000002',
      mobile: '03002222222',
    });
    await searchShop.addPlan({
      customerId: zubair.id,
      khataNumber: '771',
      serial: '490154203237518',
      registrationNumber: 'LEB-4455',
    });
  });

  for (const q of [
    'BAIR',
    'khan zubair',
    '61101-98765',
    '0345 987',
    '+92 345 9876543',
    '00923459876543',
    '۰۳۴۵',
    'AG-2027-0001',
    '3237518',
    'leb 4455',
  ]) {
    test(`"${q}" finds the customer`, async () =>
      assert.deepEqual(await searchNames({ q }), ['Zubair Ali Khan']));
  }

  test('an Arabic keyboard finds an Urdu name', async () =>
    assert.deepEqual(await searchNames({ q: 'سعديه' }), ['سعدیہ بی بی']));
  test('% is a plain character', async () =>
    assert.deepEqual(await searchNames({ q: '%' }), ['Asma 100% Noor']));
  test('_ is a plain character', async () => assert.deepEqual(await searchNames({ q: '_' }), []));
  test('the holder of a khata number comes first', async () =>
    assert.deepEqual(await searchNames({ q: '771' }), ['Zubair Ali Khan', 'Asma 100% Noor']));
  test('names that start with the query come before the other matches', async () => {
    const { owner, addCustomer } = await createShop(server);
    for (const name of ['Abid Raza', 'Raza Ali', 'Zain Raza', 'Raza Khan'])
      await addCustomer({ name });

    const firstPage = await owner.get('/customers?q=RAZA&limit=3');
    const secondPage = await owner.get(`/customers?q=RAZA&limit=3&cursor=${firstPage.nextCursor}`);

    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(({ name }) => name),
      ['Raza Ali', 'Raza Khan', 'Abid Raza', 'Zain Raza'],
    );
  });
  test('a long number must match in full, not only by its end', async () =>
    assert.deepEqual(await searchNames({ q: '4210198765432' }), []));
  test('a band with no customers is empty', async () =>
    assert.deepEqual(await searchNames({ band: 'high' }), []));

  test('paging returns each match once', async () => {
    const firstPage = await searchShop.owner.get('/customers?q=771&limit=1');
    const secondPage = await searchShop.owner.get(
      `/customers?q=771&limit=1&cursor=${firstPage.nextCursor}`,
    );
    assert.deepEqual(
      [firstPage.items[0].name, secondPage.items[0].name, secondPage.nextCursor],
      ['Zubair Ali Khan', 'Asma 100% Noor', null],
    );
  });
});
