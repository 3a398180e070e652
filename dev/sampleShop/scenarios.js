import times from 'lodash/times.js';
import zip from 'lodash/zip.js';

// A scenario is a plan's history. `dueCount` installments have fallen due, the latest of them
// `daysAgo` days before today. The first `paidCount` were each paid `daysLate` days after their due
// date, and `hasPartialPayment` adds half of the next. `ending` names a function in endings.js.

const dueToday = times(7, (index) => ({
  dueCount: 2 + (index % 4),
  daysAgo: 0,
  paidCount: 1 + (index % 4),
}));

const paidToday = times(4, (index) => ({ dueCount: 2 + index, daysAgo: 0, paidCount: 2 + index }));

const onTime = times(22, (index) => ({
  dueCount: index % 8,
  daysAgo: 1 + ((index * 4) % 29),
  paidCount: index % 8,
}));

const paidLate = times(5, (index) => ({
  dueCount: 2 + index,
  daysAgo: 6 + index * 5,
  paidCount: 2 + index,
  daysLate: 1 + (index % 2),
}));

const overdue = times(10, (index) => ({
  dueCount: 3 + (index % 5),
  daysAgo: 1 + index * 2,
  paidCount: (index < 7 ? 2 : 1) + (index % 5),
  hasPartialPayment: index % 3 === 1,
}));

const defaulted = [
  { dueCount: 5, daysAgo: 9, paidCount: 2, daysLate: 6 },
  { dueCount: 6, daysAgo: 17, paidCount: 1, daysLate: 12, ending: 'blacklistCustomer' },
  { dueCount: 7, daysAgo: 4, paidCount: 3, hasPartialPayment: true },
  { dueCount: 6, daysAgo: 21, paidCount: 2, daysLate: 9, ending: 'repossessItem' },
];

const ended = [
  { months: 6, dueCount: 6, daysAgo: 12, paidCount: 6 },
  { dueCount: 5, daysAgo: 15, paidCount: 5, ending: 'settlePlan' },
  { dueCount: 0, daysAgo: 19, paidCount: 0, ending: 'cancelSale' },
  { months: 6, dueCount: 6, daysAgo: 48, paidCount: 6 },
  { months: 3, dueCount: 3, daysAgo: 75, paidCount: 3 },
  { months: 6, dueCount: 6, daysAgo: 33, paidCount: 6, daysLate: 1 },
];

/** One scenario for each buying customer, with the kinds interleaved. */
export const FIRST_PLAN_SCENARIOS = zip(
  dueToday,
  onTime,
  overdue,
  paidToday,
  ended,
  defaulted,
  paidLate,
)
  .flat()
  .filter(Boolean);

/** The first customers come back for a second item. */
export const SECOND_PLAN_SCENARIOS = times(3, (index) => ({
  dueCount: 0,
  daysAgo: index,
  paidCount: 0,
}));
