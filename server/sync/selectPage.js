import { INDEXED_DUE_DATE } from '../accounts/accountQuery.js';
import { prepareStatement, queryRows } from '../database/query.js';
import { isCheckpointUsable, loadCheckpoint } from './logCheckpoints.js';

// A page is `{ customerIds, cursor, rebuild?, truncated?, profileChanged? }`.

const MAX_ACCOUNTS_PER_PAGE = 1000;
const MAX_ENTRIES_PER_PAGE = 1000;
const OWN_RANK = 0;
const OTHER_RANK = 1;
const LOWEST_KEYS = ['2000-01-01', '00000000-0000-0000-0000-000000000000'];
const INITIAL_PROGRESS = [0, OWN_RANK, ...LOWEST_KEYS];

const SELECT_ENTRIES = prepareStatement(`
  SELECT position, action, customer_ids, rebuilds_book FROM activity
  WHERE business_id = $1 AND position > $2 ORDER BY position LIMIT ${MAX_ENTRIES_PER_PAGE}`);

const selectRankedAccounts = (rank, memberOperator) => `
  SELECT ${rank} AS rank, ${INDEXED_DUE_DATE} AS due_date, c.id
  FROM accounts a JOIN customers c ON c.business_id = $1 AND c.id = a.customer_id
  WHERE a.business_id = $1 AND c.assigned_member_id ${memberOperator} $2
    AND (${INDEXED_DUE_DATE}, a.customer_id) > ($3, $4)
  ORDER BY due_date, a.customer_id LIMIT $5`;

// The member's own accounts first, then the soonest due. A sort key that changes between two pages
// is harmless: that write is in the activity log, which the device reads after the last page.
const SELECT_OWN_ACCOUNTS = selectRankedAccounts(OWN_RANK, '=');
const SELECT_OTHER_ACCOUNTS = selectRankedAccounts(OTHER_RANK, 'IS DISTINCT FROM');

async function selectAccountsAfter(db, { businessId, member }, [rank, ...keys], limit) {
  const select = (statement, afterKeys, rowCount) =>
    queryRows(db, statement, [businessId, member.id, ...afterKeys, rowCount]);
  if (rank !== OWN_RANK) return select(SELECT_OTHER_ACCOUNTS, keys, limit);
  const ownRows = await select(SELECT_OWN_ACCOUNTS, keys, limit);
  return [
    ...ownRows,
    ...(await select(SELECT_OTHER_ACCOUNTS, LOWEST_KEYS, limit - ownRows.length)),
  ];
}

async function selectRebuildPage(db, context, cursor) {
  const { query } = context;
  const [sentCount, ...sortKeys] = cursor.progress ?? INITIAL_PROGRESS;
  const limit = Math.max(1, Math.min(MAX_ACCOUNTS_PER_PAGE, query.maxAccounts - sentCount));
  const rows = await selectAccountsAfter(db, context, sortKeys, limit + 1);
  const pageRows = rows.slice(0, limit);
  const truncated = rows.length > limit && sentCount + limit >= query.maxAccounts;
  const hasNextPage = rows.length > limit && !truncated;
  const { rank, dueDate, id } = pageRows.at(-1) ?? {};
  return {
    customerIds: pageRows.map((row) => row.id),
    cursor: {
      ...cursor,
      progress: hasNextPage ? [sentCount + limit, rank, dueDate, id] : undefined,
    },
    truncated,
  };
}

async function startRebuild(db, context, head) {
  return { ...(await selectRebuildPage(db, context, head)), rebuild: true, profileChanged: true };
}

const changesProfile = ({ action }) => /^(business|member)\./.test(action);

function buildUpdatePage(entries, startPosition) {
  const page = { endPosition: startPosition, profileChanged: false };
  const customerIds = new Set();
  for (const entry of entries) {
    if (customerIds.size + entry.customerIds.length > MAX_ACCOUNTS_PER_PAGE) break;
    for (const customerId of entry.customerIds) customerIds.add(customerId);
    page.endPosition = entry.position;
    page.profileChanged ||= changesProfile(entry);
  }
  return { ...page, customerIds: [...customerIds] };
}

/** Decides which accounts the device at `cursor` (null for none) gets next. */
export async function selectPage(db, context, cursor, head) {
  const { businessId } = context;
  if (!cursor || !(await isCheckpointUsable(db, businessId, cursor, head))) {
    return startRebuild(db, context, head);
  }
  if (cursor.progress) return selectRebuildPage(db, context, cursor);
  const entries = await queryRows(db, SELECT_ENTRIES, [businessId, cursor.position]);
  if (entries.some((entry) => entry.rebuildsBook)) return startRebuild(db, context, head);
  const { endPosition, ...page } = buildUpdatePage(entries, cursor.position);
  const isAtHead = endPosition === head.position;
  return { cursor: isAtHead ? head : await loadCheckpoint(db, businessId, endPosition), ...page };
}
