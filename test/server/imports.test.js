import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_REGISTER_BYTES } from '@qistwar/core/register/limits.js';
import { runTransaction } from '../../server/database/runTransaction.js';
import { matchRegister } from '../../server/imports/matchRegister.js';
import { runInProcess } from '../../server/imports/runInProcess.js';
import { saveSales } from '../../server/imports/saveSales.js';
import { assertRefusal } from '../support/assertRefusal.js';
import {
  buildLargeRegisterCsv,
  buildRegisterCsv,
  buildRegisterForm,
  convertToWorkbook,
  importRegister,
  readRegisterFile,
  readSampleRegister,
} from '../support/registers.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);

const CLEAN_CSV = readSampleRegister('clean.csv');
const summarizeReport = ({ accounts, customers, balance, problems }) => [
  accounts,
  customers,
  balance,
  problems.map(({ row }) => row),
];
const listItems = async (shop, path) => (await shop.owner.get(path)).items;

// First in the file, while the database is still nearly empty.
test('foreign key checks do not scan all the plans that an import has saved', async () => {
  const shop = await createShop(server);
  await shop.addPlan();
  await server.pool.query('ANALYZE plans');
  const { entries } = await readRegisterFile(buildLargeRegisterCsv(500));
  const context = {
    businessId: shop.business.id,
    member: (await shop.owner.get('/me')).member,
    importId: randomUUID(),
    now: server.clock.now(),
    today: '2027-01-15',
  };
  const { rows } = await runTransaction(server.pool, async (db) => {
    const match = await matchRegister(db, context.businessId, entries);
    await saveSales(db, context, match, () => {});
    return db.query(
      `SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'plans'`,
    );
  });
  // Scans would read about 1,600,000 rows.
  assert.ok(rows[0].count < 500_000, `${rows[0].count} rows were read`);
});

const SUMMARY_BY_SAMPLE = {
  'clean.csv': [4, 3, 243_500, []],
  'as-kept.csv': [4, 3, 243_500, []],
  'problems.csv': [1, 1, 30_000, [3, 4, 5, 6]],
  'by-agent.csv': [3, 3, 36_500, []],
  'urdu.csv': [2, 2, 48_000, []],
  'stacked-header.csv': [2, 2, 48_333, []],
};

for (const [fileName, expected] of Object.entries(SUMMARY_BY_SAMPLE)) {
  test(`imports ${fileName}`, async () => {
    const report = await importRegister(await createShop(server), readSampleRegister(fileName));
    assert.deepEqual(summarizeReport(report), expected);
  });

  test(`imports ${fileName} saved as .xlsx`, async () => {
    const workbook = await convertToWorkbook({ Register: readSampleRegister(fileName) });
    assert.deepEqual(
      summarizeReport(await importRegister(await createShop(server), workbook)),
      expected,
    );
  });
}

test('a preview gives the figures and saves nothing', async () => {
  const shop = await createShop(server);
  const report = await shop.owner.post('/imports/preview', buildRegisterForm(CLEAN_CSV));
  assert.deepEqual(summarizeReport(report), [4, 3, 243_500, []]);
  assert.deepEqual(await listItems(shop, '/customers'), []);
});

test('what was paid before fills the oldest installments', async () => {
  const shop = await createShop(server);
  await importRegister(shop, CLEAN_CSV);
  const { id } = (await listItems(shop, '/plans')).find(({ khataNumber }) => khataNumber === '102');
  const plan = await shop.owner.get(`/plans/${id}`);
  assert.deepEqual(
    [plan.saleDate, plan.firstDueDate, plan.markupPct],
    ['2026-05-12', '2026-06-12', null],
  );
  assert.deepEqual(
    plan.installments.slice(0, 6).map(({ paid }) => paid),
    [9000, 9000, 9000, 9000, 3000, 0],
  );
});

test('an opening amount is not a collection, and is neither on time nor late', async () => {
  const shop = await createShop(server);
  await importRegister(shop, buildRegisterCsv({ Date: '10/10/2026', Zamin: 'Tariq' }));
  assert.deepEqual(await listItems(shop, '/payments'), []);
  assert.equal((await listItems(shop, '/customers'))[0].riskScore, 50);
});

test('applies corrections to the guessed columns', async () => {
  const csv = buildRegisterCsv({ Balance: null, Lena: '20000' });
  const options = { columns: [{ index: 10, field: 'balance' }] };
  assert.equal((await importRegister(await createShop(server), csv, { options })).balance, 20_000);
});

