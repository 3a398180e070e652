// Joins for `installments i` of business $1. LIMIT keeps each a key lookup: given a plain join, the
// planner may scan the whole shop instead.

/** Adds the installment's plan as `p`. */
export const PLAN_LOOKUP = `
  CROSS JOIN LATERAL (SELECT * FROM plans WHERE business_id = $1 AND id = i.plan_id LIMIT 1) p`;

/** Adds the installment's plan as `p` and its customer as `c`. */
export const CUSTOMER_LOOKUP = `${PLAN_LOOKUP}
  CROSS JOIN LATERAL (SELECT * FROM customers WHERE business_id = $1 AND id = p.customer_id LIMIT 1) c`;
