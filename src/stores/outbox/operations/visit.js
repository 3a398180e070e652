import { addVisit } from '@qistwar/core/rounds/followUp.js';
import { VISIT_OUTCOME_LABELS } from '@qistwar/core/rounds/visits.js';
import { createVisitSchema } from '@qistwar/core/schemas/recovery.js';

export const visitOperation = {
  op: 'visit',
  path: '/visits',
  schema: createVisitSchema,
  icon: 'clipboard-outline',
  describe: ({ outcome }) => `Visit: ${VISIT_OUTCOME_LABELS[outcome]}`,
  getAuthorFields: (member) => ({ visitedBy: member.id }),
  applyToBook(book, visit) {
    const account = book.accounts.get(visit.customerId);
    return account && { ...account, followUp: addVisit(account.followUp, visit) };
  },
};
