import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import { unpackAccount } from '@qistwar/core/book/accountFormat.js';
import { listBookCustomers } from '@qistwar/core/book/customerList.js';
import fc from 'fast-check';
import { queryRows } from '../../server/database/query.js';
import { MAX_SORTED_CANDIDATES } from '../../server/people/buildPageSelect.js';
import { NAME_RANGES } from '../../server/people/nameRanges.js';
import { listSearchValues } from '../../server/people/searchParameters.js';
import { prepareSearch } from '../../server/people/searchPeople.js';
import { buildLargeRegisterCsv, importRegister } from '../support/registers.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const PAGE_SIZE = 3;
const BOUNDARY_NAMES = NAME_RANGES.slice(1).map(({ start }) => start);
const NAMES = ['Asif Dogar', 'Hammad Dogar', 'Muhammad Ahmad', 'Muhammad Latif', 'Yasir Dogar'];

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const book = { accounts: new Map() };

async function downloadAccounts(query) {
  const page = await shop.owner.get(`/sync/changes?${new URLSearchParams(query)}`);
  const laterAccounts = page.more ? await downloadAccounts({ since: page.cursor }) : [];
  return [...page.accounts.map(unpackAccount), ...laterAccounts];
}

before(async () => {
  await importRegister(shop, buildLargeRegisterCsv(MAX_SORTED_CANDIDATES + 20));
  await shop.addCustomer({ name: 'Zubair Qazi', cnic: '6110100000011' });
  await shop.addCustomer({ name: 'Qasim "Jr" 100%', cnic: '6110100000021' });
  await shop.addCustomer({ name: 'سعدیہ بی بی', cnic: '6110100000032' });
  for (const [index, name] of BOUNDARY_NAMES.entries()) {
    await shop.addCustomer({ name, cnic: String(7171700000000 + index) });
  }
  for (const [index, name] of NAMES.entries()) {
    const { id } = await shop.addCustomer({ name, cnic: `818180000000${index}` });
    if (index % 2 === 0)
      await shop.owner.post('/blacklist', { customerId: id, reason: 'Absconded' });
  }
  for (const account of await downloadAccounts()) book.accounts.set(account.customer.id, account);
});

async function searchTwoPages(q, options) {
  const path = `/customers?${new URLSearchParams({ q, limit: PAGE_SIZE, ...options })}`;
  const { items, nextCursor } = await shop.owner.get(path);
  if (!nextCursor) return items;
  return [...items, ...(await shop.owner.get(`${path}&cursor=${nextCursor}`)).items];
}

const listNames = (customers) => customers.map(({ name }) => name);

async function assertSameAsBook(q, { limit = PAGE_SIZE, ...filters } = {}) {
  const expected = listBookCustomers(
    book,
    { q, limit: 2 * limit, ...filters },
    server.clock.getToday(),
  );
  const customers = await searchTwoPages(q, { limit, ...filters });
  assert.deepEqual(listNames(customers), listNames(expected.items));
}

for (const [description, q, expectedNames] of [
  ['two rare letters', 'qa', ['Qasim "Jr" 100%', 'Zubair Qazi']],
  ['two Urdu letters', 'دی', ['سعدیہ بی بی']],
  ['letters on both sides of a space', 'rq', []],
  ['a quotation mark', '"j', ['Qasim "Jr" 100%']],
  ['a rare number', '0000777', ['Customer 777']],
  [
    'letters that start one name and occur in others',
    'asi',
    ['Asif Dogar', 'Qasim "Jr" 100%', 'Yasir Dogar'],
  ],
]) {
  test(`a search for ${description} finds exactly its matches`, async () => {
    assert.deepEqual(listNames(await searchTwoPages(q)), expectedNames);
  });
}

for (const q of ['us', 'tomer', '3520']) {
  test(`"${q}", with more candidates than are sorted, gives the offline book's order`, () =>
    assertSameAsBook(q));
}

test("matches at the end of a range full of candidates give the offline book's order", () =>
  assertSameAsBook('tomer 99'));

test('a name on the boundary of two search indexes is listed once', async () => {
  const { items } = await shop.owner.get('/customers?q=71717');
  assert.deepEqual(listNames(items), BOUNDARY_NAMES);
});

