import { ALL_ROLES, OWNER } from './callers.js';

const prepareRangePath = (path) => () => ({ path: `${path}?from=2027-01-01&to=2027-01-31` });

const filterByMember = (path) => ({
  ignoresForeignIds: true,
  prepare: ({ owner }) => ({ path: `${path}?memberId=${owner.member.id}` }),
});

export const reportRules = {
  'GET /reports': { allow: ALL_ROLES, prepare: prepareRangePath('/reports') },
  'GET /reports/collections': { allow: ALL_ROLES, ...filterByMember('/reports/collections') },
  'GET /exports/report': { allow: OWNER, prepare: prepareRangePath('/exports/report') },
  'GET /exports/customers': { allow: OWNER },
  'GET /exports/plans': { allow: OWNER },
  'GET /exports/payments': { allow: OWNER, ...filterByMember('/exports/payments') },
  'GET /exports/archive': { allow: OWNER },
};
