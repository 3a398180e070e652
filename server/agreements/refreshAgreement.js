import { RuleError } from '@qistwar/core/errors.js';
import { readPlan } from '../plans/readPlan.js';
import { runWrite } from '../writes/runWrite.js';
import { loadAgreement } from './readAgreements.js';
import { regenerateAgreement } from './saveAgreement.js';

/** Regenerates an unsigned agreement, so that it takes in a corrected profile or new settings. */
export async function refreshAgreement(context) {
  const { pool, businessId, params, now } = context;
  const { planId } = await loadAgreement(pool, businessId, params.id);

  async function apply({ db }) {
    const plan = await readPlan(db, context, planId);
    const { agreement, customer, guarantors } = plan;
    if (agreement.signed)
      throw new RuleError('action_not_allowed', 'A signed agreement cannot be changed.');
    await regenerateAgreement(db, context, agreement, { customer, plan, guarantors });
    return {
      record: { ...agreement, generatedAt: now },
      summary: `Updated agreement ${agreement.number} of ${customer.name}`,
    };
  }

  return runWrite(context, { action: 'agreement.refresh', lock: { planId }, apply });
}
