import { RuleError } from '@qistwar/core/errors.js';
import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { queryRows } from '../database/query.js';
import { updateRow } from '../database/rows.js';
import { runWrite } from '../writes/runWrite.js';
import { lockTeam } from './lockTeam.js';
import { listOwners, loadMember } from './memberQueries.js';

/** An owner has seen every open invite code and could rejoin with one, so those are withdrawn. */
async function revokeOwnership(db, member) {
  if (member.role !== 'owner') return;
  const owners = await listOwners(db, member.businessId);
  if (owners.length === 1) {
    throw new RuleError(
      'last_owner',
      'A business must keep an owner. Make another member an owner first.',
    );
  }
  await db.query('DELETE FROM invites WHERE business_id = $1 AND used_by IS NULL', [
    member.businessId,
  ]);
}

/** Ends a membership under the team lock. Returns the ids of the customers that it unassigned. */
export async function deactivateMember(db, member) {
  await revokeOwnership(db, member);
  await updateRow(db, 'members', member, { active: false });
  const customers = await queryRows(
    db,
    `UPDATE customers SET assigned_member_id = NULL
     WHERE business_id = $1 AND assigned_member_id = $2 RETURNING id`,
    [member.businessId, member.id],
  );
  return customers.map((customer) => customer.id);
}

export function changeMemberRole(context) {
  const { businessId, params } = context;
  const { role } = context.body;

  async function apply({ db }) {
    await lockTeam(db, context);
    const member = await loadMember(db, businessId, params.id);
    if (!member.active) {
      throw new RuleError('member_removed', `${member.name} was removed. Send a new invite.`);
    }
    if (member.role === role) return { record: member };
    await revokeOwnership(db, member);
    await updateRow(db, 'members', member, { role });
    return {
      record: { ...member, role },
      summary: `Changed ${member.name} from ${ROLE_LABELS[member.role]} to ${ROLE_LABELS[role]}`,
    };
  }

  return runWrite(context, { action: 'member.update', apply });
}

export function removeMember(context) {
  async function apply({ db }) {
    await lockTeam(db, context);
    const member = await loadMember(db, context.businessId, context.params.id);
    if (!member.active) return { record: member };
    return {
      customerIds: await deactivateMember(db, member),
      record: { ...member, active: false, email: null },
      summary: `Removed ${member.name} from the team`,
    };
  }

  return runWrite(context, { action: 'member.remove', apply });
}
