import { buildTimeline } from '@qistwar/core/rounds/timeline.js';
import { loadAccount } from '../accounts/loadAccount.js';
import { loadMembersById } from '../accounts/loadAccountDetails.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { queryRows } from '../database/query.js';
import { readSnapshot } from '../database/runTransaction.js';
import { requireRecord } from '../http/errors.js';
import { SELECT_REMINDERS } from '../reminders/readReminders.js';
import { SELECT_VISITS } from '../visits/createVisit.js';

const MAX_ENTRIES_PER_TABLE = 2000;
const LATEST_OF_CUSTOMER = `AND customer_id = $2 ORDER BY entry_number DESC LIMIT ${MAX_ENTRIES_PER_TABLE}`;

export async function loadTimeline({ pool, businessId, today, params, query }) {
  const values = [businessId, params.id];
  const [account, reminders, visits, membersById] = await readSnapshot(pool, (db) =>
    Promise.all([
      loadAccount(db, businessId, { customerId: params.id }),
      queryRows(db, `${SELECT_REMINDERS} ${LATEST_OF_CUSTOMER}`, values),
      queryRows(db, `${SELECT_VISITS} ${LATEST_OF_CUSTOMER}`, values),
      loadMembersById(db, businessId),
    ]),
  );
  const { plans } = requireRecord(account, 'customer');
  const entries = buildTimeline({ plans, reminders, visits }, today);
  const [lastId] = query.cursor ? decodeCursor(query.cursor, ['text']) : [];
  return buildPage(
    entries.slice(entries.findIndex((entry) => entry.id === lastId) + 1),
    query.limit,
    (entry) => [entry.id],
    (entry) => ({ ...entry, memberName: membersById[entry.memberId].name }),
  );
}
