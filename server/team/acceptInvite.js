import { randomUUID } from 'node:crypto';
import { createFieldError } from '@qistwar/core/errors.js';
import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { limitFailures } from '../auth/rateLimits.js';
import { loadBusiness } from '../business/loadBusiness.js';
import { queryRow } from '../database/query.js';
import { updateRow } from '../database/rows.js';
import { runWrite } from '../writes/runWrite.js';
import { activateMember } from './activateMember.js';
import { lockBusiness } from './lockTeam.js';

/** `formerMemberId` is the user's earlier row in that business, which holds their cash in hand. */
function findOpenInvite(db, { body, user, now }) {
  return queryRow(
    db,
    `SELECT i.id, i.business_id, i.role, m.id AS former_member_id
     FROM invites i LEFT JOIN members m ON m.business_id = i.business_id AND m.user_id = $2
     WHERE i.code = $1 AND i.used_by IS NULL AND i.expires_at > $3`,
    [body.code, user.id, now],
  );
}

function requireInvite(invite) {
  if (invite) return invite;
  const message = 'This code is wrong, used or expired. Ask the owner for a new one.';
  throw createFieldError('invalid_code', 'code', message);
}

export async function acceptInvite(context) {
  const { businessId, formerMemberId } = requireInvite(
    await limitFailures(context, 'acceptInvite', () => findOpenInvite(context.pool, context)),
  );
  const memberContext = { ...context, businessId, member: { id: formerMemberId ?? randomUUID() } };

  async function apply({ db }) {
    await lockBusiness(db, businessId);
    // Read again under the lock: another user may have accepted it meanwhile.
    const invite = requireInvite(await findOpenInvite(db, context));
    const member = await activateMember(db, memberContext, invite.role);
    await updateRow(db, 'invites', invite, { usedBy: member.id });
    return {
      record: { business: await loadBusiness(db, businessId), member },
      recordId: member.id,
      summary: `Joined the team as ${ROLE_LABELS[member.role]}`,
    };
  }

  return runWrite(memberContext, { action: 'member.join', apply });
}
