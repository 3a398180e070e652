import { RISK_BAND_RANGES } from '@qistwar/core/risk.js';
import { normalizeIdentifier } from '@qistwar/core/search.js';
import { CUSTOMER_COLUMNS } from '../accounts/accountQuery.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, prepareStatement, queryRow, queryRows } from '../database/query.js';
import { buildSearchConditions } from '../database/searchConditions.js';
import { selectRecordCount } from '../totals/totalTables.js';
import { presentCustomer } from './presentCustomer.js';

// A short khata number also occurs inside many phones and CNICs, so its holder is listed first.
const KHATA_MATCH_RANK = 0;
const OTHER_RANK = 1;

const SELECT_KHATA_HOLDERS = prepareStatement(`
  SELECT DISTINCT customer_id FROM plans WHERE business_id = $1 AND khata_key = $2
  ORDER BY customer_id LIMIT 20`);

async function findKhataHolderIds({ pool, businessId, query }) {
  if (!/\d/.test(normalizeIdentifier(query.q ?? ''))) return [];
  const rows = await queryRows(pool, SELECT_KHATA_HOLDERS, [
    businessId,
    normalizeIdentifier(query.q),
  ]);
  return rows.map((row) => row.customerId);
}

function buildFilterConditions(query, bind) {
  const conditions = buildSearchConditions('c.search_text', query.q, bind);
  if (query.band) {
    const { min, max } = RISK_BAND_RANGES[query.band];
    conditions.push(`a.risk_score BETWEEN ${bind(min)} AND ${bind(max)}`);
  }
  if (query.blacklisted === true) conditions.push('b.customer_id IS NOT NULL');
  if (query.blacklisted === false) conditions.push('b.customer_id IS NULL');
  return conditions;
}

async function selectRankedRows({ pool, businessId, query }, rank, khataHolderIds) {
  const [cursorRank, ...cursorKeys] = query.cursor
    ? decodeCursor(query.cursor, ['integer', 'text', 'uuid'])
    : [];
  if (cursorRank > rank || (rank === KHATA_MATCH_RANK && khataHolderIds.length === 0)) return [];

  const { values, bind } = createParameters(businessId);
  const conditions = ['c.business_id = $1', ...buildFilterConditions(query, bind)];
  if (khataHolderIds.length > 0) {
    conditions.push(
      `c.id ${rank === KHATA_MATCH_RANK ? '= ANY' : '<> ALL'}(${bind(khataHolderIds)})`,
    );
  }
  if (cursorRank === rank) conditions.push(`(c.sort_name, c.id) > (${cursorKeys.map(bind)})`);
  return queryRows(
    pool,
    `SELECT ${CUSTOMER_COLUMNS}, a.balance, a.arrears, a.next_due_date, a.risk_score,
            c.sort_name, ${rank} AS rank
     FROM customers c
     JOIN accounts a ON a.business_id = c.business_id AND a.customer_id = c.id
     LEFT JOIN blacklist_entries b ON b.business_id = c.business_id AND b.customer_id = c.id
     WHERE ${conditions.join(' AND ')}
     ORDER BY c.sort_name, c.id LIMIT ${bind(query.limit + 1)}`,
    values,
  );
}

export async function listCustomers(context) {
  const khataHolderIds = await findKhataHolderIds(context);
  const rowsByRank = await Promise.all(
    [KHATA_MATCH_RANK, OTHER_RANK].map((rank) => selectRankedRows(context, rank, khataHolderIds)),
  );
  return buildPage(
    rowsByRank.flat(),
    context.query.limit,
    (row) => [row.rank, row.sortName, row.id],
    ({ rank: _rank, sortName: _sortName, ...row }) => presentCustomer(row, row, context.member),
  );
}

export function countCustomers({ pool, businessId }) {
  return queryRow(pool, selectRecordCount('customers'), [businessId]);
}
