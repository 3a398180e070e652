import { buildPage, decodeCursor } from '../database/paging.js';
import { queryRow, queryRows } from '../database/query.js';

const holdsImportedPlan = (customerId) => `EXISTS (
  SELECT FROM plans WHERE business_id = i.business_id AND import_id = i.id
                      AND customer_id = ${customerId})`;

// The overdue review only follows the calendar. Another import counts below, until it is undone.
const HAS_LATER_WRITE = `EXISTS (
  SELECT FROM activity a, unnest(a.customer_ids) AS changed(id)
  WHERE a.business_id = i.business_id AND a.position > i.position
    AND a.action NOT IN ('overdue.review', 'import.create', 'import.undo')
    AND ${holdsImportedPlan('changed.id')})`;

const HAS_LATER_IMPORT = `EXISTS (
  SELECT FROM imports later
  JOIN plans p ON p.business_id = later.business_id AND p.import_id = later.id
  WHERE later.business_id = i.business_id AND later.position > i.position
    AND ${holdsImportedPlan('p.customer_id')})`;

// The activity entry of a write to very many accounts, such as assigning an area, lists none.
const HAS_LATER_BULK_EDIT = `EXISTS (
  SELECT FROM customers c
  WHERE c.business_id = i.business_id AND c.updated_at > i.created_at
    AND ${holdsImportedPlan('c.id')})`;

const SELECT_IMPORTS = `
  SELECT i.id, i.file_name, i.account_count AS accounts, i.customer_count AS customers, i.balance,
         i.position, i.created_at, i.undone_at,
         i.undone_at IS NULL AND NOT ${HAS_LATER_WRITE} AND NOT ${HAS_LATER_IMPORT}
           AND NOT ${HAS_LATER_BULK_EDIT} AS can_undo
  FROM imports i WHERE i.business_id = $1`;

const presentImport = ({ position: _position, ...record }) => record;

/** Returns the import, or undefined. */
export async function loadImport(db, businessId, importId) {
  const row = await queryRow(db, `${SELECT_IMPORTS} AND i.id = $2`, [businessId, importId]);
  return row && presentImport(row);
}

/** Lists the business's imports, newest first. */
export async function listImports({ pool, businessId, query }) {
  const [beforePosition] = query.cursor
    ? decodeCursor(query.cursor, ['integer'])
    : [Number.MAX_SAFE_INTEGER];
  const rows = await queryRows(
    pool,
    `${SELECT_IMPORTS} AND i.position < $2 ORDER BY i.position DESC LIMIT $3`,
    [businessId, beforePosition, query.limit + 1],
  );
  return buildPage(rows, query.limit, (row) => [row.position], presentImport);
}
