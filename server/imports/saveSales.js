import { replayAccount } from '@qistwar/core/account.js';
import { replayPlan } from '@qistwar/core/replay.js';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import pick from 'lodash/pick.js';
import { buildAccountRow, getPlanFigures } from '../accounts/accountRows.js';
import { loadAccounts } from '../accounts/loadAccount.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { linkBlacklistEntries } from '../blacklist/linkBlacklistEntries.js';
import { saveSearchText } from '../customers/saveSearchText.js';
import { insertRow, insertRows, updateRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { findAreaMemberId } from '../rounds/areaAssignments.js';
import { lockAccounts } from './importLocks.js';
import {
  buildCustomerRow,
  buildGuarantorRow,
  buildImportedPlan,
  CUSTOMER_FIELDS,
  insertPlans,
} from './importRows.js';
import { iterateBatches } from './iterateBatches.js';
import { MIN_ROWS_FOR_KEY_LOOKUP, replanForeignKeyChecks } from './plannerStatistics.js';

// A larger batch takes more memory and is hardly faster.
const BATCH_SIZE = 100;

export function createConcurrentChangeError() {
  const message =
    'Someone added or removed one of these people during the import, so nothing was saved. Import the file again.';
  return new HttpError(409, 'import_conflict', message);
}

function* iteratePeople(people, { isNew }) {
  for (const person of people) if (Boolean(person.isNew) === isNew) yield person;
}

function buildGroup({ sales, saleIndexesByCustomer }, customer) {
  const saleIndexes = saleIndexesByCustomer.get(customer.listIndex);
  return { customer, sales: saleIndexes.map((index) => sales.get(index)) };
}

/**
 * Returns `queueInsert(promise)`, which waits only for the insert before this one. The next batch
 * is then built while PostgreSQL works.
 */
function createInsertQueue(db) {
  let lastInsert;
  return function queueInsert(insert) {
    const previousInsert = lastInsert;
    lastInsert = insert;
    db.defer(insert);
    return previousInsert;
  };
}

async function insertNewGuarantors(db, context, guarantors) {
  const queueInsert = createInsertQueue(db);
  for (const batch of iterateBatches(iteratePeople(guarantors, { isNew: true }), BATCH_SIZE)) {
    const rows = batch.map((guarantor) => buildGuarantorRow(context, guarantor));
    await queueInsert(insertRows(db, 'guarantors', rows));
  }
}

function insertNewAccounts(db, context, groups) {
  const { businessId, today } = context;
  const customerRows = [];
  const accountRows = [];
  const replayedPlans = [];
  for (const { customer, sales } of groups) {
    const plans = sales.map((sale) => buildImportedPlan(context, customer, sale));
    const state = replayAccount({ plans, guarantorLinks: [] }, today);
    customerRows.push(buildCustomerRow(context, customer, plans));
    accountRows.push(buildAccountRow(businessId, customer.id, state));
    replayedPlans.push(...state.plans);
  }
  return Promise.all([
    insertRows(db, 'customers', customerRows),
    insertRows(db, 'accounts', accountRows),
    insertPlans(db, businessId, replayedPlans),
  ]);
}

function fillProfile(db, { businessId, importId }, storedCustomer, profile) {
  const { id } = storedCustomer;
  const fieldNames = CUSTOMER_FIELDS.filter((name) => !storedCustomer[name] && profile[name]);
  if (fieldNames.length === 0) return;
  const changes = pick(profile, fieldNames);
  Object.assign(storedCustomer, changes);
  // updated_at stays, because a later value would block the undo of an earlier import for good.
  db.defer(updateRow(db, 'customers', { businessId, id }, changes));
  db.defer(
    insertRow(db, 'import_filled_fields', { businessId, importId, customerId: id, fieldNames }),
  );
}

async function extendLockedAccounts(db, context, groups) {
  const { businessId, today } = context;
  const groupByCustomerId = keyBy(groups, ({ customer }) => customer.id);
  const accounts = await loadAccounts(db, businessId, Object.keys(groupByCustomerId));
  const addedPlans = [];
  for (const account of accounts) {
    const { customer, sales } = groupByCustomerId[account.customer.id];
    const plans = sales.map((sale) =>
      replayPlan(buildImportedPlan(context, customer, sale), today),
    );
    addedPlans.push(...plans);
    account.plans.push(...plans.map((plan) => ({ ...plan, stored: getPlanFigures(plan) })));
    fillProfile(db, context, account.customer, customer);
    saveAccount(db, context, account);
  }
  await insertPlans(db, businessId, addedPlans);
  await Promise.all(accounts.map((account) => saveSearchText(db, businessId, account)));
}

async function saveNewCustomers(db, context, match, finishBatch) {
  const queueInsert = createInsertQueue(db);
  const findMemberId = memoize((area) => findAreaMemberId(db, context.businessId, area));
  for (const batch of iterateBatches(iteratePeople(match.customers, { isNew: true }), BATCH_SIZE)) {
    // A customer without an agent of their own goes to the member who has their area.
    for (const customer of batch) customer.assignedMemberId ??= await findMemberId(customer.area);
    const groups = batch.map((customer) => buildGroup(match, customer));
    await queueInsert(insertNewAccounts(db, context, groups));
    await finishBatch(groups);
  }
}

async function saveExistingCustomers(db, context, match, finishBatch) {
  const iterateCustomers = () => iteratePeople(match.customers, { isNew: false });
  const customerIds = Array.from(iterateCustomers(), ({ id }) => id);
  const lockedCount = await lockAccounts(db, context.businessId, customerIds);
  if (lockedCount !== customerIds.length) throw createConcurrentChangeError();
  for (const batch of iterateBatches(iterateCustomers(), BATCH_SIZE)) {
    const groups = batch.map((customer) => buildGroup(match, customer));
    await extendLockedAccounts(db, context, groups);
    await finishBatch(groups);
  }
}

/**
 * Saves the result of matchRegister under `context.importId`, in batches, and awaits
 * `onProgress(savedCount)` after each one. Returns the ids of the sales' customers.
 */
export async function saveSales(db, context, match, onProgress) {
  let savedCount = 0;
  const replanOnce = once(replanForeignKeyChecks);
  async function finishBatch(groups) {
    savedCount += groups.flatMap((group) => group.sales).length;
    if (savedCount >= MIN_ROWS_FOR_KEY_LOOKUP) await replanOnce(db);
    await onProgress(savedCount);
  }

  await insertNewGuarantors(db, context, match.guarantors);
  await saveNewCustomers(db, context, match, finishBatch);
  // Existing accounts come last, so that payments to them wait as briefly as possible.
  await saveExistingCustomers(db, context, match, finishBatch);
  const customerIds = Array.from(match.customers, ({ id }) => id);
  linkBlacklistEntries(db, context.businessId, customerIds);
  return customerIds;
}
