import {
  buildRound,
  hasBrokenPromise,
  listRoundEntries,
  MAX_ROUND_ACCOUNTS,
} from '@qistwar/core/rounds/round.js';
import { getCollectorId } from '../dashboard/collections.js';
import { readSnapshot } from '../database/runTransaction.js';
import { loadRecoveryAccounts } from '../recovery/loadRecoveryAccounts.js';
import { MAX_CUSTOMERS_FOR_LOOKUPS, selectsFewCustomers } from '../recovery/recoveryFilter.js';
import { loadCollectedAmount, sumCustomerPayments } from './loadCollectedAmount.js';
import { openRowReader } from './openRowReader.js';
import { buildCandidateQueries } from './roundCandidates.js';

// A few candidates turn out to rank later than they were listed. This saves reading again for them.
const SPARE_CANDIDATE_COUNT = 8;

/** True if core ranks `account` where it was listed, and so ahead of every unread candidate. */
function isRankedAsListed(candidate, account, today) {
  const [entry] = listRoundEntries([account], today);
  if (!entry || candidate.mayRankByPromise) return false;
  return hasBrokenPromise(entry) === candidate.mayHaveBrokenPromise;
}

/** Loads candidates' accounts until none are left, or more than a round holds rank ahead of the rest. */
async function loadLeadingAccounts(db, context, readCandidates) {
  const accountsById = new Map();
  const leadingIds = new Set();
  while (leadingIds.size <= MAX_ROUND_ACCOUNTS) {
    const missingCount = MAX_ROUND_ACCOUNTS - leadingIds.size;
    const candidates = await readCandidates(missingCount + SPARE_CANDIDATE_COUNT);
    if (candidates.length === 0) break;
    const newIds = candidates.map(({ id }) => id).filter((id) => !accountsById.has(id));
    for (const account of await loadRecoveryAccounts(db, context, newIds)) {
      accountsById.set(account.customer.id, account);
    }
    for (const candidate of candidates) {
      const account = accountsById.get(candidate.id);
      if (isRankedAsListed(candidate, account, context.today)) leadingIds.add(candidate.id);
    }
  }
  return [...accountsById.values()];
}

async function sumUnreadPayments(db, context, readCandidates) {
  const candidates = await readCandidates(MAX_CUSTOMERS_FOR_LOOKUPS);
  const payerIds = candidates.filter(({ hasPaidToday }) => hasPaidToday).map(({ id }) => id);
  return payerIds.length > 0 ? sumCustomerPayments(db, context, payerIds) : 0;
}

export function loadRound(context) {
  const { pool, member, today } = context;
  return readSnapshot(pool, async (db) => {
    const isFewCustomers = await selectsFewCustomers(db, context);
    const readCandidates = openRowReader(db, buildCandidateQueries(context, isFewCustomers));
    const accounts = await loadLeadingAccounts(db, context, readCandidates);
    if (!isFewCustomers || getCollectorId(member)) {
      return buildRound(accounts, today, await loadCollectedAmount(db, context));
    }
    // The loaded accounts hold their own payments, so only the other candidates' are looked up.
    const round = buildRound(accounts, today);
    round.collectedAmount += await sumUnreadPayments(db, context, readCandidates);
    return round;
  });
}
