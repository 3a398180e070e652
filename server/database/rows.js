import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';
import { buildBulkWrite, prepareInsert } from './rowWrites.js';

// Table names and keys become SQL text, so they come from code or a schema, never from a request.
const convertToSnakeCase = memoize(snakeCase);
const listColumns = (row) => Object.keys(row).map((key) => convertToSnakeCase(key));

const getInsertStatement = memoize(
  (table, row) => prepareInsert(table, listColumns(row)),
  (table, row) => `${table} ${Object.keys(row)}`,
);

/** Inserts one row whose camelCase keys name the columns. */
export function insertRow(db, table, row) {
  return db.query(getInsertStatement(table, row), Object.values(row));
}

/** Inserts rows in one statement. The first row's keys name the columns. */
export async function insertRows(db, table, rows) {
  if (rows.length === 0) return;
  const keys = Object.keys(rows[0]);
  const valueLists = rows.map((row) => keys.map((key) => row[key]));
  const { statement, values } = buildBulkWrite(getInsertStatement(table, rows[0]), valueLists);
  await db.query(statement, values);
}

/** Sets the columns that `changes` names on the row with this `businessId` and `id`. */
export function updateRow(db, table, { businessId, id }, changes) {
  const assignments = listColumns(changes).map((column, index) => `${column} = $${index + 3}`);
  return db.query({
    text: `UPDATE ${table} SET ${assignments} WHERE business_id = $1 AND id = $2`,
    values: [businessId, id, ...Object.values(changes)],
  });
}

/** Returns `alias.father_name AS "fatherName", …`, for rows that PostgreSQL turns into JSON. */
export function selectFields(alias, keys) {
  return keys.map((key) => `${alias}.${convertToSnakeCase(key)} AS "${key}"`).join(', ');
}

/** Returns SQL for a JSON object of `columns`. */
export const selectObject = (columns) => `(SELECT row_to_json(item) FROM (SELECT ${columns}) item)`;

/** Returns SQL for a JSON array of the rows of `query`. */
export const selectArray = (query) =>
  `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;
