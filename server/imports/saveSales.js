import { replayAccount } from '@qistwar/core/account.js';
import { replayPlan } from '@qistwar/core/replay.js';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import partition from 'lodash/partition.js';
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
import { MIN_ROWS_FOR_KEY_LOOKUP, replanForeignKeyChecks } from './plannerStatistics.js';

// Small enough that the garbage of a batch dies in the young generation of the heap.
const BATCH_SIZE = 40;

export function createConcurrentChangeError() {
  const message =
    'Someone added or removed one of these people during the import, so nothing was saved. Import the file again.';
  return new HttpError(409, 'import_conflict', message);
}

/** Builds each batch while PostgreSQL inserts the one before it. */
async function insertInBatches(db, items, insertBatch, afterBatch) {
  let previousInsert;
  for (const batch of chunk(items, BATCH_SIZE)) {
    const insert = insertBatch(batch);
    db.defer(insert);
    await previousInsert;
    previousInsert = insert;
    await afterBatch?.(batch);
  }
}

function insertNewGuarantors(db, context, sales) {
  const guarantors = sales.flatMap((sale) => sale.guarantorLinks.map((link) => link.guarantor));
  const newGuarantors = [...new Set(guarantors)].filter(({ isNew }) => isNew);
  return insertInBatches(db, newGuarantors, (batch) => {
    const rows = batch.map((guarantor) => buildGuarantorRow(context, guarantor));
    return insertRows(db, 'guarantors', rows);
  });
}

/** A customer without an agent of their own goes to the member who has their area. */
async function assignByArea(db, businessId, customers) {
  const findMemberId = memoize((area) => findAreaMemberId(db, businessId, area));
  for (const customer of customers) {
    customer.assignedMemberId ??= await findMemberId(customer.area);
  }
}

function insertNewAccounts(db, context, groups) {
  const { businessId, today } = context;
  const customerRows = [];
  const accountRows = [];
  const replayedPlans = [];
  for (const { customer, sales } of groups) {
    const plans = sales.map((sale) => buildImportedPlan(context, sale));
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
    const plans = sales.map((sale) => replayPlan(buildImportedPlan(context, sale), today));
    addedPlans.push(...plans);
    account.plans.push(...plans.map((plan) => ({ ...plan, stored: getPlanFigures(plan) })));
    fillProfile(db, context, account.customer, customer);
    saveAccount(db, context, account);
  }
  await insertPlans(db, businessId, addedPlans);
  await Promise.all(accounts.map((account) => saveSearchText(db, businessId, account)));
}

/**
 * Saves the `sales` of matchRegister under `context.importId`, in batches. It awaits
 * `onProgress(savedCount)` after each one.
 */
export async function saveSales(db, context, sales, onProgress) {
  const { businessId } = context;
  const groups = Object.values(groupBy(sales, (sale) => sale.customer.id)).map((ownSales) => ({
    customer: ownSales[0].customer,
    sales: ownSales,
  }));
  const [newGroups, existingGroups] = partition(groups, ({ customer }) => customer.isNew);
  let savedCount = 0;
  const replanOnce = once(replanForeignKeyChecks);
  async function finishBatch(batch) {
    savedCount += batch.flatMap((group) => group.sales).length;
    if (savedCount >= MIN_ROWS_FOR_KEY_LOOKUP) await replanOnce(db);
    await onProgress(savedCount);
  }

  await insertNewGuarantors(db, context, sales);
  await assignByArea(
    db,
    businessId,
    newGroups.map(({ customer }) => customer),
  );
  await insertInBatches(
    db,
    newGroups,
    (batch) => insertNewAccounts(db, context, batch),
    finishBatch,
  );

  // Existing accounts come last, so that payments to them wait as briefly as possible.
  const existingIds = existingGroups.map(({ customer }) => customer.id);
  const lockedCount = await lockAccounts(db, businessId, existingIds);
  if (lockedCount !== existingIds.length) throw createConcurrentChangeError();
  for (const batch of chunk(existingGroups, BATCH_SIZE)) {
    await extendLockedAccounts(db, context, batch);
    await finishBatch(batch);
  }
  linkBlacklistEntries(
    db,
    businessId,
    groups.map(({ customer }) => customer.id),
  );
}
