import { formatDateTime } from './days.js';
import { ROLE_LABELS } from './labels.js';

/** The text of an invite, whether it is sent by e-mail, by SMS or copied. */
export function buildInviteMessage({ invite, businessName, portalUrl }) {
  return [
    `${businessName} invites you to join its team on Qistwar as ${ROLE_LABELS[invite.role]}.`,
    `Your invite code: ${invite.code}`,
    `Create an account in the Qistwar app or at ${portalUrl} and enter the code. ` +
      `It works once, until ${formatDateTime(invite.expiresAt)}.`,
  ].join('\n\n');
}
