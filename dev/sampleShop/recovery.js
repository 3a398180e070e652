import { randomUUID } from 'node:crypto';
import { addDays } from '@qistwar/core/days.js';
import { buildMessageText } from '@qistwar/core/messages/fillTemplate.js';
import { buildGuarantorNotice, buildReminder } from '@qistwar/core/messages/reminders.js';
import { getCyclicItem } from './people.js';

const ASSIGNMENT_AGE_DAYS = 45;

// Shahdara is left for the user to assign.
const LOGINS_BY_AREA = {
  Ichhra: 'recovery',
  Samanabad: 'recovery',
  Township: 'recovery',
  Baghbanpura: 'staff',
};

// What was done about each of the accounts that have been in arrears for a while. A step is a
// message `to` someone or a visit's `outcome`; a promise is for `promiseDays` after its visit.
const FOLLOW_UP_HISTORIES = [
  [
    { daysAgo: 6, to: 'customer' },
    { daysAgo: 5, outcome: 'promised', promiseDays: 3, note: 'Waiting for salary' },
    { daysAgo: 1, to: 'guarantor' },
  ],
  [
    { daysAgo: 4, outcome: 'no_answer' },
    { daysAgo: 3, outcome: 'promised', promiseDays: 3, note: 'Come to the shop after Asr' },
  ],
  [
    { daysAgo: 2, to: 'customer' },
    { daysAgo: 0, outcome: 'not_home', note: 'Neighbour says back after Maghrib' },
  ],
  [{ daysAgo: 1, outcome: 'promised', promiseDays: 4, note: 'Committee pays out this week' }],
  [{ daysAgo: 3, outcome: 'refused', note: 'Wants the item repaired first' }],
  [{ daysAgo: 0, to: 'customer' }],
];
const LONGEST_HISTORY_DAYS = 6;

async function sendMessage(shop, { customer }, day, recipient) {
  const { oldestUnpaid } = await shop.request(
    'recovery',
    'GET',
    `/customers/${customer.id}/follow-up`,
  );
  const message =
    recipient === 'guarantor'
      ? buildGuarantorNotice(oldestUnpaid, oldestUnpaid.guarantors[0], day)
      : buildReminder(oldestUnpaid, day);
  await shop.request('recovery', 'POST', '/reminders', {
    clientId: randomUUID(),
    customerId: customer.id,
    installmentId: message.installmentId,
    kind: message.kind,
    mobile: message.mobile,
    text: buildMessageText({ ...message, business: shop.sessions.owner.business }),
  });
}

function recordVisit(shop, { customer, plan }, day, { outcome, note, promiseDays }) {
  return shop.request('recovery', 'POST', '/visits', {
    clientId: randomUUID(),
    customerId: customer.id,
    outcome,
    note,
    ...(promiseDays && {
      promisedDate: addDays(day, promiseDays),
      promisedAmount: plan.installmentAmount,
    }),
  });
}

function scheduleStep(shop, account, step) {
  const day = addDays(shop.today, -step.daysAgo);
  shop.schedule(day, () =>
    step.to ? sendMessage(shop, account, day, step.to) : recordVisit(shop, account, day, step),
  );
}

/** Schedules the area assignments, and the reminders, visits and promises of late accounts. */
export function scheduleRecovery(shop) {
  shop.schedule(addDays(shop.today, -ASSIGNMENT_AGE_DAYS), async () => {
    for (const [area, login] of Object.entries(LOGINS_BY_AREA)) {
      const memberId = shop.sessions[login].member.id;
      await shop.request('owner', 'POST', '/areas/assign', { area, memberId });
    }
  });

  const accountsInArrears = shop.accounts.filter(
    ({ scenario }) =>
      scenario.paidCount < scenario.dueCount &&
      scenario.daysAgo > LONGEST_HISTORY_DAYS &&
      !scenario.ending,
  );
  accountsInArrears.forEach((account, index) => {
    for (const step of getCyclicItem(FOLLOW_UP_HISTORIES, index)) scheduleStep(shop, account, step);
  });

  // These customers paid a day or two late, so a promise made on the due date was kept.
  for (const account of shop.accounts) {
    const { paidCount, dueCount, daysAgo, daysLate } = account.scenario;
    if (paidCount === dueCount && daysLate) {
      scheduleStep(shop, account, { daysAgo, outcome: 'promised', promiseDays: daysLate });
    }
  }
}
