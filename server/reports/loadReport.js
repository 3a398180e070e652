import { getCollectorId } from '../dashboard/collections.js';
import { queryRow } from '../database/query.js';
import { readSnapshot } from '../database/runTransaction.js';
import { loadCollections } from './loadCollections.js';
import { loadDueFigures, loadTopOverdue, loadUnpaidFigures } from './loadInstallmentFigures.js';
import { loadForgivenFigures, loadPlanFigures } from './loadPlanFigures.js';

const SELECT_ADVANCES_AND_REFUNDS = `
  SELECT (SELECT coalesce(sum(advance), 0) FROM (
            SELECT business_id, sale_date, advance FROM plan_totals WHERE $4::uuid IS NULL
            UNION ALL
            SELECT business_id, sale_date, advance FROM plans WHERE created_by = $4
          ) sales WHERE business_id = $1 AND sale_date BETWEEN $2 AND $3) AS advances,
         (SELECT coalesce(sum(refund), 0) FROM plan_events
          WHERE business_id = $1 AND refund > 0 AND date BETWEEN $2 AND $3
            AND ($4::uuid IS NULL OR created_by = $4)) AS refunds`;

function loadAdvancesAndRefunds(db, { businessId, from, to, collectorId }) {
  return queryRow(db, SELECT_ADVANCES_AND_REFUNDS, [businessId, from, to, collectorId]);
}

async function loadOwnCollections(db, selection) {
  const { collections } = await loadCollections(db, selection);
  return { collections };
}

// Each loader resolves to some of the report's fields.
const LOADERS_BY_SCOPE = {
  own: [loadOwnCollections, loadAdvancesAndRefunds],
  business: [
    loadCollections,
    loadAdvancesAndRefunds,
    loadPlanFigures,
    loadForgivenFigures,
    loadDueFigures,
    loadUnpaidFigures,
    loadTopOverdue,
  ],
};

/** Returns every figure that `member` may see for the range, all from one snapshot. */
export async function loadReport({ pool, businessId, member, today, query: { from, to } }) {
  const collectorId = getCollectorId(member);
  const scope = collectorId ? 'own' : 'business';
  const selection = { businessId, from, to, today, collectorId };
  const figures = await readSnapshot(pool, (db) =>
    Promise.all(LOADERS_BY_SCOPE[scope].map((loadFigures) => loadFigures(db, selection))),
  );
  return Object.assign({ from, to, today, scope }, ...figures);
}
