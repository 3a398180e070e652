import { createFieldError } from '@qistwar/core/errors.js';
import { formatCount } from '@qistwar/core/labels.js';
import { queryRow, queryRows } from '../database/query.js';
import { updateRow } from '../database/rows.js';
import { requireRecord } from '../http/errors.js';
import { lockTeam } from '../team/lockTeam.js';
import { runWrite } from '../writes/runWrite.js';
import { saveAreaMemberId } from './areaAssignments.js';

// The lock makes a removal of the member wait, so that it also unassigns these customers.
const SELECT_ACTIVE_MEMBER =
  'SELECT name FROM members WHERE business_id = $1 AND id = $2 AND active FOR SHARE';

const SELECT_AREA = `
  SELECT area FROM customers WHERE business_id = $1 AND area_key = get_area_key($2) LIMIT 1`;

const ASSIGN_AREA_CUSTOMERS = `
  UPDATE customers SET assigned_member_id = $3, updated_at = $4
  WHERE business_id = $1 AND area_key = get_area_key($2) AND assigned_member_id IS DISTINCT FROM $3
  RETURNING id`;

/** Returns the name for the activity log, and refuses a member who is not on the team. */
async function loadAssigneeName(db, businessId, memberId) {
  if (!memberId) return 'nobody';
  const member = await queryRow(db, SELECT_ACTIVE_MEMBER, [businessId, memberId]);
  if (member) return member.name;
  throw createFieldError('unknown_member', 'memberId', 'This person is not on your team.');
}

/** Sets one customer's `area`, `memberId` or both. An absent key leaves its field as it is. */
export function assignCustomer(context) {
  const { businessId, now, params, body } = context;
  return runWrite(context, {
    action: 'customer.assign',
    lock: { customerId: params.id },
    async apply({ db, account: { customer } }) {
      const { area = customer.area, memberId = customer.assignedMemberId } = body;
      const changes = { area, assignedMemberId: memberId };
      const record = { id: customer.id, ...changes };
      const isReassigned = memberId !== customer.assignedMemberId;
      if (!isReassigned && area === customer.area) return { record };

      const summary = isReassigned
        ? `Assigned ${customer.name} to ${await loadAssigneeName(db, businessId, memberId)}`
        : `Changed the area of ${customer.name}`;
      await updateRow(
        db,
        'customers',
        { businessId, id: customer.id },
        { ...changes, updatedAt: now },
      );
      return { record, summary };
    },
  });
}

/** Gives every customer of an area, and those added to it later, to one member or to nobody. */
export function assignArea(context) {
  const { businessId, now } = context;
  const { area, memberId } = context.body;
  return runWrite(context, {
    action: 'area.assign',
    async apply({ db }) {
      // Removing a member also updates many customers, in another order, which could deadlock.
      await lockTeam(db, context);
      requireRecord(await queryRow(db, SELECT_AREA, [businessId, area]), 'area');
      const assigneeName = await loadAssigneeName(db, businessId, memberId);
      await saveAreaMemberId(db, businessId, area, memberId);
      const rows = await queryRows(db, ASSIGN_AREA_CUSTOMERS, [businessId, area, memberId, now]);
      return {
        record: { area, memberId, changedCount: rows.length },
        customerIds: rows.map((row) => row.id),
        summary: `Assigned ${area} (${formatCount(rows.length, 'customer')}) to ${assigneeName}`,
      };
    },
  });
}
