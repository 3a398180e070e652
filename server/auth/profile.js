import { updateRow } from '../database/rows.js';
import { runTransaction } from '../database/runTransaction.js';
import { runWrite } from '../writes/runWrite.js';
import { confirmPassword } from './credentials.js';
import { deleteOtherSessions } from './devices.js';
import { loadProfile } from './loadProfile.js';
import { hashPassword } from './passwords.js';

/** Saves the hash, voids all reset codes and ends every session but `sessionId` (optional). */
export async function replacePassword(db, { userId, passwordHash, sessionId }) {
  await db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
  await db.query('DELETE FROM password_reset_codes WHERE user_id = $1', [userId]);
  await deleteOtherSessions(db, userId, sessionId);
}

export async function changePassword(context) {
  const { pool, user, sessionId, body } = context;
  await confirmPassword(context, 'currentPassword');
  const passwordHash = await hashPassword(body.newPassword);
  await runTransaction(pool, (db) =>
    replacePassword(db, { userId: user.id, passwordHash, sessionId }),
  );
}

/** A member's new name also shows on their past entries, so the change goes in the activity log. */
export async function renameUser(context) {
  const { pool, user, member, body } = context;
  const saveUserName = (db) =>
    db.query('UPDATE users SET name = $2 WHERE id = $1', [user.id, body.name]);

  async function apply({ db }) {
    if (body.name === user.name) return {};
    await saveUserName(db);
    await updateRow(db, 'members', member, { name: body.name });
    return { record: member, summary: `Changed their name from ${user.name} to ${body.name}` };
  }

  if (member) await runWrite(context, { action: 'member.rename', apply });
  else await saveUserName(pool);
  return loadProfile(pool, user.id);
}
