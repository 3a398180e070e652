import { summarizeMemberDay } from '@qistwar/core/cash/daySheet.js';
import { addDays, getDayStart } from '@qistwar/core/days.js';
import groupBy from 'lodash/groupBy.js';
import { queryRows } from '../database/query.js';
import { readSnapshot } from '../database/runTransaction.js';
import { isCollector } from './cashBalances.js';
import { ENTRY_COLUMNS, ENTRY_JOINS } from './readCashEntries.js';

const MAX_FLAGGED_ENTRIES = 200;

const SELECT_MEMBERS = `
  SELECT m.id AS member_id, m.name, m.role, m.active,
         (SELECT coalesce(sum(amount), 0) FROM cash_days
          WHERE business_id = $1 AND member_id = m.id AND day < $2) AS opening_cash
  FROM members m WHERE m.business_id = $1 ORDER BY m.role DESC, m.name, m.id`;

const SELECT_TOTALS = `
  SELECT member_id, kind, method, is_owed, sum(amount) AS amount FROM cash_entries
  WHERE business_id = $1 AND entered_on = $2 GROUP BY member_id, kind, method, is_owed`;

// MATERIALIZED lets the day's entries be read in table order, and only the flagged ones be sorted.
const SELECT_FLAGGED_ENTRIES = `
  WITH first_handovers AS MATERIALIZED (
    SELECT m.id AS member_id,
           (SELECT min(entry_number) FILTER (WHERE status <> 'rejected') FROM handovers
            WHERE business_id = $1 AND member_id = m.id AND created_at >= $3 AND created_at < $4)
             AS entry_number
    FROM members m WHERE m.business_id = $1
  ), flagged_entries AS MATERIALIZED (
    SELECT e.*, (e.entry_number > h.entry_number) IS TRUE AS is_after_handover
    FROM cash_entries e JOIN first_handovers h ON h.member_id = e.member_id
    WHERE e.business_id = $1 AND e.entered_on = $2 AND e.kind <> 'handover'
      AND (e.kind NOT IN ('payment', 'advance') OR e.date < $2 OR e.entry_number > h.entry_number)
  )
  SELECT ${ENTRY_COLUMNS}, e.is_after_handover
  FROM (SELECT * FROM flagged_entries ORDER BY entry_number LIMIT ${MAX_FLAGGED_ENTRIES + 1}) e
  ${ENTRY_JOINS} ORDER BY e.entry_number`;

/** The sheet goes by the day on which the server received an entry, so back-dating hides no cash. */
export async function loadDaySheet({ pool, businessId, today, query }) {
  const date = query.date ?? today;
  const values = [businessId, date];
  const [members, totals, flaggedEntries] = await readSnapshot(pool, (db) =>
    Promise.all([
      queryRows(db, SELECT_MEMBERS, values),
      queryRows(db, SELECT_TOTALS, values),
      queryRows(db, SELECT_FLAGGED_ENTRIES, [
        ...values,
        getDayStart(date),
        getDayStart(addDays(date, 1)),
      ]),
    ]),
  );
  const totalsByMemberId = groupBy(totals, 'memberId');
  const entriesByMemberId = groupBy(flaggedEntries.slice(0, MAX_FLAGGED_ENTRIES), 'memberId');
  return {
    date,
    isTruncated: flaggedEntries.length > MAX_FLAGGED_ENTRIES,
    members: members
      .filter(
        (member) =>
          isCollector(member) || member.openingCash !== 0 || member.memberId in totalsByMemberId,
      )
      .map((member) => ({
        ...member,
        ...summarizeMemberDay(member.openingCash, totalsByMemberId[member.memberId] ?? []),
        flaggedEntries: entriesByMemberId[member.memberId] ?? [],
      })),
  };
}
