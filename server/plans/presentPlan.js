import { hasPermission } from '@qistwar/core/roles.js';
import { presentAgreement } from '../agreements/presentAgreement.js';
import { presentLinkedGuarantors } from '../guarantors/presentGuarantor.js';
import { presentPayment } from '../payments/presentPayment.js';

/** Presents a replayed plan with the `details` that loadAccountDetails gives. */
export function presentPlan(plan, { guarantorsById, agreementsByPlanId, membersById }, member) {
  const { stored: _stored, guarantorLinks, ...fields } = plan;
  const agreement = agreementsByPlanId[plan.id];
  const showsAgreement = agreement && hasPermission(member.role, 'viewSensitiveData');
  return {
    ...fields,
    createdAt: new Date(plan.createdAt),
    createdByName: membersById[plan.createdBy].name,
    payments: plan.payments.map((payment) => presentPayment(payment, plan, membersById)),
    events: plan.events.map((event) => ({
      ...event,
      createdAt: new Date(event.createdAt),
      createdByName: membersById[event.createdBy].name,
    })),
    guarantors: presentLinkedGuarantors(guarantorLinks, guarantorsById, member),
    agreementNumber: agreement?.number ?? null,
    agreement: showsAgreement ? presentAgreement(agreement) : null,
  };
}