test('two imports of one file at once add it once', async () => {
  const shop = await createShop(server);
  const csv = buildLargeRegisterCsv(300);
  // The padded copy takes the large-file queue, so the two transactions really overlap.
  const reports = await Promise.all(
    [csv, csv + ' '.repeat(300_000)].map((content) => importRegister(shop, content)),
  );
  assert.deepEqual(reports.map(({ accounts }) => accounts).sort(), [0, 300]);
  assert.equal((await shop.owner.get('/customers/count')).count, 300);
});

test('a retry with the same clientId returns the first result', async () => {
  const shop = await createShop(server);
  const fields = { clientId: randomUUID() };
  const first = await shop.owner.request('post', '/imports', buildRegisterForm(CLEAN_CSV, fields));
  const retry = await shop.owner.request('post', '/imports', buildRegisterForm(CLEAN_CSV, fields));
  assert.deepEqual([first.status, retry.status], [201, 200]);
  assert.deepEqual([retry.body.id, retry.body.accounts], [first.body.id, 4]);
});

test('reports progress to its own shop only', async () => {
  const [shop, otherShop] = await Promise.all([createShop(server), createShop(server)]);
  const clientId = randomUUID();
  await importRegister(shop, CLEAN_CSV, { clientId });
  const path = `/imports/progress/${clientId}`;
  assert.deepEqual(await shop.owner.get(path), { savedCount: 4, totalCount: 4 });
  assert.deepEqual(await otherShop.owner.get(path), { savedCount: 0, totalCount: null });
});

test('a large import refreshes the planner statistics', async () => {
  await importRegister(await createShop(server), buildLargeRegisterCsv(1000));
  const { rows } = await server.pool.query(
    `SELECT reltuples = (SELECT count(*) FROM plans) AS fresh FROM pg_class WHERE relname = 'plans'`,
  );
  assert.equal(rows[0].fresh, true);
});

test('the problem file holds the rows that were left out', async () => {
  const { owner } = await createShop(server);
  const file = await owner.post(
    '/imports/problems',
    buildRegisterForm(readSampleRegister('problems.csv')),
  );
  const { table } = await readRegisterFile(file);
  assert.deepEqual(
    table.rows.map(({ cells }) => cells[2]),
    ['202', '203', '204', '205'],
  );
});

test('every heading of the blank template is recognized', async () => {
  const { owner } = await createShop(server);
  const { table, problems } = await readRegisterFile(await owner.get('/imports/template'));
  assert.deepEqual([table.columns.filter(({ field }) => !field), problems], [[], []]);
});

const REFUSALS = [
  [
    'a line of many megabytes',
    413,
    'too_large',
    () => buildRegisterForm(','.repeat(MAX_REGISTER_BYTES - 1)),
  ],
  [
    'a file over 20 MB',
    413,
    'too_large',
    () => buildRegisterForm(Buffer.alloc(MAX_REGISTER_BYTES + 1)),
  ],
  ['too many rows', 413, 'too_large', () => buildRegisterForm('a,b\n'.repeat(70_000))],
  [
    'a missing column',
    422,
    'missing_columns',
    () => buildRegisterForm(buildRegisterCsv({ Balance: null })),
  ],
  [
    'an unknown option',
    422,
    'invalid_input',
    () => buildRegisterForm(CLEAN_CSV, { options: { advance: 0 } }),
  ],
];

for (const [description, status, code, buildForm] of REFUSALS) {
  test(`refuses ${description}`, async () => {
    const { owner } = await createShop(server);
    assertRefusal(await owner.request('post', '/imports', buildForm()), status, code);
  });
}

test('staff cannot import', async () => {
  const staff = await (await createShop(server)).addMember('staff');
  assertRefusal(
    await staff.request('post', '/imports', buildRegisterForm(CLEAN_CSV)),
    403,
    'forbidden',
  );
});

test('gives up on a file that is not read within the read timeout', async () => {
  const file = Buffer.from('\n'.repeat(5_000_000));
  const task = {
    taskName: 'previewRegister',
    databaseUrl: server.databaseUrl,
    fileByteCount: file.length,
    context: { options: {} },
  };
  await assert.rejects(runInProcess(task, [file], { readTimeoutMs: 1 }), { status: 413 });
});

test('a reused process discards the file of a task that failed before reading it', async () => {
  const runTask = (taskName, text) =>
    runInProcess(
      {
        taskName,
        databaseUrl: server.databaseUrl,
        fileByteCount: text.length,
        context: { options: {} },
      },
      [Buffer.from(text)],
      { readTimeoutMs: 60_000, reusesProcess: true },
    );
  await runTask('unknownTask', 'Name,Mobile');
  const { refusal } = await runTask('previewRegister', '\n\n');
  assert.equal(refusal.code, 'empty_file');
});
