import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { unpackAccount } from '@qistwar/core/book/accountFormat.js';
import { listBookCustomers } from '@qistwar/core/book/customerList.js';
import fc from 'fast-check';
import { createParameters, queryRow } from '../../server/database/query.js';
import { MAX_SORTED_CANDIDATES } from '../../server/people/buildPageSelect.js';
import { listIndexConditions } from '../../server/people/searchConditions.js';
import { buildLargeRegisterCsv, importRegister } from '../support/registers.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const PAGE_SIZE = 3;
// The later trigram indexes start at the names "g" and "m".
const NAMES_IN_EACH_INDEX = ['Asif Dogar', 'Fozia Dogar', 'G', 'Latif Dogar', 'M', 'Yasir Dogar'];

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
  for (const [index, name] of NAMES_IN_EACH_INDEX.entries()) {
    await shop.addCustomer({ name, cnic: `717170000000${index}` });
  }
  for (const account of await downloadAccounts()) book.accounts.set(account.customer.id, account);
});

async function searchTwoPages(q) {
  const path = `/customers?${new URLSearchParams({ q, limit: PAGE_SIZE })}`;
  const { items, nextCursor } = await shop.owner.get(path);
  if (!nextCursor) return items;
  return [...items, ...(await shop.owner.get(`${path}&cursor=${nextCursor}`)).items];
}

const listNames = (customers) => customers.map(({ name }) => name);

async function assertSameAsBook(q) {
  const expected = listBookCustomers(book, { q, limit: 2 * PAGE_SIZE }, server.clock.getToday());
  assert.deepEqual(listNames(await searchTwoPages(q)), listNames(expected.items));
}

for (const [description, q, expectedNames] of [
  ['two rare letters', 'qa', ['Qasim "Jr" 100%', 'Zubair Qazi']],
  ['two Urdu letters', 'دی', ['سعدیہ بی بی']],
  ['letters on both sides of a space', 'rq', []],
  ['a quotation mark', '"j', ['Qasim "Jr" 100%']],
  ['a rare number', '0000777', ['Customer 777']],
  ['a number in each trigram index', '71717', NAMES_IN_EACH_INDEX],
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

test('pages continue from each trigram index into the next', async () => {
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

test('two Urdu letters match in a database with the SQL_ASCII encoding', async (t) => {
  const { pool, drop } = await createTestDatabase({ encoding: 'SQL_ASCII' });
  t.after(drop);
  const { values, bind } = createParameters('سعدیہ بی بی');
  const [{ condition }] = listIndexConditions(['دی'], bind);

  const statement = `SELECT ${condition} AS is_candidate FROM (VALUES ($1)) person (search_text)`;

  assert.deepEqual(await queryRow(pool, statement, values), { isCandidate: true });
});
