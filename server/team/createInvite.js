import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { limitRequests } from '../auth/rateLimits.js';
import { generateCode } from '../auth/secrets.js';
import { loadBusiness } from '../business/loadBusiness.js';
import { insertRow } from '../database/rows.js';
import { addMilliseconds, DAY_MS } from '../durations.js';
import { composeInviteMail } from '../mail/messages.js';
import { runWrite } from '../writes/runWrite.js';
import { lockTeam } from './lockTeam.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;
const MAIL_STATUS_TIMEOUT_MS = 3000;

async function saveInvite(context) {
  const { businessId, member, body, now } = context;
  const invite = {
    id: randomUUID(),
    businessId,
    code: generateCode(),
    role: body.role,
    email: body.email ?? null,
    expiresAt: addMilliseconds(now, INVITE_LIFETIME_MS),
    usedBy: null,
    createdBy: member.id,
    createdAt: now,
  };

  async function apply({ db }) {
    await lockTeam(db, context);
    await insertRow(db, 'invites', invite);
    return { record: invite, summary: `Made an invite (${ROLE_LABELS[invite.role]})` };
  }

  await runWrite(context, { action: 'invite.create', apply });
  return invite;
}

/** Returns 'sent', 'failed', or 'pending' if the mail server is too slow to wait for. */
async function mailInvite({ pool, mailer, config, backgroundTasks }, invite) {
  const outcome = backgroundTasks.runTask(async () => {
    const { name: businessName } = await loadBusiness(pool, invite.businessId);
    await mailer.sendMail(composeInviteMail({ invite, businessName, portalUrl: config.publicUrl }));
  });
  return Promise.race([
    outcome.then((isSent) => (isSent ? 'sent' : 'failed')),
    setTimeout(MAIL_STATUS_TIMEOUT_MS, 'pending', { ref: false }),
  ]);
}

export async function createInvite(context) {
  if (context.body.email) await limitRequests(context, 'sendInvite');
  const invite = await saveInvite(context);
  return { ...invite, emailStatus: invite.email && (await mailInvite(context, invite)) };
}
