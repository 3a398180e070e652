const parseFlag = (text) => text === 'true';

export const routes = [
  {
    name: 'Plans',
    path: 'plans',
    title: 'Plans',
    parse: { open: parseFlag, cancelled: parseFlag, hasAdvance: parseFlag },
    loadScreen: () => import('../../screens/plans/PlansScreen.js'),
  },
  {
    name: 'NewPlan',
    path: 'plans/new',
    title: 'New sale',
    access: 'editAccounts',
    loadScreen: () => import('../../screens/plans/NewPlanScreen.js'),
  },
  {
    name: 'PlanDetail',
    path: 'plans/:planId',
    title: 'Plan',
    loadScreen: () => import('../../screens/plans/PlanDetailScreen.js'),
  },
  {
    name: 'EditPlan',
    path: 'plans/:planId/edit',
    title: 'Edit plan',
    access: 'editAccounts',
    loadScreen: () => import('../../screens/plans/EditPlanScreen.js'),
  },
];
