import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import times from 'lodash/times.js';
import { combineWrites } from '../../server/database/combineWrites.js';
import { queryRows } from '../../server/database/query.js';
import { insertRow } from '../../server/database/rows.js';
import { prepareUpdate } from '../../server/database/rowWrites.js';
import { runTransaction } from '../../server/database/runTransaction.js';
import { startTestServer } from '../support/testServer.js';

const CHECK_VIOLATION = '23514';

const { pool, stop } = await startTestServer();
after(stop);
await pool.query(`
  CREATE TABLE items (amount integer CHECK (amount >= 0), note text DEFAULT 'none', tags text[],
                      ids uuid[], created_at timestamptz)`);
beforeEach(() => pool.query('DELETE FROM items'));

const buildItems = (count) =>
  times(count, (index) => ({ amount: index, note: `$${index}`, tags: ['a', `b${index}`] }));
const loadItems = () => queryRows(pool, 'SELECT amount, note, tags FROM items ORDER BY amount');

function insertItems(items) {
  return runTransaction(pool, (db) =>
    combineWrites(db, (batch) => {
      for (const item of items) batch.defer(insertRow(batch, 'items', item));
    }),
  );
}

for (const count of [0, 1, 60]) {
  test(`each of ${count} writes stores its own values`, async () => {
    await insertItems(buildItems(count));

    assert.deepEqual(await loadItems(), buildItems(count));
  });
}

for (const count of [1, 2]) {
  test(`each of ${count} updates changes only its own row`, async () => {
    await insertItems(buildItems(count + 1));
    const updateNote = prepareUpdate('items', ['amount'], ['note']);
    const notes = times(count, (index) => `"نوٹ" ${index}`);

    await runTransaction(pool, (db) =>
      combineWrites(db, (batch) => {
        for (const values of notes.entries()) batch.defer(batch.query(updateNote, values));
      }),
    );

    assert.deepEqual(
      (await loadItems()).map(({ note }) => note),
      [...notes, `$${count}`],
    );
  });
}

for (const [description, row] of Object.entries({
  'a time with milliseconds': { createdAt: new Date('2026-03-01T19:00:00.123Z') },
  'Urdu, emoji, quotes and backslashes': { note: `قسط 🧾 "a" 'b' \\n \\u0041 \n` },
  'an empty string': { note: '' },
  null: { note: null },
  undefined: { note: undefined },
  'an empty array': { ids: [] },
  'an array of UUIDs': { ids: [randomUUID(), randomUUID()] },
})) {
  test(`the bulk form stores ${description} as the single form does`, async () => {
    await insertRow(pool, 'items', row);
    await insertItems([row, row]);

    const [singleRow, ...bulkRows] = await queryRows(pool, 'SELECT * FROM items');
    assert.deepEqual(bulkRows, [singleRow, singleRow]);
  });
}

test('the writes are one command of the transaction', async () => {
  await insertItems(buildItems(3));

  assert.equal((await queryRows(pool, 'SELECT DISTINCT cmin::text FROM items')).length, 1);
});

test('a write that fails rejects the transaction and stores nothing', async () => {
  const items = [...buildItems(2), { amount: -1 }];

  await assert.rejects(insertItems(items), { code: CHECK_VIOLATION });

  assert.deepEqual(await loadItems(), []);
});

test('a statement without a bulk form is refused', () => {
  const deleteItems = (batch) => batch.query('DELETE FROM items', []);

  assert.throws(() => combineWrites(pool, deleteItems), /only statements from rowWrites/);
});

test('a write after an await rejects the transaction and stores nothing', async () => {
  async function insertAcrossAwait(batch) {
    for (const item of buildItems(2)) await insertRow(batch, 'items', item);
  }

  const transaction = runTransaction(pool, (db) => combineWrites(db, insertAcrossAwait));

  await assert.rejects(transaction, /after combineWrites returned/);
  assert.deepEqual(await loadItems(), []);
});
