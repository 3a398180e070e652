import { getRiskBand } from '@qistwar/core/risk.js';
import sumBy from 'lodash/sumBy.js';
import { loadGuarantorsById, selectGuarantor } from '../accounts/loadAccountDetails.js';
import { queryRows } from '../database/query.js';
import { requireRecord } from '../http/errors.js';
import { prepareSearch, searchPeople } from '../people/searchPeople.js';
import { presentGuarantor } from './presentGuarantor.js';

// A guarantor is liable for the plans they stand on; a link to the customer alone stakes nothing.
const SELECT_GUARANTEED_CUSTOMERS = `
  WITH links AS (
    SELECT p.customer_id, l.relation, p.balance FROM plan_guarantors l
    JOIN plans p ON p.business_id = l.business_id AND p.id = l.plan_id
    WHERE l.business_id = $1 AND l.guarantor_id = $2
    UNION ALL
    SELECT customer_id, relation, 0 FROM customer_guarantors
    WHERE business_id = $1 AND guarantor_id = $2
  ), stakes AS (
    SELECT customer_id, max(relation) AS relation, sum(balance) AS at_stake
    FROM links GROUP BY customer_id
  )
  SELECT c.id, c.name, c.cnic, c.mobile, a.balance, a.risk_score, s.relation, s.at_stake
  FROM stakes s
  JOIN customers c ON c.business_id = $1 AND c.id = s.customer_id
  JOIN accounts a ON a.business_id = $1 AND a.customer_id = s.customer_id
  ORDER BY s.at_stake DESC, c.sort_name`;

const SEARCH_STATEMENTS = prepareSearch({
  table: 'guarantors',
  selectPerson: selectGuarantor('search.business_id', 'page.id'),
});

export function listGuaranteedCustomers(db, businessId, guarantorId) {
  return queryRows(db, SELECT_GUARANTEED_CUSTOMERS, [businessId, guarantorId]);
}

export async function loadGuarantor(db, businessId, guarantorId) {
  const guarantorsById = await loadGuarantorsById(db, businessId, [guarantorId]);
  return requireRecord(guarantorsById[guarantorId], 'guarantor');
}

export async function readGuarantor(db, { businessId, member }, guarantorId) {
  const guarantor = await loadGuarantor(db, businessId, guarantorId);
  const customers = await listGuaranteedCustomers(db, businessId, guarantorId);
  return {
    ...presentGuarantor(guarantor, member),
    customers: customers.map((customer) => ({
      ...customer,
      riskBand: getRiskBand(customer.riskScore),
    })),
    totalAtStake: sumBy(customers, 'atStake'),
  };
}

export function listGuarantors(context) {
  return searchPeople(context, {
    statements: SEARCH_STATEMENTS,
    presentRow: (guarantor) => presentGuarantor(guarantor, context.member),
  });
}
