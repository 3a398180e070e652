import { prepareStatement, queryRow } from '../database/query.js';

const MAX_RARE_COUNT = 2000;
const SAMPLE_SIZE = 500;
const MAX_RARE_COUNT_IN_SAMPLE = 10;

// The sample tells a common band after a few dozen rows, and so spares it the full count. The
// subqueries hide the limit and the values from the planner, so that it reads both in index order.
const SELECT_IS_RARE = prepareStatement(`
  SELECT NOT EXISTS (
      SELECT FROM (SELECT risk_score FROM accounts WHERE business_id = band.business_id
                   ORDER BY customer_id LIMIT (SELECT ${SAMPLE_SIZE})) sample
      WHERE risk_score BETWEEN band.min AND band.max OFFSET ${MAX_RARE_COUNT_IN_SAMPLE})
    AND NOT EXISTS (
      SELECT FROM accounts
      WHERE business_id = band.business_id AND risk_score BETWEEN band.min AND band.max
      OFFSET ${MAX_RARE_COUNT}) AS is_rare
  FROM (SELECT $1::uuid AS business_id, $2::smallint AS min, $3::smallint AS max OFFSET 0) band`);

/** Tells whether few customers, in number and in share, have a risk score from `min` to `max`. */
export async function isRiskBandRare(db, businessId, { min, max }) {
  const { isRare } = await queryRow(db, SELECT_IS_RARE, [businessId, min, max]);
  return isRare;
}
