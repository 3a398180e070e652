import { reviewBusiness } from './reviewAccounts.js';

async function runOverdueCheck(context) {
  await reviewBusiness(context);
  return { today: context.today };
}

export const overdueRoutes = [
  { method: 'post', path: '/sync/overdue-check', access: 'viewAccounts', handle: runOverdueCheck },
];
