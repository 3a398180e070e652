import { buildFollowUpSummary } from '@qistwar/core/rounds/installmentRows.js';
import { pageQuerySchema } from '@qistwar/core/schemas/list.js';
import { calendarQuerySchema, installmentListQuerySchema } from '@qistwar/core/schemas/recovery.js';
import { requireRecord } from '../http/errors.js';
import { getInstallment, listInstallments } from './listInstallments.js';
import { loadCalendar } from './loadCalendar.js';
import { loadRecoveryAccounts } from './loadRecoveryAccounts.js';
import { loadTimeline } from './loadTimeline.js';

async function getFollowUp(context) {
  const [account] = await loadRecoveryAccounts(context.pool, context, [context.params.id]);
  return buildFollowUpSummary(requireRecord(account, 'customer'), context.today);
}

const access = 'viewAccounts';

export const recoveryRoutes = [
  { method: 'get', path: '/calendar', access, query: calendarQuerySchema, handle: loadCalendar },
  {
    method: 'get',
    path: '/installments',
    access,
    query: installmentListQuerySchema,
    handle: listInstallments,
  },
  // Not `:id`, which the router would require to be a UUID.
  { method: 'get', path: '/installments/:installmentKey', access, handle: getInstallment },
  { method: 'get', path: '/customers/:id/follow-up', access, handle: getFollowUp },
  {
    method: 'get',
    path: '/customers/:id/timeline',
    access,
    query: pageQuerySchema,
    handle: loadTimeline,
  },
];
