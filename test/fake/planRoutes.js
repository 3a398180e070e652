import { randomUUID } from 'node:crypto';
import { readBookInstallments } from '@qistwar/core/rounds/bookRecovery.js';
import {
  buildInstallmentRow,
  describeRecoveryAccount,
} from '@qistwar/core/rounds/installmentRows.js';
import { validateBuyer, validateGuarantor } from '@qistwar/core/saleEligibility.js';
import {
  createPlanSchema,
  planListQuerySchema,
  productEntries,
} from '@qistwar/core/schemas/plan.js';
import { installmentListQuerySchema } from '@qistwar/core/schemas/recovery.js';
import { resolvePlanTerms } from '@qistwar/core/terms.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import { presentCustomer, presentGuarantor, presentPlan, presentPlans } from './presenters.js';
import { createReadRoutes, filterRecords, isInRange, pickFields } from './records.js';
import { buildBook } from './recoveryRoutes.js';

function buildAgreement({ shop, now, today }, planId) {
  const id = randomUUID();
  return {
    id,
    planId,
    number: `AG-${today.slice(0, 4)}-${String(shop.plans.length + 1).padStart(4, '0')}`,
    pdfUrl: `/api/agreements/${id}/pdf`,
    signed: false,
    signedAt: null,
    signedPhotoUrl: null,
    generatedAt: now,
  };
}

function createPlan(context) {
  const { shop, member, body, now, today } = context;
  const customer = presentCustomer(context, body.customerId);
  validateBuyer(customer);
  const guarantorLinks = body.guarantorIds.map((guarantorId) => {
    const guarantor = presentGuarantor(context, guarantorId);
    validateGuarantor(guarantor, customer);
    return { guarantorId, relation: body.guarantorRelations?.[guarantorId] ?? guarantor.relation };
  });
  const id = randomUUID();
  const plan = {
    id,
    clientId: body.clientId,
    customerId: customer.id,
    ...pickFields(body, productEntries),
    ...omit(resolvePlanTerms(body, today), ['financed', 'installmentTotal']),
    importId: null,
    createdBy: member.id,
    createdByName: member.name,
    createdAt: now,
    payments: [],
    events: [],
    guarantorLinks,
    agreement: buildAgreement(context, id),
  };
  shop.plans.push(plan);
  return presentPlan(context, plan);
}

const matchesFlag = (flag, value) => flag === undefined || flag === value;

function listPlans(context) {
  const { customerId, status, category, open, cancelled, hasAdvance, memberId } = context.query;
  const plans = filterRecords(presentPlans(context), {
    customerId,
    status,
    category,
    createdBy: memberId,
  })
    .filter((plan) => isInRange(plan.saleDate, context.query))
    .filter((plan) => matchesFlag(open, plan.balance > 0))
    .filter((plan) => matchesFlag(cancelled, plan.status === 'cancelled'))
    .filter((plan) => matchesFlag(hasAdvance, plan.advance > 0))
    .map((plan) => ({
      ...plan,
      customerName: plan.customer.name,
      closureKind: null,
      closedOn: null,
      refund: 0,
    }));
  return sortBy(plans, 'saleDate').reverse();
}

/** The plans that the `planId` and `customerId` parameters select. */
export function selectPlans(context) {
  const { planId, customerId } = context.query;
  return filterRecords(presentPlans(context), { id: planId, customerId });
}

function presentInstallments(context, plan) {
  const { today } = context;
  const account = describeRecoveryAccount(buildBook(context).accounts.get(plan.customerId), today);
  return plan.installments.map((installment) =>
    buildInstallmentRow({ account, plan, installment }, today),
  );
}

function listInstallments(context) {
  const unpagedQuery = { ...context.query, limit: Infinity };
  const unpaidList = readBookInstallments(buildBook(context), unpagedQuery, context.today);
  if (unpaidList) return unpaidList.items;
  const { dueDate, status } = context.query;
  const installments = selectPlans(context).flatMap((plan) => presentInstallments(context, plan));
  return sortBy(filterRecords(installments, { dueDate, status }), 'dueDate');
}

export const planRoutes = [
  {
    method: 'post',
    path: '/plans',
    access: 'editAccounts',
    status: 201,
    body: createPlanSchema,
    findRepeat: (context) =>
      presentPlans(context).find(({ clientId }) => clientId === context.body.clientId),
    handle: createPlan,
  },
  ...createReadRoutes({ recordName: 'plan', query: planListQuerySchema, listRecords: listPlans }),
  ...createReadRoutes({
    recordName: 'installment',
    query: installmentListQuerySchema,
    listRecords: listInstallments,
  }),
  ...createReadRoutes({
    recordName: 'agreement',
    access: 'viewSensitiveData',
    query: installmentListQuerySchema,
    listRecords: (context) => selectPlans(context).map((plan) => plan.agreement),
  }),
];
