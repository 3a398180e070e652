import { accountRules } from './accounts.js';
import { cashRules } from './cash.js';
import { customerRules } from './customers.js';
import { documentRules } from './documents.js';
import { importRules } from './imports.js';
import { planRules } from './plans.js';
import { recoveryRules } from './recovery.js';
import { reportRules } from './reports.js';
import { syncRules } from './sync.js';
import { teamRules } from './team.js';

/**
 * Who may call each route: one set for each area, keyed by `METHOD /path`. A rule has:
 * - `allow`: the names of the callers that must succeed. The others must get 401 if anonymous, and
 *   otherwise `deniedStatus` (default 403).
 * - `prepare(shop, caller)`, unless the bare path is a valid request: makes the records that one
 *   valid request needs and returns its `{ path?, body? }`. Name every id that the route takes,
 *   because each one is also tried from another business.
 * - `changesCaller`: the request can end the caller's membership or password.
 * - `ignoresForeignIds`: another business's id gives an empty result instead of a refusal.
 */
export const ACCESS_RULE_SETS = [
  accountRules,
  teamRules,
  customerRules,
  planRules,
  documentRules,
  recoveryRules,
  importRules,
  syncRules,
  reportRules,
  cashRules,
];

export const ACCESS_RULES = Object.assign({}, ...ACCESS_RULE_SETS);

/** Returns the arguments of `caller.request` for a valid request to the route. */
export async function prepareRequest(routeName, shop, caller) {
  const [method, routePath] = routeName.split(' ');
  const { path = routePath, body } = (await ACCESS_RULES[routeName].prepare?.(shop, caller)) ?? {};
  return [method, path, body];
}
