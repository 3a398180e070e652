import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { listAccountGuarantors } from '../book/details.js';
import { listOwedInstallments, summarizeAccount, sumOwedByDay } from '../book/figures.js';
import { takePage } from '../book/paging.js';
import { getMonthRange } from '../days.js';
import { hasPermission } from '../roles.js';
import { getAreaKey, matchesRecoveryFilter } from './areas.js';
import { buildCalendarDay } from './calendar.js';
import {
  buildFollowUpSummary,
  buildInstallmentRow,
  describeRecoveryAccount,
} from './installmentRows.js';
import { buildRound } from './round.js';

// Each function serves one recovery route from the offline book, or returns undefined if it cannot.

function describeBookAccount(account, today) {
  return describeRecoveryAccount({ ...account, guarantors: listAccountGuarantors(account) }, today);
}

function selectAccounts(book, filter) {
  return [...book.accounts.values()].filter(({ customer }) =>
    matchesRecoveryFilter(customer, filter),
  );
}

const selectPlans = (book, filter) => selectAccounts(book, filter).flatMap(({ plans }) => plans);

/** GET /calendar */
export function readBookCalendar(book, query, today) {
  const totals = sumOwedByDay(selectPlans(book, query), getMonthRange(query.month), today);
  return { month: query.month, days: totals.map((total) => buildCalendarDay(total, today)) };
}

/** GET /installments, by `dueDate` or `status`. */
export function readBookInstallments(book, query, today) {
  const { dueDate, dueFrom, dueTo, status, oldestOnly } = query;
  if (query.planId || query.customerId || (!dueDate && !dueTo && !status)) return undefined;
  const matches = selectPlans(book, query).flatMap((plan) =>
    listOwedInstallments(plan, today, dueTo ?? dueDate ?? today)
      .slice(0, oldestOnly ? 1 : undefined)
      .filter((installment) => !dueDate || installment.dueDate === dueDate)
      .filter((installment) => !dueFrom || installment.dueDate >= dueFrom)
      .filter((installment) => !status || installment.status === status)
      .map((installment) => ({ installment, customerId: plan.customerId })),
  );
  const sortedMatches = sortBy(
    matches,
    ({ installment }) => installment.dueDate + installment.planId,
  );
  return takePage(sortedMatches, query.limit, ({ installment, customerId }) => {
    const account = describeBookAccount(book.accounts.get(customerId), today);
    const plan = account.plans.find(({ id }) => id === installment.planId);
    return buildInstallmentRow({ account, plan, installment }, today);
  });
}

function sumOwnCollections(book, member, today) {
  if (hasPermission(member.role, 'viewAllReports')) return null;
  const payments = [...book.accounts.values()]
    .flatMap(({ followUp }) => followUp?.payments ?? [])
    .filter(({ date, receivedBy }) => date === today && receivedBy === member.id);
  return sumBy(payments, 'amount');
}

/** GET /round */
export function readBookRound(book, query, member, today) {
  const candidates = selectAccounts(book, query).filter((account) => {
    const { lastVisit, payments } = account.followUp ?? {};
    return lastVisit || payments || summarizeAccount(account, today).amountDue > 0;
  });
  const accounts = candidates.map((account) => describeBookAccount(account, today));
  return buildRound(accounts, today, sumOwnCollections(book, member, today));
}

/** GET /round/filters */
export function readBookRoundFilters(book) {
  const customers = [...book.accounts.values()].map(({ customer }) => customer);
  const areas = uniqBy(customers.map(({ area }) => area).filter(Boolean), getAreaKey);
  const assigneeIds = new Set(customers.map(({ assignedMemberId }) => assignedMemberId));
  return {
    areas: sortBy(areas, getAreaKey),
    members: sortBy(book.members, 'name', 'id').map((member) => ({
      ...member,
      hasCustomers: assigneeIds.has(member.id),
    })),
  };
}

/** GET /customers/:id/follow-up */
export function readBookFollowUp(book, customerId, today) {
  const account = book.accounts.get(customerId);
  return account && buildFollowUpSummary(describeBookAccount(account, today), today);
}
