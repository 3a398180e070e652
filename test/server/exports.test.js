import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { buffer as readBuffer } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createZipStream } from '../../server/exports/createZipStream.js';
import { prefetchBatches } from '../../server/exports/prefetchBatches.js';
import { readCsvChunks } from '../../server/exports/readTable.js';
import { PAYMENTS } from '../../server/exports/tables/money.js';
import { saveFile } from '../../server/files/fileStore.js';
import { extractZip, parseCsv } from '../support/downloads.js';
import { hasBlockedSession } from '../support/hasBlockedSession.js';
import { buildRegisterCsv, importRegister } from '../support/registers.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';
import { uploadPhoto } from '../support/uploads.js';
import { waitUntil } from '../support/waitUntil.js';

const MEGABYTE = 2 ** 20;

const server = await startTestServer();
after(server.stop);

let shop;
beforeEach(async () => {
  shop = await createShop(server);
});

const fetchCsv = async (name) => parseCsv(await shop.owner.get(`/exports/${name}`));
const fetchArchive = async () => extractZip(await shop.owner.get('/exports/archive'));
const countBusyConnections = () => server.pool.totalCount - server.pool.idleCount;

for (const name of ['customers', 'plans', 'payments', 'report?from=2027-01-01&to=2027-01-31']) {
  test(`${name} starts with the byte order mark that makes Excel read UTF-8`, async () => {
    const content = await shop.owner.get(`/exports/${name}`);
    assert.deepEqual([...content.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  });
}

for (const [field, value, heading, expected] of [
  ['name', 'سعدیہ بی بی', 'Name', 'سعدیہ بی بی'],
  ['name', '=1+1', 'Name', "'=1+1"],
  ['address', 'House "4", Ichhra', 'Address', 'House "4", Ichhra'],
  ['cnic', '3520212345671', 'CNIC', '35202-1234567-1'],
  ['mobile', '+923001234567', 'Mobile', '0300-1234567'],
  ['altPhone', '04235761234', 'Other phone', '042-35761234'],
]) {
  test(`a customer's ${field} ${value} is written as ${expected}`, async () => {
    await shop.addCustomer({ [field]: value });
    assert.equal((await fetchCsv('customers'))[0][heading], expected);
  });
}

for (const [serial, expected] of [
  ['356938035643809', "'356938035643809"],
  ['007', "'007"],
  ['12/3', "'12/3"],
  ['SN-1042', 'SN-1042'],
]) {
  test(`the serial ${serial} is written as ${expected}`, async () => {
    await shop.addPlan({ serial });
    assert.equal((await fetchCsv('plans'))[0]['Serial or IMEI'], expected);
  });
}

test('an unknown cash price and markup are blank, not 0', async () => {
  await importRegister(shop, buildRegisterCsv({}));
  const [row] = await fetchCsv('plans');
  assert.deepEqual([row['Cash price'], row['Markup %']], ['', '']);
});

test('a deleted payment is listed outside the Amount column', async () => {
  const payment = await shop.addPayment(await shop.addPlan(), 4000);
  await shop.owner.delete(`/payments/${payment.id}`, { reason: 'Entered twice' });
  const [row] = await fetchCsv('payments');
  assert.deepEqual(
    [row.Amount, row['Deleted amount'], row.Deleted],
    ['', '4000', '2027-01-15 12:00'],
  );
});

test('batches that end within one day neither skip nor repeat a row', async () => {
  const plan = await shop.addPlan();
  for (const amount of [1, 2, 3, 4]) await shop.addPayment(plan, amount);
  const chunks = readCsvChunks(server.pool, shop.business.id, { ...PAYMENTS, batchSize: 2 });
  assert.deepEqual(
    parseCsv(await readBuffer(chunks)).map((row) => row.Amount),
    ['1', '2', '3', '4'],
  );
});

test('a batch that fails while the reader is paused fails its next read', async () => {
  async function* generateBatches() {
    yield ['first row'];
    throw new Error('Connection lost');
  }
  const batches = prefetchBatches(generateBatches());
  await batches.next();
  await yieldToEventLoop();
  await assert.rejects(batches.next(), /Connection lost/);
});

test('the archive leaves out what is saved while it downloads', async () => {
  const plan = await shop.addPlan();
  const lockHolder = await server.pool.connect();
  // This blocks the archive between payments.csv and activity.csv.
  await lockHolder.query('BEGIN; LOCK TABLE reminders');
  const download = fetchArchive();
  await waitUntil(() => hasBlockedSession(server.pool));
  await shop.addPayment(plan, 1234);
  lockHolder.release(true);

  assert.doesNotMatch(String((await download)['activity.csv']), /1,234/);
});

test('the archive holds the photo that customers.csv names', async () => {
  const cnicFrontUrl = await uploadPhoto(shop.owner);
  await shop.addCustomer({ cnicFrontUrl });
  const archive = await fetchArchive();
  const [row] = parseCsv(archive['customers.csv']);
  assert.deepEqual(archive[row['CNIC front']], await shop.owner.get(cnicFrontUrl));
});

test('the archive holds each agreement with its logo', async () => {
  await shop.owner.patch('/business', { logoUrl: await uploadPhoto(shop.owner) });
  const { agreement } = await shop.addPlan();
  const page = String((await fetchArchive())[`agreements/${agreement.number}.html`]);
  assert.match(page, /class="logo" alt="" src="data:image\/jpeg.*Imran Yousaf/s);
});

test("the archive holds no other business's records", async () => {
  const otherShop = await createShop(server);
  await otherShop.addPayment(await otherShop.addPlan(), 1000);
  await uploadPhoto(otherShop.owner);
  const filledPaths = Object.entries(await fetchArchive())
    .filter(([path]) => !path.startsWith('agreements/fonts/'))
    .filter(([path, content]) => !path.endsWith('.csv') || parseCsv(content).length > 0)
    .map(([path]) => path);
  assert.deepEqual(filledPaths, ['business.csv', 'team.csv', 'activity.csv']);
});

test('a cancelled download frees its connection and its slot in the queue', async () => {
  const context = { businessId: shop.business.id, now: server.clock.now() };
  await saveFile(server.pool, context, {
    contentType: 'application/pdf',
    content: randomBytes(8 * MEGABYTE),
  });
  const response = await fetch(`${server.apiUrl}/exports/archive`, {
    headers: { authorization: `Bearer ${shop.owner.session.accessToken}` },
  });
  assert.equal(response.status, 200);
  await response.body.cancel();
  assert.deepEqual(await fetchCsv('customers'), []);
  await waitUntil(() => countBusyConnections() === 0);
});

async function* generateEntries(entryCount, createContent) {
  for (let index = 0; index < entryCount; index += 1) {
    yield { name: `${index}.bin`, content: createContent(), isCompressed: true };
  }
}

test('a ZIP stream reads entries only as fast as it is consumed', async () => {
  let producedBytes = 0;
  let consumedBytes = 0;
  let maxBufferedBytes = 0;
  const entries = generateEntries(40, () => {
    producedBytes += MEGABYTE;
    return Buffer.alloc(MEGABYTE);
  });
  for await (const chunk of createZipStream(entries, server.clock.now(), 20)) {
    await yieldToEventLoop();
    maxBufferedBytes = Math.max(maxBufferedBytes, producedBytes - consumedBytes);
    consumedBytes += chunk.length;
  }
  assert.ok(maxBufferedBytes <= 10 * MEGABYTE, `Buffered ${maxBufferedBytes} bytes`);
});

test('entries beyond the limit of one ZIP go into nested parts', async () => {
  const zip = createZipStream(
    generateEntries(5, () => Buffer.from('x')),
    server.clock.now(),
    2,
  );
  const archive = await extractZip(await readBuffer(zip));
  const parts = [
    archive,
    await extractZip(archive['part-2.zip']),
    await extractZip(archive['part-3.zip']),
  ];
  assert.deepEqual(parts.map(Object.keys), [
    ['0.bin', '1.bin', 'part-2.zip', 'part-3.zip'],
    ['2.bin', '3.bin'],
    ['4.bin'],
  ]);
});

test('a failure inside an entry fails the ZIP stream instead of truncating the entry', async () => {
  async function* readFailingContent() {
    yield 'first row';
    throw new Error('Connection lost');
  }
  const zip = createZipStream(generateEntries(1, readFailingContent), server.clock.now());
  await assert.rejects(readBuffer(zip), /Connection lost/);
});
