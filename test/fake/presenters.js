import { replayAccount } from '@qistwar/core/account.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { hasPermission } from '@qistwar/core/roles.js';
import { listMissingProfileFields } from '@qistwar/core/saleEligibility.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { findRecord } from './records.js';

const SENSITIVE_FIELDS = ['monthlyIncome', 'cnicFrontUrl', 'cnicBackUrl'];
const ACCOUNT_FIELDS = [
  'balance',
  'arrears',
  'nextDueDate',
  'riskScore',
  'riskBand',
  'riskFactors',
];

const canViewSensitiveData = ({ member }) => hasPermission(member.role, 'viewSensitiveData');

function presentPerson(context, person) {
  const blacklistReason = context.shop.blacklistReasonsByCnic.get(person.cnic) ?? null;
  return {
    ...omit(person, canViewSensitiveData(context) ? [] : SENSITIVE_FIELDS),
    isIncomplete: listMissingProfileFields(person).length > 0,
    blacklisted: blacklistReason !== null,
    blacklistReason,
  };
}

export const presentGuarantor = (context, guarantorId) =>
  presentPerson(context, findRecord(context.shop.guarantors, guarantorId, 'guarantor'));

export const listCustomerPlans = ({ shop }, customerId) =>
  shop.plans.filter((plan) => plan.customerId === customerId);

export function presentCustomer(context, customerId) {
  const account = { plans: listCustomerPlans(context, customerId), guarantorLinks: [] };
  return {
    ...presentPerson(context, findRecord(context.shop.customers, customerId, 'customer')),
    ...pick(replayAccount(account, context.today), ACCOUNT_FIELDS),
  };
}

export function presentPlan(context, plan) {
  return {
    ...replayPlan(plan, context.today),
    customer: presentCustomer(context, plan.customerId),
    guarantors: plan.guarantorLinks.map(({ guarantorId, relation }) => ({
      ...presentGuarantor(context, guarantorId),
      relation,
    })),
    agreementNumber: plan.agreement.number,
    agreement: canViewSensitiveData(context) ? plan.agreement : null,
  };
}

export const presentPlans = (context) =>
  context.shop.plans.map((plan) => presentPlan(context, plan));
