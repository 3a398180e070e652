import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { summarizeAccount } from '@qistwar/core/book/figures.js';
import { addMonths, getBusinessDay } from '@qistwar/core/days.js';
import { runCleanups } from '../support/cleanups.js';
import { buildPaymentInput } from '../support/inputs.js';
import { runVerifyBooks } from '../support/runVerifyBooks.js';
import { signInDevice } from '../support/testDevice.js';
import { createShop } from '../support/testShop.js';
import { uploadPhoto } from '../support/uploads.js';
import { startDeployment } from './deployment/startDeployment.js';

const OPERATIONS_PAGE = new URL('../../docs/operations.md', import.meta.url);
const SETUP_TIMEOUT_MS = 120_000;

const today = getBusinessDay(new Date());
const REPORT_PATHS = [
  `/reports?from=${addMonths(today, -12)}&to=${today}`,
  '/dashboard',
  '/day-sheet',
  '/exports/payments',
];

let shop, plan, photoUrl, device, originalReports, originalPhoto, restoredDatabaseUrl;

const loadReports = () => Promise.all(REPORT_PATHS.map((path) => shop.owner.get(path)));

/** Runs the line of the operations page that starts with `programName`. */
async function runDocumentedCommand(cluster, programName, databaseUrl) {
  const lines = (await readFile(OPERATIONS_PAGE, 'utf8')).split('\n');
  const command = lines.find((line) => line.startsWith(`${programName} `));
  assert.ok(command, `docs/operations.md has no ${programName} command`);
  await cluster.runCommand(command, { DATABASE_URL: databaseUrl });
}

async function addRecordsBeforeDump(server) {
  shop = await createShop(server);
  const agent = await shop.addMember('recovery');
  photoUrl = await uploadPhoto(shop.owner);
  const customer = await shop.addCustomer({
    name: 'عمران یوسف',
    area: 'Ichhra',
    cnicFrontUrl: photoUrl,
  });
  plan = await shop.addPlan({ customerId: customer.id, firstDueDate: addMonths(today, -2) });
  await shop.addPayment(plan, 15_000, {}, agent);
  device = await signInDevice(server, agent);
}

/** The device syncs changes that the restore loses, and then takes a payment offline. */
async function addRecordsAfterDump() {
  await shop.addPayment(plan, 2000);
  await shop.addPlan();
  await device.sync();
  device.disconnect();
  const body = buildPaymentInput({ planId: plan.id, amount: 500, date: today });
  await device.saveChange({ path: '/payments', body });
}

async function dumpAndRestoreShop() {
  const { cluster, databaseUrl, startServer, restartServer } = await startDeployment();
  const server = await startServer();
  await addRecordsBeforeDump(server);
  originalReports = await loadReports();
  originalPhoto = await shop.owner.get(photoUrl);
  await runDocumentedCommand(cluster, 'pg_dump', databaseUrl);
  await addRecordsAfterDump();

  await server.stop();
  restoredDatabaseUrl = await cluster.createDatabase('restored');
  await runDocumentedCommand(cluster, 'pg_restore', restoredDatabaseUrl);
  await restartServer(server, { DATABASE_URL: restoredDatabaseUrl });
}

after(runCleanups);
before(dumpAndRestoreShop, { timeout: SETUP_TIMEOUT_MS });

test('a restored dump gives the same reports', async () => {
  assert.deepEqual(await loadReports(), originalReports);
});

test('a restored dump gives the same photo', async () => {
  assert.deepEqual(await shop.owner.get(photoUrl), originalPhoto);
});

test('a device that was ahead of the dump sends its Outbox and gets the restored book', async () => {
  await device.sync();
  const accounts = [...device.getBook().accounts.values()];

  assert.deepEqual(device.getOutboxItems(), []);
  assert.equal((await shop.owner.get(`/plans/${plan.id}`)).balance, 44_500);
  assert.deepEqual(
    accounts.map((account) => summarizeAccount(account, today).balance),
    [44_500],
  );
});

test('verify-books passes after a new sale in the restored database', async () => {
  await shop.addPayment(await shop.addPlan(), 1000);
  const { exitCode, output } = await runVerifyBooks(restoredDatabaseUrl);
  assert.equal(exitCode, 0, output);
});