test('pages continue from each search index into the next', async () => {
  const names = ['Adil', 'Babar', 'Danish', 'Haris', 'Kamran', 'Majid', 'سعدیہ'].map(
    (name) => `${name} Gill`,
  );
  const otherShop = await createShop(server);
  for (const name of names) await otherShop.addCustomer({ name });

  const pages = [await otherShop.owner.get('/customers?q=gill&limit=1')];
  while (pages.at(-1).nextCursor) {
    const cursor = pages.at(-1).nextCursor;
    pages.push(await otherShop.owner.get(`/customers?q=gill&limit=1&cursor=${cursor}`));
  }

  assert.deepEqual(listNames(pages.flatMap(({ items }) => items)), names);
});

test('a range with more candidates than are sorted is followed by the next range', async () => {
  const pages = [await shop.owner.get('/customers?q=0092&limit=100')];
  while (pages.at(-1).nextCursor) {
    const cursor = pages.at(-1).nextCursor;
    pages.push(await shop.owner.get(`/customers?q=0092&limit=100&cursor=${cursor}`));
  }

  const expected = listBookCustomers(book, { limit: book.accounts.size }, server.clock.getToday());
  assert.deepEqual(listNames(pages.flatMap(({ items }) => items)), listNames(expected.items));
});

test('any part of a search text gives the same customers as the offline book', async () => {
  const searchTexts = [...book.accounts.values()].map(({ searchText }) => searchText).sort();
  const property = fc.asyncProperty(
    fc.constantFrom(...searchTexts),
    fc.nat(50),
    fc.integer({ min: 1, max: 9 }),
    (searchText, start, length) => assertSameAsBook(searchText.slice(start, start + length)),
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('any terms, filters and page size give the same customers as the offline book', async () => {
  const words = [...NAMES, 'محمد', 'Customer 1499', '0300'].flatMap((name) => name.split(' '));
  const term = fc
    .tuple(fc.constantFrom(...words), fc.nat(3), fc.integer({ min: 1, max: 8 }))
    .map(([word, start, length]) => word.slice(start, start + length));
  const filters = fc.record(
    { band: fc.constantFrom('low', 'medium', 'high'), blacklisted: fc.boolean() },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(
    fc.array(term, { maxLength: 2 }),
    filters,
    fc.integer({ min: 1, max: 8 }),
    (terms, filter, limit) => assertSameAsBook(terms.join(' '), { limit, ...filter }),
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test('a customer whose search text exceeds a B-tree entry is found in name order', async () => {
  const { id: customerId } = await shop.addCustomer({
    name: 'Customer 1 Wholesale',
    cnic: '6110100000041',
  });
  const drawText = (length) => randomBytes(length / 2).toString('hex');
  for (let planCount = 0; planCount < 20; planCount += 1) {
    const identifiers = {
      serial: drawText(60),
      registrationNumber: drawText(40),
      khataNumber: drawText(40),
    };
    await shop.addPlan({ customerId, ...identifiers });
  }

  const { items } = await shop.owner.get('/customers?q=tomer&limit=3');

  assert.deepEqual(listNames(items), ['Customer 1', 'Customer 1 Wholesale', 'Customer 10']);
});

for (const table of ['customers', 'guarantors']) {
  test(`each range of ${table}' names is served by its search index`, async () => {
    const { bySearchIndexes } = prepareSearch({ table, selectPerson: 'SELECT page.id' });
    const values = listSearchValues(shop.business.id, { q: 'dogar', limit: PAGE_SIZE });

    const plan = await queryRows(server.pool, `EXPLAIN ${bySearchIndexes.text}`, values);

    const expectedIndexes = NAME_RANGES.map((_, index) => `${table}_search_${index}`);
    assert.deepEqual(JSON.stringify(plan).match(/\w+_search_\d+/g), expectedIndexes);
  });
}

test('Urdu letters match in a database with the SQL_ASCII encoding', async (t) => {
  const database = await createTestDatabase({ encoding: 'SQL_ASCII' });
  const asciiServer = await startTestServer({ database });
  t.after(asciiServer.stop);
  const asciiShop = await createShop(asciiServer);
  await asciiShop.addCustomer({ name: 'سعدیہ بی بی' });

  for (const q of ['د', 'دی', 'عدیہ']) {
    const { items } = await asciiShop.owner.get(`/customers?${new URLSearchParams({ q })}`);
    assert.deepEqual(listNames(items), ['سعدیہ بی بی'], q);
  }
});
