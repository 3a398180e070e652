import { hasTermChanges, resolveEditedTerms } from '@qistwar/core/planEdit.js';
import { findOwnerOnlyEdit, validatePlanAction } from '@qistwar/core/planLifecycle.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { hasPermission } from '@qistwar/core/roles.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { PRODUCT_FIELDS, TERM_FIELDS } from '../accounts/accountFields.js';
import { buildInstallmentRows, buildPlanRow, getPlanFigures } from '../accounts/accountRows.js';
import { findPlan } from '../accounts/loadAccount.js';
import { loadAccountDetails } from '../accounts/loadAccountDetails.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { regenerateAgreement } from '../agreements/saveAgreement.js';
import { addAdvanceCorrections } from '../cash/advanceEntries.js';
import { saveSearchText } from '../customers/saveSearchText.js';
import { insertRows, updateRow } from '../database/rows.js';
import { createForbiddenError } from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';
import { addPlanEvent } from './addPlanEvent.js';
import { buildGuarantorLinks, insertPlanGuarantors, resolveGuarantors } from './planGuarantors.js';
import { readPlan } from './readPlan.js';

function resolvePermittedTerms({ body, member, today }, plan) {
  const terms = pick(resolveEditedTerms(plan, body, today), TERM_FIELDS);
  const refusal = findOwnerOnlyEdit(plan, terms);
  if (refusal && !hasPermission(member.role, 'managePlans')) throw createForbiddenError(refusal);
  return terms;
}

function resolveEditedGuarantors(db, { businessId, body }, account, { guarantorLinks }) {
  const storedRelations = guarantorLinks.map((link) => [link.guarantorId, link.relation]);
  return resolveGuarantors(db, businessId, account, {
    guarantorIds: body.guarantorIds ?? guarantorLinks.map((link) => link.guarantorId),
    guarantorRelations: { ...Object.fromEntries(storedRelations), ...body.guarantorRelations },
  });
}

/** Returns `[{ field, from, to }]` for the plan's history. */
function listFieldChanges(plan, editedFields) {
  return Object.entries(editedFields)
    .filter(([field, value]) => value !== plan[field])
    .map(([field, value]) => ({ field, from: plan[field], to: value }));
}

/** Replaces the stored plan, schedule and guarantor links with those of a replayed plan. */
function replacePlanRows(db, businessId, plan) {
  const columns = omit(buildPlanRow(businessId, plan), ['businessId', 'id']);
  db.defer(updateRow(db, 'plans', { businessId, id: plan.id }, columns));
  for (const table of ['installments', 'plan_guarantors']) {
    db.defer(
      db.query(`DELETE FROM ${table} WHERE business_id = $1 AND plan_id = $2`, [
        businessId,
        plan.id,
      ]),
    );
  }
  db.defer(insertRows(db, 'installments', buildInstallmentRows(businessId, plan)));
  db.defer(insertPlanGuarantors(db, businessId, plan));
}

const joinNames = (people) => people.map((person) => person.name).join(', ');

/** Checks the edit and returns `{ editedFields, guarantors, changes, agreement }`. */
async function resolveEdit(db, context, account, plan) {
  const { businessId, body, today } = context;
  const { agreementsByPlanId, guarantorsById } = await loadAccountDetails(db, businessId, account);
  const agreement = agreementsByPlanId[plan.id];
  const guarantors = await resolveEditedGuarantors(db, context, account, plan);
  const changesTerms = hasTermChanges(plan, body);
  const changesGuarantors = !isEqual(buildGuarantorLinks(guarantors), plan.guarantorLinks);
  if (changesTerms || changesGuarantors) {
    const signed = Boolean(agreement?.signedAt);
    validatePlanAction({ ...replayPlan(plan, today), agreement: { signed } }, 'editTerms');
  }

  const editedFields = {
    ...pick(body, PRODUCT_FIELDS),
    ...(changesTerms && resolvePermittedTerms(context, plan)),
  };
  const changes = listFieldChanges(plan, omit(editedFields, 'pricingBasis'));
  if (changesGuarantors) {
    const storedGuarantors = plan.guarantorLinks.map((link) => guarantorsById[link.guarantorId]);
    changes.push({
      field: 'guarantors',
      from: joinNames(storedGuarantors),
      to: joinNames(guarantors),
    });
  }
  return { editedFields, guarantors, changes, agreement };
}

export function updatePlan(context) {
  const { businessId, today } = context;
  const planId = context.params.id;
  return runWrite(context, {
    action: 'plan.update',
    lock: { planId },
    async apply({ db, account }) {
      const { customer } = account;
      const plan = findPlan(account, planId);
      const { editedFields, guarantors, changes, agreement } = await resolveEdit(
        db,
        context,
        account,
        plan,
      );
      if (changes.length === 0) return { record: await readPlan(db, context, planId) };

      const originalPlan = { ...plan };
      Object.assign(plan, editedFields, { guarantorLinks: buildGuarantorLinks(guarantors) });
      addPlanEvent(db, context, plan, { kind: 'edited', changes });
      const replayedPlan = replayPlan(plan, today);
      replacePlanRows(db, businessId, replayedPlan);
      plan.stored = getPlanFigures(replayedPlan);
      saveAccount(db, context, account);
      if (agreement && !agreement.signedAt) {
        await regenerateAgreement(db, context, agreement, {
          customer,
          plan: replayedPlan,
          guarantors,
        });
      }
      await saveSearchText(db, businessId, account);
      await addAdvanceCorrections(db, context, originalPlan, plan);
      return {
        record: await readPlan(db, context, planId),
        summary: `Edited the ${plan.productName} plan of ${customer.name}`,
      };
    },
  });
}
