import { resolvePlanTerms } from '@qistwar/core/terms.js';

/** Options that make a property test repeatable and quick. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

/** The input of replayPlan: six installments of 10,000, due on the 10th from February 2027. */
export function buildPlan({ payments = [], events = [], ...termOverrides } = {}) {
  const terms = {
    cashPrice: 60_000,
    advance: 10_000,
    markupPct: 20,
    months: 6,
    firstDueDate: '2027-02-10',
    ...termOverrides,
  };
  return {
    id: 'plan',
    ...resolvePlanTerms(terms, '2027-01-10'),
    payments: payments.map((payment, index) => ({ id: `payment-${index}`, ...payment })),
    events,
    guarantorLinks: [{ guarantorId: 'guarantor' }],
  };
}
