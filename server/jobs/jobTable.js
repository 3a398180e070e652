import { purgeExpiredCredentials } from '../auth/purgeExpiredCredentials.js';
import { purgeDueBusinesses } from '../deletion/purgeDueBusinesses.js';
import { purgeUnusedFiles } from '../files/purgeUnusedFiles.js';
import { reviewAllBusinesses } from '../overdue/reviewAccounts.js';
import { mergeTotals } from '../totals/mergeTotals.js';

/** `cron` is in Pakistan time. `run(dependencies)` must be safe to repeat and to interrupt. */
export const jobTable = [
  // The run at 00:01 does the day's work; the others find nothing to do unless it was missed.
  { name: 'review-overdue', cron: '1 * * * *', run: reviewAllBusinesses },
  { name: 'merge-totals', cron: '* * * * *', run: mergeTotals },
  { name: 'purge-businesses', cron: '20 * * * *', run: purgeDueBusinesses },
  { name: 'purge-credentials', cron: '40 * * * *', run: purgeExpiredCredentials },
  { name: 'purge-files', cron: '50 3 * * *', run: purgeUnusedFiles },
];
