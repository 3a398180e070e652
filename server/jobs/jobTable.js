import { purgeExpiredCredentials } from '../auth/purgeExpiredCredentials.js';
import { purgeDueBusinesses } from '../deletion/purgeDueBusinesses.js';
import { purgeUnusedFiles } from '../files/purgeUnusedFiles.js';
import { reviewAllBusinesses } from '../overdue/reviewAccounts.js';
import { markPaidPromises } from '../rounds/paidPromises.js';
import { mergeTotals } from '../totals/mergeTotals.js';

/**
 * `run(dependencies)` must be safe to repeat and to interrupt. `cron` is in UTC, five hours behind
 * Pakistan: with a named time zone, pg-boss blocks the event loop for longer at each check.
 */
export const jobTable = [
  // The run at 19:01 does the day's work; the others find nothing to do unless it was missed.
  { name: 'review-overdue', cron: '1 * * * *', run: reviewAllBusinesses },
  { name: 'merge-totals', cron: '* * * * *', run: mergeTotals },
  { name: 'mark-paid-promises', cron: '30 22 * * *', run: markPaidPromises },
  { name: 'purge-businesses', cron: '20 * * * *', run: purgeDueBusinesses },
  { name: 'purge-credentials', cron: '40 * * * *', run: purgeExpiredCredentials },
  { name: 'purge-files', cron: '50 22 * * *', run: purgeUnusedFiles },
];
