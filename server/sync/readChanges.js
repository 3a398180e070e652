import { packAccount } from '@qistwar/core/book/accountFormat.js';
import { encodeColumns } from '@qistwar/core/book/columns.js';
import difference from 'lodash/difference.js';
import { getVisibleMemberId, loadCashBalances } from '../cash/cashBalances.js';
import { getCollectorId, SELECT_COLLECTED_AMOUNT } from '../dashboard/collections.js';
import { prepareStatement, queryRow, queryRows } from '../database/query.js';
import { readLogSnapshot } from '../writes/activityLog.js';
import { loadBookAccounts } from './loadBookAccounts.js';
import { loadCheckpoint } from './logCheckpoints.js';
import { selectPage } from './selectPage.js';
import { decodeSyncCursor, encodeSyncCursor } from './syncCursor.js';

const SELECT_RECORDED_CLIENT_IDS = prepareStatement(`
  SELECT client_id FROM activity WHERE business_id = $1 AND client_id = ANY($2)`);

const SELECT_ACTIVE_MEMBERS = prepareStatement(`
  SELECT id, name, role FROM members WHERE business_id = $1 AND active ORDER BY name, id`);

async function findRecordedClientIds(db, { businessId, query }) {
  if (!query.clientIds) return [];
  const rows = await queryRows(db, SELECT_RECORDED_CLIENT_IDS, [businessId, query.clientIds]);
  return rows.map((row) => row.clientId);
}

async function loadCollected(db, { businessId, member, today }) {
  const values = [businessId, today, getCollectorId(member)];
  const { amount } = await queryRow(db, prepareStatement(SELECT_COLLECTED_AMOUNT), values);
  return { date: today, amount };
}

async function loadOwnCashBalance(db, { businessId, member }) {
  const memberId = getVisibleMemberId(member);
  return memberId && (await loadCashBalances(db, businessId, memberId))[0];
}

/**
 * Returns one page of GET /sync/changes from one snapshot. After a page with `more` false, the
 * device's book, `collected`, `cashBalance` and `recordedClientIds` therefore describe one instant.
 */
export function readChanges(context) {
  const { pool, clock, businessId, member, query } = context;
  return readLogSnapshot(pool, businessId, async (db) => {
    const head = await loadCheckpoint(db, businessId);
    const since = query.since ? decodeSyncCursor(member, query.since) : null;
    const { customerIds, cursor, ...flags } = await selectPage(db, context, since, head);
    const [accounts, collected, cashBalance, recordedClientIds, members] = await Promise.all([
      loadBookAccounts(db, context, customerIds),
      loadCollected(db, context),
      loadOwnCashBalance(db, context),
      findRecordedClientIds(db, context),
      flags.profileChanged ? queryRows(db, SELECT_ACTIVE_MEMBERS, [businessId]) : undefined,
    ]);
    const packedAccounts = accounts.map(packAccount);
    const existingIds = accounts.map((account) => account.customer.id);
    return {
      cursor: encodeSyncCursor(member, cursor),
      more: Boolean(cursor.progress) || cursor.position < head.position,
      rebuild: false,
      truncated: false,
      profileChanged: false,
      ...flags,
      accounts: query.layout === 'columns' ? encodeColumns(packedAccounts) : packedAccounts,
      removed: difference(customerIds, existingIds),
      collected,
      cashBalance,
      recordedClientIds,
      members,
      serverTime: clock.now(),
    };
  });
}
