import differenceBy from 'lodash/differenceBy.js';
import { describeFollowUp } from './followUp.js';
import {
  buildPaymentEntry,
  buildReminderEntry,
  buildVisitEntry,
  sortTimeline,
} from './timeline.js';

function listLocalEntries({ customer, plans, followUp }, localRecords, today) {
  const findPlan = (payment) => plans.find(({ id }) => id === payment.planId);
  const isOfCustomer = (record) => record.customerId === customer.id;
  const buildEntries = (records, buildEntry) =>
    records.map((record) => ({ ...buildEntry(record), isPending: record.isPending }));
  return [
    ...buildEntries(localRecords.payment.filter(findPlan), (payment) =>
      buildPaymentEntry(payment, findPlan(payment)),
    ),
    ...buildEntries(localRecords.reminder.filter(isOfCustomer), buildReminderEntry),
    ...buildEntries(localRecords.visit.filter(isOfCustomer), (visit) =>
      buildVisitEntry(visit, followUp?.payments ?? [], today),
    ),
  ];
}

/** The book knows the latest promise's status after a local payment or a change of day. */
function updatePromiseStatus(entry, promise) {
  const isLatestPromise =
    entry.type === 'promise' && Date.parse(entry.recordedAt) === Date.parse(promise?.visitedAt);
  return isLatestPromise ? { ...entry, status: promise.status } : entry;
}

/**
 * GET /customers/:id/timeline without the server. The book holds no history, so this is the `cached`
 * response, if there is one, with what `member` has recorded on this device since.
 */
export function readLocalTimeline({ account, cached, localRecords, member }, today) {
  const { promise } = describeFollowUp(account.followUp, today);
  const cachedEntries = (cached?.items ?? []).map((entry) => updatePromiseStatus(entry, promise));
  const newEntries = differenceBy(
    listLocalEntries(account, localRecords, today),
    cachedEntries,
    'clientId',
  );
  return {
    items: sortTimeline([
      ...newEntries.map((entry) => ({ ...entry, memberName: member.name })),
      ...cachedEntries,
    ]),
    nextCursor: null,
    isPartial: !cached || cached.nextCursor !== null,
  };
}
