import { getDeletionScope } from '@qistwar/core/deletion.js';
import { RuleError } from '@qistwar/core/errors.js';
import { confirmPassword } from '../auth/credentials.js';
import { runTransaction } from '../database/runTransaction.js';
import { lockUserWithoutBusiness } from '../team/activateMember.js';
import { deactivateMember } from '../team/changeMembers.js';
import { lockTeam } from '../team/lockTeam.js';
import { runWrite } from '../writes/runWrite.js';
import { scheduleBusinessDeletion } from './businessDeletion.js';

async function leaveBusiness(context) {
  async function apply({ db }) {
    await lockTeam(db, context);
    const customerIds = await deactivateMember(db, context.member);
    return { record: context.member, customerIds, summary: 'Left the team' };
  }

  await runWrite(context, { action: 'member.leave', apply });
  return { deleteAt: null };
}

async function deleteLogin({ pool, user }) {
  await runTransaction(pool, async (db) => {
    await lockUserWithoutBusiness(db, user.id);
    await db.query('UPDATE invites SET email = NULL WHERE email = $1', [user.email]);
    await db.query('DELETE FROM users WHERE id = $1', [user.id]);
  });
  return { deleteAt: null };
}

const HANDLER_BY_SCOPE = {
  business: scheduleBusinessDeletion,
  membership: leaveBusiness,
  login: deleteLogin,
};

export async function requestDeletion(context) {
  await confirmPassword(context, 'password');
  const scope = getDeletionScope(context.member);
  if (context.body.scope && context.body.scope !== scope) {
    throw new RuleError(
      'membership_changed',
      'Your membership has changed, so this request was not carried out.',
    );
  }
  return { scope, ...(await HANDLER_BY_SCOPE[scope](context)) };
}
