import { formatDateTime } from '@qistwar/core/days.js';
import { DELETION_DELAY_DAYS } from '@qistwar/core/deletion.js';
import { loadBusiness } from '../business/loadBusiness.js';
import { addMilliseconds, DAY_MS } from '../durations.js';
import { composeDeletionScheduledMail, composeDeletionWithdrawnMail } from '../mail/messages.js';
import { lockTeam } from '../team/lockTeam.js';
import { listOwners } from '../team/memberQueries.js';
import { runWrite } from '../writes/runWrite.js';

function mailOwners({ pool, mailer, config, member, backgroundTasks }, composeMail, business) {
  backgroundTasks.runTask(async () => {
    const emails = (await listOwners(pool, business.id)).map((owner) => owner.email);
    await mailer.sendMail(
      composeMail({ emails, business, requesterName: member.name, portalUrl: config.publicUrl }),
    );
  });
}

/** Sets or clears the deletion time. A repeated request changes nothing and sends no mail. */
async function saveDeletionTime(context, { deleteAt, action, summary, composeMail }) {
  const { businessId, user } = context;

  async function apply({ db }) {
    await lockTeam(db, context);
    const business = await loadBusiness(db, businessId);
    if (Boolean(business.deleteAt) === Boolean(deleteAt)) return { record: { business } };
    await db.query('UPDATE businesses SET delete_at = $2, delete_requested_by = $3 WHERE id = $1', [
      businessId,
      deleteAt,
      deleteAt && user.id,
    ]);
    return { record: { business: { ...business, deleteAt }, isChanged: true }, summary };
  }

  const { record } = await runWrite(context, { action, apply });
  if (record.isChanged) mailOwners(context, composeMail, record.business);
  return { deleteAt: record.business.deleteAt };
}

export function scheduleBusinessDeletion(context) {
  const deleteAt = addMilliseconds(context.now, DELETION_DELAY_DAYS * DAY_MS);
  return saveDeletionTime(context, {
    deleteAt,
    action: 'business.request_deletion',
    summary: `Asked to delete the business on ${formatDateTime(deleteAt)}`,
    composeMail: composeDeletionScheduledMail,
  });
}

export function withdrawBusinessDeletion(context) {
  return saveDeletionTime(context, {
    deleteAt: null,
    action: 'business.withdraw_deletion',
    summary: 'Withdrew the request to delete the business',
    composeMail: composeDeletionWithdrawnMail,
  });
}
