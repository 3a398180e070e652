import { RISK_BAND_RANGES } from '@qistwar/core/risk.js';
import { normalizeIdentifier } from '@qistwar/core/search.js';
import { CUSTOMER_COLUMNS } from '../accounts/accountQuery.js';
import { prepareStatement, queryRow, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';
import { searchPeople } from '../people/searchPeople.js';
import { selectRecordCount } from '../totals/totalTables.js';
import { presentCustomer } from './presentCustomer.js';

// A short khata number also occurs inside many phones and CNICs, so its holder is listed first.
const SELECT_KHATA_HOLDERS = prepareStatement(`
  SELECT DISTINCT customer_id FROM plans WHERE business_id = $1 AND khata_key = $2
  ORDER BY customer_id LIMIT 20`);

const SELECT_BLACKLIST_ENTRY = `
  SELECT reason FROM blacklist_entries WHERE business_id = $1 AND customer_id = c.id`;

// An entry holds its customer's current name, so an index gives the entries in the list's order.
const BLACKLISTED_CUSTOMERS = `(
  SELECT b.business_id, b.customer_id AS id, lower(b.name) COLLATE "C" AS sort_name, c.search_text
  FROM blacklist_entries b,
    LATERAL (SELECT search_text FROM customers WHERE business_id = $1 AND id = b.customer_id LIMIT 1) c)`;

async function findKhataHolderIds({ pool, businessId, query }) {
  if (!/\d/.test(normalizeIdentifier(query.q ?? ''))) return [];
  const rows = await queryRows(pool, SELECT_KHATA_HOLDERS, [
    businessId,
    normalizeIdentifier(query.q),
  ]);
  return rows.map((row) => row.customerId);
}

function buildFilterConditions(query, bind) {
  const conditions = [];
  if (query.band) {
    const { min, max } = RISK_BAND_RANGES[query.band];
    conditions.push(`EXISTS (
      SELECT FROM accounts WHERE business_id = $1 AND customer_id = c.id
        AND risk_score BETWEEN ${bind(min)} AND ${bind(max)})`);
  }
  if (query.blacklisted === false) conditions.push(`NOT EXISTS (${SELECT_BLACKLIST_ENTRY})`);
  return conditions;
}

export async function listCustomers(context) {
  return searchPeople(context, {
    table: 'customers',
    alias: 'c',
    subset: context.query.blacklisted ? BLACKLISTED_CUSTOMERS : undefined,
    columns: `${CUSTOMER_COLUMNS}, ${selectFields('a', ['balance', 'arrears', 'nextDueDate', 'riskScore'])}`,
    // LIMIT 1 makes it a lookup by key. As a plain join, it reads the whole blacklist.
    joins: `JOIN accounts a ON a.business_id = $1 AND a.customer_id = c.id
            LEFT JOIN LATERAL (${SELECT_BLACKLIST_ENTRY} LIMIT 1) b ON true`,
    firstIds: await findKhataHolderIds(context),
    buildConditions: (bind) => buildFilterConditions(context.query, bind),
    presentRow: (row) => presentCustomer(row, row, context.member),
  });
}

export function countCustomers({ pool, businessId }) {
  return queryRow(pool, selectRecordCount('customers'), [businessId]);
}
