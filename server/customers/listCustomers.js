import { RISK_BAND_RANGES } from '@qistwar/core/risk.js';
import { normalizeIdentifier } from '@qistwar/core/search.js';
import memoize from 'lodash/memoize.js';
import { CUSTOMER_COLUMNS } from '../accounts/accountQuery.js';
import { queryRow } from '../database/query.js';
import { selectFields } from '../database/rows.js';
import { prepareSearch, searchPeople } from '../people/searchPeople.js';
import { selectRecordCount } from '../totals/totalTables.js';
import { isRiskBandRare } from './isRiskBandRare.js';
import { presentCustomer } from './presentCustomer.js';

// A short khata number also occurs inside many phones and CNICs, so its holder is listed first.
const SEARCH_COLUMNS = `
  ARRAY(SELECT DISTINCT customer_id FROM plans WHERE business_id = $1 AND khata_key = $10
        ORDER BY customer_id LIMIT 20) AS first_ids,
  $11::smallint AS min_risk_score, $12::smallint AS max_risk_score`;

// LIMIT 1 makes the blacklist's join a lookup by key. As a plain join, it reads the whole list.
const SELECT_CUSTOMER = `
  SELECT ${CUSTOMER_COLUMNS}, ${selectFields('a', ['balance', 'arrears', 'nextDueDate', 'riskScore'])}
  FROM customers c
  JOIN accounts a ON a.business_id = c.business_id AND a.customer_id = c.id
  LEFT JOIN LATERAL (
    SELECT reason FROM blacklist_entries
    WHERE business_id = c.business_id AND customer_id = c.id LIMIT 1) b ON true
  WHERE c.business_id = search.business_id AND c.id = page.id`;

const IS_IN_BAND = `(
  SELECT risk_score BETWEEN search.min_risk_score AND search.max_risk_score FROM accounts
  WHERE business_id = search.business_id AND customer_id = person.id)`;

const IS_NOT_BLACKLISTED = `(
  SELECT reason FROM blacklist_entries
  WHERE business_id = search.business_id AND customer_id = person.id) IS NULL`;

// An entry holds its customer's current name, so an index gives the entries in the list's order.
const BLACKLISTED_CUSTOMERS = `NOT MATERIALIZED (
  SELECT b.business_id, b.customer_id AS id, lower(b.name) COLLATE "C" AS sort_name, c.search_text
  FROM blacklist_entries b, LATERAL (
    SELECT search_text FROM customers
    WHERE business_id = b.business_id AND id = b.customer_id LIMIT 1) c)`;

const CUSTOMERS_IN_BAND = `MATERIALIZED (
  SELECT c.* FROM accounts a, LATERAL (
    SELECT business_id, id, sort_name, search_text FROM customers
    WHERE business_id = a.business_id AND id = a.customer_id LIMIT 1) c
  WHERE a.business_id = search.business_id
    AND a.risk_score BETWEEN search.min_risk_score AND search.max_risk_score)`;

const prepareCustomerSearch = memoize(
  ({ subset, conditions }) =>
    prepareSearch({
      table: 'customers',
      selectPerson: SELECT_CUSTOMER,
      searchColumns: SEARCH_COLUMNS,
      subset,
      filter: ['true', ...conditions].join(' AND '),
    }),
  JSON.stringify,
);

/** Returns the `subset` and `conditions` that apply the filters `band` and `blacklisted`. */
async function chooseFilters(context, bandRange) {
  const { blacklisted } = context.query;
  const conditions = [];
  if (bandRange) conditions.push(IS_IN_BAND);
  if (blacklisted === false) conditions.push(IS_NOT_BLACKLISTED);

  if (blacklisted) return { subset: BLACKLISTED_CUSTOMERS, conditions };
  // In name order, a page of a rare band would take a lookup for thousands of other customers.
  if (bandRange && (await isRiskBandRare(context.pool, context.businessId, bandRange))) {
    return { subset: CUSTOMERS_IN_BAND, conditions };
  }
  return { conditions };
}

function getKhataKey(query) {
  const key = normalizeIdentifier(query.q ?? '');
  return /\d/.test(key) ? key : null;
}

export async function listCustomers(context) {
  const { query, member } = context;
  const bandRange = RISK_BAND_RANGES[query.band];
  return searchPeople(context, {
    statements: prepareCustomerSearch(await chooseFilters(context, bandRange)),
    values: [getKhataKey(query), bandRange?.min, bandRange?.max],
    presentRow: (row) => presentCustomer(row, row, member),
  });
}

export function countCustomers({ pool, businessId }) {
  return queryRow(pool, selectRecordCount('customers'), [businessId]);
}
