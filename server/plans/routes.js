import {
  cancelPlanSchema,
  closePlanSchema,
  createPlanSchema,
  planListQuerySchema,
  serialCheckQuerySchema,
  updatePlanSchema,
} from '@qistwar/core/schemas/plan.js';
import { cancelPlan, closePlan, reactivatePlan, reopenPlan } from './changePlanStatus.js';
import { createPlan } from './createPlan.js';
import { checkSerial, listPlans } from './listPlans.js';
import { readPlan } from './readPlan.js';
import { updatePlan } from './updatePlan.js';

export const planRoutes = [
  {
    method: 'get',
    path: '/plans',
    access: 'viewAccounts',
    query: planListQuerySchema,
    handle: listPlans,
  },
  {
    method: 'get',
    path: '/plans/:id',
    access: 'viewAccounts',
    handle: (context) => readPlan(context.pool, context, context.params.id),
  },
  {
    method: 'post',
    path: '/plans',
    access: 'editAccounts',
    status: 201,
    body: createPlanSchema,
    handle: createPlan,
  },
  {
    method: 'patch',
    path: '/plans/:id',
    access: 'editAccounts',
    body: updatePlanSchema,
    handle: updatePlan,
  },
  {
    method: 'post',
    path: '/plans/:id/close',
    access: 'managePlans',
    body: closePlanSchema,
    handle: closePlan,
  },
  {
    method: 'post',
    path: '/plans/:id/cancel',
    access: 'managePlans',
    body: cancelPlanSchema,
    handle: cancelPlan,
  },
  { method: 'post', path: '/plans/:id/reopen', access: 'managePlans', handle: reopenPlan },
  { method: 'post', path: '/plans/:id/reactivate', access: 'managePlans', handle: reactivatePlan },
  {
    method: 'get',
    path: '/serial-check',
    access: 'editAccounts',
    query: serialCheckQuerySchema,
    handle: checkSerial,
  },
];
