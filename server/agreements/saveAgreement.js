import { randomUUID } from 'node:crypto';
import { prepareStatement, queryRow } from '../database/query.js';
import { insertRow, updateRow } from '../database/rows.js';

const TAKE_NEXT_NUMBER = prepareStatement(`
  INSERT INTO agreement_counters (business_id, year, last_number) VALUES ($1, $2, 1)
  ON CONFLICT (business_id, year) DO UPDATE SET last_number = agreement_counters.last_number + 1
  RETURNING last_number`);

/** `sale` is `{ customer, plan, guarantors }`, with the plan replayed. */
export async function createAgreement(db, { businessId, now, today }, sale) {
  const year = today.slice(0, 4);
  const { lastNumber } = await queryRow(db, TAKE_NEXT_NUMBER, [businessId, year]);
  const number = `AG-${year}-${String(lastNumber).padStart(4, '0')}`;
  db.defer(
    insertRow(db, 'agreements', {
      businessId,
      id: randomUUID(),
      planId: sale.plan.id,
      number,
      generatedAt: now,
    }),
  );
}

/** Brings an unsigned agreement in line with its edited sale, under the same number. */
export async function regenerateAgreement(db, { businessId, now }, agreement, _sale) {
  db.defer(updateRow(db, 'agreements', { businessId, id: agreement.id }, { generatedAt: now }));
}
