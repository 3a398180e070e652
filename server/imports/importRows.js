import { randomUUID } from 'node:crypto';
import { buildSearchText } from '@qistwar/core/search.js';
import pick from 'lodash/pick.js';
import { buildInstallmentRows, buildPlanRow } from '../accounts/accountRows.js';
import { insertRows } from '../database/rows.js';

const PERSON_FIELDS = ['id', 'name', 'fatherName', 'cnic', 'mobile', 'altPhone', 'address'];
const GUARANTOR_FIELDS = [...PERSON_FIELDS, 'relation'];
export const CUSTOMER_FIELDS = [...PERSON_FIELDS, 'occupation', 'area', 'assignedMemberId'];

function buildPersonRow({ businessId, importId, now }, profile, plans) {
  const searchText = buildSearchText(profile, plans);
  return { businessId, ...profile, searchText, importId, createdAt: now, updatedAt: now };
}

export function buildGuarantorRow(context, guarantor) {
  return buildPersonRow(context, pick(guarantor, GUARANTOR_FIELDS));
}

export function buildCustomerRow(context, customer, plans) {
  const row = buildPersonRow(context, pick(customer, CUSTOMER_FIELDS), plans);
  return { ...row, createdBy: context.member.id };
}

/** Returns a matched sale as the input of core's replayPlan. */
export function buildImportedPlan({ importId, member, now }, customer, { plan, guarantorLinks }) {
  return {
    id: randomUUID(),
    clientId: null,
    customerId: customer.id,
    ...plan,
    pricingBasis: 'installment',
    advanceMethod: 'cash',
    importId,
    createdBy: member.id,
    createdAt: now,
    payments: [],
    events: [],
    guarantorLinks,
  };
}

/** Inserts replayed plans with their installments and guarantor links. */
export function insertPlans(db, businessId, plans) {
  const planRows = plans.map((plan) => buildPlanRow(businessId, plan));
  const installmentRows = plans.flatMap((plan) => buildInstallmentRows(businessId, plan));
  const linkRows = plans.flatMap(({ id: planId, guarantorLinks }) =>
    guarantorLinks.map((link, index) => ({ businessId, planId, ...link, seq: index + 1 })),
  );
  return Promise.all([
    insertRows(db, 'plans', planRows),
    insertRows(db, 'installments', installmentRows),
    insertRows(db, 'plan_guarantors', linkRows),
  ]);
}
