import { formatDay } from '@qistwar/core/days.js';
import { PAYMENT_METHOD_LABELS, PLAN_EVENT_LABELS } from '@qistwar/core/labels.js';
import { MESSAGE_CHANNEL_LABELS, MESSAGE_KINDS } from '@qistwar/core/messages/messageKinds.js';
import { formatRupees } from '@qistwar/core/money.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { PROMISE_STATUS_LABELS } from '@qistwar/core/rounds/promises.js';
import { VISIT_OUTCOME_LABELS } from '@qistwar/core/rounds/visits.js';
import { PROMISE_TONES } from './FollowUpNotes.js';
import { OUTCOME_ICONS } from './VisitSheet.js';

const DESCRIBERS_BY_TYPE = {
  sale: ({ productName, amount }) => ({
    icon: 'bag-handle-outline',
    tone: 'primary',
    title: `Sale of ${formatRupees(amount)}`,
    details: [productName],
  }),
  payment: ({ productName, amount, method, deletedAt }) => ({
    icon: 'cash-outline',
    tone: deletedAt ? 'neutral' : 'success',
    title: `Paid ${formatRupees(amount)}`,
    details: [PAYMENT_METHOD_LABELS[method], productName],
    badge: deletedAt && 'Deleted',
  }),
  plan_event: ({ productName, kind, reason }) => ({
    icon: 'document-text-outline',
    tone: 'neutral',
    title: `Plan ${PLAN_EVENT_LABELS[kind].toLowerCase()}`,
    details: [productName, reason],
  }),
  reminder: ({ kind, channel, mobile }) => ({
    icon: channel === 'whatsapp' ? 'logo-whatsapp' : 'chatbubble-outline',
    tone: 'neutral',
    title: `${MESSAGE_KINDS[kind].label} sent`,
    details: [MESSAGE_CHANNEL_LABELS[channel], formatPhone(mobile)],
  }),
  visit: ({ outcome, note }) => ({
    icon: OUTCOME_ICONS[outcome],
    tone: 'warning',
    title: VISIT_OUTCOME_LABELS[outcome],
    details: [note],
  }),
  promise: ({ promisedAmount, promisedDate, status, note }) => ({
    icon: OUTCOME_ICONS.promised,
    tone: PROMISE_TONES[status],
    title: `Promised ${formatRupees(promisedAmount)} by ${formatDay(promisedDate)}`,
    details: [note],
    badge: status !== 'open' && PROMISE_STATUS_LABELS[status],
  }),
};

/** Returns `{ icon, tone, title, details, badge? }` for an entry of a customer's timeline. */
export function describeTimelineEntry(entry) {
  return DESCRIBERS_BY_TYPE[entry.type](entry);
}
