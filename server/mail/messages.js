import { formatDateTime } from '@qistwar/core/days.js';
import { buildInviteMessage } from '@qistwar/core/inviteMessage.js';

// All mail is plain text, so a name that a user typed cannot become markup.
const composeMail = (to, subject, paragraphs) => ({ to, subject, text: paragraphs.join('\n\n') });

export function composeInviteMail({ invite, businessName, portalUrl }) {
  return composeMail(invite.email, `Join ${businessName} on Qistwar`, [
    buildInviteMessage({ invite, businessName, portalUrl }),
    'If you do not know this business, ignore this email.',
  ]);
}

export function composeResetCodeMail({ email, code, lifetimeMinutes }) {
  return composeMail(email, 'Reset your Qistwar password', [
    `Your reset code: ${code}`,
    `Enter it in Qistwar within ${lifetimeMinutes} minutes to choose a new password. Do not give it to anyone.`,
    'If you did not ask for it, ignore this email. Your password stays as it is.',
  ]);
}

export function composeDeletionScheduledMail({ emails, business, requesterName, portalUrl }) {
  return composeMail(emails, `${business.name} will be deleted from Qistwar`, [
    `${requesterName} asked to delete ${business.name}.`,
    `On ${formatDateTime(business.deleteAt)} (Pakistan time) all its customers, plans, payments, agreements and photos will be deleted for good, and so will the login of ${requesterName}. Until then everything works, and you can export your records from Settings.`,
    `To keep the business, sign in to the app or at ${portalUrl} and choose "Keep my business".`,
  ]);
}

export function composeDeletionWithdrawnMail({ emails, business, requesterName }) {
  return composeMail(emails, `${business.name} stays on Qistwar`, [
    `${requesterName} withdrew the request to delete ${business.name}. Nothing will be deleted.`,
  ]);
}
