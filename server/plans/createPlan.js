import { randomUUID } from 'node:crypto';
import { formatRupees } from '@qistwar/core/money.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { hasPermission } from '@qistwar/core/roles.js';
import { validateBuyer } from '@qistwar/core/saleEligibility.js';
import { resolvePlanTerms } from '@qistwar/core/terms.js';
import pick from 'lodash/pick.js';
import { PRODUCT_FIELDS, TERM_FIELDS } from '../accounts/accountFields.js';
import { buildInstallmentRows, buildPlanRow, getPlanFigures } from '../accounts/accountRows.js';
import { findPlan } from '../accounts/loadAccount.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { createAgreement } from '../agreements/saveAgreement.js';
import { addAdvanceEntry } from '../cash/advanceEntries.js';
import { saveSearchText } from '../customers/saveSearchText.js';
import { insertRow, insertRows } from '../database/rows.js';
import { createClientIdConflictError, createForbiddenError } from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';
import { buildGuarantorLinks, insertPlanGuarantors, resolveGuarantors } from './planGuarantors.js';
import { readPlan } from './readPlan.js';

function buildPlan({ body, member, now, today }, guarantors) {
  return {
    id: randomUUID(),
    clientId: body.clientId,
    customerId: body.customerId,
    ...Object.fromEntries(PRODUCT_FIELDS.map((field) => [field, body[field] ?? null])),
    ...pick(resolvePlanTerms(body, today), TERM_FIELDS),
    createdBy: member.id,
    createdAt: now,
    payments: [],
    events: [],
    guarantorLinks: buildGuarantorLinks(guarantors),
  };
}

export function createPlan(context) {
  const { businessId, body, member, today } = context;
  if (body.openingAmount > 0 && !hasPermission(member.role, 'managePlans')) {
    throw createForbiddenError('Only the owner can enter a sale that is already running.');
  }
  return runWrite(context, {
    action: 'plan.create',
    lock: { customerId: body.customerId },
    clientId: body.clientId,
    repeat({ db, account, recordId }) {
      if (!account || !findPlan(account, recordId)) throw createClientIdConflictError();
      return readPlan(db, context, recordId);
    },
    async apply({ db, account }) {
      const { customer } = account;
      validateBuyer(customer);
      const guarantors = await resolveGuarantors(db, businessId, account, body);
      const plan = replayPlan(buildPlan(context, guarantors), today);

      db.defer(insertRow(db, 'plans', buildPlanRow(businessId, plan)));
      db.defer(insertRows(db, 'installments', buildInstallmentRows(businessId, plan)));
      db.defer(insertPlanGuarantors(db, businessId, plan));
      account.plans.push({ ...plan, stored: getPlanFigures(plan) });
      saveAccount(db, context, account);
      await createAgreement(db, context, { customer, plan, guarantors });
      await saveSearchText(db, businessId, account);
      addAdvanceEntry(db, context, plan);
      return {
        record: await readPlan(db, context, plan.id),
        summary: `Sold ${plan.productName} to ${customer.name} for ${formatRupees(plan.totalPayable)}`,
      };
    },
  });
}
