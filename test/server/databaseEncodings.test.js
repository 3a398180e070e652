import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

// In these encodings, "ü" is a byte above any in UTF-8, so its name is in the last search index.
const NAMES = ['Gill Brothers', 'Adil Gill', 'Zahid Gill', 'ümit Gill'];

for (const encoding of ['WIN1252', 'LATIN1']) {
  test(`a search finds all matches in a database with the ${encoding} encoding`, async (t) => {
    const server = await startTestServer({ database: await createTestDatabase({ encoding }) });
    t.after(server.stop);
    const shop = await createShop(server);
    for (const name of NAMES) await shop.addCustomer({ name });

    const { items } = await shop.owner.get('/customers?q=gill');

    assert.deepEqual(
      items.map(({ name }) => name),
      NAMES,
    );
  });
}

test('Urdu text is refused with its cause by a database that cannot store it', async (t) => {
  const database = await createTestDatabase({ encoding: 'WIN1252' });
  const server = await startTestServer({ database });
  t.after(server.stop);
  const shop = await createShop(server);
  const customer = await shop.addCustomer();

  const path = `/customers/${customer.id}`;
  const { status, body } = await shop.owner.request('patch', path, { name: 'محمد عمران' });

  assert.equal(status, 422);
  assert.equal(body.error.code, 'unsupported_characters');
});
