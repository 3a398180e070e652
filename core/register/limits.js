import { RuleError } from '../errors.js';
import { formatAmount } from '../money.js';

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_REGISTER_MB = 20;
export const MAX_REGISTER_BYTES = MAX_REGISTER_MB * BYTES_PER_MB;
export const MAX_ACCOUNT_ROWS = 50_000;
/** Non-blank rows of any kind: the accounts plus room for titles, headings and subtotals. */
export const MAX_SHEET_ROWS = 60_000;
export const MAX_COLUMNS = 256;

/** `cause` is a sentence without its full stop. */
export function createTooLargeError(cause) {
  return new RuleError('too_large', `${cause}. Split it into smaller files and import each one.`);
}

export function createTooManyRowsError() {
  return createTooLargeError(`This register has more than ${formatAmount(MAX_ACCOUNT_ROWS)} rows`);
}
